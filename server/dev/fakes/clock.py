from dataclasses import dataclass
from datetime import UTC, datetime, timedelta


@dataclass
class OffsetClock:
    offset: timedelta

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self.offset


@dataclass
class FixedClock:
    now: datetime

    def get_now(self) -> datetime:
        return self.now

    def advance(self, **duration: float) -> None:
        self.now += timedelta(**duration)
