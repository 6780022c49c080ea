"""The response and event bodies of the HTTP broker protocol."""

from decimal import Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, model_validator

from fourscore.brokers.adapter import OrderReport
from fourscore.brokers.states import OrderProgress, OrderState
from fourscore.core.schemas import NO_NUL

EXPIRED_ORDER_REASON = "The order expired before it was completely filled."

STATE_BY_STATUS = {
    "accepted": OrderState.SUBMITTED,
    "partially_filled": OrderState.PARTIALLY_FILLED,
    "filled": OrderState.FILLED,
    "cancelled": OrderState.CANCELLED,
    "expired": OrderState.CANCELLED,
    "rejected": OrderState.REJECTED,
}

Text = Annotated[str, NO_NUL]


class Message(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)


class TokenMessage(Message):
    access_token: str = Field(min_length=1)
    refresh_token: str | None = None


class ErrorMessage(Message):
    error: str
    error_description: Text | None = None


class OrderMessage(Message):
    id: Text
    client_order_id: UUID
    status: Literal["accepted", "partially_filled", "filled", "cancelled", "expired", "rejected"]
    filled_qty: Decimal = Field(ge=0)
    average_fill_price: Decimal | None = Field(default=None, gt=0)
    reason: Text | None = None

    @model_validator(mode="after")
    def validate_fill(self) -> Self:
        if self.filled_qty > 0 and self.average_fill_price is None:
            raise ValueError("average_fill_price is required when filled_qty is greater than 0")
        return self

    def to_report(self) -> OrderReport:
        reason = self.reason or (EXPIRED_ORDER_REASON if self.status == "expired" else None)
        progress = OrderProgress(
            STATE_BY_STATUS[self.status], self.filled_qty, self.average_fill_price, reason
        )
        return OrderReport(self.client_order_id, self.id, progress)


class OrderListMessage(Message):
    orders: list[OrderMessage]


class EventMessage(Message):
    order: OrderMessage | None = None
