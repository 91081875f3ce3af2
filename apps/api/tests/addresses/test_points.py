from epingle.addresses.points import (
    AddressPoint,
    find_center,
    find_intersection,
    locate_house_number,
)

BOUNDARY_STREET = [
    AddressPoint(1, "", "75003", 48.860, 2.360),
    AddressPoint(2, "", "75011", 48.860, 2.361),
    AddressPoint(10, "", "75011", 48.868, 2.361),
    AddressPoint(17, "", "75003", 48.868, 2.360),
]


def test_locate_house_number_interpolates_on_the_same_side():
    point = locate_house_number(BOUNDARY_STREET, 9, "")

    assert point == AddressPoint(9, "", "75003", 48.864, 2.360)


def test_locate_house_number_uses_base_number_for_missing_suffix():
    point = locate_house_number(BOUNDARY_STREET, 10, "bis")

    assert point == AddressPoint(10, "bis", "75011", 48.868, 2.361)


def test_locate_house_number_clamps_to_the_end_of_the_street():
    point = locate_house_number(BOUNDARY_STREET, 999, "")

    assert point == AddressPoint(999, "", "75003", 48.868, 2.360)


def test_find_center_ignores_postcode_that_the_street_lacks():
    center = find_center(BOUNDARY_STREET, frozenset({"75020"}))

    assert (center.lat, center.lng) == (48.864, 2.3605)


def test_find_intersection_returns_none_for_distant_streets():
    distant_street = [AddressPoint(1, "", "75015", 48.84, 2.30)]

    assert find_intersection(BOUNDARY_STREET, distant_street) is None
