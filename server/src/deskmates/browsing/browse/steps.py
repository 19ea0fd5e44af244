"""The stored input, progress and outcome of a browse job."""

from collections.abc import Sequence
from typing import Literal

from pydantic import BaseModel

from deskmates.attachments.service import PreparedFile
from deskmates.browsing.reports import format_job_text, post_failure, post_report, summarize_text
from deskmates.core.database import DatabaseSession
from deskmates.core.localization import LocalizedText
from deskmates.core.schemas import ApiModel
from deskmates.jobs.models import Job
from deskmates.jobs.service import JobEnded, complete_job, save_job

StepAction = Literal["open", "click", "type", "select", "read", "screenshot", "download", "submit"]

PROGRESS_SUMMARY = LocalizedText(en="Step {number}", es="Paso {number}", zh="第 {number} 步")
FINISHED_TEXT = LocalizedText(
    en="I’ve finished on {host}.", es="He terminado en {host}.", zh="我已完成在 {host} 上的操作。"
)
FAILURE_TEXT = LocalizedText(
    en="I couldn’t finish on {host}. No form was sent.",
    es="No he podido terminar en {host}. No se ha enviado ningún formulario.",
    zh="我未能完成在 {host} 上的操作，没有提交任何表单。",
)
FAILURE_AFTER_SUBMISSION_TEXT = LocalizedText(
    en="I couldn’t finish on {host}. What you approved may have been sent, so check before trying again.",
    es="No he podido terminar en {host}. Puede que lo que aprobaste se haya enviado: compruébalo antes "
    "de reintentarlo.",
    zh="我未能完成在 {host} 上的操作。你批准的内容可能已提交，请先确认再重试。",
)


class BrowseInput(BaseModel):
    url: str
    goal: str


class BrowseStep(ApiModel):
    action: StepAction
    # A URL, or the accessible name of an element.
    target: str = ""
    has_failed: bool = False


class BrowseProgress(ApiModel):
    """The job's `result`."""

    steps: list[BrowseStep] = []
    is_awaiting_approval: bool = False


def get_progress(job: Job) -> BrowseProgress:
    return BrowseProgress.model_validate(job.result or {})


def record_step(session: DatabaseSession, job: Job, step: BrowseStep) -> int:
    """Append `step` and return its index."""
    steps = [*get_progress(job).steps, step.model_copy(update={"target": summarize_text(step.target)})]
    job.result = BrowseProgress(steps=steps).model_dump()
    job.summary = format_job_text(session, job, PROGRESS_SUMMARY, number=len(steps))
    save_job(session, job)
    return len(steps) - 1


def mark_step_failed(session: DatabaseSession, job: Job, step_index: int) -> None:
    progress = get_progress(job)
    progress.steps[step_index].has_failed = True
    job.result = progress.model_dump()
    save_job(session, job)


def finish_browse_job(session: DatabaseSession, job: Job, text: str, files: Sequence[PreparedFile]) -> None:
    text = text.strip() or format_job_text(session, job, FINISHED_TEXT)
    post_report(session, job, text, files=files)
    complete_job(session, job, get_progress(job).model_dump(), summarize_text(text))


def report_browse_failure(session: DatabaseSession, change: JobEnded) -> None:
    job = change.job
    if job.type == "browse" and job.error_code:
        has_submitted = any(
            step.action == "submit" and not step.has_failed for step in get_progress(job).steps
        )
        text = FAILURE_AFTER_SUBMISSION_TEXT if has_submitted else FAILURE_TEXT
        post_failure(session, job, text, job.error_code)
