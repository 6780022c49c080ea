"""Access to the settings and services that `create_app` was given."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import cast

from flask import Flask, current_app

from fourscore.core.clock import Clock
from fourscore.core.storage import ObjectStorage
from fourscore.settings import Settings


@dataclass(frozen=True)
class Services:
    clock: Clock
    storage: ObjectStorage
    generate_sign_in_code: Callable[[str], str]
    """Takes the email address and returns six digits."""


def init_context(app: Flask, settings: Settings, services: Services) -> None:
    app.extensions["fourscore.settings"] = settings
    app.extensions["fourscore.services"] = services


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["fourscore.settings"])


def get_services() -> Services:
    return cast(Services, current_app.extensions["fourscore.services"])


def get_now() -> datetime:
    return get_services().clock.get_now()
