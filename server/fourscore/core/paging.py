"""Keyset paging. A cursor is the sort key of the last row of the previous page."""

import base64
from collections.abc import Callable, Sequence
from typing import Annotated, Any, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json

from fourscore.core.errors import InvalidInputError
from fourscore.core.schemas import RequestSchema, ResponseSchema

MAX_PAGE_SIZE = 100

RowT = TypeVar("RowT")
KeyT = TypeVar("KeyT")

BigIntegerKey = Annotated[int, Field(ge=0, lt=2**63)]
BIG_INTEGER_CURSOR: TypeAdapter[int] = TypeAdapter(BigIntegerKey)
TIMESTAMP_AND_UUID_CURSOR = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=400)
    limit: int = Field(default=20, ge=1, le=MAX_PAGE_SIZE)


class Page(ResponseSchema):
    """Subclasses add `items`."""

    next_cursor: str | None


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        key_json = base64.urlsafe_b64decode(cursor)
        if b"\\u0000" in key_json:
            raise ValueError("cursor contains the NUL character")
        return key_adapter.validate_json(key_json)
    except ValueError as error:
        raise InvalidInputError("cursor must be the nextCursor of a previous page") from error


def split_page(
    rows: Sequence[RowT], limit: int, get_sort_key: Callable[[RowT], Any]
) -> tuple[Sequence[RowT], str | None]:
    """Split the result of a `LIMIT limit + 1` query into the page's rows and the next cursor."""
    if len(rows) <= limit:
        return rows, None
    next_cursor = base64.urlsafe_b64encode(to_json(get_sort_key(rows[limit - 1]))).decode()
    return rows[:limit], next_cursor
