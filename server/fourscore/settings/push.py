from typing import Self

from pydantic import FilePath, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class PushSettings(BaseSettings):
    """A provider whose file is not set is never called, and its pushes are dropped."""

    model_config = SettingsConfigDict(env_prefix="PUSH_", hide_input_in_errors=True)

    apns_key_file: FilePath | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_topic: str = "app.fourscore"
    apns_url: str = "https://api.push.apple.com"
    fcm_service_account_file: FilePath | None = None
    fcm_url: str = "https://fcm.googleapis.com"

    @model_validator(mode="after")
    def _require_apns_identifiers(self) -> Self:
        if self.apns_key_file and not (self.apns_key_id and self.apns_team_id):
            raise ValueError("PUSH_APNS_KEY_FILE requires PUSH_APNS_KEY_ID and PUSH_APNS_TEAM_ID")
        return self
