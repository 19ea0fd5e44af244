from fastapi import APIRouter

from deskmates.core.resources import DatabaseDependency
from deskmates.users import service
from deskmates.users.models import User
from deskmates.users.schemas import UserPublic, UserUpdate
from deskmates.users.sessions import CurrentUserId

router = APIRouter(prefix="/me", tags=["account"])


@router.get("", response_model=UserPublic)
async def get_user(database: DatabaseDependency, user_id: CurrentUserId) -> User:
    return await database.run_query(service.get_user, user_id)


@router.patch("", response_model=UserPublic)
async def update_user(database: DatabaseDependency, user_id: CurrentUserId, patch: UserUpdate) -> User:
    return await database.run_transaction(service.update_user, user_id, patch)
