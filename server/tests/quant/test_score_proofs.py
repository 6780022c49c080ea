from dataclasses import replace
from datetime import date

import numpy as np
import polars as pl
import pytest
from polars.testing import assert_frame_equal

from fourscore.quant.backtest import BANDS, run_backtest
from fourscore.quant.panel import build_panel
from fourscore.quant.weights import learn_weights
from tests.quant.synthetic_market import (
    add_action,
    build_market,
    compute_day_scores,
    insert_split,
    update_rows,
)

MID_MONTH = date(2019, 8, 14)
MONTH_START = date(2019, 10, 1)
FILING_DATE = date(2019, 11, 4)


@pytest.fixture(scope="module")
def market():
    return add_action(build_market(), 3, date(2019, 3, 1), "dividend", cash_per_share=2.0)


def backtest_market(market):
    panel = build_panel(market)
    return run_backtest(panel, learn_weights(panel))


def compute_band_gap(backtest):
    return backtest.bands[BANDS[0]].annualized_return - backtest.bands[BANDS[-1]].annualized_return


@pytest.mark.parametrize("session", [MID_MONTH, MONTH_START, FILING_DATE])
def test_truncating_the_feed_leaves_that_days_scores_and_weights_unchanged(market, session):
    truncated = replace(
        market,
        prices=market.prices.filter(pl.col("date") <= session),
        benchmark=market.benchmark.filter(pl.col("date") <= session),
        fundamentals=market.fundamentals.filter(pl.col("filed_on") < session),
    )

    assert_frame_equal(compute_day_scores(truncated, session), compute_day_scores(market, session))


def test_changing_later_rows_leaves_scores_and_weights_unchanged(market):
    is_later = pl.col("date") > MONTH_START
    next_session = date(2019, 10, 2)
    is_odd = pl.col("company_id") % 2 == 1
    changed = replace(
        market,
        companies=update_rows(market.companies, is_odd, delisted_on=next_session),
        prices=update_rows(market.prices, is_later, close=pl.col("close") * pl.col("company_id")),
        benchmark=update_rows(market.benchmark, is_later, total_return_level=1.0),
        fundamentals=update_rows(
            market.fundamentals, is_odd & (pl.col("filed_on") > MONTH_START), net_income_ttm=-1.0
        ),
        index_members=update_rows(market.index_members, is_odd, end_date=next_session),
    )
    changed = add_action(changed, 3, next_session, "spinoff", cash_per_share=40.0)
    changed = add_action(changed, 4, next_session, "split", split_ratio=7.0)

    assert_frame_equal(
        compute_day_scores(changed, MONTH_START), compute_day_scores(market, MONTH_START)
    )


@pytest.mark.parametrize("split_ratio", [10.0, 0.1])
@pytest.mark.parametrize("ex_date", [date(2019, 7, 15), date(2019, 8, 12), MID_MONTH])
def test_inserting_a_split_changes_no_score(market, ex_date, split_ratio):
    with_split = insert_split(market, 3, ex_date, split_ratio)

    assert_frame_equal(
        compute_day_scores(with_split, MID_MONTH), compute_day_scores(market, MID_MONTH)
    )


def test_inserting_a_split_changes_no_band_return(market):
    actual = backtest_market(insert_split(market, 3, MID_MONTH, 10.0))

    for band, expected in backtest_market(market).bands.items():
        np.testing.assert_allclose(actual.bands[band].growth, expected.growth)


def test_future_index_members_change_no_band_return(market):
    is_future_member = pl.col("company_id") > 40
    with_future_members = replace(
        market,
        index_members=update_rows(market.index_members, is_future_member, start_date=date.max),
    )
    without_them = replace(
        market,
        companies=market.companies.filter(~is_future_member),
        prices=market.prices.filter(~is_future_member),
    )

    actual = backtest_market(with_future_members)

    for band, expected in backtest_market(without_them).bands.items():
        np.testing.assert_allclose(actual.bands[band].growth, expected.growth)


def test_injected_signal_separates_the_bands():
    backtest = backtest_market(build_market(company_count=200, annual_alpha_spread=0.30))

    assert compute_band_gap(backtest) > 0.10


def test_injected_quality_signal_raises_the_quality_weight():
    panel = build_panel(build_market(company_count=200, annual_alpha_spread=0.30))

    assert learn_weights(panel)["quality_weight"][-1] > 0.30


def test_bands_do_not_separate_on_noise():
    gaps = [
        compute_band_gap(backtest_market(build_market(company_count=200, seed=seed)))
        for seed in range(4)
    ]

    # 16% volatility, 40 holdings, 5 years and 4 seeds give a standard error of 0.8 points.
    assert abs(np.mean(gaps)) < 0.024
