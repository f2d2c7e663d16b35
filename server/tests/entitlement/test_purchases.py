import asyncio

import pytest

from dev.fake_store import build_fake_purchase_token
from tests.support.api import (
    FUTURE,
    NEVER_VIP,
    PAST,
    VIP_UNTIL_2100,
    get_entitlement,
    get_error,
    link_purchase,
)

ACTIVE_TOKEN = build_fake_purchase_token("active", FUTURE)
EXPIRED_TOKEN = build_fake_purchase_token("expired", PAST)


async def test_purchase_requires_a_session(client):
    assert get_error(await link_purchase(client, {}, ACTIVE_TOKEN)) == (401, "invalid_token")


async def test_repeated_purchase_returns_the_same_entitlement(client, user_headers):
    await link_purchase(client, user_headers, ACTIVE_TOKEN)

    assert (await link_purchase(client, user_headers, ACTIVE_TOKEN)).json() == VIP_UNTIL_2100


async def test_lapsed_entitlement_keeps_its_expiry(client, user_headers):
    response = await link_purchase(client, user_headers, EXPIRED_TOKEN)

    assert response.json() == {"isVip": False, "expiresAt": "2020-01-01T00:00:00Z"}


async def test_expired_purchase_does_not_hide_an_active_one(client, user_headers):
    await link_purchase(client, user_headers, ACTIVE_TOKEN)

    response = await link_purchase(client, user_headers, EXPIRED_TOKEN, "play_store")

    assert response.json() == VIP_UNTIL_2100


async def test_purchase_moves_to_the_account_that_links_it_last(client, user_headers, sign_in):
    other_headers = await sign_in("other@example.com")
    await link_purchase(client, user_headers, ACTIVE_TOKEN)

    await link_purchase(client, other_headers, ACTIVE_TOKEN)

    assert await get_entitlement(client, user_headers) == NEVER_VIP
    assert await get_entitlement(client, other_headers) == VIP_UNTIL_2100


async def test_concurrent_links_entitle_one_account(client, sign_in):
    all_headers = [await sign_in(f"user{index}@example.com") for index in range(5)]

    await asyncio.gather(*(link_purchase(client, headers, ACTIVE_TOKEN) for headers in all_headers))

    entitlements = [await get_entitlement(client, headers) for headers in all_headers]
    assert entitlements.count(VIP_UNTIL_2100) == 1


async def test_61st_purchase_request_in_an_hour_returns_429(client, user_headers):
    for _ in range(60):
        await link_purchase(client, user_headers, "invalid")

    response = await link_purchase(client, user_headers, ACTIVE_TOKEN)

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize("purchase_token", ["", "..", "a b", "a\0"])
async def test_malformed_purchase_token_returns_422(client, user_headers, purchase_token):
    response = await link_purchase(client, user_headers, purchase_token)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("store_verifiers", [{}])
class TestUnconfiguredStore:
    @pytest.mark.parametrize("store", ["app_store", "play_store"])
    async def test_refuses_a_purchase(self, client, user_headers, store):
        response = await link_purchase(client, user_headers, ACTIVE_TOKEN, store)

        assert get_error(response) == (503, "store_unavailable")

    async def test_refuses_a_notification(self, client):
        response = await client.post(
            "/entitlement/app-store-notifications", json={"signedPayload": "a.b.c"}
        )

        assert get_error(response) == (503, "store_unavailable")
