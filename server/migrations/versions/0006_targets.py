"""Create the targets tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "target_models",
        sa.Column("version", sa.Integer, primary_key=True),
        sa.Column("storage_key", sa.Text, nullable=False),
        sa.Column("trained_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_session", sa.Date, nullable=False),
        sa.Column("accuracy", JSONB, nullable=False),
    )
    op.create_table(
        "smart_targets",
        sa.Column("company_id", sa.Integer, sa.ForeignKey("companies.id"), primary_key=True),
        sa.Column("date", sa.Date, nullable=False),
        sa.Column(
            "model_version", sa.Integer, sa.ForeignKey("target_models.version"), nullable=False
        ),
        sa.Column("base_price", sa.Double, nullable=False),
        sa.Column("expected_change_pct", sa.Double, nullable=False),
        sa.Column("low_change_pct", sa.Double, nullable=False),
        sa.Column("high_change_pct", sa.Double, nullable=False),
        sa.Column("recent_closes", sa.ARRAY(sa.Double), nullable=False),
        sa.CheckConstraint("base_price > 0", name="base_price_positive"),
        sa.CheckConstraint("low_change_pct <= high_change_pct", name="range_ordered"),
    )
