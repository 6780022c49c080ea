from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from fourscore.brokers.adapter import OrderType
from fourscore.brokers.models import ConnectionStatus
from fourscore.brokers.states import OrderState
from fourscore.companies.currency import ConvertedTotal
from fourscore.companies.schemas import CompanySummary
from fourscore.companies.trading import TradeSide
from fourscore.core.paging import Page, PageQuery
from fourscore.core.schemas import (
    DecimalString,
    Money,
    PositiveDecimalInput,
    RequestSchema,
    ResponseSchema,
)

CENT = Decimal("0.01")


class BrokerQuery(RequestSchema):
    country: str | None = Field(default=None, pattern=r"^[A-Za-z]{2}$")
    """Accepted and ignored: the profile's country decides."""


class BrokerItem(ResponseSchema):
    id: str
    name: str
    description: str


class BrokerList(ResponseSchema):
    items: list[BrokerItem]
    country: str


class ConnectionRequest(RequestSchema):
    broker: str = Field(min_length=1, max_length=40)


class ConnectionAuthorization(ResponseSchema):
    authorization_url: str
    redirect_uri: str


class ConnectionCallback(RequestSchema):
    code: str = Field(pattern=r"^[ -~]{1,2048}$")
    state: str = Field(pattern=r"^[ -~]{1,200}$")


class ConnectionItem(ResponseSchema):
    id: UUID
    broker: str
    broker_name: str
    account_id: str
    status: ConnectionStatus


class ConnectionList(ResponseSchema):
    items: list[ConnectionItem]


class LivePosition(ResponseSchema):
    ticker: str
    company: CompanySummary | None
    """Null for a holding that the market feed does not cover."""
    qty: DecimalString
    average_cost: Money
    market_value: Money
    gain: Money
    gain_pct: float | None


class LiveAccount(ResponseSchema):
    cash: Money
    buying_power: Money
    total_value: Money
    converted_total: ConvertedTotal | None
    positions: list[LivePosition]
    as_of: datetime


class OrderRequest(RequestSchema):
    connection_id: UUID
    ticker: str = Field(min_length=1, max_length=16)
    side: TradeSide
    type: OrderType
    qty: PositiveDecimalInput
    limit_price: PositiveDecimalInput | None = Field(default=None, validate_default=True)
    confirmed: Literal[True]

    @field_validator("limit_price")
    @classmethod
    def validate_limit_price(cls, price: Decimal | None, info: ValidationInfo) -> Decimal | None:
        if (info.data.get("type") is OrderType.LIMIT) != (price is not None):
            raise ValueError("must be given when type is 'limit', and only then")
        if price is not None and price >= 1 and price % CENT:
            raise ValueError(f"must be a multiple of {CENT} when it is at least 1, got {price}")
        return price


class OrderQuery(PageQuery):
    status: Literal["all", "open", "closed"] = "all"


class OrderItem(ResponseSchema):
    id: UUID
    connection_id: UUID
    connection: ConnectionItem
    ticker: str
    company: CompanySummary
    side: TradeSide
    type: OrderType
    qty: DecimalString
    limit_price: Money | None
    state: OrderState
    filled_qty: DecimalString
    average_fill_price: Money | None
    broker_order_id: str | None
    reason: str | None
    cancel_requested_at: datetime | None
    created_at: datetime


class OrderTimelineEntry(ResponseSchema):
    state: OrderState
    filled_qty: DecimalString
    average_fill_price: Money | None
    recorded_at: datetime


class OrderDetail(OrderItem):
    timeline: list[OrderTimelineEntry]


class OrderPage(Page):
    items: list[OrderItem]
