from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select

from fourscore.accounts.errors import SubscriptionRequiredError
from fourscore.accounts.models import User
from fourscore.accounts.sessions import CurrentUser
from fourscore.companies.lookup import get_company, get_feed_as_of, is_stale
from fourscore.companies.schemas import CompanySummary
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.errors import ConflictError
from fourscore.favorites.models import HAS_ALERTS, Favorite
from fourscore.favorites.schemas import AlertChanges, AlertSettings, FavoriteItem, FavoriteList

MAX_FAVORITE_COUNT = 500
FREE_ALERTED_FAVORITE_COUNT = 5


class FavoriteLimitError(ConflictError):
    code = "favorite_limit_reached"


class AlertLimitError(SubscriptionRequiredError):
    code = "alert_limit_reached"


def list_favorites(user: CurrentUser) -> FavoriteList:
    favorites = db.session.scalars(
        select(Favorite).where(Favorite.user_id == user.id).order_by(Favorite.sequence_number)
    ).all()
    as_of = get_feed_as_of()
    return FavoriteList(
        items=[_build_item(favorite) for favorite in favorites],
        alert_limit=None if user.is_subscriber else FREE_ALERTED_FAVORITE_COUNT,
        as_of=as_of,
        is_stale=is_stale(as_of),
    )


def save_favorite(user: CurrentUser, ticker: str, changes: AlertChanges | None) -> FavoriteItem:
    """Add the company to the user's favorites if needed, then apply `changes`."""
    company_id = get_company(ticker).id
    # The row lock serializes one user's requests, so both limits are exact.
    db.session.execute(select(User.id).where(User.id == user.id).with_for_update(key_share=True))
    favorite = db.session.get(Favorite, (user.id, company_id)) or _add_favorite(user.id, company_id)
    if changes:
        _apply_alert_changes(user, favorite, changes)
    item = _build_item(favorite)
    db.session.commit()
    return item


def delete_favorite(user_id: UUID, ticker: str) -> None:
    company_id = get_company(ticker).id
    db.session.execute(
        delete(Favorite).where(Favorite.user_id == user_id, Favorite.company_id == company_id)
    )
    db.session.commit()


def _add_favorite(user_id: UUID, company_id: int) -> Favorite:
    if _count_favorites(user_id) >= MAX_FAVORITE_COUNT:
        raise FavoriteLimitError(f"a user may have at most {MAX_FAVORITE_COUNT} favorites")
    favorite = Favorite(user_id=user_id, company_id=company_id, created_at=get_now())
    db.session.add(favorite)
    db.session.flush()
    return favorite


def _apply_alert_changes(user: CurrentUser, favorite: Favorite, changes: AlertChanges) -> None:
    previous_count = _count_favorites(user.id, HAS_ALERTS)
    for alert_name, is_enabled in changes.model_dump(exclude_none=True).items():
        setattr(favorite, f"alert_{alert_name}", is_enabled)
    if user.is_subscriber:
        return
    if changes.target:
        raise SubscriptionRequiredError("alerts.target requires an active subscription")
    # A lapsed subscriber may be over the limit already and keeps every setting.
    if _count_favorites(user.id, HAS_ALERTS) > max(previous_count, FREE_ALERTED_FAVORITE_COUNT):
        raise AlertLimitError(
            f"a free user may have alerts on at most {FREE_ALERTED_FAVORITE_COUNT} favorites"
        )


def _count_favorites(user_id: UUID, *conditions: ColumnElement[bool]) -> int:
    statement = select(func.count()).where(Favorite.user_id == user_id, *conditions)
    return db.session.execute(statement).scalar_one()


def _build_item(favorite: Favorite) -> FavoriteItem:
    return FavoriteItem(
        company=CompanySummary.model_validate(favorite.company),
        sparkline=favorite.company.sparkline or [],
        alerts=AlertSettings(
            score=favorite.alert_score,
            target=favorite.alert_target,
            news=favorite.alert_news,
            analyst=favorite.alert_analyst,
            earnings=favorite.alert_earnings,
        ),
        created_at=favorite.created_at,
    )
