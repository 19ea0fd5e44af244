from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, NamedTuple, Protocol

from deskmates.integrations.files import FileContent
from deskmates.integrations.tool_types import IntegrationCall, ResultPage

Mailbox = Literal["inbox", "sent", "drafts", "archive"]


class Contact(NamedTuple):
    name: str
    address: str

    def __str__(self) -> str:
        return f"{self.name} <{self.address}>" if self.name else self.address


@dataclass(frozen=True, kw_only=True)
class MailQuery:
    mailbox: Mailbox
    text: str
    sender: str
    subject: str
    is_unread_only: bool
    since: datetime | None
    before: datetime | None

    def includes_time(self, instant: datetime) -> bool:
        return (not self.since or instant >= self.since) and (not self.before or instant < self.before)


@dataclass(frozen=True, kw_only=True)
class MailSummary:
    id: str
    subject: str
    sender: Contact
    to: list[Contact]
    cc: list[Contact]
    reply_to: list[Contact]
    received_at: datetime
    is_unread: bool
    snippet: str = ""
    # What a reply needs to join the thread: the thread's id, and Message-IDs ending with this mail's.
    thread_id: str | None = None
    references: Sequence[str] = ()


@dataclass(frozen=True)
class Mail:
    summary: MailSummary
    text: str
    attachments: list[FileContent]


@dataclass(frozen=True, kw_only=True)
class OutgoingMail:
    to: list[str]
    cc: list[str]
    bcc: list[str]
    subject: str
    body: str
    attachments: list[FileContent]
    # The mail that this one answers.
    original: MailSummary | None


class MailService(Protocol):
    """No method marks a mail as read."""

    async def search_mail(self, query: MailQuery, cursor: str) -> ResultPage[MailSummary]: ...

    async def get_summary(self, message_id: str) -> MailSummary: ...

    async def get_mail(self, message_id: str) -> Mail: ...

    async def save_draft(self, mail: OutgoingMail) -> None: ...

    async def send_mail(self, mail: OutgoingMail) -> list[str]:
        """Return warnings about a mail that was sent, such as a refused recipient."""

    async def trash_mail(self, message_id: str) -> None: ...


MailCall = IntegrationCall[MailService]
