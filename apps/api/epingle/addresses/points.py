"""Positions along a street."""

import math
from collections.abc import Sequence
from itertools import product
from statistics import fmean
from typing import NamedTuple

NO_HOUSE_NUMBER = 0
# At the latitude of Paris.
METERS_PER_LAT_DEGREE = 111_200
METERS_PER_LNG_DEGREE = 73_200
# House numbers often stop well short of a junction.
MAX_INTERSECTION_GAP_METERS = 250
# Bounds the pairs of points that are compared for two long streets.
MAX_SAMPLE_COUNT = 100


class AddressPoint(NamedTuple):
    number: int
    # "bis", "ter", "quater" or "".
    suffix: str
    postcode: str
    lat: float
    lng: float


def compute_distance_meters(first: AddressPoint, second: AddressPoint) -> float:
    return math.hypot(
        (first.lat - second.lat) * METERS_PER_LAT_DEGREE,
        (first.lng - second.lng) * METERS_PER_LNG_DEGREE,
    )


def find_center(points: Sequence[AddressPoint], postcodes: frozenset[str]) -> AddressPoint:
    """Return the centroid of the street, or of its section in `postcodes` if it has one."""
    section = [point for point in points if point.postcode in postcodes] or points
    center = AddressPoint(
        NO_HOUSE_NUMBER,
        suffix="",
        postcode="",
        lat=round(fmean(point.lat for point in section), 6),
        lng=round(fmean(point.lng for point in section), 6),
    )
    nearest = min(section, key=lambda point: compute_distance_meters(point, center))
    return center._replace(postcode=nearest.postcode)


def find_intersection(
    points: Sequence[AddressPoint], other_points: Sequence[AddressPoint]
) -> AddressPoint | None:
    """Return the midpoint of two streets' closest points, or None if the streets do not meet."""
    samples = [street[:: len(street) // MAX_SAMPLE_COUNT + 1] for street in (points, other_points)]
    point, other_point = min(product(*samples), key=lambda pair: compute_distance_meters(*pair))
    if compute_distance_meters(point, other_point) > MAX_INTERSECTION_GAP_METERS:
        return None
    return find_center([point, other_point], postcodes=frozenset())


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
