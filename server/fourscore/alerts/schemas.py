from datetime import datetime
from uuid import UUID

from pydantic import Field

from fourscore.alerts.models import AlertKind, DevicePlatform
from fourscore.companies.schemas import CompanySummary
from fourscore.core.paging import Page
from fourscore.core.schemas import RequestSchema, ResponseSchema


class AlertItem(ResponseSchema):
    id: UUID
    kind: AlertKind
    company: CompanySummary
    title: str
    body: str
    is_read: bool
    created_at: datetime


class AlertPage(Page):
    """Newest first."""

    items: list[AlertItem]


class UnreadAlertCount(ResponseSchema):
    count: int


class DeviceRequest(RequestSchema):
    token: str = Field(pattern=r"^[A-Za-z0-9_:-]+$", min_length=16, max_length=1024)
    platform: DevicePlatform
