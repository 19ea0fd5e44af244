"""Hooks that follow the turns on both sides of a handoff and end its job."""

from sqlmodel import select

from deskmates.core.database import DatabaseSession
from deskmates.handoffs.errors import HandoffFailedError, HandoffNotApprovedError
from deskmates.handoffs.models import Handoff
from deskmates.handoffs.waiting import convert_to_async
from deskmates.jobs.models import Job
from deskmates.jobs.service import AWAITING_APPROVAL_SUMMARY, cancel_job, complete_job, fail_job, save_job
from deskmates.messages.service import PREVIEW_LENGTH
from deskmates.turns.approvals import ApprovalClosed
from deskmates.turns.continuations import list_pending_approvals, list_request_turns
from deskmates.turns.lifecycle import TurnEnded
from deskmates.turns.models import Turn
from deskmates.users.records import get_record
from deskmates.users.service import get_user


def _find_job_to_end(session: DatabaseSession, turn: Turn) -> Job | None:
    """Return the job of the handoff that `turn` works on, unless an approval or another turn remains."""
    root_turn_id = turn.root_turn_id or turn.id
    handoff = session.exec(select(Handoff).where(Handoff.target_turn_id == root_turn_id)).first()
    if handoff is None:
        return None
    job = get_record(session, Job, handoff.user_id, handoff.job_id)
    if job.ended_at is not None:
        return None
    if turn.state != "cancelled":
        if list_pending_approvals(session, root_turn_id):
            # A decision can take days, so the asking turn stops waiting now.
            convert_to_async(session, handoff)
            job.summary = AWAITING_APPROVAL_SUMMARY.format(get_user(session, job.user_id).language)
            save_job(session, job)
            return None
        if any(item.state in ("queued", "running") for item in list_request_turns(session, root_turn_id)):
            return None
    job.summary = None
    return job


def handle_target_turn_end(session: DatabaseSession, change: TurnEnded) -> None:
    turn, message = change.turn, change.message
    job = _find_job_to_end(session, turn) if turn.handoff_chain else None
    if job is None:
        return
    if message.error:
        fail_job(session, job, HandoffFailedError(f"The turn failed with code={message.error['code']}"))
    elif turn.state == "cancelled":
        cancel_job(session, job.user_id, job.id)
    else:
        complete_job(session, job, {"reply": message.text}, message.text[:PREVIEW_LENGTH] or None)


def handle_closed_approval(session: DatabaseSession, change: ApprovalClosed) -> None:
    approval = change.approval
    if approval.turn_id is None:
        return
    if job := _find_job_to_end(session, get_record(session, Turn, approval.user_id, approval.turn_id)):
        fail_job(session, job, HandoffNotApprovedError(f"The approval ended with state={approval.state}"))


def handle_asking_turn_end(session: DatabaseSession, change: TurnEnded) -> None:
    """Cancel the handoffs of a stopped turn. Those of a failed turn go on and post their result."""
    turn = change.turn
    is_stopped = turn.state == "cancelled" or turn.is_cancel_requested
    if turn.state == "done" and not is_stopped:
        return
    for handoff in session.exec(select(Handoff).where(Handoff.asking_turn_id == turn.id)).all():
        if is_stopped:
            cancel_job(session, handoff.user_id, handoff.job_id)
        else:
            convert_to_async(session, handoff)
