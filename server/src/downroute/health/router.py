from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from downroute.core.dependencies import Database
from downroute.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> Health:
    """Answers while the process runs."""
    return Health()


@router.get("/ready")
async def get_readiness(database: Database) -> Health:
    """Answers 503 while PostgreSQL is unreachable."""
    await database.execute(select(1))
    return Health()
