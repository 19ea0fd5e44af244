"""`doc` jobs: each writes one file, which is committed together with the job's success."""

import asyncio
from dataclasses import dataclass, replace
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import select

from deskmates.attachments.models import Attachment
from deskmates.attachments.service import PreparedFile, create_attachment, prepare_file, read_attachment
from deskmates.core.background import defer_cancellation
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError, InvalidStateError
from deskmates.core.resources import Resources
from deskmates.documents.errors import ConverterUnavailableError
from deskmates.documents.limits import WRITING_LIMITS
from deskmates.documents.operations import Operation, OperationInput
from deskmates.documents.programs import find_programs
from deskmates.jobs.models import Job
from deskmates.jobs.service import JOB_ENDED, JobEnded, cancel_job, complete_job, enqueue_job
from deskmates.users.attempts import Attempt
from deskmates.users.records import get_record
from deskmates.users.service import get_user

LETTER_PAPER_REGIONS = ("US", "CA", "MX", "CL", "CO", "CR", "GT", "PA", "PH", "PR", "VE")
JOB_TIMEOUT_SECONDS = 600
STATUS_CODES_BY_ERROR = {
    "not_found": 404,
    "file_too_large": 413,
    "internal_error": 500,
    "job_interrupted": 503,
    ConverterUnavailableError.code: 503,
}


class DocumentJobInput(BaseModel):
    operation: Operation
    file_name: str
    # The file that the operation reads. Unless it is exported, the result is its next version.
    source_id: UUID | None = None
    # The attachment or message of which the result is the PDF.
    exported_from_id: UUID | None = None
    # The tool message that will show the result.
    message_id: UUID | None = None


@dataclass(frozen=True)
class DocumentJobResult:
    attachment: Attachment
    notes: list[str]


class JobCancelledError(InvalidStateError):
    code = "job_cancelled"


class DocumentJobError(DeskmatesError):
    """The stored error of a failed job."""

    def __init__(self, job: Job) -> None:
        super().__init__(job.error)
        self.code = job.error_code or self.code
        self.status_code = STATUS_CODES_BY_ERROR.get(self.code, 422)


def find_export(session: DatabaseSession, user_id: UUID, exported_from_id: UUID) -> Attachment | None:
    return session.exec(
        select(Attachment).filter_by(user_id=user_id, exported_from_id=exported_from_id)
    ).first()


def _save_result(
    session: DatabaseSession,
    job: Job,
    job_input: DocumentJobInput,
    prepared_file: PreparedFile,
    notes: list[str],
) -> None:
    exported_from_id = job_input.exported_from_id
    # A concurrent job may have finished the same export.
    attachment = find_export(session, job.user_id, exported_from_id) if exported_from_id else None
    if attachment is None:
        attachment = create_attachment(
            session,
            job.user_id,
            prepared_file,
            previous_version_id=None if exported_from_id else job_input.source_id,
            source_message_id=job_input.message_id,
        )
        attachment.exported_from_id = exported_from_id
    complete_job(session, job, {"attachmentId": str(attachment.id), "notes": notes})


async def handle_document_job(resources: Resources, attempt: Attempt[Job]) -> None:
    job_input = DocumentJobInput.model_validate(attempt.record.input)
    user = await resources.database.run_query(get_user, attempt.record.user_id)
    operation_input = OperationInput(find_programs(resources.settings), user.region in LETTER_PAPER_REGIONS)
    if job_input.source_id:
        source, content = await read_attachment(resources, user.id, job_input.source_id)
        operation_input = replace(operation_input, source_content=content, source_mime=source.mime)
    output = await resources.processes.run_function(
        WRITING_LIMITS, job_input.operation.write_file, operation_input
    )
    prepared_file = await prepare_file(resources, output.content, job_input.file_name)
    await attempt.run_transaction(_save_result, job_input, prepared_file, output.notes)


def discard_job_input(_session: DatabaseSession, change: JobEnded) -> None:
    """The input holds the file's text, which must not outlive the file or the thread."""
    if change.job.type == "doc":
        change.job.input = {}


async def _wait_for_job_end(resources: Resources, job: Job) -> Job:
    async def reload_job() -> Job:
        return await resources.database.run_query(get_record, Job, job.user_id, job.id)

    async def has_job_ended() -> bool:
        return (await reload_job()).ended_at is not None

    await resources.signals.wait_until(JOB_ENDED, job.id, has_job_ended)
    return await reload_job()


async def run_document_job(
    resources: Resources, user_id: UUID, agent_id: UUID | None, job_input: DocumentJobInput
) -> DocumentJobResult:
    """Queue a job and wait for its file. Cancelling the caller, as Stop does, cancels the job."""
    database = resources.database
    job = await database.run_transaction(
        enqueue_job, user_id, "doc", agent_id=agent_id, title=job_input.file_name, job_input=job_input
    )
    try:
        job = await asyncio.wait_for(_wait_for_job_end(resources, job), JOB_TIMEOUT_SECONDS)
    except TimeoutError:
        job = await database.run_transaction(cancel_job, user_id, job.id)
    except asyncio.CancelledError:
        await defer_cancellation(database.run_transaction(cancel_job, user_id, job.id))
        raise
    if job.state == "cancelled":
        raise JobCancelledError(f"job_id={job.id} was cancelled, so no file was written")
    if job.result is None:
        raise DocumentJobError(job)
    attachment = await database.run_query(get_record, Attachment, user_id, UUID(job.result["attachmentId"]))
    return DocumentJobResult(attachment, job.result["notes"])
