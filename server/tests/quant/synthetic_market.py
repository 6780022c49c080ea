"""A seeded market for the tests of the score, the weights and the backtest."""

from dataclasses import replace
from datetime import date, timedelta

import numpy as np
import polars as pl

from fourscore.quant.factors import add_total, compute_sub_scores
from fourscore.quant.metrics import compute_metrics
from fourscore.quant.panel import MarketData, build_panel
from fourscore.quant.weights import learn_weights

ACTION_SCHEMA = {
    "company_id": pl.Int64,
    "ex_date": pl.Date,
    "type": pl.String,
    "split_ratio": pl.Float64,
    "cash_per_share": pl.Float64,
}
FIRST_DATE = date(2015, 1, 1)
LAST_DATE = date(2021, 6, 30)


def build_market(*, company_count=60, last_date=LAST_DATE, annual_alpha_spread=0.0, seed=1):
    """Generate random walks whose drift rises with profitability by annual_alpha_spread."""
    random = np.random.default_rng(seed)
    days = pl.date_range(FIRST_DATE, last_date, eager=True)
    sessions = days.filter(days.dt.weekday() <= 5)
    company_ids = np.arange(1, company_count + 1)
    profitability = random.permutation(np.linspace(0, 1, company_count))
    drift = annual_alpha_spread * (profitability - 0.5) / 261
    returns = drift + random.normal(0, 0.01, (len(sessions), company_count))
    closes = 100 * np.cumprod(1 + returns, axis=0)
    companies = pl.DataFrame({"company_id": company_ids})
    return MarketData(
        companies=companies.with_columns(
            sector=pl.format("Sector {}", pl.col("company_id") % 2),
            delisted_on=pl.lit(None, pl.Date),
        ),
        prices=sessions.to_frame("date")
        .join(companies, how="cross", maintain_order="left_right")
        .with_columns(close=closes.ravel()),
        actions=pl.DataFrame(schema=ACTION_SCHEMA),
        fundamentals=build_fundamentals(companies, profitability, last_date, random),
        index_members=companies.with_columns(start_date=FIRST_DATE, end_date=pl.lit(None, pl.Date)),
        benchmark=pl.DataFrame({"date": sessions, "total_return_level": closes.mean(axis=1)}),
    )


def build_fundamentals(companies, profitability, last_date, random):
    period_ends = pl.date_range(date(2013, 3, 1), last_date, "3mo", eager=True).dt.month_end()
    rows = period_ends.to_frame("period_end").join(
        companies, how="cross", maintain_order="left_right"
    )
    margin = 0.05 + 0.2 * np.tile(profitability, len(period_ends))

    def add_noise(values):
        return values * random.lognormal(0, 0.1, len(rows))

    return rows.with_columns(
        filed_on=pl.col("period_end") + timedelta(days=35),
        revenue_ttm=add_noise(1e9),
        gross_profit_ttm=add_noise(2e9 * margin),
        operating_income_ttm=add_noise(1.3e9 * margin),
        net_income_ttm=add_noise(1e9 * margin),
        operating_cash_flow_ttm=add_noise(1.4e9 * margin),
        capex_ttm=add_noise(3e7),
        total_assets=add_noise(2e9),
        total_equity=add_noise(1e9),
        total_debt=add_noise(4e8),
        cash=add_noise(1e8),
        shares_outstanding=2e8 * margin,
    )


def update_rows(frame, condition, **values):
    return frame.with_columns(
        pl.when(condition).then(value).otherwise(pl.col(name)).alias(name)
        for name, value in values.items()
    )


def add_action(market, company_id, ex_date, action_type, *, split_ratio=None, cash_per_share=None):
    row = (company_id, ex_date, action_type, split_ratio, cash_per_share)
    action = pl.DataFrame([row], schema=ACTION_SCHEMA, orient="row")
    return replace(market, actions=pl.concat([market.actions, action]))


def scale_prices(market, company_id, first_date, multiplier):
    is_affected = (pl.col("company_id") == company_id) & (pl.col("date") >= first_date)
    prices = update_rows(market.prices, is_affected, close=pl.col("close") * multiplier)
    return replace(market, prices=prices)


def insert_split(market, company_id, ex_date, split_ratio):
    is_filed_later = (pl.col("company_id") == company_id) & (pl.col("filed_on") >= ex_date)
    fundamentals = update_rows(
        market.fundamentals,
        is_filed_later,
        shares_outstanding=pl.col("shares_outstanding") * split_ratio,
    )
    market = replace(market, fundamentals=fundamentals)
    market = scale_prices(market, company_id, ex_date, 1 / split_ratio)
    return add_action(market, company_id, ex_date, "split", split_ratio=split_ratio)


def compute_day_metrics(market, session):
    panel = build_panel(market)
    return compute_metrics(panel, [panel.sessions.index(session)])


def compute_day_scores(market, session):
    sub_scores = compute_sub_scores(compute_day_metrics(market, session))
    return add_total(sub_scores, learn_weights(build_panel(market)))
