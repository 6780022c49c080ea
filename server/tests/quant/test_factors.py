from dataclasses import replace
from datetime import date

import polars as pl
import pytest

from fourscore.quant.factors import add_total, add_unscored_reason, compute_sub_scores
from fourscore.quant.metrics import METRICS, Factor
from fourscore.quant.weights import build_equal_weights
from tests.quant.synthetic_market import (
    add_action,
    build_market,
    compute_day_metrics,
    scale_prices,
    update_rows,
)

SESSION = date(2016, 6, 15)
IS_FIRST_COMPANY = pl.col("company_id") == 1


@pytest.fixture(scope="module")
def market():
    return build_market(company_count=20, last_date=date(2016, 9, 30))


def update_first_company(market, **figures):
    return replace(
        market, fundamentals=update_rows(market.fundamentals, IS_FIRST_COMPANY, **figures)
    )


def get_first_company(market, session=SESSION):
    metrics = add_unscored_reason(compute_day_metrics(market, session))
    return metrics.row(by_predicate=IS_FIRST_COMPANY, named=True)


def test_there_are_at_least_twenty_distinct_metrics_over_all_factors():
    assert len({metric.key for metric in METRICS}) >= 20
    assert {metric.factor for metric in METRICS} == set(Factor)


def test_loss_ranks_last_and_lowest_positive_multiple_ranks_cheapest():
    market = build_market(company_count=3, last_date=SESSION)
    price_to_earnings = pl.col("company_id").replace_strict({1: -5.0, 2: 8.0, 3: 30.0})
    market = replace(
        market,
        companies=market.companies.with_columns(sector=pl.lit("Energy")),
        prices=update_rows(market.prices, pl.col("date") == SESSION, close=120.0),
        fundamentals=market.fundamentals.with_columns(
            shares_outstanding=1.0, net_income_ttm=120 / price_to_earnings
        ),
    )

    scores = compute_sub_scores(compute_day_metrics(market, SESSION))

    cheapest_first = scores.sort("earnings_yield_percentile", descending=True)
    assert cheapest_first["company_id"].to_list() == [2, 3, 1]


def test_bank_without_gross_profit_is_scored_on_the_other_metrics(market):
    metrics = compute_day_metrics(update_first_company(market, gross_profit_ttm=None), SESSION)

    bank = compute_sub_scores(metrics).row(by_predicate=IS_FIRST_COMPANY, named=True)

    assert bank["gross_profit_to_assets_percentile"] is None
    assert 0 <= bank["quality"] <= 100


def test_return_on_negative_equity_is_missing(market):
    market = update_first_company(market, total_equity=-1e8, net_income_ttm=-1e8)

    assert get_first_company(market)["return_on_equity"] is None


def test_growth_from_a_negative_base_is_missing(market):
    market = update_first_company(market, net_income_ttm=-1e8)

    assert get_first_company(market)["earnings_growth_1y"] is None


def test_revenue_growth_compares_the_same_quarter_of_the_previous_year(market):
    revenue = pl.when(pl.col("period_end") == date(2015, 3, 31)).then(80.0).otherwise(100.0)

    company = get_first_company(update_first_company(market, revenue_ttm=revenue))

    assert company["revenue_growth_1y"] == pytest.approx(0.25)


def test_report_is_first_used_on_the_session_after_it_was_filed(market):
    debt = pl.when(pl.col("filed_on") == date(2016, 5, 5)).then(90.0).otherwise(10.0)
    market = update_first_company(market, total_debt=debt, total_assets=100.0)

    assert get_first_company(market, date(2016, 5, 5))["debt_to_assets"] == 0.1
    assert get_first_company(market, date(2016, 5, 6))["debt_to_assets"] == 0.9


def test_spinoff_changes_no_value_metric(market):
    market = add_action(market, 1, date(2016, 3, 1), "dividend", cash_per_share=1.0)
    close = market.prices.filter(IS_FIRST_COMPANY, date=SESSION)["close"].item()
    with_spinoff = add_action(
        scale_prices(market, 1, SESSION, 0.2), 1, SESSION, "spinoff", cash_per_share=0.8 * close
    )

    actual, expected = get_first_company(with_spinoff), get_first_company(market)

    for key in (metric.key for metric in METRICS if metric.factor is Factor.VALUE):
        assert actual[key] == pytest.approx(expected[key]), key


@pytest.mark.parametrize(
    ("ex_date", "first_period_without_business"),
    [
        pytest.param(date(2016, 3, 15), date(2016, 6, 30), id="flows_still_include_it"),
        pytest.param(date(2016, 3, 15), date(2016, 3, 31), id="flows_exclude_it"),
        pytest.param(date(2016, 4, 15), date(2016, 3, 31), id="excluded_before_the_ex_date"),
        pytest.param(date(2016, 4, 15), date(2016, 6, 30), id="filed_after_and_included"),
        pytest.param(date(2015, 3, 16), date(2016, 3, 31), id="over_a_year_later"),
    ],
)
def test_report_filed_after_a_spinoff_counts_the_remaining_business_once(
    market, ex_date, first_period_without_business
):
    market = update_first_company(market, revenue_ttm=1e9, net_income_ttm=1e8, total_equity=5e8)
    close = market.prices.filter(IS_FIRST_COMPANY, date=ex_date)["close"].item()
    with_spinoff = add_action(
        scale_prices(market, 1, ex_date, 0.2), 1, ex_date, "spinoff", cash_per_share=0.8 * close
    )
    period_end = pl.col("period_end")
    flow_share = pl.when(period_end >= first_period_without_business).then(0.2).otherwise(1.0)
    with_spinoff = update_first_company(
        with_spinoff,
        revenue_ttm=1e9 * flow_share,
        net_income_ttm=1e8 * flow_share,
        total_equity=pl.when(period_end >= ex_date).then(1e8).otherwise(5e8),
    )

    actual, expected = get_first_company(with_spinoff), get_first_company(market)

    for key in ("sales_yield", "earnings_yield", "book_yield"):
        assert actual[key] == pytest.approx(expected[key]), key


def test_fundamentals_are_ranked_within_the_sector(market):
    is_in_first_sector = pl.col("company_id") % 2 == 1
    fundamentals = update_rows(
        market.fundamentals, is_in_first_sector, net_income_ttm=pl.col("net_income_ttm") * 100
    )

    scores = compute_sub_scores(
        compute_day_metrics(replace(market, fundamentals=fundamentals), SESSION)
    )

    assert scores.filter(is_in_first_sector)["net_margin_percentile"].mean() == pytest.approx(50)


def test_less_debt_ranks_higher(market):
    metrics = compute_day_metrics(update_first_company(market, total_debt=0.0), SESSION)

    scores = compute_sub_scores(metrics).filter(IS_FIRST_COMPANY)

    assert scores["debt_to_assets_percentile"].item() == pytest.approx(95)


def test_totals_populate_every_band(market):
    sub_scores = compute_sub_scores(compute_day_metrics(market, SESSION))

    totals = add_total(sub_scores, build_equal_weights(pl.Series([SESSION])))["total"]

    assert set(((totals - 1) // 20).to_list()) == {0, 1, 2, 3, 4}


@pytest.mark.parametrize(
    ("table", "is_removed", "expected_reason"),
    [
        ("prices", pl.col("date") > date(2016, 6, 1), "no_recent_price"),
        ("prices", pl.col("date") < date(2016, 3, 1), "short_price_history"),
        ("fundamentals", pl.col("period_end") > date(2015, 1, 1), "no_recent_financials"),
        ("fundamentals", pl.col("period_end") < date(2016, 1, 1), "incomplete_financials"),
    ],
)
def test_company_with_too_little_data_has_a_reason(market, table, is_removed, expected_reason):
    remaining_rows = getattr(market, table).filter(~(IS_FIRST_COMPANY & is_removed))

    company = get_first_company(replace(market, **{table: remaining_rows}))

    assert company["unscored_reason"] == expected_reason


def test_delisted_company_is_not_scored(market):
    companies = update_rows(market.companies, IS_FIRST_COMPANY, delisted_on=SESSION)

    metrics = compute_day_metrics(replace(market, companies=companies), SESSION)

    assert 1 not in metrics["company_id"]
