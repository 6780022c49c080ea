from fourscore.accounts.models import User
from fourscore.accounts.schemas import Account, ProfileRequest, Tier
from fourscore.accounts.sessions import CurrentUser
from fourscore.core.database import db


def get_account(current_user: CurrentUser) -> Account:
    user = db.session.get_one(User, current_user.id)
    return Account(
        id=user.id,
        email=user.auth_subject,
        display_name=user.display_name,
        country=user.country,
        currency=user.currency,
        experience=user.experience,
        role=user.role,
        tier=Tier.SUBSCRIBER if current_user.is_subscriber else Tier.FREE,
        created_at=user.created_at,
    )


def save_profile(current_user: CurrentUser, profile: ProfileRequest) -> None:
    user = db.session.get_one(User, current_user.id)
    user.display_name = profile.display_name
    user.country = profile.country
    user.currency = profile.currency
    user.experience = profile.experience
    db.session.commit()
