import pytest

from tests.support.network import get_unused_port


async def test_health_returns_200_when_postgresql_answers(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


class TestWithoutPostgresql:
    @pytest.fixture
    def settings(self, settings):
        database_url = f"postgresql+psycopg://127.0.0.1:{get_unused_port()}/tendril"
        return settings.model_copy(update={"database_url": database_url})

    async def test_health_returns_503(self, client):
        response = await client.get("/health")

        assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
