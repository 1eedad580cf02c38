"""Probes for a load balancer or an orchestrator."""

from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from newel.dependencies import Context
from newel.errors import UnavailableError
from newel.schemas import ApiModel
from newel.transaction import open_reader

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_liveness() -> Health:
    """Answer as long as the process is running."""
    return Health()


@router.get("/health/ready")
async def check_readiness(context: Context) -> Health:
    """Answer 503 unless PostgreSQL and Redis respond."""
    async with open_reader(context) as reader:
        await reader.execute(select(1))
    try:
        await context.redis.ping()
    except RedisError:
        raise UnavailableError("unavailable", "Redis is unavailable") from None
    return Health()
