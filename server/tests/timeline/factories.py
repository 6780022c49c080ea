import factory

from fourscore.timeline.models import Post
from tests.factories import ModelFactory, UserFactory
from tests.support import TEST_NOW


class PostFactory(ModelFactory):
    class Meta:
        model = Post

    author = factory.SubFactory(UserFactory)
    text = factory.Sequence(lambda index: f"Post {index}")
    created_at = TEST_NOW
