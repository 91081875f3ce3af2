"""Positions along a street."""

from collections.abc import Sequence
from typing import NamedTuple

NO_HOUSE_NUMBER = 0


class AddressPoint(NamedTuple):
    number: int
    # "bis", "ter", "quater" or "".
    suffix: str
    postcode: str
    lat: float
    lng: float


def find_middle_point(points: Sequence[AddressPoint], postcodes: frozenset[str]) -> AddressPoint:
    """Return the unnumbered middle of the street, or of its part in `postcodes` if it has one."""
    section = [point for point in points if point.postcode in postcodes] or points
    lower, upper = section[(len(section) - 1) // 2], section[len(section) // 2]
    middle = locate_house_number(section, (lower.number + upper.number) // 2, "")
    return middle._replace(number=NO_HOUSE_NUMBER)


def find_neighbors(
    points: Sequence[AddressPoint], number: int
) -> tuple[AddressPoint, AddressPoint] | None:
    lower = next((point for point in reversed(points) if point.number <= number), None)
    upper = next((point for point in points if point.number >= number), None)
    return (lower, upper) if lower and upper else None


def locate_house_number(points: Sequence[AddressPoint], number: int, suffix: str) -> AddressPoint:
    """Return the point of a house number, interpolated if the sorted `points` lack it."""
    for point in points:
        if (point.number, point.suffix) == (number, suffix):
            return point
    # The odd and even sides advance at different rates, and can have different postcodes.
    same_side = [point for point in points if point.number % 2 == number % 2] or points
    nearest = min(same_side, key=lambda point: abs(point.number - number))
    lower, upper = (
        find_neighbors(same_side, number) or find_neighbors(points, number) or (nearest, nearest)
    )
    fraction = (number - lower.number) / max(upper.number - lower.number, 1)
    return AddressPoint(
        number,
        suffix,
        nearest.postcode,
        lat=round(lower.lat + fraction * (upper.lat - lower.lat), 6),
        lng=round(lower.lng + fraction * (upper.lng - lower.lng), 6),
    )
