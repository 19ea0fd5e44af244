from datetime import datetime

from sqlalchemy.exc import IntegrityError
from sqlmodel import select

from deskmates.accounts.passwords import InvalidCredentialsError
from deskmates.accounts.schemas import AuthResponse, DeviceLocale, SignupRequest
from deskmates.agents.service import create_guide_agent
from deskmates.coins.service import append_ledger_entry
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.users.models import User, UserSession
from deskmates.users.records import find_record
from deskmates.users.schemas import UserPublic
from deskmates.users.service import allocate_revision, get_user
from deskmates.users.sessions import InvalidSessionError, create_session_token, revoke_all_sessions

SIGNUP_BONUS_COINS = 20


class EmailTakenError(DeskmatesError):
    code = "email_taken"
    status_code = 409


def find_user_by_email(session: DatabaseSession, email: str) -> User | None:
    user_id = session.exec(select(User.id).where(User.email == email)).first()
    return get_user(session, user_id) if user_id else None


def create_account(session: DatabaseSession, email: str, locale: DeviceLocale) -> User:
    """Create a user with the signup bonus and the guide agent."""
    user = User(
        email=email,
        region=locale.region,
        timezone=locale.timezone,
        language=locale.language,
        created_at=session.current_time,
    )
    session.add(user)
    try:
        session.flush()
    except IntegrityError:
        raise EmailTakenError("An account with this email already exists") from None
    append_ledger_entry(session, user.id, delta=SIGNUP_BONUS_COINS, reason="signup", ref_id=str(user.id))
    create_guide_agent(session, user)
    return user


def start_session(
    session: DatabaseSession, user: User, password_reset_expires_at: datetime | None = None
) -> AuthResponse:
    return AuthResponse(
        token=create_session_token(session, user.id, password_reset_expires_at),
        user=UserPublic.model_validate(user),
        should_set_password=not user.has_password,
    )


def sign_up(session: DatabaseSession, request: SignupRequest, password_hash: str) -> AuthResponse:
    user = create_account(session, request.email, request)
    user.password_hash = password_hash
    return start_session(session, user)


def log_in(session: DatabaseSession, email: str, verified_password_hash: str | None) -> AuthResponse:
    """Start a session, unless the password changed while it was being verified."""
    user = find_user_by_email(session, email)
    if user is None or user.password_hash != verified_password_hash:
        raise InvalidCredentialsError
    return start_session(session, user)


def get_session_user(session: DatabaseSession, user_session: UserSession) -> User:
    """Lock the user, and raise `InvalidSessionError` if `user_session` no longer exists."""
    user = get_user(session, user_session.user_id)
    if find_record(session, UserSession, user.id, user_session.id) is None:
        raise InvalidSessionError("The session was revoked during the request")
    return user


def set_password(session: DatabaseSession, user_session: UserSession, password_hash: str) -> None:
    """Store the new password and end the user's other sessions."""
    user = get_session_user(session, user_session)
    user.password_hash = password_hash
    allocate_revision(session, user.id)
    revoke_all_sessions(session, user.id, excluded_id=user_session.id)
