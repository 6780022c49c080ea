from typing import Literal

from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict


class BillingSettings(BaseSettings):
    """A store whose file is not set is never called, and its purchases are refused."""

    model_config = SettingsConfigDict(env_prefix="BILLING_", hide_input_in_errors=True)

    product_ids: frozenset[str] = frozenset({"fourscore.plus.monthly", "fourscore.plus.yearly"})
    app_store_root_certificate_file: FilePath | None = None
    app_store_bundle_id: str = "app.fourscore"
    app_store_environments: frozenset[Literal["Production", "Sandbox"]] = frozenset({"Production"})
    play_service_account_file: FilePath | None = None
    play_package_name: str = "app.fourscore"
    play_api_url: str = "https://androidpublisher.googleapis.com"
