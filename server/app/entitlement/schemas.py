from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from app.entitlement.stores.verifier import Store
from app.schemas import ApiModel

UtcDatetime = Annotated[datetime, AfterValidator(lambda value: value.astimezone(UTC))]


class Entitlement(ApiModel):
    is_vip: bool
    expires_at: UtcDatetime | None = Field(
        description="When VIP ends unless it renews, or when it ended. Null if it never began."
    )


class Purchase(ApiModel):
    store: Store
    purchase_token: str = Field(
        max_length=16_384,
        pattern=r"^[A-Za-z0-9_-][!-~]*$",
        description="StoreKit's `jwsRepresentation`, or Play Billing's `purchaseToken`.",
    )


class AppStoreNotification(ApiModel):
    signed_payload: str


class LiveUpdatesRequest(ApiModel):
    """The first and only message that a WebSocket client sends."""

    token: str
