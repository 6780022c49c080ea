from contextlib import suppress
from uuid import UUID

from apiflask import APIBlueprint
from redis import RedisError

from fourscore.accounts.authentication import get_current_user
from fourscore.billing import service
from fourscore.billing.schemas import (
    AppStoreNotificationRequest,
    EntitlementList,
    PurchaseRequest,
    RestoreRequest,
)
from fourscore.core.access import allow_anonymous
from fourscore.core.rate_limits import limit_by_key

# Each Google Play verification spends the operator's API quota.
VERIFICATION_LIMIT = "60 per hour"

blueprint = APIBlueprint("billing", __name__)


@blueprint.get("/entitlements")
@blueprint.output(EntitlementList)
def list_entitlements() -> EntitlementList:
    return service.list_entitlements(get_current_user().id)


@blueprint.post("/entitlements")
@blueprint.input(PurchaseRequest)
@blueprint.output(EntitlementList)
def submit_purchase(json_data: PurchaseRequest) -> EntitlementList:
    user_id = get_current_user().id
    _limit_verifications(user_id)
    service.submit_purchase(user_id, json_data)
    return service.list_entitlements(user_id)


@blueprint.post("/entitlements/restore")
@blueprint.input(RestoreRequest)
@blueprint.output(EntitlementList)
def restore_purchases(json_data: RestoreRequest) -> EntitlementList:
    user_id = get_current_user().id
    _limit_verifications(user_id)
    service.restore_purchases(user_id, json_data.purchases)
    return service.list_entitlements(user_id)


@blueprint.post("/app-store/notifications")
@allow_anonymous
@blueprint.input(AppStoreNotificationRequest)
@blueprint.output({}, status_code=204)
def receive_app_store_notification(json_data: AppStoreNotificationRequest) -> str:
    service.apply_app_store_notification(json_data.signed_payload)
    return ""


def _limit_verifications(user_id: UUID) -> None:
    # The user has already paid, so the purchase passes when Redis cannot count it.
    with suppress(RedisError):
        limit_by_key(VERIFICATION_LIMIT, f"purchases:{user_id}")
