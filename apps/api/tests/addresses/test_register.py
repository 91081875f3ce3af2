import pytest

from epingle.addresses.register import RegisterFileError, create_street_rows, read_register_file
from tests.addresses.helpers import write_register_file


def read_street_row(directory, *records):
    path = write_register_file(directory / "adresses.csv", *records)
    [row] = create_street_rows(read_register_file(path))
    return row


def test_reader_expands_abbreviated_suffixes(tmp_path):
    row = read_street_row(tmp_path, {"rep": "b"}, {"rep": "T"}, {"rep": "quater"})

    assert {point.suffix for point in row["points"]} == {"bis", "ter", "quater"}


def test_reader_removes_house_number_from_street_name(tmp_path):
    row = read_street_row(tmp_path, {"rep": "s1", "nom_voie": "1S1 Rue des Plumassiers"})

    assert row["street"] == "Rue des Plumassiers"


def test_reader_prefers_plain_number_to_technical_suffix(tmp_path):
    row = read_street_row(tmp_path, {"rep": "p1", "lat": 48.87}, {"rep": "", "lat": 48.86})

    assert [point.lat for point in row["points"]] == [48.86]


@pytest.mark.parametrize("number", [0, 5001, 99999])
def test_reader_drops_placeholder_number_from_numbered_street(tmp_path, number):
    row = read_street_row(tmp_path, {"numero": number}, {"numero": 3})

    assert [point.number for point in row["points"]] == [3]


def test_reader_keeps_street_without_house_numbers(tmp_path):
    row = read_street_row(tmp_path, {"numero": 99999})

    assert [point.number for point in row["points"]] == [0]


@pytest.mark.parametrize(
    "fields", [{"lat": 48.95}, {"code_postal": "78000"}, {"lat": ""}, {"nom_voie": ""}]
)
def test_reader_skips_incomplete_or_distant_row(tmp_path, fields):
    row = read_street_row(tmp_path, {"numero": 1}, {"numero": 3, **fields})

    assert [point.number for point in row["points"]] == [1]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"lat": "north"}, "line 3: lat is 'north'"),
        ({"numero": "1.5"}, "line 3: numero is '1.5'"),
        ({"nom_voie": "Rue\x00"}, "line 3: nom_voie is"),
    ],
)
def test_reader_names_line_and_column_of_invalid_value(tmp_path, fields, expected_message):
    with pytest.raises(RegisterFileError, match=expected_message):
        read_street_row(tmp_path, {}, fields)


def test_reader_rejects_file_without_address_in_the_covered_area(tmp_path):
    with pytest.raises(RegisterFileError, match="no address is in Paris"):
        read_street_row(tmp_path, {"code_postal": "69002", "lat": 45.76, "lon": 4.83})


def test_reader_names_missing_columns(tmp_path):
    path = tmp_path / "adresses.csv"
    path.write_text("numero;rep;nom_voie;nom_commune;code_postal\n")

    with pytest.raises(RegisterFileError, match="header lacks lat, lon"):
        read_register_file(path)


@pytest.mark.parametrize("file_name", ["adresses.csv", "adresses.csv.gz"])
def test_reader_rejects_truncated_file(tmp_path, file_name):
    path = write_register_file(tmp_path / file_name, {"numero": 1}, {"numero": 3})
    path.write_bytes(path.read_bytes()[:-15])

    with pytest.raises(RegisterFileError, match=file_name):
        read_register_file(path)
