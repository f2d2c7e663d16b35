"""OAuth 2.0 access tokens for a Google service account (RFC 7523)."""

import time

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import BaseModel, ConfigDict, SecretStr

ASSERTION_LIFETIME_SECONDS = 3600
EXPIRY_MARGIN_SECONDS = 60


class ServiceAccountKey(BaseModel):
    """The JSON key file that Google Cloud issues."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    private_key_id: str
    token_uri: str


class TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class AccessTokenProvider:
    def __init__(self, key: ServiceAccountKey, scope: str, http_client: httpx.AsyncClient) -> None:
        self._key = key
        private_key = load_pem_private_key(key.private_key.get_secret_value().encode(), None)
        if not isinstance(private_key, RSAPrivateKey):
            raise ValueError("The service account's private_key must be an RSA key.")
        self._private_key = private_key
        self._scope = scope
        self._http_client = http_client
        self._access_token = ""
        self._refresh_at = 0.0

    async def get_access_token(self) -> str:
        if time.time() >= self._refresh_at:
            token = await self._request_token()
            self._access_token = token.access_token
            self._refresh_at = time.time() + token.expires_in - EXPIRY_MARGIN_SECONDS
        return self._access_token

    async def _request_token(self) -> TokenResponse:
        issued_at = int(time.time())
        claims = {
            "iss": self._key.client_email,
            "scope": self._scope,
            "aud": self._key.token_uri,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        assertion = jwt.encode(
            claims,
            self._private_key,
            "RS256",
            headers={"kid": self._key.private_key_id},
        )
        response = await self._http_client.post(
            self._key.token_uri,
            data={
                "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
                "assertion": assertion,
            },
        )
        return TokenResponse.model_validate_json(response.raise_for_status().content)
