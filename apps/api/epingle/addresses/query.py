"""Parsing of a typed address into a house number, street phrases and a locality."""

import re
from dataclasses import dataclass
from typing import NamedTuple

from epingle.addresses.points import NO_HOUSE_NUMBER
from epingle.addresses.vocabulary import (
    COMPLEMENT_WORDS,
    HOUSE_NUMBER_SUFFIXES,
    NEIGHBORHOODS,
    OTHER_CITIES,
    STOP_WORDS,
    STREET_TYPES,
    Words,
    remove_stop_words,
    split_street_type,
    split_words,
)
from epingle.paris import is_paris_postcode
from epingle.text import normalize_search_text

ANY_STREET_TYPE = "|".join(sorted(STREET_TYPES))
ANY_OTHER_CITY = "|".join(sorted(OTHER_CITIES))
ORDINAL_ENDING = "(?:e|em|eme|ieme|er|ere|th|st|nd|rd)"
# After one of these words, a city is part of a name, as in "rue de Lyon".
OUTSIDE_NAME = "".join(rf"(?<!\b{word} )" for word in ["d", "de", "des", "du", *STREET_TYPES])

DIGIT_BOUNDARY = re.compile(rf"(?<=\d)(?!{ORDINAL_ENDING}\b)(?=[a-z])|(?<=[a-z])(?=\d)")
SPACED_POSTCODE = re.compile(r"\b(75|92|93|94) (\d{3})\b")
FLOOR_OR_CODE = re.compile(
    rf"\b(?:\d+ ?{ORDINAL_ENDING}?|premier|first|ground) (?=etage|floor)"
    r"|\b(?:bp|cs|digicode|code|etage|floor)(?: \d+| [ab]\b)+|\bcedex(?: \d\d?\b)?"
)
POSTCODE = re.compile(r"\b(?:f )?(\d{5})\b|(?<= )(?:75|92|93|94)\d\d?$")
ARRONDISSEMENT = re.compile(
    rf"\b(?:(?<=paris )(?=\d\d?(?: arr\w*)?(?: france)?$)|(?=\d\d? ?{ORDINAL_ENDING}\b))"
    rf"(0?[1-9]|1\d|20)(?:{ORDINAL_ENDING}| eme)?\b(?: arr(?:t|dt|ondissement)?\b)?"
)
PARIS_LOCALITY = re.compile(rf"{OUTSIDE_NAME}\bparis\b(?: premier\b)?")
NEIGHBORHOOD = re.compile(rf" (?:{'|'.join(sorted(NEIGHBORHOODS))})$")
OTHER_CITY = re.compile(
    rf"^(?:{ANY_OTHER_CITY}) (?:\d|(?:{ANY_STREET_TYPE})\b)"
    rf"|[a-z] {OUTSIDE_NAME}(?:{ANY_OTHER_CITY})(?: france)?$"
)
# A range such as "12-14" or "12 au 14" stands for its first number.
HOUSE_NUMBER = re.compile(
    r"\b(\d{1,3})(?: (bis|ter|quater|[a-z]))?\b(?:(?: au?| et)? \d{1,3}(?: bis| ter)?\b)*"
)
NUMBER_BEFORE_STREET = re.compile(
    rf"{HOUSE_NUMBER.pattern}(?: de la| de l| du)?(?= (?:{ANY_STREET_TYPE}|faubourg) )"
)
PHRASE_SEPARATOR = " , "
# The 16th arrondissement has two postcodes, which people use interchangeably.
POSTCODES_OF_16TH = frozenset({"75016", "75116"})


class StreetPhrase(NamedTuple):
    street_type: str | None
    words: Words


@dataclass(frozen=True)
class AddressQuery:
    # All words except the house number, the postcode and the locality "Paris".
    words: Words
    # The parts that may name the street.
    phrases: list[StreetPhrase]
    number: int
    suffix: str
    # True if a street type follows the house number.
    is_full_address: bool
    postcodes: frozenset[str]
    is_in_paris: bool
    has_neighborhood: bool


def split_phrases(text: str) -> list[StreetPhrase]:
    """Split at separators, and before street types that are not in a name ("rue du Pont")."""
    groups: list[list[str]] = []
    for segment in text.split(PHRASE_SEPARATOR):
        groups.append([])
        previous_word = ""
        for word in segment.split():
            if word in STREET_TYPES and previous_word not in STOP_WORDS | STREET_TYPES:
                groups.append([])
            groups[-1].append(word)
            previous_word = word

    phrases: list[StreetPhrase] = []
    for group in groups:
        street_type, words = split_street_type(tuple(group))
        if remove_stop_words(words):
            phrases.append(StreetPhrase(street_type, remove_complement(words)))
        elif street_type and phrases and phrases[-1].street_type is None:
            # The type follows the name, as in "Montaigne Avenue".
            phrases[-1] = phrases[-1]._replace(street_type=street_type)
    return phrases


def remove_complement(words: Words) -> Words:
    for index, word in enumerate(words):
        if word in COMPLEMENT_WORDS and remove_stop_words(words[:index]):
            return words[:index]
    return words


def find_postcode(text: str) -> str | None:
    if postcode_match := POSTCODE.search(text):
        return postcode_match[1]
    arrondissement_match = ARRONDISSEMENT.search(text)
    return f"750{int(arrondissement_match[1]):02}" if arrondissement_match else None


def parse_query(typed_text: str) -> AddressQuery | None:
    """Return None if `typed_text` has no name, or has a postcode or a city outside the area."""
    text = " ".join(split_words(DIGIT_BOUNDARY.sub(" ", normalize_search_text(typed_text))))
    text = " ".join(SPACED_POSTCODE.sub(r"\1\2", FLOOR_OR_CODE.sub("", text)).split())
    postcode = find_postcode(text)
    if OTHER_CITY.search(text) or (postcode and not is_paris_postcode(postcode)):
        return None
    postcodes = frozenset([postcode] if postcode else [])
    is_in_paris = bool(PARIS_LOCALITY.search(text) or re.search(r"\b75\d{3}\b", text))
    for pattern in (POSTCODE, ARRONDISSEMENT, PARIS_LOCALITY):
        text = pattern.sub(PHRASE_SEPARATOR, text)

    full_address_match = NUMBER_BEFORE_STREET.search(text)
    number_match = full_address_match or HOUSE_NUMBER.search(text)
    street_text = text[full_address_match.end() :] if full_address_match else text
    phrases = split_phrases(HOUSE_NUMBER.sub("", street_text))
    if not phrases:
        return None
    typed_phrases = [phrase for phrase in phrases if phrase.street_type]
    return AddressQuery(
        words=tuple(HOUSE_NUMBER.sub("", text).replace(PHRASE_SEPARATOR, " ").split()),
        phrases=phrases[:1] if full_address_match else typed_phrases or phrases[:1],
        number=int(number_match[1]) if number_match else NO_HOUSE_NUMBER,
        suffix=HOUSE_NUMBER_SUFFIXES.get(number_match[2], "") if number_match else "",
        is_full_address=full_address_match is not None,
        postcodes=POSTCODES_OF_16TH if postcodes & POSTCODES_OF_16TH else postcodes,
        is_in_paris=is_in_paris,
        has_neighborhood=NEIGHBORHOOD.search(text) is not None,
    )
