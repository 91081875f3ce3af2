"""Scoring of an index entry against a query. One exactly matched word scores 1."""

import math

from epingle.addresses.matching import NameMatch, match_name
from epingle.addresses.models import AddressEntry
from epingle.addresses.query import AddressQuery, StreetPhrase
from epingle.addresses.vocabulary import PARIS, Words, split_street_type, split_words

STREET_TYPE_BONUS = 0.5
TOWN_BONUS = 1.0
POSTCODE_BONUS = 0.45
HOUSE_NUMBER_BONUS = 0.15
PARIS_BONUS = 0.25
STREET_LENGTH_WEIGHT = 0.01
VENUE_NAME_BONUS = 0.1
MISSING_WORD_PENALTY = 0.2
UNMATCHED_WORD_PENALTY = 0.3


def score_name(
    query: AddressQuery, entry: AddressEntry, match: NameMatch, optional_words: Words
) -> float | None:
    """Score a name match in the entry's town. `optional_words` may be typed at no penalty."""
    if not match.similarity:
        return None
    remaining_words = match_name(match.unmatched_query_words, optional_words).unmatched_query_words
    town_match = match_name(remaining_words, split_words(entry.town))
    unmatched_words = match_name(
        town_match.unmatched_query_words, ("france",)
    ).unmatched_query_words
    has_postcode = not query.postcodes.isdisjoint(entry.postcodes)
    has_town = (
        has_postcode
        or (entry.town == PARIS and (query.is_in_paris or query.has_neighborhood))
        or (town_match.similarity > 0 and not unmatched_words)
    )
    if not has_town and (query.is_in_paris or (query.postcodes and not is_same_city(query, entry))):
        return None
    # Unmatched words may name another town, or another street that shares a first name.
    if unmatched_words and not (has_town and match.has_last_word):
        return None
    return (
        match.similarity
        - MISSING_WORD_PENALTY * match.missing_word_count
        - UNMATCHED_WORD_PENALTY * len(unmatched_words)
        + TOWN_BONUS * town_match.similarity / 2
        + POSTCODE_BONUS * has_postcode
        + PARIS_BONUS * (entry.town == PARIS)
    )


def is_same_city(query: AddressQuery, entry: AddressEntry) -> bool:
    return entry.town == PARIS and any(postcode.startswith("75") for postcode in query.postcodes)


def score_street(query: AddressQuery, entry: AddressEntry, phrase: StreetPhrase) -> float | None:
    street_type, name_words = split_street_type(split_words(entry.street))
    # A phrase without a street type may hold a misspelled one.
    optional_words = (street_type,) if street_type and not phrase.street_type else ()
    score = score_name(query, entry, match_name(phrase.words, name_words), optional_words)
    if score is None:
        return None
    typed_street_type = (phrase.street_type,) if phrase.street_type else phrase.words[:1]
    return (
        score
        + STREET_TYPE_BONUS * match_name(typed_street_type, (street_type or "",)).similarity
        + HOUSE_NUMBER_BONUS * (0 < query.number <= entry.max_house_number)
        + STREET_LENGTH_WEIGHT * math.log1p(entry.max_house_number)
    )


def score_venue(query: AddressQuery, entry: AddressEntry, name: str) -> float | None:
    match = match_name(query.words, split_words(name))
    if query.is_full_address:
        # A venue at the typed address ranks just above the bare address if named, else just below.
        score = score_street(query, entry, query.phrases[0])
        if score is None or query.number != entry.max_house_number:
            return None
        other_words = match_name(query.words, split_words(entry.street)).unmatched_query_words
        is_named = match_name(other_words, split_words(name)).has_last_word
        return score + (VENUE_NAME_BONUS if is_named else -VENUE_NAME_BONUS)
    score = score_name(query, entry, match, optional_words=split_words(entry.street))
    return None if score is None else score + VENUE_NAME_BONUS * (not match.missing_word_count)


def score_entry(query: AddressQuery, entry: AddressEntry) -> float | None:
    """Return the entry's best score, or None if it does not match `query`."""
    if entry.venue_names:
        scores = [score_venue(query, entry, name) for name in entry.venue_names]
    else:
        scores = [score_street(query, entry, phrase) for phrase in query.phrases]
    return max((score for score in scores if score is not None), default=None)
