"""Reading of the Base Adresse Nationale's `adresses-NN.csv.gz` files."""

import csv
import gzip
import re
import zlib
from collections import defaultdict
from collections.abc import Iterable, Iterator
from functools import cache
from pathlib import Path
from typing import NamedTuple

from epingle.addresses.entries import EntryRow, create_entry_id, create_entry_row
from epingle.addresses.points import NO_HOUSE_NUMBER, AddressPoint
from epingle.addresses.vocabulary import HOUSE_NUMBER_SUFFIXES, PARIS
from epingle.paris import is_paris_position, is_paris_postcode

COORDINATE_FORMAT = (re.compile(r"(-?\d{1,3}(\.\d+)?)?"), "degrees with a decimal point")
NAME_FORMAT = (re.compile(r"[^\x00]*"), "a name")
# An empty name, postcode or position is valid, so that one incomplete row does not block a file.
COLUMN_FORMATS = {
    "numero": (re.compile(r"\d{1,5}"), "a whole number"),
    "rep": (re.compile(".*"), "a house number suffix"),
    "nom_voie": NAME_FORMAT,
    "nom_commune": NAME_FORMAT,
    "code_postal": (re.compile(r"(\d{5})?"), "5 digits"),
    "lat": COORDINATE_FORMAT,
    "lon": COORDINATE_FORMAT,
}
# The register gives 5000 and above to buildings and localities that have no house number.
MIN_PLACEHOLDER_NUMBER = 5000
# Some street names repeat a house number with a technical suffix: "7S1 Place du Carrousel".
HOUSE_NUMBER_PREFIX = re.compile(r"^\d+[A-Za-z]+\d+ ")


class RegisterFileError(Exception):
    pass


class RegisterAddress(NamedTuple):
    street: str
    town: str
    point: AddressPoint
    # True for a suffix such as "v" or "p1", which marks a plot or a structure near the number.
    has_technical_suffix: bool


def read_records(lines: Iterable[str]) -> Iterator[dict[str, str]]:
    """Yield the validated `COLUMN_FORMATS` fields of each row, or raise ValueError."""
    reader = csv.reader(lines, delimiter=";")
    header = [name.strip().lower() for name in next(reader, [])]
    if missing_columns := [name for name in COLUMN_FORMATS if name not in header]:
        raise ValueError(
            f"line 1: the semicolon-separated header lacks {', '.join(missing_columns)}"
        )
    column_indexes = {name: header.index(name) for name in COLUMN_FORMATS}
    for fields in reader:
        if not any(field.strip() for field in fields):
            continue
        if len(fields) != len(header):
            raise ValueError(
                f"line {reader.line_num}: {len(fields)} fields, expected {len(header)}"
            )
        record = {name: " ".join(fields[index].split()) for name, index in column_indexes.items()}
        for name, (pattern, description) in COLUMN_FORMATS.items():
            if not pattern.fullmatch(record[name]):
                raise ValueError(
                    f"line {reader.line_num}: {name} is {record[name]!r}, expected {description}"
                )
        yield record


def parse_address(record: dict[str, str]) -> RegisterAddress | None:
    """Return None for a record without a street, or without a position in the covered area."""
    lat, lng = float(record["lat"] or 0), float(record["lon"] or 0)
    postcode = record["code_postal"]
    if not (record["nom_voie"] and is_paris_position(lat, lng) and is_paris_postcode(postcode)):
        return None
    number = int(record["numero"])
    if number >= MIN_PLACEHOLDER_NUMBER:
        number = NO_HOUSE_NUMBER
    suffix = HOUSE_NUMBER_SUFFIXES.get(record["rep"].lower(), "")
    return RegisterAddress(
        street=HOUSE_NUMBER_PREFIX.sub("", record["nom_voie"]),
        town=PARIS if postcode.startswith("75") else record["nom_commune"],
        point=AddressPoint(number, suffix, postcode, lat, lng),
        has_technical_suffix=bool(record["rep"]) and not suffix,
    )


def read_register_file(path: Path) -> list[RegisterAddress]:
    """Return the addresses in the covered area from a `.csv.gz` or `.csv` file."""
    open_file = gzip.open if path.suffix == ".gz" else open
    try:
        with open_file(path, "rt", encoding="utf-8-sig", newline="") as file:
            addresses = [address for address in map(parse_address, read_records(file)) if address]
    except (OSError, EOFError, ValueError, csv.Error, zlib.error) as error:
        raise RegisterFileError(f"{path}: {error}") from error
    if not addresses:
        raise RegisterFileError(f"{path}: no address is in Paris or its nearest suburbs")
    return addresses


def select_points(addresses: Iterable[RegisterAddress]) -> list[AddressPoint]:
    """Return one point per house number. Technical and unnumbered rows are a last resort."""
    points: dict[tuple[int, str], AddressPoint] = {}
    for address in sorted(addresses, key=lambda address: address.has_technical_suffix):
        points.setdefault((address.point.number, address.point.suffix), address.point)
    return [point for point in points.values() if point.number] or list(points.values())


def create_street_rows(addresses: Iterable[RegisterAddress]) -> list[EntryRow]:
    create_cached_id = cache(create_entry_id)
    streets: defaultdict[str, list[RegisterAddress]] = defaultdict(list)
    for address in addresses:
        streets[create_cached_id(address.street, address.town)].append(address)
    return [
        create_entry_row(group[0].street, group[0].town, select_points(group), is_imported=True)
        for group in streets.values()
    ]
