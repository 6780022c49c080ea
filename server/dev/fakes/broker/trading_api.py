"""The fake broker's account and order endpoints."""

from collections.abc import Callable
from dataclasses import dataclass

from flask import Blueprint, abort, request
from flask.typing import ResponseReturnValue
from werkzeug.exceptions import Unauthorized

from dev.fakes.broker.ledger import CENT, Ledger
from dev.fakes.broker.state import Account, FakeOrder, OrderTerms, StateStore


@dataclass
class Faults:
    """Fault injection for tests. A hook may block, or call `flask.abort`."""

    is_down: bool = False
    defers_cancellations: bool = False
    before_accept: Callable[[], object] = lambda: None
    after_accept: Callable[[], object] = lambda: None


class TradingApi:
    def __init__(self, blueprint: Blueprint, store: StateStore, ledger: Ledger) -> None:
        self._store = store
        self._ledger = ledger
        self.faults = Faults()
        blueprint.get("/v1/account")(self.get_account)
        blueprint.get("/v1/orders")(self.list_orders)
        blueprint.post("/v1/orders")(self.submit_order)
        blueprint.post("/v1/orders/<order_id>/cancel")(self.cancel_order)

    def get_account(self, broker_id: str) -> ResponseReturnValue:
        account = self._authenticate(broker_id).model_copy(deep=True)
        prices = self._ledger.get_prices(list(account.holdings))
        positions = [
            {
                "symbol": symbol,
                **holding.model_dump(),
                "market_value": (holding.qty * prices[symbol]).quantize(CENT),
            }
            for symbol, holding in account.holdings.items()
        ]
        return {
            "id": account.id,
            "cash": account.cash,
            "buying_power": self._ledger.compute_buying_power(account),
            "positions": positions,
        }

    def list_orders(self, broker_id: str) -> ResponseReturnValue:
        orders = [
            order.model_dump(mode="json")
            for order in self._list_account_orders(broker_id)
            if order.client_order_id == request.args["client_order_id"]
        ]
        return {"orders": orders}

    def submit_order(self, broker_id: str) -> ResponseReturnValue:
        account = self._authenticate(broker_id)
        terms = OrderTerms.model_validate_json(request.get_data())
        faults = self.faults
        faults.before_accept()
        with self._store.edit():
            if reason := self._ledger.find_refusal_reason(account, terms):
                return {"error": "order_refused", "error_description": reason}, 422
            body = self._ledger.accept_order(account, terms).model_dump(mode="json")
        faults.after_accept()
        return body, 201

    def cancel_order(self, broker_id: str, order_id: str) -> ResponseReturnValue:
        orders = {order.id: order for order in self._list_account_orders(broker_id)}
        order = orders.get(order_id) or abort(404)
        with self._store.edit():
            if order.is_open and not self.faults.defers_cancellations:
                self._ledger.close_order(order, "cancelled")
            return order.model_dump(mode="json")

    def _list_account_orders(self, broker_id: str) -> list[FakeOrder]:
        account = self._authenticate(broker_id)
        return [order for order in self._store.state.orders if order.account_id == account.id]

    def _authenticate(self, broker_id: str) -> Account:
        token = request.authorization.token if request.authorization else None
        for grant in self._store.state.grants:
            account = self._store.state.accounts[grant.account_id]
            if token and grant.access_token == token and account.broker_id == broker_id:
                return account
        raise Unauthorized
