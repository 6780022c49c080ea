from flask import Blueprint

from dev.config import DevConfig
from fourscore.core.clock import Clock
from fourscore.settings.news import NewsSettings


def build_settings(config: DevConfig) -> NewsSettings:
    return NewsSettings()


class FakeNews:
    def __init__(self, config: DevConfig, clock: Clock) -> None:
        self.blueprint = Blueprint("news", __name__, url_prefix="/news")

    def reset(self) -> None:
        pass
