"""The only code that changes an order's state."""

from uuid import UUID

from sqlalchemy import select

from fourscore.brokers.adapter import OrderReport
from fourscore.brokers.models import Order, OrderTransition
from fourscore.brokers.states import OrderProgress, OrderState, merge_progress
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import InvalidInputError
from fourscore.core.live import publish_change


def apply_report(broker_id: str, report: OrderReport) -> None:
    """Ignore a report about an order that is unknown or that belongs to another broker."""
    order = _lock_order(report.client_order_id)
    if order is None or order.connection.broker != broker_id:
        db.session.rollback()
        return
    _validate_report(order, report)
    # Before its first report the broker has not confirmed the stored state, so the report wins
    # even over an order that `close_unsent_order` closed.
    current = _get_progress(order) if order.broker_order_id else OrderProgress(OrderState.PENDING)
    order.broker_order_id = report.broker_order_id
    _save_progress(order, merge_progress(current, report.progress))


def close_unsent_order(order_id: UUID, state: OrderState, reason: str | None) -> None:
    """Close an order that the broker does not have, unless a report arrived meanwhile."""
    order = _lock_order(order_id)
    if order is None or order.broker_order_id:
        db.session.rollback()
        return
    _save_progress(order, merge_progress(_get_progress(order), OrderProgress(state, reason=reason)))


def add_transition(order_id: UUID, progress: OrderProgress) -> None:
    db.session.add(
        OrderTransition(
            order_id=order_id,
            state=progress.state,
            filled_qty=progress.filled_qty,
            average_fill_price=progress.average_fill_price,
            recorded_at=get_now(),
        )
    )


def _lock_order(order_id: UUID) -> Order | None:
    return db.session.scalar(
        select(Order)
        .where(Order.id == order_id)
        .with_for_update(of=Order)
        .execution_options(populate_existing=True)
    )


def _validate_report(order: Order, report: OrderReport) -> None:
    if order.broker_order_id not in (None, report.broker_order_id):
        raise InvalidInputError(
            f"order {order.id} has broker order id {order.broker_order_id!r}, "
            f"got {report.broker_order_id!r}"
        )
    filled_qty = report.progress.filled_qty
    is_filled = report.progress.state is OrderState.FILLED
    if filled_qty > order.qty or (is_filled and filled_qty != order.qty):
        raise InvalidInputError(
            f"order {order.id} has qty {order.qty}, "
            f"got filled_qty {filled_qty} in state {report.progress.state}"
        )


def _get_progress(order: Order) -> OrderProgress:
    return OrderProgress(order.state, order.filled_qty, order.average_fill_price, order.reason)


def _save_progress(order: Order, progress: OrderProgress) -> None:
    if progress == _get_progress(order):
        db.session.commit()
        return
    user_id, has_new_fill = order.user_id, progress.filled_qty > order.filled_qty
    order.state = progress.state
    order.filled_qty = progress.filled_qty
    order.average_fill_price = progress.average_fill_price
    order.reason = progress.reason
    add_transition(order.id, progress)
    db.session.commit()
    publish_change("orders", user_id=user_id)
    if has_new_fill:
        publish_change("connections", user_id=user_id)
