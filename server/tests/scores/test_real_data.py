from datetime import date

import pytest
from sqlalchemy import select

from fourscore.companies.lookup import get_company
from fourscore.companies.models import Company
from fourscore.core.database import db
from fourscore.scores.models import Score


def get_year_return(portfolio, year):
    return next(entry["returnPct"] for entry in portfolio["years"] if entry["year"] == year)


def test_benchmark_matches_its_published_returns(real_data_client):
    report = real_data_client.get("/stats/bands").json

    assert (report["startDate"], report["isFiveYears"]) == ("2021-12-08", True)
    assert report["benchmark"]["annualizedPct"] == 10.63
    assert get_year_return(report["benchmark"], 2022) == -18.11


def test_equal_weight_universe_matches_its_known_returns(real_data_client):
    universe = real_data_client.get("/stats/bands").json["universe"]

    assert universe["annualizedPct"] == pytest.approx(8.6, abs=0.5)
    assert get_year_return(universe, 2022) == pytest.approx(-11.4, abs=0.5)


def test_at_least_580_listed_companies_are_scored_in_five_bands(real_data_client):
    totals = db.session.scalars(
        select(Company.score).where(Company.score.is_not(None), Company.delisted_on.is_(None))
    ).all()

    assert len(totals) >= 580
    assert {max(total - 1, 0) // 20 for total in totals} == {0, 1, 2, 3, 4}


def test_ctva_value_does_not_jump_at_its_spinoff(real_data_client):
    company_id = get_company("CTVA").id

    before, after = (
        db.session.get(Score, (company_id, session)).value
        for session in (date(2026, 9, 30), date(2026, 10, 1))
    )

    assert abs(after - before) <= 5
