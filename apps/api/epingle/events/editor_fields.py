"""Field types of the event form: the entry link, prices and session times."""

import re
from contextlib import suppress
from datetime import UTC, datetime
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, HttpUrl, ValidationError

from epingle.language import UserMessage
from epingle.schemas import SINGLE_LINE
from epingle.validation_messages import FieldValueError

MAX_URL_LENGTH = 2000
MAX_PRICE_EUR = 99_999
MIN_YEAR, MAX_YEAR = 2000, 2099
# A digit after the colon is a port, as in `example.com:8443/rsvp`.
URL_SCHEME = re.compile(r"[a-z][a-z0-9+.-]*:(?!\d)", re.IGNORECASE)


def normalize_web_url(text: str | None) -> str | None:
    """Return `text` as an absolute HTTP(S) URL; the scheme defaults to https."""
    if not text:
        return None
    with suppress(ValidationError):
        url = HttpUrl(text if URL_SCHEME.match(text) else f"https://{text}")
        has_credentials = url.username or url.password
        if "." in str(url.host) and not has_credentials and len(str(url)) <= MAX_URL_LENGTH:
            return str(url)
    raise FieldValueError(
        "expected an http or https URL with a domain name and no credentials",
        UserMessage(
            "Enter a web link, such as www.example.com/rsvp.",
            "Saisissez un lien web, par exemple www.exemple.fr/rsvp.",
        ),
    )


def round_price(price_eur: float) -> float:
    if not 0 <= price_eur <= MAX_PRICE_EUR:
        raise FieldValueError(
            f"expected a price from 0 to {MAX_PRICE_EUR}, got {price_eur}",
            UserMessage(
                f"Enter a price from €0 to €{MAX_PRICE_EUR:,}.",
                f"Saisissez un prix entre 0 et {MAX_PRICE_EUR}\u00a0€.",
            ),
        )
    return float(Decimal(str(price_eur)).quantize(Decimal("0.01"), ROUND_HALF_UP))


def normalize_session_time(time: datetime) -> datetime:
    """Convert to UTC, where a difference is elapsed time across daylight saving changes too."""
    if not MIN_YEAR <= time.year <= MAX_YEAR:
        raise FieldValueError(
            f"expected a year from {MIN_YEAR} to {MAX_YEAR}, got {time.year}",
            UserMessage(
                f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.",
                f"Choisissez une date entre {MIN_YEAR} et {MAX_YEAR}.",
            ),
        )
    return time.astimezone(UTC).replace(microsecond=0)


OptionalWebUrl = Annotated[
    str | None, Field(max_length=MAX_URL_LENGTH), SINGLE_LINE, AfterValidator(normalize_web_url)
]
PriceEur = Annotated[
    float,
    Field(strict=True, json_schema_extra={"minimum": 0, "maximum": MAX_PRICE_EUR}),
    AfterValidator(round_price),
]
SessionTime = Annotated[AwareDatetime, AfterValidator(normalize_session_time)]
