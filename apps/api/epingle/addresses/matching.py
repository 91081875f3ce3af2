"""Comparison of typed words with a name, and the index keys that find comparable names."""

from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise
from typing import NamedTuple

from epingle.addresses.vocabulary import STOP_WORDS, Words

MIN_TYPO_LENGTH = 3
EXACT_SIMILARITY = 1.0
TYPO_SIMILARITY = 0.7
PREFIX_SIMILARITY = 0.75


class Term(NamedTuple):
    """A word, or two adjacent words joined, so that "Lafayette" equals "La Fayette"."""

    text: str
    # The positions that the term covers, without those of stop words.
    indexes: frozenset[int]
    is_joined: bool


@dataclass(frozen=True)
class NameMatch:
    # The sum of the similarities of the matched query words.
    similarity: float
    unmatched_query_words: Words
    missing_word_count: int
    has_last_word: bool


@lru_cache(maxsize=1024)
def create_terms(words: Words) -> tuple[Term, ...]:
    indexes = frozenset(index for index, word in enumerate(words) if word not in STOP_WORDS)
    single_terms = [Term(word, indexes & {index}, False) for index, word in enumerate(words)]
    joined_terms = [
        Term(first + second, indexes & {index, index + 1}, True)
        for index, (first, second) in enumerate(pairwise(words))
    ]
    return tuple(term for term in single_terms + joined_terms if term.indexes)


def create_exact_key(text: str) -> str:
    return f"={text}"


def create_prefix_key(text: str) -> str:
    return f"{text}*"


def create_typo_keys(term: Term) -> set[str]:
    """Return the term and its one-letter deletions. Words one edit apart share one of these."""
    text = term.text
    if term.is_joined or len(text) < MIN_TYPO_LENGTH:
        return {text}
    return {text} | {text[:index] + text[index + 1 :] for index in range(len(text))}


def create_name_keys(words: Words) -> set[str]:
    keys: set[str] = set()
    for term in create_terms(words):
        keys |= {create_exact_key(term.text), *create_typo_keys(term)}
        if not term.is_joined:
            keys |= {create_prefix_key(term.text[:end]) for end in range(1, len(term.text))}
    return keys


def is_one_edit_apart(first: str, second: str) -> bool:
    """Return true if one insertion, deletion, substitution or transposition makes them equal."""
    while first and second and first[0] == second[0]:
        first, second = first[1:], second[1:]
    return (
        first[1:] in (second, second[1:])
        or first == second[1:]
        or first[1::-1] + first[2:] == second
    )


def compute_similarity(query_term: Term, name_term: Term) -> float:
    typed, expected = query_term.text, name_term.text
    if typed == expected:
        return EXACT_SIMILARITY
    if query_term.is_joined or name_term.is_joined:
        return 0
    if expected.startswith(typed):
        return PREFIX_SIMILARITY
    if len(expected) >= MIN_TYPO_LENGTH and is_one_edit_apart(typed, expected):
        return TYPO_SIMILARITY
    return 0


def match_name(query_words: Words, name_words: Words) -> NameMatch:
    """Pair the words of a query with those of a name, most similar first, in any order."""
    query_terms, name_terms = create_terms(query_words), create_terms(name_words)
    pairs = [
        (similarity, query_term, name_term)
        for query_term in query_terms
        for name_term in name_terms
        if (similarity := compute_similarity(query_term, name_term))
    ]
    query_indexes = {index for term in query_terms for index in term.indexes}
    name_indexes = {index for term in name_terms for index in term.indexes}
    last_name_index = max(name_indexes, default=None)
    total_similarity = 0.0
    for similarity, query_term, name_term in sorted(pairs, key=lambda pair: -pair[0]):
        if query_term.indexes <= query_indexes and name_term.indexes <= name_indexes:
            total_similarity += similarity * len(query_term.indexes)
            query_indexes -= query_term.indexes
            name_indexes -= name_term.indexes
    return NameMatch(
        similarity=total_similarity,
        unmatched_query_words=tuple(query_words[index] for index in sorted(query_indexes)),
        missing_word_count=len(name_indexes),
        has_last_word=last_name_index not in name_indexes,
    )


def remove_matched_words(query_words: Words, name_words: Words) -> Words:
    return match_name(query_words, name_words).unmatched_query_words
