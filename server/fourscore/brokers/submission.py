"""The broker calls of a saved order: send, look up and cancel.

Not every broker deduplicates client order ids. So only the holder of an order's lease sends it,
and every holder after the first looks the order up before sending.
"""

import logging
from contextlib import suppress
from datetime import timedelta

from fourscore.brokers.adapter import OrderInstruction, OrderReport
from fourscore.brokers.credentials import call_broker
from fourscore.brokers.errors import (
    BrokerConnectionExpiredError,
    BrokerUnavailableError,
    OrderRefusedError,
)
from fourscore.brokers.models import Order
from fourscore.brokers.states import OrderState
from fourscore.brokers.transitions import apply_report, close_unsent_order
from fourscore.core.database import db

logger = logging.getLogger(__name__)

ORDER_LEASE = timedelta(seconds=60)
EXPIRED_CONNECTION_REASON = "Your broker link had expired, so the order was not placed."


def send_order(order: Order) -> None:
    """Send an order that the broker does not have. The caller holds the lease.

    When the outcome is unknown the order stays pending, and reconciliation resolves it.
    """
    order_id, broker_id = order.id, order.connection.broker
    instruction = OrderInstruction(
        order.id, order.company.ticker, order.side, order.type, order.qty, order.limit_price
    )
    try:
        report = call_broker(
            order.connection_id, lambda adapter, token: adapter.submit_order(token, instruction)
        )
    except OrderRefusedError as error:
        close_unsent_order(order_id, OrderState.REJECTED, str(error))
    except BrokerConnectionExpiredError:
        close_unsent_order(order_id, OrderState.REJECTED, EXPIRED_CONNECTION_REASON)
        raise
    except BrokerUnavailableError as error:
        db.session.rollback()
        logger.warning("Order %s is unconfirmed: %s", order_id, error.message)
        with suppress(BrokerUnavailableError, BrokerConnectionExpiredError):
            look_up_order(order)
    else:
        apply_report(broker_id, report)


def look_up_order(order: Order) -> OrderReport | None:
    """Apply the broker's view of the order. Return None when the broker does not have it."""
    order_id, broker_id = order.id, order.connection.broker
    report = call_broker(
        order.connection_id, lambda adapter, token: adapter.find_order(token, order_id)
    )
    if report:
        apply_report(broker_id, report)
    return report


def send_cancellation(order: Order, broker_order_id: str) -> None:
    broker_id = order.connection.broker
    report = call_broker(
        order.connection_id,
        lambda adapter, token: adapter.request_cancellation(token, broker_order_id),
    )
    apply_report(broker_id, report)
