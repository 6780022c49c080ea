"""The fictional brokers that the fake serves."""

from dataclasses import dataclass

from pydantic import SecretStr

from dev.config import DevConfig
from fourscore.settings.brokers import BrokerConfig, BrokerSettings

CLIENT_ID = "fourscore"
CLIENT_SECRET = "development-only-client-secret"
TOKEN_KEY = "ZGV2ZWxvcG1lbnQtb25seS1icm9rZXItdG9rZW5zLTE="


@dataclass(frozen=True)
class FakeFirm:
    name: str
    description: str
    color: str
    is_international: bool = False
    issues_refresh_tokens: bool = True


FIRMS = {
    "alderpoint": FakeFirm("Alderpoint Securities", "Full-service US brokerage", "#0b5d4b"),
    "brightwick": FakeFirm("Brightwick Invest", "US stocks and fractional shares", "#5b34c4"),
    "copperline": FakeFirm(
        "Copperline Trading", "For active US traders", "#9a4416", issues_refresh_tokens=False
    ),
    "farshore": FakeFirm(
        "Farshore Global", "US stocks from outside the US", "#14539a", is_international=True
    ),
}


def get_event_secret(broker_id: str) -> str:
    return f"development-only-event-secret-{broker_id}"


def build_settings(config: DevConfig) -> BrokerSettings:
    return BrokerSettings(
        catalog=[
            _build_broker_config(broker_id, f"{config.fakes_url}/broker/{broker_id}")
            for broker_id in FIRMS
        ],
        token_keys=[SecretStr(TOKEN_KEY)],
    )


def _build_broker_config(broker_id: str, base_url: str) -> BrokerConfig:
    firm = FIRMS[broker_id]
    return BrokerConfig(
        id=broker_id,
        name=firm.name,
        description=firm.description,
        countries="all" if firm.is_international else frozenset({"US"}),
        excluded_countries=frozenset({"US"} if firm.is_international else ()),
        authorization_url=f"{base_url}/oauth/authorize",
        token_url=f"{base_url}/oauth/token",
        revocation_url=f"{base_url}/oauth/revoke",
        api_url=f"{base_url}/v1",
        client_id=CLIENT_ID,
        client_secret=SecretStr(CLIENT_SECRET),
        event_secret=SecretStr(get_event_secret(broker_id)),
    )
