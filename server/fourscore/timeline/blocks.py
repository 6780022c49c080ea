from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from fourscore.accounts.models import User
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import InvalidInputError, NotFoundError
from fourscore.core.paging import TIMESTAMP_AND_UUID_CURSOR, PageQuery, decode_cursor, split_page
from fourscore.timeline.models import Block
from fourscore.timeline.schemas import BlockedAuthor, BlockedAuthorPage


def list_blocked_authors(user_id: UUID, query: PageQuery) -> BlockedAuthorPage:
    statement = (
        select(Block.author_id, User.display_name.label("author_name"), Block.created_at)
        .join(User, User.id == Block.author_id)
        .where(Block.user_id == user_id)
        .order_by(Block.created_at.desc(), Block.author_id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        statement = statement.where(
            tuple_(Block.created_at, Block.author_id)
            < decode_cursor(query.cursor, TIMESTAMP_AND_UUID_CURSOR)
        )
    rows, next_cursor = split_page(
        db.session.execute(statement).all(),
        query.limit,
        lambda row: (row.created_at, row.author_id),
    )
    return BlockedAuthorPage(
        items=[BlockedAuthor.model_validate(row) for row in rows], next_cursor=next_cursor
    )


def block_author(user_id: UUID, author_id: UUID) -> None:
    if author_id == user_id:
        raise InvalidInputError("author_id must not be the signed-in user's id")
    author = db.session.get(User, author_id, with_for_update={"read": True, "key_share": True})
    if author is None or author.display_name is None:
        raise NotFoundError(f"no author has id {author_id}")
    db.session.execute(
        insert(Block)
        .values(user_id=user_id, author_id=author_id, created_at=get_now())
        .on_conflict_do_nothing()
    )
    db.session.commit()


def unblock_author(user_id: UUID, author_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(user_id=user_id, author_id=author_id))
    db.session.commit()
