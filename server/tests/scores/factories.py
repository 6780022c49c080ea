import factory

from fourscore.scores.models import Score, ScoreDay
from tests.factories import ModelFactory
from tests.support import TEST_SESSION


class ScoreDayFactory(ModelFactory):
    class Meta:
        model = ScoreDay

    date = TEST_SESSION
    quality_weight = 0.4
    value_weight = 0.3
    growth_weight = 0.2
    momentum_weight = 0.1
    company_count = 1


class ScoreFactory(ModelFactory):
    class Meta:
        model = Score

    class Params:
        company = None

    company_id = factory.SelfAttribute("company.id")
    date = TEST_SESSION
    total = 86
    quality = 91
    value = 34
    growth = 78
    momentum = 88
