"""Restates a per-share amount of an earlier date to the share basis of the last price."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from functools import lru_cache
from typing import Any, overload

import polars as pl
from sqlalchemy import bindparam, select

from fourscore.companies.adjustments import ACTION_SCHEMA, select_adjustment_actions
from fourscore.companies.lookup import get_price_date
from fourscore.companies.models import Company, CorporateAction, Price
from fourscore.core.database import db
from fourscore.quant.returns import add_adjustment_factor, compute_adjustments

_EX_DATE_CLOSE = (
    select(Price.close)
    .where(Price.company_id == CorporateAction.company_id, Price.date >= CorporateAction.ex_date)
    .order_by(Price.date)
    .limit(1)
    .scalar_subquery()
)
_ACTIONS_STATEMENT = (
    select_adjustment_actions()
    .add_columns(_EX_DATE_CLOSE)
    .where(CorporateAction.company_id.in_(bindparam("company_ids")))
    .order_by(CorporateAction.ex_date, CorporateAction.type)
)


@dataclass(frozen=True)
class ShareBasis:
    """Step functions of the date. The factor at an index applies before that ex-date."""

    ex_dates: tuple[date, ...] = ()
    price_factors: tuple[float, ...] = (1.0,)
    share_factors: tuple[float, ...] = (1.0,)

    def has_adjustment_after(self, basis_date: date, until: date = date.max) -> bool:
        return bisect_right(self.ex_dates, basis_date) < bisect_right(self.ex_dates, until)

    @overload
    def adjust_price(self, price: float, basis_date: date) -> float: ...
    @overload
    def adjust_price(self, price: None, basis_date: date) -> None: ...
    def adjust_price(self, price: float | None, basis_date: date) -> float | None:
        """Restate a price or a target for the splits and spin-offs after `basis_date`."""
        if price is None:
            return None
        return round(price * self.price_factors[bisect_right(self.ex_dates, basis_date)], 6)

    def adjust_eps(self, eps: float | None, basis_date: date) -> float | None:
        """Restate EPS for the splits after `basis_date`. A spin-off keeps the share count."""
        if eps is None:
            return None
        return round(eps / self.get_share_factor(basis_date), 6)

    def get_share_factor(self, basis_date: date) -> float:
        """Return the product of the split ratios after `basis_date`."""
        return self.share_factors[bisect_right(self.ex_dates, basis_date)]


def load_share_basis(company: Company) -> ShareBasis:
    return load_share_bases([company])[company.id]


def load_share_bases(companies: Sequence[Company]) -> dict[int, ShareBasis]:
    """Return the basis of each company by id, in one query."""
    company_by_id = {company.id: company for company in companies}
    actions_by_id: dict[int, list[tuple[Any, ...]]] = defaultdict(list)
    rows = db.session.execute(_ACTIONS_STATEMENT, {"company_ids": list(company_by_id)})
    for company_id, ex_date, *terms, close in rows:
        company = company_by_id[company_id]
        price_date = get_price_date(company)
        if price_date and company.last_price and ex_date <= price_date:
            # During the ex-date's session only a quote is on the new basis.
            ex_date_price = close or float(company.last_price)
            actions_by_id[company_id].append((company_id, ex_date, *terms, ex_date_price))
    return {
        company_id: _compute_share_basis(tuple(actions_by_id[company_id]))
        for company_id in company_by_id
    }


@lru_cache(maxsize=8192)
def _compute_share_basis(action_rows: tuple[tuple[Any, ...], ...]) -> ShareBasis:
    """Cached by its whole input, because the Polars calls take longer than the rest of a read."""
    if not action_rows:
        return ShareBasis()
    actions = pl.DataFrame(list(action_rows), {**ACTION_SCHEMA, "close": pl.Float64}, orient="row")
    prices = actions.select("company_id", "close", date="ex_date").unique()
    adjustments = compute_adjustments(prices, actions.drop("close"))
    previous_days = adjustments.select("company_id", pl.col("date") - timedelta(days=1))
    factors = add_adjustment_factor(previous_days, adjustments)
    return ShareBasis(
        ex_dates=tuple(adjustments["date"]),
        price_factors=(*factors["adjustment_factor"], 1.0),
        share_factors=(*factors["share_factor"], 1.0),
    )
