from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from fourscore.companies.schemas import CompanySummary
from fourscore.core.paging import Page
from fourscore.core.schemas import NO_NUL, IdempotencyKey, RequestSchema, ResponseSchema
from fourscore.timeline.models import MAX_POST_LENGTH, PostStatus, ReportReason


class PostRequest(RequestSchema):
    text: Annotated[str, Field(min_length=1, max_length=MAX_POST_LENGTH), NO_NUL]
    ticker: str | None = Field(default=None, min_length=1, max_length=16)


class PostHeaders(BaseModel):
    idempotency_key: IdempotencyKey | None = None


class PostContent(ResponseSchema):
    id: UUID
    author_id: UUID
    author_name: str
    text: str
    ticker: str | None
    company: CompanySummary | None
    like_count: int
    status: PostStatus
    created_at: datetime


class PostItem(PostContent):
    """A post as the signed-in user sees it."""

    is_own: bool
    is_liked: bool
    is_reported: bool
    is_pending_review: bool
    """The post is hidden and no moderator has decided yet."""


class PostPage(Page):
    """Newest first."""

    items: list[PostItem]
    as_of: datetime


class LikeState(ResponseSchema):
    is_liked: bool
    like_count: int


class ReportRequest(RequestSchema):
    reason: ReportReason


class ReportReasonCount(ResponseSchema):
    reason: ReportReason
    count: int


class ReportedPost(ResponseSchema):
    post: PostContent
    reasons: list[ReportReasonCount]
    """The open reports, most frequent reason first."""


class ReportedPostPage(Page):
    """Oldest first."""

    items: list[ReportedPost]


class ModerationRequest(RequestSchema):
    decision: Literal["hide", "dismiss"]


class BlockedAuthor(ResponseSchema):
    author_id: UUID
    author_name: str
    created_at: datetime


class BlockedAuthorPage(Page):
    """Most recently blocked first."""

    items: list[BlockedAuthor]
