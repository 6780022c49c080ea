"""The interface between Fourscore and one broker's API."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from fourscore.brokers.states import OrderProgress
from fourscore.companies.trading import TradeSide

REDIRECT_URI = "fourscore://broker-callback"


class OrderType(StrEnum):
    MARKET = "market"
    LIMIT = "limit"


@dataclass(frozen=True)
class Tokens:
    access_token: str = field(repr=False)
    refresh_token: str | None = field(default=None, repr=False)


@dataclass(frozen=True)
class BrokerPosition:
    symbol: str
    qty: Decimal
    average_cost: Decimal
    market_value: Decimal


@dataclass(frozen=True)
class BrokerAccount:
    id: str
    cash: Decimal
    buying_power: Decimal
    positions: list[BrokerPosition]


@dataclass(frozen=True)
class OrderInstruction:
    client_order_id: UUID
    symbol: str
    side: TradeSide
    type: OrderType
    qty: Decimal
    limit_price: Decimal | None


@dataclass(frozen=True)
class OrderReport:
    """An order as the broker has it."""

    client_order_id: UUID
    broker_order_id: str
    progress: OrderProgress


class BrokerAdapter(Protocol):
    """A method that calls the broker raises CredentialRefusedError when the broker refuses the
    token or code, and BrokerUnavailableError when the outcome is unknown. None of them retries.
    """

    def build_authorization_url(
        self, state: str, code_challenge: str, account_hint: str | None
    ) -> str: ...

    def exchange_code(self, code: str, code_verifier: str) -> Tokens: ...

    def refresh_tokens(self, refresh_token: str) -> Tokens: ...

    def revoke_tokens(self, tokens: Tokens) -> None:
        """Succeed also when the tokens are already invalid."""

    def get_account(self, access_token: str) -> BrokerAccount: ...

    def submit_order(self, access_token: str, instruction: OrderInstruction) -> OrderReport:
        """Raise OrderRefusedError only when the broker certainly created no order."""

    def find_order(self, access_token: str, client_order_id: UUID) -> OrderReport | None:
        """Return None only when the broker states that it has no such order."""

    def request_cancellation(self, access_token: str, broker_order_id: str) -> OrderReport: ...

    def parse_event(
        self, body: bytes, headers: Mapping[str, str], now: datetime
    ) -> OrderReport | None:
        """Verify the signature, and return None for an event that is not about an order."""
