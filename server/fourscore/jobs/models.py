from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from fourscore.core.database import Base


class DailyUpdate(Base):
    """Records that every step of the daily update completed for a session."""

    __tablename__ = "daily_updates"

    session: Mapped[date] = mapped_column(primary_key=True)
    completed_at: Mapped[datetime]
