"""Base classes and field types for request and response bodies."""

import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, EmailStr
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

# The limit of Unicode's Stream-Safe Text Format. Normalizing a run of marks takes quadratic time.
MAX_CONSECUTIVE_MARKS = 30


class ApiModel(BaseModel):
    """A JSON body with camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def has_too_many_marks(text: str) -> bool:
    major_categories = "".join(unicodedata.category(character)[0] for character in text)
    return "M" * (MAX_CONSECUTIVE_MARKS + 1) in major_categories


def normalize_multiline_text(value: object) -> object:
    """Trim a string, convert it to NFC with LF line endings, and reject NUL."""
    if not isinstance(value, str):
        return value
    if "\x00" in value:
        raise PydanticCustomError("nul_character", "String must not contain the NUL character")
    if has_too_many_marks(value):
        raise PydanticCustomError(
            "too_many_marks",
            "String must have at most {max_count} consecutive combining marks",
            {"max_count": MAX_CONSECUTIVE_MARKS},
        )
    return "\n".join(unicodedata.normalize("NFC", value).strip().splitlines())


def normalize_single_line_text(value: object) -> object:
    """Apply `normalize_multiline_text`, then replace each line break with a space."""
    text = normalize_multiline_text(value)
    return text.replace("\n", " ") if isinstance(text, str) else text


# Use after the constraints: `Annotated[str, Field(max_length=200), SINGLE_LINE]`.
SINGLE_LINE = BeforeValidator(normalize_single_line_text)
MULTILINE = BeforeValidator(normalize_multiline_text)

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
