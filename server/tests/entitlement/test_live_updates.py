import asyncio
import json
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

import pytest
from websockets import ConnectionClosed, connect

from app.entitlement import account_changes, live_updates
from dev.application import DevSettings, create_dev_app
from dev.database import TERMINATE_CLIENTS_STATEMENT
from dev.fake_store import build_fake_purchase_token
from dev.fake_store import router as fake_store_router
from tests.support.api import FUTURE, NEVER_VIP, VIP_UNTIL_2100, get_token, link_purchase
from tests.support.network import serve_app

PURCHASE_TOKEN = build_fake_purchase_token("1", FUTURE)


@pytest.fixture
async def websocket_url(settings):
    """A second app instance, which shares only the database with the one behind `client`."""
    async with serve_app(create_dev_app(DevSettings(**settings.model_dump()))) as port:
        yield f"ws://127.0.0.1:{port}/entitlement/updates"


@pytest.fixture
def open_updates(websocket_url):
    @asynccontextmanager
    async def connect_with_message(message):
        async with connect(websocket_url, proxy=None) as websocket:
            if message is not None:
                await websocket.send(message)
            yield websocket

    return connect_with_message


@pytest.fixture
async def websocket(open_updates, user_headers):
    """An authenticated connection whose first message has been received."""
    async with open_updates(json.dumps({"token": get_token(user_headers)})) as websocket:
        await receive_entitlement(websocket)
        yield websocket


async def receive_entitlement(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), 10))


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed):
        await receive_entitlement(websocket)
    return websocket.close_code


async def test_sends_the_current_entitlement_first(open_updates, user_headers):
    async with open_updates(json.dumps({"token": get_token(user_headers)})) as websocket:
        assert await receive_entitlement(websocket) == NEVER_VIP


async def test_pushes_a_purchase_made_on_another_instance(websocket, client, user_headers):
    await link_purchase(client, user_headers, PURCHASE_TOKEN)

    assert await receive_entitlement(websocket) == VIP_UNTIL_2100


@pytest.mark.parametrize(
    ("action", "expected_is_vip"), [("renew", True), ("revoke", False), ("expire", False)]
)
async def test_pushes_a_store_change(websocket, app, client, user_headers, action, expected_is_vip):
    app.include_router(fake_store_router)
    await link_purchase(client, user_headers, PURCHASE_TOKEN)
    await receive_entitlement(websocket)

    await client.post(f"/dev/subscriptions/{action}", json={"email": "user@example.com"})

    assert (await receive_entitlement(websocket))["isVip"] is expected_is_vip


async def test_pushes_the_move_of_a_purchase_to_another_account(
    websocket, client, user_headers, sign_in
):
    await link_purchase(client, user_headers, PURCHASE_TOKEN)
    await receive_entitlement(websocket)

    await link_purchase(client, await sign_in("other@example.com"), PURCHASE_TOKEN)

    assert await receive_entitlement(websocket) == NEVER_VIP


async def test_pushes_a_lapse_at_the_expiry_time(websocket, client, user_headers):
    expires_at = datetime.now(UTC) + timedelta(seconds=1.5)
    await link_purchase(client, user_headers, build_fake_purchase_token("1", expires_at))
    await receive_entitlement(websocket)

    assert (await receive_entitlement(websocket))["isVip"] is False


async def test_pushes_a_change_made_while_the_database_connections_were_lost(
    websocket, client, user_headers, database, monkeypatch
):
    monkeypatch.setattr(account_changes, "RECONNECT_DELAY_SECONDS", 0.5)
    database.execute(TERMINATE_CLIENTS_STATEMENT, {"name": database.engine.url.database})

    await link_purchase(client, user_headers, PURCHASE_TOKEN)

    assert await receive_entitlement(websocket) == VIP_UNTIL_2100


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
async def test_closes_with_4401_when_the_session_ends(
    websocket, client, user_headers, method, path
):
    await client.request(method, path, headers=user_headers)

    assert await receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"), [('{"token": "a.b.c"}', 4401), ("{}", 1008), (b"\x00", 1008)]
)
async def test_closes_on_an_invalid_first_message(open_updates, message, expected_code):
    async with open_updates(message) as websocket:
        assert await receive_close_code(websocket) == expected_code


async def test_closes_a_connection_that_sends_no_token(open_updates, monkeypatch):
    monkeypatch.setattr(live_updates, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    async with open_updates(None) as websocket:
        assert await receive_close_code(websocket) == 1008
