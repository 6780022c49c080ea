from flask import Blueprint

from dev.config import DevConfig
from fourscore.core.clock import Clock
from fourscore.settings.brokers import BrokerSettings


def build_settings(config: DevConfig) -> BrokerSettings:
    return BrokerSettings()


class FakeBroker:
    def __init__(self, config: DevConfig, clock: Clock) -> None:
        self.blueprint = Blueprint("broker", __name__, url_prefix="/broker")

    def reset(self) -> None:
        pass
