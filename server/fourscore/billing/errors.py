from fourscore.core.errors import ConflictError, InvalidInputError


class InvalidPurchaseError(InvalidInputError):
    code = "purchase_invalid"


class InactivePurchaseError(ConflictError):
    code = "purchase_inactive"


class PendingPurchaseError(ConflictError):
    code = "purchase_pending"


class PurchaseOwnershipError(ConflictError):
    code = "purchase_owned_by_another_account"
