from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from epingle.auth.models import Role
from epingle.language import Language
from epingle.schemas import ApiModel, EmailAddress


class UserResponse(ApiModel):
    id: UUID
    auth_id: UUID
    email: str
    first_name: str | None
    language: Language
    role: Role
    created_at: datetime


class SignInLinkRequest(ApiModel):
    email: EmailAddress
    language: Language | None = None


class VerifyRequest(ApiModel):
    token: Annotated[str, Field(max_length=200)]


class VerifyResponse(ApiModel):
    session_token: str
    user: UserResponse
