"""Stores verified purchases and derives entitlements from them."""

from dataclasses import asdict
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from fourscore.accounts.models import Entitlement, User
from fourscore.billing.models import Subscription
from fourscore.billing.purchase import VerifiedPurchase
from fourscore.core.context import get_settings
from fourscore.core.database import db
from fourscore.core.live import publish_change


def save_purchase(purchase: VerifiedPurchase, claimant_id: UUID | None = None) -> Subscription:
    """Apply `purchase` unless a later report is stored, update the entitlements and commit.

    The subscription belongs to its buyer. Once the buyer's account is deleted, it belongs to the
    first claimant.
    """
    values = asdict(purchase)
    buyer_id = values.pop("buyer_id")
    db.session.execute(insert(Subscription).values(values).on_conflict_do_nothing())
    subscription = db.session.get_one(
        Subscription, (purchase.store, purchase.store_id), with_for_update=True
    )
    previous_owner_id = subscription.user_id
    existing_buyer_id = db.session.scalar(select(User.id).where(User.id == buyer_id))
    if _is_current(purchase, subscription):
        _update_state(subscription, purchase)
        subscription.user_id = existing_buyer_id or previous_owner_id
    if subscription.user_id is None and buyer_id:
        subscription.user_id = existing_buyer_id or claimant_id
    commit_entitlements(previous_owner_id, subscription.user_id)
    return subscription


def commit_entitlements(*user_ids: UUID | None) -> None:
    """Rebuild the users' store entitlements from their subscriptions, commit, and notify them."""
    locked_user_ids = db.session.scalars(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    ).all()
    for user_id in locked_user_ids:
        _replace_entitlements(user_id)
    db.session.commit()
    for user_id in locked_user_ids:
        publish_change("me", user_id=user_id)


def get_subscriptions_by_product(user_id: UUID) -> dict[str, Subscription]:
    """Return, for each product, the user's subscription that gives the longest access."""
    subscriptions = db.session.scalars(
        select(Subscription)
        .where(Subscription.user_id == user_id)
        .order_by(Subscription.is_active, Subscription.expires_at)
    )
    return {subscription.product_id: subscription for subscription in subscriptions}


def _is_current(purchase: VerifiedPurchase, subscription: Subscription) -> bool:
    """A later billing period wins, so a refund of an old period leaves the current one alone."""
    stored_version = (subscription.purchased_at, subscription.reported_at)
    return (purchase.purchased_at, purchase.reported_at) >= stored_version


def _update_state(subscription: Subscription, purchase: VerifiedPurchase) -> None:
    # A bare transaction of the stored period knows nothing of a cancellation or a grace period.
    if purchase.will_renew is None and purchase.purchased_at == subscription.purchased_at:
        subscription.expires_at = max(subscription.expires_at, purchase.expires_at)
    else:
        subscription.expires_at = purchase.expires_at
        subscription.will_renew = purchase.will_renew
    subscription.product_id = purchase.product_id
    subscription.is_active = purchase.is_active
    subscription.needs_acknowledgement = purchase.needs_acknowledgement
    subscription.purchased_at = purchase.purchased_at
    subscription.reported_at = purchase.reported_at


def _replace_entitlements(user_id: UUID) -> None:
    subscriptions = get_subscriptions_by_product(user_id)
    store_product_ids = get_settings().billing.product_ids | subscriptions.keys()
    db.session.execute(
        delete(Entitlement).where(
            Entitlement.user_id == user_id, Entitlement.product_id.in_(store_product_ids)
        )
    )
    db.session.add_all(
        Entitlement(
            user_id=user_id,
            product_id=product_id,
            active=subscription.is_active,
            expires_at=subscription.expires_at,
        )
        for product_id, subscription in subscriptions.items()
    )
