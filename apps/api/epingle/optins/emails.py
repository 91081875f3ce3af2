"""The email that each outbox row stands for."""

from epingle.language import UserMessage
from epingle.mail.mailer import OutgoingEmail
from epingle.mail.models import OutboxMessage
from epingle.optins.models import BrandMessage, BrandOptIn
from epingle.optins.preview import list_shared_fields, render_message
from epingle.optins.schemas import MemberValues, RenderedMessage, SharedField, SharedFieldName
from epingle.rendering import render_template

FIELD_LABELS: dict[SharedFieldName, str] = {
    "email": "E-mail / Email",
    "firstName": "Prénom / First name",
    "language": "Langue / Language",
}
SHARED_FIELDS_TITLE = UserMessage("New subscriber", "Nouvelle inscription")
SHARED_FIELDS_TEXT = UserMessage(
    "This person has agreed to share these details with {}. Send your updates through Épingle, "
    "so that each one has a stop link.",
    "Cette personne a accepté de partager ces informations avec {}. Envoyez vos actualités via "
    "Épingle, afin que chacune comporte un lien de désinscription.",
)
DELETION_REQUEST_TITLE = UserMessage("Deletion request", "Demande de suppression")
DELETION_REQUEST_TEXT = UserMessage(
    "This person no longer wants to hear from {}. Please delete every detail that Épingle sent "
    "you about them, then this email.",
    "Cette personne ne souhaite plus suivre {}. Merci de supprimer toutes les "
    "informations qu’Épingle vous a transmises à son sujet, puis cet e-mail.",
)


def build_member_email(
    opt_in: BrandOptIn, member: MemberValues, message: RenderedMessage, public_url: str
) -> OutgoingEmail:
    stop_url = f"{public_url}/stop/{opt_in.stop_token}"
    return OutgoingEmail(
        recipient=member.email,
        sender_name=f"{opt_in.brand.name} via Épingle",
        subject=message.subject,
        text=f"{message.body}\n\n{message.stop_link_label}\n{stop_url}\n",
        html=render_template(
            "optins/member_email.html", member.language, message=message, stop_url=stop_url
        ),
        headers={
            "List-Unsubscribe": f"<{stop_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        },
    )


def build_contact_email(
    recipient: str,
    brand_name: str,
    title: UserMessage,
    explanation: UserMessage,
    fields: list[SharedField],
) -> OutgoingEmail:
    """Build a bilingual email, since a brand contact has no language setting."""
    paragraphs = UserMessage(explanation.en.format(brand_name), explanation.fr.format(brand_name))
    values_by_label = {FIELD_LABELS[field.name]: field.value for field in fields}
    field_lines = "\n".join(f"{label}: {value}" for label, value in values_by_label.items())
    return OutgoingEmail(
        recipient=recipient,
        subject=f"{brand_name} – {title.fr} / {title.en}",
        text=f"{paragraphs.fr}\n\n{paragraphs.en}\n\n{field_lines}\n",
        html=render_template(
            "optins/contact_email.html",
            "fr",
            title=title,
            paragraphs=paragraphs,
            values_by_label=values_by_label,
        ),
    )


def build_email(
    message: OutboxMessage, opt_in: BrandOptIn, brand_message: BrandMessage | None, public_url: str
) -> OutgoingEmail:
    brand = opt_in.brand
    if message.purpose == "deletion_request":
        return build_contact_email(
            message.payload["contact_email"],
            brand.name,
            DELETION_REQUEST_TITLE,
            DELETION_REQUEST_TEXT,
            [SharedField(name="email", value=message.payload["member_email"])],
        )
    member = MemberValues.model_validate(opt_in)
    if message.purpose == "shared_fields":
        fields = list_shared_fields(member)
        return build_contact_email(
            brand.contact_email, brand.name, SHARED_FIELDS_TITLE, SHARED_FIELDS_TEXT, fields
        )
    rendered_message = (
        render_message(brand, member, brand_message.subject, brand_message.body)
        if brand_message
        else RenderedMessage.model_validate(message.payload)
    )
    return build_member_email(opt_in, member, rendered_message, public_url)
