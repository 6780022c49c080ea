from collections.abc import Mapping
from typing import Any

import requests
from pydantic import TypeAdapter
from sqlalchemy import select

from dev.control.panel import ControlAction, ControlPanel, DevContext
from dev.fakes.stores import FakeStores, PurchaseOutcome
from dev.logins import FREE_EMAIL
from fourscore.accounts.models import User
from fourscore.billing.google_play import fetch_purchase
from fourscore.billing.models import Store, Subscription
from fourscore.billing.subscriptions import save_purchase
from fourscore.core.database import db

# By event name: the change in the store, and the App Store's notificationType for it.
STORE_EVENTS = {
    "approve": (FakeStores.approve_subscription, "SUBSCRIBED"),
    "renew": (FakeStores.renew_subscription, "DID_RENEW"),
    "cancel": (FakeStores.cancel_subscription, "DID_CHANGE_RENEWAL_STATUS"),
    "expire": (FakeStores.expire_subscription, "EXPIRED"),
    "refund": (FakeStores.refund_subscription, "REFUND"),
}


def set_purchase_outcome(context: DevContext, values: Mapping[str, str]) -> str:
    outcome: PurchaseOutcome = TypeAdapter(PurchaseOutcome).validate_python(values["outcome"])
    context.fakes.stores.next_outcome_by_account_token[_get_account_token(values)] = outcome
    return f"The next purchase of {values['email']} will be {outcome}"


def build_store_action(event_name: str) -> ControlAction:
    change_subscription, notification_type = STORE_EVENTS[event_name]

    def run_event(context: DevContext, values: Mapping[str, str]) -> str:
        stores = context.fakes.stores
        account_token = _get_account_token(values)
        subscriptions = [
            subscription
            for subscription in stores.ledger.subscriptions.values()
            if subscription.account_token == account_token
        ]
        if not subscriptions:
            raise LookupError(f"{values['email']} has bought no subscription")
        subscription = subscriptions[-1]
        change_subscription(stores, subscription)
        if subscription.store is Store.GOOGLE_PLAY:
            save_purchase(fetch_purchase(subscription.store_id))
        else:
            requests.post(
                f"{context.config.api_url}/app-store/notifications",
                json=stores.app_store.build_notification(subscription, notification_type),
                timeout=10,
            ).raise_for_status()
        return f"The store reported {notification_type} for {values['email']}"

    label = f"{event_name.title()} subscription"
    return ControlAction(f"{event_name}-subscription", label, {"email": FREE_EMAIL}, run_event)


def list_subscriptions(context: DevContext) -> list[dict[str, Any]]:
    rows = db.session.execute(
        select(User.auth_subject, Subscription)
        .join(Subscription)
        .order_by(Subscription.reported_at.desc())
    )
    return [
        {
            "email": email,
            "store": subscription.store,
            "productId": subscription.product_id,
            "isActive": subscription.is_active,
            "expiresAt": subscription.expires_at,
        }
        for email, subscription in rows
    ]


def _get_account_token(values: Mapping[str, str]) -> str:
    user_id = db.session.scalar(select(User.id).where(User.auth_subject == values["email"]))
    if user_id is None:
        raise LookupError(f"no user has email {values['email']!r}")
    return str(user_id)


PANEL = ControlPanel(
    "subscriptions",
    "Subscriptions",
    actions=[
        ControlAction(
            "set-purchase-outcome",
            "Set next purchase (pending, cancelled, refused, unavailable)",
            {"email": FREE_EMAIL, "outcome": "refused"},
            set_purchase_outcome,
        ),
        *(build_store_action(event_name) for event_name in STORE_EVENTS),
    ],
    list_rows=list_subscriptions,
)
