from typing import Any

from pydantic import Field

from deskmates.core.timezones import LocalDateTime, convert_to_instant, format_local_time
from deskmates.integrations.files import import_file
from deskmates.integrations.paging import slice_text
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.tool_types import (
    Identifier,
    IntegrationTool,
    JsonPage,
    PagedArguments,
    ResultPage,
    SingleLine,
)
from deskmates.integrations.toolsets.mail.types import Mailbox, MailCall, MailQuery, MailService, MailSummary
from deskmates.tools.errors import InvalidToolArgumentsError


class SearchMailArguments(PagedArguments):
    text: SingleLine = ""
    sender: SingleLine = ""
    subject: SingleLine = ""
    unread_only: bool = False
    since: LocalDateTime | None = None
    before: LocalDateTime | None = None
    mailbox: Mailbox = "inbox"


class ReadMailArguments(PagedArguments):
    message_id: Identifier


class ReadAttachmentArguments(ReadMailArguments):
    index: int = Field(ge=0)


def _describe_summary(summary: MailSummary, timezone: str) -> JsonObject:
    return {
        "id": summary.id,
        "from": str(summary.sender),
        "to": [str(contact) for contact in summary.to],
        "subject": summary.subject,
        "received": format_local_time(summary.received_at, timezone),
        "unread": summary.is_unread,
    }


async def search_mail(call: MailCall, arguments: SearchMailArguments) -> JsonPage:
    timezone = call.context.timezone
    query = MailQuery(
        mailbox=arguments.mailbox,
        text=arguments.text,
        sender=arguments.sender,
        subject=arguments.subject,
        is_unread_only=arguments.unread_only,
        since=arguments.since and convert_to_instant(arguments.since, timezone),
        before=arguments.before and convert_to_instant(arguments.before, timezone),
    )
    page = await call.service.search_mail(query, arguments.cursor)
    items = [_describe_summary(summary, timezone) | {"snippet": summary.snippet} for summary in page.items]
    return ResultPage(items, page.next_cursor)


async def read_mail(call: MailCall, arguments: ReadMailArguments) -> object:
    mail = await call.service.get_mail(arguments.message_id)
    return {
        **_describe_summary(mail.summary, call.context.timezone),
        "cc": [str(contact) for contact in mail.summary.cc],
        "attachments": [
            {"index": index, "name": file.name, "size_bytes": len(file.content)}
            for index, file in enumerate(mail.attachments)
        ],
        **slice_text(mail.text, arguments.cursor),
    }


async def read_mail_attachment(call: MailCall, arguments: ReadAttachmentArguments) -> object:
    attachments = (await call.service.get_mail(arguments.message_id)).attachments
    if arguments.index >= len(attachments):
        raise InvalidToolArgumentsError(f"index={arguments.index} but attachment_count={len(attachments)}")
    return await import_file(call.resources, call.context, attachments[arguments.index], arguments.cursor)


READING_TOOLS: list[IntegrationTool[MailService, Any]] = [
    IntegrationTool(
        name="search_mail",
        description="List mail, newest first. Filters take plain words, not search operators.",
        arguments_model=SearchMailArguments,
        effect="read",
        run=search_mail,
    ),
    IntegrationTool(
        name="read_mail",
        description="Read a mail and list its attachments. It stays unread.",
        arguments_model=ReadMailArguments,
        effect="read",
        run=read_mail,
    ),
    IntegrationTool(
        name="read_mail_attachment",
        description="Read an attachment of a mail. A document or photo is also saved to the user's files.",
        arguments_model=ReadAttachmentArguments,
        effect="read",
        run=read_mail_attachment,
    ),
]
