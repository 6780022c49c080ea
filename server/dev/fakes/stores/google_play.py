from datetime import datetime, timedelta

from flask import Blueprint
from flask.typing import ResponseReturnValue

from dev.config import DevConfig
from dev.fakes.google_oauth import FakeGoogleOAuth, build_error_response
from dev.fakes.stores.ledger import Ledger, SoldSubscription
from fourscore.billing.models import Store
from fourscore.core.clock import Clock

PURCHASES_PATH = "/androidpublisher/v3/applications/app.fourscore/purchases"
ACKNOWLEDGEMENT_DEADLINE = timedelta(days=3)
TOKEN_RETENTION = timedelta(days=60)


class FakeGooglePlay:
    def __init__(self, config: DevConfig, clock: Clock, ledger: Ledger) -> None:
        self._clock = clock
        self._ledger = ledger
        self.oauth = FakeGoogleOAuth(
            config, clock, "https://www.googleapis.com/auth/androidpublisher"
        )
        self.is_read_failing = False
        self.is_acknowledgement_failing = False
        self.blueprint = Blueprint("play", __name__, url_prefix="/play")
        self.blueprint.post("/token")(self.oauth.issue_token)
        self.blueprint.get(f"{PURCHASES_PATH}/subscriptionsv2/tokens/<token>")(self._get_purchase)
        self.blueprint.post(
            f"{PURCHASES_PATH}/subscriptions/<product_id>/tokens/<token>:acknowledge"
        )(self._acknowledge_purchase)

    def reset(self) -> None:
        self.oauth.reset()
        self.is_read_failing = self.is_acknowledgement_failing = False

    def _get_purchase(self, token: str) -> ResponseReturnValue:
        if error_response := self._check_request(token, self.is_read_failing):
            return error_response
        subscription = self._ledger.subscriptions[token]
        expires_at = _get_expiry(subscription)
        if self._clock.get_now() > expires_at + TOKEN_RETENTION:
            return build_error_response(410, "GONE")
        acknowledgement = "ACKNOWLEDGED" if subscription.is_acknowledged else "PENDING"
        line_item = {
            "productId": subscription.product_id,
            "expiryTime": None if subscription.is_pending else expires_at.isoformat(),
            # Google omits a field that is false.
            "autoRenewingPlan": {"autoRenewEnabled": True} if subscription.will_renew else {},
        }
        return {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "startTime": None if subscription.is_pending else subscription.started_at.isoformat(),
            "subscriptionState": f"SUBSCRIPTION_STATE_{self._get_state(subscription)}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "externalAccountIdentifiers": {
                "obfuscatedExternalAccountId": subscription.account_token
            },
            "lineItems": [line_item],
        }

    def _acknowledge_purchase(self, product_id: str, token: str) -> ResponseReturnValue:
        if error_response := self._check_request(token, self.is_acknowledgement_failing):
            return error_response
        subscription = self._ledger.subscriptions[token]
        if subscription.product_id != product_id or subscription.is_pending:
            return build_error_response(400, "INVALID_ARGUMENT")
        subscription.is_acknowledged = True
        self._ledger.save_subscription(subscription)
        return "", 204

    def _check_request(self, token: str, is_failing: bool) -> ResponseReturnValue | None:
        if is_failing:
            return build_error_response(503, "UNAVAILABLE")
        if not self.oauth.is_request_authorized():
            return build_error_response(401, "UNAUTHENTICATED")
        subscription = self._ledger.subscriptions.get(token)
        if subscription is None or subscription.store is not Store.GOOGLE_PLAY:
            return build_error_response(400, "INVALID_ARGUMENT")
        return None

    def _get_state(self, subscription: SoldSubscription) -> str:
        now = self._clock.get_now()
        if subscription.is_pending:
            return "PENDING"
        is_overdue = now > subscription.started_at + ACKNOWLEDGEMENT_DEADLINE
        if now >= _get_expiry(subscription) or (is_overdue and not subscription.is_acknowledged):
            return "EXPIRED"
        if now >= subscription.expires_at:
            return "IN_GRACE_PERIOD"
        return "ACTIVE" if subscription.will_renew else "CANCELED"


def _get_expiry(subscription: SoldSubscription) -> datetime:
    return subscription.refunded_at or subscription.grace_expires_at or subscription.expires_at
