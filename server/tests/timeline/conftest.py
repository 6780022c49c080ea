import pytest

from tests.timeline.factories import PostFactory


@pytest.fixture
def post(app):
    """A post by someone other than `user`."""
    return PostFactory()
