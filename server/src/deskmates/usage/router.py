from typing import Annotated

from fastapi import APIRouter, Query

from deskmates.core.resources import DatabaseDependency
from deskmates.usage.schemas import UsageReport
from deskmates.usage.service import build_usage_report
from deskmates.users.sessions import CurrentUserId

MAX_DAY_COUNT = 90

router = APIRouter(prefix="/usage", tags=["usage"])


@router.get("")
async def get_usage(
    database: DatabaseDependency,
    user_id: CurrentUserId,
    day_count: Annotated[int, Query(alias="dayCount", ge=1, le=MAX_DAY_COUNT)] = 7,
) -> UsageReport:
    return await database.run_query(build_usage_report, user_id, day_count)
