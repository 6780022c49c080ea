from uuid import UUID


def remove_user_likes(user_id: UUID) -> None:
    """Runs in the account deletion transaction and does not commit."""
