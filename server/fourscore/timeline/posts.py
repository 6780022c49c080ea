from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.dialects.postgresql import insert

from fourscore.accounts.errors import SessionExpiredError
from fourscore.accounts.models import User
from fourscore.companies.lookup import get_company
from fourscore.companies.schemas import CompanySummary
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import ForbiddenError
from fourscore.core.live import publish_change
from fourscore.core.paging import BIG_INTEGER_CURSOR, PageQuery, decode_cursor, split_page
from fourscore.core.rate_limits import limit_by_key
from fourscore.timeline.errors import PostNotFoundError
from fourscore.timeline.models import Block, Like, Post, PostStatus, Report
from fourscore.timeline.schemas import PostContent, PostItem, PostPage, PostRequest

POST_RATE_LIMIT = "10 per 10 minutes"


def list_posts(user_id: UUID, query: PageQuery) -> PostPage:
    statement = _select_items(user_id).order_by(Post.sequence_number.desc()).limit(query.limit + 1)
    if query.cursor:
        statement = statement.where(
            Post.sequence_number < decode_cursor(query.cursor, BIG_INTEGER_CURSOR)
        )
    rows, next_cursor = split_page(
        db.session.execute(statement).all(), query.limit, lambda row: row.Post.sequence_number
    )
    return PostPage(
        items=[_build_item(user_id, *row) for row in rows], next_cursor=next_cursor, as_of=get_now()
    )


def get_post(user_id: UUID, post_id: UUID) -> PostItem:
    row = db.session.execute(_select_items(user_id).where(Post.id == post_id)).one_or_none()
    if row is None:
        raise PostNotFoundError(post_id)
    return _build_item(user_id, *row)


def create_post(user_id: UUID, request: PostRequest, idempotency_key: str | None) -> PostItem:
    """A repeated `idempotency_key` returns the post that it created."""
    company_id = get_company(request.ticker).id if request.ticker else None
    lock_user(user_id)
    post_id = db.session.scalar(
        insert(Post)
        .values(
            author_id=user_id,
            idempotency_key=idempotency_key,
            text=request.text,
            company_id=company_id,
            created_at=get_now(),
        )
        .on_conflict_do_nothing()
        .returning(Post.id)
    )
    if post_id is None:
        statement = select(Post.id).filter_by(author_id=user_id, idempotency_key=idempotency_key)
        return get_post(user_id, db.session.scalars(statement).one())
    limit_by_key(POST_RATE_LIMIT, f"post:{user_id}")
    item = get_post(user_id, post_id)
    db.session.commit()
    publish_change("posts")
    return item


def delete_post(user_id: UUID, post_id: UUID) -> None:
    post = lock_readable_post(user_id, post_id)
    if post.author_id != user_id:
        raise ForbiddenError(f"only its author may delete post {post_id}")
    db.session.delete(post)
    db.session.commit()
    publish_change("posts")


def lock_user(user_id: UUID) -> None:
    """Keep the account from being deleted until the transaction ends."""
    statement = select(User.id).where(User.id == user_id).with_for_update(read=True, key_share=True)
    if db.session.scalar(statement) is None:
        raise SessionExpiredError("the account was deleted")


def lock_readable_post(user_id: UUID, post_id: UUID) -> Post:
    """Lock the user, then the post. Account deletion takes its locks in the same order."""
    lock_user(user_id)
    return lock_post(post_id, _build_readable_condition(user_id))


def lock_post(post_id: UUID, *conditions: ColumnElement[bool]) -> Post:
    post = db.session.scalar(
        select(Post).where(Post.id == post_id, *conditions).with_for_update(of=Post)
    )
    if post is None:
        raise PostNotFoundError(post_id)
    return post


def build_content(post: Post) -> PostContent:
    return PostContent(
        id=post.id,
        author_id=post.author_id,
        author_name=post.author.display_name or "",
        text=post.text,
        ticker=post.company.ticker if post.company else None,
        company=CompanySummary.model_validate(post.company) if post.company else None,
        like_count=post.like_count,
        status=post.status,
        created_at=post.created_at,
    )


def _build_readable_condition(user_id: UUID) -> ColumnElement[bool]:
    is_blocked = exists().where(Block.user_id == user_id, Block.author_id == Post.author_id)
    return (Post.author_id == user_id) | ((Post.status == PostStatus.VISIBLE) & ~is_blocked)


def _select_items(user_id: UUID) -> Select[Post, bool, bool]:
    return select(
        Post,
        exists().where(Like.post_id == Post.id, Like.user_id == user_id),
        exists().where(Report.post_id == Post.id, Report.reporter_id == user_id),
    ).where(_build_readable_condition(user_id))


def _build_item(user_id: UUID, post: Post, is_liked: bool, is_reported: bool) -> PostItem:
    return PostItem(
        **dict(build_content(post)),
        is_own=post.author_id == user_id,
        is_liked=is_liked,
        is_reported=is_reported,
        is_pending_review=post.status is PostStatus.HIDDEN and post.needs_review,
    )
