from concurrent.futures import ThreadPoolExecutor
from functools import partial
from unittest.mock import Mock

import pytest
from redis import RedisError
from sqlalchemy import delete, select, text

from fourscore.accounts.models import User
from fourscore.billing.models import Store
from fourscore.core.context import get_settings
from fourscore.core.database import db
from fourscore.core.rate_limits import limiter
from tests.billing.support import get_tier
from tests.factories import UserFactory
from tests.support import create_client, run_concurrently, wait_until


def test_purchase_grants_entitlement_until_its_expiry(client, store, buy_subscription):
    buy_subscription(store)

    [item] = client.get("/entitlements").json["items"]

    assert get_tier(client) == "subscriber"
    assert (item["productId"], item["active"]) == ("fourscore.plus.monthly", True)
    assert (item["store"], item["expiresAt"]) == (store, "2027-01-07T23:00:00Z")


def test_entitlement_lapses_at_expiry_without_any_event(client, clock, store, buy_subscription):
    buy_subscription(store)

    clock.advance(days=30)

    assert get_tier(client) == "free"
    assert client.get("/entitlements").json["items"][0]["active"] is False


def test_resubmitted_purchase_gives_one_entitlement(client, stores, store, buy_subscription):
    purchase = stores.build_purchase(buy_subscription(store))

    assert len(client.post("/entitlements", json=purchase).json["items"]) == 1


def test_purchase_publishes_me_to_the_buyer(app, user, buy_subscription, monkeypatch):
    events = []
    socketio = app.extensions["socketio"]
    monkeypatch.setattr(socketio, "emit", lambda name, data, to: events.append((data, to)))

    buy_subscription(Store.APP_STORE)

    assert events == [({"resource": "me"}, f"user:{user.id}")]


def test_expired_purchase_is_refused(client, user, clock, stores, store):
    subscription = stores.sell_subscription(store, str(user.id))
    clock.advance(days=31)

    response = client.post("/entitlements", json=stores.build_purchase(subscription))

    assert response.json["code"] == "purchase_inactive"
    assert get_tier(client) == "free"


def test_refunded_purchase_is_refused(client, user, stores, store):
    subscription = stores.sell_subscription(store, str(user.id))
    stores.refund_subscription(subscription)

    response = client.post("/entitlements", json=stores.build_purchase(subscription))

    assert response.json["code"] == "purchase_inactive"
    assert get_tier(client) == "free"


def test_invented_receipt_is_refused(client, store):
    response = client.post("/entitlements", json={"store": store, "receipt": "a.b.c"})

    assert (response.status_code, response.json["code"]) == (422, "purchase_invalid")


@pytest.mark.parametrize("receipt", ["", "..", "a/b", "a?b", "a" * 16_001])
def test_malformed_receipt_is_a_validation_error(client, receipt):
    response = client.post("/entitlements", json={"store": "google_play", "receipt": receipt})

    assert response.json["code"] == "validation_error"


def test_purchase_of_another_user_is_refused(client, stores, store):
    subscription = stores.sell_subscription(store, str(UserFactory().id))

    response = client.post("/entitlements", json=stores.build_purchase(subscription))

    assert response.json["code"] == "purchase_owned_by_another_account"
    assert get_tier(client) == "free"


def test_purchase_without_account_token_is_refused(client, stores, store):
    subscription = stores.sell_subscription(store, None)

    response = client.post("/entitlements", json=stores.build_purchase(subscription))

    assert response.json["code"] == "purchase_invalid"


def test_purchase_of_deleted_account_restores_to_a_new_one(
    app, client, stores, store, buy_subscription
):
    purchase = stores.build_purchase(buy_subscription(store))
    client.delete("/me")
    new_client = create_client(app, UserFactory())

    new_client.post("/entitlements/restore", json={"purchases": [purchase]})

    assert get_tier(new_client) == "subscriber"


def test_concurrent_claims_grant_one_account(app, client, stores, store, buy_subscription):
    purchase = stores.build_purchase(buy_subscription(store))
    client.delete("/me")
    clients = [create_client(app, UserFactory()) for _ in range(3)]

    run_concurrently([partial(each.post, "/entitlements", json=purchase) for each in clients])

    assert sorted(map(get_tier, clients)) == ["free", "free", "subscriber"]


def test_restore_skips_expired_purchases(client, user, stores, store):
    subscription = stores.sell_subscription(store, str(user.id))
    stores.expire_subscription(subscription)

    body = {"purchases": [stores.build_purchase(subscription)]}
    response = client.post("/entitlements/restore", json=body)

    assert [item["active"] for item in response.json["items"]] == [False]


def test_restore_reports_purchase_of_another_user(client, stores):
    subscription = stores.sell_subscription(Store.APP_STORE, str(UserFactory().id))

    body = {"purchases": [stores.build_purchase(subscription)]}
    response = client.post("/entitlements/restore", json=body)

    assert response.json["code"] == "purchase_owned_by_another_account"


def test_unconfigured_store_is_unavailable(client, user, stores, store, monkeypatch):
    monkeypatch.setattr(get_settings().billing, "app_store_root_certificate_file", None)
    monkeypatch.setattr(get_settings().billing, "play_service_account_file", None)
    subscription = stores.sell_subscription(store, str(user.id))

    response = client.post("/entitlements", json=stores.build_purchase(subscription))

    assert response.status_code == 503
    assert stores.play.oauth.expiry_by_token == {}


def test_purchase_passes_when_redis_cannot_count_it(client, buy_subscription, monkeypatch):
    monkeypatch.setattr(limiter.limiter, "hit", Mock(side_effect=RedisError))

    buy_subscription(Store.APP_STORE)

    assert get_tier(client) == "subscriber"


def test_notification_during_account_deletion_does_not_deadlock(
    anonymous_client, user, stores, buy_subscription
):
    body = stores.app_store.build_notification(buy_subscription(Store.APP_STORE), "DID_RENEW")
    count_blocked_requests = text(
        "SELECT count(*) FROM pg_locks"
        " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )

    with ThreadPoolExecutor() as executor, db.engine.begin() as deletion:
        deletion.execute(select(User.id).where(User.id == user.id).with_for_update())
        request = executor.submit(anonymous_client.post, "/app-store/notifications", json=body)
        wait_until(lambda: deletion.scalar(count_blocked_requests))
        deletion.execute(delete(User).where(User.id == user.id))

    assert request.result().status_code == 204
