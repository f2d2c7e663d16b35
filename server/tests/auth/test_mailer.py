import pytest
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding
from pydantic import ValidationError

from app.auth.mailer import MailUnavailableError, SmtpMailer, SmtpSettings
from tests.support.certificates import create_identity, encode_private_key
from tests.support.network import get_unused_port
from tests.support.smtp_server import run_smtp_server


@pytest.fixture
def certificate_path(tmp_path):
    alternative_name = x509.SubjectAlternativeName([x509.DNSName("localhost")])
    identity = create_identity("localhost", extensions=[alternative_name])
    path = tmp_path / "server.pem"
    path.write_bytes(
        identity.encode_certificate(Encoding.PEM) + encode_private_key(identity.private_key)
    )
    return path


@pytest.fixture
def trusted_certificate_path(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    return certificate_path


def build_settings(**overrides):
    defaults = {"host": "localhost", "sender": "no-reply@example.com"}
    return SmtpSettings(_env_file=None, **{**defaults, **overrides})


async def send_mail(**overrides):
    mailer = SmtpMailer(build_settings(**overrides))
    await mailer.send_mail(recipient="user@example.com", subject="Subject", body="Body")


@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
async def test_delivers_the_message(security, trusted_certificate_path):
    with run_smtp_server(security, trusted_certificate_path) as server:
        await send_mail(port=server.port, security=security)

    [message] = server.messages
    assert (message["To"], message["Subject"]) == ("user@example.com", "Subject")
    assert message.get_payload() == "Body\r\n"


async def test_authenticates_with_the_configured_credentials(trusted_certificate_path):
    with run_smtp_server("starttls", trusted_certificate_path) as server:
        await send_mail(port=server.port, username="user", password="secret")

    assert server.auth_commands == ["AUTH PLAIN AHVzZXIAc2VjcmV0"]


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_refuses_an_untrusted_certificate(security, certificate_path):
    with run_smtp_server(security, certificate_path) as server, pytest.raises(MailUnavailableError):
        await send_mail(port=server.port, security=security)


async def test_refuses_a_certificate_for_another_host(trusted_certificate_path):
    with (
        run_smtp_server("starttls", trusted_certificate_path) as server,
        pytest.raises(MailUnavailableError),
    ):
        await send_mail(host="127.0.0.1", port=server.port)


async def test_refuses_a_server_without_starttls():
    with run_smtp_server("none") as server, pytest.raises(MailUnavailableError):
        await send_mail(port=server.port, security="starttls")


async def test_raises_when_the_server_is_unreachable():
    with pytest.raises(MailUnavailableError):
        await send_mail(port=get_unused_port())


async def test_does_not_log_a_refused_recipient(caplog):
    with run_smtp_server("none") as server:
        server.refuses_recipients = True
        with pytest.raises(MailUnavailableError):
            await send_mail(port=server.port, security="none")

    assert caplog.messages == ["SMTP delivery failed with SMTPRecipientsRefused"]


def test_settings_refuse_plaintext_to_a_remote_host():
    with pytest.raises(ValidationError, match="requires a loopback SMTP_HOST"):
        build_settings(host="smtp.example.com", security="none")
