from datetime import date

import polars as pl
import pytest

from fourscore.quant.returns import (
    add_adjustment_factor,
    add_total_return,
    adjust_prices,
    compute_adjustments,
)

ACTION_SCHEMA = {
    "company_id": pl.Int64,
    "ex_date": pl.Date,
    "type": pl.String,
    "split_ratio": pl.Float64,
    "cash_per_share": pl.Float64,
}


def build_prices(close_by_day, company_id=1):
    return pl.DataFrame(
        {
            "company_id": company_id,
            "date": [date(2024, 6, day) for day in close_by_day],
            "close": list(close_by_day.values()),
            "volume": 100.0,
        }
    )


def build_actions(*actions):
    rows = [(1, date(2024, 6, day), *fields) for day, *fields in actions]
    return pl.DataFrame(rows, schema=ACTION_SCHEMA, orient="row")


def test_total_return_includes_dividend_and_split_of_one_ex_date():
    actions = build_actions((4, "split", 2.0, None), (4, "dividend", None, 1.0))

    result = add_total_return(build_prices({3: 100.0, 4: 54.0}), actions)

    assert result["total_return"].to_list() == [None, pytest.approx(0.10)]


def test_total_return_does_not_span_two_companies():
    prices = pl.concat([build_prices({3: 10.0}), build_prices({4: 50.0}, company_id=2)])

    assert add_total_return(prices, build_actions())["total_return"].to_list() == [None, None]


def test_action_on_an_unpriced_date_applies_to_the_next_price():
    actions = build_actions((4, "split", 2.0, None))

    result = add_total_return(build_prices({3: 100.0, 5: 50.0}), actions)

    assert result["total_return"][1] == pytest.approx(0)


def test_split_restates_earlier_prices_and_volume_once():
    prices = build_prices({7: 1200.0, 10: 121.0})

    result = adjust_prices(prices, build_actions((10, "split", 10.0, None)))

    assert result["close"].to_list() == pytest.approx([120, 121])
    assert result["volume"].to_list() == pytest.approx([1000, 100])


def test_spinoff_restates_earlier_prices_but_not_volume():
    prices = build_prices({3: 80.0, 4: 20.0})

    result = adjust_prices(prices, build_actions((4, "spinoff", None, 60.0)))

    assert result["close"].to_list() == pytest.approx([20, 20])
    assert result["volume"].to_list() == [100, 100]


def test_announced_split_after_the_last_price_changes_nothing():
    result = adjust_prices(build_prices({3: 80.0}), build_actions((20, "split", 4.0, None)))

    assert result["close"].to_list() == [80]


def test_adjustment_factor_compounds_later_actions_only():
    prices = build_prices({3: 60.0, 5: 30.0, 7: 10.0})
    actions = build_actions((5, "split", 2.0, None), (7, "split", 3.0, None))

    result = add_adjustment_factor(prices, compute_adjustments(prices, actions))

    assert result["adjustment_factor"].to_list() == pytest.approx([1 / 6, 1 / 3, 1])
