from fourscore.core.errors import ApiError, ConflictError, ForbiddenError


class BrokerUnavailableError(ApiError):
    """The broker gave no usable response, so the outcome of the call is unknown."""

    status_code = 503
    code = "broker_unavailable"


class BrokerConnectionExpiredError(ApiError):
    status_code = 401
    code = "broker_connection_expired"


class BrokerCountryError(ForbiddenError):
    code = "broker_not_available_in_country"


class BrokerAuthorizationError(ApiError):
    code = "broker_authorization_failed"


class InvalidEventSignatureError(ApiError):
    status_code = 401
    code = "invalid_signature"


class OrderNotOpenError(ConflictError):
    code = "order_not_open"


class CredentialRefusedError(Exception):
    """The broker refused an access token, refresh token or authorization code."""


class OrderRefusedError(Exception):
    """The broker refused an order without creating it. The message is the broker's reason."""
