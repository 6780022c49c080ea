from dataclasses import replace
from datetime import date

import numpy as np
import polars as pl
import pytest

from fourscore.quant.backtest import measure_performance, run_backtest, simulate_portfolio
from fourscore.quant.panel import build_panel
from fourscore.quant.weights import build_equal_weights
from tests.quant.synthetic_market import add_action, build_market, scale_prices

FIRST_SESSION, LAST_PRICED_SESSION, LAST_SESSION = (date(2015, 1, day) for day in (5, 6, 7))


def backtest_with_equal_weights(market):
    panel = build_panel(market)
    return run_backtest(panel, build_equal_weights(pl.Series(panel.sessions)))


@pytest.fixture
def two_holdings():
    """One holding gains 10%. The other falls from 50 to 40 and then has no price."""
    prices = pl.DataFrame(
        [
            (1, FIRST_SESSION, 100.0),
            (1, LAST_PRICED_SESSION, 100.0),
            (1, LAST_SESSION, 110.0),
            (2, FIRST_SESSION, 50.0),
            (2, LAST_PRICED_SESSION, 40.0),
        ],
        schema=["company_id", "date", "close"],
        orient="row",
    )
    return replace(build_market(company_count=2, last_date=LAST_SESSION), prices=prices)


def compute_holding_return(market):
    levels = build_panel(market).total_return_level
    growth, _ = simulate_portfolio(levels, np.array([0]), np.array([[True, True]]))
    return growth[-1] - 1


def test_holding_delisted_at_zero_loses_its_whole_weight(two_holdings):
    market = add_action(two_holdings, 2, LAST_SESSION, "delisting", cash_per_share=0.0)

    assert compute_holding_return(market) == pytest.approx(-0.45)


def test_holding_without_a_delisting_value_pays_its_last_price(two_holdings):
    assert compute_holding_return(two_holdings) == pytest.approx(-0.05)


def test_dividends_count_toward_the_return(two_holdings):
    market = add_action(two_holdings, 1, LAST_SESSION, "dividend", cash_per_share=10.0)

    assert compute_holding_return(market) == pytest.approx(0)


def test_replacing_one_of_two_holdings_turns_over_half():
    holdings = np.array([[True, True, False], [True, False, True]])

    _, turnover = simulate_portfolio(np.ones((3, 3)), np.array([0, 1]), holdings)

    assert turnover == pytest.approx(0.5)


def test_performance_of_a_known_growth_series():
    sessions = [date(2020, 1, 1), date(2020, 12, 31), date(2021, 6, 1), date(2024, 1, 1)]

    performance = measure_performance(sessions, np.array([1, 2, 1.5, 1.1**4]), turnover=6.0)

    assert performance.annualized_return == pytest.approx(0.10)
    assert performance.return_by_year[2020] == pytest.approx(1.0)
    assert performance.return_by_year[2021] == pytest.approx(-0.25)
    assert performance.max_drawdown == pytest.approx(1.1**4 / 2 - 1)
    assert performance.annual_turnover == pytest.approx(1.5)


def test_backtest_covers_the_five_years_to_the_last_session():
    backtest = backtest_with_equal_weights(build_market(company_count=20))

    assert (backtest.sessions[0], backtest.sessions[-1]) == (date(2016, 6, 30), date(2021, 6, 30))
    assert backtest.is_full_period


def test_short_feed_reports_its_real_period():
    backtest = backtest_with_equal_weights(
        build_market(company_count=20, last_date=date(2017, 3, 31))
    )

    assert backtest.sessions[0] == date(2015, 7, 1)
    assert not backtest.is_full_period


def test_feed_too_short_for_a_score_has_no_backtest():
    assert backtest_with_equal_weights(build_market(last_date=date(2015, 4, 30))) is None


def test_price_move_on_the_trade_date_neither_selects_nor_pays():
    market = build_market(company_count=20)
    with_jump = scale_prices(market, 1, date(2016, 6, 30), 5.0)

    actual, expected = backtest_with_equal_weights(with_jump), backtest_with_equal_weights(market)

    for band, performance in expected.bands.items():
        assert actual.bands[band].growth[1] == pytest.approx(performance.growth[1])


def test_prices_after_a_delisting_do_not_restore_the_holding(two_holdings):
    market = add_action(two_holdings, 2, LAST_PRICED_SESSION, "delisting", cash_per_share=25.0)

    assert compute_holding_return(market) == pytest.approx(-0.20)
