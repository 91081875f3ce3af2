import secrets
from datetime import datetime
from typing import Literal, get_args
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from epingle.brands.models import Brand
from epingle.database import Base, create_enum_constraint
from epingle.language import Language

OptInStatus = Literal["active", "stopped"]

STOP_TOKEN_BYTES = 24


class BrandOptIn(Base):
    """A member's consent. The cleanup job erases the personal values of a stopped opt-in."""

    __tablename__ = "brand_opt_ins"
    __table_args__ = (
        create_enum_constraint("status", get_args(OptInStatus)),
        Index(None, "brand_id", "user_id", unique=True, postgresql_where=text("status = 'active'")),
        Index(
            "ix_brand_opt_ins_awaiting_cleanup",
            "stopped_at",
            postgresql_where=text("status = 'stopped' AND email IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    brand_id: Mapped[UUID] = mapped_column(ForeignKey("brands.id"))
    shared_fields: Mapped[list[str]]
    message_kinds: Mapped[list[str]]
    consent_text: Mapped[str]
    status: Mapped[OptInStatus] = mapped_column(Text, default="active")
    created_at: Mapped[datetime]
    stopped_at: Mapped[datetime | None]
    # Random rather than signed, so that it stays valid when JWT_SECRET changes.
    stop_token: Mapped[str] = mapped_column(
        unique=True, default=lambda: secrets.token_urlsafe(STOP_TOKEN_BYTES)
    )

    email: Mapped[str | None]
    first_name: Mapped[str | None]
    language: Mapped[Language | None] = mapped_column(Text)
    preview_hash: Mapped[str | None]
    # The brand contact addresses that received the member's values.
    notified_contact_emails: Mapped[list[str]] = mapped_column(default=list)

    brand: Mapped[Brand] = relationship(lazy="raise")


class BrandMessage(Base):
    """An update that an editor sent. `subject` and `body` still contain their placeholders."""

    __tablename__ = "brand_messages"
    __table_args__ = (Index(None, "brand_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    brand_id: Mapped[UUID] = mapped_column(ForeignKey("brands.id"))
    kind: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime]
    recipient_count: Mapped[int] = mapped_column(default=0)
    delivered_count: Mapped[int] = mapped_column(default=0)
    failed_count: Mapped[int] = mapped_column(default=0)
