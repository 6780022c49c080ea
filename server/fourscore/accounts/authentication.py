"""Authenticates requests and socket connections, and checks what the caller may do."""

from typing import Any, cast

from flask import Flask, current_app, g, request
from flask_socketio import SocketIO, join_room

from fourscore.accounts.errors import (
    ProfileRequiredError,
    SessionExpiredError,
    SubscriptionRequiredError,
)
from fourscore.accounts.models import Role
from fourscore.accounts.sessions import CurrentUser, authenticate_token
from fourscore.core.access import is_anonymous_allowed
from fourscore.core.errors import ForbiddenError
from fourscore.core.live import get_user_room


def init_authentication(app: Flask, socketio: SocketIO) -> None:
    app.before_request(_authenticate_request)
    socketio.on_event("connect", _authenticate_socket)


def get_current_user() -> CurrentUser:
    return cast(CurrentUser, g.current_user)


def require_subscriber() -> None:
    if not get_current_user().is_subscriber:
        raise SubscriptionRequiredError(f"{request.path} requires an active subscription")


def require_moderator() -> None:
    if get_current_user().role is not Role.MODERATOR:
        raise ForbiddenError(f"{request.path} requires the moderator role")


def require_profile() -> None:
    if get_current_user().country is None:
        raise ProfileRequiredError(f"{request.path} requires a profile; call PUT /me first")


def _authenticate_request() -> None:
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if is_anonymous_allowed(current_app.view_functions[request.endpoint]):
        return
    token = request.authorization.token if request.authorization else None
    g.current_user = authenticate_token(token or "")


def _authenticate_socket(auth: Any = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        user = authenticate_token(str(token))
    except SessionExpiredError:
        return False
    join_room(get_user_room(user.id))
    return True
