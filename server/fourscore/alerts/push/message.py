from dataclasses import dataclass, field
from datetime import timedelta
from textwrap import shorten
from typing import NamedTuple
from uuid import UUID

from fourscore.alerts.models import DevicePlatform

TIME_TO_LIVE = timedelta(days=1)
"""How long a provider keeps a push for a phone that is offline."""
# At four bytes a character, and sent twice to FCM, the text stays within 4,096 bytes.
MAX_TITLE_LENGTH = 100
MAX_BODY_LENGTH = 300


@dataclass(frozen=True)
class PushMessage:
    token: str = field(repr=False)
    platform: DevicePlatform
    alert_id: UUID
    ticker: str
    title: str
    body: str

    def build_text(self) -> dict[str, str]:
        return {
            "title": shorten(self.title, MAX_TITLE_LENGTH, placeholder="…"),
            "body": shorten(self.body, MAX_BODY_LENGTH, placeholder="…"),
        }

    def build_data(self) -> dict[str, str]:
        """Return what the app receives when the user opens the notification."""
        return {"alertId": str(self.alert_id), "ticker": self.ticker}


class PushResult(NamedTuple):
    failure_reason: str | None = None
    """Safe to log: it never holds a token."""
    is_unregistered: bool = False
