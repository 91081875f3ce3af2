"""Address search: PostgreSQL selects candidates by index key, then they are scored and located."""

from collections.abc import Sequence

from sqlalchemy import Float, Text, column, func, select, values
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.addresses.matching import (
    create_exact_key,
    create_prefix_key,
    create_terms,
    create_typo_keys,
)
from epingle.addresses.models import AddressEntry
from epingle.addresses.points import AddressPoint, find_middle_point, locate_house_number
from epingle.addresses.query import AddressQuery, parse_query
from epingle.addresses.ranking import score_entry
from epingle.addresses.schemas import AddressResult
from epingle.addresses.vocabulary import PARIS, STREET_TYPES, split_words

MAX_CANDIDATE_COUNT = 60
MAX_RESULT_COUNT = 8
SIMILAR_WORD_WEIGHT = 1.0
EXACT_KEY_WEIGHT = 0.25


def create_weighted_keys(query: AddressQuery) -> list[tuple[list[str], float]]:
    """Return groups of keys. An entry gains a group's weight if it has any key of the group."""
    terms = {term for phrase in query.phrases for term in create_terms(phrase.words)}
    if not query.is_full_address:
        terms |= set(create_terms(query.words))
    terms_by_text = {term.text: term for term in terms}
    similar_keys = [
        ([create_prefix_key(text), *create_typo_keys(term)], SIMILAR_WORD_WEIGHT)
        for text, term in terms_by_text.items()
    ]
    exact_keys = [
        ([create_exact_key(text)], EXACT_KEY_WEIGHT) for text in [*terms_by_text, *query.postcodes]
    ]
    return similar_keys + exact_keys


async def fetch_candidates(db_session: AsyncSession, query: AddressQuery) -> Sequence[AddressEntry]:
    key_groups = values(
        column("search_keys", ARRAY(Text)), column("weight", Float), name="key_groups"
    ).data(create_weighted_keys(query))
    street_type = query.phrases[0].street_type or ""
    statement = (
        select(AddressEntry)
        .join(key_groups, AddressEntry.search_keys.overlap(key_groups.c.search_keys))
        .group_by(AddressEntry.id)
        .order_by(
            func.sum(key_groups.c.weight).desc(),
            AddressEntry.id.startswith(street_type).desc(),
            (AddressEntry.town == PARIS).desc(),
            AddressEntry.max_house_number.desc(),
            AddressEntry.id,
        )
        .limit(MAX_CANDIDATE_COUNT)
    )
    return (await db_session.scalars(statement)).all()


def format_address_line(entry: AddressEntry, point: AddressPoint) -> str:
    """Return the venue, house number and street, such as "Le Meurice, 228 rue de Rivoli"."""
    street = entry.street
    if (point.number or entry.venue_names) and split_words(street)[0] in STREET_TYPES:
        street = street[0].lower() + street[1:]
    street_line = " ".join(str(part) for part in (point.number, point.suffix, street) if part)
    return ", ".join([*entry.venue_names[:1], street_line])


def create_result(
    query: AddressQuery, entry: AddressEntry, points: list[AddressPoint]
) -> AddressResult:
    if entry.venue_names:
        point, is_exact = points[0], True
    elif query.number:
        point = locate_house_number(points, query.number, query.suffix)
        is_exact = point in points
    else:
        point, is_exact = find_middle_point(points, query.postcodes), False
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
    return [create_result(query, entry, points_by_id[entry.id]) for entry in entries]
