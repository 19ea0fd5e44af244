from collections.abc import Sequence
from functools import partial
from typing import Literal

from pydantic import Field

from deskmates.attachments.formats import DOCX, EXTENSIONS_BY_MIME, PDF, XLSX
from deskmates.attachments.models import Attachment
from deskmates.attachments.names import normalize_file_name
from deskmates.attachments.service import get_latest_version
from deskmates.core.database import DatabaseSession
from deskmates.core.resources import Resources
from deskmates.documents.edits import DocumentEdit, SheetContent, SheetEdit
from deskmates.documents.exports import export_attachment
from deskmates.documents.jobs import DocumentJobInput, run_document_job
from deskmates.documents.operations import CreateDocument, Operation, UpdateDocument, WriteSpreadsheet
from deskmates.documents.read_tools import FileIdArguments, describe_file
from deskmates.tools.errors import InvalidToolArgumentsError
from deskmates.tools.types import AsyncTool, Tool, ToolArguments, ToolResult, TurnContext
from deskmates.users.records import get_record


class CreateDocumentArguments(ToolArguments):
    file_name: str
    markdown: str = Field(min_length=1)
    format: Literal["docx", "pdf"] = "docx"


class CreateSpreadsheetArguments(ToolArguments):
    file_name: str
    sheets: list[SheetContent] = Field(min_length=1)


class UpdateArguments(FileIdArguments):
    from_older_version: bool = False


class UpdateDocumentArguments(UpdateArguments):
    edits: list[DocumentEdit] = Field(min_length=1)


class UpdateSpreadsheetArguments(UpdateArguments):
    edits: list[SheetEdit] = Field(min_length=1)


def _build_result(attachment: Attachment, notes: Sequence[str] = ()) -> ToolResult:
    return ToolResult(describe_file(attachment) | {"notes": notes}, attachment_ids=[attachment.id])


def _get_editable_file(
    session: DatabaseSession, context: TurnContext, arguments: UpdateArguments, mime: str
) -> Attachment:
    attachment = get_record(session, Attachment, context.user_id, arguments.file_id)
    if attachment.mime != mime:
        raise InvalidToolArgumentsError(
            f"file_id={attachment.id} is not a {EXTENSIONS_BY_MIME[mime][0]} file"
        )
    latest_version = get_latest_version(session, context.user_id, attachment.id)
    if latest_version.id != attachment.id and not arguments.from_older_version:
        raise InvalidToolArgumentsError(
            f"The latest version has file_id={latest_version.id}. Edit that one, or pass "
            "from_older_version=true to leave out its changes."
        )
    return attachment


async def _create_file(
    resources: Resources, context: TurnContext, operation: Operation, file_name: str
) -> ToolResult:
    job_input = DocumentJobInput(operation=operation, file_name=file_name, message_id=context.message_id)
    result = await run_document_job(resources, context.user_id, context.agent_id, job_input)
    return _build_result(result.attachment, result.notes)


async def _update_file(
    resources: Resources, context: TurnContext, operation: Operation, arguments: UpdateArguments, mime: str
) -> ToolResult:
    source = await resources.database.run_query(_get_editable_file, context, arguments, mime)
    job_input = DocumentJobInput(
        operation=operation, file_name=source.file_name, source_id=source.id, message_id=context.message_id
    )
    result = await run_document_job(resources, context.user_id, context.agent_id, job_input)
    return _build_result(result.attachment, result.notes)


async def create_document(
    resources: Resources, context: TurnContext, arguments: CreateDocumentArguments
) -> ToolResult:
    operation = CreateDocument(markdown=arguments.markdown, is_pdf=arguments.format == "pdf")
    file_name = normalize_file_name(arguments.file_name, PDF if operation.is_pdf else DOCX)
    return await _create_file(resources, context, operation, file_name)


async def update_document(
    resources: Resources, context: TurnContext, arguments: UpdateDocumentArguments
) -> ToolResult:
    return await _update_file(resources, context, UpdateDocument(edits=arguments.edits), arguments, DOCX)


async def create_spreadsheet(
    resources: Resources, context: TurnContext, arguments: CreateSpreadsheetArguments
) -> ToolResult:
    edits = [SheetEdit(action="add_sheet", sheet=sheet.name, rows=sheet.rows) for sheet in arguments.sheets]
    file_name = normalize_file_name(arguments.file_name, XLSX)
    return await _create_file(resources, context, WriteSpreadsheet(edits=edits), file_name)


async def update_spreadsheet(
    resources: Resources, context: TurnContext, arguments: UpdateSpreadsheetArguments
) -> ToolResult:
    return await _update_file(resources, context, WriteSpreadsheet(edits=arguments.edits), arguments, XLSX)


async def export_pdf(resources: Resources, context: TurnContext, arguments: FileIdArguments) -> ToolResult:
    source = await resources.database.run_query(get_record, Attachment, context.user_id, arguments.file_id)
    return _build_result(await export_attachment(resources, source, context.agent_id, context.message_id))


def create_write_tools(resources: Resources) -> list[Tool]:
    return [
        AsyncTool(
            name="create_document",
            description="Create a Word or PDF file from Markdown. The chat shows it; write no link.",
            arguments_model=CreateDocumentArguments,
            effect="write",
            run=partial(create_document, resources),
        ),
        AsyncTool(
            name="update_document",
            description="Edit a DOCX file as a new version, keeping its formatting. find must be unique.",
            arguments_model=UpdateDocumentArguments,
            effect="write",
            run=partial(update_document, resources),
        ),
        AsyncTool(
            name="create_spreadsheet",
            description='Create an XLSX file. Strings stay text; a formula is {"formula": "SUM(B2:B4)"}.',
            arguments_model=CreateSpreadsheetArguments,
            effect="write",
            run=partial(create_spreadsheet, resources),
        ),
        AsyncTool(
            name="update_spreadsheet",
            description=(
                "Edit an XLSX file as a new version; edits apply in order. set_cells writes from start_cell "
                "(null clears). insert_rows writes from column A before row_number (default: below the data, "
                "above totals); sums and charts grow to include the rows."
            ),
            arguments_model=UpdateSpreadsheetArguments,
            effect="write",
            # The notes quote values of the workbook's cells.
            returns_untrusted_content=True,
            run=partial(update_spreadsheet, resources),
        ),
        AsyncTool(
            name="export_pdf",
            description="Convert a file to PDF.",
            arguments_model=FileIdArguments,
            effect="write",
            run=partial(export_pdf, resources),
        ),
    ]
