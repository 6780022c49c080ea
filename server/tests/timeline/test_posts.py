import pytest

from fourscore.core.database import db
from tests.factories import CompanyFactory, UserFactory
from tests.support import create_client, record_queries
from tests.timeline.factories import PostFactory


def list_texts(client, **query):
    return [item["text"] for item in client.get("/posts", query_string=query).json["items"]]


def test_post_shows_author_and_company_score(client, user, subscriber_client):
    CompanyFactory(ticker="AAPL", score=86)

    response = client.post("/posts", json={"text": " <b>Hi</b> ", "ticker": "aapl"})

    item = subscriber_client.get(f"/posts/{response.json['id']}").json
    assert response.status_code == 201
    assert (item["text"], item["authorName"]) == ("<b>Hi</b>", user.display_name)
    assert (item["ticker"], item["company"]["score"], item["isOwn"]) == ("AAPL", 86, False)


def test_500_emoji_are_accepted(client):
    assert client.post("/posts", json={"text": "😀" * 500}).json["text"] == "😀" * 500


@pytest.mark.parametrize("text", ["", " \n ", "😀" * 501, "a\x00b", "\ud83d"], ids=range(5))
def test_invalid_text_is_rejected(client, text):
    assert client.post("/posts", json={"text": text}).status_code == 422


def test_unknown_ticker_is_rejected(client):
    response = client.post("/posts", json={"text": "Hi", "ticker": "NOPE"})

    assert response.json["code"] == "company_not_found"


def test_posting_requires_a_profile(app):
    user = UserFactory(display_name=None, country=None, currency=None, experience=None)

    response = create_client(app, user).post("/posts", json={"text": "Hi"})

    assert response.json["code"] == "profile_required"


def test_retry_with_the_same_idempotency_key_creates_one_post(client):
    for _ in range(2):
        response = client.post("/posts", json={"text": "Hi"}, headers={"Idempotency-Key": "k" * 8})

    assert response.status_code == 201
    assert list_texts(client) == ["Hi"]


def test_eleventh_post_in_ten_minutes_is_rate_limited(client):
    statuses = [client.post("/posts", json={"text": "Hi"}).status_code for _ in range(11)]

    assert statuses == [201] * 10 + [429]
    assert len(list_texts(client)) == 10


def test_ticker_tag_follows_a_rename(client):
    post = PostFactory(company=CompanyFactory(ticker="FB"))
    post.company.ticker = "META"
    db.session.commit()

    assert client.get(f"/posts/{post.id}").json["ticker"] == "META"


def test_pages_neither_repeat_nor_skip_as_posts_arrive(client):
    for text in "abc":
        PostFactory(text=text)
    cursor = client.get("/posts?limit=2").json["nextCursor"]
    PostFactory()

    assert list_texts(client, cursor=cursor) == ["a"]


def test_page_is_one_query_after_authentication(client):
    for company in CompanyFactory.create_batch(3):
        PostFactory(company=company)

    with record_queries() as statements:
        client.get("/posts")

    assert len(statements) == 2


def test_author_deletes_own_post(client, user, subscriber_client):
    path = f"/posts/{PostFactory(author=user).id}"
    subscriber_client.put(f"{path}/like")

    assert client.delete(path).status_code == 204
    assert client.get(path).json["code"] == "post_not_found"


def test_other_user_cannot_delete_a_post(client, post):
    assert client.delete(f"/posts/{post.id}").status_code == 403


def test_blocked_author_is_hidden_from_the_blocker_only(client, subscriber_client, post):
    client.put(f"/blocks/{post.author_id}")

    assert list_texts(client) == []
    assert client.get(f"/posts/{post.id}").status_code == 404
    assert list_texts(subscriber_client) == [post.text]


def test_unblocking_restores_the_posts(client, post):
    client.put(f"/blocks/{post.author_id}")

    client.delete(f"/blocks/{post.author_id}")

    assert list_texts(client) == [post.text]


def test_blocked_authors_are_paged_newest_first(client, clock):
    for name in ("Ann", "Bob"):
        clock.advance(minutes=1)
        client.put(f"/blocks/{UserFactory(display_name=name).id}")

    first_page = client.get("/blocks?limit=1").json
    second_page = client.get("/blocks", query_string={"cursor": first_page["nextCursor"]}).json

    items = first_page["items"] + second_page["items"]
    assert [item["authorName"] for item in items] == ["Bob", "Ann"]


def test_user_cannot_block_self(client, user):
    assert client.put(f"/blocks/{user.id}").status_code == 422
