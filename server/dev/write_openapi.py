"""Writes `server/openapi.json`: `python -m dev.write_openapi`. Needs no database."""

import json

from app.settings import SERVER_DIRECTORY
from dev.application import DevSettings, create_dev_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_dev_app(DevSettings()).openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), newline="\n")
