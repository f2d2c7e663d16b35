from datetime import timedelta
from itertools import permutations

import pytest
from sqlalchemy import select

from app.entitlement.stores.app_store import AppStoreSettings, AppStoreVerifier
from app.entitlement.stores.verifier import Store
from app.models import Account
from tests.support.api import (
    FUTURE,
    NEVER_VIP,
    VIP_UNTIL_2100,
    get_entitlement,
    get_error,
    link_purchase,
)
from tests.support.app_store import PURCHASE_DATE, FakeAppStore

RENEWAL_DATE = PURCHASE_DATE + timedelta(days=30)
ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = 1, 2, 3, 4, 5

app_store = FakeAppStore()
TRANSACTION = app_store.sign_transaction()
EXPIRED_TRANSACTION = app_store.sign_transaction(expiresDate=RENEWAL_DATE)
RENEWED_TRANSACTION = app_store.sign_transaction(purchaseDate=RENEWAL_DATE)
REVOKED_TRANSACTION = app_store.sign_transaction(revocationDate=PURCHASE_DATE)
REFUND = app_store.sign_notification(REVOKED_TRANSACTION, status=REVOKED, day=2)


@pytest.fixture
def accept_sandbox():
    return False


@pytest.fixture
def store_verifiers(tmp_path, accept_sandbox):
    root_certificate_path = tmp_path / "root.cer"
    root_certificate_path.write_bytes(app_store.root.encode_certificate())
    settings = AppStoreSettings(
        bundle_id="app.tendril",
        app_apple_id=1234,
        product_id="vip_monthly",
        root_certificate_path=root_certificate_path,
        accept_sandbox=accept_sandbox,
    )
    return {Store.APP_STORE: AppStoreVerifier(settings)}


async def send_notification(client, signed_payload):
    body = {"signedPayload": signed_payload}
    return await client.post("/entitlement/app-store-notifications", json=body)


async def test_valid_transaction_grants_vip(client, user_headers):
    assert (await link_purchase(client, user_headers, TRANSACTION)).json() == VIP_UNTIL_2100


@pytest.mark.parametrize(
    "transaction", [EXPIRED_TRANSACTION, REVOKED_TRANSACTION], ids=["expired", "revoked"]
)
async def test_ended_transaction_does_not_grant_vip(client, user_headers, transaction):
    assert (await link_purchase(client, user_headers, transaction)).json()["isVip"] is False


@pytest.mark.parametrize(
    "transaction",
    [
        pytest.param(FakeAppStore().sign_transaction(), id="chain"),
        pytest.param(app_store.sign_transaction(bundleId="app.other"), id="bundle id"),
        pytest.param(app_store.sign_transaction(productId="other"), id="product"),
        pytest.param(app_store.sign_transaction(environment="Sandbox"), id="sandbox"),
        pytest.param(app_store.sign_transaction(environment="Xcode"), id="xcode"),
        pytest.param("fake:1:4102444800000", id="fake billing token"),
    ],
)
async def test_foreign_transaction_returns_400(client, user_headers, transaction):
    response = await link_purchase(client, user_headers, transaction)

    assert get_error(response) == (400, "invalid_purchase")
    assert await get_entitlement(client, user_headers) == NEVER_VIP


@pytest.mark.parametrize("accept_sandbox", [True])
async def test_sandbox_transaction_grants_vip_when_accepted(client, user_headers):
    transaction = app_store.sign_transaction(environment="Sandbox")

    assert (await link_purchase(client, user_headers, transaction)).json() == VIP_UNTIL_2100


async def test_renewal_extends_vip(client, user_headers):
    await link_purchase(client, user_headers, EXPIRED_TRANSACTION)

    response = await send_notification(client, app_store.sign_notification(RENEWED_TRANSACTION))

    assert response.status_code == 204
    assert await get_entitlement(client, user_headers) == VIP_UNTIL_2100


@pytest.mark.parametrize("status", [EXPIRED, BILLING_RETRY, REVOKED, 99])
async def test_non_granting_status_ends_vip(client, user_headers, status):
    await link_purchase(client, user_headers, TRANSACTION)

    await send_notification(client, app_store.sign_notification(TRANSACTION, status=status))

    assert await get_entitlement(client, user_headers) == {
        "isVip": False,
        "expiresAt": f"{PURCHASE_DATE + timedelta(days=1):%Y-%m-%dT%H:%M:%SZ}",
    }


async def test_grace_period_outranks_the_expired_transaction(client, user_headers):
    notification = app_store.sign_notification(
        EXPIRED_TRANSACTION, status=GRACE_PERIOD, day=30, gracePeriodExpiresDate=FUTURE
    )
    await send_notification(client, notification)

    response = await link_purchase(client, user_headers, EXPIRED_TRANSACTION)

    assert response.json() == VIP_UNTIL_2100


async def test_refunded_transaction_cannot_be_replayed_on_a_new_account(client, sign_in):
    headers = await sign_in()
    await link_purchase(client, headers, TRANSACTION)
    await send_notification(client, REFUND)
    await client.delete("/account", headers=headers)

    response = await link_purchase(client, await sign_in(), TRANSACTION)

    assert response.json()["isVip"] is False


async def test_refund_of_an_earlier_period_keeps_vip(client, user_headers):
    await link_purchase(client, user_headers, RENEWED_TRANSACTION)

    await send_notification(client, app_store.sign_notification(REVOKED_TRANSACTION, day=35))

    assert await get_entitlement(client, user_headers) == VIP_UNTIL_2100


@pytest.mark.parametrize(
    "order", list(permutations(["subscribed", "refund", "reversal"])), ids=",".join
)
async def test_latest_notification_wins_despite_order_and_repeats(client, user_headers, order):
    notifications = {
        "subscribed": app_store.sign_notification(EXPIRED_TRANSACTION, day=1),
        "refund": REFUND,
        "reversal": app_store.sign_notification(TRANSACTION, day=3),
    }
    await link_purchase(client, user_headers, EXPIRED_TRANSACTION)

    for name in order * 2:
        await send_notification(client, notifications[name])

    assert await get_entitlement(client, user_headers) == VIP_UNTIL_2100


async def test_notification_links_a_new_purchase_to_its_buyer(client, user_headers, database):
    account_id = str(database.scalar(select(Account.id)))
    transaction = app_store.sign_transaction(appAccountToken=account_id)

    await send_notification(client, app_store.sign_notification(transaction))

    assert await get_entitlement(client, user_headers) == VIP_UNTIL_2100


async def test_notification_does_not_move_a_purchase_to_its_buyer(
    client, user_headers, sign_in, database
):
    buyer_account_id = str(database.scalar(select(Account.id)))
    transaction = app_store.sign_transaction(appAccountToken=buyer_account_id)
    await link_purchase(client, await sign_in("other@example.com"), transaction)

    await send_notification(client, app_store.sign_notification(transaction))

    assert await get_entitlement(client, user_headers) == NEVER_VIP


async def test_notification_for_a_deleted_buyer_returns_204(client):
    transaction = app_store.sign_transaction(appAccountToken="7e3fb20b-4cdb-47cc-936d-99d65f608138")

    response = await send_notification(client, app_store.sign_notification(transaction))

    assert response.status_code == 204


async def test_notification_without_a_transaction_returns_204(client):
    notification = app_store.sign_payload(notificationType="TEST", data={"appAppleId": 1234})

    assert (await send_notification(client, notification)).status_code == 204


async def test_notification_for_another_product_is_ignored(client, user_headers):
    await link_purchase(client, user_headers, TRANSACTION)
    transaction = app_store.sign_transaction(productId="other")

    await send_notification(client, app_store.sign_notification(transaction, status=EXPIRED))

    assert await get_entitlement(client, user_headers) == VIP_UNTIL_2100


@pytest.mark.parametrize(
    "notification",
    [
        pytest.param(FakeAppStore().sign_notification(TRANSACTION), id="chain"),
        pytest.param(app_store.sign_notification(TRANSACTION, app_apple_id=1), id="app id"),
        pytest.param(app_store.sign_payload(signedDate="0001-01-01T00:00:00+10:00"), id="date"),
        pytest.param("not a JWS \N{SNOWMAN}", id="malformed"),
    ],
)
async def test_foreign_notification_returns_400(client, notification):
    assert get_error(await send_notification(client, notification)) == (400, "invalid_purchase")
