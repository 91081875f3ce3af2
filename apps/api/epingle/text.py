"""Text normalization for search. The app's `normalizeSearchText` gives the same output."""

import re
import unicodedata

LETTER_REPLACEMENTS = str.maketrans({"œ": "oe", "æ": "ae", "ß": "ss", "ø": "o", "ł": "l", "ʼ": " "})
COMBINING_ACCENTS = re.compile("[\u0300-\u036f]")
SEPARATORS = re.compile(r"[\W_]+")


def normalize_search_text(text: str) -> str:
    """Return the words of `text` in lower case, without accents, separated by single spaces."""
    unaccented = COMBINING_ACCENTS.sub("", unicodedata.normalize("NFKD", text).lower())
    return SEPARATORS.sub(" ", unaccented.translate(LETTER_REPLACEMENTS)).strip()
