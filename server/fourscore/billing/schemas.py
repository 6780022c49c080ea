from datetime import datetime
from typing import Annotated

from pydantic import ConfigDict, Field

from fourscore.billing.models import Store
from fourscore.core.schemas import RequestSchema, ResponseSchema

MAX_RESTORED_PURCHASE_COUNT = 10

# Admits a compact JWS and a Play purchase token, and nothing that could alter a URL's path.
UrlSafeToken = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-][A-Za-z0-9._-]*$")]


class PurchaseRequest(RequestSchema):
    store: Store
    receipt: UrlSafeToken = Field(max_length=16_000)
    """The App Store's signed transaction, or Google Play's purchase token."""


class RestoreRequest(RequestSchema):
    purchases: list[PurchaseRequest] = Field(max_length=MAX_RESTORED_PURCHASE_COUNT)


class AppStoreNotificationRequest(RequestSchema):
    model_config = ConfigDict(extra="ignore")

    signed_payload: UrlSafeToken


class EntitlementItem(ResponseSchema):
    product_id: str
    active: bool
    expires_at: datetime | None
    store: Store | None
    will_renew: bool | None


class EntitlementList(ResponseSchema):
    """Active entitlements first."""

    items: list[EntitlementItem]
