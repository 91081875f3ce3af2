"""Parsing of a typed address into a house number, street phrases and a locality."""

import re
from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

from epingle.addresses.points import NO_HOUSE_NUMBER
from epingle.addresses.vocabulary import (
    COMPLEMENT_WORDS,
    HOUSE_NUMBER_SUFFIXES,
    METRO_WORD,
    NEIGHBORHOODS,
    OTHER_CITIES,
    STREET_TYPES,
    Words,
    remove_stop_words,
    split_street_type,
    split_words,
)
from epingle.paris import is_paris_postcode

ANY_STREET_TYPE = "|".join(sorted(STREET_TYPES))
ANY_OTHER_CITY = "|".join(sorted(OTHER_CITIES))
ORDINAL_ENDING = "(?:e|em|eme|ieme|er|ere|th|st|nd|rd)"
# The word after one of these is part of a name: "rue de Lyon", "rue de la Cité", "métro Rome".
NAME_PREFIX_WORDS = STREET_TYPES | {"d", "de", "des", "du", "l", "la", METRO_WORD}
OUTSIDE_NAME = "".join(rf"(?<!\b{word} )" for word in sorted(NAME_PREFIX_WORDS))

# Applied in order to the normalized text.
REWRITES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        # A missing space: "12bis", "75003paris", "paris3".
        (rf"(?<=\d)(?!{ORDINAL_ENDING}\b)(?=[a-z])|(?<=[a-z])(?=\d)", " "),
        # Regnal numbers: "François 1", "George 5".
        (r"\b(cours albert|(?:place|rue) francois|avenue pierre) (?:1 er|1|i)\b", r"\1 premier"),
        (r"\bavenue georges? 5\b", "avenue george v"),
        (r"\bpont alexandre 3\b", "pont alexandre iii"),
        # Postal names of suburban districts.
        (r"\b(?:la )?plaine(?= saint denis\b)|\bparis la defense\b", ""),
        # Other ways to name a station: "station de métro", "metro station", "M° Bastille".
        (r"\bstation (?:de )?metro\b|\bmetro station\b|^mo?(?= [a-z])", METRO_WORD),
        # Numbers that are not house numbers: "2e étage", "code 1234", "cedex 08".
        (rf"\b(?:\d+ ?{ORDINAL_ENDING}?|premier|first|ground) (?=etage|floor)", ""),
        (rf"\b(bp|cs|digicode|code|etage|floor|sortie) \d+\b(?! (?:{ANY_STREET_TYPE}) )", r"\1"),
        (r"\bcedex(?: \d\d?\b)?", ""),
        # Postcodes that are spaced, prefixed, partly typed, or mistyped before "Paris".
        (r"\b(?:f )?(75|92|93|94) ?(\d{3})\b", r"\1\2"),
        (r"(?<= )(?:75|92|93|94)\d\d?$", ""),
        (r"\b(?!(?:75|92|93|94)\d{3}\b)\d{4,6}(?= paris\b)", ""),
        # Arrondissements, rewritten as "11e": "Paris 11", "11 ème", "Paris 1er".
        (
            rf"\bparis (0?[1-9]|1\d|20)(?= arr| france$|$| \d+ |(?: {ORDINAL_ENDING})$)",
            r"paris \1e",
        ),
        (r"\b(\d\d?)e? (?:e$|eme|er)\b", r"\1e"),
        (r"(?<=\bparis )premier\b|\bpremier(?= arr)", "1e"),
    ]
]
POSTCODE = re.compile(r"\b(\d{5})\b")
ARRONDISSEMENT = re.compile(
    rf"\b(0?[1-9]|1\d|20){ORDINAL_ENDING}\b(?: arr(?:t|dt|ondissement)?\b)?"
)
PARIS_LOCALITY = re.compile(rf"{OUTSIDE_NAME}\bparis\b")
NEIGHBORHOOD = re.compile(rf" {OUTSIDE_NAME}(?:{'|'.join(sorted(NEIGHBORHOODS))})$")
OTHER_CITY = re.compile(
    rf"^(?:{ANY_OTHER_CITY}) (?:\d+\w* )*(?:{ANY_STREET_TYPE}) "
    rf"|[a-z] {OUTSIDE_NAME}(?:{ANY_OTHER_CITY})(?: \d{ORDINAL_ENDING}?| premier)?(?: france)?$"
)
HOUSE_NUMBER = re.compile(r"\b(\d{1,3})(?: (bis|ter|quater|[a-z]))?\b")
HOUSE_NUMBERS = re.compile(rf"{HOUSE_NUMBER.pattern}(?:(?: au| et)? {HOUSE_NUMBER.pattern})*")
NUMBERS_BEFORE_STREET = re.compile(
    rf"{HOUSE_NUMBERS.pattern}(?: de la| de l| du)?(?= (?:{ANY_STREET_TYPE}|faubourg) )"
)
MAX_RANGE_LENGTH = 30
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


def split_segment(segment: str) -> list[list[str]]:
    """Split before street types, except inside a name: "rue du Mail", "rue du Petit Pont"."""
    words = segment.split()
    groups = [words[:1]]
    for index, (previous_word, word) in enumerate(pairwise(words), start=1):
        follows_prefix = previous_word in NAME_PREFIX_WORDS
        is_last = index == len(words) - 1
        if groups[-1][0] in STREET_TYPES:
            is_inside_name = follows_prefix or is_last
        else:
            # "angle de la rue Charlot" names a street; "île de la Cité" does not.
            is_inside_name = follows_prefix and is_last
        if word in STREET_TYPES and not is_inside_name:
            groups.append([])
        groups[-1].append(word)
    return groups


def split_phrases(text: str) -> list[StreetPhrase]:
    groups = [group for segment in text.split(PHRASE_SEPARATOR) for group in split_segment(segment)]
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


def parse_house_number(number_text: str) -> tuple[int, str]:
    """Return the first number of a range ("12-14"), else the last of a run ("hall 7, 1")."""
    numbers = [(int(number), suffix) for number, suffix in HOUSE_NUMBER.findall(number_text)]
    last_number = numbers[-1][0]
    number, suffix = next(
        (number, suffix)
        for number, suffix in numbers
        if 0 <= last_number - number <= MAX_RANGE_LENGTH and (last_number - number) % 2 == 0
    )
    return number, HOUSE_NUMBER_SUFFIXES.get(suffix, "")


def clean_text(typed_text: str) -> str:
    text = " ".join(split_words(typed_text))
    for pattern, replacement in REWRITES:
        text = " ".join(split_words(pattern.sub(replacement, text)))
    return text


def parse_query(typed_text: str) -> AddressQuery | None:
    """Return None if `typed_text` has no name, or has a postcode or a city outside the area."""
    text = clean_text(typed_text)
    postcode = find_postcode(text)
    if OTHER_CITY.search(text) or (postcode and not is_paris_postcode(postcode)):
        return None
    postcodes = frozenset([postcode] if postcode else [])
    names_paris = bool(PARIS_LOCALITY.search(text) or NEIGHBORHOOD.search(text))
    for pattern in (POSTCODE, ARRONDISSEMENT, PARIS_LOCALITY):
        text = pattern.sub(PHRASE_SEPARATOR, text)

    full_address_match = NUMBERS_BEFORE_STREET.search(text)
    number_match = full_address_match or HOUSE_NUMBERS.search(text)
    number, suffix = parse_house_number(number_match[0]) if number_match else (NO_HOUSE_NUMBER, "")
    street_text = text[full_address_match.end() :] if full_address_match else text
    phrases = split_phrases(HOUSE_NUMBERS.sub("", street_text))
    if not phrases:
        return None
    phrases_with_type = [phrase for phrase in phrases if phrase.street_type]
    return AddressQuery(
        words=tuple(HOUSE_NUMBERS.sub("", text).replace(PHRASE_SEPARATOR, " ").split()),
        phrases=phrases[:1] if full_address_match else phrases_with_type or phrases[:1],
        number=number,
        suffix=suffix,
        is_full_address=full_address_match is not None,
        postcodes=POSTCODES_OF_16TH if postcodes & POSTCODES_OF_16TH else postcodes,
        is_in_paris=postcode.startswith("75") if postcode else names_paris,
    )
