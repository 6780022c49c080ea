"""Drives the API and the fake broker's consent page as the app does."""

from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

import requests

from fourscore.brokers.reconciliation import reconcile_due_orders
from fourscore.core.database import db


def submit_consent(authorization_url, decision="allow"):
    """Return the query parameters of the broker's redirect."""
    response = requests.post(
        authorization_url, data={"decision": decision}, allow_redirects=False, timeout=10
    )
    return dict(parse_qsl(urlsplit(response.headers["Location"]).query))


def authorize(client, broker_id="alderpoint"):
    response = client.post("/connections", json={"broker": broker_id})
    return submit_consent(response.json["authorizationUrl"])


def link_broker(client, broker_id="alderpoint"):
    return client.post("/connections/callback", json=authorize(client, broker_id)).json


def build_order_body(connection, **overrides):
    return {
        "connectionId": connection["id"],
        "ticker": "AAPL",
        "side": "buy",
        "type": "limit",
        "qty": "10",
        "limitPrice": "150",
        "confirmed": True,
        **overrides,
    }


def post_order(client, connection, idempotency_key=None, **overrides):
    headers = {"Idempotency-Key": idempotency_key or uuid4().hex}
    return client.post("/orders", json=build_order_body(connection, **overrides), headers=headers)


def get_order(client, order):
    return client.get(f"/orders/{order['id']}").json


def deliver_event(client, event):
    return client.post(event.path, data=event.body, headers=event.headers)


def reconcile_after(clock, **duration):
    clock.advance(**duration)
    reconcile_due_orders()
    db.session.rollback()
