from http import HTTPStatus

from fastapi import APIRouter

from app.auth import codes, sessions
from app.auth.dependencies import ClientNetwork, CurrentUser
from app.auth.mailer import MailUnavailableError
from app.auth.schemas import Session, SignInChallenge, SignInCodeRequest, SignInCodeVerification
from app.auth.tokens import InvalidTokenError
from app.body_limit import BodyTooLargeError
from app.context import Context
from app.errors import InvalidRequestError, describe_errors
from app.rate_limit import RateLimitedError

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/code",
    responses=describe_errors(
        BodyTooLargeError, InvalidRequestError, RateLimitedError, MailUnavailableError
    ),
)
async def request_sign_in_code(
    body: SignInCodeRequest, context: Context, client_network: ClientNetwork
) -> SignInChallenge:
    """Mail a six-digit code. The response is the same whether or not the account exists."""
    return SignInChallenge(
        request_id=await codes.send_code(context, body.email, client_network),
        expires_in_seconds=codes.CODE_LIFETIME_SECONDS,
        resend_after_seconds=codes.RESEND_INTERVAL_SECONDS,
    )


@router.post(
    "/auth/verify",
    responses=describe_errors(
        codes.IncorrectCodeError,
        codes.ExpiredCodeError,
        BodyTooLargeError,
        InvalidRequestError,
        codes.TooManyAttemptsError,
        RateLimitedError,
    ),
)
async def verify_sign_in_code(
    body: SignInCodeVerification, context: Context, client_network: ClientNetwork
) -> Session:
    """Exchange a code for a session token, creating the account on first sign-in."""
    await codes.redeem_code(context, body.request_id, body.email, body.code, client_network)
    return await sessions.create_session(context, body.email)


@router.post(
    "/auth/sign-out",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(InvalidTokenError),
)
async def sign_out(user: CurrentUser, context: Context) -> None:
    """Revoke the bearer token. The account's other sessions stay valid."""
    await sessions.revoke_session(context, user)


@router.delete(
    "/account", status_code=HTTPStatus.NO_CONTENT, responses=describe_errors(InvalidTokenError)
)
async def delete_account(user: CurrentUser, context: Context) -> None:
    """Delete the account and its sessions. The store subscription is not cancelled."""
    await sessions.delete_account(context, user.account_id)
