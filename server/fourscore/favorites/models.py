from datetime import datetime

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fourscore.accounts.models import UserId
from fourscore.companies.models import Company, CompanyId
from fourscore.core.database import Base


class Favorite(Base):
    __tablename__ = "favorites"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId] = mapped_column(primary_key=True, index=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    """Orders a user's favorites from oldest to newest, without ties."""
    alert_score: Mapped[bool] = mapped_column(default=False)
    alert_target: Mapped[bool] = mapped_column(default=False)
    alert_news: Mapped[bool] = mapped_column(default=False)
    alert_analyst: Mapped[bool] = mapped_column(default=False)
    alert_earnings: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    company: Mapped[Company] = relationship(lazy="joined", innerjoin=True)


HAS_ALERTS = (
    Favorite.alert_score
    | Favorite.alert_target
    | Favorite.alert_news
    | Favorite.alert_analyst
    | Favorite.alert_earnings
)
"""SQL condition: at least one alert of the favorite is on."""
