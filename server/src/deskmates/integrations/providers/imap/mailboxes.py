"""Blocking operations on a logged-in IMAP session."""

import re
from datetime import timedelta
from typing import TYPE_CHECKING, Any

from deskmates.core.errors import NotFoundError
from deskmates.integrations.errors import ProviderRejectedError
from deskmates.integrations.tool_types import PAGE_SIZE, ResultPage
from deskmates.integrations.toolsets.mail import mime
from deskmates.integrations.toolsets.mail.types import MailQuery, MailSummary
from deskmates.integrations.transport import MAX_RESPONSE_BYTES

if TYPE_CHECKING:
    from imapclient import IMAPClient

SEEN_FLAG = b"\\Seen"
# A UID means something only together with its mailbox and that mailbox's UIDVALIDITY.
MESSAGE_ID_PATTERN = re.compile(
    r"(?P<prefix>(?P<mailbox>inbox|sent|drafts|archive):\d+):(?P<uid>[1-9]\d{0,9})"
)
# Without PEEK a fetch would mark the mail as read.
SUMMARY_ITEMS = ["FLAGS", "INTERNALDATE", "RFC822.SIZE", "BODY.PEEK[HEADER]"]

FetchedItems = dict[bytes, Any]


def _find_folder(imap: "IMAPClient", mailbox: str) -> str | None:
    """Find a folder by its RFC 6154 role, or else by its usual names."""
    return "INBOX" if mailbox == "inbox" else imap.find_special_folder(f"\\{mailbox.title()}".encode())


def _ensure_folder(imap: "IMAPClient", mailbox: str) -> str:
    if folder_name := _find_folder(imap, mailbox):
        return folder_name
    namespace_prefix = imap.namespace().personal[0][0] if imap.has_capability("NAMESPACE") else ""
    folder_name = f"{namespace_prefix}{mailbox.title()}"
    imap.create_folder(folder_name)
    return folder_name


def _select_mailbox(imap: "IMAPClient", mailbox: str, *, is_read_only: bool = True) -> str | None:
    """Return the prefix of the mailbox's message ids, or None if the account has no such mailbox."""
    if folder_name := _find_folder(imap, mailbox):
        return f"{mailbox}:{imap.select_folder(folder_name, readonly=is_read_only)[b'UIDVALIDITY']}"
    return None


def _locate_message(
    imap: "IMAPClient", message_id: str, *, is_read_only: bool = True
) -> tuple[int, FetchedItems]:
    match = MESSAGE_ID_PATTERN.fullmatch(message_id)
    if match and _select_mailbox(imap, match["mailbox"], is_read_only=is_read_only) == match["prefix"]:
        uid = int(match["uid"])
        if items := imap.fetch([uid], SUMMARY_ITEMS).get(uid):
            return uid, items
    raise NotFoundError(f"No mail has message_id={message_id!r}; search again")


def _read_provider_fields(message_id: str, items: FetchedItems) -> dict[str, Any]:
    is_unread = SEEN_FLAG not in items[b"FLAGS"]
    return {"id": message_id, "received_at": items[b"INTERNALDATE"], "is_unread": is_unread}


def _summarize_items(message_id: str, items: FetchedItems) -> MailSummary:
    message = mime.parse_message(items[b"BODY[HEADER]"])
    return mime.summarize_message(message, **_read_provider_fields(message_id, items))


def _build_criteria(query: MailQuery) -> list[object]:
    criteria: list[object] = ["UNDELETED", *(["UNSEEN"] if query.is_unread_only else [])]
    for key, text in (("TEXT", query.text), ("FROM", query.sender), ("SUBJECT", query.subject)):
        for word in text.split():
            criteria += [key, word]
    # IMAP compares whole days in an unspecified zone, so the range is widened here and narrowed afterwards.
    if query.since:
        criteria += ["SINCE", query.since.date() - timedelta(days=1)]
    if query.before:
        criteria += ["BEFORE", query.before.date() + timedelta(days=2)]
    return criteria


def search_messages(imap: "IMAPClient", query: MailQuery, below_uid: int) -> ResultPage[MailSummary]:
    id_prefix = _select_mailbox(imap, query.mailbox)
    if id_prefix is None:
        return ResultPage([])
    charset = None if (query.text + query.sender + query.subject).isascii() else "UTF-8"
    matching_uids = sorted(imap.search(_build_criteria(query), charset), reverse=True)
    uids = [uid for uid in matching_uids if not below_uid or uid < below_uid]
    while uids:
        page_uids, uids = uids[:PAGE_SIZE], uids[PAGE_SIZE:]
        items_by_uid = imap.fetch(page_uids, SUMMARY_ITEMS)
        summaries = [
            _summarize_items(f"{id_prefix}:{uid}", items_by_uid[uid])
            for uid in page_uids
            if uid in items_by_uid and query.includes_time(items_by_uid[uid][b"INTERNALDATE"])
        ]
        if summaries:
            return ResultPage(summaries, str(page_uids[-1]) if uids else None)
    return ResultPage([])


def fetch_summary(imap: "IMAPClient", message_id: str) -> MailSummary:
    return _summarize_items(message_id, _locate_message(imap, message_id)[1])


def fetch_raw_mail(imap: "IMAPClient", message_id: str) -> tuple[bytes, dict[str, Any]]:
    """Return the arguments of `mime.parse_mail`."""
    uid, items = _locate_message(imap, message_id)
    if items[b"RFC822.SIZE"] > MAX_RESPONSE_BYTES:
        raise ProviderRejectedError(f"message_id={message_id} exceeds {MAX_RESPONSE_BYTES} bytes")
    raw_message = imap.fetch([uid], ["BODY.PEEK[]"])[uid][b"BODY[]"]
    return raw_message, _read_provider_fields(message_id, items)


def append_draft(imap: "IMAPClient", content: bytes) -> None:
    imap.append(_ensure_folder(imap, "drafts"), content, [SEEN_FLAG, b"\\Draft"])


def append_sent_copy(imap: "IMAPClient", content: bytes) -> None:
    """Store a copy, unless the server has stored one itself on submission."""
    folder_name = _ensure_folder(imap, "sent")
    imap.select_folder(folder_name, readonly=True)
    if not imap.search(["HEADER", "Message-ID", str(mime.parse_message(content)["Message-ID"]).strip()]):
        imap.append(folder_name, content, [SEEN_FLAG])


def move_to_trash(imap: "IMAPClient", message_id: str) -> None:
    trash_folder_name = _ensure_folder(imap, "trash")
    uid, _ = _locate_message(imap, message_id, is_read_only=False)
    if imap.has_capability("MOVE"):
        imap.move([uid], trash_folder_name)
        return
    imap.copy([uid], trash_folder_name)
    imap.delete_messages([uid])
    # A bare EXPUNGE would also remove mail that another client has flagged.
    if imap.has_capability("UIDPLUS"):
        imap.uid_expunge([uid])
