"""Signs transactions and notifications as the App Store does, under a generated root."""

import base64
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509

from tests.support.api import FUTURE
from tests.support.certificates import create_identity

PURCHASE_DATE = datetime.now(UTC).replace(microsecond=0) - timedelta(days=40)
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def build_marker_extension(oid):
    return x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")


class FakeAppStore:
    def __init__(self, *, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID):
        self.root = create_identity("Root", is_ca=True)
        self.intermediate = create_identity(
            "Intermediate",
            issuer=self.root,
            is_ca=True,
            extensions=[build_marker_extension(intermediate_oid)],
        )
        self.leaf = create_identity(
            "Leaf", issuer=self.intermediate, extensions=[build_marker_extension(leaf_oid)]
        )
        self.signing_key = self.leaf.private_key
        self.x5c = [
            base64.b64encode(identity.encode_certificate()).decode()
            for identity in (self.leaf, self.intermediate, self.root)
        ]

    def sign_payload(self, **fields):
        payload = {
            name: round(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for name, value in {"signedDate": datetime.now(UTC), **fields}.items()
        }
        return jwt.encode(payload, self.signing_key, "ES256", headers={"x5c": self.x5c})

    def sign_transaction(self, **overrides):
        defaults = {
            "bundleId": "app.tendril",
            "environment": "Production",
            "productId": "vip_monthly",
            "originalTransactionId": "1000",
            "purchaseDate": PURCHASE_DATE,
            "expiresDate": FUTURE,
        }
        return self.sign_payload(**{**defaults, **overrides})

    def sign_notification(
        self, transaction, *, status=1, day=1, app_apple_id=1234, **renewal_fields
    ):
        """`day` is the number of days from the first purchase to the notification."""
        data = {
            "appAppleId": app_apple_id,
            "status": status,
            "signedTransactionInfo": transaction,
            "signedRenewalInfo": self.sign_payload(**renewal_fields),
        }
        return self.sign_payload(data=data, signedDate=PURCHASE_DATE + timedelta(days=day))
