"""Copies the feed's logos to object storage."""

import logging
from pathlib import PurePosixPath

from sqlalchemy import update

from fourscore.companies.logos import save_logo
from fourscore.companies.models import Company
from fourscore.core.database import db
from fourscore.core.errors import DependencyUnavailableError
from fourscore.feed.errors import InvalidFeedError
from fourscore.feed.manifest import ManifestFile
from fourscore.feed.source import read_feed_file

logger = logging.getLogger(__name__)

SIGNATURE_BY_EXTENSION = {".png": b"\x89PNG\r\n", ".svg": b"<svg"}


def store_logos(
    location: str, files: list[ManifestFile], company_ids: dict[str, int]
) -> list[ManifestFile]:
    """Return the files that were stored. Without object storage, the rest wait for the next run."""
    for index, file in enumerate(files):
        path = PurePosixPath(file.path)
        if path.stem not in company_ids:
            problem = f"expected a ticker of the companies table as the name, got {path.stem!r}"
            raise InvalidFeedError(file.path, problem)
        content = read_feed_file(location, file)
        if SIGNATURE_BY_EXTENSION[path.suffix] not in content:
            raise InvalidFeedError(file.path, f"content is not a {path.suffix} image")
        try:
            logo_key = save_logo(f"{file.sha256}{path.suffix}", content)
        except DependencyUnavailableError as error:
            logger.error("Postponed %d logos: %s", len(files) - index, error.message)
            return files[:index]
        db.session.execute(
            update(Company).where(Company.id == company_ids[path.stem]).values(logo_key=logo_key)
        )
    return files
