import re
from pathlib import Path

import pytest

from epingle.addresses.bundled_index import read_bundled_rows
from epingle.paris import is_paris_position
from tests.addresses.helpers import search_addresses, search_labels

APP_STATIONS_PATH = Path(__file__).parents[3] / "mobile" / "src" / "metro" / "stations.ts"
APP_STATION_LINE = re.compile(r'^  "?(.+?)"?: \[([\d.]+), ([\d.]+)\],$', re.MULTILINE)


def test_bundled_stations_equal_the_app_stations_in_the_covered_area():
    source = APP_STATIONS_PATH.read_text(encoding="utf-8").replace("’", "'")
    expected_positions = {
        f"Métro {name}": [(float(lat), float(lng))]
        for name, lat, lng in APP_STATION_LINE.findall(source)
        if is_paris_position(float(lat), float(lng))
    }

    positions = {
        row["street"]: [(point.lat, point.lng) for point in row["points"]]
        for row in read_bundled_rows("stations.csv")
    }

    assert positions == expected_positions


@pytest.mark.parametrize(
    ("text", "expected_address"),
    [
        ("metro bastille", "Métro Bastille"),
        ("M° Bastille", "Métro Bastille"),
        ("Bastille", "Métro Bastille"),
        ("Bastille metro station", "Métro Bastille"),
        ("station de métro Bastille, ligne 1", "Métro Bastille"),
        ("Métro Bastille, sortie rue de la Roquette", "Métro Bastille"),
        ("RDV au métro Bastille", "Métro Bastille"),
        ("métro Barbès", "Métro Barbès - Rochechouart"),
        ("métro Rome", "Métro Rome"),
        ("métro rue du Bac", "Métro Rue du Bac"),
        ("métro St Ouen", "Métro Saint-Ouen, Saint-Ouen-sur-Seine"),
    ],
)
async def test_search_finds_station(context, text, expected_address):
    results = await search_addresses(context, text)

    assert results[0].address == expected_address


@pytest.mark.parametrize(
    ("text", "expected_address"),
    [
        ("rue du Bac", "Rue du Bac"),
        ("École Militaire", "École Militaire, 1 place Joffre"),
        ("Château de Vincennes", "Château de Vincennes, Avenue de Paris, Vincennes"),
        ("place des Vosges, métro Chemin Vert", "Place des Vosges"),
        ("Palais de Tokyo, métro Iéna", "Palais de Tokyo, 13 avenue du Président Wilson"),
    ],
)
async def test_search_ranks_named_street_or_venue_before_station(context, text, expected_address):
    results = await search_addresses(context, text)

    assert results[0].address == expected_address


@pytest.mark.parametrize(
    "text",
    [
        "place de la Bastille",
        "12 Oberkampf",
        "12 rue Oberkampf, métro Oberkampf",
        "métro Hôtel de Ville, Lyon",
    ],
)
async def test_search_returns_no_station_for_an_address_or_another_city(context, text):
    labels = await search_labels(context, text)

    assert [label for label in labels if label.startswith("Métro")] == []
