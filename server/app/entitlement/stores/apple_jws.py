"""Verifies the JWS format in which Apple signs transactions and notifications."""

import base64
from datetime import datetime
from typing import Annotated, TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification
from pydantic import AwareDatetime, BaseModel, Field

from app.entitlement.stores.verifier import InvalidPurchaseError
from app.schemas import ApiModel

# Apple's root also certifies developers. These extensions mark the App Store's own signing chain.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

# The default policies are for TLS certificates, and require extensions that Apple's lack.
LEAF_POLICY = verification.ExtensionPolicy.permit_all()
CA_POLICY = verification.ExtensionPolicy.permit_all().require_present(
    x509.BasicConstraints, verification.Criticality.AGNOSTIC, None
)

Payload = TypeVar("Payload", bound=BaseModel)


class JwsHeader(BaseModel):
    x5c: Annotated[list[str], Field(min_length=3, max_length=3)]


class SignedPayload(ApiModel):
    # Apple sends epoch milliseconds, which pydantic tells from seconds by their magnitude.
    signed_date: AwareDatetime


def decode_apple_jws(
    jws: str, root_certificate: x509.Certificate, payload_type: type[Payload]
) -> Payload:
    """Return the payload if the App Store signed it, or raise `InvalidPurchaseError`."""
    try:
        unverified = jwt.decode_complete(jws, options={"verify_signature": False})
        public_key = verify_chain(
            JwsHeader.model_validate(unverified["header"]).x5c,
            root_certificate,
            SignedPayload.model_validate(unverified["payload"]).signed_date,
        )
        return payload_type.model_validate(jwt.decode(jws, public_key, ["ES256"]))
    except (
        ValueError,
        OverflowError,
        UnsupportedAlgorithm,
        jwt.PyJWTError,
        verification.VerificationError,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
    ) as error:
        raise InvalidPurchaseError(f"JWS verification failed: {type(error).__name__}.") from None


def verify_chain(
    x5c: list[str], root_certificate: x509.Certificate, signed_at: datetime
) -> EllipticCurvePublicKey:
    """Return the leaf's key. The root in `x5c` is ignored in favour of `root_certificate`."""
    leaf, intermediate = (
        x509.load_der_x509_certificate(base64.b64decode(item, validate=True)) for item in x5c[:2]
    )
    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([root_certificate]))
        .time(signed_at)
        .extension_policies(ca_policy=CA_POLICY, ee_policy=LEAF_POLICY)
        .build_client_verifier()
    )
    chain = verifier.verify(leaf, [intermediate]).chain
    public_key = leaf.public_key()
    if len(chain) != 3 or not isinstance(public_key, EllipticCurvePublicKey):
        raise ValueError("x5c must chain an elliptic-curve leaf through one intermediate")
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    return public_key
