"""Brands as editors read and write them."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from epingle.brands.models import Brand
from epingle.brands.schemas import PublicBrand
from epingle.editing import BLANK_AS_NONE, Labels
from epingle.language import UserMessage
from epingle.schemas import MULTILINE, SINGLE_LINE, ApiModel, EmailAddress
from epingle.validation_messages import FieldValueError


class BrandSampleMessage(ApiModel):
    """The first message that a member receives. Either text may contain `{firstName}`."""

    subject: Annotated[str, Field(min_length=1, max_length=200), SINGLE_LINE]
    body: Annotated[str, Field(min_length=1, max_length=5000), MULTILINE]


class BrandContent(ApiModel):
    name: Annotated[str, Field(min_length=1, max_length=100), SINGLE_LINE]
    logo_url: Annotated[str | None, BLANK_AS_NONE] = None
    contact_email: EmailAddress
    message_kinds: Labels
    sample_message: BrandSampleMessage
    active: bool = True

    @field_validator("message_kinds")
    @classmethod
    def require_message_kind(cls, message_kinds: list[str]) -> list[str]:
        if not message_kinds:
            raise FieldValueError(
                "messageKinds must contain a non-blank value",
                UserMessage(
                    "Choose at least one kind of message.",
                    "Choisissez au moins un type de message.",
                ),
            )
        return message_kinds


class BrandCreateRequest(BrandContent):
    id: UUID | None = Field(None, description="Makes a repeated request create nothing.")


class BrandUpdateRequest(BrandContent):
    updated_at: AwareDatetime = Field(description="That of the version that the client loaded.")


class EditorBrand(PublicBrand):
    contact_email: str
    message_kinds: list[str]
    sample_message: BrandSampleMessage
    updated_at: datetime


def build_editor_brand(brand: Brand) -> EditorBrand:
    sample_message = BrandSampleMessage(subject=brand.sample_subject, body=brand.sample_body)
    return EditorBrand.model_validate(vars(brand) | {"sample_message": sample_message})
