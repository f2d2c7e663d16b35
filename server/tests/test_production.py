import json
import os
import shutil
import subprocess
import sys

import httpx
import pytest
from websockets.sync.client import connect

from app.production import create_production_app
from app.settings import SERVER_DIRECTORY, DatabaseSettings, EnvironmentSettings
from dev.application import DevSettings
from tests.support.certificates import create_identity
from tests.support.network import get_unused_port
from tests.support.play_store import SERVICE_ACCOUNT_KEY

ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///tendril",
    "SECRET_KEY": "Zk3pQ9vX1mB7wLr5TgY0aHc2NeJ8uSd4",
    "SMTP_HOST": "localhost",
    "SMTP_SENDER": "no-reply@example.com",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    """Replace the environment, and ignore a developer's `.env` file."""
    settings_types = [EnvironmentSettings]
    for settings_type in settings_types:
        monkeypatch.setitem(settings_type.model_config, "env_file", None)
        settings_types.extend(settings_type.__subclasses__())
    inherited = {
        name: value for name, value in os.environ.items() if name.startswith(("PATH", "PG", "HOME"))
    }
    environment = {**inherited, **ENVIRONMENT}
    monkeypatch.setattr(os, "environ", environment)
    return environment


@pytest.mark.parametrize(
    "secret_key",
    [
        "",
        "changethis",
        "ab" * 32,
        DevSettings.model_fields["secret_key"].default.get_secret_value(),
    ],
)
def test_refuses_a_missing_or_weak_secret_key(environment, secret_key):
    environment["SECRET_KEY"] = secret_key

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        create_production_app()


def test_refuses_a_partly_configured_store(environment):
    environment["PLAY_STORE_PACKAGE_NAME"] = "app.tendril"

    with pytest.raises(SystemExit, match="PLAY_STORE_PRODUCT_ID: Field required"):
        create_production_app()


def test_has_no_store_verifier_by_default():
    assert create_production_app().state.context.store_verifiers == {}


def test_configures_both_stores_from_the_environment(environment, tmp_path):
    (tmp_path / "root.cer").write_bytes(create_identity("Root").encode_certificate())
    (tmp_path / "key.json").write_text(json.dumps(SERVICE_ACCOUNT_KEY))
    environment.update(
        APP_STORE_BUNDLE_ID="app.tendril",
        APP_STORE_APP_APPLE_ID="1234",
        APP_STORE_PRODUCT_ID="vip_monthly",
        APP_STORE_ROOT_CERTIFICATE_PATH=str(tmp_path / "root.cer"),
        PLAY_STORE_PACKAGE_NAME="app.tendril",
        PLAY_STORE_PRODUCT_ID="vip_monthly",
        PLAY_STORE_SERVICE_ACCOUNT_KEY_PATH=str(tmp_path / "key.json"),
    )

    verifiers = create_production_app().state.context.store_verifiers

    assert verifiers.keys() == {"app_store", "play_store"}


def test_serves_without_the_dev_package_and_logs_no_request(environment, database_url, tmp_path):
    shutil.copytree(SERVER_DIRECTORY / "app", tmp_path / "app")
    port = get_unused_port()
    environment.update(DATABASE_URL=database_url, PORT=str(port))

    with subprocess.Popen(
        [sys.executable, "-m", "app"],
        cwd=tmp_path,
        env=environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
    ) as process:
        try:
            # The transport retries the connection until the server listens.
            with httpx.Client(transport=httpx.HTTPTransport(retries=8)) as client:
                response = client.get(f"http://127.0.0.1:{port}/health")
            with connect(f"ws://127.0.0.1:{port}/entitlement/updates", proxy=None):
                pass
        finally:
            process.terminate()
        output, _ = process.communicate()

    assert (response.status_code, output) == (200, b"")


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_selects_the_psycopg_driver(scheme):
    settings = DatabaseSettings(database_url=f"{scheme}://user:p%40ss@host/tendril")

    assert settings.database_url == "postgresql+psycopg://user:p%40ss@host/tendril"
