from sqlalchemy import select

from fourscore.companies.lookup import get_price_date, is_price_stale, is_stale
from fourscore.companies.market_models import FeedState
from fourscore.companies.models import Company
from fourscore.companies.schemas import CompanyDetail, CompanyProfile, MarketStatus
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.market_calendar import get_session_close, is_market_open


def build_company_detail(company: Company) -> CompanyDetail:
    as_of = get_price_date(company)
    return CompanyDetail(
        **{name: getattr(company, name) for name in CompanyProfile.model_fields},
        is_closing_price=as_of is not None and company.updated_at == get_session_close(as_of),
        as_of=as_of,
        is_stale=is_price_stale(company),
    )


def get_market_status() -> MarketStatus:
    state = db.session.scalar(select(FeedState))
    as_of = state.as_of if state else None
    return MarketStatus(
        is_open=is_market_open(get_now()),
        source=state.source if state else None,
        is_simulated=state is not None and state.is_simulated,
        as_of=as_of,
        is_stale=is_stale(as_of),
    )
