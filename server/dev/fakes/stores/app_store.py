from datetime import datetime
from pathlib import Path
from typing import Any
from uuid import uuid4

from cryptography.hazmat.primitives.asymmetric import ec

from dev.config import DevConfig
from dev.fakes.keys import ensure_ec_key_file, ensure_key_file, load_ec_key
from dev.fakes.stores.certificates import JwsSigner, issue_root_certificate
from dev.fakes.stores.ledger import SoldSubscription
from fourscore.core.clock import Clock

BUNDLE_ID = "app.fourscore"
ENVIRONMENT = "Sandbox"


def load_root_key(config: DevConfig) -> ec.EllipticCurvePrivateKey:
    return load_ec_key(ensure_ec_key_file(config, "app-store-root.pem"))


def ensure_root_certificate_file(config: DevConfig) -> Path:
    return ensure_key_file(
        config, "app-store-root.cer", lambda: issue_root_certificate(load_root_key(config))
    )


class FakeAppStore:
    def __init__(self, config: DevConfig, clock: Clock) -> None:
        self.signer = JwsSigner(load_root_key(config))
        self._clock = clock

    def build_transaction(self, subscription: SoldSubscription) -> dict[str, Any]:
        return {
            "transactionId": str(_to_milliseconds(subscription.purchased_at)),
            "originalTransactionId": subscription.store_id,
            "bundleId": BUNDLE_ID,
            "environment": ENVIRONMENT,
            "type": "Auto-Renewable Subscription",
            "productId": subscription.product_id,
            "appAccountToken": subscription.account_token,
            "originalPurchaseDate": _to_milliseconds(subscription.started_at),
            "purchaseDate": _to_milliseconds(subscription.purchased_at),
            "expiresDate": _to_milliseconds(subscription.expires_at),
            "revocationDate": _to_milliseconds(subscription.refunded_at),
            "signedDate": _to_milliseconds(self._clock.get_now()),
        }

    def sign_transaction(self, subscription: SoldSubscription) -> str:
        return self.signer.sign_payload(self.build_transaction(subscription))

    def build_notification(
        self, subscription: SoldSubscription, notification_type: str
    ) -> dict[str, str]:
        """Return the request body of a version 2 server notification."""
        signed_date = _to_milliseconds(self._clock.get_now())
        renewal_info = {
            "originalTransactionId": subscription.store_id,
            "autoRenewStatus": int(subscription.will_renew),
            "gracePeriodExpiresDate": _to_milliseconds(subscription.grace_expires_at),
            "environment": ENVIRONMENT,
            "signedDate": signed_date,
        }
        payload = {
            "notificationType": notification_type,
            "notificationUUID": str(uuid4()),
            "version": "2.0",
            "signedDate": signed_date,
            "data": {
                "bundleId": BUNDLE_ID,
                "environment": ENVIRONMENT,
                "signedTransactionInfo": self.sign_transaction(subscription),
                "signedRenewalInfo": self.signer.sign_payload(renewal_info),
            },
        }
        return {"signedPayload": self.signer.sign_payload(payload)}


def _to_milliseconds(instant: datetime | None) -> int | None:
    return round(instant.timestamp() * 1000) if instant else None
