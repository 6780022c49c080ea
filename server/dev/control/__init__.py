"""The control page. It listens on loopback and acts through the fakes and the real jobs."""

from typing import Any

from flask import Flask, abort, jsonify, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from dev.control import alerts, broker, mailbox, news, prices, subscriptions
from dev.control.panel import DevContext
from fourscore.core.errors import ApiError

PANELS = {
    panel.name: panel
    for panel in (
        mailbox.PANEL,
        prices.PANEL,
        alerts.PANEL,
        news.PANEL,
        subscriptions.PANEL,
        broker.PANEL,
    )
}
ACTIONS = {action.name: action for panel in PANELS.values() for action in panel.actions}


def create_control_app(product_app: Flask, context: DevContext) -> Flask:
    app = Flask(__name__)

    def list_rows(panel_name: str) -> list[dict[str, Any]]:
        with product_app.app_context():
            return PANELS[panel_name].list_rows(context)

    @app.get("/")
    def get_page() -> str:
        sections = [(panel, list_rows(name)) for name, panel in PANELS.items()]
        return render_template("control.html", sections=sections)

    @app.get("/panels/<name>")
    def get_panel_rows(name: str) -> ResponseReturnValue:
        return jsonify(list_rows(name)) if name in PANELS else abort(404)

    @app.post("/actions/<name>")
    def run_action(name: str) -> ResponseReturnValue:
        action = ACTIONS.get(name) or abort(404)
        submitted = request.get_json() if request.is_json else request.form
        values = {**action.default_values, **{key: str(submitted[key]) for key in submitted}}
        try:
            with product_app.app_context():
                message, status_code = action.run(context, values), 200
        except (ApiError, ArithmeticError, LookupError, ValueError) as error:
            message, status_code = f"{action.label} failed: {error}", 400
        if request.is_json:
            return {"message": message}, status_code
        return redirect(url_for("get_page", message=message))

    return app
