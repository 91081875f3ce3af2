"""Supported languages and user-facing text."""

from dataclasses import dataclass
from typing import Literal

from starlette.requests import HTTPConnection

Language = Literal["en", "fr"]


@dataclass(frozen=True)
class UserMessage:
    """Text that users read, in both languages."""

    en: str
    fr: str

    def get_text(self, language: Language) -> str:
        return self.fr if language == "fr" else self.en


def get_request_language(connection: HTTPConnection) -> Language:
    """Return the first supported language in `Accept-Language`, or English."""
    for language_range in connection.headers.get("accept-language", "").lower().split(","):
        if language_range.strip().startswith("fr"):
            return "fr"
        if language_range.strip().startswith("en"):
            return "en"
    return "en"
