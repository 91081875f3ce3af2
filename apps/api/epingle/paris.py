"""The area that the catalog covers."""

import re

MIN_LAT, MAX_LAT = 48.80, 48.92
MIN_LNG, MAX_LNG = 2.22, 2.47
POSTCODE_PATTERN = "^(75|92|93|94)[0-9]{3}$"


def is_paris_position(lat: float, lng: float) -> bool:
    return MIN_LAT <= lat <= MAX_LAT and MIN_LNG <= lng <= MAX_LNG


def is_paris_postcode(postcode: str) -> bool:
    return re.fullmatch(POSTCODE_PATTERN, postcode) is not None
