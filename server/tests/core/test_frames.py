from datetime import date

import polars as pl
from sqlalchemy import select

from fourscore.companies.models import Price
from fourscore.core.frames import read_frame, write_frame
from tests.factories import CompanyFactory

SCHEMA = {"company_id": pl.Int64, "date": pl.Date, "open": pl.Float64, "close": pl.Float64}
STATEMENT = select(Price.company_id, Price.date, Price.open, Price.close)


def test_written_frame_is_read_back_unchanged(app):
    company_id = CompanyFactory().id
    frame = pl.DataFrame([(company_id, date(2025, 1, 31), None, 0.1 + 0.2)], SCHEMA, orient="row")

    write_frame("prices", frame)

    condition = Price.company_id.in_([company_id]) & (Price.date > date(2025, 1, 1))
    assert read_frame(STATEMENT.where(condition), SCHEMA).equals(frame)


def test_empty_result_keeps_the_schema(app):
    assert read_frame(STATEMENT, SCHEMA).schema == pl.Schema(SCHEMA)
