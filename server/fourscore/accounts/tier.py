from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, Exists, SQLColumnExpression, exists, or_

from fourscore.accounts.models import Entitlement


def build_subscriber_condition(
    user_id: SQLColumnExpression[UUID] | UUID, now: datetime | BindParameter[datetime]
) -> Exists:
    """Build the SQL condition that is true while `user_id` is a subscriber."""
    return exists().where(
        Entitlement.user_id == user_id,
        Entitlement.active,
        or_(Entitlement.expires_at.is_(None), Entitlement.expires_at > now),
    )
