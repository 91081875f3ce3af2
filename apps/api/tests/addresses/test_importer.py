import os
import subprocess
import sys

import pytest

from epingle.addresses.importer import import_addresses
from epingle.addresses.register import RegisterFileError
from tests.addresses.helpers import (
    PANTIN_FIELDS,
    import_records,
    search_addresses,
    search_labels,
    write_register_file,
)


async def test_import_reports_progress(context, tmp_path):
    path = write_register_file(tmp_path / "adresses-75.csv.gz", {"numero": 1}, {"numero": 3})
    messages = []

    await import_addresses(context.engine, [path], messages.append)

    assert messages == [f"Reading {path}", "Wrote 1 of 1 streets", "Imported 2 addresses."]


async def test_repeated_import_replaces_house_numbers(context, tmp_path):
    await import_records(context, tmp_path, {"lat": 48.86})

    await import_records(context, tmp_path, {"lat": 48.87})

    results = await search_addresses(context, "1 rue des Plumassiers")
    assert [result.lat for result in results] == [48.87]


async def test_import_keeps_streets_of_another_department(context, tmp_path):
    await import_records(context, tmp_path, {})

    await import_records(context, tmp_path, PANTIN_FIELDS)

    assert await search_labels(context, "1 rue des Plumassiers") == [
        "1 rue des Plumassiers, 75003 Paris",
        "1 rue des Plumassiers, 93500 Pantin",
    ]


async def test_import_keeps_bundled_spelling_and_venues(context, tmp_path):
    await import_records(context, tmp_path, {"numero": 8, "nom_voie": "Rue Elzevir"})

    assert await search_labels(context, "8 rue Elzévir") == [
        "8 rue Elzévir, 75003 Paris",
        "Musée Cognacq-Jay, 8 rue Elzévir, 75003 Paris",
    ]


async def test_import_writes_nothing_if_one_file_is_invalid(context, tmp_path):
    valid_path = write_register_file(tmp_path / "adresses-75.csv.gz", {})
    invalid_path = write_register_file(tmp_path / "adresses-93.csv.gz", {"lat": "north"})

    with pytest.raises(RegisterFileError):
        await import_addresses(context.engine, [valid_path, invalid_path], print)

    assert await search_labels(context, "rue des Plumassiers") == []


def test_command_exits_with_one_line_for_missing_file(database_url, tmp_path):
    path = tmp_path / "missing.csv.gz"

    process = subprocess.run(
        [sys.executable, "-m", "epingle", "import-addresses", path],
        env=os.environ | {"DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )

    [error_line] = process.stderr.splitlines()
    assert process.returncode == 1
    assert error_line.startswith(f"Cannot import {path}: ")
