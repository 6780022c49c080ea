from typing import Annotated, Literal, Self

from cryptography.fernet import Fernet
from pydantic import BaseModel, ConfigDict, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

CountryCode = Annotated[str, Field(pattern=r"^[A-Z]{2}$")]


class BrokerConfig(BaseModel):
    """One broker. docs/brokers.md describes each field."""

    model_config = ConfigDict(extra="forbid", frozen=True, hide_input_in_errors=True)

    id: str = Field(pattern=r"^[a-z0-9-]{1,40}$")
    name: str
    description: str
    adapter: Literal["http"] = "http"
    countries: frozenset[CountryCode] | Literal["all"]
    excluded_countries: frozenset[CountryCode] = frozenset()
    authorization_url: str
    token_url: str
    revocation_url: str
    api_url: str
    scope: str = "account trading"
    client_id: str
    client_secret: SecretStr
    event_secret: SecretStr = Field(min_length=32)

    def is_available_in(self, country: str | None) -> bool:
        if country is None or country in self.excluded_countries:
            return False
        return self.countries == "all" or country in self.countries


class BrokerSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="BROKER_", hide_input_in_errors=True)

    catalog: list[BrokerConfig] = []
    token_keys: list[SecretStr] = []
    """Fernet keys. The first encrypts; each of them decrypts."""
    timeout_seconds: float = Field(default=8, gt=0, le=8)
    """The upper bound keeps the calls of one submission inside `brokers.submission.ORDER_LEASE`."""

    @model_validator(mode="after")
    def validate_catalog(self) -> Self:
        if len({broker.id for broker in self.catalog}) < len(self.catalog):
            raise ValueError("BROKER_CATALOG must not repeat an id")
        if self.catalog and not self.token_keys:
            raise ValueError("BROKER_TOKEN_KEYS must hold a key when BROKER_CATALOG is not empty")
        for key in self.token_keys:
            Fernet(key.get_secret_value())
        return self
