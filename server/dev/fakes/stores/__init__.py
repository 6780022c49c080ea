from flask import Blueprint

from dev.config import DevConfig
from fourscore.core.clock import Clock
from fourscore.settings.billing import BillingSettings


def build_settings(config: DevConfig) -> BillingSettings:
    return BillingSettings()


class FakeStores:
    def __init__(self, config: DevConfig, clock: Clock) -> None:
        self.blueprint = Blueprint("stores", __name__, url_prefix="/stores")

    def reset(self) -> None:
        pass
