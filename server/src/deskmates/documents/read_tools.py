from functools import partial
from uuid import UUID

from pydantic import Field
from sqlalchemy.orm import aliased
from sqlmodel import col, exists

from deskmates.attachments.models import Attachment
from deskmates.core.database import DatabaseSession
from deskmates.core.pagination import list_records
from deskmates.core.resources import Resources
from deskmates.core.schemas import MAX_INTEGER
from deskmates.core.timezones import format_local_time
from deskmates.documents.extractor import TextExtractor
from deskmates.documents.limits import PARSING_LIMITS
from deskmates.documents.readers.search import search_text
from deskmates.tools.listing import ListArguments, build_list_result
from deskmates.tools.types import AsyncTool, DatabaseTool, Tool, ToolArguments, ToolResult, TurnContext
from deskmates.users.records import get_record

PART_LENGTH = 8_000


class ListFilesArguments(ListArguments):
    name_contains: str = ""


class FileIdArguments(ToolArguments):
    file_id: UUID


class ReadFileArguments(FileIdArguments):
    offset: int = Field(default=0, ge=0, le=MAX_INTEGER)


class SearchFileArguments(ReadFileArguments):
    query: str = Field(pattern=r"\S", max_length=200)


def describe_file(attachment: Attachment) -> dict[str, object]:
    return {"file_id": attachment.id, "file_name": attachment.file_name, "version": attachment.version}


def list_files(session: DatabaseSession, context: TurnContext, arguments: ListFilesArguments) -> ToolResult:
    other = aliased(Attachment)
    has_newer_version = exists().where(
        col(other.first_version_id) == Attachment.first_version_id, col(other.version) > Attachment.version
    )
    has_name = col(Attachment.file_name).icontains(arguments.name_contains, autoescape=True)
    page = list_records(
        session, Attachment, context.user_id, arguments.to_page_request(), ~has_newer_version, has_name
    )
    return build_list_result(
        page,
        lambda item: describe_file(item) | {"created": format_local_time(item.created_at, context.timezone)},
    )


async def read_file(
    resources: Resources, extractor: TextExtractor, context: TurnContext, arguments: ReadFileArguments
) -> ToolResult:
    attachment = await resources.database.run_query(
        get_record, Attachment, context.user_id, arguments.file_id
    )
    text = await extractor.read_text(attachment)
    end = arguments.offset + PART_LENGTH
    if end < len(text):
        # Ends the part after a whole line, if its second half has a line break.
        end = text.rfind("\n", end - PART_LENGTH // 2, end) + 1 or end
    part = {
        "total_length": len(text),
        "next_offset": end if end < len(text) else None,
        "text": text[arguments.offset : end],
    }
    return ToolResult(describe_file(attachment) | part)


async def search_file(
    resources: Resources, extractor: TextExtractor, context: TurnContext, arguments: SearchFileArguments
) -> ToolResult:
    attachment = await resources.database.run_query(
        get_record, Attachment, context.user_id, arguments.file_id
    )
    text = await extractor.read_text(attachment)
    return ToolResult(
        await resources.processes.run_function(
            PARSING_LIMITS, search_text, text, arguments.query, arguments.offset
        )
    )


def create_read_tools(resources: Resources, extractor: TextExtractor) -> list[Tool]:
    return [
        DatabaseTool(
            name="list_files",
            description="List the files that the user attached or agents created, newest first.",
            arguments_model=ListFilesArguments,
            effect="read",
            returns_untrusted_content=True,
            run=list_files,
        ),
        AsyncTool(
            name="read_file",
            description="Read part of a file's text. Pass next_offset as offset to read on.",
            arguments_model=ReadFileArguments,
            effect="read",
            returns_untrusted_content=True,
            run=partial(read_file, resources, extractor),
        ),
        AsyncTool(
            name="search_file",
            description="Find a word or exact phrase inside a file.",
            arguments_model=SearchFileArguments,
            effect="read",
            returns_untrusted_content=True,
            run=partial(search_file, resources, extractor),
        ),
    ]
