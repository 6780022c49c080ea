"""Bulk reads of closing prices, as traded."""

import numpy as np
import polars as pl
from sqlalchemy import ColumnElement, LargeBinary, func, select

from fourscore.companies.models import Price
from fourscore.core.database import db

_CLOSE_RECORD = np.dtype([("company_id", ">i4"), ("day", ">i4"), ("close", ">f8")])
_POSTGRESQL_EPOCH = np.datetime64("2000-01-01")


def read_closes(condition: ColumnElement[bool]) -> pl.DataFrame:
    """Return company_id, date and close of the prices that match `condition`, unsorted."""
    # One binary string per company is three times faster than COPY's message per row.
    record = func.int4send(Price.company_id).concat(
        func.date_send(Price.date).concat(func.float8send(Price.close))
    )
    chunks = db.session.scalars(
        select(func.string_agg(record, b"", type_=LargeBinary))
        .where(condition)
        .group_by(Price.company_id)
    )
    records = np.frombuffer(b"".join(chunks), dtype=_CLOSE_RECORD)
    return pl.DataFrame(
        {
            "company_id": records["company_id"].astype(np.int32),
            "date": _POSTGRESQL_EPOCH + records["day"].astype("timedelta64[D]"),
            "close": records["close"].astype(np.float64),
        }
    )
