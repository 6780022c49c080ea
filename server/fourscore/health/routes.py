from typing import Literal

import redis
from apiflask import APIBlueprint
from sqlalchemy import select

from fourscore.core.access import allow_anonymous
from fourscore.core.context import get_settings
from fourscore.core.database import db
from fourscore.core.redis_options import REDIS_TIMEOUTS
from fourscore.core.schemas import ResponseSchema

blueprint = APIBlueprint("health", __name__, url_prefix="/health")


class Health(ResponseSchema):
    status: Literal["ok", "degraded"]


@blueprint.get("/live")
@allow_anonymous
@blueprint.output(Health)
def check_liveness() -> Health:
    return Health(status="ok")


@blueprint.get("/ready")
@allow_anonymous
@blueprint.output(Health)
def check_readiness() -> Health:
    """Return 503 without PostgreSQL, and `degraded` without Redis, since reads still work."""
    db.session.execute(select(1))
    try:
        with redis.Redis.from_url(get_settings().redis_url, **REDIS_TIMEOUTS) as client:
            client.ping()
    except redis.RedisError:
        return Health(status="degraded")
    return Health(status="ok")
