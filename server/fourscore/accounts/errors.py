from fourscore.core.errors import ApiError, ForbiddenError


class SessionExpiredError(ApiError):
    status_code = 401
    code = "session_expired"


class InvalidCodeError(ApiError):
    code = "invalid_code"


class SubscriptionRequiredError(ForbiddenError):
    code = "subscription_required"


class ProfileRequiredError(ForbiddenError):
    code = "profile_required"
