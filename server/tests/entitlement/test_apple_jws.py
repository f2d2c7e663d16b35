import base64
from datetime import UTC, datetime
from pathlib import Path

import jwt
import pytest
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding

from app.entitlement.stores.apple_jws import SignedPayload, decode_apple_jws, verify_chain
from app.entitlement.stores.verifier import InvalidPurchaseError
from tests.support.api import PAST
from tests.support.app_store import FakeAppStore


def decode_jws(app_store, jws):
    return decode_apple_jws(jws, app_store.root.certificate, SignedPayload)


def test_accepts_apples_production_chain():
    pem = (Path(__file__).parent / "apple_certificate_chain.pem").read_bytes()
    chain = x509.load_pem_x509_certificates(pem)
    x5c = [base64.b64encode(item.public_bytes(Encoding.DER)).decode() for item in chain]

    public_key = verify_chain(x5c, chain[2], datetime(2026, 1, 1, tzinfo=UTC))

    assert public_key == chain[0].public_key()


def test_returns_the_signed_payload():
    app_store = FakeAppStore()
    signed_date = datetime.now(UTC).replace(microsecond=0)

    payload = decode_jws(app_store, app_store.sign_payload(signedDate=signed_date))

    assert payload.signed_date == signed_date


def test_rejects_a_chain_to_another_root():
    with pytest.raises(InvalidPurchaseError):
        decode_jws(FakeAppStore(), FakeAppStore().sign_payload())


def test_rejects_a_leaf_that_the_intermediate_did_not_issue():
    app_store, other_store = FakeAppStore(), FakeAppStore()
    other_store.x5c[1:] = app_store.x5c[1:]

    with pytest.raises(InvalidPurchaseError):
        decode_jws(app_store, other_store.sign_payload())


def test_rejects_a_signature_by_another_key():
    app_store = FakeAppStore()
    app_store.signing_key = FakeAppStore().signing_key

    with pytest.raises(InvalidPurchaseError):
        decode_jws(app_store, app_store.sign_payload())


@pytest.mark.parametrize("oid_name", ["leaf_oid", "intermediate_oid"])
def test_rejects_a_certificate_without_its_app_store_extension(oid_name):
    app_store = FakeAppStore(**{oid_name: "1.2.3.4"})

    with pytest.raises(InvalidPurchaseError):
        decode_jws(app_store, app_store.sign_payload())


def test_rejects_a_signed_date_outside_the_certificate_validity():
    app_store = FakeAppStore()

    with pytest.raises(InvalidPurchaseError):
        decode_jws(app_store, app_store.sign_payload(signedDate=PAST))


@pytest.mark.parametrize("x5c", [None, [], ["AAAA"] * 3, [1, 2, 3], "text"])
def test_rejects_a_malformed_chain(x5c):
    app_store = FakeAppStore()
    app_store.x5c = x5c

    with pytest.raises(InvalidPurchaseError):
        decode_jws(app_store, app_store.sign_payload())


def test_rejects_an_unsigned_token():
    app_store = FakeAppStore()
    payload = {"signedDate": datetime.now(UTC).isoformat()}
    jws = jwt.encode(payload, None, "none", headers={"x5c": app_store.x5c})

    with pytest.raises(InvalidPurchaseError):
        decode_jws(app_store, jws)
