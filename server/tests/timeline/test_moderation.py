from functools import partial

import pytest

from fourscore.accounts.models import Role
from tests.factories import UserFactory
from tests.support import create_client, run_concurrently
from tests.timeline.factories import PostFactory


@pytest.fixture
def moderator_client(app):
    return create_client(app, UserFactory(role=Role.MODERATOR))


@pytest.fixture
def reporter_clients(app):
    return [create_client(app, user) for user in UserFactory.create_batch(3)]


def report_post(clients, post, reason="spam"):
    for client in clients:
        client.post(f"/posts/{post.id}/reports", json={"reason": reason})


def resolve_reports(client, post, decision):
    return client.put(f"/moderation/reports/{post.id}", json={"decision": decision})


def is_readable(client, post):
    return client.get(f"/posts/{post.id}").status_code == 200


def list_reported_posts(client):
    return client.get("/moderation/reports").json["items"]


def test_three_reports_from_one_user_are_one_report(client, moderator_client, post):
    report_post([client] * 3, post)

    assert client.get(f"/posts/{post.id}").json["isReported"] is True
    assert list_reported_posts(moderator_client)[0]["reasons"] == [{"reason": "spam", "count": 1}]


def test_two_reports_leave_a_post_visible(client, reporter_clients, post):
    report_post(reporter_clients[:2], post)

    assert is_readable(client, post)


def test_three_concurrent_reports_hide_a_post(client, reporter_clients, post):
    path = f"/posts/{post.id}/reports"

    run_concurrently(
        [partial(reporter.post, path, json={"reason": "spam"}) for reporter in reporter_clients]
    )

    assert not is_readable(client, post)
    assert client.get("/posts").json["items"] == []


def test_author_sees_own_post_as_pending_review(client, user, reporter_clients):
    report_post(reporter_clients, PostFactory(author=user))

    item = client.get("/posts").json["items"][0]

    assert (item["status"], item["isPendingReview"]) == ("hidden", True)


def test_author_cannot_report_own_post(client, user):
    path = f"/posts/{PostFactory(author=user).id}/reports"

    assert client.post(path, json={"reason": "spam"}).status_code == 403


def test_queue_lists_the_most_frequent_reason_first(moderator_client, reporter_clients, post):
    report_post(reporter_clients[:1], post, "harassment")
    report_post(reporter_clients[1:], post, "spam")

    assert list_reported_posts(moderator_client)[0]["reasons"] == [
        {"reason": "spam", "count": 2},
        {"reason": "harassment", "count": 1},
    ]


def test_dismiss_restores_an_auto_hidden_post(client, moderator_client, reporter_clients, post):
    report_post(reporter_clients, post)

    resolve_reports(moderator_client, post, "dismiss")

    assert is_readable(client, post)
    assert list_reported_posts(moderator_client) == []


def test_same_reporters_cannot_hide_a_post_again(client, moderator_client, reporter_clients, post):
    report_post(reporter_clients, post)
    resolve_reports(moderator_client, post, "dismiss")

    report_post([*reporter_clients, client], post, "offensive")

    assert is_readable(client, post)


def test_hide_closes_the_review(client, user, moderator_client, reporter_clients):
    post = PostFactory(author=user)
    report_post(reporter_clients[:1], post)

    resolve_reports(moderator_client, post, "hide")

    item = client.get(f"/posts/{post.id}").json
    assert (item["status"], item["isPendingReview"]) == ("hidden", False)
    assert not is_readable(moderator_client, post)
    assert list_reported_posts(moderator_client) == []


def test_later_opposite_decision_is_a_conflict(client, moderator_client, post):
    report_post([client], post)
    resolve_reports(moderator_client, post, "hide")

    assert resolve_reports(moderator_client, post, "dismiss").json["code"] == "already_reviewed"


def test_hidden_post_stays_queued_after_its_reporters_delete_their_accounts(
    moderator_client, reporter_clients, post
):
    report_post(reporter_clients, post)

    for reporter in reporter_clients:
        reporter.delete("/me")

    assert list_reported_posts(moderator_client)[0]["post"]["id"] == str(post.id)


def test_moderation_requires_the_role(client, post):
    assert client.get("/moderation/reports").status_code == 403
    assert resolve_reports(client, post, "hide").status_code == 403


def test_command_grants_the_moderator_role(app, client, user):
    app.test_cli_runner().invoke(args=["set-role", user.auth_subject.upper(), "moderator"])

    assert client.get("/moderation/reports").status_code == 200


def test_command_rejects_an_unknown_email(app):
    result = app.test_cli_runner().invoke(args=["set-role", "nobody@example.com", "moderator"])

    assert result.exit_code == 1
    assert "no account has email" in result.output
