from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, WebSocket

from app.auth.dependencies import CurrentUser
from app.auth.sessions import load_user
from app.auth.tokens import InvalidTokenError
from app.body_limit import BodyTooLargeError
from app.context import Context
from app.entitlement.live_updates import serve_live_updates
from app.entitlement.schemas import AppStoreNotification, Entitlement, Purchase
from app.entitlement.stores.verifier import (
    InvalidPurchaseError,
    NotificationVerifier,
    Store,
    StoreUnavailableError,
)
from app.entitlement.subscriptions import save_subscription
from app.errors import InvalidRequestError, describe_errors
from app.rate_limit import RateLimit, RateLimitedError

ACCOUNT_PURCHASE_LIMIT = RateLimit("account_purchases", 60, timedelta(hours=1))

router = APIRouter(tags=["entitlement"])


@router.get("/entitlement", responses=describe_errors(InvalidTokenError))
async def get_entitlement(user: CurrentUser) -> Entitlement:
    """Return whether the account is VIP."""
    return user.entitlement


@router.post(
    "/entitlement/purchases",
    responses=describe_errors(
        InvalidPurchaseError,
        InvalidTokenError,
        BodyTooLargeError,
        InvalidRequestError,
        RateLimitedError,
        StoreUnavailableError,
    ),
)
async def link_purchase(body: Purchase, user: CurrentUser, context: Context) -> Entitlement:
    """Verify a purchase with its store and move it to this account. Idempotent."""
    verifier = context.store_verifiers.get(body.store)
    if verifier is None:
        raise StoreUnavailableError(f"The store {body.store} is not configured.")
    await context.rate_limiter.consume({ACCOUNT_PURCHASE_LIMIT: str(user.account_id)})
    state = await verifier.verify_purchase(body.purchase_token)
    await save_subscription(
        context.database, body.store, state, claimant_account_id=user.account_id
    )
    return (await load_user(context, user.session_id)).entitlement


@router.post(
    "/entitlement/app-store-notifications",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(
        InvalidPurchaseError, BodyTooLargeError, InvalidRequestError, StoreUnavailableError
    ),
)
async def receive_app_store_notification(body: AppStoreNotification, context: Context) -> None:
    """Apply an App Store Server Notification, version 2. Called by Apple, not by the app."""
    verifier = context.store_verifiers.get(Store.APP_STORE)
    if not isinstance(verifier, NotificationVerifier):
        raise StoreUnavailableError(f"The store {Store.APP_STORE} is not configured.")
    state = verifier.verify_notification(body.signed_payload)
    if state is not None:
        await save_subscription(context.database, Store.APP_STORE, state)


@router.websocket("/entitlement/updates")
async def stream_entitlement_updates(websocket: WebSocket, context: Context) -> None:
    await serve_live_updates(websocket, context)
