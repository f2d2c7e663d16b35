"""The WebSocket protocol that pushes entitlement changes."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from app.auth.sessions import authenticate_token
from app.auth.tokens import InvalidTokenError
from app.context import AppContext
from app.entitlement.schemas import Entitlement, LiveUpdatesRequest
from app.errors import DATABASE_OUTAGE_ERRORS

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_REFRESH_INTERVAL_SECONDS = 3600
MIN_REFRESH_INTERVAL_SECONDS = 0.1
INVALID_TOKEN_CLOSE_CODE = 4401


async def serve_live_updates(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await receive_token(websocket)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "expected {token}")
            return
        async with asyncio.TaskGroup() as task_group:
            push_task = task_group.create_task(push_until_closed(websocket, context, token))
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            push_task.cancel()


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return LiveUpdatesRequest.model_validate_json(message.get("text") or "").token


async def push_until_closed(websocket: WebSocket, context: AppContext, token: str) -> None:
    with suppress(WebSocketDisconnect):
        try:
            await push_entitlements(websocket, context, token)
        except InvalidTokenError:
            await websocket.close(INVALID_TOKEN_CLOSE_CODE, InvalidTokenError.code)
        except DATABASE_OUTAGE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "database_unavailable")


async def push_entitlements(websocket: WebSocket, context: AppContext, token: str) -> None:
    """Send the current entitlement, then each different one, until the token is invalid."""
    account_id = (await authenticate_token(context, token)).account_id
    sent_entitlement = None
    with context.account_changes.subscribe(account_id) as account_changed:
        while True:
            # Clearing before the read means that a change during the read is not lost.
            account_changed.clear()
            entitlement = (await authenticate_token(context, token)).entitlement
            if entitlement != sent_entitlement:
                await websocket.send_text(entitlement.model_dump_json())
                sent_entitlement = entitlement
            with suppress(TimeoutError):
                async with asyncio.timeout(get_refresh_interval_seconds(entitlement)):
                    await account_changed.wait()


def get_refresh_interval_seconds(entitlement: Entitlement) -> float:
    """Subscriptions and tokens expire without a database write, so no notification says so."""
    if not entitlement.is_vip or entitlement.expires_at is None:
        return MAX_REFRESH_INTERVAL_SECONDS
    remaining_seconds = (entitlement.expires_at - datetime.now(UTC)).total_seconds()
    return min(max(remaining_seconds, MIN_REFRESH_INTERVAL_SECONDS), MAX_REFRESH_INTERVAL_SECONDS)
