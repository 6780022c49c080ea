"""Create the analysts tables."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "firm_records",
        sa.Column("firm", sa.Text(), nullable=False),
        sa.Column("target_count", sa.Integer(), nullable=False),
        sa.Column("reached_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "reached_count BETWEEN 0 AND target_count",
            name=op.f("ck_firm_records_reached_count_range"),
        ),
        sa.PrimaryKeyConstraint("firm", name=op.f("pk_firm_records")),
    )
