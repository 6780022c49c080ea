import io

import numpy as np
import polars as pl
import pytest

from fourscore.quant.features import FEATURE_NAMES, get_feature
from fourscore.quant.forecast import (
    InsufficientHistoryError,
    OutOfSampleForecasts,
    predict_last_session,
    run_walk_forward,
    train_forecast_model,
)
from fourscore.quant.forecast_accuracy import measure_accuracy, run_baselines
from fourscore.quant.forecast_calibration import estimate_volatility
from fourscore.quant.forecast_samples import (
    Samples,
    build_price_panel,
    build_samples,
    count_known_rows,
)
from fourscore.quant.forecast_serialization import (
    IncompatibleModelError,
    deserialize_model,
    serialize_model,
)
from fourscore.quant.forecast_signals import Momentum, fit_network
from tests.quant.random_walks import (
    ACTION_SCHEMA,
    NO_ACTIONS,
    SESSIONS,
    build_members,
    generate_prices,
    insert_split,
)

NOISE_PRICES = generate_prices(company_count=100, session_count=1300)
MEMBERS = build_members(NOISE_PRICES)
IS_FIRST_COMPANY = pl.col("company_id") == 1


def sample_prices(prices, actions=NO_ACTIONS, members=MEMBERS):
    return build_samples(build_price_panel(prices, actions), members)


@pytest.fixture(scope="module")
def noise_samples():
    return sample_prices(NOISE_PRICES)


@pytest.fixture(scope="module")
def noise_training(noise_samples):
    return train_forecast_model(noise_samples)


@pytest.fixture(scope="module")
def trending_samples():
    return sample_prices(generate_prices(100, 1300, drift_deviation=0.001))


def test_fold_from_session_300_trains_up_to_session_249():
    session_indices = np.arange(400)

    assert session_indices[: count_known_rows(session_indices, fold_start=300)][-1] == 249


def test_walk_forward_purges_50_sessions_before_each_fold():
    random = np.random.default_rng(0)
    session_indices = np.repeat(np.arange(700), 3)
    features = random.normal(size=(2100, len(FEATURE_NAMES))).astype(np.float32)
    last_training_sessions = []

    def record_fit(samples):
        last_training_sessions.append(samples.session_indices.max())
        return Momentum()

    run_walk_forward(Samples(session_indices, features, random.normal(0, 0.1, 2100)), record_fit)

    assert last_training_sessions == [249, 499]


def test_label_is_the_price_change_over_50_sessions(noise_samples):
    close = NOISE_PRICES.filter(IS_FIRST_COMPANY)["close"]

    assert noise_samples.session_indices[0] == 199
    assert noise_samples.changes[0] == pytest.approx(close[249] / close[199] - 1)


def test_company_that_stops_trading_is_labelled_with_its_last_close():
    prices = NOISE_PRICES.filter(~IS_FIRST_COMPANY | (pl.col("date") <= SESSIONS[210]))
    close = prices.filter(IS_FIRST_COMPANY)["close"]

    assert sample_prices(prices).changes[0] == pytest.approx(close[210] / close[199] - 1)


def test_company_is_sampled_only_while_it_is_an_index_member():
    members = pl.DataFrame(
        {"company_id": [1], "start_date": [SESSIONS[209]], "end_date": [SESSIONS[229]]}
    )

    assert sample_prices(NOISE_PRICES, members=members).session_indices.tolist() == [209, 219]


@pytest.mark.parametrize("session_index", [749, 1009])
def test_changing_later_prices_changes_no_forecast(noise_training, session_index):
    is_later = pl.col("date") > SESSIONS[session_index]
    other_prices = generate_prices(100, 1300, seed=1, drift_deviation=0.002)
    prices = pl.concat([NOISE_PRICES.filter(~is_later), other_prices.filter(is_later)])

    forecasts = run_walk_forward(sample_prices(prices), fit_network).forecasts

    actual = forecasts.select_sessions(0, session_index + 1)
    original = noise_training[1].select_sessions(0, session_index + 1)
    assert actual.session_indices[-1] == session_index
    np.testing.assert_array_equal(
        [actual.expected, actual.low, actual.high], [original.expected, original.low, original.high]
    )


def test_truncating_the_prices_changes_no_forecast(noise_training):
    prices = NOISE_PRICES.filter(pl.col("date") <= SESSIONS[900])

    forecasts = run_walk_forward(sample_prices(prices), fit_network).forecasts

    original = noise_training[1].select_sessions(0, 851)
    np.testing.assert_allclose(forecasts.expected, original.expected, atol=1e-8)


def test_split_changes_neither_training_nor_forecast(noise_training):
    prices, actions = insert_split(NOISE_PRICES, company_id=1, ex_date=SESSIONS[1200], ratio=4.0)
    original_bars = build_price_panel(NOISE_PRICES, NO_ACTIONS).bars

    model, _ = train_forecast_model(sample_prices(prices, actions))

    np.testing.assert_allclose(
        predict_last_session(model, build_price_panel(prices, actions).bars),
        predict_last_session(noise_training[0], original_bars),
        atol=1e-5,
    )


def test_injected_trend_is_recovered(trending_samples):
    accuracy = measure_accuracy(run_walk_forward(trending_samples, fit_network).forecasts)

    assert accuracy.rank_correlation > 0.15
    assert accuracy.root_mean_square_error < accuracy.average_root_mean_square_error


def test_baselines_recover_the_injected_trend(trending_samples):
    baselines = run_baselines(trending_samples)

    assert measure_accuracy(baselines["ridge"]).rank_correlation > 0.15
    assert measure_accuracy(baselines["momentum"]).rank_correlation > 0.15


def test_network_recovers_a_nonlinear_signal_that_ridge_cannot(noise_samples):
    signal = np.abs(get_feature(noise_samples.features, "return_20"))
    samples = Samples(
        noise_samples.session_indices, noise_samples.features, noise_samples.changes + 0.1 * signal
    )

    network = measure_accuracy(run_walk_forward(samples, fit_network).forecasts)

    ridge = measure_accuracy(run_baselines(samples)["ridge"])
    assert network.rank_correlation > ridge.rank_correlation + 0.05


def test_pure_noise_shows_no_skill(noise_training):
    accuracy = measure_accuracy(noise_training[1])

    assert abs(accuracy.rank_correlation) < 2 * accuracy.rank_correlation_standard_error


def test_forecast_without_skill_stays_near_the_historical_average(noise_samples, noise_training):
    forecast = noise_training[0].predict(noise_samples.features)

    assert np.abs(forecast.expected - noise_samples.changes.mean()).mean() < 0.005


def test_range_covers_80_percent_of_random_walks(noise_training):
    assert measure_accuracy(noise_training[1]).range_coverage == pytest.approx(0.8, abs=0.03)


def test_range_width_is_proportional_to_volatility(noise_samples, noise_training):
    forecast = noise_training[0].predict(noise_samples.features)

    log_width = np.log1p(forecast.high) - np.log1p(forecast.low)

    # The central 80% of a normal distribution spans 2.563 standard deviations.
    assert log_width / estimate_volatility(noise_samples.features) == pytest.approx(2.563, abs=0.15)


def test_accuracy_matches_a_hand_calculation():
    forecasts = OutOfSampleForecasts(
        session_indices=np.array([0, 0, 50, 50, 60, 60, 70, 70]),
        expected=np.tile([0.0, 0.1], 4),
        low=np.full(8, -0.1),
        high=np.full(8, 0.15),
        average_changes=np.zeros(8),
        changes=np.array([0.0, 0.2, 0.0, 0.2, 0.0, 0.2, 0.1, 0.0]),
    )

    accuracy = measure_accuracy(forecasts)

    assert accuracy.independent_window_count == 2
    assert accuracy.rank_correlation == pytest.approx(0.5)
    assert accuracy.rank_correlation_standard_error == pytest.approx(np.sqrt(0.75 / 2))
    assert accuracy.mean_absolute_error == pytest.approx(0.5 / 8)
    assert accuracy.average_mean_absolute_error == pytest.approx(0.7 / 8)
    assert accuracy.range_coverage == pytest.approx(5 / 8)


@pytest.mark.parametrize("session_count", [100, 799])
def test_training_rejects_a_short_history(session_count):
    samples = sample_prices(generate_prices(5, session_count))

    with pytest.raises(InsufficientHistoryError, match="needs 800 sessions"):
        train_forecast_model(samples)


def test_under_200_sessions_there_is_no_forecast(noise_training):
    bars = build_price_panel(generate_prices(3, 199), NO_ACTIONS).bars

    assert np.isnan(predict_last_session(noise_training[0], bars)).all()


def test_serialized_model_predicts_the_same(noise_samples, noise_training):
    model = noise_training[0]

    restored = deserialize_model(serialize_model(model))

    np.testing.assert_array_equal(
        restored.predict(noise_samples.features), model.predict(noise_samples.features)
    )


def test_model_of_other_features_is_rejected():
    archive = io.BytesIO()
    np.savez(archive, feature_names=FEATURE_NAMES[1:])

    with pytest.raises(IncompatibleModelError):
        deserialize_model(archive.getvalue())


@pytest.mark.parametrize(("cash_per_share", "expected"), [(0.0, -0.99), (150.0, 0.5)])
def test_delisted_company_is_labelled_with_its_delisting_value(cash_per_share, expected):
    prices = generate_prices(2, 250).filter(~IS_FIRST_COMPANY | (pl.col("date") < SESSIONS[220]))
    sample_close = prices.filter(IS_FIRST_COMPANY, date=SESSIONS[199])["close"].item()
    delisting = (1, SESSIONS[220], "delisting", None, cash_per_share * sample_close / 100)

    samples = sample_prices(prices, pl.DataFrame([delisting], ACTION_SCHEMA, orient="row"))

    assert samples.changes[0] == pytest.approx(expected)
