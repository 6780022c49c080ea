"""The App Store and Google Play: the purchase sheet that the dev app calls, and the server side."""

import secrets
from typing import Literal

from flask import Blueprint, jsonify, request
from flask.typing import ResponseReturnValue

from dev.config import DevConfig
from dev.fakes.google_oauth import ensure_service_account_file
from dev.fakes.stores.app_store import FakeAppStore, ensure_root_certificate_file
from dev.fakes.stores.google_play import FakeGooglePlay
from dev.fakes.stores.ledger import PLANS, Ledger, SoldSubscription
from fourscore.billing.models import Store
from fourscore.core.clock import Clock
from fourscore.settings.billing import BillingSettings

PurchaseOutcome = Literal["purchased", "pending", "cancelled", "refused", "unavailable"]


def build_settings(config: DevConfig) -> BillingSettings:
    return BillingSettings(
        app_store_root_certificate_file=ensure_root_certificate_file(config),
        app_store_environments=frozenset({"Sandbox"}),
        play_service_account_file=ensure_service_account_file(config, "/stores/play/token"),
        play_api_url=f"{config.fakes_url}/stores/play",
    )


class FakeStores:
    def __init__(self, config: DevConfig, clock: Clock) -> None:
        self._clock = clock
        self.ledger = Ledger(config.data_directory / "store-ledger.json")
        self.app_store = FakeAppStore(config, clock)
        self.play = FakeGooglePlay(config, clock, self.ledger)
        self.next_outcome_by_account_token: dict[str, PurchaseOutcome] = {}
        self.blueprint = Blueprint("stores", __name__, url_prefix="/stores")
        self.blueprint.register_blueprint(self.play.blueprint)
        self.blueprint.get("/plans")(self._list_plans)
        self.blueprint.get("/accounts/<store_account>/purchases")(self._list_purchases)
        self.blueprint.post("/accounts/<store_account>/purchases")(self._create_purchase)

    def reset(self) -> None:
        self.ledger.subscriptions = {}
        self.next_outcome_by_account_token.clear()
        self.play.reset()

    def sell_subscription(
        self,
        store: Store,
        account_token: str | None,
        product_id: str = "fourscore.plus.monthly",
        store_account: str = "default",
        is_pending: bool = False,
    ) -> SoldSubscription:
        now = self._clock.get_now()
        is_app_store = store is Store.APP_STORE
        subscription = SoldSubscription(
            store=store,
            store_id=str(secrets.randbits(50)) if is_app_store else secrets.token_urlsafe(48),
            store_account=store_account,
            account_token=account_token,
            product_id=product_id,
            started_at=now,
            purchased_at=now,
            expires_at=now + PLANS[product_id].duration,
            is_pending=is_pending,
        )
        self.ledger.save_subscription(subscription)
        return subscription

    def renew_subscription(self, subscription: SoldSubscription) -> None:
        now = self._clock.get_now()
        duration = PLANS[subscription.product_id].duration
        subscription.purchased_at = now
        subscription.expires_at = max(now, subscription.expires_at) + duration
        subscription.refunded_at = subscription.grace_expires_at = None
        subscription.will_renew = True
        self.ledger.save_subscription(subscription)

    def approve_subscription(self, subscription: SoldSubscription) -> None:
        subscription.is_pending = False
        self.ledger.save_subscription(subscription)

    def cancel_subscription(self, subscription: SoldSubscription) -> None:
        subscription.will_renew = False
        self.ledger.save_subscription(subscription)

    def expire_subscription(self, subscription: SoldSubscription) -> None:
        subscription.expires_at = self._clock.get_now()
        self.cancel_subscription(subscription)

    def refund_subscription(self, subscription: SoldSubscription) -> None:
        subscription.refunded_at = self._clock.get_now()
        self.cancel_subscription(subscription)

    def build_purchase(self, subscription: SoldSubscription) -> dict[str, str]:
        """Return what the phone receives from the store: the body of POST /entitlements."""
        if subscription.store is Store.APP_STORE:
            receipt = self.app_store.sign_transaction(subscription)
        else:
            receipt = subscription.store_id
        return {"store": subscription.store, "receipt": receipt}

    def _list_plans(self) -> ResponseReturnValue:
        return [
            {"productId": product_id, "period": plan.period, "price": plan.price, "currency": "USD"}
            for product_id, plan in PLANS.items()
        ]

    def _list_purchases(self, store_account: str) -> ResponseReturnValue:
        return [
            self.build_purchase(subscription)
            for subscription in self.ledger.subscriptions.values()
            if subscription.store_account == store_account
            and not (subscription.is_pending or subscription.refunded_at)
            and subscription.expires_at > self._clock.get_now()
        ]

    def _create_purchase(self, store_account: str) -> ResponseReturnValue:
        body = request.get_json()
        outcome = self.next_outcome_by_account_token.pop(body["accountToken"], "purchased")
        if outcome not in ("purchased", "pending"):
            return jsonify(outcome=outcome)
        subscription = self.sell_subscription(
            Store(body["store"]),
            body["accountToken"],
            body["productId"],
            store_account,
            is_pending=outcome == "pending",
        )
        purchase = None if subscription.is_pending else self.build_purchase(subscription)
        return jsonify(outcome=outcome, purchase=purchase)
