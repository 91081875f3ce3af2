"""An event's hours, price and labels as text, in the reader's language and in Paris time."""

from datetime import datetime
from typing import NamedTuple

from babel.dates import format_datetime
from babel.numbers import format_decimal

from epingle.clock import PARIS_TIME_ZONE
from epingle.events.models import Entry, EventType
from epingle.events.schemas import LocalizedText, PublicEvent, SessionResponse
from epingle.language import Language, UserMessage

LABELS_BY_TYPE: dict[EventType, UserMessage] = {
    "show": UserMessage("Show", "Défilé"),
    "presentation": UserMessage("Presentation", "Présentation"),
    "popup": UserMessage("Pop-up", "Pop-up"),
    "showroom": UserMessage("Showroom", "Showroom"),
    "sample_sale": UserMessage("Sample sale", "Vente d’échantillons"),
    "watch_party": UserMessage("Watch party", "Retransmission"),
    "launch_party": UserMessage("Launch party", "Soirée de lancement"),
}
LABELS_BY_ENTRY: dict[Entry, UserMessage] = {
    "open": UserMessage("Open to all", "Entrée libre"),
    "rsvp": UserMessage("RSVP", "Sur inscription"),
    "invitation": UserMessage("By invitation", "Sur invitation"),
    "ticket": UserMessage("Ticket", "Sur billet"),
}
TIME_PATTERN = UserMessage("HH:mm", "H\u00a0'h'\u00a0mm")
WHOLE_HOUR_PATTERN = UserMessage("HH:mm", "H\u00a0'h'")


class SessionText(NamedTuple):
    date: str
    hours: str


def get_localized_text(text: LocalizedText, language: Language) -> str:
    return UserMessage(text.en, text.fr or text.en).get_text(language)


def format_session(session: SessionResponse, now: datetime, language: Language) -> SessionText:
    """The date is that of the start, with its year when it is not the current one."""

    def format_in_paris(time: datetime, pattern: str) -> str:
        return format_datetime(time, pattern, PARIS_TIME_ZONE, language)

    def format_time(time: datetime) -> str:
        pattern = TIME_PATTERN if time.minute else WHOLE_HOUR_PATTERN
        return format_in_paris(time, pattern.get_text(language))

    is_current_year = format_in_paris(session.start, "y") == format_in_paris(now, "y")
    date = format_in_paris(session.start, "EEE d MMMM" if is_current_year else "EEE d MMM y")
    return SessionText(date, f"{format_time(session.start)} – {format_time(session.end)}")


def format_price(price_eur: float, language: Language) -> str:
    amount = format_decimal(price_eur, "#,##0" if price_eur.is_integer() else "#,##0.00", language)
    return UserMessage(f"€{amount}", f"{amount}\u00a0€").get_text(language)


def format_entry(event: PublicEvent, language: Language) -> str:
    prices = sorted({event.price_min, event.price_max or event.price_min})
    if prices == [0]:
        price_range = UserMessage("Free", "Gratuit").get_text(language)
    else:
        price_range = " – ".join(format_price(price, language) for price in prices)
    return f"{LABELS_BY_ENTRY[event.entry].get_text(language)} · {price_range}"


def format_address(event: PublicEvent) -> str:
    return (
        event.address if event.postcode in event.address else f"{event.address}, {event.postcode}"
    )
