from datetime import UTC, date, datetime

import pytest

from tests.analysts.factories import SplitFactory
from tests.factories import CompanyFactory, FeedStateFactory
from tests.support import record_queries
from tests.targets.factories import SmartTargetFactory, TargetModelFactory


@pytest.fixture
def company(app):
    return CompanyFactory(ticker="ACME")


def test_subscriber_reads_the_target(subscriber_client, company):
    SmartTargetFactory(company_id=company.id)

    response = subscriber_client.get("/targets/ACME")

    assert response.json == {
        "ticker": "ACME",
        "unavailableReason": None,
        "expectedChangePct": 3.1,
        "horizonDays": 50,
        "lookbackDays": 200,
        "basePrice": 200.0,
        "impliedPrice": 206.2,
        "lowPrice": 176.0,
        "highPrice": 236.0,
        "targetDate": "2027-02-22",
        "history": [
            {"date": "2026-12-04", "close": 196.0},
            {"date": "2026-12-07", "close": 198.0},
            {"date": "2026-12-08", "close": 200.0},
        ],
        "asOf": "2026-12-08T21:00:00Z",
        "staleAt": "2026-12-11T21:00:00Z",
        "isStale": False,
    }


def test_free_user_is_refused(client, company):
    SmartTargetFactory(company_id=company.id)

    response = client.get("/targets/ACME")

    assert (response.status_code, response.json["code"]) == (403, "subscription_required")


def test_unknown_ticker_is_not_found(subscriber_client):
    response = subscriber_client.get("/targets/NONE")

    assert (response.status_code, response.json["code"]) == (404, "company_not_found")


@pytest.mark.parametrize(
    ("now", "is_stale"),
    [
        pytest.param(datetime(2025, 1, 13, 22, tzinfo=UTC), False, id="two sessions and a closure"),
        pytest.param(datetime(2025, 1, 14, 20, tzinfo=UTC), False, id="during the third session"),
        pytest.param(datetime(2025, 1, 14, 22, tzinfo=UTC), True, id="three sessions"),
    ],
)
def test_target_is_stale_after_two_sessions(subscriber_client, company, clock, now, is_stale):
    SmartTargetFactory(company_id=company.id, date=date(2025, 1, 8))
    clock.now = now

    assert subscriber_client.get("/targets/ACME").json["isStale"] is is_stale


def test_delisted_company_has_no_target(subscriber_client):
    SmartTargetFactory(company_id=CompanyFactory(ticker="GONE", delisted_on=date(2026, 12, 1)).id)

    response = subscriber_client.get("/targets/GONE")

    assert response.json == {"ticker": "GONE", "unavailableReason": "delisted"}


def test_missing_target_reports_an_untrained_model(subscriber_client, company):
    FeedStateFactory()

    assert subscriber_client.get("/targets/ACME").json["unavailableReason"] == "model_not_trained"


def test_missing_target_reports_an_old_last_price(subscriber_client):
    FeedStateFactory()
    TargetModelFactory()
    CompanyFactory(ticker="HALT", updated_at=datetime(2026, 11, 2, 21, tzinfo=UTC))

    assert subscriber_client.get("/targets/HALT").json["unavailableReason"] == "no_recent_price"


def test_target_follows_a_split_since_its_session(subscriber_client):
    company = CompanyFactory(
        ticker="ACME", last_price=20, updated_at=datetime(2026, 12, 9, 15, tzinfo=UTC)
    )
    SmartTargetFactory(company_id=company.id)
    SplitFactory(company_id=company.id, ex_date=date(2026, 12, 9), split_ratio=10)

    target = subscriber_client.get("/targets/ACME").json

    prices = [target[name] for name in ("basePrice", "impliedPrice", "lowPrice", "highPrice")]
    assert prices == [20, 20.62, 17.6, 23.6]
    assert [point["close"] for point in target["history"]] == [19.6, 19.8, 20]


def test_target_read_takes_four_queries(subscriber_client, company):
    SmartTargetFactory(company_id=company.id)

    with record_queries() as statements:
        subscriber_client.get("/targets/ACME")

    assert len(statements) == 4


def test_statistics_are_not_found_before_the_first_training(client):
    response = client.get("/stats/targets")

    assert (response.status_code, response.json["code"]) == (404, "target_model_not_found")
