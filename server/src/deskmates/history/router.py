from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlmodel import col

from deskmates.core.pagination import Page, RecordPage, list_records
from deskmates.core.resources import DatabaseDependency
from deskmates.history import undo
from deskmates.history.models import Action
from deskmates.history.schemas import ActionPublic, HistoryRequest
from deskmates.users.records import get_record
from deskmates.users.sessions import CurrentUserId

router = APIRouter(prefix="/history", tags=["history"])


@router.get("", response_model=Page[ActionPublic])
async def list_actions(
    database: DatabaseDependency, user_id: CurrentUserId, request: Annotated[HistoryRequest, Query()]
) -> RecordPage[Action]:
    conditions = [col(Action.agent_id) == request.agent_id] if request.agent_id else []
    return await database.run_query(list_records, Action, user_id, request, *conditions)


@router.get("/{action_id}", response_model=ActionPublic)
async def get_action(database: DatabaseDependency, user_id: CurrentUserId, action_id: UUID) -> Action:
    return await database.run_query(get_record, Action, user_id, action_id)


@router.post("/{action_id}/undo", response_model=ActionPublic)
async def undo_action(database: DatabaseDependency, user_id: CurrentUserId, action_id: UUID) -> Action:
    """Revert a change to a record, or answer 409 with the reason. A deleted record returns with a new id."""
    return await database.run_transaction(undo.undo_action, user_id, action_id)
