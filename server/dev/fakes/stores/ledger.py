"""The subscriptions that the fake stores have sold. They survive a restart."""

from datetime import datetime, timedelta
from pathlib import Path
from threading import Lock
from typing import Literal, NamedTuple

from pydantic import BaseModel, TypeAdapter

from fourscore.billing.models import Store


class Plan(NamedTuple):
    period: Literal["month", "year"]
    price: str
    duration: timedelta


PLANS = {
    "fourscore.plus.yearly": Plan("year", "79.99", timedelta(days=365)),
    "fourscore.plus.monthly": Plan("month", "9.99", timedelta(days=30)),
}


class SoldSubscription(BaseModel):
    store: Store
    store_id: str
    store_account: str
    """Stands for the Apple Account or Google Account that paid."""
    account_token: str | None
    product_id: str
    started_at: datetime
    purchased_at: datetime
    expires_at: datetime
    will_renew: bool = True
    is_pending: bool = False
    is_acknowledged: bool = False
    grace_expires_at: datetime | None = None
    refunded_at: datetime | None = None


_ADAPTER = TypeAdapter(dict[str, SoldSubscription])


class Ledger:
    def __init__(self, path: Path) -> None:
        self._path = path
        self._lock = Lock()
        self.subscriptions = _ADAPTER.validate_json(path.read_bytes()) if path.exists() else {}

    def save_subscription(self, subscription: SoldSubscription) -> None:
        with self._lock:
            self.subscriptions = {**self.subscriptions, subscription.store_id: subscription}
            temporary_path = self._path.with_suffix(".tmp")
            temporary_path.write_bytes(_ADAPTER.dump_json(self.subscriptions))
            temporary_path.replace(self._path)
