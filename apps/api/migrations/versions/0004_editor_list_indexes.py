"""Index the order and the status counts of the editor's event list."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(op.f("ix_events_status"), "events", ["status"])
    op.create_index(op.f("ix_events_updated_at_id"), "events", ["updated_at", "id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_events_updated_at_id"), table_name="events")
    op.drop_index(op.f("ix_events_status"), table_name="events")
