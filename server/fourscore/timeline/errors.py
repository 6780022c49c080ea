from uuid import UUID

from fourscore.core.errors import ConflictError, NotFoundError


class PostNotFoundError(NotFoundError):
    code = "post_not_found"

    def __init__(self, post_id: UUID) -> None:
        super().__init__(f"no readable post has id {post_id}")


class PostHiddenError(ConflictError):
    code = "post_hidden"


class AlreadyReviewedError(ConflictError):
    code = "already_reviewed"
