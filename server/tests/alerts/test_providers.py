import logging

import pytest
from sqlalchemy import select

from fourscore.alerts.models import DeviceToken
from fourscore.alerts.tasks import dispatch_pushes
from fourscore.core.context import get_settings
from fourscore.core.database import db
from tests.alerts.support import list_alert_texts, register_device, store_alerts


@pytest.fixture(params=["ios", "android"])
def token(request, client):
    return register_device(client, request.param)


@pytest.fixture
def send_alert(company):
    def send(body="Body"):
        store_alerts(company, body=body)
        dispatch_pushes()

    return send


def list_tokens():
    return db.session.scalars(select(DeviceToken.token)).all()


def test_push_carries_text_and_ticker(token, send_alert, pushes):
    send_alert('Café "<b>" & 日本')

    [push] = pushes
    assert (push.token, push.body, push.data["ticker"]) == (token, 'Café "<b>" & 日本', "AAPL")


def test_long_text_is_shortened_to_fit(token, send_alert, pushes):
    send_alert("📈📈📈📈📈📈📈📈📈 " * 300)

    assert pushes[0].body.endswith("📈…")


def test_unregistered_token_is_deleted(token, fakes, send_alert):
    fakes.push.devices.unregistered_tokens.add(token)

    send_alert()

    assert list_tokens() == []


def test_failed_push_is_dropped_and_its_alert_stays(client, token, fakes, send_alert, pushes):
    fakes.push.apns.is_failing = fakes.push.fcm.is_failing = True
    send_alert()
    fakes.push.apns.is_failing = fakes.push.fcm.is_failing = False

    dispatch_pushes()

    assert (pushes, len(list_alert_texts(client)), list_tokens()) == ([], 1, [token])


def test_unreachable_provider_is_logged_without_token(
    token, config, send_alert, caplog, monkeypatch
):
    # The test's own API port, on which nothing listens.
    monkeypatch.setattr(get_settings().push, "apns_url", config.api_url)
    monkeypatch.setattr(get_settings().push, "fcm_url", config.api_url)

    send_alert()

    assert "Dropped 1" in caplog.text
    assert token not in caplog.text


def test_delivered_push_logs_no_token(token, send_alert, caplog):
    with caplog.at_level(logging.INFO):
        send_alert()

    assert token not in caplog.text


def test_unconfigured_provider_is_not_called(token, send_alert, pushes, caplog, monkeypatch):
    monkeypatch.setattr(get_settings().push, "apns_key_file", None)
    monkeypatch.setattr(get_settings().push, "fcm_service_account_file", None)

    send_alert()

    assert pushes == []
    assert "_FILE is not set" in caplog.text


def test_apns_provider_token_is_reused_for_20_to_60_minutes(client, clock, fakes, send_alert):
    register_device(client)
    clock.advance(days=1)

    for minutes in (0, 20, 39):
        clock.advance(minutes=minutes)
        send_alert()

    first, second = fakes.push.apns.issued_at_by_provider_token.values()
    assert second - first == 59 * 60


def test_expired_apns_provider_token_is_renewed(client, fakes, send_alert, pushes):
    register_device(client)
    send_alert()
    issue_times = fakes.push.apns.issued_at_by_provider_token
    issue_times.update(dict.fromkeys(issue_times, 0))

    send_alert()

    assert len(pushes) == 2


def test_revoked_fcm_access_token_is_renewed(client, fakes, send_alert, pushes):
    register_device(client, "android")
    send_alert()
    fakes.push.fcm.oauth.expiry_by_token.clear()

    send_alert()

    assert len(pushes) == 2


def test_fcm_404_for_wrong_address_keeps_token(client, config, send_alert, monkeypatch):
    token = register_device(client, "android")
    monkeypatch.setattr(get_settings().push, "fcm_url", f"{config.fakes_url}/missing")

    send_alert()

    assert list_tokens() == [token]


def test_failing_token_endpoint_is_called_once_for_a_batch(client, clock, company, fakes, pushes):
    register_device(client, "android")
    clock.advance(days=2)
    fakes.push.fcm.oauth.is_failing = True
    store_alerts(company, count=5)

    dispatch_pushes()

    assert (fakes.push.fcm.oauth.request_count, pushes) == (1, [])
