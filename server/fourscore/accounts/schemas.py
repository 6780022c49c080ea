import unicodedata
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

import pycountry
from email_validator import validate_email
from pydantic import AfterValidator, Field

from fourscore.accounts.models import Experience, Role
from fourscore.core.schemas import RequestSchema, ResponseSchema


def normalize_email(email: str) -> str:
    # test_environment admits the reserved .test domain, to which no mail is routed.
    address = validate_email(
        email, check_deliverability=False, allow_smtputf8=False, test_environment=True
    )
    return str(address.ascii_email).lower()


def _validate_country(code: str) -> str:
    if pycountry.countries.get(alpha_2=code) is None:
        raise ValueError(f"must be an ISO 3166-1 alpha-2 code, got {code!r}")
    return code


def _validate_currency(code: str) -> str:
    if pycountry.currencies.get(alpha_3=code) is None:
        raise ValueError(f"must be an ISO 4217 code, got {code!r}")
    return code


def _reject_control_characters(text: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in text):
        raise ValueError("must not contain control characters")
    return text


Email = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]


class Tier(StrEnum):
    FREE = "free"
    SUBSCRIBER = "subscriber"


class CodeRequest(RequestSchema):
    email: Email


class VerifyRequest(RequestSchema):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class TokenResponse(ResponseSchema):
    token: str


class ProfileRequest(RequestSchema):
    display_name: Annotated[
        str, Field(min_length=2, max_length=30), AfterValidator(_reject_control_characters)
    ]
    country: Annotated[str, Field(pattern=r"^[A-Z]{2}$"), AfterValidator(_validate_country)]
    currency: Annotated[str, Field(pattern=r"^[A-Z]{3}$"), AfterValidator(_validate_currency)]
    experience: Experience


class Account(ResponseSchema):
    """The profile fields are null until onboarding."""

    id: UUID
    email: str
    display_name: str | None
    country: str | None
    currency: str | None
    experience: Experience | None
    role: Role
    tier: Tier
    created_at: datetime


class LegalLinks(ResponseSchema):
    terms_url: str
    privacy_url: str
