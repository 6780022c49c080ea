"""What a user does with live orders: place, read and cancel."""

import logging
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from fourscore.accounts.sessions import CurrentUser
from fourscore.brokers.catalog import require_availability
from fourscore.brokers.connections import build_connection_item, get_connection
from fourscore.brokers.credentials import require_active
from fourscore.brokers.errors import BrokerUnavailableError, OrderNotOpenError
from fourscore.brokers.models import Order
from fourscore.brokers.schemas import OrderDetail, OrderItem, OrderPage, OrderQuery, OrderRequest
from fourscore.brokers.states import CLOSED_STATES, OPEN_STATES, OrderProgress, OrderState
from fourscore.brokers.submission import ORDER_LEASE, send_cancellation, send_order
from fourscore.brokers.transitions import add_transition
from fourscore.companies.lookup import get_company
from fourscore.companies.trading import IdempotencyKeyReusedError, get_tradable_company
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import NotFoundError
from fourscore.core.live import publish_change
from fourscore.core.paging import BIG_INTEGER_CURSOR, decode_cursor, split_page

logger = logging.getLogger(__name__)

REQUEST_FIELD_NAMES = {"connection_id", "side", "type", "qty", "limit_price"}


def place_order(user: CurrentUser, idempotency_key: str, request: OrderRequest) -> OrderDetail:
    """Save the order, then send it. A repeated `idempotency_key` returns the saved order."""
    statement = select(Order).where(
        Order.user_id == user.id, Order.idempotency_key == idempotency_key
    )
    # A repeat skips the checks of a new order: it must find its order even if they now fail.
    is_new = db.session.scalar(statement) is None and _save_order(user, idempotency_key, request)
    order = db.session.scalars(statement).one()
    if is_new:
        send_order(order)
        _forward_cancellation(order)
    else:
        _require_same_request(order, request)
    return _build_detail(order)


def get_order(user_id: UUID, order_id: UUID) -> OrderDetail:
    return _build_detail(_get_user_order(user_id, order_id))


def list_orders(user_id: UUID, query: OrderQuery) -> OrderPage:
    statement = select(Order).where(Order.user_id == user_id)
    if query.status != "all":
        states = OPEN_STATES if query.status == "open" else CLOSED_STATES
        statement = statement.where(Order.state.in_(states))
    if query.cursor:
        statement = statement.where(
            Order.sequence_number < decode_cursor(query.cursor, BIG_INTEGER_CURSOR)
        )
    rows = db.session.scalars(
        statement.order_by(Order.sequence_number.desc()).limit(query.limit + 1)
    ).all()
    orders, next_cursor = split_page(rows, query.limit, lambda order: order.sequence_number)
    items = [OrderItem.model_validate(_get_item_values(order)) for order in orders]
    return OrderPage(items=items, next_cursor=next_cursor)


def cancel_order(user_id: UUID, order_id: UUID) -> OrderDetail:
    """Record the request and pass it on. Reconciliation repeats it until the order closes."""
    order = _get_user_order(user_id, order_id)
    if order.state not in OPEN_STATES:
        raise OrderNotOpenError(f"order {order_id} is {order.state} and cannot be cancelled")
    require_active(order.connection)
    order.cancel_requested_at = order.cancel_requested_at or get_now()
    db.session.commit()
    publish_change("orders", user_id=user_id)
    _forward_cancellation(order)
    return _build_detail(order)


def _forward_cancellation(order: Order) -> None:
    """Send a requested cancellation, once the broker has given the open order an id."""
    if order.cancel_requested_at and order.broker_order_id and order.state in OPEN_STATES:
        try:
            send_cancellation(order, order.broker_order_id)
        except BrokerUnavailableError as error:
            logger.warning("Cancellation of order %s will be retried: %s", order.id, error.message)


def _save_order(user: CurrentUser, idempotency_key: str, request: OrderRequest) -> bool:
    """Commit a pending order, leased to the caller. Return False if a concurrent request did."""
    connection = get_connection(user.id, request.connection_id)
    require_availability(connection.broker, user.country)
    require_active(connection)
    company, _ = get_tradable_company(request.ticker)
    order_id = db.session.scalar(
        insert(Order)
        .values(
            **request.model_dump(include=REQUEST_FIELD_NAMES),
            user_id=user.id,
            idempotency_key=idempotency_key,
            company_id=company.id,
            state=OrderState.PENDING,
            next_check_at=get_now() + ORDER_LEASE,
            created_at=get_now(),
        )
        .on_conflict_do_nothing(index_elements=[Order.user_id, Order.idempotency_key])
        .returning(Order.id)
    )
    if order_id is None:
        return False
    add_transition(order_id, OrderProgress(OrderState.PENDING))
    db.session.commit()
    publish_change("orders", user_id=user.id)
    return True


def _require_same_request(order: Order, request: OrderRequest) -> None:
    if order.company_id != get_company(request.ticker).id or any(
        getattr(order, name) != getattr(request, name) for name in REQUEST_FIELD_NAMES
    ):
        raise IdempotencyKeyReusedError("Idempotency-Key was already used for a different order")


def _get_user_order(user_id: UUID, order_id: UUID) -> Order:
    order = db.session.get(Order, order_id)
    if order is None or order.user_id != user_id:
        raise NotFoundError(f"no order has id {order_id}")
    return order


def _get_item_values(order: Order) -> dict[str, Any]:
    derived = {
        "ticker": order.company.ticker,
        "connection": build_connection_item(order.connection),
    }
    stored = {name: getattr(order, name) for name in OrderItem.model_fields if name not in derived}
    return stored | derived


def _build_detail(order: Order) -> OrderDetail:
    return OrderDetail.model_validate(_get_item_values(order) | {"timeline": order.transitions})
