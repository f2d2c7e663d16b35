from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.context import Context
from app.errors import describe_errors
from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def get_health(context: Context) -> Health:
    """Report whether PostgreSQL answers a query."""
    async with context.database.connect() as connection:
        await connection.execute(select(1))
    return Health(status="ok")
