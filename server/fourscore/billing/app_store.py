"""Verifies the App Store's signed transactions and server notifications (version 2)."""

import base64
from typing import TypeVar
from uuid import UUID

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime, Field, TypeAdapter

from fourscore.billing.errors import InvalidPurchaseError
from fourscore.billing.models import Store
from fourscore.billing.purchase import StorePayload, VerifiedPurchase
from fourscore.core.context import get_settings
from fourscore.core.errors import DependencyUnavailableError

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
_CHAIN_ADAPTER = TypeAdapter(tuple[str, str, str])
_VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    TypeError,
    ValueError,
)


class SignedPayload(StorePayload):
    # pydantic reads the App Store's millisecond timestamps as such.
    signed_date: AwareDatetime


class Transaction(SignedPayload):
    original_transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    app_account_token: UUID | None = None
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


class RenewalInfo(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(StorePayload):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    id: UUID = Field(alias="notificationUUID")
    data: NotificationData = NotificationData()


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def verify_transaction(
    signed_transaction: str, signed_renewal_info: str | None = None
) -> VerifiedPurchase:
    settings = get_settings().billing
    transaction = _decode_signed_payload(signed_transaction, Transaction)
    for field_name, value, allowed_values in (
        ("bundleId", transaction.bundle_id, {settings.app_store_bundle_id}),
        ("environment", transaction.environment, settings.app_store_environments),
        ("productId", transaction.product_id, settings.product_ids),
    ):
        if value not in allowed_values:
            raise InvalidPurchaseError(
                f"{field_name} must be one of {sorted(allowed_values)}, got {value!r}"
            )
    expires_at, will_renew = transaction.expires_date, None
    if signed_renewal_info:
        renewal = _decode_signed_payload(signed_renewal_info, RenewalInfo)
        expires_at = max(expires_at, renewal.grace_period_expires_date or expires_at)
        will_renew = renewal.auto_renew_status
    return VerifiedPurchase(
        store=Store.APP_STORE,
        store_id=transaction.original_transaction_id,
        buyer_id=transaction.app_account_token,
        product_id=transaction.product_id,
        is_active=transaction.revocation_date is None,
        will_renew=will_renew,
        purchased_at=transaction.purchase_date,
        expires_at=expires_at,
        reported_at=transaction.signed_date,
    )


def verify_notification(signed_payload: str) -> tuple[UUID, VerifiedPurchase | None]:
    """Return the notification's id and its purchase. A TEST notification has no purchase."""
    notification = _decode_signed_payload(signed_payload, Notification)
    data = notification.data
    if data.signed_transaction_info is None:
        return notification.id, None
    purchase = verify_transaction(data.signed_transaction_info, data.signed_renewal_info)
    return notification.id, purchase


def _decode_signed_payload(token: str, payload_type: type[PayloadT]) -> PayloadT:
    root = _load_root_certificate()
    try:
        # The third certificate is the sender's own root, which proves nothing.
        leaf, intermediate = (
            x509.load_der_x509_certificate(base64.b64decode(encoded))
            for encoded in _CHAIN_ADAPTER.validate_python(
                jwt.get_unverified_header(token).get("x5c")
            )[:2]
        )
        intermediate.verify_directly_issued_by(root)
        leaf.verify_directly_issued_by(intermediate)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
        leaf.extensions.get_extension_for_oid(LEAF_OID)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise TypeError("leaf certificate must hold an elliptic curve key")
        claims = jwt.decode(token, jwt.Key.load(public_key, "ES256"), ["ES256"])
        payload = payload_type.model_validate(claims)
    except _VERIFICATION_ERRORS as error:
        raise InvalidPurchaseError(
            f"JWS is not a {payload_type.__name__} signed by the App Store"
        ) from error
    for certificate in (leaf, intermediate, root):
        start, end = certificate.not_valid_before_utc, certificate.not_valid_after_utc
        if not start <= payload.signed_date <= end:
            raise InvalidPurchaseError(
                f"signedDate must be between {start} and {end}, got {payload.signed_date}"
            )
    return payload


def _load_root_certificate() -> x509.Certificate:
    path = get_settings().billing.app_store_root_certificate_file
    if path is None:
        raise DependencyUnavailableError("App Store", "BILLING_APP_STORE_ROOT_CERTIFICATE_FILE")
    return x509.load_der_x509_certificate(path.read_bytes())
