import httpx
import pytest

from tests.support.api import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("path", "expected_error"),
    [("/unknown", (404, "not_found")), ("/auth/code", (405, "method_not_allowed"))],
)
async def test_routing_error_has_the_common_shape(client, path, expected_error):
    assert get_error(await client.get(path)) == expected_error


async def test_validation_error_names_the_field(client):
    response = await client.post("/auth/code", json={})

    assert response.json() == {"code": "invalid_request", "message": "body.email: Field required"}


@pytest.mark.parametrize("content", [b"{", b'{"email": "\xe9"}'], ids=["syntax", "encoding"])
async def test_malformed_json_returns_422(client, content):
    response = await client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


async def test_unhandled_exception_returns_500_without_its_text(app):
    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("internal detail")

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://server") as client:
        response = await client.get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text


@pytest.mark.parametrize(("byte_count", "expected_status"), [(65_536, 200), (65_537, 413)])
async def test_body_is_limited_to_64_kib(client, byte_count, expected_status):
    content = '{"email": "user@example.com"}'.ljust(byte_count)

    response = await client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_chunked_body_is_refused_at_the_limit(client):
    sent_chunk_count = 0

    async def generate_chunks():
        nonlocal sent_chunk_count
        for _ in range(1000):
            sent_chunk_count += 1
            yield b" " * 1024

    response = await client.post("/auth/code", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
    assert sent_chunk_count == 65
