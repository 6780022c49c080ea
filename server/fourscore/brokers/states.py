"""The order state machine. It has no database access."""

from dataclasses import dataclass, replace
from decimal import Decimal
from enum import StrEnum


class OrderState(StrEnum):
    PENDING = "pending"
    SUBMITTED = "submitted"
    PARTIALLY_FILLED = "partially_filled"
    FILLED = "filled"
    CANCELLED = "cancelled"
    REJECTED = "rejected"


OPEN_STATES = (OrderState.PENDING, OrderState.SUBMITTED, OrderState.PARTIALLY_FILLED)
CLOSED_STATES = (OrderState.FILLED, OrderState.CANCELLED, OrderState.REJECTED)

TRANSITIONS: dict[OrderState, set[OrderState]] = {
    OrderState.PENDING: {OrderState.SUBMITTED, OrderState.PARTIALLY_FILLED, *CLOSED_STATES},
    OrderState.SUBMITTED: {OrderState.PARTIALLY_FILLED, *CLOSED_STATES},
    OrderState.PARTIALLY_FILLED: set(CLOSED_STATES),
    # An execution that the broker reports late still moved money.
    OrderState.CANCELLED: {OrderState.FILLED},
    OrderState.REJECTED: {OrderState.FILLED},
    OrderState.FILLED: set(),
}


@dataclass(frozen=True)
class OrderProgress:
    """`filled_qty` and `average_fill_price` are cumulative, so a repeated report adds nothing."""

    state: OrderState
    filled_qty: Decimal = Decimal(0)
    average_fill_price: Decimal | None = None
    reason: str | None = None


def merge_progress(current: OrderProgress, reported: OrderProgress) -> OrderProgress:
    """Return `current` advanced by `reported`. An outdated report changes nothing."""
    merged = current
    if reported.state in TRANSITIONS[current.state]:
        merged = replace(merged, state=reported.state, reason=reported.reason)
    if reported.filled_qty > current.filled_qty:
        merged = replace(
            merged, filled_qty=reported.filled_qty, average_fill_price=reported.average_fill_price
        )
    return merged
