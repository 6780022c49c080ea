import pytest
from sqlalchemy import text

from fourscore.alerts.models import Alert, AlertEvent, AlertKind
from fourscore.billing.models import Store
from fourscore.core.database import db
from tests.brokers.support import link_broker, post_order
from tests.factories import CompanyFactory
from tests.practice.support import post_trade
from tests.support import TEST_NOW, create_client
from tests.timeline.factories import PostFactory


def list_tables_that_mention(value):
    statement = 'SELECT EXISTS (SELECT FROM "{}" AS record WHERE strpos(record::text, :value) > 0)'
    return {
        name
        for name in db.metadata.tables
        if db.session.scalar(text(statement.format(name)), {"value": str(value)})
    }


def list_tables_with_a_user_column():
    def refers_to_user(column):
        return column is db.metadata.tables["users"].c.id or any(
            refers_to_user(key.column) for key in column.foreign_keys
        )

    return {
        table.name
        for table in db.metadata.tables.values()
        if any(refers_to_user(column) for column in table.columns)
    }


@pytest.fixture
def active_user(user, client, fakes):
    """`user`, after using every feature that stores personal data."""
    company = CompanyFactory(ticker="AAPL")
    other_post = PostFactory()
    client.post("/auth/code", json={"email": user.auth_subject})
    client.put("/favorites/AAPL", json={})
    client.put("/devices", json={"token": "a" * 64, "platform": "ios"})
    subscription = fakes.stores.sell_subscription(Store.APP_STORE, str(user.id))
    client.post("/entitlements", json=fakes.stores.build_purchase(subscription))
    post_trade(client, "buy", "1", "AAPL")
    post_order(client, link_broker(client))
    client.post("/connections", json={"broker": "alderpoint"})
    PostFactory(author=user)
    client.put(f"/posts/{other_post.id}/like")
    client.post(f"/posts/{other_post.id}/reports", json={"reason": "spam"})
    client.put(f"/blocks/{other_post.author_id}")
    event = AlertEvent(
        key="score", company=company, kind=AlertKind.SCORE, title="", body="", created_at=TEST_NOW
    )
    db.session.add(Alert(user_id=user.id, event=event, event_key="score", created_at=TEST_NOW))
    db.session.commit()
    return user


def test_fixture_fills_every_table_that_refers_to_a_user(active_user):
    assert list_tables_that_mention(active_user.id) == list_tables_with_a_user_column()


def test_no_table_mentions_the_deleted_user(active_user, client):
    user_id, email = active_user.id, active_user.auth_subject

    client.delete("/me")

    assert list_tables_that_mention(user_id) | list_tables_that_mention(email) == set()


def test_deletion_ends_every_session(app, user, client):
    other_client = create_client(app, user)

    client.delete("/me")

    assert other_client.get("/me").json["code"] == "session_expired"


def test_deletion_keeps_other_accounts(client, subscriber_client):
    client.delete("/me")

    assert subscriber_client.get("/me").json["tier"] == "subscriber"
