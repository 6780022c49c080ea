"""Configuration, read from environment variables. docs/deployment.md lists them."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from fourscore.settings.billing import BillingSettings
from fourscore.settings.brokers import BrokerSettings
from fourscore.settings.mail import MailSettings
from fourscore.settings.news import NewsSettings
from fourscore.settings.push import PushSettings


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    redis_url: str
    redis_key_prefix: str = "fourscore"
    secret_key: SecretStr = Field(min_length=32)
    market_data_url: str
    terms_url: str
    privacy_url: str
    trusted_proxy_count: int = Field(default=0, ge=0)
    sign_in_limit_per_email: str = "5 per hour"
    sign_in_limit_per_ip: str = "60 per hour"

    # Not `mail`: pydantic-settings would parse the MAIL variable of a login shell into it.
    smtp: MailSettings = Field(default_factory=MailSettings)
    news: NewsSettings = Field(default_factory=NewsSettings)
    billing: BillingSettings = Field(default_factory=BillingSettings)
    push: PushSettings = Field(default_factory=PushSettings)
    broker: BrokerSettings = Field(default_factory=BrokerSettings)
