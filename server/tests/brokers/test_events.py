import json
from dataclasses import replace
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fourscore.brokers.states import OrderProgress, OrderState, merge_progress
from tests.brokers.support import deliver_event, get_order, post_order


def sign_changed_event(broker, broker_id="alderpoint", **changes):
    payload = json.loads(broker.sender.events[-1].body)
    return broker.sender.sign_event(broker_id, {"order": payload["order"] | changes})


def test_fill_delivered_twice_is_counted_once(client, order, broker):
    broker.ledger.fill_order(broker.orders[0], Decimal(4))

    deliver_event(client, broker.sender.events[-1])
    deliver_event(client, broker.sender.events[-1])

    timeline = get_order(client, order)["timeline"]
    assert [(entry["state"], entry["filledQty"]) for entry in timeline] == [
        ("pending", "0"),
        ("submitted", "0"),
        ("partially_filled", "4"),
    ]


def test_submitted_after_filled_stays_filled(client, order, broker):
    broker.ledger.fill_order(broker.orders[0])
    submitted_event, filled_event = broker.sender.events

    deliver_event(client, filled_event)
    deliver_event(client, submitted_event)

    order = get_order(client, order)
    assert (order["state"], order["filledQty"]) == ("filled", "10")


def test_average_price_is_not_rounded_to_cents(client, order, broker):
    broker.ledger.fill_order(broker.orders[0], Decimal(3), Decimal("149.99"))
    broker.ledger.fill_order(broker.orders[0], Decimal(7), Decimal("150.00"))

    deliver_event(client, broker.sender.events[-1])

    assert get_order(client, order)["averageFillPrice"] == "149.997"


def test_rejection_stores_the_reason(client, order, broker):
    broker.ledger.close_order(broker.orders[0], "rejected", "Trading is halted.")

    deliver_event(client, broker.sender.events[-1])

    order = get_order(client, order)
    assert (order["state"], order["reason"]) == ("rejected", "Trading is halted.")


def test_expired_order_is_cancelled_with_a_reason(client, order, broker):
    broker.ledger.close_order(broker.orders[0], "expired")

    deliver_event(client, broker.sender.events[-1])

    order = get_order(client, order)
    assert order["state"] == "cancelled"
    assert "expired" in order["reason"]


def test_event_needs_no_session(anonymous_client, order, broker):
    assert deliver_event(anonymous_client, broker.sender.events[0]).status_code == 204


def test_unsigned_event_is_refused(client, order, broker):
    response = deliver_event(client, replace(broker.sender.events[0], headers={}))

    assert (response.status_code, response.json["code"]) == (401, "invalid_signature")


def test_changed_body_is_refused(client, order, broker):
    event = broker.sender.events[0]

    response = deliver_event(
        client, replace(event, body=event.body.replace(b"accepted", b"expired"))
    )

    assert response.status_code == 401
    assert get_order(client, order) == order


def test_signature_older_than_five_minutes_is_refused(client, order, broker, clock):
    clock.advance(seconds=301)

    assert deliver_event(client, broker.sender.events[0]).status_code == 401


def test_another_broker_cannot_move_the_order(client, order, broker):
    deliver_event(client, sign_changed_event(broker, "brightwick", status="cancelled"))

    assert get_order(client, order) == order


@pytest.mark.parametrize(
    "changes",
    [
        {"status": "partially_filled", "filled_qty": "11", "average_fill_price": "150"},
        {"status": "filled", "filled_qty": "9", "average_fill_price": "150"},
        {"status": "filled", "filled_qty": "10"},
        {"status": "cancelled", "id": "ANOTHER"},
    ],
)
def test_inconsistent_event_is_refused(client, order, broker, changes):
    response = deliver_event(client, sign_changed_event(broker, **changes))

    assert response.status_code == 422
    assert get_order(client, order) == order


def test_fill_overrides_a_cancellation():
    filled = OrderProgress(OrderState.FILLED, Decimal(10), Decimal(150))

    assert merge_progress(OrderProgress(OrderState.CANCELLED), filled) == filled


@given(
    fills=st.lists(st.tuples(st.integers(1, 3), st.integers(90, 100)), max_size=3),
    last_status=st.sampled_from([None, "filled", "cancelled", "expired", "rejected"]),
    data=st.data(),
)
def test_any_order_and_repetition_of_events_ends_in_the_brokers_state(
    client, connection, broker, fills, last_status, data
):
    broker.sender.events.clear()
    broker.store.state.accounts[connection["accountId"]].cash += 1500
    order = post_order(client, connection).json
    expected = broker.orders[-1]
    for qty, price in fills:
        broker.ledger.fill_order(expected, Decimal(qty), Decimal(price))
    if last_status == "filled":
        broker.ledger.fill_order(expected)
    elif last_status:
        broker.ledger.close_order(expected, last_status, "A reason.")
    repeats = data.draw(st.lists(st.sampled_from(list(broker.sender.events)), max_size=4))

    for event in data.draw(st.permutations(broker.sender.events + repeats)):
        deliver_event(client, event)

    order = get_order(client, order)
    renamed_states = {"accepted": "submitted", "expired": "cancelled"}
    assert order["state"] == renamed_states.get(expected.status, expected.status)
    assert Decimal(order["filledQty"]) == expected.filled_qty
    assert Decimal(order["averageFillPrice"] or 0) == (expected.average_fill_price or 0)
    assert order["reason"] == expected.reason
