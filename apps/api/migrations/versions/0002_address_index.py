"""Create the address index and load the bundled streets and venues."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from epingle.addresses.bundled_index import load_bundled_index

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "address_entries",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("venue_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("postcodes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("max_house_number", sa.Integer(), nullable=False),
        sa.Column("is_approximate", sa.Boolean(), nullable=False),
        sa.Column("is_imported", sa.Boolean(), nullable=False),
        sa.Column("points", postgresql.JSONB(), nullable=False),
        sa.Column("search_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_address_entries")),
    )
    # Building the GIN index once is faster than updating it for each row.
    load_bundled_index(op.get_bind())
    op.create_index(
        op.f("ix_address_entries_search_keys"),
        "address_entries",
        ["search_keys"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )


def downgrade() -> None:
    op.drop_table("address_entries")
