from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from epingle.brands.editor_schemas import BrandSampleMessage
from epingle.brands.schemas import PublicBrand
from epingle.language import Language
from epingle.optins.models import OptInStatus
from epingle.schemas import SINGLE_LINE, ApiModel

SharedFieldName = Literal["email", "firstName", "language"]
MessageKind = Annotated[str, Field(min_length=1, max_length=200), SINGLE_LINE]


class MemberValues(ApiModel):
    """The values that an opt-in shares, read from a `User` or from an active `BrandOptIn`."""

    email: str
    first_name: str | None
    language: Language


class SharedField(ApiModel):
    """`value` is the exact text that the brand contact receives, such as "English"."""

    name: SharedFieldName
    value: str


class RenderedMessage(ApiModel):
    subject: str
    body: str
    stop_link_label: str


class OptInTerms(ApiModel):
    brand: PublicBrand
    shared_fields: list[SharedField]
    message_kinds: list[str]
    first_message: RenderedMessage
    consent_text: str


class OptInPreviewResponse(OptInTerms):
    preview_hash: str


class OptInRequest(ApiModel):
    brand_id: UUID
    preview_hash: str


class OptInResponse(ApiModel):
    id: UUID
    user_id: UUID
    brand_id: UUID
    brand: PublicBrand
    shared_fields: list[SharedFieldName]
    message_kinds: list[str]
    consent_text: str
    status: OptInStatus
    created_at: datetime
    stopped_at: datetime | None


class RecipientCountResponse(ApiModel):
    recipient_count: int


class MessageTemplate(BrandSampleMessage):
    """An update's text. `subject` and `body` may contain the placeholder `{firstName}`."""


class BrandMessageRequest(MessageTemplate):
    """Repeating a request with the same `id` sends nothing."""

    id: UUID = Field(default_factory=uuid4)
    kind: MessageKind


class BrandMessageResponse(ApiModel):
    """`recipientCount` is the sum of the other four counts.

    A message is skipped if its member stops, or its brand is deactivated, before delivery.
    """

    id: UUID
    kind: str
    subject: str
    body: str
    created_at: datetime
    recipient_count: int
    pending_count: int
    delivered_count: int
    failed_count: int
    skipped_count: int
