from apiflask import APIBlueprint

import fourscore.news.models  # noqa: F401

blueprint = APIBlueprint("news", __name__)
