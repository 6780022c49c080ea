from uuid import UUID

from apiflask import APIBlueprint

from fourscore.accounts.authentication import get_current_user, require_moderator, require_profile
from fourscore.core.paging import PageQuery
from fourscore.timeline import blocks, likes, moderation, posts
from fourscore.timeline.commands import set_role
from fourscore.timeline.schemas import (
    BlockedAuthorPage,
    LikeState,
    ModerationRequest,
    PostHeaders,
    PostItem,
    PostPage,
    PostRequest,
    ReportedPostPage,
    ReportRequest,
)

blueprint = APIBlueprint("timeline", __name__, cli_group=None)
blueprint.cli.command("set-role")(set_role)


@blueprint.get("/posts")
@blueprint.input(PageQuery, location="query")
@blueprint.output(PostPage)
def list_posts(query_data: PageQuery) -> PostPage:
    return posts.list_posts(get_current_user().id, query_data)


@blueprint.post("/posts")
@blueprint.input(PostRequest)
@blueprint.input(PostHeaders, location="headers")
@blueprint.output(PostItem, status_code=201)
def create_post(json_data: PostRequest, headers_data: PostHeaders) -> PostItem:
    require_profile()
    return posts.create_post(get_current_user().id, json_data, headers_data.idempotency_key)


@blueprint.get("/posts/<uuid:post_id>")
@blueprint.output(PostItem)
def get_post(post_id: UUID) -> PostItem:
    return posts.get_post(get_current_user().id, post_id)


@blueprint.delete("/posts/<uuid:post_id>")
@blueprint.output({}, status_code=204)
def delete_post(post_id: UUID) -> str:
    posts.delete_post(get_current_user().id, post_id)
    return ""


@blueprint.put("/posts/<uuid:post_id>/like")
@blueprint.output(LikeState)
def like_post(post_id: UUID) -> LikeState:
    return likes.set_like(get_current_user().id, post_id, is_liked=True)


@blueprint.delete("/posts/<uuid:post_id>/like")
@blueprint.output(LikeState)
def unlike_post(post_id: UUID) -> LikeState:
    return likes.set_like(get_current_user().id, post_id, is_liked=False)


@blueprint.post("/posts/<uuid:post_id>/reports")
@blueprint.input(ReportRequest)
@blueprint.output({}, status_code=204)
def report_post(post_id: UUID, json_data: ReportRequest) -> str:
    require_profile()
    moderation.report_post(get_current_user().id, post_id, json_data.reason)
    return ""


@blueprint.get("/blocks")
@blueprint.input(PageQuery, location="query")
@blueprint.output(BlockedAuthorPage)
def list_blocked_authors(query_data: PageQuery) -> BlockedAuthorPage:
    return blocks.list_blocked_authors(get_current_user().id, query_data)


@blueprint.put("/blocks/<uuid:author_id>")
@blueprint.output({}, status_code=204)
def block_author(author_id: UUID) -> str:
    blocks.block_author(get_current_user().id, author_id)
    return ""


@blueprint.delete("/blocks/<uuid:author_id>")
@blueprint.output({}, status_code=204)
def unblock_author(author_id: UUID) -> str:
    blocks.unblock_author(get_current_user().id, author_id)
    return ""


@blueprint.get("/moderation/reports")
@blueprint.input(PageQuery, location="query")
@blueprint.output(ReportedPostPage)
def list_reported_posts(query_data: PageQuery) -> ReportedPostPage:
    require_moderator()
    return moderation.list_reported_posts(query_data)


@blueprint.put("/moderation/reports/<uuid:post_id>")
@blueprint.input(ModerationRequest)
@blueprint.output({}, status_code=204)
def resolve_reports(post_id: UUID, json_data: ModerationRequest) -> str:
    require_moderator()
    moderation.resolve_reports(post_id, should_hide=json_data.decision == "hide")
    return ""
