"""Create the scores tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0005"
down_revision = "0004"

_FACTORS = ("quality", "value", "growth", "momentum")


def upgrade() -> None:
    driver = sa.Enum(
        "long_run_return",
        "market_trend",
        "market_volatility",
        "market_breadth",
        "recent_return",
        name="weightdriver",
        native_enum=False,
        create_constraint=True,
        length=32,
    )
    unscored_reason = sa.Enum(
        "delisted",
        "no_recent_price",
        "short_price_history",
        "no_recent_financials",
        "incomplete_financials",
        name="unscoredreason",
        native_enum=False,
        create_constraint=True,
        length=32,
    )
    op.create_table(
        "score_days",
        sa.Column("date", sa.Date(), primary_key=True),
        *(sa.Column(f"{factor}_weight", sa.Double(), nullable=False) for factor in _FACTORS),
        sa.Column("driver", driver),
        sa.Column("is_driver_high", sa.Boolean()),
        sa.Column("company_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "abs(quality_weight + value_weight + growth_weight + momentum_weight - 1) < 1e-6",
            name="weights_sum_to_one",
        ),
    )
    op.create_table(
        "scores",
        sa.Column("company_id", sa.Integer(), sa.ForeignKey("companies.id")),
        sa.Column("date", sa.Date(), index=True),
        sa.PrimaryKeyConstraint("company_id", "date", postgresql_include=["total"]),
        *(sa.Column(name, sa.SmallInteger(), nullable=False) for name in ("total", *_FACTORS)),
        sa.CheckConstraint(
            "least(total, quality, value, growth, momentum) >= 0"
            " AND greatest(total, quality, value, growth, momentum) <= 100",
            name="range",
        ),
    )
    op.create_table(
        "score_details",
        sa.Column("company_id", sa.Integer(), sa.ForeignKey("companies.id"), primary_key=True),
        sa.Column("unscored_reason", unscored_reason),
        sa.Column("metrics", JSONB()),
        sa.CheckConstraint(
            "(unscored_reason IS NULL) <> (metrics IS NULL)", name="reason_or_metrics"
        ),
    )
    op.create_table(
        "track_records",
        sa.Column("as_of", sa.Date(), primary_key=True),
        sa.Column("report", JSONB(), nullable=False),
    )
    op.create_index("ix_companies_ranking", "companies", [sa.text("(- score)"), "ticker"])
    op.create_index("ix_companies_peers", "companies", ["industry", "score"])
