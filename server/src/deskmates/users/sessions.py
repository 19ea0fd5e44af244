"""Session tokens: random, stored as hashes and revocable."""

import hashlib
import secrets
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import select

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.resources import DatabaseDependency
from deskmates.core.signals import Signal
from deskmates.users.models import UserSession
from deskmates.users.records import find_record

SESSION_REVOKED = Signal("session_revoked")


class InvalidSessionError(DeskmatesError):
    code = "invalid_session"
    status_code = 401


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def create_session_token(
    session: DatabaseSession, user_id: UUID, password_reset_expires_at: datetime | None = None
) -> str:
    token = secrets.token_urlsafe(32)
    session.add(
        UserSession(
            user_id=user_id,
            token_hash=hash_token(token),
            password_reset_expires_at=password_reset_expires_at,
            created_at=session.current_time,
        )
    )
    return token


def authenticate_token(session: DatabaseSession, token: str) -> UserSession:
    user_session = session.exec(
        select(UserSession).where(UserSession.token_hash == hash_token(token))
    ).first()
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


async def get_current_session(
    database: DatabaseDependency,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> UserSession:
    return await database.run_query(authenticate_token, credentials.credentials if credentials else "")


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_user_id(user_session: CurrentSession) -> UUID:
    return user_session.user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
