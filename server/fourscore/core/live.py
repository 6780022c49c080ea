"""Live updates. An event names what changed and carries no data, so it cannot leak a paid field."""

from typing import Literal
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO
from socketio import RedisManager

from fourscore.settings import Settings

Resource = Literal[
    "alerts",
    "analysts",
    "companies",
    "connections",
    "earnings",
    "favorites",
    "market",
    "me",
    "news",
    "orders",
    "posts",
    "practice",
    "rankings",
    "scores",
    "stats",
    "targets",
]


def init_live_updates(app: Flask, settings: Settings) -> SocketIO:
    return SocketIO(
        app,
        async_mode="gevent",
        # Long polling would need sticky sessions across workers.
        transports=["websocket"],
        # Connections authenticate with a bearer token, not a cookie, so the origin is irrelevant.
        cors_allowed_origins="*",
        client_manager=RedisManager(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}:live",
            redis_options={"socket_connect_timeout": 2},
        ),
    )


def publish_change(*resources: Resource, user_id: UUID | None = None) -> None:
    """Tell one user's apps, or every app, to refetch `resources`. Call it after the commit.

    When Redis is down the event is logged and dropped.
    """
    room = get_user_room(user_id) if user_id else None
    for resource in resources:
        current_app.extensions["socketio"].emit("changed", {"resource": resource}, to=room)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"
