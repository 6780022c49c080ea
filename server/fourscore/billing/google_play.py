"""Reads and acknowledges subscriptions through the Google Play Developer API."""

from uuid import UUID

import requests
from pydantic import AwareDatetime, ValidationError

from fourscore.billing.errors import InvalidPurchaseError, PendingPurchaseError
from fourscore.billing.models import Store
from fourscore.billing.purchase import StorePayload, VerifiedPurchase
from fourscore.core.context import get_now, get_settings
from fourscore.core.errors import DependencyUnavailableError
from fourscore.core.google_api import get_google_client

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
INVALID_TOKEN_STATUS_CODES = {400, 404, 410}


class PlayUnavailableError(DependencyUnavailableError):
    def __init__(self) -> None:
        super().__init__("Google Play", "BILLING_PLAY_SERVICE_ACCOUNT_FILE")


class AutoRenewingPlan(StorePayload):
    auto_renew_enabled: bool = False


class LineItem(StorePayload):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: UUID | None = None


class SubscriptionPurchase(StorePayload):
    subscription_state: str
    acknowledgement_state: str
    start_time: AwareDatetime | None = None
    line_items: list[LineItem]
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


def fetch_purchase(purchase_token: str) -> VerifiedPurchase:
    requested_at = get_now()
    response = _send_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
    try:
        purchase = SubscriptionPurchase.model_validate_json(response.content)
    except ValidationError as error:
        raise PlayUnavailableError from error
    if purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING":
        raise PendingPurchaseError("subscriptionState is SUBSCRIPTION_STATE_PENDING")
    product_ids = get_settings().billing.product_ids
    items_by_expiry = {
        item.expiry_time: item
        for item in purchase.line_items
        if item.expiry_time and item.product_id in product_ids
    }
    if not items_by_expiry or purchase.start_time is None:
        raise InvalidPurchaseError(f"lineItems has no paid productId in {sorted(product_ids)}")
    expires_at = max(items_by_expiry)
    is_active = purchase.subscription_state in ENTITLED_STATES
    is_acknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
    return VerifiedPurchase(
        store=Store.GOOGLE_PLAY,
        store_id=purchase_token,
        buyer_id=purchase.external_account_identifiers.obfuscated_external_account_id,
        product_id=items_by_expiry[expires_at].product_id,
        is_active=is_active,
        will_renew=items_by_expiry[expires_at].auto_renewing_plan.auto_renew_enabled,
        purchased_at=purchase.start_time,
        expires_at=expires_at,
        reported_at=requested_at,
        needs_acknowledgement=is_active and not is_acknowledged,
    )


def acknowledge_purchase(product_id: str, purchase_token: str) -> None:
    """Google refunds a purchase that is not acknowledged within three days."""
    _send_request("POST", f"subscriptions/{product_id}/tokens/{purchase_token}:acknowledge", {})


def _send_request(method: str, path: str, body: object = None) -> requests.Response:
    settings = get_settings().billing
    if settings.play_service_account_file is None:
        raise PlayUnavailableError
    client = get_google_client(settings.play_service_account_file, SCOPE, settings.play_api_url)
    application_path = f"/androidpublisher/v3/applications/{settings.play_package_name}"
    try:
        response = client.send_request(method, f"{application_path}/purchases/{path}", body)
    except requests.RequestException:
        # The cause is dropped: its text holds the URL, and so the purchase token.
        raise PlayUnavailableError from None
    if response.status_code in INVALID_TOKEN_STATUS_CODES:
        raise InvalidPurchaseError(
            f"Google Play refused the purchase token with status {response.status_code}"
        )
    if not response.ok:
        raise PlayUnavailableError
    return response
