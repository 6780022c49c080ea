from collections import Counter
from unittest.mock import Mock

import pytest

from fourscore.alerts import delivery
from fourscore.alerts.models import AlertKind
from fourscore.alerts.tasks import dispatch_pushes
from fourscore.core.database import db
from tests.alerts.support import follow_company, list_alert_texts, register_device, store_alerts
from tests.support import create_client, run_concurrently


@pytest.fixture(autouse=True)
def token(client):
    return register_device(client)


def send_alerts(company, kind=AlertKind.SCORE, count=1):
    store_alerts(company, kind, count)
    dispatch_pushes()


def test_capped_alerts_stay_in_inbox(client, company, pushes):
    send_alerts(company, count=12)

    assert (len(pushes), len(list_alert_texts(client))) == (10, 12)


def test_cap_covers_any_24_hours(clock, company, pushes):
    send_alerts(company, count=6)
    clock.advance(hours=23)
    send_alerts(company, count=6)
    assert len(pushes) == 10
    clock.advance(hours=1)

    send_alerts(company, count=10)

    assert len(pushes) == 16


def test_news_cannot_crowd_out_a_score_alert(company, pushes):
    send_alerts(company, AlertKind.NEWS, count=12)

    send_alerts(company)

    assert Counter(push.title for push in pushes) == {"AAPL: news": 5, "AAPL: score": 1}


def test_score_alert_takes_precedence_in_one_batch(company, pushes):
    store_alerts(company, AlertKind.ANALYST, count=10)

    send_alerts(company)

    assert Counter(push.title for push in pushes) == {"AAPL: analyst": 9, "AAPL: score": 1}


def test_cap_holds_under_concurrent_workers(app, user, company, pushes):
    user_id = user.id
    detached_company = Mock(id=company.id)

    def run_worker():
        with app.app_context():
            for _ in range(3):
                store_alerts(detached_company, count=2)
                delivery.deliver_alerts([user_id])

    run_concurrently([run_worker] * 6)

    assert len(pushes) == len({push.data["alertId"] for push in pushes}) == 10


def test_redelivered_task_after_crash_sends_no_duplicate(user, company, pushes, monkeypatch):
    send_messages = delivery.send_messages

    def send_then_crash(messages):
        send_messages(messages)
        raise SystemExit

    store_alerts(company)
    with monkeypatch.context() as patch:
        patch.setattr(delivery, "send_messages", send_then_crash)
        with pytest.raises(SystemExit):
            delivery.deliver_alerts([user.id])
    db.session.rollback()

    delivery.deliver_alerts([user.id])

    assert len(pushes) == 1


def test_alert_delayed_by_an_outage_is_not_pushed(clock, company, pushes):
    store_alerts(company)
    clock.advance(hours=13)

    dispatch_pushes()

    assert pushes == []


def test_target_is_not_pushed_after_lapse(
    subscriber, subscriber_client, company, pushes, end_subscription
):
    register_device(subscriber_client)
    follow_company(subscriber, company)
    store_alerts(company, AlertKind.TARGET)
    end_subscription()

    dispatch_pushes()

    assert pushes == []


def test_each_device_gets_all_ten_pushes(app, user, company, pushes):
    register_device(create_client(app, user), "android")

    send_alerts(company, count=11)

    assert Counter(push.provider for push in pushes) == {"apns": 10, "fcm": 10}


def test_token_belongs_to_the_last_user(subscriber_client, company, token, pushes):
    register_device(subscriber_client, token=token)

    send_alerts(company)

    assert pushes == []


def test_new_token_replaces_the_previous_one(client, company, pushes):
    new_token = register_device(client)

    send_alerts(company)

    assert [push.token for push in pushes] == [new_token]


def test_sign_out_stops_pushes(client, company, pushes):
    client.post("/auth/logout")

    send_alerts(company)

    assert pushes == []


def test_session_expiry_stops_pushes(clock, company, pushes):
    clock.advance(days=90)

    send_alerts(company)

    assert pushes == []


@pytest.mark.parametrize("token_text", ["", "short", "a/b" * 20, "a" * 1025])
def test_malformed_token_is_refused(client, token_text):
    response = client.put("/devices", json={"token": token_text, "platform": "ios"})

    assert response.json["code"] == "validation_error"
