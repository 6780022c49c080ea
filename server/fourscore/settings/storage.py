from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class StorageSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="S3_", hide_input_in_errors=True)

    endpoint_url: str
    region: str = "us-east-1"
    bucket: str
    access_key_id: str = Field(min_length=1)
    secret_access_key: SecretStr = Field(min_length=1)
