"""Create the practice tables."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "practice_accounts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("cash", sa.Numeric(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("cash >= 0", name=op.f("ck_practice_accounts_cash_not_negative")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_practice_accounts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_practice_accounts")),
    )
    op.create_table(
        "practice_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "buy",
                "sell",
                "split",
                "dividend",
                "spinoff",
                "delisting",
                name="practiceentrykind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("qty", sa.Numeric(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=True),
        sa.Column("qty_change", sa.Numeric(), nullable=False),
        sa.Column("cash_change", sa.Numeric(), nullable=False),
        sa.Column("session", sa.Date(), nullable=False),
        sa.Column("executed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_practice_entries_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["practice_accounts.user_id"],
            name=op.f("fk_practice_entries_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_practice_entries")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_practice_entries_user_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_practice_entries_applied_once",
        "practice_entries",
        ["user_id", "company_id", "session", "kind"],
        unique=True,
        postgresql_where="idempotency_key IS NULL AND kind <> 'delisting'",
    )
    op.create_index(
        "ix_practice_entries_history",
        "practice_entries",
        ["user_id", "session", "id"],
        unique=False,
    )
    op.create_table(
        "practice_positions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("qty", sa.Numeric(), nullable=False),
        sa.Column("cost_basis", sa.Numeric(), nullable=False),
        sa.CheckConstraint("qty > 0", name=op.f("ck_practice_positions_qty_positive")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_practice_positions_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["practice_accounts.user_id"],
            name=op.f("fk_practice_positions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "company_id", name=op.f("pk_practice_positions")),
    )
    op.create_index(
        op.f("ix_practice_positions_company_id"), "practice_positions", ["company_id"], unique=False
    )
