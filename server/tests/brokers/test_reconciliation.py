from functools import partial
from threading import Event

import pytest
from flask import abort

from dev.fakes.broker.state import OrderTerms
from fourscore.brokers.reconciliation import reconcile_due_orders
from fourscore.core.context import get_settings
from tests.brokers.support import deliver_event, get_order, post_order, reconcile_after
from tests.support import run_concurrently

KEY = "idempotency-key-1"


@pytest.fixture
def unsent_order(client, connection, broker):
    """An order that was placed while the broker was down. The broker is up again."""
    broker.faults.is_down = True
    order = post_order(client, connection, KEY).json
    broker.faults.is_down = False
    return order


def test_retry_after_a_response_timeout_places_one_order(client, connection, broker, monkeypatch):
    monkeypatch.setattr(get_settings().broker, "timeout_seconds", 1)
    release = Event()
    broker.faults.after_accept = release.wait

    first_order = post_order(client, connection, KEY).json
    second_order = post_order(client, connection, KEY).json
    release.set()

    assert (second_order["id"], second_order["state"]) == (first_order["id"], "submitted")
    assert len(broker.orders) == 1


def test_accepted_order_is_not_sent_again_after_an_outage(client, connection, broker, clock):
    def fail_after_accepting():
        broker.faults.is_down = True
        abort(502)

    broker.faults.after_accept = fail_after_accepting
    order = post_order(client, connection).json
    assert order["state"] == "pending"

    broker.faults.is_down = False
    reconcile_after(clock, seconds=60)

    assert get_order(client, order)["state"] == "submitted"
    assert len(broker.orders) == 1


def test_reconciliation_finds_a_lost_fill(client, order, broker, clock):
    broker.ledger.fill_order(broker.orders[0])

    reconcile_after(clock, seconds=60)

    order = get_order(client, order)
    assert (order["state"], order["filledQty"]) == ("filled", "10")


def test_order_is_not_resent_during_its_lease(client, connection, unsent_order, broker, clock):
    reconcile_after(clock, seconds=59)
    post_order(client, connection, KEY)

    assert broker.orders == []


def test_concurrent_workers_resend_an_order_once(app, client, unsent_order, broker, clock):
    def run_worker(app):
        with app.app_context():
            reconcile_due_orders()

    clock.advance(seconds=60)

    run_concurrently([partial(run_worker, app)] * 4)

    assert get_order(client, unsent_order)["state"] == "submitted"
    assert len(broker.orders) == 1


def test_order_is_rejected_rather_than_sent_late(client, unsent_order, broker, clock):
    reconcile_after(clock, seconds=181)

    order = get_order(client, unsent_order)
    assert (order["state"], broker.orders) == ("rejected", [])
    assert "never reached" in order["reason"]


def test_order_stays_pending_while_the_broker_is_down(client, unsent_order, broker, clock):
    broker.faults.is_down = True

    reconcile_after(clock, hours=1)

    assert get_order(client, unsent_order)["state"] == "pending"


def test_late_report_reopens_an_undelivered_order(client, connection, unsent_order, broker, clock):
    reconcile_after(clock, seconds=181)
    terms = OrderTerms(
        client_order_id=unsent_order["id"],
        symbol="AAPL",
        side="buy",
        type="limit",
        qty=10,
        limit_price=150,
    )
    broker.ledger.accept_order(broker.store.state.accounts[connection["accountId"]], terms)

    deliver_event(client, broker.sender.events[-1])

    order = get_order(client, unsent_order)
    assert (order["state"], order["reason"]) == ("submitted", None)


def test_cancelled_pending_order_is_never_sent(client, unsent_order, broker, clock):
    client.post(f"/orders/{unsent_order['id']}/cancel")

    reconcile_after(clock, seconds=60)

    assert (get_order(client, unsent_order)["state"], broker.orders) == ("cancelled", [])


def test_cancel_request_is_repeated_after_an_outage(client, order, broker, clock):
    broker.faults.is_down = True
    assert client.post(f"/orders/{order['id']}/cancel").json["cancelRequestedAt"]

    broker.faults.is_down = False
    reconcile_after(clock, seconds=60)

    assert get_order(client, order)["state"] == "cancelled"


def test_reconciliation_detects_an_expired_connection(client, connection, order, broker, clock):
    broker.expire_authorization(connection["accountId"])

    reconcile_after(clock, seconds=60)

    order = get_order(client, order)
    assert (order["state"], order["connection"]["status"]) == ("submitted", "expired")
