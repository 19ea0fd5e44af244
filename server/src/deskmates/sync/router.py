from typing import Annotated

from fastapi import APIRouter, Query

from deskmates.core.resources import DatabaseDependency
from deskmates.sync import service
from deskmates.sync.schemas import SyncPage
from deskmates.users.sessions import CurrentUserId

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def read_changes(
    database: DatabaseDependency,
    user_id: CurrentUserId,
    cursor: Annotated[str | None, Query(max_length=50)] = None,
) -> SyncPage:
    """Without a cursor, start a snapshot. On `invalid_cursor`, discard the cache and start one again."""
    return await database.run_query(service.read_changes, user_id, cursor)
