"""Issuing and redeeming six-digit sign-in codes."""

import hmac
import math
import secrets
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import delete, func, insert, update

from app.auth.mailer import MailUnavailableError
from app.context import AppContext
from app.digest import compute_digest
from app.errors import ApiError
from app.models import SignInCode
from app.rate_limit import RateLimit

CODE_LIFETIME_SECONDS = 600
RESEND_INTERVAL_SECONDS = 60
MAX_ATTEMPTS_PER_CODE = 5

HOUR = timedelta(hours=1)
EMAIL_RESEND_LIMIT = RateLimit("email_resend", 1, timedelta(seconds=RESEND_INTERVAL_SECONDS))
EMAIL_CODE_LIMIT = RateLimit("email_codes", 5, HOUR)
EMAIL_FAILURE_LIMIT = RateLimit("email_failures", 20, timedelta(days=1))

# The mail names neither the app nor its purpose: a lock screen or shared inbox would reveal IVF.
MAIL_SUBJECT = "Your sign-in code"
MAIL_BODY = """\
Your sign-in code is {code}.

It works once, for the next {minutes} minutes.
If you didn't ask for it, you can ignore this email.
"""


class IncorrectCodeError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "incorrect_code"
    description = "`code` is not the code that was sent for `requestId`."


class ExpiredCodeError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "expired_code"
    description = "`requestId` is expired, already redeemed or unknown for `email`."


class TooManyAttemptsError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_attempts"
    description = "`requestId` has no attempts left. Request a new code after `Retry-After`."


async def send_code(context: AppContext, email: str, client_network: str) -> UUID:
    """Mail a code and return its request id. Accounts are not read, so none can be revealed."""
    client_limit = RateLimit("client_codes", context.settings.client_codes_per_hour, HOUR)
    email_limits = {EMAIL_RESEND_LIMIT: email, EMAIL_CODE_LIMIT: email}
    await context.rate_limiter.consume({client_limit: client_network, **email_limits})

    request_id = uuid4()
    code = f"{secrets.randbelow(1_000_000):06d}"
    async with context.database.begin() as connection:
        await connection.execute(
            insert(SignInCode).values(
                request_id=request_id,
                email_digest=compute_email_digest(context, email),
                code_digest=compute_code_digest(context, request_id, email, code),
                expires_at=func.now() + timedelta(seconds=CODE_LIFETIME_SECONDS),
            )
        )

    body = MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_SECONDS // 60)
    try:
        await context.mailer.send_mail(recipient=email, subject=MAIL_SUBJECT, body=body)
    except MailUnavailableError:
        await context.rate_limiter.refund(email_limits)
        raise
    return request_id


async def redeem_code(
    context: AppContext, request_id: UUID, email: str, code: str, client_network: str
) -> None:
    """Consume the code, or raise. Attempts are committed first, so an error cannot undo them."""
    client_limit = RateLimit(
        "client_verifications", context.settings.client_verifications_per_hour, HOUR
    )
    await context.rate_limiter.consume({client_limit: client_network})
    expected_digest = await count_attempt(context, request_id, email)

    await context.rate_limiter.consume({EMAIL_FAILURE_LIMIT: email})
    actual_digest = compute_code_digest(context, request_id, email, code)
    if not hmac.compare_digest(actual_digest, expected_digest):
        raise IncorrectCodeError
    await context.rate_limiter.refund({EMAIL_FAILURE_LIMIT: email})

    async with context.database.begin() as connection:
        result = await connection.execute(
            delete(SignInCode).where(SignInCode.request_id == request_id)
        )
    if result.rowcount == 0:
        raise ExpiredCodeError


async def count_attempt(context: AppContext, request_id: UUID, email: str) -> bytes:
    """Count one attempt on a live code and return its digest."""
    async with context.database.begin() as connection:
        result = await connection.execute(
            update(SignInCode)
            .where(
                SignInCode.request_id == request_id,
                SignInCode.email_digest == compute_email_digest(context, email),
                SignInCode.expires_at > func.now(),
            )
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(
                SignInCode.code_digest, SignInCode.attempt_count, SignInCode.expires_at, func.now()
            )
        )
    row = result.one_or_none()
    if row is None:
        raise ExpiredCodeError
    code_digest, attempt_count, expires_at, now = row
    if attempt_count > MAX_ATTEMPTS_PER_CODE:
        age_seconds = CODE_LIFETIME_SECONDS - (expires_at - now).total_seconds()
        raise TooManyAttemptsError(
            retry_after_seconds=max(math.ceil(RESEND_INTERVAL_SECONDS - age_seconds), 1)
        )
    return code_digest


def compute_email_digest(context: AppContext, email: str) -> bytes:
    return compute_digest(context.settings.secret_key, "email", email)


def compute_code_digest(context: AppContext, request_id: UUID, email: str, code: str) -> bytes:
    return compute_digest(context.settings.secret_key, "code", str(request_id), email, code)
