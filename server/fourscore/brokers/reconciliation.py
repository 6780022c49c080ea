"""Polls the broker for open orders: the recovery from lost events, timeouts and crashes."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import contains_eager
from sqlalchemy.orm.exc import ObjectDeletedError

from fourscore.brokers.errors import BrokerUnavailableError
from fourscore.brokers.models import BrokerConnection, ConnectionStatus, Order
from fourscore.brokers.states import OPEN_STATES, OrderState
from fourscore.brokers.submission import ORDER_LEASE, look_up_order, send_cancellation, send_order
from fourscore.brokers.transitions import close_unsent_order
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import ApiError

logger = logging.getLogger(__name__)

RESEND_WINDOW = timedelta(minutes=3)
"""An older order is never sent, because the price that the user reviewed no longer holds."""
UNDELIVERED_REASON = "The order never reached your broker, so nothing was bought or sold."


def reconcile_due_orders() -> None:
    """Check each due order once. An unavailable broker is skipped for the rest of the run."""
    started_at = get_now()
    failed_broker_ids: set[str] = set()
    while order := _claim_next_order(started_at, failed_broker_ids):
        order_id, broker_id = order.id, order.connection.broker
        db.session.commit()
        try:
            _reconcile_order(order)
        except (ApiError, ObjectDeletedError) as error:
            db.session.rollback()
            logger.warning("Order %s was not reconciled: %s", order_id, error)
            if isinstance(error, BrokerUnavailableError):
                failed_broker_ids.add(broker_id)


def _claim_next_order(due_at: datetime, excluded_broker_ids: set[str]) -> Order | None:
    """Lock the next due order and extend its lease. The caller commits."""
    order = db.session.scalar(
        select(Order)
        .join(Order.connection)
        .options(contains_eager(Order.connection))
        .where(
            Order.state.in_(OPEN_STATES),
            Order.next_check_at <= due_at,
            BrokerConnection.status == ConnectionStatus.ACTIVE,
            BrokerConnection.broker.not_in(excluded_broker_ids),
        )
        .order_by(Order.state != OrderState.PENDING, Order.next_check_at)
        .limit(1)
        .with_for_update(of=Order, skip_locked=True)
    )
    if order:
        order.next_check_at = get_now() + ORDER_LEASE
    return order


def _reconcile_order(order: Order) -> None:
    report = look_up_order(order)
    if report:
        if order.cancel_requested_at and order.state in OPEN_STATES:
            send_cancellation(order, report.broker_order_id)
    elif order.state is not OrderState.PENDING:
        logger.error("Order %s is %s, but its broker does not list it", order.id, order.state)
    elif order.cancel_requested_at:
        close_unsent_order(order.id, OrderState.CANCELLED, UNDELIVERED_REASON)
    elif get_now() - order.created_at > RESEND_WINDOW:
        close_unsent_order(order.id, OrderState.REJECTED, UNDELIVERED_REASON)
    else:
        send_order(order)
