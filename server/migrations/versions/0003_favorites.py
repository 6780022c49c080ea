"""Create the favorites tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "favorites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("alert_score", sa.Boolean(), nullable=False),
        sa.Column("alert_target", sa.Boolean(), nullable=False),
        sa.Column("alert_news", sa.Boolean(), nullable=False),
        sa.Column("alert_analyst", sa.Boolean(), nullable=False),
        sa.Column("alert_earnings", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_favorites_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favorites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "company_id", name=op.f("pk_favorites")),
    )
    op.create_index(op.f("ix_favorites_company_id"), "favorites", ["company_id"], unique=False)
