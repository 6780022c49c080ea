from decimal import Decimal
from functools import partial

import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr, ValidationError
from sqlalchemy import select

from fourscore.brokers.models import BrokerRevocation
from fourscore.brokers.revocation import send_due_revocations
from fourscore.companies.market_models import FxRate
from fourscore.core.context import get_settings
from fourscore.core.database import db
from fourscore.settings.brokers import BrokerSettings
from tests.brokers.support import get_order, link_broker, post_order
from tests.factories import FeedStateFactory
from tests.support import TEST_SESSION, create_client, run_concurrently


def get_account(client, connection):
    return client.get(f"/connections/{connection['id']}/account")


def list_statuses(client):
    return [connection["status"] for connection in client.get("/connections").json["items"]]


def test_account_reflects_a_fill(client, connection, broker):
    post_order(client, connection, limitPrice="120")
    broker.ledger.fill_order(broker.orders[0])

    account = get_account(client, connection).json

    [position] = [item for item in account["positions"] if item["ticker"] == "AAPL"]
    assert account["cash"] == "23800.00"
    # 1,500 of AAPL, and 102.5 opening shares at the fake's default price of 100.
    assert account["totalValue"] == "35550.00"
    assert (position["qty"], position["gain"], position["gainPct"]) == ("10", "300.00", 25)


def test_total_is_converted_to_the_display_currency(client, user, connection):
    user.currency = "EUR"
    db.session.add(FxRate(currency="EUR", date=TEST_SESSION, units_per_usd=Decimal("0.8")))
    FeedStateFactory()

    account = get_account(client, connection).json

    assert (account["totalValue"], account["convertedTotal"]["amount"]) == ("35250.00", "28200.00")


def test_holding_outside_the_feed_is_listed_without_a_company(client, connection):
    position = get_account(client, connection).json["positions"][0]

    assert (position["ticker"], position["company"]) == ("KO", None)


def test_broker_outage_does_not_expire_the_connection(client, connection, broker):
    broker.faults.is_down = True

    response = get_account(client, connection)

    assert (response.status_code, response.json["code"]) == (503, "broker_unavailable")
    assert list_statuses(client) == ["active"]


def test_concurrent_calls_share_one_token_refresh(app, user, connection, broker):
    clients = [create_client(app, user) for _ in range(4)]
    broker.expire_access_tokens()

    responses = run_concurrently([partial(get_account, client, connection) for client in clients])

    assert [response.status_code for response in responses] == [200] * 4


def test_refused_access_token_without_a_refresh_token_expires_the_connection(client, broker):
    connection = link_broker(client, "copperline")
    broker.expire_access_tokens()

    assert get_account(client, connection).json["code"] == "broker_connection_expired"


def test_expired_connection_blocks_the_order_and_keeps_the_session(client, connection, broker):
    broker.expire_authorization(connection["accountId"])

    response = post_order(client, connection)

    assert (response.status_code, response.json["code"]) == (401, "broker_connection_expired")
    assert list_statuses(client) == ["expired"]
    assert broker.orders == []
    assert client.get("/orders?status=open").json["items"] == []


def test_relinking_reactivates_the_same_connection(client, connection, broker):
    broker.expire_authorization(connection["accountId"])
    get_account(client, connection)

    assert link_broker(client) == connection
    assert post_order(client, connection).json["state"] == "submitted"


def test_unlinking_revokes_the_tokens_and_keeps_the_orders(client, connection, order, broker):
    client.delete(f"/connections/{connection['id']}")

    assert broker.store.state.grants == []
    assert list_statuses(client) == []
    assert get_order(client, order)["connection"]["status"] == "revoked"


def test_unlinked_connection_blocks_orders(client, connection):
    client.delete(f"/connections/{connection['id']}")

    assert post_order(client, connection).json["code"] == "broker_connection_expired"


def test_account_deletion_retries_the_revocation_until_the_broker_is_up(
    client, order, broker, clock
):
    broker.faults.is_down = True
    assert client.delete("/me").status_code == 204
    send_due_revocations()
    assert len(broker.store.state.grants) == 1

    broker.faults.is_down = False
    clock.advance(minutes=1)
    send_due_revocations()

    assert broker.store.state.grants == []
    assert db.session.scalars(select(BrokerRevocation)).all() == []


def test_queued_revocation_names_neither_the_user_nor_the_account(client, user, connection, broker):
    identifiers = [str(user.id), user.auth_subject, connection["id"], connection["accountId"]]
    broker.faults.is_down = True

    client.delete("/me")

    row = db.session.execute(select(BrokerRevocation.__table__)).one()
    assert [identifier for identifier in identifiers if identifier in str(row)] == []


def test_previous_token_key_still_decrypts(client, connection, monkeypatch):
    settings = get_settings().broker
    new_key = SecretStr(Fernet.generate_key().decode())
    monkeypatch.setattr(settings, "token_keys", [new_key, *settings.token_keys])

    assert get_account(client, connection).status_code == 200


def test_catalog_requires_a_token_key(app):
    with pytest.raises(ValidationError, match="BROKER_TOKEN_KEYS"):
        BrokerSettings(catalog=get_settings().broker.catalog)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/connections/{connectionId}/account"),
        ("DELETE", "/connections/{connectionId}"),
        ("GET", "/orders/{id}"),
        ("POST", "/orders/{id}/cancel"),
    ],
)
def test_another_user_gets_not_found(client, subscriber_client, order, method, path):
    response = subscriber_client.open(path.format(**order), method=method)

    assert response.status_code == 404
    assert get_order(client, order) == order


def test_another_user_cannot_order_on_the_connection(subscriber_client, connection, broker):
    assert post_order(subscriber_client, connection).status_code == 404
    assert broker.orders == []


@pytest.mark.parametrize("path", ["/connections", "/orders"])
def test_another_user_lists_nothing(subscriber_client, order, path):
    assert subscriber_client.get(path).json["items"] == []


def test_account_deletion_revokes_the_tokens_of_an_earlier_link(client, connection, broker):
    link_broker(client)

    client.delete("/me")
    send_due_revocations()

    assert broker.store.state.grants == []
