import pytest

from fourscore.alerts.models import AlertKind
from fourscore.alerts.tasks import delete_old_alerts
from tests.alerts.support import follow_company, list_alert_texts, store_alerts
from tests.factories import CompanyFactory, FavoriteFactory
from tests.support import create_client, record_queries


def get_unread_count(client):
    return client.get("/alerts/unread-count").json["count"]


def list_alerted_tickers(client):
    return sorted(item["company"]["ticker"] for item in client.get("/alerts").json["items"])


@pytest.fixture
def seven_companies(subscriber):
    FavoriteFactory(user_id=subscriber.id)
    return [follow_company(subscriber, CompanyFactory(ticker=name)).company for name in "ABCDEFG"]


@pytest.mark.parametrize("enabled_kind", list(AlertKind))
def test_only_the_enabled_kind_arrives(subscriber, subscriber_client, enabled_kind):
    company = follow_company(subscriber, CompanyFactory(), enabled_kind).company

    for kind in AlertKind:
        store_alerts(company, kind)

    assert list_alert_texts(subscriber_client) == [(enabled_kind, "Body")]


def test_subscriber_gets_alerts_for_every_favorite(subscriber_client, seven_companies):
    for company in seven_companies:
        store_alerts(company)

    assert list_alerted_tickers(subscriber_client) == list("ABCDEFG")


def test_oldest_five_keep_firing_after_lapse(subscriber_client, seven_companies, end_subscription):
    end_subscription()

    for company in seven_companies:
        store_alerts(company)

    assert list_alerted_tickers(subscriber_client) == list("ABCDE")


def test_pages_list_each_alert_once_newest_first(client, clock, company):
    store_alerts(company, count=2, body="Older")
    clock.advance(minutes=1)
    store_alerts(company, body="Newer")

    first_page = client.get("/alerts?limit=2").json
    second_page = client.get("/alerts", query_string={"cursor": first_page["nextCursor"]}).json

    items = first_page["items"] + second_page["items"]
    assert [item["body"] for item in items] == ["Newer", "Older", "Older"]
    assert len({item["id"] for item in items}) == 3


def test_inbox_takes_two_queries(client, user):
    for _ in range(3):
        store_alerts(follow_company(user, CompanyFactory()).company)

    with record_queries() as statements:
        client.get("/alerts")

    assert len(statements) == 2


def test_reading_one_alert_lowers_unread_count(client, company):
    store_alerts(company, count=3)
    alert_id = client.get("/alerts").json["items"][0]["id"]

    client.put(f"/alerts/{alert_id}/read")

    assert get_unread_count(client) == 2


def test_reading_all_leaves_other_users_unread(client, subscriber, subscriber_client, company):
    follow_company(subscriber, company)
    store_alerts(company, count=2)

    client.put("/alerts/read")

    assert (get_unread_count(client), get_unread_count(subscriber_client)) == (0, 2)


def test_alert_of_another_user_is_not_found(client, subscriber_client, company):
    store_alerts(company)
    alert_id = client.get("/alerts").json["items"][0]["id"]

    assert subscriber_client.put(f"/alerts/{alert_id}/read").status_code == 404


def test_alerts_are_deleted_after_90_days(app, user, clock, company):
    store_alerts(company, body="Old")
    clock.advance(days=2)
    store_alerts(company, body="Recent")
    clock.advance(days=89)

    delete_old_alerts()

    assert list_alert_texts(create_client(app, user)) == [("score", "Recent")]
