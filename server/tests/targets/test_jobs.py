from datetime import timedelta

import polars as pl
import pytest
from sqlalchemy import delete, update

from fourscore.companies.market_models import FeedState
from fourscore.companies.models import Price
from fourscore.core.context import get_services
from fourscore.core.database import db
from fourscore.core.frames import write_frame
from fourscore.core.market_calendar import get_session_close
from fourscore.quant.forecast import train_forecast_model
from fourscore.quant.forecast_samples import build_price_panel, build_samples
from fourscore.quant.forecast_serialization import serialize_model
from fourscore.targets import tasks, training
from fourscore.targets.service import has_model, update_targets
from tests.factories import CompanyFactory, FeedStateFactory
from tests.quant.random_walks import (
    NO_ACTIONS,
    SESSIONS,
    build_members,
    generate_prices,
    insert_split,
)
from tests.targets.factories import SmartTargetFactory, TargetModelFactory

PRICES = generate_prices(company_count=6, session_count=900)
LAST_SESSION = SESSIONS[899]
IS_FIRST_COMPANY = pl.col("company_id") == 1


def store_market(prices=PRICES, actions=NO_ACTIONS):
    for company_id in range(1, 7):
        CompanyFactory(
            id=company_id, ticker=f"C{company_id}", updated_at=get_session_close(LAST_SESSION)
        )
    write_frame("prices", prices)
    write_frame("corporate_actions", actions)
    write_frame("index_members", build_members(prices))
    FeedStateFactory(as_of=LAST_SESSION)


@pytest.fixture(scope="module")
def serialized_model():
    samples = build_samples(build_price_panel(PRICES, NO_ACTIONS), build_members(PRICES))
    return serialize_model(train_forecast_model(samples)[0])


@pytest.fixture
def stored_model(app, serialized_model):
    record = TargetModelFactory()
    get_services().storage.put_object(record.storage_key, serialized_model, "")
    return record


@pytest.fixture
def get_target(subscriber_client):
    return lambda: subscriber_client.get("/targets/C1").json


def test_training_command_stores_a_usable_model(app):
    store_market()

    result = app.test_cli_runner().invoke(args=["train-target-model"])

    assert f"as models/smart-target/{LAST_SESSION}-" in result.output
    assert has_model()


def test_scheduled_training_publishes_a_new_version_to_free_users(client, stored_model, clock):
    store_market()
    clock.now = get_session_close(LAST_SESSION) + timedelta(days=4)

    tasks.train_model.delay()

    statistics = client.get("/stats/targets").json
    assert statistics["modelVersion"] == stored_model.version + 1
    assert (statistics["asOf"], statistics["isStale"]) == (str(LAST_SESSION), False)
    # Sessions 749, 759, ..., 849 of six companies: the second fold, up to the last known label.
    assert statistics["periodStart"] == str(SESSIONS[749])
    assert statistics["periodEnd"] == str(SESSIONS[849])
    assert (statistics["forecastCount"], statistics["independentWindowCount"]) == (66, 3)


def test_training_samples_a_bounded_number_of_companies(app, monkeypatch):
    store_market()
    monkeypatch.setattr(training, "MAX_TRAINING_COMPANIES", 4)

    assert training.train_model().accuracy["forecastCount"] == 44


@pytest.mark.parametrize("session_count", [0, 1, 500])
def test_training_command_fails_on_a_short_history(app, session_count):
    store_market(PRICES.filter(pl.col("date") >= SESSIONS[900 - session_count]))

    result = app.test_cli_runner().invoke(args=["train-target-model"])

    assert result.exit_code == 1
    assert "too few prices" in result.output


def test_model_whose_object_is_missing_has_to_be_retrained(app):
    TargetModelFactory(storage_key="models/smart-target/missing.npz")

    assert not has_model()


def test_update_without_a_model_stores_no_target(get_target):
    store_market()

    update_targets()

    assert get_target()["unavailableReason"] == "model_not_trained"


def test_update_predicts_from_the_last_close(stored_model, get_target):
    store_market()
    last_close = PRICES.filter(IS_FIRST_COMPANY)["close"][-1]

    update_targets()

    target = get_target()
    assert target["basePrice"] == pytest.approx(last_close)
    assert target["history"][-1] == {"date": str(LAST_SESSION), "close": pytest.approx(last_close)}
    assert target["lowPrice"] < target["impliedPrice"] < target["highPrice"]


def test_second_update_changes_nothing(stored_model, get_target):
    store_market()
    update_targets()
    first_target = get_target()

    update_targets()

    assert get_target() == first_target


def test_prices_after_the_feed_date_change_no_target(stored_model, get_target):
    store_market()
    db.session.execute(update(FeedState).values(as_of=SESSIONS[880]))
    update_targets()
    target_with_later_prices = get_target()
    db.session.execute(delete(Price).where(Price.date > SESSIONS[880]))

    update_targets()

    assert get_target() == target_with_later_prices


def test_history_is_adjusted_for_a_split(stored_model, get_target):
    store_market(*insert_split(PRICES, company_id=1, ex_date=SESSIONS[890], ratio=10.0))
    unsplit_closes = PRICES.filter(IS_FIRST_COMPANY)["close"].tail(110)

    update_targets()

    closes = [point["close"] for point in get_target()["history"]]
    assert closes == pytest.approx((unsplit_closes / 10).to_list())


@pytest.mark.parametrize(("session_count", "reason"), [(199, "insufficient_history"), (200, None)])
def test_target_needs_200_sessions(stored_model, get_target, session_count, reason):
    store_market(
        PRICES.filter(~IS_FIRST_COMPANY | (pl.col("date") >= SESSIONS[900 - session_count]))
    )

    update_targets()

    assert get_target()["unavailableReason"] == reason


def test_prices_without_open_high_low_and_volume_get_a_target(stored_model, get_target):
    store_market(PRICES.select("company_id", "date", "close"))

    update_targets()

    assert get_target()["unavailableReason"] is None


def test_company_without_a_new_price_keeps_its_target(stored_model, get_target):
    store_market(PRICES.filter(~IS_FIRST_COMPANY | (pl.col("date") < LAST_SESSION)))
    SmartTargetFactory(company_id=1, date=SESSIONS[898], model_version=stored_model.version)
    previous_target = get_target()

    update_targets()

    assert get_target() == previous_target
