"""Reads of one company's published scores."""

from datetime import date

from sqlalchemy import func, select

from fourscore.companies.lookup import get_company, is_stale
from fourscore.companies.models import Company
from fourscore.companies.schemas import CompanySummary
from fourscore.core.database import db
from fourscore.quant.factors import UnscoredReason
from fourscore.scores.models import Score, ScoreDay, ScoreDetail
from fourscore.scores.schemas import CompanyScore, FactorWeights, ScoreHistory, ScorePeers
from fourscore.scores.service import HISTORY_PERIOD

PEER_COUNT = 3


def get_scores_as_of() -> date | None:
    return db.session.scalar(select(func.max(ScoreDay.date)))


def get_latest_score(company: Company) -> tuple[ScoreDay | None, Score | None]:
    """Return the last published day and the company's score on it."""
    row = db.session.execute(
        select(ScoreDay, Score)
        .outerjoin(Score, (Score.date == ScoreDay.date) & (Score.company_id == company.id))
        .order_by(ScoreDay.date.desc())
        .limit(1)
    ).first()
    return (row[0], row[1]) if row else (None, None)


def get_company_score(ticker: str, *, is_subscriber: bool) -> CompanyScore:
    company = get_company(ticker)
    day, score = get_latest_score(company)
    as_of = day.date if day else None
    response = CompanyScore(
        ticker=company.ticker,
        total=score.total if score else None,
        score_change=company.score_change,
        unscored_reason=None if score else _get_unscored_reason(company),
        as_of=as_of,
        is_stale=is_stale(as_of),
    )
    if day and score and is_subscriber:
        response.quality, response.value = score.quality, score.value
        response.growth, response.momentum = score.growth, score.momentum
        response.weights = FactorWeights(
            q=day.quality_weight, v=day.value_weight, g=day.growth_weight, m=day.momentum_weight
        )
    return response


def get_score_history(ticker: str) -> ScoreHistory:
    company = get_company(ticker)
    as_of = get_scores_as_of()
    first_date = as_of - HISTORY_PERIOD if as_of else date.max
    points = db.session.execute(
        select(Score.date, Score.total)
        .where(Score.company_id == company.id, Score.date >= first_date)
        .order_by(Score.date)
    ).all()
    return ScoreHistory(ticker=company.ticker, items=points, as_of=as_of, is_stale=is_stale(as_of))


def list_peers(ticker: str) -> ScorePeers:
    company = get_company(ticker)
    peers = db.session.scalars(
        select(Company)
        .where(
            Company.industry.is_not(None),
            Company.industry == company.industry,
            Company.id != company.id,
            Company.score.is_not(None),
        )
        .order_by(Company.score.desc(), Company.ticker)
        .limit(PEER_COUNT)
    )
    as_of = get_scores_as_of()
    return ScorePeers(
        industry=company.industry,
        items=[CompanySummary.model_validate(peer) for peer in peers],
        as_of=as_of,
        is_stale=is_stale(as_of),
    )


def _get_unscored_reason(company: Company) -> UnscoredReason | None:
    detail = db.session.get(ScoreDetail, company.id)
    if detail:
        return detail.unscored_reason
    return UnscoredReason.DELISTED if company.delisted_on else None
