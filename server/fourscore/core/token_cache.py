from collections.abc import Callable
from datetime import datetime, timedelta
from threading import Lock

from fourscore.core.clock import Clock


class TokenCache:
    """Shares one short-lived bearer token between the threads of a process."""

    def __init__(
        self, create_token: Callable[[datetime], str], lifetime: timedelta, clock: Clock
    ) -> None:
        self._create_token = create_token
        self._lifetime = lifetime
        self._clock = clock
        self._lock = Lock()
        self._token = ""
        self._created_at: datetime | None = None

    def get_token(self, rejected_token: str | None = None) -> str:
        """Return the cached token, or a new one if it has expired or equals `rejected_token`."""
        with self._lock:
            now = self._clock.get_now()
            is_fresh = self._created_at and timedelta(0) <= now - self._created_at < self._lifetime
            if not is_fresh or self._token == rejected_token:
                self._token = self._create_token(now)
                self._created_at = now
            return self._token
