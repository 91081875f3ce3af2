import pytest

from epingle.addresses.bundled_index import FILE_NAMES, load_bundled_index, read_bundled_rows
from epingle.paris import is_paris_position, is_paris_postcode
from tests.addresses.helpers import import_records, search_addresses


@pytest.mark.parametrize(("file_name", "min_count"), [("streets.csv", 1200), ("venues.csv", 100)])
def test_bundled_file_has_enough_distinct_entries(file_name, min_count):
    ids = [row["id"] for row in read_bundled_rows(file_name)]

    assert len(ids) == len(set(ids)) >= min_count


@pytest.mark.parametrize("file_name", FILE_NAMES)
def test_bundled_points_are_in_the_covered_area(file_name):
    points = [point for row in read_bundled_rows(file_name) for point in row["points"]]

    outside_points = [
        point
        for point in points
        if not (is_paris_position(point.lat, point.lng) and is_paris_postcode(point.postcode))
    ]

    assert outside_points == []


def test_every_venue_street_is_a_bundled_street():
    streets = {(row["street"], row["town"]) for row in read_bundled_rows("streets.csv")}

    venue_streets = {(row["street"], row["town"]) for row in read_bundled_rows("venues.csv")}

    assert venue_streets - streets == set()


async def test_reloading_bundled_index_keeps_imported_street(context, tmp_path):
    await import_records(context, tmp_path, {"nom_voie": "Rue Charlot", "lat": 48.861234})

    async with context.engine.begin() as connection:
        await connection.run_sync(load_bundled_index)

    results = await search_addresses(context, "1 rue Charlot")
    assert results[0].lat == 48.861234
