"""The daily prediction."""

import numpy as np
import polars as pl
from sqlalchemy import delete

from fourscore.companies.lookup import get_feed_as_of
from fourscore.core.database import db
from fourscore.core.frames import write_frame
from fourscore.quant.features import LOOKBACK_SESSIONS, MAX_GAP_SESSIONS
from fourscore.quant.forecast import ForecastModel, predict_last_session
from fourscore.quant.forecast_samples import PricePanel
from fourscore.quant.matrices import fill_forward
from fourscore.targets.model_store import load_current_model
from fourscore.targets.models import SmartTarget
from fourscore.targets.price_panels import load_price_panel

CHART_SESSIONS = 110


def has_model() -> bool:
    return load_current_model() is not None


def update_targets() -> None:
    """Replace the target of each company that has a price on the feed's last session.

    The other companies keep their previous target, which becomes stale.
    """
    last_session = get_feed_as_of()
    current_model = load_current_model()
    if last_session is None or current_model is None:
        return
    version, model = current_model
    panel = load_price_panel(last_session, LOOKBACK_SESSIONS + MAX_GAP_SESSIONS)
    if panel.sessions.is_empty():
        return
    priced_company_ids = panel.company_ids.filter(~np.isnan(panel.bars.close[-1])).to_list()
    targets = _predict_targets(model, panel).with_columns(model_version=version)
    db.session.execute(delete(SmartTarget).where(SmartTarget.company_id.in_(priced_company_ids)))
    write_frame(SmartTarget.__tablename__, targets)
    db.session.commit()


def _predict_targets(model: ForecastModel, panel: PricePanel) -> pl.DataFrame:
    forecast = predict_last_session(model, panel.bars)
    recent_closes = fill_forward(panel.bars.close)[-CHART_SESSIONS:].round(6)
    return pl.DataFrame(
        {
            "company_id": panel.company_ids,
            "date": panel.sessions[-1],
            "base_price": panel.bars.close[-1],
            "expected_change_pct": (100 * forecast.expected).round(2),
            "low_change_pct": (100 * forecast.low).round(2),
            "high_change_pct": (100 * forecast.high).round(2),
            "recent_closes": recent_closes.T,
        }
    ).drop_nans("expected_change_pct")
