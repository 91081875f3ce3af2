from datetime import datetime
from typing import Literal, get_args
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from epingle.database import Base, create_enum_constraint

# The first two go to the member, and the last two to the brand contact.
Purpose = Literal["first_message", "brand_update", "shared_fields", "deletion_request"]


class OutboxMessage(Base):
    """An undelivered email. The row is deleted once the email is delivered or abandoned.

    `payload` holds the values that cannot be read from the referenced rows at delivery time.
    While `is_leased` is true, `next_attempt_at` is the expiry of the sending worker's lease.
    """

    __tablename__ = "outbox_messages"
    __table_args__ = (
        create_enum_constraint("purpose", get_args(Purpose)),
        Index(None, "purpose", "next_attempt_at", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    purpose: Mapped[Purpose] = mapped_column(Text)
    opt_in_id: Mapped[UUID] = mapped_column(ForeignKey("brand_opt_ins.id"), index=True)
    brand_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("brand_messages.id"), index=True
    )
    payload: Mapped[dict[str, str]] = mapped_column(JSONB, server_default=text("'{}'"))
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_leased: Mapped[bool] = mapped_column(default=False)
    next_attempt_at: Mapped[datetime]
