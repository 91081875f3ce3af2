from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from epingle.database import Base


class Brand(Base):
    __tablename__ = "brands"
    __table_args__ = (CheckConstraint("name <> ''", name="name_is_present"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    logo_url: Mapped[str | None]
    contact_email: Mapped[str]
    message_kinds: Mapped[list[str]]
    sample_subject: Mapped[str]
    sample_body: Mapped[str]
    active: Mapped[bool]
    updated_at: Mapped[datetime]
