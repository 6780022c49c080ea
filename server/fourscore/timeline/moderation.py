"""Reports, automatic hiding and moderators' decisions."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import func, select, update

from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import ForbiddenError
from fourscore.core.live import publish_change
from fourscore.core.paging import BIG_INTEGER_CURSOR, PageQuery, decode_cursor, split_page
from fourscore.core.rate_limits import limit_by_key
from fourscore.timeline.errors import AlreadyReviewedError
from fourscore.timeline.models import Post, PostStatus, Report, ReportReason, ReportStatus
from fourscore.timeline.posts import build_content, lock_post, lock_readable_post
from fourscore.timeline.schemas import ReportedPost, ReportedPostPage, ReportReasonCount

AUTO_HIDE_REPORT_COUNT = 3
REPORT_RATE_LIMIT = "30 per hour"

IS_OPEN = Report.status == ReportStatus.OPEN


def report_post(user_id: UUID, post_id: UUID, reason: ReportReason) -> None:
    """A user's second report of a post changes nothing, even after the first was dismissed."""
    post = lock_readable_post(user_id, post_id)
    if post.author_id == user_id:
        raise ForbiddenError(f"its author may not report post {post_id}")
    if db.session.get(Report, (post_id, user_id)):
        return
    limit_by_key(REPORT_RATE_LIMIT, f"report:{user_id}")
    db.session.add(
        Report(post_id=post_id, reporter_id=user_id, reason=reason, created_at=get_now())
    )
    post.needs_review = True
    open_count = db.session.execute(
        select(func.count()).where(Report.post_id == post_id, IS_OPEN)
    ).scalar_one()
    if open_count >= AUTO_HIDE_REPORT_COUNT:
        post.status = PostStatus.HIDDEN
    db.session.commit()
    publish_change("posts")


def list_reported_posts(query: PageQuery) -> ReportedPostPage:
    statement = select(Post).where(Post.needs_review).order_by(Post.sequence_number)
    if query.cursor:
        statement = statement.where(
            Post.sequence_number > decode_cursor(query.cursor, BIG_INTEGER_CURSOR)
        )
    rows = db.session.scalars(statement.limit(query.limit + 1)).all()
    posts, next_cursor = split_page(rows, query.limit, lambda post: post.sequence_number)
    reasons_by_post_id = defaultdict(list)
    for post_id, reason, count in db.session.execute(
        select(Report.post_id, Report.reason, func.count())
        .where(Report.post_id.in_([post.id for post in posts]), IS_OPEN)
        .group_by(Report.post_id, Report.reason)
        .order_by(func.count().desc(), Report.reason)
    ):
        reasons_by_post_id[post_id].append(ReportReasonCount(reason=reason, count=count))
    return ReportedPostPage(
        items=[
            ReportedPost(post=build_content(post), reasons=reasons_by_post_id[post.id])
            for post in posts
        ],
        next_cursor=next_cursor,
    )


def resolve_reports(post_id: UUID, should_hide: bool) -> None:
    """Close the post's open reports, and hide or restore it."""
    post = lock_post(post_id)
    status = PostStatus.HIDDEN if should_hide else PostStatus.VISIBLE
    if not post.needs_review and post.status is not status:
        raise AlreadyReviewedError(f"post {post_id} has no open reports and is {post.status}")
    post.status = status
    post.needs_review = False
    db.session.execute(
        update(Report)
        .where(Report.post_id == post_id, IS_OPEN)
        .values(status=ReportStatus.HIDDEN if should_hide else ReportStatus.DISMISSED)
    )
    db.session.commit()
    publish_change("posts")
