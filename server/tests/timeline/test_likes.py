from functools import partial

from fourscore.timeline.models import PostStatus
from tests.factories import UserFactory
from tests.support import create_client, run_concurrently
from tests.timeline.factories import PostFactory


def test_liking_twice_counts_once(client, post):
    client.put(f"/posts/{post.id}/like")

    assert client.put(f"/posts/{post.id}/like").json == {"isLiked": True, "likeCount": 1}


def test_unliking_twice_removes_only_own_like(client, subscriber_client, post):
    path = f"/posts/{post.id}/like"
    subscriber_client.put(path)
    client.put(path)
    client.delete(path)

    assert client.delete(path).json == {"isLiked": False, "likeCount": 1}


def test_is_liked_is_per_user(client, subscriber_client, post):
    client.put(f"/posts/{post.id}/like")

    assert client.get("/posts").json["items"][0]["isLiked"] is True
    assert subscriber_client.get("/posts").json["items"][0]["isLiked"] is False


def test_50_concurrent_likes_count_50(app, post):
    clients = [create_client(app, user) for user in UserFactory.create_batch(50)]

    run_concurrently([partial(client.put, f"/posts/{post.id}/like") for client in clients])

    assert clients[0].get(f"/posts/{post.id}").json["likeCount"] == 50


def test_concurrent_likes_of_one_user_count_once(app, user, post):
    clients = [create_client(app, user) for _ in range(5)]

    responses = run_concurrently(
        [partial(client.put, f"/posts/{post.id}/like") for client in clients]
    )

    assert [response.json["likeCount"] for response in responses] == [1] * 5


def test_hidden_post_cannot_be_liked(client, user, subscriber_client):
    path = f"/posts/{PostFactory(author=user, status=PostStatus.HIDDEN).id}/like"

    assert client.put(path).json["code"] == "post_hidden"
    assert subscriber_client.put(path).json["code"] == "post_not_found"


def test_account_deletion_removes_posts_and_corrects_counts(client, user, subscriber_client, post):
    PostFactory(author=user)
    client.put(f"/posts/{post.id}/like")
    subscriber_client.put(f"/posts/{post.id}/like")

    client.delete("/me")

    items = subscriber_client.get("/posts").json["items"]
    assert [(item["text"], item["likeCount"]) for item in items] == [(post.text, 1)]


def test_concurrent_account_deletions_keep_counts_exact(app, client):
    users = UserFactory.create_batch(4)
    posts = [PostFactory(), *(PostFactory(author=user) for user in users)]
    clients = [create_client(app, user) for user in users]
    for liker_client in clients:
        for post in posts:
            liker_client.put(f"/posts/{post.id}/like")

    responses = run_concurrently([partial(liker.delete, "/me") for liker in clients])

    assert [response.status_code for response in responses] == [204] * 4
    assert [item["likeCount"] for item in client.get("/posts").json["items"]] == [0]
