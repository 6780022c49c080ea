"""Builds the production app with the development settings and stand-ins."""

from apiflask import APIFlask
from flask_cors import CORS
from pydantic import SecretStr

from dev.config import LOOPBACK, DevConfig
from dev.fakes import broker, news, push, stores
from dev.fakes.clock import OffsetClock
from dev.fakes.storage import DirectoryStorage
from dev.logins import generate_dev_code
from fourscore.app import create_app
from fourscore.core.context import Services
from fourscore.settings import Settings
from fourscore.settings.mail import MailSettings


def build_dev_settings(config: DevConfig) -> Settings:
    return Settings(
        database_url=config.resolved_database_url,
        redis_url=config.redis_url,
        redis_key_prefix=config.database_name,
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        market_data_url=config.feed_location,
        terms_url=f"{config.fakes_url}/legal/terms",
        privacy_url=f"{config.fakes_url}/legal/privacy",
        sign_in_limit_per_email="1000 per hour",
        sign_in_limit_per_ip="10000 per hour",
        smtp=MailSettings(
            host=LOOPBACK,
            port=config.smtp_port,
            security="none",
            sender="Fourscore <sign-in@fourscore.test>",
        ),
        news=news.build_settings(config),
        billing=stores.build_settings(config),
        push=push.build_settings(config),
        broker=broker.build_settings(config),
    )


def create_dev_app(config: DevConfig) -> APIFlask:
    services = Services(
        clock=OffsetClock(config.clock_offset),
        storage=DirectoryStorage(config.data_directory / "objects"),
        generate_sign_in_code=generate_dev_code,
    )
    app = create_app(build_dev_settings(config), services)
    # The browser preview has another origin than the API. A phone needs no CORS.
    CORS(app, max_age=86_400)
    return app
