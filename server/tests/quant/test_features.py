import numpy as np
import polars as pl
import pytest

from fourscore.quant.features import FEATURE_NAMES, WINDOWS, compute_features, get_feature
from fourscore.quant.forecast_samples import build_price_panel
from tests.quant.random_walks import NO_ACTIONS, SESSIONS, generate_prices, insert_split

PRICES = generate_prices(company_count=2, session_count=400)
IS_FIRST_COMPANY = pl.col("company_id") == 1


def compute_first_company(prices, session_index=399, actions=NO_ACTIONS):
    bars = build_price_panel(prices, actions).bars
    return compute_features(bars, np.array([session_index]))[0, 0]


def remove_sessions(start, stop):
    return PRICES.filter(~(IS_FIRST_COMPANY & pl.col("date").is_in(SESSIONS[start:stop])))


def test_there_are_at_least_100_distinct_statistics():
    assert len(np.unique(compute_first_company(PRICES))) >= 100
    assert len(set(FEATURE_NAMES)) == len(FEATURE_NAMES)


@pytest.mark.parametrize("window", WINDOWS)
def test_statistics_match_their_direct_definitions(window):
    bars = PRICES.filter(IS_FIRST_COMPANY)
    all_prices = np.log(bars["close"].to_numpy())
    all_returns = np.diff(all_prices)
    price, returns = all_prices[-window:], all_returns[-window:]
    volume = np.log(bars["volume"].to_numpy())[-window:]
    typical_move = np.sqrt(np.mean(all_returns[-199:] ** 2) * window)
    variance = np.mean(returns**2)
    expected = {
        "return": returns.sum() / typical_move,
        "trend_correlation": np.corrcoef(price, np.arange(window))[0, 1],
        "moving_average_distance": (price[-1] - price.mean()) / typical_move,
        "log_volatility": np.log(variance) / 2,
        "range_position": (price[-1] - price.min()) / np.ptp(price),
        "drawdown": (price.max() - price[-1]) / typical_move,
        "max_drawdown": (np.maximum.accumulate(price) - price).max() / typical_move,
        "skewness": np.mean(returns**3) / variance**1.5,
        "autocorrelation": np.mean(returns[1:] * returns[:-1]) / variance,
        "up_share": np.mean(returns > 0),
        "down_share": np.mean(returns < 0),
        "volume_deviation": volume.std(),
        "volume_trend_correlation": np.corrcoef(volume, np.arange(window))[0, 1],
        "return_volume_correlation": np.corrcoef(returns, volume)[0, 1],
        "price_volume_correlation": np.corrcoef(price, volume)[0, 1],
    }

    features = compute_first_company(PRICES)

    actual = {name: float(get_feature(features, f"{name}_{window}")) for name in expected}
    assert actual == pytest.approx(expected, abs=1e-3)


def test_sessions_before_the_last_200_change_nothing():
    last_200_sessions = PRICES.filter(pl.col("date") >= SESSIONS[200])

    features = compute_first_company(last_200_sessions, session_index=199)

    np.testing.assert_allclose(features, compute_first_company(PRICES), atol=1e-5)


def test_later_sessions_change_nothing():
    truncated = PRICES.filter(pl.col("date") <= SESSIONS[300])

    features = compute_first_company(truncated, session_index=300)

    np.testing.assert_array_equal(features, compute_first_company(PRICES, session_index=300))


def test_split_changes_nothing():
    prices, actions = insert_split(PRICES, company_id=1, ex_date=SESSIONS[396], ratio=10.0)

    features = compute_first_company(prices, actions=actions)

    np.testing.assert_allclose(features, compute_first_company(PRICES), atol=1e-5)


@pytest.mark.parametrize(
    ("removed_sessions", "has_features"),
    [
        pytest.param((0, 200), True, id="200 sessions of history"),
        pytest.param((0, 201), False, id="199 sessions of history"),
        pytest.param((390, 395), True, id="halted for 5 sessions"),
        pytest.param((390, 396), False, id="halted for 6 sessions"),
        pytest.param((399, 400), False, id="no bar at the session"),
    ],
)
def test_features_need_a_full_lookback(removed_sessions, has_features):
    features = compute_first_company(remove_sessions(*removed_sessions))

    assert set(np.isfinite(features)) == {has_features}


def test_constant_price_without_volume_gives_finite_features():
    prices = PRICES.with_columns(open=5.0, high=5.0, low=5.0, close=5.0, volume=0.0)

    assert np.isfinite(compute_first_company(prices)).all()


def test_session_without_a_full_lookback_is_rejected():
    with pytest.raises(ValueError, match="session_indices must be at least 199, got 198"):
        compute_first_company(PRICES, session_index=198)
