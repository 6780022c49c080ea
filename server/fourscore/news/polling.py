def poll_publishers() -> int:
    """Return the number of new articles."""
    return 0
