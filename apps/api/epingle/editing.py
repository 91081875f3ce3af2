"""What the editor's writes to brands and events share: locking, versioning and field types."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from typing import Annotated

from pydantic import AfterValidator, Field
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.database import Base, compute_advisory_lock_key
from epingle.errors import ConflictError
from epingle.language import UserMessage
from epingle.schemas import SINGLE_LINE

EDIT_LOCK_KEY = compute_advisory_lock_key("catalog-edit")

BLANK_AS_NONE = AfterValidator(lambda text: text or None)
Label = Annotated[str, Field(max_length=60), SINGLE_LINE]
Labels = Annotated[
    list[Label],
    Field(max_length=20),
    AfterValidator(lambda labels: list(dict.fromkeys(filter(None, labels)))),
]


async def acquire_edit_lock(db_session: AsyncSession) -> None:
    """Serialize writes to brands and events until the transaction ends. Readers never wait.

    Unlike a row lock, this also covers two concurrent requests that create the same id.
    """
    await db_session.execute(select(func.pg_advisory_xact_lock(EDIT_LOCK_KEY)))


def compute_updated_at(now: datetime, previous: datetime | None = None) -> datetime:
    """Return a timestamp after `previous`, in whole milliseconds like a JavaScript Date."""
    updated_at = max(now, previous + timedelta(milliseconds=1)) if previous else now
    return updated_at.astimezone(UTC).replace(microsecond=updated_at.microsecond // 1000 * 1000)


def has_column_values(row: Base, values: Mapping[str, object]) -> bool:
    return all(getattr(row, name) == value for name, value in values.items())


def set_column_values(row: Base, values: Mapping[str, object]) -> None:
    for name, value in values.items():
        setattr(row, name, value)


def create_edit_conflict_error(stored_updated_at: datetime) -> ConflictError:
    return ConflictError(
        "edit_conflict",
        f"A different version is stored, with updatedAt {stored_updated_at.isoformat()}",
        UserMessage(
            "A newer version was saved while you were editing. Your changes haven’t been saved.",
            "Une version plus récente a été enregistrée entre-temps. "
            "Vos modifications n’ont pas été enregistrées.",
        ),
    )
