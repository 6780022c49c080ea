from datetime import timedelta

from sqlalchemy import select

from dev import logins
from fourscore.accounts.models import Entitlement, Experience, Role, User
from fourscore.companies.models import Company
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.favorites.models import Favorite

FAVORITE_TICKERS = ("AAPL", "NVDA", "MSFT", "META", "AAP")


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.auth_subject == email))


def get_user(email: str) -> User:
    return db.session.scalars(select(User).where(User.auth_subject == email)).one()


def add_user(
    email: str,
    display_name: str,
    country: str = "US",
    currency: str = "USD",
    role: Role = Role.USER,
) -> User:
    user = User(
        auth_subject=email,
        display_name=display_name,
        country=country,
        currency=currency,
        experience=Experience.INTERMEDIATE,
        role=role,
        created_at=get_now() - timedelta(days=200),
    )
    db.session.add(user)
    db.session.flush()
    return user


def seed_accounts() -> None:
    add_user(logins.FREE_EMAIL, "Frankie")
    add_user(logins.MODERATOR_EMAIL, "Morgan", role=Role.MODERATOR)
    add_user(logins.INTERNATIONAL_EMAIL, "Ilse", country="DE", currency="EUR")
    subscriber = add_user(logins.SUBSCRIBER_EMAIL, "Sam", currency="EUR")
    db.session.add(Entitlement(user_id=subscriber.id, product_id="complimentary", active=True))
    for company in db.session.scalars(select(Company).where(Company.ticker.in_(FAVORITE_TICKERS))):
        db.session.add(
            Favorite(
                user_id=subscriber.id,
                company_id=company.id,
                alert_score=True,
                alert_target=True,
                alert_analyst=True,
                alert_earnings=True,
                created_at=subscriber.created_at,
            )
        )
    db.session.commit()
