import pytest
import requests
from sqlalchemy import func, select

from dev.fakes.broker import FakeBroker
from fourscore.brokers.authorization import delete_expired_authorizations
from fourscore.brokers.models import BrokerAuthorization, BrokerConnection
from fourscore.core.database import db
from tests.brokers.support import authorize, link_broker, post_order, submit_consent
from tests.factories import UserFactory
from tests.support import create_client


@pytest.fixture
def german_client(app):
    return create_client(app, UserFactory(country="DE"))


def list_broker_ids(client, query=""):
    return [broker["id"] for broker in client.get(f"/brokers{query}").json["items"]]


def test_us_user_sees_the_three_us_brokers(client):
    assert list_broker_ids(client) == ["alderpoint", "brightwick", "copperline"]


def test_international_user_sees_only_the_partner_whatever_the_query_says(german_client):
    assert list_broker_ids(german_client, "?country=US") == ["farshore"]


def test_international_user_cannot_link_a_us_broker(german_client):
    response = german_client.post("/connections", json={"broker": "alderpoint"})

    assert (response.status_code, response.json["code"]) == (403, "broker_not_available_in_country")


def test_international_user_trades_through_the_partner(german_client, apple):
    connection = link_broker(german_client, "farshore")

    assert post_order(german_client, connection).json["state"] == "submitted"


def test_international_user_cannot_order_a_ticker_outside_the_us_feed(german_client):
    connection = link_broker(german_client, "farshore")

    assert post_order(german_client, connection, ticker="SAP.DE").status_code == 404


def test_change_of_country_blocks_orders_at_the_previous_broker(client, user, connection):
    user.country = "DE"
    db.session.commit()

    assert post_order(client, connection).json["code"] == "broker_not_available_in_country"


def test_consent_page_names_the_broker(client):
    url = client.post("/connections", json={"broker": "brightwick"}).json["authorizationUrl"]

    assert "Brightwick Invest" in requests.get(url, timeout=10).text


def test_linked_account_is_listed_without_tokens(client, connection, broker):
    assert client.get("/connections").json["items"] == [
        {
            "id": connection["id"],
            "broker": "alderpoint",
            "brokerName": "Alderpoint Securities",
            "accountId": broker.store.state.grants[0].account_id,
            "status": "active",
        }
    ]


def test_tokens_are_encrypted_at_rest(connection, broker):
    [grant] = broker.store.state.grants

    stored_value = db.session.scalar(select(BrokerConnection.encrypted_tokens))

    assert grant.access_token not in stored_value
    assert grant.refresh_token not in stored_value


def test_state_is_single_use(client):
    url = client.post("/connections", json={"broker": "alderpoint"}).json["authorizationUrl"]
    client.post("/connections/callback", json=submit_consent(url))

    response = client.post("/connections/callback", json=submit_consent(url))

    assert response.json["code"] == "broker_authorization_failed"


def test_state_expires_after_fifteen_minutes(client, clock):
    callback = authorize(client)
    clock.advance(minutes=15)

    assert client.post("/connections/callback", json=callback).status_code == 400


def test_state_of_another_user_is_refused(client, subscriber_client):
    response = subscriber_client.post("/connections/callback", json=authorize(client))

    assert response.json["code"] == "broker_authorization_failed"


def test_code_of_another_authorization_fails_pkce(client):
    callback = {"code": authorize(client)["code"], "state": authorize(client)["state"]}

    assert client.post("/connections/callback", json=callback).status_code == 400


def test_denied_authorization_leaves_no_row_after_cleanup(client, clock):
    url = client.post("/connections", json={"broker": "alderpoint"}).json["authorizationUrl"]
    assert submit_consent(url, "deny")["error"] == "access_denied"
    clock.advance(minutes=15)

    delete_expired_authorizations()

    assert db.session.scalar(select(func.count()).select_from(BrokerAuthorization)) == 0
    assert client.get("/connections").json["items"] == []


def test_callback_reports_a_broker_that_is_down(client, broker):
    callback = authorize(client)
    broker.faults.is_down = True

    response = client.post("/connections/callback", json=callback)

    assert (response.status_code, response.json["code"]) == (503, "broker_unavailable")


def test_fake_broker_keeps_its_state_across_a_restart(order, broker, config, clock):
    assert FakeBroker(config, clock).store.state == broker.store.state
