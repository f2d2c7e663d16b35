import asyncio
import json
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import update

from app.entitlement.recheck import recheck_due_subscriptions
from app.entitlement.stores.play_store import PlayStoreSettings, PlayStoreVerifier, get_recheck_time
from app.entitlement.stores.verifier import Store
from app.models import Subscription
from tests.support.api import (
    NEVER_VIP,
    PAST,
    VIP_UNTIL_2100,
    get_entitlement,
    get_error,
    link_purchase,
)
from tests.support.play_store import SERVICE_ACCOUNT_KEY, FakePlayStore

PAST_TIME = "2020-02-01T00:00:00Z"


@pytest.fixture
def play_store():
    return FakePlayStore()


@pytest.fixture
def store_verifiers(tmp_path, play_store):
    key_path = tmp_path / "key.json"
    key_path.write_text(json.dumps(SERVICE_ACCOUNT_KEY))
    settings = PlayStoreSettings(
        package_name="app.tendril", product_id="vip_monthly", service_account_key_path=key_path
    )
    return {Store.PLAY_STORE: PlayStoreVerifier(settings, httpx.AsyncClient(transport=play_store))}


@pytest.fixture
def link_token(client, user_headers):
    return lambda token="token": link_purchase(client, user_headers, token, "play_store")


@pytest.mark.parametrize(
    ("state", "expected_is_vip"),
    [
        ("ACTIVE", True),
        ("IN_GRACE_PERIOD", True),
        ("CANCELED", True),
        ("PENDING", False),
        ("ON_HOLD", False),
        ("PAUSED", False),
        ("EXPIRED", False),
        ("PENDING_PURCHASE_CANCELED", False),
        ("UNSPECIFIED", False),
        ("ADDED_LATER", False),
    ],
)
async def test_state_determines_vip(play_store, link_token, state, expected_is_vip):
    play_store.set_purchase("token", state)

    assert (await link_token()).json()["isVip"] is expected_is_vip


async def test_canceled_subscription_ends_at_its_expiry_time(play_store, link_token):
    play_store.set_purchase("token", "CANCELED", PAST_TIME)

    assert (await link_token()).json() == {"isVip": False, "expiresAt": PAST_TIME}


async def test_pending_purchase_has_no_expiry(play_store, link_token):
    play_store.set_purchase("token", "PENDING", expiry_time=None, startTime=None)

    assert (await link_token()).json() == NEVER_VIP


async def test_other_product_returns_400(play_store, link_token):
    play_store.set_purchase("token", "ACTIVE", product_id="other")

    assert get_error(await link_token()) == (400, "invalid_purchase")


@pytest.mark.parametrize(
    ("failure", "expected_error"),
    [
        (httpx.Response(400), (400, "invalid_purchase")),
        (httpx.Response(404), (400, "invalid_purchase")),
        (httpx.Response(410), (400, "invalid_purchase")),
        (httpx.Response(401), (503, "store_unavailable")),
        (httpx.Response(500), (503, "store_unavailable")),
        (httpx.Response(200, text="<html>"), (503, "store_unavailable")),
        (httpx.ReadTimeout("timed out"), (503, "store_unavailable")),
    ],
)
async def test_store_failure_is_reported(play_store, link_token, failure, expected_error):
    play_store.failure = failure

    assert get_error(await link_token()) == expected_error


async def test_store_failure_does_not_log_the_token(play_store, link_token, caplog):
    play_store.failure = httpx.Response(500)

    await link_token()

    assert caplog.messages == [
        "Google Play request failed with HTTP 500 from androidpublisher.googleapis.com"
    ]


async def test_token_is_escaped_in_the_url(play_store, link_token):
    await link_token("a/../b?c")

    assert play_store.requested_tokens == ["a%2F..%2Fb%3Fc"]


async def test_token_too_long_for_a_url_returns_422(link_token):
    assert get_error(await link_token("a" + "/" * 30_000)) == (422, "invalid_request")


async def test_access_token_is_requested_once_with_the_publisher_scope(play_store, link_token):
    await link_token()
    await link_token()

    assert [(claims["iss"], claims["scope"]) for claims in play_store.assertion_claims] == [
        (
            "server@example.iam.gserviceaccount.com",
            "https://www.googleapis.com/auth/androidpublisher",
        )
    ]


@pytest.mark.parametrize(("new_state", "expected_is_vip"), [("ACTIVE", False), ("PENDING", True)])
async def test_paid_replacement_retires_the_linked_token(
    client, sign_in, play_store, link_token, new_state, expected_is_vip
):
    play_store.set_purchase("old", "CANCELED")
    play_store.set_purchase("new", new_state, linkedPurchaseToken="old")
    await link_purchase(client, await sign_in("other@example.com"), "new", "play_store")

    assert (await link_token("old")).json()["isVip"] is expected_is_vip


@pytest.mark.parametrize(
    ("state", "time_until_expiry", "expected_delay"),
    [
        ("ACTIVE", timedelta(days=20), timedelta(hours=6)),
        ("ACTIVE", timedelta(hours=3), timedelta(hours=2)),
        ("ACTIVE", timedelta(minutes=30), timedelta(minutes=5)),
        ("ACTIVE", timedelta(minutes=-1), timedelta(minutes=5)),
        ("ON_HOLD", timedelta(days=-1), timedelta(hours=6)),
    ],
)
def test_recheck_is_frequent_only_around_renewal(state, time_until_expiry, expected_delay):
    recheck_at = get_recheck_time(f"SUBSCRIPTION_STATE_{state}", PAST + time_until_expiry, PAST)

    assert recheck_at - PAST == expected_delay


def test_expired_subscription_is_not_rechecked():
    assert get_recheck_time("SUBSCRIPTION_STATE_EXPIRED", PAST, PAST) is None


class TestRecheck:
    @pytest.fixture(autouse=True)
    async def link_due_purchase(self, play_store, link_token, database):
        play_store.set_purchase("token", "ACTIVE")
        await link_token()
        play_store.requested_tokens.clear()
        database.execute(update(Subscription).values(recheck_at=PAST))

    async def test_applies_a_renewal(self, client, user_headers, context, play_store):
        play_store.set_purchase("token", "ACTIVE", "2100-02-01T00:00:00Z")

        await recheck_due_subscriptions(context)

        assert (await get_entitlement(client, user_headers))["expiresAt"] == "2100-02-01T00:00:00Z"

    async def test_applies_a_revocation(self, client, user_headers, context, play_store):
        play_store.set_purchase("token", "EXPIRED")

        await recheck_due_subscriptions(context)

        assert (await get_entitlement(client, user_headers))["isVip"] is False

    @pytest.mark.parametrize("status", [404, 500])
    async def test_failure_changes_nothing(self, client, user_headers, context, play_store, status):
        play_store.failure = httpx.Response(status)

        await recheck_due_subscriptions(context)

        assert await get_entitlement(client, user_headers) == VIP_UNTIL_2100

    async def test_asks_the_store_once_for_concurrent_and_repeated_runs(self, context, play_store):
        await asyncio.gather(*(recheck_due_subscriptions(context) for _ in range(3)))
        await recheck_due_subscriptions(context)

        assert play_store.requested_tokens == ["token"]

    async def test_stops_after_60_days_without_an_answer(self, context, play_store, database):
        database.execute(update(Subscription).values(observed_at=PAST))

        await recheck_due_subscriptions(context)

        assert play_store.requested_tokens == []
