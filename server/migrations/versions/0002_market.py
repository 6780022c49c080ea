"""Create the market tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS fuzzystrmatch")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "benchmark_levels",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("total_return_level", sa.Double(), nullable=False),
        sa.CheckConstraint(
            "total_return_level > 0", name=op.f("ck_benchmark_levels_level_positive")
        ),
        sa.PrimaryKeyConstraint("date", name=op.f("pk_benchmark_levels")),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("ticker", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_terms", sa.Text(), nullable=False),
        sa.Column("exchange", sa.Text(), nullable=True),
        sa.Column("sector", sa.Text(), nullable=True),
        sa.Column("industry", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("delisted_on", sa.Date(), nullable=True),
        sa.Column("logo_key", sa.Text(), nullable=True),
        sa.Column("last_price", sa.Numeric(precision=18, scale=6), nullable=True),
        sa.Column("previous_close", sa.Double(), nullable=True),
        sa.Column("change_pct", sa.Double(), nullable=True),
        sa.Column("market_cap", sa.Double(), nullable=True),
        sa.Column("price_earnings_ratio", sa.Double(), nullable=True),
        sa.Column("year_low", sa.Double(), nullable=True),
        sa.Column("year_high", sa.Double(), nullable=True),
        sa.Column("sparkline", sa.ARRAY(sa.Double()), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("score_change", sa.Integer(), nullable=True),
        sa.CheckConstraint("last_price > 0", name=op.f("ck_companies_last_price_positive")),
        sa.CheckConstraint("score BETWEEN 0 AND 100", name=op.f("ck_companies_score_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
        sa.UniqueConstraint("ticker", name=op.f("uq_companies_ticker")),
    )
    op.create_index(
        "ix_companies_ticker_prefix",
        "companies",
        ["ticker"],
        postgresql_ops={"ticker": "text_pattern_ops"},
    )
    op.create_index(
        "ix_companies_search_terms",
        "companies",
        ["search_terms"],
        postgresql_using="gin",
        postgresql_ops={"search_terms": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "feed_state",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("is_simulated", sa.Boolean(), nullable=False),
        sa.Column("as_of", sa.Date(), nullable=False),
        sa.Column("benchmark_name", sa.Text(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_feed_state_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_state")),
    )
    op.create_table(
        "fx_rates",
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("units_per_usd", sa.Numeric(), nullable=False),
        sa.CheckConstraint("units_per_usd > 0", name=op.f("ck_fx_rates_rate_positive")),
        sa.PrimaryKeyConstraint("currency", "date", name=op.f("pk_fx_rates")),
    )
    op.create_table(
        "imported_files",
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_imported_files")),
    )
    op.create_table(
        "quotes",
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("price", sa.Double(), nullable=False),
        sa.Column("quoted_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("price > 0", name=op.f("ck_quotes_price_positive")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_quotes_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", name=op.f("pk_quotes")),
    )
    op.create_table(
        "analyst_actions",
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("firm", sa.Text(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "upgrade",
                "downgrade",
                "initiate",
                "maintain",
                name="analystactiontype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rating", sa.Text(), nullable=True),
        sa.Column("previous_rating", sa.Text(), nullable=True),
        sa.Column("target_price", sa.Double(), nullable=True),
        sa.Column("previous_target_price", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_analyst_actions_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "date", "firm", name=op.f("pk_analyst_actions")),
    )
    op.create_table(
        "analyst_consensus",
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("target_low", sa.Double(), nullable=True),
        sa.Column("target_mean", sa.Double(), nullable=True),
        sa.Column("target_high", sa.Double(), nullable=True),
        sa.Column("buy_count", sa.Integer(), nullable=True),
        sa.Column("hold_count", sa.Integer(), nullable=True),
        sa.Column("sell_count", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_analyst_consensus_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "date", name=op.f("pk_analyst_consensus")),
    )
    op.create_table(
        "corporate_actions",
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("ex_date", sa.Date(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "split",
                "dividend",
                "spinoff",
                "delisting",
                name="corporateactiontype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("split_ratio", sa.Numeric(), nullable=True),
        sa.Column("cash_per_share", sa.Numeric(), nullable=True),
        sa.CheckConstraint(
            "cash_per_share >= 0", name=op.f("ck_corporate_actions_cash_per_share_not_negative")
        ),
        sa.CheckConstraint(
            "split_ratio > 0", name=op.f("ck_corporate_actions_split_ratio_positive")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_corporate_actions_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "ex_date", "type", name=op.f("pk_corporate_actions")),
    )
    op.create_table(
        "earnings",
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("report_date", sa.Date(), nullable=False),
        sa.Column(
            "report_time",
            sa.Enum(
                "before_open",
                "after_close",
                name="reporttime",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("eps_estimate", sa.Double(), nullable=True),
        sa.Column("eps_actual", sa.Double(), nullable=True),
        sa.Column("revenue_estimate", sa.Double(), nullable=True),
        sa.Column("revenue_actual", sa.Double(), nullable=True),
        sa.Column("eps_basis_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_earnings_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "period_end", name=op.f("pk_earnings")),
    )
    op.create_index(op.f("ix_earnings_report_date"), "earnings", ["report_date"], unique=False)
    op.create_table(
        "fundamentals",
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("filed_on", sa.Date(), nullable=False),
        sa.Column("revenue_ttm", sa.Double(), nullable=True),
        sa.Column("gross_profit_ttm", sa.Double(), nullable=True),
        sa.Column("operating_income_ttm", sa.Double(), nullable=True),
        sa.Column("net_income_ttm", sa.Double(), nullable=True),
        sa.Column("operating_cash_flow_ttm", sa.Double(), nullable=True),
        sa.Column("capex_ttm", sa.Double(), nullable=True),
        sa.Column("total_assets", sa.Double(), nullable=True),
        sa.Column("total_equity", sa.Double(), nullable=True),
        sa.Column("total_debt", sa.Double(), nullable=True),
        sa.Column("cash", sa.Double(), nullable=True),
        sa.Column("shares_outstanding", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_fundamentals_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "period_end", name=op.f("pk_fundamentals")),
    )
    op.create_table(
        "index_members",
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_index_members_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "start_date", name=op.f("pk_index_members")),
    )
    op.create_table(
        "prices",
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("open", sa.Double(), nullable=True),
        sa.Column("high", sa.Double(), nullable=True),
        sa.Column("low", sa.Double(), nullable=True),
        sa.Column("close", sa.Double(), nullable=False),
        sa.Column("volume", sa.Double(), nullable=True),
        sa.CheckConstraint("close > 0", name=op.f("ck_prices_close_positive")),
        sa.PrimaryKeyConstraint("company_id", "date", name=op.f("pk_prices")),
    )
    op.create_table(
        "ticker_changes",
        sa.Column("old_ticker", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("company_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_ticker_changes_company_id")
        ),
        sa.PrimaryKeyConstraint("old_ticker", "date", name=op.f("pk_ticker_changes")),
    )
    op.create_index(
        op.f("ix_ticker_changes_company_id"), "ticker_changes", ["company_id"], unique=False
    )
