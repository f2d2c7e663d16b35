"""The production entry point: `python -m app`."""

import logging

import uvicorn

from app.production import ProductionSettings, create_production_app
from app.settings import load_settings

MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def main() -> None:
    settings = load_settings(ProductionSettings)
    # Report an invalid setting or key file once, before any worker starts.
    create_production_app()
    uvicorn.run(
        "app.production:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.worker_count,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        server_header=False,
        # An IP address in this server's log suggests IVF treatment. uvicorn writes one at INFO
        # level for each request and, even without the access log, for each WebSocket.
        access_log=False,
        log_level=logging.WARNING,
    )


if __name__ == "__main__":
    main()
