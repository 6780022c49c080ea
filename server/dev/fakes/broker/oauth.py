"""The fake broker's consent page and its token and revocation endpoints."""

import base64
import hashlib
import secrets
from urllib.parse import urlencode

from flask import Blueprint, abort, make_response, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.fakes.broker.catalog import CLIENT_ID, CLIENT_SECRET, FIRMS
from dev.fakes.broker.ledger import Ledger
from dev.fakes.broker.state import Account, AuthorizationCode, BrokerState, Grant, StateStore

REGISTERED_REDIRECT_URI = "fourscore://broker-callback"
REQUIRED_PARAMETERS = {
    "response_type": "code",
    "client_id": CLIENT_ID,
    "redirect_uri": REGISTERED_REDIRECT_URI,
    "code_challenge_method": "S256",
}


class OAuthServer:
    def __init__(self, blueprint: Blueprint, store: StateStore, ledger: Ledger) -> None:
        self._store = store
        self._ledger = ledger
        blueprint.get("/oauth/authorize")(self.get_consent_page)
        blueprint.post("/oauth/authorize")(self.submit_consent)
        blueprint.post("/oauth/token")(self.issue_tokens)
        blueprint.post("/oauth/revoke")(self.revoke_token)

    def get_consent_page(self, broker_id: str) -> str:
        _validate_authorization_request()
        account = self._find_hinted_account(broker_id)
        return render_template("consent.html", firm=FIRMS[broker_id], account=account)

    def submit_consent(self, broker_id: str) -> ResponseReturnValue:
        _validate_authorization_request()
        result = {"error": "access_denied"}
        if request.form["decision"] == "allow":
            account = self._find_hinted_account(broker_id) or self._ledger.open_account(broker_id)
            result = {"code": secrets.token_urlsafe()}
            with self._store.edit() as state:
                state.codes[result["code"]] = AuthorizationCode(
                    account_id=account.id, code_challenge=request.args["code_challenge"]
                )
        url = f"{REGISTERED_REDIRECT_URI}?{urlencode({**result, 'state': request.args['state']})}"
        # In the browser preview the page is in an iframe, whose navigation the app cannot observe.
        if request.form.get("is_framed") == "true":
            return render_template("framed_redirect.html", url=url)
        return redirect(url)

    def issue_tokens(self, broker_id: str) -> ResponseReturnValue:
        _authenticate_client()
        with self._store.edit() as state:
            account_id = _redeem_grant(state)
            if account_id is None or state.accounts[account_id].broker_id != broker_id:
                return {"error": "invalid_grant"}, 400
            has_refresh_token = FIRMS[broker_id].issues_refresh_tokens
            grant = Grant(
                account_id=account_id,
                access_token=secrets.token_urlsafe(),
                refresh_token=secrets.token_urlsafe() if has_refresh_token else None,
            )
            state.grants.append(grant)
        tokens = grant.model_dump(exclude={"account_id"}, exclude_none=True)
        return {"token_type": "Bearer", **tokens}

    def revoke_token(self, broker_id: str) -> ResponseReturnValue:
        _authenticate_client()
        with self._store.edit() as state:
            state.grants = [
                grant
                for grant in state.grants
                if request.form["token"] not in (grant.access_token, grant.refresh_token)
            ]
        return {}

    def _find_hinted_account(self, broker_id: str) -> Account | None:
        account = self._store.state.accounts.get(request.args.get("login_hint", ""))
        return account if account and account.broker_id == broker_id else None


def _validate_authorization_request() -> None:
    for name, expected_value in REQUIRED_PARAMETERS.items():
        if request.args.get(name) != expected_value:
            abort(400, f"{name} must be {expected_value!r}")
    if not request.args.get("state") or not request.args.get("code_challenge"):
        abort(400, "state and code_challenge are required")


def _authenticate_client() -> None:
    client = request.authorization
    if client is None or (client.username, client.password) != (CLIENT_ID, CLIENT_SECRET):
        abort(make_response({"error": "invalid_client"}, 401))


def _redeem_grant(state: BrokerState) -> str | None:
    """Consume the request's code or refresh token, and return its account id if it is valid."""
    if request.form["grant_type"] == "refresh_token":
        for grant in state.grants:
            if grant.refresh_token == request.form["refresh_token"]:
                state.grants.remove(grant)
                return grant.account_id
        return None
    code = state.codes.pop(request.form["code"], None)
    if code is None or request.form["redirect_uri"] != REGISTERED_REDIRECT_URI:
        return None
    digest = hashlib.sha256(request.form["code_verifier"].encode()).digest()
    is_verified = base64.urlsafe_b64decode(code.code_challenge + "=") == digest
    return code.account_id if is_verified else None
