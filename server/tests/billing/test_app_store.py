from datetime import timedelta
from uuid import uuid4

import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from dev.fakes.stores.app_store import load_root_key
from dev.fakes.stores.certificates import JwsSigner
from fourscore.billing.models import Store
from tests.billing.support import get_entitlement, get_tier
from tests.factories import UserFactory
from tests.support import create_client

NOTIFICATIONS_PATH = "/app-store/notifications"


@pytest.fixture
def transaction(stores, user):
    subscription = stores.sell_subscription(Store.APP_STORE, str(user.id))
    return stores.app_store.build_transaction(subscription)


@pytest.fixture
def subscription(buy_subscription, clock):
    subscription = buy_subscription(Store.APP_STORE)
    clock.advance(days=1)
    return subscription


@pytest.fixture
def send_notification(stores, anonymous_client):
    def send(subscription, notification_type):
        body = stores.app_store.build_notification(subscription, notification_type)
        assert anonymous_client.post(NOTIFICATIONS_PATH, json=body).status_code == 204

    return send


def assert_receipt_refused(client, receipt):
    response = client.post("/entitlements", json={"store": "app_store", "receipt": receipt})
    assert response.json["code"] == "purchase_invalid"
    assert get_tier(client) == "free"


def create_untrusted_signer():
    return JwsSigner(ec.generate_private_key(ec.SECP256R1()))


def test_chain_of_another_root_is_refused(client, transaction):
    assert_receipt_refused(client, create_untrusted_signer().sign_payload(transaction))


@pytest.mark.parametrize("first_trusted_index", [0, 1, 2])
def test_untrusted_key_with_trusted_certificates_is_refused(
    client, stores, transaction, first_trusted_index
):
    signer = create_untrusted_signer()
    signer.chain[first_trusted_index:] = stores.app_store.signer.chain[first_trusted_index:]

    assert_receipt_refused(client, signer.sign_payload(transaction))


@pytest.mark.parametrize("parameter_name", ["leaf_oid", "intermediate_oid"])
def test_certificate_without_its_oid_is_refused(client, config, transaction, parameter_name):
    signer = JwsSigner(load_root_key(config), **{parameter_name: "1.2.3"})

    assert_receipt_refused(client, signer.sign_payload(transaction))


def test_chain_of_two_certificates_is_refused(client, config, transaction):
    signer = JwsSigner(load_root_key(config))
    signer.chain.pop()

    assert_receipt_refused(client, signer.sign_payload(transaction))


@pytest.mark.parametrize(
    "changes",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Production"},
        {"productId": "other.product"},
        {"expiresDate": None},
        {"signedDate": 5_000_000_000_000},
    ],
    ids=lambda changes: next(iter(changes)),
)
def test_mismatched_field_is_refused(client, stores, transaction, changes):
    assert_receipt_refused(client, stores.app_store.signer.sign_payload(transaction | changes))


def test_notification_grants_purchase_that_the_app_never_submitted(
    client, user, stores, send_notification
):
    send_notification(stores.sell_subscription(Store.APP_STORE, str(user.id)), "SUBSCRIBED")

    assert get_tier(client) == "subscriber"


def test_renewal_extends_entitlement(client, stores, subscription, send_notification):
    stores.renew_subscription(subscription)

    send_notification(subscription, "DID_RENEW")

    assert get_entitlement(client)["expiresAt"] == "2027-02-06T23:00:00Z"


def test_cancellation_keeps_access_until_expiry(client, stores, subscription, send_notification):
    stores.cancel_subscription(subscription)

    send_notification(subscription, "DID_CHANGE_RENEWAL_STATUS")

    entitlement = get_entitlement(client)
    assert (entitlement["active"], entitlement["willRenew"]) == (True, False)


def test_refund_ends_access(client, stores, subscription, send_notification):
    stores.refund_subscription(subscription)

    send_notification(subscription, "REFUND")

    assert get_tier(client) == "free"


def test_grace_period_survives_a_restore(client, clock, stores, subscription, send_notification):
    clock.advance(days=30)
    subscription.grace_expires_at = clock.now + timedelta(days=6)
    send_notification(subscription, "DID_FAIL_TO_RENEW")
    clock.advance(days=1)

    client.post("/entitlements/restore", json={"purchases": [stores.build_purchase(subscription)]})

    assert get_tier(client) == "subscriber"


def test_receipt_from_before_refund_is_refused_on_a_new_account(
    app, client, clock, stores, subscription, send_notification
):
    old_purchase = stores.build_purchase(subscription)
    client.delete("/me")
    clock.advance(hours=1)
    stores.refund_subscription(subscription)
    send_notification(subscription, "REFUND")

    response = create_client(app, UserFactory()).post("/entitlements", json=old_purchase)

    assert response.json["code"] == "purchase_inactive"


def test_older_notification_is_ignored(client, clock, stores, subscription, send_notification):
    delayed_body = stores.app_store.build_notification(subscription, "SUBSCRIBED")
    clock.advance(hours=1)
    stores.refund_subscription(subscription)
    send_notification(subscription, "REFUND")

    client.post(NOTIFICATIONS_PATH, json=delayed_body)

    assert get_tier(client) == "free"


def test_repeated_notification_is_applied_once(client, stores, subscription, send_notification):
    body = stores.app_store.build_notification(subscription, "SUBSCRIBED")
    client.post(NOTIFICATIONS_PATH, json=body)
    stores.refund_subscription(subscription)
    send_notification(subscription, "REFUND")

    response = client.post(NOTIFICATIONS_PATH, json=body)

    assert response.status_code == 204
    assert get_tier(client) == "free"


def test_refund_of_earlier_period_keeps_access(
    client, clock, stores, subscription, send_notification
):
    first_period = subscription.model_copy()
    stores.renew_subscription(subscription)
    send_notification(subscription, "DID_RENEW")
    clock.advance(days=1)
    first_period.refunded_at = clock.now

    send_notification(first_period, "REFUND")

    assert get_tier(client) == "subscriber"


def test_repurchase_moves_subscription_to_the_new_buyer(app, client, stores, subscription):
    new_user = UserFactory()
    new_client = create_client(app, new_user)
    subscription.account_token = str(new_user.id)
    stores.renew_subscription(subscription)

    new_client.post("/entitlements", json=stores.build_purchase(subscription))

    assert (get_tier(client), get_tier(new_client)) == ("free", "subscriber")


def test_notification_of_untrusted_signer_is_refused(anonymous_client, transaction):
    payload = {"notificationUUID": str(uuid4()), "signedDate": transaction["signedDate"]}
    body = {"signedPayload": create_untrusted_signer().sign_payload(payload)}

    assert anonymous_client.post(NOTIFICATIONS_PATH, json=body).status_code == 422


def test_notification_without_transaction_is_accepted(anonymous_client, stores, transaction):
    payload = {"notificationUUID": str(uuid4()), "signedDate": transaction["signedDate"]}
    body = {"signedPayload": stores.app_store.signer.sign_payload(payload)}

    assert anonymous_client.post(NOTIFICATIONS_PATH, json=body).status_code == 204
