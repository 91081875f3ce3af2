from uuid import UUID

from epingle.errors import NotFoundError
from epingle.language import UserMessage


def create_event_not_found_error(event_id: UUID) -> NotFoundError:
    return NotFoundError(
        "event_not_found",
        f"Event {event_id} not found",
        UserMessage("We can’t find this event.", "Cet événement est introuvable."),
    )
