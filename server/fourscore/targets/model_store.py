"""Model versions: the weights in object storage, the metadata in PostgreSQL."""

import hashlib
import logging
from datetime import date

from sqlalchemy import select

from fourscore.core.context import get_now, get_services
from fourscore.core.database import db
from fourscore.quant.forecast import ForecastModel
from fourscore.quant.forecast_serialization import (
    IncompatibleModelError,
    deserialize_model,
    serialize_model,
)
from fourscore.targets.models import TargetModel
from fourscore.targets.schemas import AccuracyReport

logger = logging.getLogger(__name__)


def save_model(model: ForecastModel, last_session: date, report: AccuracyReport) -> TargetModel:
    """Upload before inserting, so that no version refers to a missing object."""
    content = serialize_model(model)
    content_hash = hashlib.sha256(content).hexdigest()[:16]
    storage_key = f"models/smart-target/{last_session}-{content_hash}.npz"
    get_services().storage.put_object(storage_key, content, "application/octet-stream")
    record = TargetModel(
        storage_key=storage_key,
        trained_at=get_now(),
        last_session=last_session,
        accuracy=report.model_dump(mode="json"),
    )
    db.session.add(record)
    db.session.commit()
    return record


def find_current_record() -> TargetModel | None:
    return db.session.scalar(select(TargetModel).order_by(TargetModel.version.desc()).limit(1))


def load_current_model() -> tuple[int, ForecastModel] | None:
    """Return the current version and its model, or None when a new one has to be trained."""
    record = find_current_record()
    if record is None:
        return None
    content = get_services().storage.get_object(record.storage_key)
    if content is None:
        logger.warning(
            "Object %s of model version %d is missing", record.storage_key, record.version
        )
        return None
    try:
        return record.version, deserialize_model(content)
    except IncompatibleModelError as error:
        logger.warning("Model version %d is unusable: %s", record.version, error)
        return None
