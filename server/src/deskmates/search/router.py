from typing import Annotated

from fastapi import APIRouter, Query
from limits import RateLimitItemPerMinute

from deskmates.core.pagination import Page, RecordPage
from deskmates.core.resources import DatabaseDependency
from deskmates.search import service
from deskmates.search.schemas import SearchRequest, SearchResult
from deskmates.users.rates import limit_user_rate
from deskmates.users.sessions import CurrentUserId

SEARCH_LIMIT = RateLimitItemPerMinute(300, namespace="search_per_user")

router = APIRouter(tags=["search"])


@router.get("/search", response_model=Page[SearchResult], dependencies=[limit_user_rate(SEARCH_LIMIT)])
async def search_records(
    database: DatabaseDependency, user_id: CurrentUserId, request: Annotated[SearchRequest, Query()]
) -> RecordPage[SearchResult]:
    """Find records that hold every word of `query`, which has no syntax. Latest changes come first."""
    return await service.search_records(database, user_id, request)
