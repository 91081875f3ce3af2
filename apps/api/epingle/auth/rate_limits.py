"""Rate limits on sign-in links, counted in PostgreSQL so that they hold across workers."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.auth.models import SignInLink
from epingle.database import compute_advisory_lock_key
from epingle.errors import RateLimitError
from epingle.language import UserMessage

LONGEST_WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta
    description: str
    user_message: UserMessage


EMAIL_MINUTE_LIMIT = RateLimit(
    1,
    timedelta(minutes=1),
    "1 per minute per email address",
    UserMessage(
        "We send one link a minute. Check your email, or try again shortly.",
        "Nous envoyons un lien par minute. Consultez vos e-mails ou réessayez dans un instant.",
    ),
)
EMAIL_HOUR_LIMIT = RateLimit(
    10,
    LONGEST_WINDOW,
    "10 per hour per email address",
    UserMessage(
        "We send at most 10 links an hour to one address. Please try again later.",
        "Nous envoyons au plus 10 liens par heure à une même adresse. Réessayez plus tard.",
    ),
)
IP_ADDRESS_HOUR_LIMIT = RateLimit(
    300,
    LONGEST_WINDOW,
    "300 per hour per IP address",
    UserMessage(
        "This network has asked for 300 links in an hour. Try later, or use mobile data.",
        "Ce réseau a demandé 300 liens en une heure. Réessayez plus tard ou en données mobiles.",
    ),
)


async def enforce_rate_limits(db_session: AsyncSession, link: SignInLink) -> None:
    """Raise `RateLimitError` if storing `link` would exceed a limit.

    The locks last until the transaction ends, so concurrent requests are counted in turn.
    """
    for lock_name in (f"sign-in-ip:{link.ip_address}", f"sign-in-email:{link.email}"):
        lock_key = compute_advisory_lock_key(lock_name)
        await db_session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    has_same_email = SignInLink.email == link.email
    has_same_ip_address = SignInLink.ip_address == link.ip_address
    await enforce_rate_limit(db_session, link, EMAIL_HOUR_LIMIT, has_same_email)
    await enforce_rate_limit(db_session, link, IP_ADDRESS_HOUR_LIMIT, has_same_ip_address)
    await enforce_rate_limit(db_session, link, EMAIL_MINUTE_LIMIT, has_same_email)


async def enforce_rate_limit(
    db_session: AsyncSession, link: SignInLink, limit: RateLimit, condition: ColumnElement[bool]
) -> None:
    window_start = link.created_at - limit.window
    oldest_counted_at = await db_session.scalar(
        select(SignInLink.created_at)
        .where(condition, SignInLink.created_at > window_start)
        .order_by(SignInLink.created_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if oldest_counted_at is not None:
        retry_after_seconds = math.ceil((oldest_counted_at - window_start).total_seconds())
        raise RateLimitError(
            "rate_limited",
            f"Sign-in links are limited to {limit.description}",
            limit.user_message,
            headers={"Retry-After": str(retry_after_seconds)},
        )
