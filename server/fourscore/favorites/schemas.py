from datetime import date, datetime

from pydantic import StrictBool

from fourscore.companies.schemas import CompanySummary
from fourscore.core.schemas import RequestSchema, ResponseSchema


class AlertSettings(ResponseSchema):
    score: bool
    target: bool
    news: bool
    analyst: bool
    earnings: bool


class AlertChanges(RequestSchema):
    """A toggle that is left out keeps its value."""

    score: StrictBool | None = None
    target: StrictBool | None = None
    news: StrictBool | None = None
    analyst: StrictBool | None = None
    earnings: StrictBool | None = None


class FavoriteRequest(RequestSchema):
    alerts: AlertChanges | None = None


class FavoriteItem(ResponseSchema):
    company: CompanySummary
    sparkline: list[float]
    alerts: AlertSettings
    created_at: datetime


class FavoriteList(ResponseSchema):
    """Every favorite of the user, oldest first."""

    items: list[FavoriteItem]
    alert_limit: int | None
    """How many companies may have alerts; null for a subscriber."""
    as_of: date | None
    is_stale: bool
