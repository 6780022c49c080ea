from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from fourscore.accounts.sessions import CurrentUser
from fourscore.alerts.models import DeviceToken
from fourscore.alerts.schemas import DeviceRequest
from fourscore.core.database import db


def register_device(user: CurrentUser, device: DeviceRequest) -> None:
    """Give the token to this session, in place of its previous token and its previous user."""
    values = {"platform": device.platform, "user_id": user.id, "session_id": user.session_id}
    db.session.execute(delete(DeviceToken).where(DeviceToken.session_id == user.session_id))
    db.session.execute(
        insert(DeviceToken)
        .values(token=device.token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )
    db.session.commit()
