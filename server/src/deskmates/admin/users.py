from uuid import UUID

from sqlmodel import select

from deskmates.admin.schemas import AdminUserUpdate
from deskmates.billing.entitlements import grant_tier
from deskmates.core.database import DatabaseSession
from deskmates.core.pagination import RecordPage
from deskmates.users.models import User
from deskmates.users.service import allocate_revision, get_user


def find_users(session: DatabaseSession, email: str) -> RecordPage[User]:
    users = session.exec(select(User).where(User.email == email.strip().lower())).all()
    return RecordPage(users, next_cursor=None)


def update_user(session: DatabaseSession, user_id: UUID, patch: AdminUserUpdate) -> User:
    user = get_user(session, user_id)
    if patch.region:
        user.region = patch.region
        allocate_revision(session, user_id)
    if patch.tier:
        grant_tier(session, user_id, patch.tier)
    return user
