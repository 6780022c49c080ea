"""Builds each kind of event, with the text that the inbox and the push show."""

from dataclasses import dataclass
from datetime import date

from fourscore.alerts.models import AlertKind
from fourscore.alerts.rules import get_band_label
from fourscore.companies.research_models import (
    AnalystAction,
    AnalystActionType,
    AnalystConsensus,
    Earnings,
)
from fourscore.earnings.surprise import EarningsOutcome, classify_outcome
from fourscore.news.models import Article
from fourscore.targets.models import SmartTarget

ACTION_TITLES = {
    AnalystActionType.UPGRADE: "Upgraded by",
    AnalystActionType.DOWNGRADE: "Downgraded by",
    AnalystActionType.INITIATE: "New coverage from",
    AnalystActionType.MAINTAIN: "Rating kept by",
}
EARNINGS_TITLES = {
    EarningsOutcome.BEAT: "Earnings beat estimates",
    EarningsOutcome.MET: "Earnings met estimates",
    EarningsOutcome.MISSED: "Earnings missed estimates",
    None: "Earnings reported",
}


@dataclass(frozen=True)
class DetectedEvent:
    """The columns of an AlertEvent that is not stored yet."""

    key: str
    company_id: int
    kind: AlertKind
    title: str
    body: str
    subscriber_body: str | None = None


def build_score_event(company_id: int, day: date, previous_score: int, score: int) -> DetectedEvent:
    previous_label, label = get_band_label(previous_score), get_band_label(score)
    band = f"Still {label}" if label == previous_label else f"Now {label}"
    return DetectedEvent(
        key=f"score:{company_id}:{day}",
        company_id=company_id,
        kind=AlertKind.SCORE,
        title=f"Score {'up' if score > previous_score else 'down'} to {score}",
        body=f"It was {previous_score}. {band}.",
    )


def build_target_event(target: SmartTarget, alerted_change_pct: float) -> DetectedEvent:
    change, previous_change = map(_format_change, (target.expected_change_pct, alerted_change_pct))
    return DetectedEvent(
        key=f"target:{target.company_id}:{target.date}:{target.model_version}",
        company_id=target.company_id,
        kind=AlertKind.TARGET,
        title="Smart target updated",
        body="Subscribe to see the new 50-day forecast.",
        subscriber_body=f"Now {change} over 50 trading days. It was {previous_change}.",
    )


def build_action_event(action: AnalystAction) -> DetectedEvent:
    rating = action.rating and f"Rated {action.rating}."
    target = action.target_price and f"Price target {_format_dollars(action.target_price)}."
    return DetectedEvent(
        key=f"action:{action.company_id}:{action.date}:{action.firm}",
        company_id=action.company_id,
        kind=AlertKind.ANALYST,
        title=f"{ACTION_TITLES[action.action]} {action.firm}",
        body=_join_sentences(rating, target) or "No rating or price target was given.",
    )


def build_consensus_event(consensus: AnalystConsensus) -> DetectedEvent:
    counts = {
        "buy": consensus.buy_count,
        "hold": consensus.hold_count,
        "sell": consensus.sell_count,
    }
    ratings = ", ".join(f"{count} {name}" for name, count in counts.items() if count is not None)
    target = consensus.target_mean and f"Average target {_format_dollars(consensus.target_mean)}."
    return DetectedEvent(
        key=f"consensus:{consensus.company_id}:{consensus.date}",
        company_id=consensus.company_id,
        kind=AlertKind.ANALYST,
        title="Analyst consensus changed",
        body=_join_sentences(target, ratings and f"{ratings}.") or "Analysts ended their coverage.",
    )


def build_earnings_event(earnings: Earnings) -> DetectedEvent:
    actual, estimate = earnings.eps_actual, earnings.eps_estimate
    body = "The latest results are in."
    if actual is not None:
        comparison = "" if estimate is None else f", against {_format_dollars(estimate)} expected"
        body = f"{_format_dollars(actual)} a share{comparison}."
    return DetectedEvent(
        key=f"earnings:{earnings.company_id}:{earnings.period_end}",
        company_id=earnings.company_id,
        kind=AlertKind.EARNINGS,
        title=EARNINGS_TITLES[classify_outcome(estimate, actual)],
        body=body,
    )


def build_news_event(article: Article, company_id: int) -> DetectedEvent:
    return DetectedEvent(
        key=f"article:{article.id}",
        company_id=company_id,
        kind=AlertKind.NEWS,
        title=f"News from {article.source}",
        body=article.title,
    )


def _join_sentences(*sentences: object) -> str:
    return " ".join(str(sentence) for sentence in sentences if sentence)


def _format_dollars(amount: float) -> str:
    return f"{'−' if amount < 0 else ''}${abs(amount):,.2f}"


def _format_change(change_pct: float) -> str:
    return f"{change_pct:+.2f}%".replace("-", "−")
