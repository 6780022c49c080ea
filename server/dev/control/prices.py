"""Sets a price the way a vendor does: with a quotes file that the real quote job imports."""

from collections.abc import Mapping
from decimal import Decimal
from pathlib import Path
from tempfile import TemporaryDirectory

import polars as pl
from sqlalchemy import select

from dev.control.panel import ControlAction, ControlPanel, DevContext
from dev.feed_files import write_manifest, write_table_file
from fourscore.companies.lookup import get_company
from fourscore.companies.market_models import FeedState
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.jobs.market import run_quote_update


def set_price(context: DevContext, values: Mapping[str, str]) -> str:
    company = get_company(values["ticker"])
    if company.delisted_on:
        raise ValueError(f"{company.ticker} was delisted on {company.delisted_on}")
    price = Decimal(values["price"])
    quotes = pl.DataFrame(
        {"ticker": [company.ticker], "price": [str(price)], "quoted_at": [get_now().isoformat()]}
    )
    state = db.session.scalars(select(FeedState)).one()
    # A feed of its own, because the configured one may be remote or read-only.
    with TemporaryDirectory() as directory:
        file = write_table_file(Path(directory), "quotes", "control/quotes", quotes)
        write_manifest(Path(directory), state.as_of, [file], is_simulated=state.is_simulated)
        run_quote_update(directory)
    return f"{company.ticker} is now ${price:,.2f}"


PANEL = ControlPanel(
    "prices",
    "Prices",
    [ControlAction("set-price", "Set price", {"ticker": "AAPL", "price": "150"}, set_price)],
)
