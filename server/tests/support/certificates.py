from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec


@dataclass
class Identity:
    certificate: x509.Certificate
    private_key: ec.EllipticCurvePrivateKey

    def encode_certificate(self, encoding=serialization.Encoding.DER):
        return self.certificate.public_bytes(encoding)


def create_identity(common_name, *, issuer=None, is_ca=False, extensions=()):
    """Create a key and a certificate, valid from a year ago to a year ahead."""
    private_key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
    now = datetime.now(UTC)
    builder = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(issuer.certificate.subject if issuer else name)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=365))
        .not_valid_after(now + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    )
    for extension in extensions:
        builder = builder.add_extension(extension, critical=False)
    signing_key = issuer.private_key if issuer else private_key
    return Identity(builder.sign(signing_key, hashes.SHA256()), private_key)


def encode_private_key(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
