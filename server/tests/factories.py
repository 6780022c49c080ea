"""Factories of the rows that most tests need. Each commits."""

from decimal import Decimal

import factory
from factory.alchemy import SQLAlchemyModelFactory

from fourscore.accounts.models import Entitlement, Experience, User
from fourscore.companies.market_models import FeedState
from fourscore.companies.models import Company
from fourscore.core.database import db
from fourscore.core.market_calendar import get_session_close
from fourscore.favorites.models import Favorite
from tests.support import TEST_NOW, TEST_SESSION


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class EntitlementFactory(ModelFactory):
    class Meta:
        model = Entitlement

    product_id = "fourscore.plus.monthly"
    active = True


class UserFactory(ModelFactory):
    class Meta:
        model = User

    auth_subject = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")
    country = "US"
    currency = "USD"
    experience = Experience.BEGINNER
    created_at = TEST_NOW

    @factory.post_generation
    def is_subscriber(self, create, is_subscriber):
        if is_subscriber:
            EntitlementFactory(user_id=self.id)


class CompanyFactory(ModelFactory):
    class Meta:
        model = Company

    ticker = factory.Sequence(lambda index: f"T{index}")
    name = factory.LazyAttribute(lambda company: f"{company.ticker} Corporation")
    exchange = "NYSE"
    sector = "Industrials"
    industry = "Machinery"
    last_price = Decimal(150)
    change_pct = 1.0
    market_cap = 5e10
    updated_at = factory.LazyFunction(lambda: get_session_close(TEST_SESSION))


class FeedStateFactory(ModelFactory):
    class Meta:
        model = FeedState

    source = "Test feed"
    is_simulated = True
    as_of = TEST_SESSION
    benchmark_name = "Test index"
    imported_at = TEST_NOW


class FavoriteFactory(ModelFactory):
    class Meta:
        model = Favorite

    company = factory.SubFactory(CompanyFactory)
    created_at = TEST_NOW
