"""The text that a member sees before confirming. Emails are built from the same functions."""

import hashlib
import re

from epingle.brands.models import Brand
from epingle.brands.schemas import PublicBrand
from epingle.language import UserMessage
from epingle.optins.schemas import (
    MemberValues,
    OptInPreviewResponse,
    OptInTerms,
    RenderedMessage,
    SharedField,
)

PLACEHOLDER = "{firstName}"
SPACES = r"[^\S\n]*"
# The group is the first character after the placeholder's punctuation.
PLACEHOLDER_AT_SENTENCE_START = re.compile(
    rf"(?:^|(?<=[.!?] )){re.escape(PLACEHOLDER)}{SPACES}[,:!.–—-]?{SPACES}(.?)", re.MULTILINE
)
PLACEHOLDER_IN_SENTENCE = re.compile(rf",?{SPACES}{re.escape(PLACEHOLDER)}")

LANGUAGE_NAME = UserMessage("English", "Français")
STOP_LINK_LABEL = UserMessage("Stop updates from {}", "Ne plus suivre {}")
CONSENT_TEXT = UserMessage(
    "I agree to share these details with {} and to receive these kinds of message. "
    "I can stop at any time in Profile, and they will be told to delete my details.",
    "J’accepte de partager ces informations avec {} et de recevoir ces types de messages. "
    "Je peux arrêter à tout moment depuis mon profil\u00a0: il sera alors demandé à la marque "
    "de supprimer mes informations.",
)


def substitute_first_name(template: str, first_name: str | None) -> str:
    """Replace the placeholder, or remove it with its separator if `first_name` is None."""
    if first_name is not None:
        return template.replace(PLACEHOLDER, first_name)
    text = PLACEHOLDER_AT_SENTENCE_START.sub(lambda match: match[1].upper(), template)
    return PLACEHOLDER_IN_SENTENCE.sub("", text)


def render_message(brand: Brand, member: MemberValues, subject: str, body: str) -> RenderedMessage:
    return RenderedMessage(
        subject=substitute_first_name(subject, member.first_name) or brand.name,
        body=substitute_first_name(body, member.first_name),
        stop_link_label=STOP_LINK_LABEL.get_text(member.language).format(brand.name),
    )


def list_shared_fields(member: MemberValues) -> list[SharedField]:
    fields = [
        SharedField(name="email", value=member.email),
        SharedField(name="firstName", value=member.first_name or ""),
        SharedField(name="language", value=LANGUAGE_NAME.get_text(member.language)),
    ]
    return [field for field in fields if field.value]


def build_preview(brand: Brand, member: MemberValues) -> OptInPreviewResponse:
    terms = OptInTerms(
        brand=PublicBrand.model_validate(brand),
        shared_fields=list_shared_fields(member),
        message_kinds=brand.message_kinds,
        first_message=render_message(brand, member, brand.sample_subject, brand.sample_body),
        consent_text=CONSENT_TEXT.get_text(member.language).format(brand.name),
    )
    preview_hash = hashlib.sha256(terms.model_dump_json().encode()).hexdigest()
    return OptInPreviewResponse(**dict(terms), preview_hash=preview_hash)
