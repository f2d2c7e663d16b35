import asyncio
from collections import Counter
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import func, select

from app.models import Base, RateLimitCounter, SignInCode
from tests.support.api import NEVER_VIP, expire_rows, get_entitlement, get_error

EMAIL = "user@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def verify_code(client, body):
    return await client.post("/auth/verify", json=body)


def with_incorrect_code(body, offset=1):
    return {**body, "code": f"{(int(body['code']) + offset) % 1_000_000:06d}"}


def expire_rate_limits(database, shorter_than):
    expire_rows(database, RateLimitCounter, RateLimitCounter.expires_at < func.now() + shorter_than)


@pytest.fixture
def issue_code(client, mailer):
    """Return a function that requests a code and returns the body that verifies it."""

    async def create_body(email=EMAIL):
        response = await request_code(client, email)
        request_id = response.json()["requestId"]
        return {"requestId": request_id, "email": email, "code": mailer.get_last_code()}

    return create_body


async def test_mailed_code_yields_a_working_token(client, issue_code):
    session = (await verify_code(client, await issue_code())).json()

    headers = {"Authorization": f"Bearer {session['token']}"}
    assert await get_entitlement(client, headers) == NEVER_VIP


async def test_mail_does_not_name_the_app(issue_code, mailer):
    await issue_code()

    mail = mailer.sent_mails[0]
    assert mail.subject == "Your sign-in code"
    assert "tendril" not in mail.body.lower()


async def test_code_keeps_leading_zeros(issue_code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 42)

    assert (await issue_code())["code"] == "000042"


async def test_response_is_the_same_for_known_and_unknown_addresses(client, sign_in):
    await sign_in("known@example.com")

    known = (await request_code(client, "known@example.com")).json()
    unknown = (await request_code(client, "unknown@example.com")).json()

    del known["requestId"], unknown["requestId"]
    assert known == unknown == {"expiresInSeconds": 600, "resendAfterSeconds": 60}


async def test_letter_case_and_spaces_select_the_same_account(client, issue_code, database):
    first_session = (await verify_code(client, await issue_code())).json()
    expire_rows(database, RateLimitCounter)

    second_session = (await verify_code(client, await issue_code(" User@EXAMPLE.com\n"))).json()

    assert second_session["accountId"] == first_session["accountId"]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "user",
        "user@",
        "a@example.com\r\nBcc: b@example.com",
        "a\0@example.com",
        "=?utf-8?q?a=0D=0Ab?=@example.com",
    ],
)
async def test_malformed_address_returns_422(client, email):
    assert get_error(await request_code(client, email)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "typed_code", [" 123456 ", "123 456", "\uff11\uff12\uff13\uff14\uff15\uff16"]
)
async def test_code_is_accepted_as_typed(client, issue_code, monkeypatch, typed_code):
    monkeypatch.setattr("secrets.randbelow", lambda _: 123456)

    response = await verify_code(client, {**await issue_code(), "code": typed_code})

    assert response.status_code == 200


async def test_incorrect_code_returns_400(client, issue_code):
    response = await verify_code(client, with_incorrect_code(await issue_code()))

    assert get_error(response) == (400, "incorrect_code")


async def test_code_does_not_sign_in_another_address(client, issue_code):
    response = await verify_code(client, {**await issue_code(), "email": "other@example.com"})

    assert get_error(response) == (400, "expired_code")


async def test_code_expires_after_10_minutes(issue_code, database):
    await issue_code()

    lifetime = database.scalar(select(SignInCode.expires_at - func.now()))

    assert timedelta(minutes=9) < lifetime <= timedelta(minutes=10)


async def test_expired_code_returns_400(client, issue_code, database):
    body = await issue_code()
    expire_rows(database, SignInCode)

    assert get_error(await verify_code(client, body)) == (400, "expired_code")


async def test_code_redeemed_twice_at_once_signs_in_once(client, issue_code):
    body = await issue_code()

    responses = await asyncio.gather(verify_code(client, body), verify_code(client, body))

    assert sorted(response.status_code for response in responses) == [200, 400]


async def test_only_5_of_50_concurrent_guesses_are_checked(client, issue_code):
    body = await issue_code()

    responses = await asyncio.gather(
        *(verify_code(client, with_incorrect_code(body, offset)) for offset in range(1, 51))
    )

    assert Counter(map(get_error, responses)) == {
        (400, "incorrect_code"): 5,
        (429, "too_many_attempts"): 45,
    }


async def test_correct_code_is_refused_after_5_guesses(client, issue_code):
    body = await issue_code()
    for _ in range(5):
        await verify_code(client, with_incorrect_code(body))

    response = await verify_code(client, body)

    assert get_error(response) == (429, "too_many_attempts")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


async def test_new_code_does_not_reset_the_20_daily_failures(client, issue_code, database):
    for _ in range(4):
        body = await issue_code()
        for _ in range(5):
            await verify_code(client, with_incorrect_code(body))
        expire_rate_limits(database, shorter_than=timedelta(hours=2))

    response = await verify_code(client, await issue_code())

    assert get_error(response) == (429, "rate_limited")


async def test_concurrent_requests_for_one_address_send_one_mail(client, mailer):
    responses = await asyncio.gather(*(request_code(client) for _ in range(10)))

    assert Counter(response.status_code for response in responses) == {200: 1, 429: 9}
    assert len(mailer.sent_mails) == 1


async def test_sixth_code_in_an_hour_returns_429(client, database):
    for _ in range(5):
        await request_code(client)
        expire_rate_limits(database, shorter_than=timedelta(minutes=2))

    response = await request_code(client)

    assert get_error(response) == (429, "rate_limited")
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


async def test_smtp_failure_returns_503(client, mailer):
    mailer.is_available = False

    assert get_error(await request_code(client)) == (503, "mail_unavailable")


async def test_smtp_failure_allows_an_immediate_retry(client, mailer):
    mailer.is_available = False
    await request_code(client)
    mailer.is_available = True

    assert (await request_code(client)).status_code == 200


@pytest.mark.parametrize("secret", ["314159", "user@example.com", "127.0.0.1"])
async def test_code_request_stores_no_plaintext(issue_code, database, monkeypatch, secret):
    monkeypatch.setattr("secrets.randbelow", lambda _: 314159)
    await issue_code()

    rows = [database.execute(select(table)).all() for table in Base.metadata.sorted_tables]

    assert secret not in repr(rows)


class TestClientLimits:
    @pytest.fixture
    def settings(self, settings):
        limits = {"client_codes_per_hour": 1, "client_verifications_per_hour": 1}
        return settings.model_copy(update=limits)

    @pytest.mark.parametrize(
        ("first_address", "second_address", "expected_status"),
        [
            ("192.0.2.1", "192.0.2.1", 429),
            ("192.0.2.1", "192.0.2.2", 200),
            ("192.0.2.1", "::ffff:192.0.2.1", 429),
            ("2001:db8::1", "2001:db8::2", 429),
            ("2001:db8::1", "2001:db8:0:1::1", 200),
        ],
    )
    async def test_codes_are_limited_per_network(
        self, app, first_address, second_address, expected_status
    ):
        for index, address in enumerate([first_address, second_address]):
            transport = httpx.ASGITransport(app, client=(address, 1))
            async with httpx.AsyncClient(transport=transport, base_url="http://server") as client:
                response = await request_code(client, f"user{index}@example.com")

        assert response.status_code == expected_status

    async def test_verifications_are_limited(self, client, issue_code):
        body = await issue_code()
        await verify_code(client, with_incorrect_code(body))

        assert get_error(await verify_code(client, body)) == (429, "rate_limited")
