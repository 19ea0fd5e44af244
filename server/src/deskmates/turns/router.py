from collections.abc import Mapping
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from limits import RateLimitItemPerMinute

from deskmates.core.pagination import Page, PageQuery, RecordPage, list_records
from deskmates.core.resources import DatabaseDependency
from deskmates.tools.types import Tool
from deskmates.turns import decisions, service
from deskmates.turns.models import Approval
from deskmates.turns.schemas import ApprovalEdits, ApprovalPublic
from deskmates.users.rates import limit_user_rate
from deskmates.users.sessions import CurrentUserId

RETRIES_PER_USER = RateLimitItemPerMinute(60, namespace="turn_retry_per_user")

router = APIRouter(tags=["turns"])


async def get_tools(request: Request) -> Mapping[str, Tool]:
    tools: Mapping[str, Tool] = request.app.state.tools
    return tools


@router.post("/turns/{turn_id}/retry", status_code=204, dependencies=[limit_user_rate(RETRIES_PER_USER)])
async def retry_turn(database: DatabaseDependency, user_id: CurrentUserId, turn_id: UUID) -> None:
    await database.run_transaction(service.retry_turn, user_id, turn_id)


@router.get("/approvals", response_model=Page[ApprovalPublic])
async def list_approvals(
    database: DatabaseDependency, user_id: CurrentUserId, page: PageQuery
) -> RecordPage[Approval]:
    return await database.run_query(list_records, Approval, user_id, page)


@router.post("/approvals/{approval_id}/approve", response_model=ApprovalPublic)
async def approve_call(
    database: DatabaseDependency,
    tools: Annotated[Mapping[str, Tool], Depends(get_tools)],
    user_id: CurrentUserId,
    approval_id: UUID,
    request: ApprovalEdits | None = None,
) -> Approval:
    edits = request.edits if request else {}
    return await database.run_transaction(decisions.approve_call, user_id, approval_id, edits, tools)


@router.post("/approvals/{approval_id}/reject", response_model=ApprovalPublic)
async def reject_call(database: DatabaseDependency, user_id: CurrentUserId, approval_id: UUID) -> Approval:
    return await database.run_transaction(decisions.reject_call, user_id, approval_id)
