from fastapi import FastAPI
from sqlalchemy.ext.asyncio import create_async_engine

from app.health.router import router as health_router
from app.settings import Settings


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(title="Tendril", version="1.0.0", telemetry={"auto_configure": False})
    app.state.engine = create_async_engine(settings.database_url)
    app.include_router(health_router)
    return app
