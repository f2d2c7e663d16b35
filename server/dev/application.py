"""The API with the development stand-ins."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import PositiveInt, SecretStr

from app.auth.mailer import SmtpMailer, SmtpSettings
from app.entitlement.stores.verifier import Store
from app.main import create_app
from app.settings import Settings
from dev.database import DevDatabaseSettings
from dev.fake_store import FakeStoreVerifier
from dev.fake_store import router as fake_store_router
from dev.ocr.fake_reader import SwitchableReportReader, create_reader_router

LOOPBACK_HOST = "127.0.0.1"
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


class DevSettings(DevDatabaseSettings, Settings):
    secret_key: SecretStr = SecretStr("dev" * 11)
    # Every local client has the same address.
    client_codes_per_hour: PositiveInt = 10_000
    client_verifications_per_hour: PositiveInt = 10_000
    port: int = 8000
    smtp_port: int = 1025


def create_dev_app(settings: DevSettings) -> FastAPI:
    smtp_settings = SmtpSettings(
        host=LOOPBACK_HOST,
        port=settings.smtp_port,
        security="none",
        username=None,
        sender="no-reply@example.com",
    )
    report_reader = SwitchableReportReader()
    app = create_app(
        settings,
        mailer=SmtpMailer(smtp_settings),
        store_verifiers=dict.fromkeys(Store, FakeStoreVerifier()),
        report_reader=report_reader,
    )
    app.include_router(fake_store_router)
    app.include_router(create_reader_router(report_reader))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
