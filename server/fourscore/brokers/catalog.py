"""The configured brokers and their adapters."""

from collections.abc import Callable

from fourscore.brokers.adapter import BrokerAdapter
from fourscore.brokers.errors import BrokerCountryError
from fourscore.brokers.http_adapter import HttpBrokerAdapter
from fourscore.core.context import get_settings
from fourscore.core.errors import NotFoundError
from fourscore.settings.brokers import BrokerConfig

ADAPTER_FACTORIES: dict[str, Callable[[BrokerConfig, float], BrokerAdapter]] = {
    "http": HttpBrokerAdapter
}


def list_brokers() -> list[BrokerConfig]:
    return get_settings().broker.catalog


def find_broker(broker_id: str) -> BrokerConfig | None:
    return next((broker for broker in list_brokers() if broker.id == broker_id), None)


def get_broker(broker_id: str) -> BrokerConfig:
    broker = find_broker(broker_id)
    if broker is None:
        raise NotFoundError(f"no broker has id {broker_id!r}")
    return broker


def get_broker_name(broker_id: str) -> str:
    """Fall back to the id, because orders outlive a broker's removal from the catalog."""
    broker = find_broker(broker_id)
    return broker.name if broker else broker_id


def require_availability(broker_id: str, country: str | None) -> None:
    if not get_broker(broker_id).is_available_in(country):
        raise BrokerCountryError(f"broker {broker_id!r} is not available in country {country!r}")


def create_adapter(broker_id: str) -> BrokerAdapter:
    broker = get_broker(broker_id)
    return ADAPTER_FACTORIES[broker.adapter](broker, get_settings().broker.timeout_seconds)
