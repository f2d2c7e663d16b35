import hmac
import json

from pydantic import SecretStr


def compute_digest(secret_key: SecretStr, purpose: str, *values: str) -> bytes:
    """Return an HMAC-SHA256 of `values`. `purpose` separates the uses of the one secret key."""
    message = json.dumps([purpose, *values])
    return hmac.digest(secret_key.get_secret_value().encode(), message.encode(), "sha256")
