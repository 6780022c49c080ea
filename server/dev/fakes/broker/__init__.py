"""A fake of four brokers that speak the HTTP protocol of docs/brokers.md."""

from flask import Blueprint, abort

from dev.config import DevConfig
from dev.fakes.broker.catalog import FIRMS, build_settings
from dev.fakes.broker.events import EventSender
from dev.fakes.broker.ledger import Ledger
from dev.fakes.broker.oauth import OAuthServer
from dev.fakes.broker.state import BrokerState, FakeOrder, StateStore
from dev.fakes.broker.trading_api import Faults, TradingApi
from fourscore.core.clock import Clock

__all__ = ["FakeBroker", "build_settings"]


class FakeBroker:
    def __init__(self, config: DevConfig, clock: Clock) -> None:
        self.blueprint = Blueprint(
            "broker",
            __name__,
            url_prefix=f"/broker/<any({', '.join(FIRMS)}):broker_id>",
            template_folder="templates",
        )
        self.blueprint.before_request(self._refuse_when_down)
        self.store = StateStore(config.data_directory / "broker.json")
        self.sender = EventSender(config.api_url, clock)
        self.ledger = Ledger(self.store, self.sender, config.resolved_database_url)
        self._trading_api = TradingApi(self.blueprint, self.store, self.ledger)
        OAuthServer(self.blueprint, self.store, self.ledger)

    @property
    def faults(self) -> Faults:
        return self._trading_api.faults

    @property
    def orders(self) -> list[FakeOrder]:
        return self.store.state.orders

    def expire_access_tokens(self) -> None:
        """Invalidate every access token and keep the refresh tokens valid."""
        with self.store.edit() as state:
            for grant in state.grants:
                grant.access_token = None

    def expire_authorization(self, account_id: str) -> None:
        with self.store.edit() as state:
            if account_id not in state.accounts:
                raise LookupError(f"no account has id {account_id!r}")
            state.grants = [grant for grant in state.grants if grant.account_id != account_id]

    def reset(self) -> None:
        """Prepare for a test, which delivers events and fills orders itself."""
        self.store.state = BrokerState()
        self.sender.events.clear()
        self.sender.is_delivery_enabled = False
        self.ledger.auto_fill_delay_seconds = None
        self._trading_api.faults = Faults()

    def _refuse_when_down(self) -> None:
        if self.faults.is_down:
            abort(503)
