"""APNs and FCM, and the notification centre from which the dev app collects their pushes."""

from contextlib import AbstractContextManager

from flask import Blueprint, jsonify
from flask.typing import ResponseReturnValue

from dev.config import LOOPBACK, DevConfig
from dev.fakes.google_oauth import ensure_service_account_file
from dev.fakes.push.apns import KEY_ID, TEAM_ID, FakeApns, ensure_apns_key_file
from dev.fakes.push.devices import FakeDevices
from dev.fakes.push.fcm import FakeFcm
from fourscore.core.clock import Clock
from fourscore.settings.push import PushSettings


def build_settings(config: DevConfig) -> PushSettings:
    return PushSettings(
        apns_key_file=ensure_apns_key_file(config),
        apns_key_id=KEY_ID,
        apns_team_id=TEAM_ID,
        apns_url=f"http://{LOOPBACK}:{config.apns_port}",
        fcm_service_account_file=ensure_service_account_file(config, "/push/fcm/token"),
        fcm_url=f"{config.fakes_url}/push/fcm",
    )


class FakePush:
    def __init__(self, config: DevConfig, clock: Clock) -> None:
        self.devices = FakeDevices()
        self.apns = FakeApns(config, clock, self.devices)
        self.fcm = FakeFcm(config, clock, self.devices)
        self.blueprint = Blueprint("push", __name__, url_prefix="/push")
        self.blueprint.register_blueprint(self.fcm.blueprint)
        self.blueprint.post("/devices/<token>/poll")(self._poll_device)

    def reset(self) -> None:
        self.devices.pushes.clear()
        self.devices.unregistered_tokens.clear()
        self.devices.tapped_push_by_token.clear()
        self.apns.reset()
        self.fcm.reset()

    def serve_apns(self) -> AbstractContextManager[None]:
        return self.apns.serve()

    def _poll_device(self, token: str) -> ResponseReturnValue:
        return jsonify(
            pushes=[push for push in self.devices.pushes if push.token == token],
            tappedPush=self.devices.tapped_push_by_token.pop(token, None),
        )
