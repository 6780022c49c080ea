"""The fake broker's accounts and order execution. It does not deduplicate client order ids."""

import secrets
from decimal import Decimal
from threading import Timer

import psycopg

from dev.fakes.broker.events import EventSender
from dev.fakes.broker.state import Account, FakeOrder, Holding, OrderTerms, StateStore

CENT = Decimal("0.01")
OPENING_CASH = Decimal(25_000)
OPENING_HOLDINGS = {"MSFT": ("12", "0.84"), "NVDA": ("30.5", "0.71"), "KO": ("60", "1.04")}
"""By symbol: the quantity, and the average cost as a fraction of the last price."""
DEFAULT_PRICE = Decimal(100)
AUTO_FILL_DELAY_SECONDS = 2.0


class Ledger:
    def __init__(self, store: StateStore, sender: EventSender, database_url: str) -> None:
        self._store = store
        self._sender = sender
        self._database_url = database_url
        self.auto_fill_delay_seconds: float | None = AUTO_FILL_DELAY_SECONDS
        for order in store.state.orders:
            self._schedule_auto_fill(order)

    def get_prices(self, symbols: list[str]) -> dict[str, Decimal]:
        """Read the last prices from the product's database, which stands in for the market."""
        with psycopg.connect(self._database_url) as connection:
            rows = connection.execute(
                "SELECT ticker, last_price FROM companies"
                " WHERE ticker = ANY(%s) AND last_price IS NOT NULL",
                [symbols],
            ).fetchall()
        return dict.fromkeys(symbols, DEFAULT_PRICE) | dict(rows)

    def open_account(self, broker_id: str) -> Account:
        prices = self.get_prices(list(OPENING_HOLDINGS))
        holdings = {
            symbol: Holding(
                qty=Decimal(qty), average_cost=(prices[symbol] * Decimal(fraction)).quantize(CENT)
            )
            for symbol, (qty, fraction) in OPENING_HOLDINGS.items()
        }
        account_id = f"{broker_id[0].upper()}{secrets.randbelow(10**8):08}"
        account = Account(id=account_id, broker_id=broker_id, cash=OPENING_CASH, holdings=holdings)
        with self._store.edit() as state:
            state.accounts[account.id] = account
        return account

    def compute_buying_power(self, account: Account) -> Decimal:
        orders = self._list_open_orders(account, "buy")
        return account.cash - sum(order.remaining_qty * self._get_price(order) for order in orders)

    def find_refusal_reason(self, account: Account, terms: OrderTerms) -> str | None:
        if terms.side == "buy":
            is_funded = terms.qty * self._get_price(terms) <= self.compute_buying_power(account)
            return None if is_funded else "Not enough buying power for this order."
        reserved_qty = sum(
            order.remaining_qty
            for order in self._list_open_orders(account, "sell")
            if order.symbol == terms.symbol
        )
        available_qty = account.holdings.get(terms.symbol, Holding()).qty - reserved_qty
        return None if terms.qty <= available_qty else "Not enough shares available to sell."

    def accept_order(self, account: Account, terms: OrderTerms) -> FakeOrder:
        order_id = secrets.token_hex(5).upper()
        order = FakeOrder(**terms.model_dump(), id=order_id, account_id=account.id)
        with self._store.edit() as state:
            state.orders.append(order)
            self._sender.send_event(account.broker_id, order)
        self._schedule_auto_fill(order)
        return order

    def fill_order(
        self, order: FakeOrder, qty: Decimal | None = None, price: Decimal | None = None
    ) -> None:
        """Execute `qty` (default: the remainder) at `price` (default: the limit or last price)."""
        with self._store.edit() as state:
            qty = order.remaining_qty if qty is None else qty
            price = self._get_price(order) if price is None else price
            _require_open(order)
            if not 0 < qty <= order.remaining_qty or price <= 0:
                raise ValueError(f"qty must be in (0, {order.remaining_qty}] and price positive")
            order.filled_qty += qty
            order.filled_amount += qty * price
            order.average_fill_price = round(order.filled_amount / order.filled_qty, 6)
            order.status = "partially_filled" if order.remaining_qty else "filled"
            account = state.accounts[order.account_id]
            _settle_fill(account, order.symbol, qty if order.side == "buy" else -qty, price)
            self._sender.send_event(account.broker_id, order)

    def close_order(self, order: FakeOrder, status: str, reason: str | None = None) -> None:
        with self._store.edit() as state:
            _require_open(order)
            order.status, order.reason = status, reason
            self._sender.send_event(state.accounts[order.account_id].broker_id, order)

    def _get_price(self, terms: OrderTerms) -> Decimal:
        return terms.limit_price or self.get_prices([terms.symbol])[terms.symbol]

    def _list_open_orders(self, account: Account, side: str) -> list[FakeOrder]:
        return [
            order
            for order in self._store.state.orders
            if order.account_id == account.id and order.is_open and order.side == side
        ]

    def _schedule_auto_fill(self, order: FakeOrder) -> None:
        if order.type == "market" and order.is_open and self.auto_fill_delay_seconds is not None:
            timer = Timer(self.auto_fill_delay_seconds, self._fill_if_open, [order])
            timer.daemon = True
            timer.start()

    def _fill_if_open(self, order: FakeOrder) -> None:
        with self._store.edit() as state:
            if order.is_open and order in state.orders:
                self.fill_order(order)


def _require_open(order: FakeOrder) -> None:
    if not order.is_open:
        raise ValueError(f"order {order.id} is already {order.status}")


def _settle_fill(account: Account, symbol: str, signed_qty: Decimal, price: Decimal) -> None:
    account.cash -= signed_qty * price
    holding = account.holdings.setdefault(symbol, Holding())
    if signed_qty > 0:
        cost_basis = holding.qty * holding.average_cost + signed_qty * price
        holding.average_cost = round(cost_basis / (holding.qty + signed_qty), 6)
    holding.qty += signed_qty
    if not holding.qty:
        del account.holdings[symbol]
