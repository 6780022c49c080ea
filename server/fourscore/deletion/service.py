from uuid import UUID

from sqlalchemy import delete

from fourscore.accounts.models import SignInCode, User
from fourscore.brokers.revocation import queue_user_revocations
from fourscore.core.database import db
from fourscore.core.live import publish_change
from fourscore.timeline.cleanup import remove_user_likes


def delete_account(user_id: UUID) -> None:
    """Delete the user in one transaction. Foreign keys cascade to every personal row."""
    # The row lock keeps a concurrent request from adding a like or a connection meanwhile.
    user = db.session.get(User, user_id, with_for_update=True)
    if user is None:
        return
    queue_user_revocations(user_id)
    remove_user_likes(user_id)
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.auth_subject))
    db.session.execute(delete(User).where(User.id == user_id))
    db.session.commit()
    publish_change("me", user_id=user_id)
