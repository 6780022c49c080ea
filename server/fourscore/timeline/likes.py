from uuid import UUID

from fourscore.core.database import db
from fourscore.timeline.errors import PostHiddenError
from fourscore.timeline.models import Like, PostStatus
from fourscore.timeline.posts import lock_readable_post
from fourscore.timeline.schemas import LikeState


def set_like(user_id: UUID, post_id: UUID, is_liked: bool) -> LikeState:
    """Idempotent. The post's row lock keeps `like_count` equal to its number of likes."""
    post = lock_readable_post(user_id, post_id)
    if is_liked and post.status is PostStatus.HIDDEN:
        raise PostHiddenError(f"post {post_id} is hidden and cannot be liked")
    like = db.session.get(Like, (post_id, user_id))
    if is_liked and like is None:
        db.session.add(Like(post_id=post_id, user_id=user_id))
        post.like_count += 1
    elif not is_liked and like is not None:
        db.session.delete(like)
        post.like_count -= 1
    state = LikeState(is_liked=is_liked, like_count=post.like_count)
    db.session.commit()
    return state
