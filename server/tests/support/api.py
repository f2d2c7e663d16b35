"""Requests and database steps that several test modules share."""

from datetime import UTC, datetime

from sqlalchemy import update

FUTURE = datetime(2100, 1, 1, tzinfo=UTC)
PAST = datetime(2020, 1, 1, tzinfo=UTC)

NEVER_VIP = {"isVip": False, "expiresAt": None}
VIP_UNTIL_2100 = {"isVip": True, "expiresAt": "2100-01-01T00:00:00Z"}


def get_error(response):
    return response.status_code, response.json()["code"]


def get_token(headers):
    return headers["Authorization"].removeprefix("Bearer ")


async def get_entitlement(client, headers):
    return (await client.get("/entitlement", headers=headers)).json()


async def link_purchase(client, headers, purchase_token, store="app_store"):
    body = {"store": store, "purchaseToken": purchase_token}
    return await client.post("/entitlement/purchases", json=body, headers=headers)


def expire_rows(database, model, *conditions):
    database.execute(update(model).where(*conditions).values(expires_at=PAST))
