from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fourscore.core.database import Base


class FirmRecord(Base):
    """A firm's targets, on every company, whose 12 months have ended."""

    __tablename__ = "firm_records"
    __table_args__ = (
        CheckConstraint("reached_count BETWEEN 0 AND target_count", name="reached_count_range"),
    )

    firm: Mapped[str] = mapped_column(primary_key=True)
    target_count: Mapped[int]
    reached_count: Mapped[int]
