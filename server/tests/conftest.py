from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import create_engine, delete

from app.auth.sessions import create_session
from app.entitlement.stores.verifier import Store
from app.main import create_app
from app.models import Base
from app.settings import Settings
from dev.database import create_temporary_database
from dev.fake_store import FakeStoreVerifier, build_fake_purchase_token
from dev.ocr.fake_reader import SwitchableReportReader
from tests.support.mailer import FakeMailer


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def database_connection(database_url):
    engine = create_engine(database_url, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        yield connection
    engine.dispose()


@pytest.fixture
def database(database_connection):
    """A synchronous, autocommitting connection to the emptied test database."""
    for table in reversed(Base.metadata.sorted_tables):
        database_connection.execute(delete(table))
    return database_connection


@pytest.fixture
def settings(database_url, database):
    return Settings(_env_file=None, database_url=database_url, secret_key="test" * 8)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def store_verifiers():
    return dict.fromkeys(Store, FakeStoreVerifier())


@pytest.fixture
def report_reader():
    return SwitchableReportReader()


@pytest.fixture
async def app(settings, mailer, store_verifiers, report_reader):
    """The API without its background tasks."""
    app = create_app(
        settings, mailer=mailer, store_verifiers=store_verifiers, report_reader=report_reader
    )
    yield app
    await app.state.context.database.engine.dispose()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://server") as client:
        yield client


@pytest.fixture
def sign_in(context):
    """Return a function that creates a session and returns its request headers."""

    async def create_headers(email="user@example.com"):
        session = await create_session(context, email)
        return {"Authorization": f"Bearer {session.token}"}

    return create_headers


@pytest.fixture
async def user_headers(sign_in):
    return await sign_in()


@pytest.fixture
async def vip_headers(client, sign_in):
    headers = await sign_in("vip@example.com")
    token = build_fake_purchase_token(uuid4().hex, datetime.now(UTC) + timedelta(days=30))
    body = {"store": "app_store", "purchaseToken": token}
    response = await client.post("/entitlement/purchases", json=body, headers=headers)
    response.raise_for_status()
    return headers
