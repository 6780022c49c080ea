from decimal import Decimal
from functools import partial

import pytest

from fourscore.core.database import db
from tests.brokers.support import build_order_body, deliver_event, get_order, post_order
from tests.support import (
    TEST_SESSION,
    create_client,
    record_queries,
    run_concurrently,
    wait_until,
)

KEY = "idempotency-key-1"


def test_limit_order_reaches_submitted(order, broker):
    assert order["brokerOrderId"] == broker.orders[0].id
    assert [entry["state"] for entry in order["timeline"]] == ["pending", "submitted"]


def test_broker_receives_the_exact_quantity_and_price(client, connection, broker):
    post_order(client, connection, qty="2.5001", limitPrice="0.6013")

    [received] = broker.orders
    assert (received.qty, received.limit_price) == (Decimal("2.5001"), Decimal("0.6013"))


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"limitPrice": None}, "limitPrice"),
        ({"limitPrice": "0"}, "limitPrice"),
        ({"limitPrice": "11.055"}, "limitPrice"),
        ({"limitPrice": "0.60135"}, "limitPrice"),
        ({"type": "market"}, "limitPrice"),
        ({"qty": "0"}, "qty"),
        ({"qty": "1.00001"}, "qty"),
        ({"qty": 1.5}, "qty"),
        ({"confirmed": False}, "confirmed"),
    ],
)
def test_invalid_order_is_refused_before_the_broker(client, connection, broker, overrides, field):
    response = post_order(client, connection, **overrides)

    assert (response.status_code, list(response.json["details"])) == (422, [field])
    assert broker.orders == []


def test_order_requires_an_idempotency_key(client, connection):
    assert client.post("/orders", json=build_order_body(connection)).status_code == 422


def test_delisted_company_cannot_be_ordered(client, connection, apple):
    apple.delisted_on = TEST_SESSION
    db.session.commit()

    assert post_order(client, connection).json["code"] == "company_not_tradable"


def test_refused_order_is_rejected_with_the_reason(client, connection):
    order = post_order(client, connection, qty="1000").json

    assert order["state"] == "rejected"
    assert order["reason"] == "Not enough buying power for this order."


def test_concurrent_requests_with_one_key_place_one_order(app, user, connection, broker):
    clients = [create_client(app, user) for _ in range(4)]

    responses = run_concurrently([partial(post_order, item, connection, KEY) for item in clients])

    assert len({response.json["id"] for response in responses}) == 1
    assert len(broker.orders) == 1


def test_key_cannot_be_reused_for_a_different_order(client, connection):
    post_order(client, connection, KEY)

    assert post_order(client, connection, KEY, qty="11").json["code"] == "idempotency_key_reused"


def test_repeated_key_returns_its_order_after_an_unlink(client, connection):
    order = post_order(client, connection, KEY).json
    client.delete(f"/connections/{connection['id']}")

    assert post_order(client, connection, KEY).json["id"] == order["id"]


def test_submission_holds_no_database_connection(client, connection, broker):
    db.session.rollback()
    pool, checked_out_counts = db.engine.pool, []
    broker.faults.before_accept = lambda: checked_out_counts.append(pool.checkedout())

    post_order(client, connection)

    assert checked_out_counts == [0]


def test_market_order_fills_at_the_last_price(client, connection, broker):
    broker.ledger.auto_fill_delay_seconds = 0
    order = post_order(client, connection, type="market", limitPrice=None).json
    wait_until(lambda: len(broker.sender.events) == 2)

    deliver_event(client, broker.sender.events[-1])

    order = get_order(client, order)
    assert (order["state"], order["averageFillPrice"]) == ("filled", "150.00")


def test_cancel_keeps_a_partial_fill(client, order, broker):
    broker.ledger.fill_order(broker.orders[0], Decimal(4))

    cancelled = client.post(f"/orders/{order['id']}/cancel").json

    assert (cancelled["state"], cancelled["filledQty"]) == ("cancelled", "4")


def test_order_can_fill_after_a_cancel_request(client, order, broker):
    broker.faults.defers_cancellations = True
    assert client.post(f"/orders/{order['id']}/cancel").json["state"] == "submitted"

    broker.ledger.fill_order(broker.orders[0])
    deliver_event(client, broker.sender.events[-1])

    assert get_order(client, order)["state"] == "filled"


def test_closed_order_cannot_be_cancelled(client, order):
    client.post(f"/orders/{order['id']}/cancel")

    assert client.post(f"/orders/{order['id']}/cancel").json["code"] == "order_not_open"


def test_history_pages_from_newest_to_oldest(client, connection):
    for qty in "123":
        post_order(client, connection, qty=qty)

    first_page = client.get("/orders?limit=2").json
    last_page = client.get("/orders", query_string={"cursor": first_page["nextCursor"]}).json

    assert [item["qty"] for item in first_page["items"] + last_page["items"]] == ["3", "2", "1"]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("status", "expected_state"), [("open", "submitted"), ("closed", "rejected")]
)
def test_history_filters_by_status(client, connection, order, status, expected_state):
    post_order(client, connection, qty="1000")

    items = client.get(f"/orders?status={status}").json["items"]

    assert [item["state"] for item in items] == [expected_state]


def test_history_query_count_is_fixed(client, connection, order):
    post_order(client, connection)

    with record_queries() as statements:
        client.get("/orders")

    assert len(statements) == 2


def test_cancel_during_submission_is_sent_once_the_broker_accepts(
    app, user, client, connection, broker
):
    other_client = create_client(app, user)

    def cancel_pending_order():
        [pending_order] = other_client.get("/orders").json["items"]
        other_client.post(f"/orders/{pending_order['id']}/cancel")

    broker.faults.before_accept = lambda: run_concurrently([cancel_pending_order])

    assert post_order(client, connection).json["state"] == "cancelled"
