"""Address search: parse the text, fetch candidates, rank them, then locate the best ones."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.addresses.candidates import fetch_candidates
from epingle.addresses.models import AddressEntry
from epingle.addresses.points import (
    AddressPoint,
    find_center,
    find_intersection,
    locate_house_number,
)
from epingle.addresses.query import AddressQuery, parse_query
from epingle.addresses.ranking import score_entry, score_street
from epingle.addresses.schemas import AddressResult
from epingle.addresses.vocabulary import PARIS, split_street_type, split_words

MAX_RESULT_COUNT = 8

# Ordered from the best match to the worst.
Matches = dict[AddressEntry, list[AddressPoint]]


async def fetch_matches(db_session: AsyncSession, query: AddressQuery) -> Matches:
    scores = {
        entry: score
        for entry in await fetch_candidates(db_session, query)
        if (score := score_entry(query, entry)) is not None
    }
    entries = sorted(scores, key=lambda entry: -scores[entry])[:MAX_RESULT_COUNT]
    rows = await db_session.execute(
        select(AddressEntry.id, AddressEntry.points).where(
            AddressEntry.id.in_([entry.id for entry in entries])
        )
    )
    points_by_id = {row.id: [AddressPoint(*fields) for fields in row.points] for row in rows}
    return {entry: points_by_id[entry.id] for entry in entries}


def collect_street_points(street: AddressEntry, matches: Matches) -> list[AddressPoint]:
    """Return the street's points, plus those of its venues for the house numbers that it lacks."""
    points = [
        point
        for entry in matches
        if entry.id.startswith(f"{street.id}/")
        for point in matches[entry]
        if point.number
    ] + matches[street]
    return sorted({(point.number, point.suffix): point for point in points}.values())


def find_corner(query: AddressQuery, street: AddressEntry, matches: Matches) -> AddressPoint | None:
    """Return the point where `street` meets another street that the query names."""
    other_phrases = [
        phrase for phrase in query.phrases if score_street(query, street, phrase) is None
    ]
    for entry, points in matches.items():
        if any(score_street(query, entry, phrase) is not None for phrase in other_phrases):
            return find_intersection(matches[street], points)
    return None


def locate_entry(
    query: AddressQuery, entry: AddressEntry, matches: Matches
) -> tuple[AddressPoint, bool]:
    """Return the point for the query, and whether the index holds that exact address."""
    if entry.venue_names or entry.is_station:
        return matches[entry][0], True
    if query.number:
        points = collect_street_points(entry, matches)
        point = locate_house_number(points, query.number, query.suffix)
        return point, point in points
    return find_corner(query, entry, matches) or find_center(matches[entry], query.postcodes), False


def format_address_line(entry: AddressEntry, point: AddressPoint) -> str:
    """Return the venue, house number and street, such as "Le Meurice, 228 rue de Rivoli"."""
    street = entry.street
    street_type, _ = split_street_type(split_words(street))
    if point.number and street_type:
        street = street[0].lower() + street[1:]
    street_line = " ".join(str(part) for part in (point.number, point.suffix, street) if part)
    return ", ".join([*entry.venue_names[:1], street_line])


def create_result(query: AddressQuery, entry: AddressEntry, matches: Matches) -> AddressResult:
    point, is_exact = locate_entry(query, entry, matches)
    line = format_address_line(entry, point)
    return AddressResult(
        label=f"{line}, {point.postcode} {entry.town}",
        address=line if entry.town == PARIS else f"{line}, {entry.town}",
        postcode=point.postcode,
        lat=point.lat,
        lng=point.lng,
        is_approximate=entry.is_approximate or not is_exact,
    )


async def find_addresses(db_session: AsyncSession, typed_text: str) -> list[AddressResult]:
    query = parse_query(typed_text)
    if query is None:
        return []
    matches = await fetch_matches(db_session, query)
    return [create_result(query, entry, matches) for entry in matches]
