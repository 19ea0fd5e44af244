from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import PlainTextResponse
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest

from deskmates.admin import users
from deskmates.admin.authentication import require_admin_token
from deskmates.admin.schemas import AdminUserUpdate, PriceRuleUpdate, UserQuery
from deskmates.core.pagination import Page, RecordPage
from deskmates.core.resources import DatabaseDependency
from deskmates.images import prices
from deskmates.images.models import PriceRule
from deskmates.images.schemas import PriceRegion, PriceRulePublic
from deskmates.users.models import User
from deskmates.users.schemas import Region, UserPublic

router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(require_admin_token)])


@router.get("/users", response_model=Page[UserPublic])
async def find_users(database: DatabaseDependency, query: Annotated[UserQuery, Query()]) -> RecordPage[User]:
    return await database.run_query(users.find_users, query.email)


@router.patch("/users/{user_id}", response_model=UserPublic)
async def update_user_as_admin(database: DatabaseDependency, user_id: UUID, patch: AdminUserUpdate) -> User:
    return await database.run_transaction(users.update_user, user_id, patch)


@router.get("/prices", response_model=Page[PriceRulePublic])
async def list_price_rules(database: DatabaseDependency) -> RecordPage[PriceRule]:
    return RecordPage(await database.run_query(prices.list_price_rules), next_cursor=None)


@router.put("/prices/{region}", response_model=PriceRulePublic)
async def set_price_rule(
    database: DatabaseDependency, region: PriceRegion, rule: PriceRuleUpdate
) -> PriceRule:
    return await database.run_transaction(prices.set_price_rule, region, rule.coins_per_image)


@router.delete("/prices/{region}", status_code=204)
async def delete_price_rule(database: DatabaseDependency, region: Region) -> None:
    """Return `region` to the default price."""
    await database.run_transaction(prices.delete_price_rule, region)


@router.get("/metrics", response_class=PlainTextResponse)
def get_metrics() -> PlainTextResponse:
    """The Prometheus metrics of the process that answers."""
    return PlainTextResponse(generate_latest(), media_type=CONTENT_TYPE_LATEST)
