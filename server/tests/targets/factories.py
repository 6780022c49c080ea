import factory

from fourscore.targets.models import SmartTarget, TargetModel
from tests.factories import CompanyFactory, ModelFactory
from tests.support import TEST_NOW, TEST_SESSION


class TargetModelFactory(ModelFactory):
    class Meta:
        model = TargetModel

    storage_key = "models/smart-target/test.npz"
    trained_at = TEST_NOW
    last_session = TEST_SESSION
    accuracy = factory.LazyFunction(dict)


class SmartTargetFactory(ModelFactory):
    class Meta:
        model = SmartTarget

    company_id = factory.LazyFunction(lambda: CompanyFactory().id)
    model_version = factory.LazyFunction(lambda: TargetModelFactory().version)
    date = TEST_SESSION
    base_price = 200.0
    expected_change_pct = 3.1
    low_change_pct = -12.0
    high_change_pct = 18.0
    recent_closes = factory.List([196.0, 198.0, 200.0])
