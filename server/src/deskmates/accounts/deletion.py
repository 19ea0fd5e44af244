"""Account deletion. Foreign keys remove the rows; this module ends what lives outside them."""

from uuid import UUID

from sqlmodel import delete, select

from deskmates.accounts.magic import redeem_code
from deskmates.accounts.models import MagicCode
from deskmates.accounts.service import get_session_user
from deskmates.attachments.stored_files import FILES_RELEASED
from deskmates.core.database import DatabaseSession
from deskmates.integrations.revocations import enqueue_user_revocations
from deskmates.jobs.models import Job
from deskmates.jobs.service import JOB_CANCELLED
from deskmates.turns.lifecycle import TURN_CANCELLED
from deskmates.turns.models import Turn
from deskmates.users.models import UserSession
from deskmates.users.sessions import revoke_all_sessions


def _cancel_running_work(session: DatabaseSession, user_id: UUID) -> None:
    for id_column, signal in ((Job.id, JOB_CANCELLED), (Turn.id, TURN_CANCELLED)):
        for record_id in session.exec(select(id_column).filter_by(user_id=user_id, state="running")):
            session.send_signal(signal, record_id)


def delete_account(session: DatabaseSession, user_session: UserSession) -> None:
    user = get_session_user(session, user_session)
    _cancel_running_work(session, user.id)
    enqueue_user_revocations(session, user.id)
    revoke_all_sessions(session, user.id)
    session.exec(delete(MagicCode).filter_by(email=user.email))
    session.flush()
    session.delete(user)
    session.send_signal(FILES_RELEASED)


def delete_account_with_code(session: DatabaseSession, user_session: UserSession, code: str) -> bool:
    """Return False for a wrong `code`, so that the failed attempt is committed."""
    if redeem_code(session, get_session_user(session, user_session).email, code) is None:
        return False
    delete_account(session, user_session)
    return True
