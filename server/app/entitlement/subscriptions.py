"""Stores subscription states idempotently and in order, and links them to accounts."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.database import Database
from app.entitlement.account_changes import publish_account_change
from app.entitlement.stores.verifier import Store, SubscriptionState
from app.models import Account, Subscription


async def save_subscription(
    database: Database,
    store: Store,
    state: SubscriptionState,
    *,
    claimant_account_id: UUID | None = None,
) -> None:
    """Apply `state` unless a later one is stored, and notify the affected accounts.

    The purchase moves to `claimant_account_id` if given. Otherwise it keeps its account, and a
    purchase without one goes to its buyer.
    """
    async with database.begin() as connection:
        previous_account_id = await upsert_state(connection, store, state)
        replaced_account_id = await retire_replaced_purchase(connection, store, state)
        account_id = claimant_account_id or previous_account_id or state.buyer_account_id
        if account_id != previous_account_id:
            # Yields NULL for an account that was deleted or never existed on this server.
            existing_account_id = (
                select(Account.id).where(Account.id == account_id).with_for_update(read=True)
            )
            await connection.execute(
                update(Subscription)
                .where(match_purchase(store, state.purchase_id))
                .values(account_id=existing_account_id.scalar_subquery())
            )
        for affected_account_id in {previous_account_id, replaced_account_id, account_id}:
            if affected_account_id is not None:
                await publish_account_change(connection, affected_account_id)


async def upsert_state(
    connection: AsyncConnection, store: Store, state: SubscriptionState
) -> UUID | None:
    """Write `state` if it is the latest, lock the row, and return the row's account id."""
    columns = {
        "grants_access": state.grants_access,
        "expires_at": state.expires_at,
        "period_started_at": state.period_started_at,
        "observed_at": state.observed_at,
        "recheck_at": state.recheck_at,
    }
    # ON CONFLICT DO UPDATE locks the row even when its WHERE clause is false.
    await connection.execute(
        insert(Subscription)
        .values(store=store, purchase_id=state.purchase_id, **columns)
        .on_conflict_do_update(
            index_elements=[Subscription.store, Subscription.purchase_id],
            set_=columns,
            where=tuple_(Subscription.period_started_at, Subscription.observed_at)
            < (state.period_started_at, state.observed_at),
        )
    )
    return await connection.scalar(
        select(Subscription.account_id).where(match_purchase(store, state.purchase_id))
    )


async def retire_replaced_purchase(
    connection: AsyncConnection, store: Store, state: SubscriptionState
) -> UUID | None:
    """End the purchase that `state` replaces, if any, and return that purchase's account id."""
    if state.replaced_purchase_id is None:
        return None
    # Its period starts after any that the store can report for it, so it is never revived.
    retired_state = SubscriptionState(
        purchase_id=state.replaced_purchase_id,
        grants_access=False,
        expires_at=state.period_started_at,
        period_started_at=state.observed_at,
        observed_at=state.observed_at,
    )
    return await upsert_state(connection, store, retired_state)


def match_purchase(store: Store, purchase_id: str) -> ColumnElement[bool]:
    return (Subscription.store == store) & (Subscription.purchase_id == purchase_id)
