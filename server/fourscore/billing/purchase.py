from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from fourscore.billing.models import Store


class StorePayload(BaseModel):
    """A store's camelCase document. Unknown fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


@dataclass(frozen=True)
class VerifiedPurchase:
    """What a store reports about a subscription, in the terms of the Subscription model."""

    store: Store
    store_id: str
    buyer_id: UUID | None
    """The user id that the app passed to the store with the purchase."""
    product_id: str
    is_active: bool
    will_renew: bool | None
    """None when the report has no renewal information."""
    purchased_at: datetime
    expires_at: datetime
    reported_at: datetime
    needs_acknowledgement: bool = False
