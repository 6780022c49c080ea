"""Why a company has its score: the subscribers' factor detail."""

from collections.abc import Callable, Iterable

from sqlalchemy import select

from fourscore.companies.lookup import get_company, is_stale
from fourscore.core.database import db
from fourscore.core.errors import NotFoundError
from fourscore.quant.metrics import METRICS, Factor
from fourscore.scores.lookup import get_latest_score
from fourscore.scores.models import Score, ScoreDetail
from fourscore.scores.schemas import FactorBreakdown, FactorDetail, MetricDetail
from fourscore.scores.service import select_comparison_date

_HIGHLIGHT_COUNT = 3
# In percentile points: from the median for a strength or weakness, over 30 days for a mover.
_MIN_DISTANCE_FROM_MEDIAN = 20
_MIN_MOVE = 5


class ScoreNotFoundError(NotFoundError):
    code = "score_not_found"


def get_factor_breakdown(ticker: str) -> FactorBreakdown:
    company = get_company(ticker)
    day, score = get_latest_score(company)
    detail = db.session.get(ScoreDetail, company.id)
    if day is None or score is None or detail is None or detail.metrics is None:
        raise ScoreNotFoundError(f"{company.ticker} has no current score")
    previous = db.session.scalar(
        select(Score).where(
            Score.company_id == company.id, Score.date == select_comparison_date(day.date)
        )
    )
    stored_metrics = detail.metrics
    factors = [
        FactorDetail(
            factor=factor,
            score=getattr(score, factor),
            previous_score=getattr(previous, factor) if previous else None,
            weight=getattr(day, f"{factor}_weight"),
            compared_with="sector" if factor.is_ranked_within_sector else "market",
            metrics=[
                MetricDetail(key=metric.key, **stored_metrics[metric.key])
                for metric in METRICS
                if metric.factor is factor and metric.key in stored_metrics
            ],
        )
        for factor in Factor
    ]
    return FactorBreakdown(
        ticker=company.ticker,
        name=company.name,
        sector=company.sector,
        total=score.total,
        score_change=company.score_change,
        factors=factors,
        strengths=_select_highlights(factors, _measure_strength, _MIN_DISTANCE_FROM_MEDIAN),
        weaknesses=_select_highlights(
            factors, lambda metric: -_measure_strength(metric), _MIN_DISTANCE_FROM_MEDIAN
        ),
        movers=_select_highlights(factors, _measure_move, _MIN_MOVE),
        weight_driver=day.driver,
        is_weight_driver_high=day.is_driver_high,
        as_of=day.date,
        is_stale=is_stale(day.date),
    )


def _select_highlights(
    factors: Iterable[FactorDetail], measure: Callable[[MetricDetail], int], minimum: int
) -> list[MetricDetail]:
    metrics = [
        metric for factor in factors for metric in factor.metrics if measure(metric) >= minimum
    ]
    return sorted(metrics, key=measure, reverse=True)[:_HIGHLIGHT_COUNT]


def _measure_strength(metric: MetricDetail) -> int:
    return 0 if metric.percentile is None else metric.percentile - 50


def _measure_move(metric: MetricDetail) -> int:
    if metric.percentile is None or metric.previous_percentile is None:
        return 0
    return abs(metric.percentile - metric.previous_percentile)
