"""The words of French addresses, and the canonical form that names and queries share."""

import re
import tomllib
from functools import lru_cache
from pathlib import Path

from epingle.text import normalize_search_text

PARIS = "Paris"
METRO_WORD = "metro"
DATA_DIRECTORY = Path(__file__).parent / "data"
VOCABULARY = tomllib.loads((DATA_DIRECTORY / "vocabulary.toml").read_text(encoding="utf-8"))

STREET_TYPES = frozenset[str](VOCABULARY["street_types"])
STOP_WORDS = frozenset[str](VOCABULARY["stop_words"])
COMPLEMENT_WORDS = frozenset[str](VOCABULARY["complement_words"])
NEIGHBORHOODS = frozenset[str](VOCABULARY["neighborhoods"])
OTHER_CITIES = frozenset[str](VOCABULARY["other_cities"])
HOUSE_NUMBER_SUFFIXES: dict[str, str] = VOCABULARY["house_number_suffixes"]
NUMBER_NAMES: dict[str, str] = VOCABULARY["number_names"]
SYNONYMS: dict[str, str] = {
    variant: canonical
    for canonical, variants in VOCABULARY["synonyms"].items()
    for variant in variants
}

MONTHS = "janv|fevr|mars|avril|mai|juin|juil|aout|sept|oct|nov|dec"
NUMBER_IN_NAME = re.compile(
    rf"(?:(?<=\bdu )|(?<=\bdes ))\d+\b|\b\d+(?= (?:{MONTHS})(?:ier|let|embre|obre)?\b)"
)

Words = tuple[str, ...]


@lru_cache(maxsize=1024)
def split_words(text: str) -> Words:
    """Return the normalized words of `text`, with abbreviations and name numbers spelled out."""
    normalized = NUMBER_IN_NAME.sub(
        lambda match: NUMBER_NAMES.get(match[0], match[0]), normalize_search_text(text)
    )
    return tuple(" ".join(SYNONYMS.get(word, word) for word in normalized.split()).split())


def split_street_type(words: Words) -> tuple[str | None, Words]:
    """Separate a leading street type, such as "rue", from the name."""
    return (words[0], words[1:]) if words and words[0] in STREET_TYPES else (None, words)


def split_at_metro(words: Words) -> tuple[Words, Words]:
    """Return the words before and after `METRO_WORD`. Without it, all words come before."""
    index = words.index(METRO_WORD) if METRO_WORD in words else len(words)
    return words[:index], words[index + 1 :]


def remove_stop_words(words: Words) -> Words:
    return tuple(word for word in words if word not in STOP_WORDS)


def find_town_keyword(town: str) -> str:
    """Return the first word that tells a town apart: "ouen" for "Saint-Ouen-sur-Seine"."""
    return next((word for word in remove_stop_words(split_words(town)) if word != "saint"), "")
