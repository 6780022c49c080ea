from datetime import timedelta

import pytest

from fourscore.billing.models import Store
from fourscore.billing.tasks import recheck_play_subscriptions
from fourscore.core.context import get_settings
from tests.billing.support import get_entitlement, get_tier


@pytest.fixture
def subscription(buy_subscription):
    return buy_subscription(Store.GOOGLE_PLAY)


def test_purchase_is_acknowledged(subscription):
    assert subscription.is_acknowledged


def test_failed_acknowledgement_is_retried(stores, buy_subscription):
    stores.play.is_acknowledgement_failing = True
    subscription = buy_subscription(Store.GOOGLE_PLAY)
    stores.play.is_acknowledgement_failing = False

    recheck_play_subscriptions()

    assert subscription.is_acknowledged


def test_pending_purchase_grants_nothing(client, user, stores):
    subscription = stores.sell_subscription(Store.GOOGLE_PLAY, str(user.id), is_pending=True)

    response = client.post("/entitlements", json=stores.build_purchase(subscription))

    assert response.json["code"] == "purchase_pending"
    assert get_tier(client) == "free"


def test_unknown_product_is_refused(client, user, stores):
    subscription = stores.sell_subscription(Store.GOOGLE_PLAY, str(user.id))
    subscription.product_id = "other.product"

    response = client.post("/entitlements", json=stores.build_purchase(subscription))

    assert response.json["code"] == "purchase_invalid"


def test_outage_is_reported_and_grants_nothing(client, user, stores):
    subscription = stores.sell_subscription(Store.GOOGLE_PLAY, str(user.id))
    stores.play.is_read_failing = True

    response = client.post("/entitlements", json=stores.build_purchase(subscription))

    assert response.status_code == 503
    assert get_tier(client) == "free"


def test_daily_recheck_finds_refund(client, clock, stores, subscription):
    stores.refund_subscription(subscription)
    clock.advance(days=1)

    recheck_play_subscriptions()

    assert get_tier(client) == "free"


def test_recheck_finds_renewal_within_the_day(client, clock, stores, subscription):
    clock.advance(days=29, hours=20)
    recheck_play_subscriptions()
    clock.advance(hours=3, minutes=50)
    stores.renew_subscription(subscription)

    recheck_play_subscriptions()

    assert get_entitlement(client)["expiresAt"] == "2027-02-06T23:00:00Z"


def test_cancelled_subscription_keeps_access(client, clock, stores, subscription):
    stores.cancel_subscription(subscription)
    clock.advance(days=1)

    recheck_play_subscriptions()

    entitlement = get_entitlement(client)
    assert (entitlement["active"], entitlement["willRenew"]) == (True, False)


def test_grace_period_keeps_access(client, clock, subscription):
    subscription.grace_expires_at = subscription.expires_at + timedelta(days=7)
    clock.advance(days=31)

    recheck_play_subscriptions()

    assert get_tier(client) == "subscriber"


def test_outage_during_recheck_keeps_access(client, clock, stores, subscription, caplog):
    stores.play.is_read_failing = True
    clock.advance(days=1)

    recheck_play_subscriptions()

    assert get_tier(client) == "subscriber"
    assert subscription.store_id not in caplog.text


def test_wrong_package_name_during_recheck_keeps_access(
    client, clock, subscription, caplog, monkeypatch
):
    monkeypatch.setattr(get_settings().billing, "play_package_name", "app.misspelled")
    clock.advance(days=1)

    recheck_play_subscriptions()

    assert get_tier(client) == "subscriber"
    assert "status 404" in caplog.text
