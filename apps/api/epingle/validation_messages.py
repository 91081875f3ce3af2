"""User-facing text for Pydantic validation errors."""

from collections.abc import Mapping
from typing import Any

from epingle.language import UserMessage

DEFAULT_MESSAGE = UserMessage("This value isn’t valid.", "Cette valeur n’est pas valide.")
REQUIRED_MESSAGE = UserMessage("This field is required.", "Ce champ est obligatoire.")
CHARACTER_MESSAGE = UserMessage(
    "This text contains a character we can’t store.",
    "Ce texte contient un caractère impossible à enregistrer.",
)
MESSAGE_TEMPLATES_BY_ERROR_TYPE = {
    "missing": REQUIRED_MESSAGE,
    "string_too_short": REQUIRED_MESSAGE,
    "nul_character": CHARACTER_MESSAGE,
    "string_unicode": CHARACTER_MESSAGE,
    "string_too_long": UserMessage(
        "Use at most {max_length} characters.", "{max_length} caractères au maximum."
    ),
    "too_many_marks": UserMessage(
        "Use at most {max_count} accents on one letter.",
        "{max_count} accents par lettre au maximum.",
    ),
    "too_long": UserMessage("Add at most {max_length}.", "{max_length} au maximum."),
    "greater_than_equal": UserMessage("Enter {ge} or more.", "Saisissez {ge} ou plus."),
    "less_than_equal": UserMessage("Enter {le} or less.", "Saisissez {le} ou moins."),
}


class FieldValueError(ValueError):
    """Raised by a Pydantic validator that has its own user-facing text."""

    def __init__(self, message: str, user_message: UserMessage) -> None:
        super().__init__(message)
        self.user_message = user_message


def translate_validation_error(error: Mapping[str, Any]) -> UserMessage:
    parameters = error.get("ctx", {})
    if isinstance(cause := parameters.get("error"), FieldValueError):
        return cause.user_message
    if error["msg"].startswith("value is not a valid email address"):
        return UserMessage("Enter a valid email address.", "Saisissez une adresse e-mail valide.")
    template = MESSAGE_TEMPLATES_BY_ERROR_TYPE.get(error["type"], DEFAULT_MESSAGE)
    return UserMessage(template.en.format_map(parameters), template.fr.format_map(parameters))
