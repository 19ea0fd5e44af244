"""Session tokens: random, stored as hashes and revocable."""

import secrets
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from limits import RateLimitItemPerMinute
from sqlmodel import col, select

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.hashing import hash_text
from deskmates.core.resources import Resources, ResourcesDependency
from deskmates.core.signals import Signal
from deskmates.users.models import UserSession
from deskmates.users.records import find_record

SESSION_REVOKED = Signal("session_revoked")
REQUESTS_PER_USER = RateLimitItemPerMinute(6_000, namespace="request_per_user")
MAX_SESSION_COUNT = 1_000


class InvalidSessionError(DeskmatesError):
    code = "invalid_session"
    status_code = 401


def _revoke_oldest_sessions(session: DatabaseSession, user_id: UUID) -> None:
    statement = select(UserSession.id).filter_by(user_id=user_id).order_by(col(UserSession.created_at).desc())
    for user_session_id in session.exec(statement.offset(MAX_SESSION_COUNT - 1)).all():
        revoke_session(session, user_id, user_session_id)


def create_session_token(
    session: DatabaseSession, user_id: UUID, password_reset_expires_at: datetime | None = None
) -> str:
    if session.settings.rate_limits_enabled:
        _revoke_oldest_sessions(session, user_id)
    token = secrets.token_urlsafe(32)
    session.add(
        UserSession(
            user_id=user_id,
            token_hash=hash_text(token),
            password_reset_expires_at=password_reset_expires_at,
            created_at=session.current_time,
        )
    )
    return token


def authenticate_token(session: DatabaseSession, token: str) -> UserSession:
    user_session = session.exec(select(UserSession).where(UserSession.token_hash == hash_text(token))).first()
    if user_session is None:
        raise InvalidSessionError("The bearer token is missing, unknown or revoked")
    return user_session


def revoke_session(session: DatabaseSession, user_id: UUID, user_session_id: UUID) -> None:
    """Delete the session; its sockets are closed after the commit."""
    if user_session := find_record(session, UserSession, user_id, user_session_id):
        session.delete(user_session)
        session.send_signal(SESSION_REVOKED, user_session_id)


def revoke_all_sessions(session: DatabaseSession, user_id: UUID, *, excluded_id: UUID | None = None) -> None:
    for user_session in session.exec(select(UserSession).where(UserSession.user_id == user_id)).all():
        if user_session.id != excluded_id:
            revoke_session(session, user_id, user_session.id)


async def enforce_request_rate(resources: Resources, user_id: UUID) -> None:
    """Count one HTTP request or socket event of the user."""
    await resources.rate_limiter.enforce_limit(REQUESTS_PER_USER, str(user_id))


async def get_current_session(
    resources: ResourcesDependency,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> UserSession:
    token = credentials.credentials if credentials else ""
    user_session = await resources.database.run_query(authenticate_token, token)
    await enforce_request_rate(resources, user_session.user_id)
    return user_session


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_user_id(user_session: CurrentSession) -> UUID:
    return user_session.user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
