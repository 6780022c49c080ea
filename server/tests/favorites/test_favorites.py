from functools import partial

import pytest

from fourscore.favorites import service
from tests.factories import CompanyFactory, FavoriteFactory, FeedStateFactory
from tests.support import create_client, record_queries, run_concurrently


@pytest.fixture(autouse=True)
def apple(app):
    return CompanyFactory(ticker="AAPL")


def list_tickers(client):
    return [item["company"]["ticker"] for item in client.get("/favorites").json["items"]]


def set_alerts(client, ticker, **alerts):
    return client.put(f"/favorites/{ticker}", json={"alerts": alerts})


def test_adding_twice_keeps_one_favorite(client):
    client.put("/favorites/AAPL", json={})
    client.put("/favorites/aapl", json={})

    assert list_tickers(client) == ["AAPL"]


def test_deleted_favorite_is_not_listed(client):
    client.put("/favorites/AAPL", json={})

    client.delete("/favorites/AAPL")

    assert list_tickers(client) == []


def test_another_users_favorites_are_not_listed(client, subscriber):
    FavoriteFactory(user_id=subscriber.id)

    assert list_tickers(client) == []


def test_unknown_ticker_is_not_found(client):
    assert client.put("/favorites/NOPE", json={}).json["code"] == "company_not_found"


def test_favorite_past_the_limit_is_refused(client, user, monkeypatch):
    monkeypatch.setattr(service, "MAX_FAVORITE_COUNT", 2)
    FavoriteFactory.create_batch(2, user_id=user.id)

    assert client.put("/favorites/AAPL", json={}).json["code"] == "favorite_limit_reached"


def test_omitted_toggle_keeps_its_value(client):
    set_alerts(client, "AAPL", score=True)

    alerts = set_alerts(client, "AAPL", news=True).json["alerts"]

    assert [name for name, is_enabled in sorted(alerts.items()) if is_enabled] == ["news", "score"]


def test_free_user_cannot_alert_a_sixth_company(client, user):
    FavoriteFactory.create_batch(5, user_id=user.id, alert_score=True)

    assert set_alerts(client, "AAPL", score=True).json["code"] == "alert_limit_reached"


def test_subscriber_can_alert_a_sixth_company(subscriber_client, subscriber):
    FavoriteFactory.create_batch(5, user_id=subscriber.id, alert_score=True)

    assert set_alerts(subscriber_client, "AAPL", score=True).status_code == 200


def test_free_alert_limit_holds_under_concurrent_requests(app, user):
    requests = [
        partial(set_alerts, create_client(app, user), company.ticker, score=True)
        for company in CompanyFactory.create_batch(8)
    ]

    responses = run_concurrently(requests)

    assert sum(response.status_code == 200 for response in responses) == 5


def test_lapsed_subscriber_can_change_a_favorite_over_the_limit(client, user):
    favorites = FavoriteFactory.create_batch(7, user_id=user.id, alert_score=True)

    assert set_alerts(client, favorites[6].company.ticker, news=True).status_code == 200


def test_free_user_cannot_enable_the_target_alert(client):
    assert set_alerts(client, "AAPL", target=True).json["code"] == "subscription_required"


def test_list_is_stale_when_the_feed_is_late(client, clock):
    FeedStateFactory()
    clock.advance(days=2)

    assert client.get("/favorites").json["isStale"] is True


def test_query_count_does_not_grow_with_the_list(client, user):
    FavoriteFactory.create_batch(10, user_id=user.id)

    with record_queries() as statements:
        client.get("/favorites")

    assert len(statements) == 3
