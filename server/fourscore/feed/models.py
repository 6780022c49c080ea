from sqlalchemy.orm import Mapped, mapped_column

from fourscore.core.database import Base


class ImportedFile(Base):
    """The checksum last imported for a manifest path. A file that still has it is skipped."""

    __tablename__ = "imported_files"

    path: Mapped[str] = mapped_column(primary_key=True)
    sha256: Mapped[str]
