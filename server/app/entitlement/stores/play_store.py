"""Reads subscription states from Google Play's `purchases.subscriptionsv2.get`."""

import logging
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from urllib.parse import quote

import httpx
from pydantic import AwareDatetime, FilePath, ValidationError
from pydantic_settings import SettingsConfigDict

from app.entitlement.stores.google_auth import AccessTokenProvider, ServiceAccountKey
from app.entitlement.stores.verifier import (
    UNIX_EPOCH,
    InvalidPurchaseError,
    StoreUnavailableError,
    SubscriptionState,
)
from app.schemas import ApiModel
from app.settings import EnvironmentSettings

logger = logging.getLogger(__name__)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

# CANCELED means that renewal is off; the paid period still runs until expiryTime.
GRANTING_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
TERMINAL_STATES = {"SUBSCRIPTION_STATE_EXPIRED", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}

RECHECK_INTERVAL = timedelta(hours=6)
RENEWAL_WINDOW = timedelta(hours=1)
RENEWAL_RECHECK_INTERVAL = timedelta(minutes=5)


class PlayStoreSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="PLAY_STORE_")

    package_name: str
    product_id: str
    service_account_key_path: FilePath


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    line_items: tuple[LineItem, ...] = ()
    start_time: AwareDatetime | None = None
    linked_purchase_token: str | None = None


class PlayStoreVerifier:
    def __init__(self, settings: PlayStoreSettings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client
        key = ServiceAccountKey.model_validate_json(settings.service_account_key_path.read_bytes())
        self._token_provider = AccessTokenProvider(key, OAUTH_SCOPE, http_client)

    async def verify_purchase(self, purchase_token: str) -> SubscriptionState:
        # Taken before the request, so that a slow response cannot outrank a newer one.
        observed_at = datetime.now(UTC)
        purchase = await self._fetch_purchase(purchase_token)
        expiry_times = {item.product_id: item.expiry_time for item in purchase.line_items}
        if self._settings.product_id not in expiry_times:
            raise InvalidPurchaseError("The purchase's productId is not the VIP subscription.")

        expires_at = expiry_times[self._settings.product_id]
        grants_access = purchase.subscription_state in GRANTING_STATES
        if expires_at is not None and not grants_access:
            expires_at = min(expires_at, observed_at)
        return SubscriptionState(
            purchase_id=purchase_token,
            grants_access=grants_access,
            expires_at=expires_at,
            period_started_at=purchase.start_time or UNIX_EPOCH,
            observed_at=observed_at,
            recheck_at=get_recheck_time(purchase.subscription_state, expires_at, observed_at),
            # A replacement that is still unpaid leaves the old purchase in force.
            replaced_purchase_id=purchase.linked_purchase_token if grants_access else None,
        )

    async def _fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase:
        url = (
            f"{API_URL}/applications/{self._settings.package_name}"
            f"/purchases/subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
        )
        try:
            access_token = await self._token_provider.get_access_token()
            response = await self._http_client.get(
                url, headers={"Authorization": f"Bearer {access_token}"}
            )
            if response.status_code in INVALID_TOKEN_STATUSES:
                raise InvalidPurchaseError(f"Google Play answered {response.status_code}.")
            return SubscriptionPurchase.model_validate_json(response.raise_for_status().content)
        # The text of these errors contains the URL, and with it the purchase token.
        except httpx.HTTPStatusError as error:
            reason = f"HTTP {error.response.status_code} from {error.request.url.host}"
        except (httpx.HTTPError, ValidationError) as error:
            reason = type(error).__name__
        logger.warning("Google Play request failed with %s", reason)
        raise StoreUnavailableError


def get_recheck_time(
    subscription_state: str, expires_at: datetime | None, now: datetime
) -> datetime | None:
    """Poll often around a renewal, so that a paying user does not lapse in between."""
    if subscription_state in TERMINAL_STATES:
        return None
    if subscription_state not in GRANTING_STATES or expires_at is None:
        return now + RECHECK_INTERVAL
    time_until_window = expires_at - RENEWAL_WINDOW - now
    return now + min(max(time_until_window, RENEWAL_RECHECK_INTERVAL), RECHECK_INTERVAL)
