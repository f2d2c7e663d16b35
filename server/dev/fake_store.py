"""A store that accepts the purchase tokens of the app's fake billing, and routes to control it."""

import re
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter, HTTPException
from sqlalchemy import select

from app.auth.schemas import EmailAddress
from app.context import Context
from app.entitlement.stores.verifier import InvalidPurchaseError, Store, SubscriptionState
from app.entitlement.subscriptions import save_subscription
from app.models import Account, Subscription
from app.schemas import ApiModel

BILLING_PERIOD = timedelta(days=30)
PURCHASE_TOKEN_PATTERN = re.compile(r"fake:(?P<id>[\w-]{1,64}):(?P<expires_at_ms>\d{1,13})")

router = APIRouter(include_in_schema=False)


def build_fake_purchase_token(purchase_id: str, expires_at: datetime) -> str:
    return f"fake:{purchase_id}:{round(expires_at.timestamp() * 1000)}"


class FakeStoreVerifier:
    async def verify_purchase(self, purchase_token: str) -> SubscriptionState:
        match = PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token)
        if match is None:
            raise InvalidPurchaseError("purchaseToken must be fake:<id>:<expiry in epoch ms>.")
        expires_at = datetime.fromtimestamp(int(match["expires_at_ms"]) / 1000, UTC)
        return SubscriptionState(
            purchase_id=match["id"],
            grants_access=True,
            expires_at=expires_at,
            period_started_at=expires_at - BILLING_PERIOD,
            observed_at=expires_at - BILLING_PERIOD,
        )


class AccountSelector(ApiModel):
    email: EmailAddress


@router.post("/dev/subscriptions/{action}", status_code=HTTPStatus.NO_CONTENT)
async def change_subscriptions(
    action: Literal["renew", "revoke", "expire"], body: AccountSelector, context: Context
) -> None:
    """Change every subscription of an account, as a notification from the store would."""
    async with context.database.connect() as connection:
        result = await connection.execute(
            select(Subscription).join(Account).where(Account.email == body.email)
        )
    subscriptions = result.all()
    if not subscriptions:
        raise HTTPException(HTTPStatus.NOT_FOUND, f"{body.email} has no subscription.")

    now = datetime.now(UTC)
    for subscription in subscriptions:
        renewed_expires_at = max(subscription.expires_at, now) + BILLING_PERIOD
        state = SubscriptionState(
            purchase_id=subscription.purchase_id,
            grants_access=action != "revoke",
            expires_at=renewed_expires_at if action == "renew" else now,
            period_started_at=subscription.period_started_at,
            # The preview's clock can be ahead of the server's, so `now` may not be the latest.
            observed_at=subscription.observed_at + timedelta(milliseconds=1),
        )
        await save_subscription(context.database, Store(subscription.store), state)
