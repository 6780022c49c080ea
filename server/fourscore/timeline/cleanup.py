from uuid import UUID

from sqlalchemy import delete, select, union, update

from fourscore.core.database import db
from fourscore.timeline.models import Like, Post


def remove_user_likes(user_id: UUID) -> None:
    """Runs in the account deletion transaction and does not commit."""
    liked_ids = select(Like.post_id).where(Like.user_id == user_id)
    own_ids = select(Post.id).where(Post.author_id == user_id)
    # Locking in id order keeps two concurrent account deletions from deadlocking.
    db.session.execute(
        select(Post.id)
        .where(Post.id.in_(union(liked_ids, own_ids)))
        .order_by(Post.id)
        .with_for_update()
    )
    db.session.execute(
        update(Post).where(Post.id.in_(liked_ids)).values(like_count=Post.like_count - 1)
    )
    db.session.execute(delete(Like).where(Like.user_id == user_id))
