import jwt

from tests.support import create_client, create_token


def test_logout_revokes_the_session(client):
    client.post("/auth/logout")

    assert client.get("/me").json["code"] == "session_expired"


def test_logout_keeps_the_other_sessions(app, user, client):
    other_client = create_client(app, user)

    client.post("/auth/logout")

    assert other_client.get("/me").status_code == 200


def test_session_expires_after_ninety_days(client, clock):
    clock.advance(days=90)

    assert client.get("/me").status_code == 401


def test_token_signed_with_another_key_is_refused(anonymous_client, user):
    claims = jwt.decode(create_token(user), options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.load("another-key-of-32-or-more-characters", "HS256"))

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {forged_token}"})

    assert response.status_code == 401
