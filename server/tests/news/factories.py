import factory

from fourscore.core.database import db
from fourscore.news.models import Article, ArticleTag
from tests.factories import ModelFactory
from tests.support import TEST_NOW


class ArticleFactory(ModelFactory):
    class Meta:
        model = Article

    source = "Test Wire"
    title = factory.Sequence(lambda index: f"Headline {index}")
    url = factory.Sequence(lambda index: f"https://news.test/{index}")
    published_at = TEST_NOW
    imported_at = TEST_NOW
    is_backfill = False
    url_key = factory.SelfAttribute("url")
    title_key = factory.SelfAttribute("title")

    @factory.post_generation
    def companies(self, create, companies):
        db.session.add_all(
            ArticleTag(article_id=self.id, company_id=company.id, published_at=self.published_at)
            for company in companies or []
        )
        db.session.commit()
