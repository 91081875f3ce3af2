import csv
import gzip

from epingle.addresses.importer import import_addresses
from epingle.addresses.service import find_addresses

DEFAULT_RECORD = {
    "id": "75103_0001_00001",
    "numero": 1,
    "rep": "",
    "nom_voie": "Rue des Plumassiers",
    "code_postal": "75003",
    "nom_commune": "Paris 3e Arrondissement",
    "lon": 2.36,
    "lat": 48.86,
}
PANTIN_FIELDS = {"code_postal": "93500", "nom_commune": "Pantin", "lat": 48.89, "lon": 2.41}


def write_register_file(path, *records):
    """Write a file in the register's format. Each record overrides fields of DEFAULT_RECORD."""
    open_file = gzip.open if path.suffix == ".gz" else open
    with open_file(path, "wt", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, DEFAULT_RECORD, delimiter=";")
        writer.writeheader()
        writer.writerows(DEFAULT_RECORD | record for record in records)
    return path


async def import_records(context, directory, *records):
    path = write_register_file(directory / "adresses.csv.gz", *records)
    await import_addresses(context.engine, [path], print)


async def search_addresses(context, text):
    async with context.session_factory() as db_session:
        return await find_addresses(db_session, text)


async def search_labels(context, text):
    return [result.label for result in await search_addresses(context, text)]
