"""Construction of `address_entries` rows."""

from collections.abc import Collection, Sequence

from epingle.addresses.matching import create_exact_key, create_name_keys
from epingle.addresses.points import AddressPoint
from epingle.addresses.vocabulary import PARIS, find_town_keyword, split_street_type, split_words

EntryRow = dict[str, object]


def create_entry_id(*names: str) -> str:
    return "/".join(" ".join(split_words(name)) for name in names)


def create_entry_row(
    street: str,
    town: str,
    points: Collection[AddressPoint],
    *,
    venue_names: Sequence[str] = (),
    is_approximate: bool = False,
    is_imported: bool = False,
) -> EntryRow:
    postcodes = sorted({point.postcode for point in points})
    _, street_words = split_street_type(split_words(street))
    town_words = [] if town == PARIS else [find_town_keyword(town)]
    search_keys = {create_exact_key(text) for text in [*postcodes, *town_words]}
    for name_words in [street_words, *map(split_words, venue_names)]:
        search_keys |= create_name_keys(name_words)
    return {
        "id": create_entry_id(street, town, *venue_names[:1]),
        "street": street,
        "town": town,
        "venue_names": list(venue_names),
        "postcodes": postcodes,
        "max_house_number": max(point.number for point in points),
        "is_approximate": is_approximate,
        "is_imported": is_imported,
        "points": sorted(points),
        "search_keys": sorted(search_keys),
    }
