import pytest
from sqlalchemy import select

from fourscore.accounts.models import SignInCode
from fourscore.core.context import get_settings
from fourscore.core.database import db
from tests.support import create_client, run_concurrently

EMAIL = "ada@example.com"


@pytest.fixture
def request_code(anonymous_client, fakes):
    def send_request(email=EMAIL):
        anonymous_client.post("/auth/code", json={"email": email})
        return fakes.mailbox.messages[-1].code

    return send_request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_account(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mailed_code_signs_in_a_new_user_without_a_profile(anonymous_client, request_code):
    token = verify_code(anonymous_client, request_code()).json["token"]

    account = get_account(anonymous_client, token).json

    assert (account["email"], account["displayName"], account["tier"]) == (EMAIL, None, "free")


def test_email_is_case_insensitive(anonymous_client, request_code, user):
    code = request_code(user.auth_subject.upper())

    token = verify_code(anonymous_client, code, user.auth_subject.title()).json["token"]

    assert get_account(anonymous_client, token).json["id"] == str(user.id)


def test_code_is_single_use(anonymous_client, request_code):
    code = request_code()
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).json["code"] == "invalid_code"


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(
    anonymous_client, request_code, clock, elapsed_seconds, expected_status
):
    code = request_code()
    clock.advance(seconds=elapsed_seconds)

    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(anonymous_client, request_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(anonymous_client, get_wrong_code(code))

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_concurrent_attempts_are_all_counted(app, anonymous_client, request_code):
    code = request_code()

    run_concurrently([lambda: verify_code(create_client(app), get_wrong_code(code))] * 5)

    assert verify_code(anonymous_client, code).status_code == 400


def test_code_is_stored_hashed(request_code):
    code = request_code()

    assert len(db.session.scalar(select(SignInCode.code_hash))) == 64 != len(code)


def test_reply_is_the_same_for_known_and_unknown_addresses(anonymous_client, user):
    known = anonymous_client.post("/auth/code", json={"email": user.auth_subject})
    unknown = anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


@pytest.mark.parametrize("setting_name", ["sign_in_limit_per_email", "sign_in_limit_per_ip"])
def test_code_requests_are_rate_limited(anonymous_client, monkeypatch, setting_name):
    monkeypatch.setattr(get_settings(), setting_name, "2 per hour")

    responses = [anonymous_client.post("/auth/code", json={"email": EMAIL}) for _ in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


@pytest.mark.parametrize("email", ["ada", "ada@example.com\r\nBcc: eve@example.com", ""])
def test_malformed_email_is_refused(anonymous_client, email):
    response = anonymous_client.post("/auth/code", json={"email": email})

    assert (response.status_code, list(response.json["details"])) == (422, ["email"])


def test_unreachable_mail_server_names_its_variable(anonymous_client, config, monkeypatch):
    unused_port = config.control_port
    monkeypatch.setattr(get_settings().smtp, "port", unused_port)

    response = anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert response.status_code == 503
    assert "SMTP_HOST" in response.json["message"]
