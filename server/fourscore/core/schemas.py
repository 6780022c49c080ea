"""Base classes and field types of request and response bodies."""

import re
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_REQUEST_BYTES = 64 * 1024
QTY_DECIMAL_PLACES = 4
DECIMAL_STRING_SCHEMA = WithJsonSchema({"type": "string", "pattern": r"^-?\d+(\.\d+)?$"})


class RequestSchema(BaseModel):
    """A JSON body or query string, with camelCase names."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, extra="forbid", str_strip_whitespace=True
    )


class ResponseSchema(BaseModel):
    """A response body, with camelCase names. Every field is documented as present."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:
        """Describe what is serialized. APIFlask asks for what is accepted, which is looser."""
        return super().model_json_schema(*args, **{**kwargs, "mode": "serialization"})


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    details: dict[str, Any]


IdempotencyKey = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{8,64}$")]


class IdempotencyHeaders(BaseModel):
    idempotency_key: IdempotencyKey


def _format_money(amount: Decimal) -> str:
    """Format with two decimal places, or more when needed to keep the value exact."""
    whole_digits, _, fraction_digits = f"{amount:f}".partition(".")
    return f"{whole_digits}.{fraction_digits.rstrip('0'):0<2}"


def _format_decimal(value: Decimal) -> str:
    return f"{value.normalize():f}"


def _require_decimal_string(value: object) -> object:
    if not (isinstance(value, str) and re.fullmatch(r"-?[0-9]{1,20}(\.[0-9]{1,20})?", value)):
        raise ValueError('must be a decimal string such as "12.5"')
    return value


def _reject_nul_character(text: str) -> str:
    if "\x00" in text:
        raise ValueError("must not contain the NUL character")
    return text


Money = Annotated[Decimal, PlainSerializer(_format_money), DECIMAL_STRING_SCHEMA]
DecimalString = Annotated[Decimal, PlainSerializer(_format_decimal), DECIMAL_STRING_SCHEMA]
PositiveDecimalInput = Annotated[
    Decimal,
    Field(gt=0, lt=1_000_000_000, decimal_places=QTY_DECIMAL_PLACES),
    BeforeValidator(_require_decimal_string),
    DECIMAL_STRING_SCHEMA,
]
"""A quantity or price in a request. A fifth decimal place is an error and is never rounded."""
NO_NUL = AfterValidator(_reject_nul_character)
"""Annotate free text with this, after its length limits: PostgreSQL cannot store NUL."""
