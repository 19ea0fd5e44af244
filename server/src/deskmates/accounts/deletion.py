"""Account deletion. One transaction ends all access and work; a large account's rows are purged later."""

from uuid import UUID

from sqlmodel import SQLModel, delete, select

from deskmates.accounts.magic import redeem_code
from deskmates.accounts.models import MagicCode
from deskmates.accounts.service import get_session_user
from deskmates.core.database import DatabaseSession
from deskmates.integrations.models import Integration
from deskmates.integrations.revocations import enqueue_user_revocations
from deskmates.jobs.models import Job
from deskmates.jobs.service import JOB_CANCELLED
from deskmates.model_keys.models import ModelKey
from deskmates.purging.accounts import ACCOUNT_PURGE_PENDING, delete_account_batch
from deskmates.routines.models import Routine
from deskmates.turns.lifecycle import TURN_CANCELLED
from deskmates.turns.models import Turn
from deskmates.users.models import User, UserSession
from deskmates.users.sessions import revoke_all_sessions

UNFINISHED_STATES = ("pending", "queued", "running")


def _cancel_running_work(session: DatabaseSession, user_id: UUID) -> None:
    for id_column, signal in ((Job.id, JOB_CANCELLED), (Turn.id, TURN_CANCELLED)):
        for record_id in session.exec(select(id_column).filter_by(user_id=user_id, state="running")):
            session.send_signal(signal, record_id)


def _deactivate_account(session: DatabaseSession, user: User) -> None:
    """Delete the rows that could still cause an action, free the email address and queue the purge."""
    enqueue_user_revocations(session, user.id)
    for model in (Integration, ModelKey, Routine):
        session.exec(delete(model).filter_by(user_id=user.id))
    for table_name in ("approvals", "jobs", "turns"):
        table = SQLModel.metadata.tables[table_name]
        session.exec(delete(table).where(table.c.user_id == user.id, table.c.state.in_(UNFINISHED_STATES)))
    user.email, user.password_hash, user.is_deleted = user.id.hex, None, True
    session.send_signal(ACCOUNT_PURGE_PENDING)


def delete_account(session: DatabaseSession, user_session: UserSession) -> None:
    user = get_session_user(session, user_session)
    _cancel_running_work(session, user.id)
    revoke_all_sessions(session, user.id)
    session.exec(delete(MagicCode).filter_by(email=user.email))
    if not delete_account_batch(session, user.id):
        _deactivate_account(session, user)


def delete_account_with_code(session: DatabaseSession, user_session: UserSession, code: str) -> bool:
    """Return False for a wrong `code`, so that the failed attempt is committed."""
    if redeem_code(session, get_session_user(session, user_session).email, code) is None:
        return False
    delete_account(session, user_session)
    return True
