from datetime import datetime
from typing import Literal, get_args
from uuid import UUID, uuid4

from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from epingle.database import Base, create_enum_constraint
from epingle.language import Language

Role = Literal["member", "editor"]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        create_enum_constraint("language", get_args(Language)),
        create_enum_constraint("role", get_args(Role)),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    first_name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(Text, default="en")
    role: Mapped[Role] = mapped_column(Text, default="member")
    created_at: Mapped[datetime]


class SignInLink(Base):
    """An emailed link. The row outlives the link, because the rate limits count rows."""

    __tablename__ = "sign_in_links"
    __table_args__ = (Index(None, "email", "created_at"), Index(None, "ip_address", "created_at"))

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    email: Mapped[str]
    language: Mapped[Language] = mapped_column(Text)
    ip_address: Mapped[str]
    created_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
