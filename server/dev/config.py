"""Environment variables of the development stack."""

from datetime import timedelta
from pathlib import Path

from pydantic import AwareDatetime
from pydantic_settings import BaseSettings
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parents[1]
REPOSITORY_ROOT = SERVER_DIRECTORY.parent
LOOPBACK = "127.0.0.1"


class DevConfig(BaseSettings):
    database_url: str | None = None
    redis_url: str = f"redis://{LOOPBACK}:6379/0"
    market_data_url: str | None = None
    simulated_company_count: int = 150
    dev_host: str = "0.0.0.0"
    """The address on which the API and the fakes listen, so that a phone can reach them."""
    dev_api_port: int = 8000
    dev_start_time: AwareDatetime | None = None
    """Sets the clock at start-up; it runs on from there."""
    dev_clock_offset_seconds: float = 0
    """Derived from `dev_start_time` and passed to the child processes."""
    dev_data_root: Path = REPOSITORY_ROOT / ".data"

    @property
    def is_simulated(self) -> bool:
        return self.market_data_url is None

    @property
    def resolved_database_url(self) -> str:
        default_name = "fourscore_simulated" if self.is_simulated else "fourscore_real"
        return self.database_url or f"postgresql:///{default_name}"

    @property
    def database_name(self) -> str:
        return str(make_url(self.resolved_database_url).database)

    @property
    def data_directory(self) -> Path:
        """Holds the files that belong with the database: objects, keys and the simulated feed."""
        return self.dev_data_root / self.database_name

    @property
    def feed_location(self) -> str:
        if self.market_data_url is None:
            return str(self.data_directory / "feed")
        if "://" in self.market_data_url:
            return self.market_data_url
        return str((REPOSITORY_ROOT / self.market_data_url).resolve())

    def build_environment(self) -> dict[str, str]:
        """Return the variables from which a child process reads this same configuration."""
        values = self.model_dump(mode="json", exclude_none=True)
        return {name.upper(): str(value) for name, value in values.items()}

    @property
    def clock_offset(self) -> timedelta:
        return timedelta(seconds=self.dev_clock_offset_seconds)

    @property
    def api_url(self) -> str:
        return f"http://{LOOPBACK}:{self.dev_api_port}"

    @property
    def fakes_port(self) -> int:
        return self.dev_api_port + 1

    @property
    def fakes_url(self) -> str:
        return f"http://{LOOPBACK}:{self.fakes_port}"

    @property
    def control_port(self) -> int:
        return self.dev_api_port + 2

    @property
    def smtp_port(self) -> int:
        return self.dev_api_port + 3

    @property
    def apns_port(self) -> int:
        return self.dev_api_port + 4
