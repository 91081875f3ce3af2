"""Create the opt-in, brand message and outbox tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "brand_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient_count", sa.Integer(), nullable=False),
        sa.Column("delivered_count", sa.Integer(), nullable=False),
        sa.Column("failed_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name=op.f("fk_brand_messages_brand_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brand_messages")),
    )
    op.create_index(
        op.f("ix_brand_messages_brand_id_created_at"),
        "brand_messages",
        ["brand_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "brand_opt_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("shared_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("message_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("consent_text", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stopped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("stop_token", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("first_name", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), nullable=True),
        sa.Column("preview_hash", sa.Text(), nullable=True),
        sa.Column("notified_contact_emails", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.CheckConstraint(
            "status IN ('active', 'stopped')", name=op.f("ck_brand_opt_ins_status_is_valid")
        ),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["brands.id"], name=op.f("fk_brand_opt_ins_brand_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_brand_opt_ins_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brand_opt_ins")),
        sa.UniqueConstraint("stop_token", name=op.f("uq_brand_opt_ins_stop_token")),
    )
    op.create_index(
        "ix_brand_opt_ins_awaiting_cleanup",
        "brand_opt_ins",
        ["stopped_at"],
        unique=False,
        postgresql_where=sa.text("status = 'stopped' AND email IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_brand_opt_ins_brand_id_user_id"),
        "brand_opt_ins",
        ["brand_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(op.f("ix_brand_opt_ins_user_id"), "brand_opt_ins", ["user_id"], unique=False)
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("opt_in_id", sa.Uuid(), nullable=False),
        sa.Column("brand_message_id", sa.Uuid(), nullable=True),
        sa.Column(
            "payload",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default=sa.text("'{}'"),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_leased", sa.Boolean(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "purpose IN ('first_message', 'brand_update', 'shared_fields', 'deletion_request')",
            name=op.f("ck_outbox_messages_purpose_is_valid"),
        ),
        sa.ForeignKeyConstraint(
            ["brand_message_id"],
            ["brand_messages.id"],
            name=op.f("fk_outbox_messages_brand_message_id"),
        ),
        sa.ForeignKeyConstraint(
            ["opt_in_id"], ["brand_opt_ins.id"], name=op.f("fk_outbox_messages_opt_in_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_brand_message_id"),
        "outbox_messages",
        ["brand_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbox_messages_purpose_next_attempt_at_id"),
        "outbox_messages",
        ["purpose", "next_attempt_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbox_messages_opt_in_id"), "outbox_messages", ["opt_in_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_outbox_messages_opt_in_id"), table_name="outbox_messages")
    op.drop_index(
        op.f("ix_outbox_messages_purpose_next_attempt_at_id"), table_name="outbox_messages"
    )
    op.drop_index(op.f("ix_outbox_messages_brand_message_id"), table_name="outbox_messages")
    op.drop_table("outbox_messages")
    op.drop_index(op.f("ix_brand_opt_ins_user_id"), table_name="brand_opt_ins")
    op.drop_index(
        op.f("ix_brand_opt_ins_brand_id_user_id"),
        table_name="brand_opt_ins",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_brand_opt_ins_awaiting_cleanup",
        table_name="brand_opt_ins",
        postgresql_where=sa.text("status = 'stopped' AND email IS NOT NULL"),
    )
    op.drop_table("brand_opt_ins")
    op.drop_index(op.f("ix_brand_messages_brand_id_created_at"), table_name="brand_messages")
    op.drop_table("brand_messages")
