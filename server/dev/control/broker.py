"""Makes the fake broker act. An empty `order` or `account` means the newest one."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any

from dev.control.panel import ControlAction, ControlPanel, DevContext
from dev.fakes.broker.state import FakeOrder

ORDER_COLUMNS = {"id", "account_id", "symbol", "side", "type", "qty", "filled_qty", "status"}


def list_orders(context: DevContext) -> list[dict[str, Any]]:
    orders = reversed(context.fakes.broker.orders)
    return [order.model_dump(mode="json", include=ORDER_COLUMNS) for order in orders]


def fill_order(context: DevContext, values: Mapping[str, str]) -> str:
    order = _get_open_order(context, values["order"])
    qty, price = (Decimal(values[name]) if values.get(name) else None for name in ("qty", "price"))
    context.fakes.broker.ledger.fill_order(order, qty, price)
    return f"Order {order.id}: {order.filled_qty} of {order.qty} filled."


def reject_order(context: DevContext, values: Mapping[str, str]) -> str:
    order = _get_open_order(context, values["order"])
    context.fakes.broker.ledger.close_order(order, "rejected", values["reason"])
    return f"Order {order.id} was rejected."


def expire_order(context: DevContext, values: Mapping[str, str]) -> str:
    order = _get_open_order(context, values["order"])
    context.fakes.broker.ledger.close_order(order, "expired")
    return f"Order {order.id} expired."


def expire_connection(context: DevContext, values: Mapping[str, str]) -> str:
    grants = context.fakes.broker.store.state.grants
    account_id = values["account"] or (grants[-1].account_id if grants else "")
    context.fakes.broker.expire_authorization(account_id)
    return f"Account {account_id} now refuses its tokens."


def set_availability(context: DevContext, values: Mapping[str, str]) -> str:
    context.fakes.broker.faults.is_down = {"up": False, "down": True}[values["status"]]
    return f"The brokers are {values['status']}."


def _get_open_order(context: DevContext, order_id: str) -> FakeOrder:
    for order in reversed(context.fakes.broker.orders):
        if order.is_open and order_id in ("", order.id, order.client_order_id):
            return order
    raise LookupError(f"no open order matches id {order_id!r}")


PANEL = ControlPanel(
    "broker",
    "Broker (leave order or account empty for the newest)",
    actions=[
        ControlAction("fill-order", "Fill", {"order": "", "price": ""}, fill_order),
        ControlAction(
            "partly-fill-order", "Partly fill", {"order": "", "qty": "1", "price": ""}, fill_order
        ),
        ControlAction(
            "reject-order",
            "Reject",
            {"order": "", "reason": "Trading in this stock is halted."},
            reject_order,
        ),
        ControlAction("expire-order", "Expire order", {"order": ""}, expire_order),
        ControlAction("expire-connection", "Expire connection", {"account": ""}, expire_connection),
        ControlAction("set-broker-status", "Set up or down", {"status": "down"}, set_availability),
    ],
    list_rows=list_orders,
)
