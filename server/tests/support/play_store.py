"""Google's OAuth token endpoint and `purchases.subscriptionsv2.get`, as an httpx transport."""

from urllib.parse import parse_qs

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.certificates import encode_private_key

TOKEN_URI = "https://oauth2.googleapis.com/token"
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/app.tendril/purchases/subscriptionsv2/tokens/"
)
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
SERVICE_ACCOUNT_KEY = {
    "client_email": "server@example.iam.gserviceaccount.com",
    "private_key": encode_private_key(PRIVATE_KEY).decode(),
    "private_key_id": "1",
    "token_uri": TOKEN_URI,
}


class FakePlayStore(httpx.AsyncBaseTransport):
    def __init__(self):
        self.purchases = {}
        self.assertion_claims = []
        self.requested_tokens = []
        # An httpx.Response to return, or an exception to raise, in place of a purchase.
        self.failure = None

    def set_purchase(
        self, token, state, expiry_time="2100-01-01T00:00:00Z", product_id="vip_monthly", **fields
    ):
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "startTime": "2020-01-01T00:00:00.123456789Z",
            "lineItems": [{"productId": product_id, "expiryTime": expiry_time}],
            **fields,
        }

    async def handle_async_request(self, request):
        if request.url == TOKEN_URI:
            return self.issue_access_token(parse_qs(request.content.decode()))
        if isinstance(self.failure, Exception):
            raise self.failure
        if self.failure is not None:
            return self.failure
        if request.headers["Authorization"] != "Bearer access-token":
            return httpx.Response(401)
        token = str(request.url).removeprefix(PURCHASES_URL)
        self.requested_tokens.append(token)
        if token not in self.purchases:
            return httpx.Response(404)
        return httpx.Response(200, json=self.purchases[token])

    def issue_access_token(self, form):
        if form["grant_type"] != ["urn:ietf:params:oauth:grant-type:jwt-bearer"]:
            return httpx.Response(400)
        self.assertion_claims.append(
            jwt.decode(form["assertion"][0], PRIVATE_KEY.public_key(), "RS256", audience=TOKEN_URI)
        )
        return httpx.Response(200, json={"access_token": "access-token", "expires_in": 3599})
