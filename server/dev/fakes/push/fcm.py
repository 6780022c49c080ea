import json

from flask import Blueprint, request
from flask.typing import ResponseReturnValue
from pydantic import BaseModel, ValidationError

from dev.config import DevConfig
from dev.fakes.google_oauth import PROJECT_ID, FakeGoogleOAuth, build_error_response
from dev.fakes.push.devices import DeliveredPush, FakeDevices
from fourscore.core.clock import Clock

MAX_PAYLOAD_BYTES = 4096
UNREGISTERED_DETAIL = {
    "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
    "errorCode": "UNREGISTERED",
}


class Message(BaseModel, extra="forbid", strict=True):
    token: str
    notification: dict[str, str]
    data: dict[str, str]
    android: dict[str, object] = {}


class FakeFcm:
    def __init__(self, config: DevConfig, clock: Clock, devices: FakeDevices) -> None:
        self._devices = devices
        self.oauth = FakeGoogleOAuth(
            config, clock, "https://www.googleapis.com/auth/firebase.messaging"
        )
        self.is_failing = False
        self.blueprint = Blueprint("fcm", __name__, url_prefix="/fcm")
        self.blueprint.post("/token")(self.oauth.issue_token)
        self.blueprint.post("/v1/projects/<project_id>/messages:send")(self._deliver_push)

    def reset(self) -> None:
        self.oauth.reset()
        self.is_failing = False

    def _deliver_push(self, project_id: str) -> ResponseReturnValue:
        if self.is_failing:
            return build_error_response(503, "UNAVAILABLE")
        if not self.oauth.is_request_authorized():
            return build_error_response(401, "UNAUTHENTICATED")
        if project_id != PROJECT_ID:
            return build_error_response(404, "NOT_FOUND")
        try:
            message = Message.model_validate(request.get_json().get("message"))
        except ValidationError:
            return build_error_response(400, "INVALID_ARGUMENT")
        payload = message.model_dump_json(include={"notification", "data"})
        if len(payload.encode()) > MAX_PAYLOAD_BYTES:
            return build_error_response(400, "INVALID_ARGUMENT")
        if message.token in self._devices.unregistered_tokens:
            return build_error_response(404, "NOT_FOUND", UNREGISTERED_DETAIL)
        data = message.data
        self._devices.pushes.append(
            DeliveredPush(
                message.token, "fcm", data["title"], data["message"], json.loads(data["body"])
            )
        )
        return {"name": f"projects/{project_id}/messages/{len(self._devices.pushes)}"}
