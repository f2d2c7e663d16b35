"""Polls the store for subscriptions whose `recheck_at` has passed."""

import logging
from datetime import timedelta

from sqlalchemy import func, select, tuple_, update

from app.context import AppContext
from app.entitlement.stores.verifier import InvalidPurchaseError, Store, StoreUnavailableError
from app.entitlement.subscriptions import save_subscription
from app.models import Subscription

logger = logging.getLogger(__name__)

BATCH_SIZE = 200
RETRY_DELAY = timedelta(minutes=15)
# Google Play stops answering for a purchase token 60 days after it expires.
MAX_RETRY_PERIOD = timedelta(days=60)


async def recheck_due_subscriptions(context: AppContext) -> None:
    """A failed recheck leaves the stored state unchanged and is retried after `RETRY_DELAY`."""
    for store, purchase_id in await claim_due_subscriptions(context):
        try:
            state = await context.store_verifiers[store].verify_purchase(purchase_id)
        except (InvalidPurchaseError, StoreUnavailableError) as error:
            logger.warning("Subscription recheck failed for store %s: %s", store, error.detail)
        else:
            await save_subscription(context.database, store, state)


async def claim_due_subscriptions(context: AppContext) -> list[tuple[Store, str]]:
    """Postpone and return the due subscriptions, so that no other process repeats them."""
    due_keys = (
        select(Subscription.store, Subscription.purchase_id)
        .where(
            Subscription.recheck_at <= func.now(),
            Subscription.observed_at > func.now() - MAX_RETRY_PERIOD,
            Subscription.store.in_(context.store_verifiers.keys()),
        )
        .order_by(Subscription.recheck_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with context.database.begin() as connection:
        result = await connection.execute(
            update(Subscription)
            .where(tuple_(Subscription.store, Subscription.purchase_id).in_(due_keys))
            .values(recheck_at=func.now() + RETRY_DELAY)
            .returning(Subscription.store, Subscription.purchase_id)
        )
    return [(Store(store), purchase_id) for store, purchase_id in result]
