"""A local SMTP server that keeps magic mails instead of delivering them."""

import asyncio
import email
import email.policy
import re
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass

from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter

from deskmates.core.errors import NotFoundError
from deskmates.core.settings import Settings
from dev.loopback import create_control_router


@dataclass(frozen=True)
class MagicMail:
    code: str
    link: str


class MailSink:
    def __init__(self) -> None:
        self.url = ""
        self.latest_mail_by_recipient: dict[str, MagicMail] = {}

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        body = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        ).get_content()
        mail = MagicMail(code=re.findall(r"\d{6}", body)[0], link=re.findall(r"https?://\S+", body)[0])
        self.latest_mail_by_recipient[envelope.rcpt_tos[0]] = mail
        print(f"Magic mail to {envelope.rcpt_tos[0]}: code {mail.code}, link {mail.link}", flush=True)
        return "250 OK"


@asynccontextmanager
async def start_mail_sink() -> AsyncIterator[MailSink]:
    sink = MailSink()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", 0
    )
    sink.url = f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}"
    async with server:
        yield sink


@asynccontextmanager
async def start_mail_stand_in(settings: Settings) -> AsyncIterator[Sequence[APIRouter]]:
    async with start_mail_sink() as sink:
        settings.smtp_url = settings.smtp_url or sink.url
        router = create_control_router()

        @router.get("/mail")
        async def get_latest_mail(email: str) -> MagicMail:
            if email not in sink.latest_mail_by_recipient:
                raise NotFoundError(f"No mail was sent to email={email}")
            return sink.latest_mail_by_recipient[email]

        yield [router]
