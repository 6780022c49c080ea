from apiflask import APIBlueprint

import fourscore.timeline.models  # noqa: F401

blueprint = APIBlueprint("timeline", __name__)
