from fourscore.core.errors import ApiError


class PublisherListError(ApiError):
    """NEWS_PUBLISHERS_FILE is unreadable or invalid."""

    status_code = 500
    code = "invalid_publisher_list"


class PublisherFeedError(Exception):
    """One publisher's feed could not be read. The other feeds are unaffected."""
