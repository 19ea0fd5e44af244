"""PDF export. Files and finished replies never change, so each is converted once."""

from uuid import UUID

from deskmates.agents.models import Agent
from deskmates.attachments.formats import PDF
from deskmates.attachments.models import Attachment
from deskmates.attachments.names import normalize_file_name
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidStateError
from deskmates.core.resources import Resources
from deskmates.core.timezones import convert_to_local_time
from deskmates.documents.jobs import DocumentJobInput, find_export, run_document_job
from deskmates.documents.operations import CreateDocument, ExportPdf
from deskmates.messages.models import Message
from deskmates.users.records import get_record


async def export_attachment(
    resources: Resources, source: Attachment, agent_id: UUID | None = None, message_id: UUID | None = None
) -> Attachment:
    if source.mime == PDF:
        return source
    if existing_export := await resources.database.run_query(find_export, source.user_id, source.id):
        return existing_export
    job_input = DocumentJobInput(
        operation=ExportPdf(),
        file_name=normalize_file_name(source.file_name, PDF),
        source_id=source.id,
        exported_from_id=source.id,
        message_id=message_id,
    )
    return (await run_document_job(resources, source.user_id, agent_id, job_input)).attachment


def _build_reply_job_input(session: DatabaseSession, user_id: UUID, message_id: UUID) -> DocumentJobInput:
    message = get_record(session, Message, user_id, message_id)
    if message.role not in ("agent", "handoff") or message.status == "streaming" or not message.text.strip():
        raise InvalidStateError(f"message_id={message_id} is not a finished reply with text")
    agent = get_record(session, Agent, user_id, message.agent_id)
    local_time = convert_to_local_time(message.created_at, message.timezone)
    return DocumentJobInput(
        operation=CreateDocument(markdown=message.text, is_pdf=True),
        file_name=normalize_file_name(f"{agent.name} {local_time:%Y-%m-%d %H-%M}", PDF),
        exported_from_id=message.id,
    )


async def export_reply(resources: Resources, user_id: UUID, message_id: UUID) -> Attachment:
    job_input = await resources.database.run_query(_build_reply_job_input, user_id, message_id)
    if existing_export := await resources.database.run_query(find_export, user_id, message_id):
        return existing_export
    return (await run_document_job(resources, user_id, None, job_input)).attachment
