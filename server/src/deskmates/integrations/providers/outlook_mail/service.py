import base64
from dataclasses import dataclass
from datetime import UTC, datetime

from deskmates.integrations.connection import Connection
from deskmates.integrations.errors import ProviderRejectedError
from deskmates.integrations.escaping import quote_string, quote_words
from deskmates.integrations.files import FileContent
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.providers.microsoft import USER_URL, fetch_page
from deskmates.integrations.tool_types import PAGE_SIZE, ResultPage
from deskmates.integrations.toolsets.mail.types import (
    Contact,
    Mail,
    MailQuery,
    MailService,
    MailSummary,
    OutgoingMail,
)
from deskmates.integrations.transport import encode_segment

SUMMARY_FIELDS = "id,subject,from,toRecipients,ccRecipients,replyTo,receivedDateTime,isRead,bodyPreview"
MAILBOX_IDS = {"inbox": "inbox", "sent": "sentitems", "drafts": "drafts", "archive": "archive"}
UPLOAD_URL_PREFIXES = ("https://outlook.office.com/", "https://outlook.office365.com/")
# Graph takes a file of this size or more only through an upload session, and a smaller one only without.
UPLOAD_SESSION_MIN_BYTES = 3 * 1024 * 1024
UPLOAD_CHUNK_BYTES = 2 * 1024 * 1024
# In base64 and with the text, this stays below Graph's limit of 4 MB a request.
MAX_INLINE_ATTACHMENT_BYTES = 2 * 1024 * 1024
EARLIEST_TIME = datetime(1900, 1, 1, tzinfo=UTC)


def _parse_contact(recipient: JsonObject | None) -> Contact:
    email_address = (recipient or {}).get("emailAddress") or {}
    return Contact(email_address.get("name") or "", email_address.get("address") or "")


def _parse_summary(item: JsonObject) -> MailSummary:
    to, cc, reply_to = (
        [_parse_contact(recipient) for recipient in item.get(name) or []]
        for name in ("toRecipients", "ccRecipients", "replyTo")
    )
    return MailSummary(
        id=item["id"],
        subject=item.get("subject") or "",
        sender=_parse_contact(item.get("from")),
        to=to,
        cc=cc,
        reply_to=reply_to,
        received_at=datetime.fromisoformat(item["receivedDateTime"]),
        is_unread=not item.get("isRead"),
        snippet=item.get("bodyPreview") or "",
    )


def _build_search(query: MailQuery) -> dict[str, str]:
    """Graph cannot combine `$search` with `$filter`, so the caller filters the results of a search."""
    terms = (
        quote_words(query.text) + quote_words(query.sender, "from:") + quote_words(query.subject, "subject:")
    )
    if terms:
        return {"$search": quote_string(" AND ".join(terms))}
    # The field of `$orderby` must lead the filter.
    conditions = [f"receivedDateTime ge {query.since or EARLIEST_TIME:%FT%TZ}"]
    if query.before:
        conditions.append(f"receivedDateTime lt {query.before:%FT%TZ}")
    if query.is_unread_only:
        conditions.append("isRead eq false")
    return {"$filter": " and ".join(conditions), "$orderby": "receivedDateTime desc"}


def _serialize_attachment(file: FileContent) -> JsonObject:
    return {
        "@odata.type": "#microsoft.graph.fileAttachment",
        "name": file.name,
        "contentType": file.mime,
        "contentBytes": base64.b64encode(file.content).decode(),
    }


def _fits_one_request(mail: OutgoingMail) -> bool:
    return sum(len(file.content) for file in mail.attachments) <= MAX_INLINE_ATTACHMENT_BYTES


def _serialize_mail(mail: OutgoingMail) -> JsonObject:
    message: JsonObject = {"subject": mail.subject, "body": {"contentType": "text", "content": mail.body}}
    for name, addresses in (("to", mail.to), ("cc", mail.cc), ("bcc", mail.bcc)):
        message[f"{name}Recipients"] = [{"emailAddress": {"address": address}} for address in addresses]
    if mail.attachments and _fits_one_request(mail):
        message["attachments"] = [_serialize_attachment(file) for file in mail.attachments]
    return message


def _build_message_url(message_id: str) -> str:
    return f"{USER_URL}/messages/{encode_segment(message_id)}"


@dataclass(frozen=True)
class OutlookMailService(MailService):
    connection: Connection

    async def search_mail(self, query: MailQuery, cursor: str) -> ResultPage[MailSummary]:
        url = f"{USER_URL}/mailFolders/{MAILBOX_IDS[query.mailbox]}/messages"
        parameters = {"$select": SUMMARY_FIELDS, "$top": PAGE_SIZE, **_build_search(query)}
        page = await fetch_page(self.connection, url, parameters, cursor)
        summaries = [
            summary
            for summary in map(_parse_summary, page.items)
            if query.includes_time(summary.received_at) and (summary.is_unread or not query.is_unread_only)
        ]
        return ResultPage(summaries, page.next_cursor)

    async def get_summary(self, message_id: str) -> MailSummary:
        url = _build_message_url(message_id)
        return _parse_summary(await self.connection.get_json(url, query={"$select": SUMMARY_FIELDS}))

    async def get_mail(self, message_id: str) -> Mail:
        query = {"$select": f"{SUMMARY_FIELDS},body", "$expand": "attachments"}
        item = await self.connection.get_json(_build_message_url(message_id), query=query)
        attachments = [
            FileContent(
                attachment.get("name") or "attachment",
                attachment.get("contentType") or "application/octet-stream",
                # An attached Outlook item or cloud link has no bytes.
                base64.b64decode(attachment.get("contentBytes") or ""),
            )
            for attachment in item.get("attachments", [])
        ]
        return Mail(_parse_summary(item), item["body"].get("content") or "", attachments)

    async def save_draft(self, mail: OutgoingMail) -> None:
        await self._create_draft(mail)

    async def send_mail(self, mail: OutgoingMail) -> list[str]:
        if _fits_one_request(mail):
            url = f"{_build_message_url(mail.original.id)}/reply" if mail.original else f"{USER_URL}/sendMail"
            await self.connection.post_json(url, json={"message": _serialize_mail(mail)})
        else:
            await self.connection.post_json(f"{await self._create_draft(mail)}/send")
        return []

    async def trash_mail(self, message_id: str) -> None:
        url = f"{_build_message_url(message_id)}/move"
        await self.connection.post_json(url, json={"destinationId": "deleteditems"}, kind="idempotent_write")

    async def _create_draft(self, mail: OutgoingMail) -> str:
        """Return the URL of a new draft that holds all attachments."""
        message = _serialize_mail(mail)
        if mail.original:
            url = f"{_build_message_url(mail.original.id)}/createReply"
            draft = await self.connection.post_json(url, json={"message": message})
        else:
            draft = await self.connection.post_json(f"{USER_URL}/messages", json=message)
        draft_url = _build_message_url(draft["id"])
        if not _fits_one_request(mail):
            for file in mail.attachments:
                await self._attach_file(f"{draft_url}/attachments", file)
        return draft_url

    async def _attach_file(self, attachments_url: str, file: FileContent) -> None:
        size_bytes = len(file.content)
        if size_bytes < UPLOAD_SESSION_MIN_BYTES:
            await self.connection.post_json(attachments_url, json=_serialize_attachment(file))
            return
        body = {"AttachmentItem": {"attachmentType": "file", "name": file.name, "size": size_bytes}}
        session = await self.connection.post_json(f"{attachments_url}/createUploadSession", json=body)
        if not session["uploadUrl"].startswith(UPLOAD_URL_PREFIXES):
            raise ProviderRejectedError(f"uploadUrl does not start with one of {UPLOAD_URL_PREFIXES}")
        for offset in range(0, size_bytes, UPLOAD_CHUNK_BYTES):
            chunk = file.content[offset : offset + UPLOAD_CHUNK_BYTES]
            headers = {
                "Content-Type": "application/octet-stream",
                "Content-Range": f"bytes {offset}-{offset + len(chunk) - 1}/{size_bytes}",
            }
            await self.connection.send_anonymous_request(
                "PUT", session["uploadUrl"], data=chunk, headers=headers
            )
