"""Signed session tokens (JWT), whose subject is the user's `auth_id`."""

from datetime import timedelta
from uuid import UUID

import jwt

from epingle.context import AppContext

ALGORITHM = "HS256"
SESSION_TOKEN_LIFETIME = timedelta(days=90)


def load_signing_key(context: AppContext) -> jwt.Key:
    return jwt.Key.load(context.settings.jwt_secret.get_secret_value(), ALGORITHM)


def create_session_token(context: AppContext, auth_id: UUID) -> str:
    claims = {"sub": str(auth_id), "exp": context.clock.now() + SESSION_TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(context), ALGORITHM)


def decode_session_token(context: AppContext, session_token: str) -> UUID | None:
    """Return the token's `auth_id`, or None if the token is invalid or expired."""
    try:
        claims = jwt.decode(
            session_token,
            load_signing_key(context),
            [ALGORITHM],
            # PyJWT reads the system time; `exp` is compared with `context.clock` below.
            options={"require": ["sub", "exp"], "verify_exp": False},
        )
        auth_id = UUID(claims["sub"])
    except (jwt.InvalidTokenError, ValueError):
        return None
    return auth_id if context.clock.now().timestamp() < claims["exp"] else None
