from collections.abc import Iterator
from contextlib import contextmanager

from flask import Blueprint

from dev.config import DevConfig
from fourscore.core.clock import Clock
from fourscore.settings.push import PushSettings


def build_settings(config: DevConfig) -> PushSettings:
    return PushSettings()


class FakePush:
    def __init__(self, config: DevConfig, clock: Clock) -> None:
        self.blueprint = Blueprint("push", __name__, url_prefix="/push")

    def reset(self) -> None:
        pass

    @contextmanager
    def serve_apns(self) -> Iterator[None]:
        yield
