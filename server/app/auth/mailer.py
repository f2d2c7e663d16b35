import asyncio
import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from http import HTTPStatus
from typing import Literal, Protocol, Self

from pydantic import EmailStr, SecretStr, model_validator
from pydantic_settings import SettingsConfigDict

from app.errors import ApiError
from app.settings import EnvironmentSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 5
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


class MailUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "mail_unavailable"
    description = "The SMTP server did not accept the message."


class Mailer(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise `MailUnavailableError`."""


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: EmailStr

    @model_validator(mode="after")
    def require_tls_for_remote_host(self) -> Self:
        if self.security == "none" and self.host not in LOOPBACK_HOSTS:
            raise ValueError("SMTP_SECURITY=none requires a loopback SMTP_HOST")
        return self


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # smtplib verifies neither certificate nor host name unless it is given a context.
        self._tls_context = ssl.create_default_context()

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._settings.sender.rpartition("@")[2])
        message.set_content(body)
        try:
            await asyncio.to_thread(self._send_message, message, recipient)
        except OSError as error:
            # The text of an SMTP error can quote the recipient's address.
            logger.warning("SMTP delivery failed with %s", type(error).__name__)
            raise MailUnavailableError from None

    def _send_message(self, message: EmailMessage, recipient: str) -> None:
        with self._connect() as smtp:
            if self._settings.security == "starttls":
                smtp.starttls(context=self._tls_context)
            if self._settings.username:
                smtp.login(self._settings.username, self._settings.password.get_secret_value())
            smtp.send_message(message, to_addrs=[recipient])

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
