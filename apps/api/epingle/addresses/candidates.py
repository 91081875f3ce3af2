"""Selection in PostgreSQL of the entries that share the most index keys with a query."""

from collections.abc import Sequence

from sqlalchemy import Float, Text, bindparam, column, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.addresses.matching import (
    create_exact_key,
    create_prefix_key,
    create_terms,
    create_typo_keys,
)
from epingle.addresses.models import AddressEntry
from epingle.addresses.query import AddressQuery
from epingle.addresses.vocabulary import PARIS

MAX_CANDIDATE_COUNT = 60
SIMILAR_WORD_WEIGHT = 1.0
EXACT_KEY_WEIGHT = 0.25

KEY_GROUPS = (
    func.jsonb_to_recordset(bindparam("key_groups", type_=JSONB))
    .table_valued(column("search_keys", ARRAY(Text)), column("weight", Float))
    .render_derived(with_types=True)
)
# OFFSET 0 forces one GIN lookup per group. As a plain join, a small table is scanned instead.
GROUP_MATCHES = (
    select(AddressEntry.id)
    .where(AddressEntry.search_keys.overlap(KEY_GROUPS.c.search_keys))
    .correlate(KEY_GROUPS)
    .offset(0)
    .lateral()
)
ENTRY_WEIGHTS = (
    select(GROUP_MATCHES.c.id, func.sum(KEY_GROUPS.c.weight).label("weight"))
    .join_from(KEY_GROUPS, GROUP_MATCHES, true())
    .group_by(GROUP_MATCHES.c.id)
    .subquery()
)
CANDIDATES = (
    select(AddressEntry)
    .join(ENTRY_WEIGHTS, ENTRY_WEIGHTS.c.id == AddressEntry.id)
    .order_by(
        ENTRY_WEIGHTS.c.weight.desc(),
        AddressEntry.id.startswith(bindparam("street_type")).desc(),
        (AddressEntry.town == PARIS).desc(),
        AddressEntry.max_house_number.desc(),
        AddressEntry.id,
    )
    .limit(MAX_CANDIDATE_COUNT)
)


def create_key_groups(query: AddressQuery) -> list[dict[str, object]]:
    """Return weighted groups of keys. An entry gains a group's weight if it has any of its keys."""
    # A full address finds its venue through the street, so the words around it are left out.
    words = query.phrases[0].words if query.is_full_address else query.words
    terms = {term.text: term for term in create_terms(words)}
    similar_groups = [
        ([create_prefix_key(text), *create_typo_keys(term)], SIMILAR_WORD_WEIGHT)
        for text, term in terms.items()
    ]
    exact_groups = [
        ([create_exact_key(text)], EXACT_KEY_WEIGHT)
        for text in {*terms, *query.words, *query.postcodes}
    ]
    return [
        {"search_keys": keys, "weight": weight} for keys, weight in similar_groups + exact_groups
    ]


async def fetch_candidates(db_session: AsyncSession, query: AddressQuery) -> Sequence[AddressEntry]:
    parameters = {
        "key_groups": create_key_groups(query),
        "street_type": query.phrases[0].street_type or "",
    }
    return (await db_session.scalars(CANDIDATES, parameters)).all()
