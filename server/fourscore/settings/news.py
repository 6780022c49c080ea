from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class NewsSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="NEWS_", hide_input_in_errors=True)

    publishers_file: Path = Path(__file__).with_name("news_publishers.csv")
    """A CSV file with the columns `name` and `url`. It is read at every poll."""
    timeout_seconds: float = Field(default=15, gt=0, le=50)
    """The total time that one feed may take, from connecting to its last byte."""
