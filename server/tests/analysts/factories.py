from fourscore.companies.models import CorporateAction, CorporateActionType, Price
from fourscore.companies.research_models import AnalystAction, AnalystActionType, AnalystConsensus
from fourscore.core.database import db
from tests.factories import ModelFactory
from tests.support import TEST_SESSION


class AnalystConsensusFactory(ModelFactory):
    class Meta:
        model = AnalystConsensus

    date = TEST_SESSION
    target_low = 120
    target_mean = 180
    target_high = 220
    buy_count = 22
    hold_count = 7
    sell_count = 2


class AnalystActionFactory(ModelFactory):
    class Meta:
        model = AnalystAction

    date = TEST_SESSION
    firm = "Aldergate Research"
    action = AnalystActionType.MAINTAIN
    rating = "Buy"
    target_price = 180


class SplitFactory(ModelFactory):
    class Meta:
        model = CorporateAction

    type = CorporateActionType.SPLIT
    split_ratio = 10


class SpinoffFactory(ModelFactory):
    class Meta:
        model = CorporateAction

    type = CorporateActionType.SPINOFF


def add_closes(company, close_by_date):
    db.session.add_all(
        Price(company_id=company.id, date=day, close=close) for day, close in close_by_date.items()
    )
    db.session.commit()
