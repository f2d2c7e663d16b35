from uuid import uuid4

import jwt
import pytest
from sqlalchemy import func, select

from app.auth.dependencies import VipUser
from app.models import Account, AccountSession
from tests.support.api import FUTURE, PAST, get_error, get_token

SECRET_KEY = "test" * 8


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic dXNlcjpwYXNz"])
async def test_malformed_authorization_returns_401(client, authorization):
    response = await client.get("/entitlement", headers={"Authorization": authorization})

    assert get_error(response) == (401, "invalid_token")
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize(
    ("claims", "key", "algorithm", "expected_status"),
    [
        pytest.param({"exp": FUTURE}, SECRET_KEY, "HS256", 200, id="valid"),
        pytest.param({"exp": PAST}, SECRET_KEY, "HS256", 401, id="expired"),
        pytest.param({}, SECRET_KEY, "HS256", 401, id="no expiry"),
        pytest.param({"exp": FUTURE}, "forged" * 8, "HS256", 401, id="other key"),
        pytest.param({"exp": FUTURE}, None, "none", 401, id="unsigned"),
        pytest.param({"exp": FUTURE, "jti": str(uuid4())}, SECRET_KEY, "HS256", 401, id="unknown"),
    ],
)
async def test_token_validity(
    client, user_headers, database, claims, key, algorithm, expected_status
):
    session_id = str(database.scalar(select(AccountSession.id)))
    token = jwt.encode({"jti": session_id, **claims}, key, algorithm)

    response = await client.get("/entitlement", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == expected_status


async def test_token_holds_only_session_id_and_expiry(user_headers):
    assert jwt.decode(get_token(user_headers), SECRET_KEY, ["HS256"]).keys() == {"jti", "exp"}


async def test_sign_out_revokes_the_token(client, user_headers):
    await client.post("/auth/sign-out", headers=user_headers)

    assert (await client.get("/entitlement", headers=user_headers)).status_code == 401


async def test_sign_out_keeps_other_sessions(client, sign_in):
    first_headers, second_headers = await sign_in(), await sign_in()

    await client.post("/auth/sign-out", headers=first_headers)

    assert (await client.get("/entitlement", headers=second_headers)).status_code == 200


async def test_account_deletion_removes_only_that_account(
    client, user_headers, vip_headers, database
):
    response = await client.delete("/account", headers=vip_headers)

    assert response.status_code == 204
    assert database.scalars(select(Account.email)).all() == ["user@example.com"]


async def test_account_deletion_revokes_every_session(client, sign_in, database):
    await sign_in()

    await client.delete("/account", headers=await sign_in())

    assert database.scalar(select(func.count()).select_from(AccountSession)) == 0


class TestVipDependency:
    @pytest.fixture(autouse=True)
    def add_vip_route(self, app):
        @app.get("/vip-only")
        async def get_vip_only(user: VipUser):
            return None

    async def test_returns_403_without_vip(self, client, user_headers):
        response = await client.get("/vip-only", headers=user_headers)

        assert get_error(response) == (403, "vip_required")

    async def test_admits_a_vip(self, client, vip_headers):
        assert (await client.get("/vip-only", headers=vip_headers)).status_code == 200
