from collections.abc import Sequence

from pydantic import TypeAdapter
from sqlalchemy import bindparam, select

from fourscore.analysts.actions import ActionKey, AdjustedAction, load_actions
from fourscore.analysts.consensus import classify_consensus
from fourscore.analysts.firm_records import load_firm_records, load_overall_record
from fourscore.analysts.schemas import (
    AnalystActionItem,
    AnalystActionPage,
    AnalystActionQuery,
    AnalystSummary,
)
from fourscore.companies.lookup import get_feed_as_of, is_stale
from fourscore.companies.models import Company
from fourscore.companies.research_models import AnalystConsensus
from fourscore.companies.share_basis import load_share_basis
from fourscore.core.database import db
from fourscore.core.paging import decode_cursor, split_page

LATEST_ACTION_COUNT = 2

_KEY_ADAPTER = TypeAdapter(ActionKey)
_LATEST_CONSENSUS_STATEMENT = (
    select(AnalystConsensus)
    .where(AnalystConsensus.company_id == bindparam("company_id"))
    .order_by(AnalystConsensus.date.desc())
    .limit(1)
)


def get_summary(company: Company) -> AnalystSummary:
    """Return the latest consensus. Without coverage, its figures are None."""
    consensus = db.session.scalar(
        _LATEST_CONSENSUS_STATEMENT, {"company_id": company.id}
    ) or AnalystConsensus(date=get_feed_as_of())
    basis = load_share_basis(company)
    last_price = float(company.last_price) if company.last_price else None
    target_mean = basis.adjust_price(consensus.target_mean, consensus.date)
    upside = target_mean / last_price - 1 if target_mean and last_price else None
    return AnalystSummary(
        ticker=company.ticker,
        last_price=last_price,
        target_low=basis.adjust_price(consensus.target_low, consensus.date),
        target_mean=target_mean,
        target_high=basis.adjust_price(consensus.target_high, consensus.date),
        upside_pct=None if upside is None else round(100 * upside, 2),
        buy=consensus.buy_count,
        hold=consensus.hold_count,
        sell=consensus.sell_count,
        consensus=classify_consensus(
            consensus.buy_count, consensus.hold_count, consensus.sell_count
        ),
        latest_actions=_build_items(load_actions(company.id, basis, limit=LATEST_ACTION_COUNT)),
        as_of=consensus.date,
        is_stale=company.delisted_on is None and is_stale(consensus.date),
    )


def list_actions(company: Company, query: AnalystActionQuery) -> AnalystActionPage:
    actions = load_actions(
        company.id,
        load_share_basis(company),
        limit=query.limit + 1,
        action_type=query.action,
        after_key=decode_cursor(query.cursor, _KEY_ADAPTER) if query.cursor else None,
    )
    page, next_cursor = split_page(actions, query.limit, lambda item: (item.date, item.firm))
    as_of = get_feed_as_of()
    return AnalystActionPage(
        items=_build_items(page),
        next_cursor=next_cursor,
        overall_record=load_overall_record(),
        as_of=as_of,
        is_stale=is_stale(as_of),
    )


def _build_items(actions: Sequence[AdjustedAction]) -> list[AnalystActionItem]:
    records = load_firm_records({action.firm for action in actions})
    return [
        AnalystActionItem(**action._asdict(), firm_record=records.get(action.firm))
        for action in actions
    ]
