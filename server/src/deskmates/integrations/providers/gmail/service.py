import asyncio
import base64
import html
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partial

import orjson

from deskmates.integrations.connection import Connection
from deskmates.integrations.escaping import quote_words
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.providers.google import upload_media
from deskmates.integrations.tool_types import PAGE_SIZE, ResultPage
from deskmates.integrations.toolsets.mail import mime
from deskmates.integrations.toolsets.mail.offloading import encode_mail, run_mime_function
from deskmates.integrations.toolsets.mail.types import Mail, MailQuery, MailService, MailSummary, OutgoingMail
from deskmates.integrations.transport import encode_segment

MESSAGES_URL = "https://gmail.googleapis.com/gmail/v1/users/me/messages"
UPLOAD_URL = "https://gmail.googleapis.com/upload/gmail/v1/users/me"
SUMMARY_HEADERS = ["From", "To", "Cc", "Reply-To", "Subject", "Message-ID", "References"]
MAILBOX_TERMS = {
    "inbox": "in:inbox",
    "sent": "in:sent",
    "drafts": "in:drafts",
    "archive": "-in:inbox -in:drafts",
}
MAX_CONCURRENT_REQUEST_COUNT = 10


def _build_search(query: MailQuery) -> str:
    terms = [
        MAILBOX_TERMS[query.mailbox],
        *quote_words(query.text),
        *quote_words(query.sender, "from:"),
        *quote_words(query.subject, "subject:"),
    ]
    if query.is_unread_only:
        terms.append("is:unread")
    # A date would be read in Pacific time, unlike a POSIX timestamp.
    for operator, instant in (("after", query.since), ("before", query.before)):
        if instant:
            terms.append(f"{operator}:{instant.timestamp():.0f}")
    return " ".join(terms)


def _read_provider_fields(item: JsonObject) -> JsonObject:
    return {
        "id": item["id"],
        "thread_id": item["threadId"],
        "received_at": datetime.fromtimestamp(int(item["internalDate"]) / 1_000, UTC),
        "is_unread": "UNREAD" in item.get("labelIds", []),
        "snippet": html.unescape(item.get("snippet", "")),
    }


def _describe_thread(mail: OutgoingMail) -> JsonObject:
    return {"threadId": mail.original.thread_id} if mail.original else {}


def _build_message_url(message_id: str) -> str:
    return f"{MESSAGES_URL}/{encode_segment(message_id)}"


def _parse_raw_response(body: bytes) -> Mail:
    item = orjson.loads(body)
    return mime.parse_mail(base64.urlsafe_b64decode(item["raw"] + "=="), **_read_provider_fields(item))


@dataclass(frozen=True)
class GmailService(MailService):
    connection: Connection

    async def search_mail(self, query: MailQuery, cursor: str) -> ResultPage[MailSummary]:
        parameters = {"q": _build_search(query), "maxResults": PAGE_SIZE, "pageToken": cursor or None}
        reply = await self.connection.get_json(MESSAGES_URL, query=parameters)
        semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUEST_COUNT)

        async def fetch_summary(item: JsonObject) -> MailSummary:
            async with semaphore:
                return await self.get_summary(item["id"])

        summaries = await asyncio.gather(*map(fetch_summary, reply.get("messages", [])))
        return ResultPage(summaries, reply.get("nextPageToken"))

    async def get_summary(self, message_id: str) -> MailSummary:
        query = {"format": "metadata", "metadataHeaders": SUMMARY_HEADERS}
        item = await self.connection.get_json(_build_message_url(message_id), query=query)
        header_lines = [
            f"{header['name']}: {' '.join(header['value'].split())}\r\n"
            for header in item["payload"].get("headers", [])
        ]
        message = mime.parse_message("".join(header_lines).encode())
        return await asyncio.to_thread(mime.summarize_message, message, **_read_provider_fields(item))

    async def get_mail(self, message_id: str) -> Mail:
        url = _build_message_url(message_id)
        body = (await self.connection.send_request("GET", url, query={"format": "raw"})).body
        return await run_mime_function(self.connection, partial(_parse_raw_response, body), len(body))

    async def save_draft(self, mail: OutgoingMail) -> None:
        await self._upload_mail("drafts", {"message": _describe_thread(mail)}, mail)

    async def send_mail(self, mail: OutgoingMail) -> list[str]:
        await self._upload_mail("messages/send", _describe_thread(mail), mail)
        return []

    async def trash_mail(self, message_id: str) -> None:
        await self.connection.post_json(f"{_build_message_url(message_id)}/trash", kind="idempotent_write")

    async def _upload_mail(self, path: str, metadata: JsonObject, mail: OutgoingMail) -> None:
        content = await encode_mail(self.connection, mail)
        await upload_media(self.connection, f"{UPLOAD_URL}/{path}", metadata, "message/rfc822", content)
