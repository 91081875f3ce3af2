"""The streets, venues and metro stations in `data/`, which a migration loads."""

import csv

from sqlalchemy import Connection, delete, text
from sqlalchemy.dialects.postgresql import insert

from epingle.addresses.entries import EntryRow, create_entry_row
from epingle.addresses.models import AddressEntry
from epingle.addresses.points import AddressPoint
from epingle.addresses.vocabulary import DATA_DIRECTORY

FILE_NAMES = ("streets.csv", "venues.csv", "stations.csv")
# Starts a point whose position is an estimate instead of the register's.
ESTIMATE_MARKER = "~"


def parse_point(point_text: str) -> AddressPoint:
    """Parse "[~]NUMBER [SUFFIX] POSTCODE LAT LNG"."""
    number, *suffix, postcode, lat, lng = point_text.removeprefix(ESTIMATE_MARKER).split()
    return AddressPoint(int(number), "".join(suffix), postcode, float(lat), float(lng))


def read_bundled_rows(file_name: str) -> list[EntryRow]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return [
            create_entry_row(
                record["street"],
                record["town"],
                [parse_point(point_text) for point_text in record["points"].split("|")],
                venue_names=record["names"].split("|") if "names" in record else (),
                is_approximate=ESTIMATE_MARKER in record["points"],
            )
            for record in csv.DictReader(file)
        ]


def load_bundled_index(connection: Connection) -> None:
    """Replace the bundled entries. Imported streets take precedence and are left as they are."""
    connection.execute(delete(AddressEntry).where(~AddressEntry.is_imported))
    connection.execute(
        insert(AddressEntry).on_conflict_do_nothing(),
        [row for file_name in FILE_NAMES for row in read_bundled_rows(file_name)],
    )
    connection.execute(text("ANALYZE address_entries"))
