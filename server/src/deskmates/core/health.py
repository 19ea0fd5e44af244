"""The readiness route."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from deskmates.core.resources import DatabaseDependency
from deskmates.core.schemas import ApiModel

router = APIRouter(tags=["operations"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(database: DatabaseDependency) -> HealthResponse:
    await database.run_query(lambda session: session.exec(select(1)).one())
    return HealthResponse()
