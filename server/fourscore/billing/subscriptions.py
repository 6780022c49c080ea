"""Stores verified purchases and derives entitlements from them."""

from collections.abc import Sequence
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
    stored_owner_id = db.session.scalar(
        select(Subscription.user_id).filter_by(store=purchase.store, store_id=purchase.store_id)
    )
    # Users are locked before the subscription, in the same order as account deletion.
    user_ids = _lock_users(stored_owner_id, buyer_id, claimant_id)
    existing_buyer_id = buyer_id if buyer_id in user_ids else None
    db.session.execute(insert(Subscription).values(values).on_conflict_do_nothing())
    subscription = db.session.get_one(
        Subscription, (purchase.store, purchase.store_id), with_for_update=True
    )
    previous_owner_id = subscription.user_id
    if _is_current(purchase, subscription):
        _update_state(subscription, purchase)
        subscription.user_id = existing_buyer_id or previous_owner_id
    if subscription.user_id is None and buyer_id:
        existing_claimant_id = claimant_id if claimant_id in user_ids else None
        subscription.user_id = existing_buyer_id or existing_claimant_id
    owner_ids = _lock_users(previous_owner_id, subscription.user_id)
    for owner_id in owner_ids:
        _replace_entitlements(owner_id)
    db.session.commit()
    for owner_id in owner_ids:
        publish_change("me", user_id=owner_id)
    return subscription


def get_subscriptions_by_product(user_id: UUID) -> dict[str, Subscription]:
    """Return, for each product, the user's subscription that gives the longest access."""
    subscriptions = db.session.scalars(
        select(Subscription)
        .where(Subscription.user_id == user_id)
        .order_by(Subscription.is_active, Subscription.expires_at)
    )
    return {subscription.product_id: subscription for subscription in subscriptions}


def _lock_users(*user_ids: UUID | None) -> Sequence[UUID]:
    """Lock the users that exist, and return their ids."""
    statement = select(User.id).where(User.id.in_(user_ids)).order_by(User.id)
    return db.session.scalars(statement.with_for_update(key_share=True)).all()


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
