import httpx
import pytest

from dev import serve
from dev.application import DevSettings, create_dev_app
from dev.write_openapi import OPENAPI_PATH, render_openapi
from tests.support.network import get_unused_port


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi()


def test_openapi_file_has_no_dev_route():
    assert "/dev/" not in render_openapi()


def test_exits_with_instructions_when_postgresql_is_unreachable(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{get_unused_port()}/tendril")

    with pytest.raises(SystemExit, match="set DATABASE_URL"):
        serve.main()


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [
        ("http://localhost:5173", 200),
        ("http://127.0.0.1:4000", 200),
        ("http://localhost.example.com", 400),
    ],
)
async def test_allows_only_loopback_origins(origin, expected_status):
    transport = httpx.ASGITransport(create_dev_app(DevSettings()))
    headers = {"Origin": origin, "Access-Control-Request-Method": "DELETE"}

    async with httpx.AsyncClient(transport=transport, base_url="http://server") as client:
        response = await client.options("/account", headers=headers)

    assert response.status_code == expected_status
