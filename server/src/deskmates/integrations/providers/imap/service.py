from dataclasses import dataclass, replace
from functools import partial

from deskmates.core.errors import convert_exception
from deskmates.integrations.connection import Connection
from deskmates.integrations.paging import parse_numeric_cursor
from deskmates.integrations.providers.imap import mailboxes
from deskmates.integrations.providers.imap.sessions import run_imap_operation
from deskmates.integrations.providers.imap.smtp import submit_message
from deskmates.integrations.tool_types import ResultPage
from deskmates.integrations.toolsets.mail.mime import parse_mail
from deskmates.integrations.toolsets.mail.offloading import encode_mail, run_mime_function
from deskmates.integrations.toolsets.mail.types import Mail, MailQuery, MailService, MailSummary, OutgoingMail


@dataclass(frozen=True)
class ImapMailService(MailService):
    connection: Connection

    async def search_mail(self, query: MailQuery, cursor: str) -> ResultPage[MailSummary]:
        operation = partial(mailboxes.search_messages, query=query, below_uid=parse_numeric_cursor(cursor))
        return await run_imap_operation(self.connection, operation)

    async def get_summary(self, message_id: str) -> MailSummary:
        return await run_imap_operation(
            self.connection, lambda imap: mailboxes.fetch_summary(imap, message_id)
        )

    async def get_mail(self, message_id: str) -> Mail:
        operation = partial(mailboxes.fetch_raw_mail, message_id=message_id)
        raw_message, provider_fields = await run_imap_operation(self.connection, operation)
        return await run_mime_function(
            self.connection, partial(parse_mail, raw_message, **provider_fields), len(raw_message)
        )

    async def save_draft(self, mail: OutgoingMail) -> None:
        content = await encode_mail(self.connection, mail)
        await run_imap_operation(self.connection, lambda imap: mailboxes.append_draft(imap, content))

    async def send_mail(self, mail: OutgoingMail) -> list[str]:
        # Blind recipients belong only in the envelope.
        content = await encode_mail(self.connection, replace(mail, bcc=[]))
        recipients = list(dict.fromkeys(mail.to + mail.cc + mail.bcc))
        warnings = await submit_message(
            self.connection, self.connection.integration.label, recipients, content
        )
        try:
            await run_imap_operation(self.connection, lambda imap: mailboxes.append_sent_copy(imap, content))
        # The mail has left, so no failure from here on may be reported as a failed send.
        except Exception as exception:
            warnings.append(f"No copy was saved in Sent: {convert_exception(exception).code}")
        return warnings

    async def trash_mail(self, message_id: str) -> None:
        await run_imap_operation(self.connection, lambda imap: mailboxes.move_to_trash(imap, message_id))
