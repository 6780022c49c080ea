from dataclasses import replace
from datetime import date

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from fourscore.quant.panel import build_panel
from fourscore.quant.weights import WEIGHT_COLUMNS, bound_weights, learn_weights
from tests.quant.synthetic_market import add_action, build_market


@pytest.fixture(scope="module")
def weights():
    return learn_weights(build_panel(build_market(annual_alpha_spread=0.6)))


@settings(derandomize=True, max_examples=50, deadline=None)
@given(st.lists(st.floats(-5, 5), min_size=4, max_size=4))
def test_any_tilts_give_weights_within_bounds_that_sum_to_one(tilts):
    bounded = bound_weights(np.array(tilts))

    assert bounded.sum() == pytest.approx(1)
    assert bounded.min() >= 0.10
    assert bounded.max() <= 0.40


def test_learned_weights_sum_to_one_on_every_session(weights):
    np.testing.assert_allclose(weights.select(WEIGHT_COLUMNS).sum_horizontal(), 1)


def test_no_weight_moves_more_than_one_point_in_a_session(weights):
    daily_changes = np.abs(np.diff(weights.select(WEIGHT_COLUMNS).to_numpy(), axis=0))

    assert 0 < daily_changes.max() < 0.01


def test_weights_are_equal_without_a_driver_until_two_years_of_outcomes(weights):
    row = weights.filter(date=date(2017, 12, 1)).row(0, named=True)

    assert [row[column] for column in WEIGHT_COLUMNS] == [0.25] * 4
    assert row["driver"] is None


def test_persistent_signal_is_attributed_to_the_long_run_return(weights):
    assert weights["driver"][-1] == "long_run_return"


def test_weights_are_equal_without_index_members():
    market = build_market(company_count=12)

    weights = learn_weights(
        build_panel(replace(market, index_members=market.index_members.clear()))
    )

    assert (weights.select(WEIGHT_COLUMNS).to_numpy() == 0.25).all()


def test_failure_that_only_the_actions_record_keeps_the_weights_finite():
    market = add_action(
        build_market(company_count=12), 1, date(2018, 2, 28), "delisting", cash_per_share=0.0
    )

    weights = learn_weights(build_panel(market))

    assert np.isfinite(weights.select(WEIGHT_COLUMNS).to_numpy()).all()
