"""Failures of a feed import. Each leaves the stored data unchanged."""

from fourscore.core.errors import ApiError


class FeedUnavailableError(ApiError):
    """A feed file could not be read. A later attempt may succeed."""

    code = "feed_unavailable"


class InvalidFeedError(ApiError):
    """A feed file violates the format. Rows are numbered as in a spreadsheet: the header is 1."""

    code = "invalid_feed"

    def __init__(
        self, path: str, problem: str, row_number: int | None = None, column: str | None = None
    ) -> None:
        row_position = f", row {row_number}" if row_number else ""
        column_position = f", column {column}" if column else ""
        super().__init__(f"{path}{row_position}{column_position}: {problem}")
        self.row_number = row_number
        self.column = column
