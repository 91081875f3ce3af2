"""The catalog revision, which lets clients download only what changed."""

from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.events.models import CatalogRevision, Event


async def record_public_change(db_session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Increment the revision and stamp the non-draft events that match `condition` with it.

    Call this last in the transaction. The revision row stays locked until the commit, so
    revisions become visible in increasing order.
    """
    await db_session.flush()
    revision = await db_session.scalar(
        update(CatalogRevision)
        .values(revision=CatalogRevision.revision + 1)
        .returning(CatalogRevision.revision)
    )
    await db_session.execute(
        update(Event).where(condition, Event.status != "draft").values(revision=revision)
    )
