"""The wait of a running browse job for the user's decision on a submission."""

from datetime import datetime
from uuid import UUID

from deskmates.browsing.browse.steps import BrowseProgress, BrowseStep, get_progress, record_step
from deskmates.browsing.browser.submissions import Submission
from deskmates.browsing.errors import BrowseTimeLimitError
from deskmates.browsing.reports import format_job_text
from deskmates.core.database import DatabaseSession
from deskmates.core.signals import SignalBus
from deskmates.jobs.models import Job
from deskmates.jobs.service import AWAITING_APPROVAL_SUMMARY, save_job
from deskmates.tools.types import ApprovalField
from deskmates.turns.approvals import APPROVAL_DECIDED, request_job_approval
from deskmates.turns.models import Approval
from deskmates.users.attempts import Attempt
from deskmates.users.records import find_record

SUBMIT_TOOL_NAME = "submit_form"


def _create_approval(
    session: DatabaseSession, job: Job, submission: Submission, expires_at: datetime
) -> UUID:
    fields = [ApprovalField(name="site", value=submission.url)]
    if submission.fields:
        fields.append(ApprovalField(name="form_values", value=submission.format_fields()))
    job.summary = format_job_text(session, job, AWAITING_APPROVAL_SUMMARY)
    job.result = BrowseProgress(steps=get_progress(job).steps, is_awaiting_approval=True).model_dump()
    save_job(session, job)
    return request_job_approval(session, job, SUBMIT_TOOL_NAME, fields, expires_at).id


def _get_decision(session: DatabaseSession, job: Job, approval_id: UUID) -> bool | None:
    approval = find_record(session, Approval, job.user_id, approval_id)
    # Clearing the thread deletes the approval.
    if approval is None or approval.state in ("rejected", "cancelled"):
        return False
    if approval.state == "approved":
        return True
    if approval.state == "expired" or approval.expires_at <= session.current_time:
        raise BrowseTimeLimitError(f"approval_id={approval_id} was not decided within the job's time limit")
    return None


async def request_submission_approval(
    attempt: Attempt[Job], signals: SignalBus, expires_at: datetime, submission: Submission
) -> bool:
    """Return the user's decision. The step is committed before the request is released."""
    approval_id = await attempt.run_transaction(_create_approval, submission, expires_at)

    async def is_decided() -> bool:
        return await attempt.run_query(_get_decision, approval_id) is not None

    await signals.wait_until(APPROVAL_DECIDED, approval_id, is_decided)
    is_approved = await attempt.run_query(_get_decision, approval_id) is True
    step = BrowseStep(action="submit", target=submission.url, has_failed=not is_approved)
    await attempt.run_transaction(record_step, step)
    return is_approved
