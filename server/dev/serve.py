"""Creates and migrates the database, then serves the API on loopback: `python -m dev.serve`."""

import sys

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from app.settings import load_settings
from dev.application import LOOPBACK_HOST, DevSettings, create_dev_app
from dev.database import create_database_if_missing, migrate_database


def main() -> None:
    settings = load_settings(DevSettings)
    try:
        create_database_if_missing(settings.database_url)
        migrate_database(settings.database_url)
    except DBAPIError as error:
        reason = str(error.orig).partition("\n")[0]
        sys.exit(
            f"The API did not start: cannot use PostgreSQL at {make_url(settings.database_url)} "
            f"({reason}).\nStart PostgreSQL, or set DATABASE_URL in server/.env to a role that "
            "may create databases, such as postgresql://user:password@localhost:5432/tendril."
        )

    uvicorn.run(create_dev_app(settings), host=LOOPBACK_HOST, port=settings.port)


if __name__ == "__main__":
    main()
