"""Serves the API on a database that is dropped at exit, for the end-to-end tests."""

import uvicorn

from app.settings import load_settings
from dev.application import LOOPBACK_HOST, DevSettings, create_dev_app
from dev.database import create_temporary_database


def main() -> None:
    with create_temporary_database() as database_url:
        settings = load_settings(DevSettings).model_copy(update={"database_url": database_url})
        uvicorn.run(
            create_dev_app(settings), host=LOOPBACK_HOST, port=settings.port, log_level="warning"
        )


if __name__ == "__main__":
    main()
