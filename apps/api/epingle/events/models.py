from datetime import datetime
from typing import Literal, get_args
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Numeric, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from epingle.brands.models import Brand
from epingle.database import Base, create_enum_constraint
from epingle.paris import MAX_LAT, MAX_LNG, MIN_LAT, MIN_LNG, POSTCODE_PATTERN

EventType = Literal[
    "show", "presentation", "popup", "showroom", "sample_sale", "watch_party", "launch_party"
]
Entry = Literal["open", "rsvp", "invitation", "ticket"]
EventStatus = Literal["draft", "published", "cancelled", "ended"]


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        create_enum_constraint("type", get_args(EventType)),
        create_enum_constraint("entry", get_args(Entry)),
        create_enum_constraint("status", get_args(EventStatus)),
        CheckConstraint("title_en <> ''", name="title_is_present"),
        CheckConstraint("price_min >= 0 AND price_max >= price_min", name="price_is_ordered"),
        CheckConstraint("num_nulls(lat, lng, postcode) IN (0, 3)", name="location_is_complete"),
        CheckConstraint(
            f"lat BETWEEN {MIN_LAT} AND {MAX_LAT} AND lng BETWEEN {MIN_LNG} AND {MAX_LNG} "
            f"AND postcode ~ '{POSTCODE_PATTERN}'",
            name="location_is_in_paris",
        ),
        CheckConstraint(
            "status = 'draft' OR (poster_url IS NOT NULL AND lat IS NOT NULL)",
            name="public_event_is_complete",
        ),
        Index(None, "updated_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    brand_id: Mapped[UUID] = mapped_column(ForeignKey("brands.id"), index=True)
    title_en: Mapped[str]
    title_fr: Mapped[str | None]
    type: Mapped[EventType] = mapped_column(Text)
    category: Mapped[str]
    entry: Mapped[Entry] = mapped_column(Text)
    entry_details: Mapped[str]
    entry_url: Mapped[str | None]
    perks: Mapped[list[str]]
    price_min: Mapped[float] = mapped_column(Numeric(8, 2, asdecimal=False))
    price_max: Mapped[float | None] = mapped_column(Numeric(8, 2, asdecimal=False))
    poster_url: Mapped[str | None]
    address: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    postcode: Mapped[str | None]
    description_en: Mapped[str]
    description_fr: Mapped[str | None]
    status: Mapped[EventStatus] = mapped_column(Text, index=True)
    updated_at: Mapped[datetime]

    # `record_public_change` maintains the next five columns; a draft keeps their defaults.
    # The catalog revision of the event's last public change.
    revision: Mapped[int] = mapped_column(BigInteger, default=0, index=True)
    # Identifies the public content. It is random because revisions repeat after a restore.
    cache_key: Mapped[UUID] = mapped_column(default=uuid4)
    search_text: Mapped[str] = mapped_column(default="")
    normalized_category: Mapped[str] = mapped_column(default="")
    normalized_perks: Mapped[list[str]] = mapped_column(default=list)

    brand: Mapped[Brand] = relationship(lazy="raise")
    sessions: Mapped[list["EventSession"]] = relationship(
        lazy="raise",
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by="EventSession.start",
    )


class EventSession(Base):
    """One opening of an event: the half-open interval [start, end)."""

    __tablename__ = "event_sessions"
    __table_args__ = (
        CheckConstraint(
            "ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'",
            name="duration_is_valid",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    start: Mapped[datetime] = mapped_column("starts_at")
    end: Mapped[datetime] = mapped_column("ends_at")


class CatalogRevision(Base):
    """A single row that counts the transactions that changed public data."""

    __tablename__ = "catalog_revision"
    __table_args__ = (CheckConstraint("id = 1", name="is_single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    revision: Mapped[int] = mapped_column(BigInteger)
