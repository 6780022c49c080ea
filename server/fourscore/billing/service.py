import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from fourscore.accounts.models import Entitlement
from fourscore.billing import app_store, google_play
from fourscore.billing.errors import (
    InactivePurchaseError,
    InvalidPurchaseError,
    PurchaseOwnershipError,
)
from fourscore.billing.models import AppStoreNotification, Store, Subscription
from fourscore.billing.schemas import EntitlementItem, EntitlementList, PurchaseRequest
from fourscore.billing.subscriptions import (
    get_subscriptions_by_product,
    save_purchase,
)
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import ApiError

logger = logging.getLogger(__name__)

RECHECK_INTERVAL = timedelta(days=1)
RENEWAL_WINDOW = timedelta(hours=1)
# Google Play stops answering for a token this long after its expiry.
PLAY_TOKEN_RETENTION = timedelta(days=60)


def list_entitlements(user_id: UUID) -> EntitlementList:
    now = get_now()
    subscriptions = get_subscriptions_by_product(user_id)
    items = []
    for entitlement in db.session.scalars(
        select(Entitlement)
        .where(Entitlement.user_id == user_id)
        .order_by(Entitlement.expires_at.desc())
    ):
        subscription = subscriptions.get(entitlement.product_id)
        is_unexpired = entitlement.expires_at is None or entitlement.expires_at > now
        items.append(
            EntitlementItem(
                product_id=entitlement.product_id,
                active=entitlement.active and is_unexpired,
                expires_at=entitlement.expires_at,
                store=subscription.store if subscription else None,
                will_renew=subscription.will_renew if subscription else None,
            )
        )
    return EntitlementList(items=sorted(items, key=lambda item: not item.active))


def submit_purchase(user_id: UUID, request: PurchaseRequest) -> None:
    if request.store is Store.APP_STORE:
        purchase = app_store.verify_transaction(request.receipt)
    else:
        purchase = google_play.fetch_purchase(request.receipt)
    subscription = save_purchase(purchase, claimant_id=user_id)
    _acknowledge_if_needed(subscription)
    if subscription.user_id is None:
        raise InvalidPurchaseError("purchase must carry the buyer's user id as its account token")
    if not subscription.is_active or subscription.expires_at <= get_now():
        raise InactivePurchaseError("subscription has expired or was refunded")
    if subscription.user_id != user_id:
        raise PurchaseOwnershipError("subscription belongs to another account")


def restore_purchases(user_id: UUID, requests: list[PurchaseRequest]) -> None:
    """Skip inactive purchases. Raise the first other refusal if no purchase was restored."""
    errors = []
    is_restored = False
    for request in requests:
        try:
            submit_purchase(user_id, request)
            is_restored = True
        except InactivePurchaseError:
            continue
        except ApiError as error:
            errors.append(error)
    if errors and not is_restored:
        raise errors[0]


def apply_app_store_notification(signed_payload: str) -> None:
    notification_id, purchase = app_store.verify_notification(signed_payload)
    is_new = db.session.scalar(
        insert(AppStoreNotification)
        .values(id=notification_id, received_at=get_now())
        .on_conflict_do_nothing()
        .returning(AppStoreNotification.id)
    )
    if is_new and purchase:
        save_purchase(purchase)
    db.session.commit()


def recheck_play_subscriptions() -> None:
    """Refetch each subscription daily, and on every run while it is unacknowledged or renewing."""
    now = get_now()
    purchase_tokens = db.session.scalars(
        select(Subscription.store_id)
        .where(
            Subscription.store == Store.GOOGLE_PLAY,
            Subscription.user_id.is_not(None),
            Subscription.expires_at > now - PLAY_TOKEN_RETENTION,
            (Subscription.reported_at <= now - RECHECK_INTERVAL)
            | Subscription.needs_acknowledgement
            | (Subscription.is_active & (Subscription.expires_at < now + RENEWAL_WINDOW)),
        )
        .order_by(Subscription.expires_at)
    ).all()
    for purchase_token in purchase_tokens:
        try:
            _acknowledge_if_needed(save_purchase(google_play.fetch_purchase(purchase_token)))
        except ApiError as error:
            # A refusal can mean a wrong package name, so `expires_at` is left to end the access.
            logger.error("Subscription was not rechecked: %s", error.message)


def _acknowledge_if_needed(subscription: Subscription) -> None:
    """A failure leaves the entitlement in place: the recheck acknowledges the purchase later."""
    if not subscription.needs_acknowledgement or subscription.user_id is None:
        return
    try:
        google_play.acknowledge_purchase(subscription.product_id, subscription.store_id)
    except ApiError as error:
        logger.error("Purchase was not acknowledged: %s", error.message)
        return
    subscription.needs_acknowledgement = False
    db.session.commit()
