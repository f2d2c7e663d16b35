"""Session tokens: JWTs that carry only a session id and an expiry."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

import jwt
from pydantic import SecretStr

from app.errors import ApiError

ALGORITHM = "HS256"


class InvalidTokenError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"
    description = "The bearer token is missing, malformed, expired or revoked."


def encode_session_token(secret_key: SecretStr, session_id: UUID, expires_at: datetime) -> str:
    claims = {"jti": str(session_id), "exp": expires_at}
    return jwt.encode(claims, secret_key.get_secret_value(), ALGORITHM)


def decode_session_token(secret_key: SecretStr, token: str) -> UUID:
    """Return the session id, or raise `InvalidTokenError`."""
    try:
        claims = jwt.decode(
            token, secret_key.get_secret_value(), [ALGORITHM], options={"require": ["exp", "jti"]}
        )
        return UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError):
        raise InvalidTokenError from None
