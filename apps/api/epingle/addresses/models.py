from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from epingle.addresses.points import AddressPoint
from epingle.database import Base


class AddressEntry(Base):
    """A street with its known house numbers, a venue with its address, or a metro station."""

    __tablename__ = "address_entries"
    __table_args__ = (
        # Without a pending list, searches are fast directly after an import, before any vacuum.
        Index(None, "search_keys", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    # Built from the normalized town, street and venue name, so that imports can upsert.
    id: Mapped[str] = mapped_column(primary_key=True)
    street: Mapped[str]
    town: Mapped[str]
    # The venue's name, then its aliases. Empty for a street.
    venue_names: Mapped[list[str]]
    postcodes: Mapped[list[str]]
    max_house_number: Mapped[int]
    is_approximate: Mapped[bool]
    is_imported: Mapped[bool]
    # Each `AddressPoint` is stored, and read back, as a JSON array.
    points: Mapped[list[AddressPoint]] = mapped_column(JSONB, deferred_raiseload=True)
    search_keys: Mapped[list[str]] = mapped_column(deferred_raiseload=True)

    @property
    def is_station(self) -> bool:
        return self.street.startswith("Métro ")
