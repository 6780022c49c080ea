from datetime import timedelta

import pytest

from tests.factories import EntitlementFactory
from tests.support import TEST_NOW

PROFILE = {"displayName": "Zoë", "country": "DE", "currency": "EUR", "experience": "advanced"}


def test_saved_profile_is_returned(client):
    client.put("/me", json=PROFILE)

    assert PROFILE.items() <= client.get("/me").json.items()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " a "),
        ("displayName", "a" * 31),
        ("displayName", "a\x00b"),
        ("country", "XX"),
        ("currency", "ZZZ"),
        ("experience", "guru"),
        ("role", "moderator"),
    ],
)
def test_invalid_profile_names_the_field(client, field, value):
    response = client.put("/me", json={**PROFILE, field: value})

    assert (response.status_code, list(response.json["details"])) == (422, [field])


@pytest.mark.parametrize(
    ("active", "expires_at", "expected_tier"),
    [
        (True, None, "subscriber"),
        (True, TEST_NOW + timedelta(seconds=1), "subscriber"),
        (True, TEST_NOW, "free"),
        (False, None, "free"),
    ],
)
def test_tier_follows_the_entitlement(client, user, active, expires_at, expected_tier):
    EntitlementFactory(user_id=user.id, active=active, expires_at=expires_at)

    assert client.get("/me").json["tier"] == expected_tier
