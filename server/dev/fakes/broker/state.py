"""The fake broker's records. They are stored as JSON, so that they survive a restart."""

from collections.abc import Iterator
from contextlib import contextmanager
from decimal import Decimal
from pathlib import Path
from threading import RLock
from typing import Literal

from pydantic import BaseModel, Field


class Holding(BaseModel):
    qty: Decimal = Decimal(0)
    average_cost: Decimal = Decimal(0)


class Account(BaseModel):
    id: str
    broker_id: str
    cash: Decimal
    holdings: dict[str, Holding]


class AuthorizationCode(BaseModel):
    account_id: str
    code_challenge: str


class Grant(BaseModel):
    account_id: str
    access_token: str | None
    refresh_token: str | None


class OrderTerms(BaseModel):
    client_order_id: str
    symbol: str
    side: Literal["buy", "sell"]
    type: Literal["market", "limit"]
    qty: Decimal = Field(gt=0)
    limit_price: Decimal | None = Field(gt=0)


class FakeOrder(OrderTerms):
    id: str
    account_id: str
    status: str = "accepted"
    filled_qty: Decimal = Decimal(0)
    filled_amount: Decimal = Decimal(0)
    average_fill_price: Decimal | None = None
    reason: str | None = None

    @property
    def is_open(self) -> bool:
        return self.status in ("accepted", "partially_filled")

    @property
    def remaining_qty(self) -> Decimal:
        return self.qty - self.filled_qty


class BrokerState(BaseModel):
    accounts: dict[str, Account] = {}
    codes: dict[str, AuthorizationCode] = {}
    grants: list[Grant] = []
    orders: list[FakeOrder] = []


class StateStore:
    def __init__(self, path: Path) -> None:
        self._path = path
        self._lock = RLock()
        self.state = (
            BrokerState.model_validate_json(path.read_bytes()) if path.exists() else BrokerState()
        )

    @contextmanager
    def edit(self) -> Iterator[BrokerState]:
        with self._lock:
            yield self.state
            temporary_path = self._path.with_suffix(".tmp")
            temporary_path.write_text(self.state.model_dump_json())
            temporary_path.replace(self._path)
