"""Scoring of an index entry against a query. One exactly matched word scores 1."""

import math
from itertools import pairwise

from epingle.addresses.matching import (
    EXACT_SIMILARITY,
    is_one_edit_apart,
    match_name,
    remove_matched_words,
)
from epingle.addresses.models import AddressEntry
from epingle.addresses.query import AddressQuery, StreetPhrase, remove_complement
from epingle.addresses.vocabulary import (
    METRO_WORD,
    PARIS,
    STOP_WORDS,
    STREET_TYPES,
    Words,
    find_town_keyword,
    remove_stop_words,
    split_at_metro,
    split_street_type,
    split_words,
)

METRO_BONUS = 2.0
TOWN_WORD_WEIGHT = 0.8
STREET_TYPE_BONUS = 0.5
POSTCODE_BONUS = 0.45
PARIS_BONUS = 0.25
VENUE_NAME_BONUS = 0.2
LEADING_WORD_BONUS = 0.2
HOUSE_NUMBER_BONUS = 0.15
STATION_NAME_BONUS = 0.1
FALLBACK_STATION_WEIGHT = 0.05
STREET_LENGTH_WEIGHT = 0.01
MISSING_WORD_PENALTY = 0.2
UNMATCHED_WORD_PENALTY = 0.3

# The parser leaves these in, because they also end names: "Anatole France", "François 1er".
LOCALITY_WORDS = ("france", "premier")


def is_minor_word(word: str, *, ends_with_name: bool) -> bool:
    """Return true for a street type, or for a misspelled stop word before the end of the name."""
    return word in STREET_TYPES or (
        ends_with_name and any(is_one_edit_apart(word, stop_word) for stop_word in STOP_WORDS)
    )


def score_town(query: AddressQuery, town: str, name_words: Words) -> float:
    """Score the words of `town` that the query contains in addition to `name_words`."""
    keyword = find_town_keyword(town)
    other_words = remove_matched_words(query.words, name_words)
    # After "de", a town is part of a street name: "rue de Montreuil, Vincennes".
    is_named = keyword in other_words and any(
        word == keyword and previous_word != "de"
        for previous_word, word in pairwise(("", *query.words))
    )
    return match_name(other_words, split_words(town)).similarity if is_named else 0


def score_name(
    query: AddressQuery,
    entry: AddressEntry,
    typed_words: Words,
    name_words: Words,
    optional_words: Words,
) -> float | None:
    """Score a name in the entry's town. `optional_words` may be typed at no penalty."""
    match = match_name(typed_words, name_words)
    if not match.similarity:
        return None
    is_paris_entry = entry.town == PARIS
    has_postcode = not query.postcodes.isdisjoint(entry.postcodes)
    has_locality = has_postcode or (is_paris_entry and query.is_in_paris)
    town_score = 0 if is_paris_entry else score_town(query, entry.town, name_words)
    if (query.postcodes or query.is_in_paris) and not (has_locality or town_score):
        return None

    unmatched_words = remove_matched_words(
        match.unmatched_query_words, (*optional_words, *split_words(entry.town), *LOCALITY_WORDS)
    )
    # Unmatched words may name another town, or another street that shares a first name.
    is_identified = (
        (has_postcode if query.postcodes else has_locality)
        and match.has_last_word
        and match.similarity >= EXACT_SIMILARITY
    )
    ends_with_name = typed_words[-1] not in match.unmatched_query_words
    is_explained = all(
        is_minor_word(word, ends_with_name=ends_with_name) for word in unmatched_words
    )
    if not (is_identified or is_explained):
        return None
    return (
        match.similarity
        - MISSING_WORD_PENALTY * match.missing_word_count
        - UNMATCHED_WORD_PENALTY * len(unmatched_words)
        + TOWN_WORD_WEIGHT * town_score
        + POSTCODE_BONUS * has_postcode
        + PARIS_BONUS * is_paris_entry
    )


def score_street(query: AddressQuery, entry: AddressEntry, phrase: StreetPhrase) -> float | None:
    street_type, name_words = split_street_type(split_words(entry.street))
    type_words = (street_type,) if street_type else ()
    # A phrase without a street type may start with a misspelled one.
    typed_type_words = (phrase.street_type or phrase.words[0],)
    score = score_name(query, entry, phrase.words, name_words, optional_words=type_words)
    if score is None:
        return None
    # In "rue Charlot, Carreau du Temple", the word next to the street type names the street.
    leading_words = remove_stop_words(phrase.words)[:1] if query.is_full_address else ()
    return (
        score
        + LEADING_WORD_BONUS * match_name(leading_words, name_words).similarity
        + STREET_TYPE_BONUS * match_name(typed_type_words, type_words).similarity
        + HOUSE_NUMBER_BONUS * (0 < query.number <= entry.max_house_number)
        + STREET_LENGTH_WEIGHT * math.log1p(entry.max_house_number)
    )


def score_venue(query: AddressQuery, entry: AddressEntry, name: str) -> float | None:
    street_words = split_words(entry.street)
    name_words = tuple(word for word in split_words(name) if word != "paris")
    if query.is_full_address:
        # A venue at the typed address ranks just above the bare address if named, else just below.
        score = score_street(query, entry, query.phrases[0])
        if score is None or query.number != entry.max_house_number:
            return None
        other_words = remove_matched_words(query.words, street_words)
        is_named = match_name(other_words, name_words).has_last_word
        return score + (VENUE_NAME_BONUS if is_named else -VENUE_NAME_BONUS)
    typed_words, _ = split_at_metro(query.words)
    score = score_name(query, entry, typed_words, name_words, optional_words=street_words)
    if score is None or match_name(typed_words, name_words).missing_word_count:
        return score
    # A complete name scores the same in a suburb as in Paris.
    return score + VENUE_NAME_BONUS + PARIS_BONUS * (entry.town != PARIS)


def score_station(query: AddressQuery, entry: AddressEntry) -> float | None:
    """Score a station only if the query contains `METRO_WORD` or is exactly its name."""
    _, name_words = split_at_metro(split_words(entry.street))
    has_metro_word = METRO_WORD in query.words
    is_exact_name = query.words == name_words and not query.number
    if query.is_full_address or not (has_metro_word or is_exact_name):
        return None
    words_before, words_after = split_at_metro(query.words)
    typed_words = remove_complement(words_after or words_before)
    score = score_name(query, entry, typed_words, name_words, optional_words=())
    if score is None:
        return None
    score += STATION_NAME_BONUS * (typed_words == name_words)
    # Any other match outranks the station in "place des Vosges, métro Bastille" and "rue du Bac".
    if words_before and (words_after or (is_exact_name and name_words[0] in STREET_TYPES)):
        return score * FALLBACK_STATION_WEIGHT
    return score + METRO_BONUS * has_metro_word


def score_entry(query: AddressQuery, entry: AddressEntry) -> float | None:
    """Return the entry's best score, or None if it does not match `query`."""
    if entry.is_station:
        return score_station(query, entry)
    if entry.venue_names:
        scores = [score_venue(query, entry, name) for name in entry.venue_names]
    else:
        scores = [score_street(query, entry, phrase) for phrase in query.phrases]
    return max((score for score in scores if score is not None), default=None)
