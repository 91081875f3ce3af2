"""The rules that span several fields of an event: Paris only, and what publishing requires."""

import re
from collections.abc import Mapping
from datetime import datetime

from epingle.errors import InvalidInputError
from epingle.events.editor_schemas import EventContent
from epingle.events.models import Event
from epingle.language import UserMessage
from epingle.paris import is_paris_position, is_paris_postcode

POSTCODE_IN_TEXT = re.compile(r"\b[0-9]{5}\b")

OUTSIDE_PARIS_MESSAGE = UserMessage(
    "Paris only: this address is outside Paris and its nearest suburbs.",
    "Paris uniquement\u00a0: cette adresse est en dehors de Paris et de sa proche banlieue.",
)
UNKNOWN_ADDRESS_MESSAGE = UserMessage(
    "Paris only: we can’t find this address. Choose a result or place the pin.",
    "Paris uniquement\u00a0: cette adresse est introuvable. "
    "Choisissez un résultat ou placez l’épingle.",
)
POSTCODE_MESSAGE = UserMessage(
    "Paris only: enter a five-digit postcode that starts with 75, 92, 93 or 94.",
    "Paris uniquement\u00a0: saisissez un code postal à cinq chiffres "
    "commençant par 75, 92, 93 ou 94.",
)


def create_field_error(
    code: str, message: str, field_errors: Mapping[str, UserMessage]
) -> InvalidInputError:
    """Return an error whose user message is the concatenation of `field_errors`."""
    user_message = UserMessage(
        " ".join(error.en for error in field_errors.values()),
        " ".join(error.fr for error in field_errors.values()),
    )
    return InvalidInputError(code, message, user_message, field_errors=field_errors)


def require_paris_location(content: EventContent) -> None:
    """Accept a complete location in Paris, or none at all."""
    address, lat, lng, postcode = content.address, content.lat, content.lng, content.postcode
    if (address, lat, lng, postcode) == ("", None, None, None):
        return
    if not all(map(is_paris_postcode, POSTCODE_IN_TEXT.findall(address))):
        message = "address contains a postcode outside the Paris area"
        raise create_field_error("paris_only", message, {"address": OUTSIDE_PARIS_MESSAGE})
    if lat is None or lng is None:
        message = "A location requires both lat and lng"
        raise create_field_error("paris_only", message, {"address": UNKNOWN_ADDRESS_MESSAGE})
    if not is_paris_position(lat, lng):
        message = f"lat {lat}, lng {lng} is outside the Paris area"
        raise create_field_error("paris_only", message, {"address": OUTSIDE_PARIS_MESSAGE})
    if postcode is None or not is_paris_postcode(postcode):
        message = f"postcode {postcode!r} is not a postcode of the Paris area"
        raise create_field_error("paris_only", message, {"postcode": POSTCODE_MESSAGE})


def require_complete_event(event: Event | EventContent) -> None:
    """Name every field that a public event needs and `event` lacks."""
    field_errors = {}
    if event.poster_url is None:
        field_errors["posterUrl"] = UserMessage("Add a poster.", "Ajoutez une affiche.")
    if event.lat is None or not event.address:
        field_errors["address"] = UserMessage("Add an address.", "Ajoutez une adresse.")
    if not event.sessions:
        field_errors["sessions"] = UserMessage(
            "Add a date and hours.", "Ajoutez une date et des horaires."
        )
    if field_errors:
        message = f"A public event requires {', '.join(field_errors)}"
        raise create_field_error("event_incomplete", message, field_errors)


def require_future_session(event: Event, now: datetime) -> None:
    if all(session.end <= now for session in event.sessions):
        user_message = UserMessage(
            "Add a future date to publish this event again.",
            "Ajoutez une date à venir pour republier cet événement.",
        )
        message = f"An event with status '{event.status}' needs a session that has not ended"
        raise create_field_error("no_future_session", message, {"sessions": user_message})
