"""Create the account, catalog and bookmark tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "brands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.Column("contact_email", sa.Text(), nullable=False),
        sa.Column("message_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sample_subject", sa.Text(), nullable=False),
        sa.Column("sample_body", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("name <> ''", name=op.f("ck_brands_name_is_present")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brands")),
    )
    op.create_table(
        "catalog_revision",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_catalog_revision_is_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_revision")),
    )
    op.create_table(
        "sign_in_links",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("ip_address", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_sign_in_links")),
    )
    op.create_index(
        op.f("ix_sign_in_links_email_created_at"),
        "sign_in_links",
        ["email", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_links_ip_address_created_at"),
        "sign_in_links",
        ["ip_address", "created_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("language IN ('en', 'fr')", name=op.f("ck_users_language_is_valid")),
        sa.CheckConstraint("role IN ('member', 'editor')", name=op.f("ck_users_role_is_valid")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("title_fr", sa.Text(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("entry", sa.Text(), nullable=False),
        sa.Column("entry_details", sa.Text(), nullable=False),
        sa.Column("entry_url", sa.Text(), nullable=True),
        sa.Column("perks", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("price_min", sa.Numeric(precision=8, scale=2, asdecimal=False), nullable=False),
        sa.Column("price_max", sa.Numeric(precision=8, scale=2, asdecimal=False), nullable=True),
        sa.Column("poster_url", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("postcode", sa.Text(), nullable=True),
        sa.Column("description_en", sa.Text(), nullable=False),
        sa.Column("description_fr", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("cache_key", sa.Uuid(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("normalized_category", sa.Text(), nullable=False),
        sa.Column("normalized_perks", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.CheckConstraint(
            "entry IN ('open', 'rsvp', 'invitation', 'ticket')",
            name=op.f("ck_events_entry_is_valid"),
        ),
        sa.CheckConstraint(
            "lat BETWEEN 48.8 AND 48.92 AND lng BETWEEN 2.22 AND 2.47 "
            "AND postcode ~ '^(75|92|93|94)[0-9]{3}$'",
            name=op.f("ck_events_location_is_in_paris"),
        ),
        sa.CheckConstraint(
            "status = 'draft' OR (poster_url IS NOT NULL AND lat IS NOT NULL)",
            name=op.f("ck_events_public_event_is_complete"),
        ),
        sa.CheckConstraint(
            "status IN ('draft', 'published', 'cancelled', 'ended')",
            name=op.f("ck_events_status_is_valid"),
        ),
        sa.CheckConstraint("title_en <> ''", name=op.f("ck_events_title_is_present")),
        sa.CheckConstraint(
            "type IN ('show', 'presentation', 'popup', 'showroom', "
            "'sample_sale', 'watch_party', 'launch_party')",
            name=op.f("ck_events_type_is_valid"),
        ),
        sa.CheckConstraint(
            "num_nulls(lat, lng, postcode) IN (0, 3)", name=op.f("ck_events_location_is_complete")
        ),
        sa.CheckConstraint(
            "price_min >= 0 AND price_max >= price_min", name=op.f("ck_events_price_is_ordered")
        ),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_events_brand_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_brand_id"), "events", ["brand_id"], unique=False)
    op.create_index(op.f("ix_events_revision"), "events", ["revision"], unique=False)
    op.create_table(
        "bookmarks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_bookmarks_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bookmarks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookmarks")),
        sa.UniqueConstraint("user_id", "event_id", name=op.f("uq_bookmarks_user_id_event_id")),
    )
    op.create_index(op.f("ix_bookmarks_event_id"), "bookmarks", ["event_id"], unique=False)
    op.create_table(
        "event_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'",
            name=op.f("ck_event_sessions_duration_is_valid"),
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_event_sessions_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event_sessions")),
    )
    op.create_index(
        op.f("ix_event_sessions_event_id"), "event_sessions", ["event_id"], unique=False
    )
    op.execute("INSERT INTO catalog_revision (id, revision) VALUES (1, 0)")


def downgrade() -> None:
    op.drop_index(op.f("ix_event_sessions_event_id"), table_name="event_sessions")
    op.drop_table("event_sessions")
    op.drop_index(op.f("ix_bookmarks_event_id"), table_name="bookmarks")
    op.drop_table("bookmarks")
    op.drop_index(op.f("ix_events_revision"), table_name="events")
    op.drop_index(op.f("ix_events_brand_id"), table_name="events")
    op.drop_table("events")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_links_ip_address_created_at"), table_name="sign_in_links")
    op.drop_index(op.f("ix_sign_in_links_email_created_at"), table_name="sign_in_links")
    op.drop_table("sign_in_links")
    op.drop_table("catalog_revision")
    op.drop_table("brands")
