from datetime import date, timedelta

import factory

from fourscore.companies.research_models import Earnings, ReportTime
from tests.factories import ModelFactory
from tests.support import TEST_SESSION


class EarningsFactory(ModelFactory):
    class Meta:
        model = Earnings

    class Params:
        is_upcoming = factory.Trait(
            period_end=date(2026, 12, 31), eps_actual=None, revenue_actual=None
        )

    period_end = date(2026, 9, 30)
    report_date = factory.LazyAttribute(lambda row: row.period_end + timedelta(days=28))
    report_time = ReportTime.AFTER_CLOSE
    eps_estimate = 2.0
    eps_actual = 2.2
    revenue_estimate = 100e9
    revenue_actual = 99e9
    eps_basis_date = TEST_SESSION
