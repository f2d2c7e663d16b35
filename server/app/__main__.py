"""The production entry point: `python -m app`."""

import uvicorn

from app.production import ProductionSettings, create_production_app
from app.settings import load_settings

MAX_WEBSOCKET_MESSAGE_BYTES = 4096

# An IP address in this server's log suggests IVF treatment. At INFO level, uvicorn logs one for
# each WebSocket even without its access log, and httpx logs URLs that hold purchase tokens.
LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s: %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
}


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
        access_log=False,
        log_config=LOG_CONFIG,
    )


if __name__ == "__main__":
    main()
