import hashlib

from apiflask import APIBlueprint

from fourscore.accounts import profiles, sessions, sign_in
from fourscore.accounts.authentication import get_current_user
from fourscore.accounts.schemas import (
    Account,
    CodeRequest,
    LegalLinks,
    ProfileRequest,
    TokenResponse,
    VerifyRequest,
)
from fourscore.core.access import allow_anonymous
from fourscore.core.context import get_settings
from fourscore.core.rate_limits import limit_by_key, limiter

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/code")
@allow_anonymous
@limiter.limit(lambda: get_settings().sign_in_limit_per_ip)
@blueprint.input(CodeRequest)
@blueprint.output({}, status_code=204)
def request_code(json_data: CodeRequest) -> str:
    email_hash = hashlib.sha256(json_data.email.encode()).hexdigest()
    limit_by_key(get_settings().sign_in_limit_per_email, f"sign-in:{email_hash}")
    sign_in.send_sign_in_code(json_data.email)
    return ""


@blueprint.post("/auth/verify")
@allow_anonymous
@limiter.limit(lambda: get_settings().sign_in_limit_per_ip)
@blueprint.input(VerifyRequest)
@blueprint.output(TokenResponse)
def verify_code(json_data: VerifyRequest) -> TokenResponse:
    return TokenResponse(token=sign_in.verify_sign_in_code(json_data.email, json_data.code))


@blueprint.post("/auth/logout")
@blueprint.output({}, status_code=204)
def end_session() -> str:
    sessions.revoke_session(get_current_user().session_id)
    return ""


@blueprint.get("/me")
@blueprint.output(Account)
def get_account() -> Account:
    return profiles.get_account(get_current_user())


@blueprint.put("/me")
@blueprint.input(ProfileRequest)
@blueprint.output(Account)
def save_profile(json_data: ProfileRequest) -> Account:
    profiles.save_profile(get_current_user(), json_data)
    return profiles.get_account(get_current_user())


@blueprint.get("/legal")
@allow_anonymous
@blueprint.output(LegalLinks)
def get_legal_links() -> LegalLinks:
    return LegalLinks.model_validate(get_settings())
