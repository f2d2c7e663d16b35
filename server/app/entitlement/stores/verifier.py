"""What the server needs from a store, independent of which store it is."""

from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum
from http import HTTPStatus
from typing import Protocol, runtime_checkable
from uuid import UUID

from app.errors import ApiError

UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class InvalidPurchaseError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "invalid_purchase"
    description = "The store did not issue this data for this app's VIP subscription."


class StoreUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "store_unavailable"
    description = "The store is unreachable or is not configured on this server."


@dataclass(frozen=True, kw_only=True)
class SubscriptionState:
    """A store's statement about one purchase.

    States of a purchase are ordered by `(period_started_at, observed_at)`, and the latest wins.
    """

    # Apple's `originalTransactionId` or Google's purchase token.
    purchase_id: str
    grants_access: bool
    # When access ends or ended; None if the purchase was never paid.
    expires_at: datetime | None
    period_started_at: datetime
    observed_at: datetime
    # When to pass `purchase_id` to `verify_purchase` again, for a store that is polled.
    recheck_at: datetime | None = None
    # The account id that the app gave the store at purchase time.
    buyer_account_id: UUID | None = None
    replaced_purchase_id: str | None = None


class StoreVerifier(Protocol):
    async def verify_purchase(self, purchase_token: str) -> SubscriptionState:
        """Return the state, or raise `InvalidPurchaseError` or `StoreUnavailableError`."""


@runtime_checkable
class NotificationVerifier(Protocol):
    """A `StoreVerifier` whose store also sends signed notifications."""

    def verify_notification(self, signed_payload: str) -> SubscriptionState | None:
        """Return the state, or None if the notification is not about the VIP subscription."""
