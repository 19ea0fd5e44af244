from collections.abc import Collection, Iterable
from typing import Any, Self
from uuid import UUID

from pydantic import Field, ValidationError, model_validator

from deskmates.core.errors import format_validation_errors
from deskmates.integrations.addresses import Addresses
from deskmates.integrations.files import list_file_names, load_files
from deskmates.integrations.tool_types import (
    AccountArguments,
    Identifier,
    IntegrationTool,
    SingleLine,
    create_preview,
)
from deskmates.integrations.toolsets.mail.types import (
    Contact,
    MailCall,
    MailService,
    MailSummary,
    OutgoingMail,
)
from deskmates.tools.errors import InvalidToolArgumentsError
from deskmates.tools.types import ApprovalPreview, ToolResult

MAX_SUBJECT_LENGTH = 255


class ComposeMailArguments(AccountArguments):
    to: Addresses | None = None
    cc: Addresses | None = None
    bcc: Addresses = []
    subject: SingleLine | None = None
    body: str = Field(max_length=100_000, description="Plain text")
    attachment_ids: list[UUID] = Field(default=[], max_length=10)
    reply_to_message_id: Identifier | None = None
    reply_all: bool = False

    @model_validator(mode="after")
    def require_recipient(self) -> Self:
        if self.to == [] or (self.to is None and self.reply_to_message_id is None):
            raise ValueError("to needs an address; omit it only together with reply_to_message_id")
        return self


class TrashMailArguments(AccountArguments):
    message_id: Identifier


def _list_addresses(contacts: Iterable[Contact], excluded_addresses: Collection[str]) -> list[str]:
    excluded_keys = {address.lower() for address in excluded_addresses}
    addresses_by_key = {contact.address.lower(): contact.address for contact in contacts}
    return [address for key, address in addresses_by_key.items() if key not in excluded_keys]


async def _resolve_reply(
    call: MailCall, arguments: ComposeMailArguments
) -> tuple[ComposeMailArguments, MailSummary | None]:
    """Fill in the recipients and subject that a reply omits. Resolving the result again changes nothing."""
    if arguments.reply_to_message_id is None:
        return arguments, None
    original = await call.service.get_summary(arguments.reply_to_message_id)
    own_address = call.accounts[0].integration.label
    # A reply to the user's own mail goes to that mail's recipients.
    to = (
        arguments.to
        or _list_addresses(original.reply_to or [original.sender], [own_address])
        or _list_addresses(original.to, [])
    )
    subject = original.subject if original.subject.lower().startswith("re:") else f"Re: {original.subject}"
    defaults = {
        "to": to,
        "cc": _list_addresses(original.to + original.cc, [own_address, *to]) if arguments.reply_all else [],
        "subject": subject[:MAX_SUBJECT_LENGTH],
    }
    try:
        return arguments.model_validate(defaults | arguments.model_dump(exclude_none=True)), original
    except ValidationError as error:
        raise InvalidToolArgumentsError(
            f"The original's headers are unusable; set to, cc and subject. "
            f"{format_validation_errors(error.errors())}"
        ) from None


async def _compose_mail(call: MailCall, arguments: ComposeMailArguments) -> OutgoingMail:
    arguments, original = await _resolve_reply(call, arguments)
    return OutgoingMail(
        to=arguments.to or [],
        cc=arguments.cc or [],
        bcc=arguments.bcc,
        subject=arguments.subject or "",
        body=arguments.body,
        attachments=await load_files(call.resources, call.context.user_id, arguments.attachment_ids),
        original=original,
    )


async def preview_mail(call: MailCall, arguments: ComposeMailArguments) -> ApprovalPreview:
    arguments, _ = await _resolve_reply(call, arguments)
    return create_preview(
        arguments,
        editable=("to", "cc", "bcc", "subject", "body"),
        to=arguments.to,
        cc=arguments.cc or [],
        bcc=arguments.bcc,
        subject=arguments.subject or "",
        body=arguments.body,
        attachments=await list_file_names(call.resources, call.context.user_id, arguments.attachment_ids),
    )


def _build_result(mail: OutgoingMail, **content: object) -> ToolResult:
    resolved_arguments = {
        "to": mail.to,
        "cc": mail.cc,
        "bcc": mail.bcc,
        "subject": mail.subject,
        "body": mail.body,
        "attachments": [file.name for file in mail.attachments],
    }
    return ToolResult(content, resolved_arguments=resolved_arguments)


async def send_mail(call: MailCall, arguments: ComposeMailArguments) -> object:
    mail = await _compose_mail(call, arguments)
    return _build_result(mail, status="sent", to=mail.to, warnings=await call.service.send_mail(mail))


async def draft_mail(call: MailCall, arguments: ComposeMailArguments) -> object:
    mail = await _compose_mail(call, arguments)
    await call.service.save_draft(mail)
    return _build_result(mail, status="draft_saved")


async def preview_mail_deletion(call: MailCall, arguments: TrashMailArguments) -> ApprovalPreview:
    summary = await call.service.get_summary(arguments.message_id)
    return create_preview(arguments, sender=str(summary.sender), subject=summary.subject)


async def trash_mail(call: MailCall, arguments: TrashMailArguments) -> object:
    await call.service.trash_mail(arguments.message_id)
    return {"status": "trashed"}


WRITING_TOOLS: list[IntegrationTool[MailService, Any]] = [
    IntegrationTool(
        name="send_mail",
        description="Send a mail. To reply in a thread, set reply_to_message_id and omit to and subject.",
        arguments_model=ComposeMailArguments,
        effect="external",
        build_preview=preview_mail,
        run=send_mail,
    ),
    IntegrationTool(
        name="draft_mail",
        description="Save a mail or a reply as a draft without sending it.",
        arguments_model=ComposeMailArguments,
        effect="write",
        run=draft_mail,
    ),
    IntegrationTool(
        name="trash_mail",
        description="Move a mail to the trash.",
        arguments_model=TrashMailArguments,
        effect="external",
        build_preview=preview_mail_deletion,
        run=trash_mail,
    ),
]
