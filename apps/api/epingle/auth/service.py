"""Single-use sign-in links."""

import hashlib
import logging
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.auth.models import SignInLink, User
from epingle.auth.rate_limits import LONGEST_WINDOW, enforce_rate_limits
from epingle.auth.sign_in_email import build_sign_in_email
from epingle.context import AppContext
from epingle.errors import GoneError, ServiceUnavailableError
from epingle.language import Language, UserMessage
from epingle.mail.mailer import MailDeliveryError

logger = logging.getLogger(__name__)

SIGN_IN_LINK_LIFETIME = timedelta(minutes=15)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


async def send_sign_in_link(
    context: AppContext, email: str, language: Language, ip_address: str
) -> None:
    """Store a link and email it. No database connection is held during the SMTP exchange."""
    token = secrets.token_urlsafe(32)
    link = SignInLink(
        token_hash=hash_token(token),
        email=email,
        language=language,
        ip_address=ip_address,
        created_at=context.clock.now(),
    )
    async with context.session_factory.begin() as db_session:
        await enforce_rate_limits(db_session, link)
        db_session.add(link)

    link_url = f"{context.settings.public_url}/sign-in#token={token}"
    try:
        await context.mailer.send_email(build_sign_in_email(email, language, link_url))
    except MailDeliveryError as error:
        logger.warning("Sign-in email not sent: %s", error)
        # An unsent link must not count toward the rate limits.
        async with context.session_factory.begin() as db_session:
            await db_session.execute(
                delete(SignInLink).where(SignInLink.token_hash == link.token_hash)
            )
        raise ServiceUnavailableError(
            "mail_unavailable",
            "The mail server did not accept the message",
            UserMessage(
                "We couldn’t send the email. Check the address and try again.",
                "L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse et réessayez.",
            ),
        ) from error


async def consume_sign_in_link(db_session: AsyncSession, token: str, now: datetime) -> User:
    """Mark the link as used in one atomic statement, and return its user, created if new."""
    link = await db_session.scalar(
        update(SignInLink)
        .where(
            SignInLink.token_hash == hash_token(token),
            SignInLink.used_at.is_(None),
            SignInLink.created_at > now - SIGN_IN_LINK_LIFETIME,
        )
        .values(used_at=now)
        .returning(SignInLink)
    )
    if link is None:
        raise GoneError(
            "link_expired",
            "The sign-in token is unknown, expired or already used",
            UserMessage("Link expired – send a new one", "Lien expiré – demandez-en un nouveau"),
        )
    await db_session.execute(
        insert(User)
        .values(email=link.email, language=link.language, created_at=now)
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    return (await db_session.scalars(select(User).where(User.email == link.email))).one()


async def delete_old_sign_in_links(context: AppContext) -> None:
    """Delete the links that no rate limit counts any longer."""
    cutoff = context.clock.now() - LONGEST_WINDOW
    async with context.session_factory.begin() as db_session:
        await db_session.execute(delete(SignInLink).where(SignInLink.created_at < cutoff))
