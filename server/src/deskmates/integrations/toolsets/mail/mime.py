"""Reading and writing of MIME messages. Call these in a thread, since a message can be large."""

import email.policy
import re
from collections.abc import Iterator
from datetime import datetime
from email.header import Header
from email.message import EmailMessage, MIMEPart
from email.utils import format_datetime, make_msgid
from itertools import chain
from typing import Any

from deskmates.integrations.files import FileContent
from deskmates.integrations.markup import OMISSION_NOTICE, extract_html_text
from deskmates.integrations.toolsets.mail.types import Contact, Mail, MailSummary, OutgoingMail

MAX_REFERENCE_COUNT = 20
MAX_BODY_PART_COUNT = 12
MESSAGE_ID_PATTERN = re.compile(r"<[!-;=?-~]{1,900}>")
# Refolding would turn a long Message-ID into encoded words, which breaks threading.
OUTGOING_POLICY = email.policy.SMTP.clone(cte_type="7bit", refold_source="none")


def parse_message(raw_message: bytes) -> EmailMessage:
    return email.message_from_bytes(raw_message, policy=email.policy.default)


def _decode_raw_utf8(text: str) -> str:
    """The parser leaves unencoded UTF-8 in an address header as surrogate escapes."""
    return text.encode(errors="surrogateescape").decode(errors="replace")


def _list_contacts(message: EmailMessage, header_name: str) -> list[Contact]:
    try:
        headers = message.get_all(header_name, [])
    # The header parser raises these for some malformed addresses, and one mail must not fail a search.
    except (ValueError, IndexError, AttributeError, TypeError):
        return []
    return [
        Contact(_decode_raw_utf8(address.display_name), _decode_raw_utf8(address.addr_spec))
        for header in headers
        for address in header.addresses
    ]


def summarize_message(message: EmailMessage, **provider_fields: Any) -> MailSummary:
    """`provider_fields` are the fields of `MailSummary` that no header holds."""
    raw_headers = {name.lower(): value for name, value in message.raw_items()}
    thread_headers = f"{raw_headers.get('references', '')} {raw_headers.get('message-id', '')}"
    return MailSummary(
        subject=" ".join(str(message.get("Subject", "")).split()),
        sender=next(iter(_list_contacts(message, "From")), Contact("", "")),
        to=_list_contacts(message, "To"),
        cc=_list_contacts(message, "Cc"),
        reply_to=_list_contacts(message, "Reply-To"),
        references=MESSAGE_ID_PATTERN.findall(thread_headers)[-MAX_REFERENCE_COUNT:],
        **provider_fields,
    )


def _read_part(part: MIMEPart) -> FileContent:
    content = part.get_payload(decode=True)
    if not isinstance(content, bytes):
        content = b"".join(attached_message.as_bytes() for attached_message in part.iter_parts())
    name = part.get_filename() or "attachment"
    return FileContent(name, part.get_content_type(), content, part.get_content_charset("utf-8"))


def _iterate_leaf_parts(part: MIMEPart) -> Iterator[MIMEPart]:
    if part.get_content_maintype() == "multipart":
        for child in part.iter_parts():
            yield from _iterate_leaf_parts(child)
    else:
        yield part


def _is_body_part(part: MIMEPart) -> bool:
    is_text = part.get_content_type() in ("text/plain", "text/html")
    return is_text and not part.is_attachment() and not part.get_filename()


def _list_body_parts(part: MIMEPart) -> list[FileContent]:
    if part.get_content_maintype() != "multipart":
        return [body] if _is_body_part(part) and (body := _read_part(part)).content.strip() else []
    groups = filter(None, map(_list_body_parts, part.iter_parts()))
    # Apple Mail splits the body into several parts around inline attachments.
    return next(groups, []) if part.get_content_subtype() == "alternative" else list(chain(*groups))


def _extract_text(message: EmailMessage) -> str:
    parts = _list_body_parts(message)
    texts = [
        extract_html_text(part.decode_text()) if part.mime == "text/html" else part.decode_text().strip()
        for part in parts[:MAX_BODY_PART_COUNT]
    ]
    if len(parts) > MAX_BODY_PART_COUNT:
        texts.append(OMISSION_NOTICE)
    return "\n\n".join(texts).replace("\r\n", "\n")


def parse_mail(raw_message: bytes, **provider_fields: Any) -> Mail:
    message = parse_message(raw_message)
    attachments = [_read_part(part) for part in _iterate_leaf_parts(message) if not _is_body_part(part)]
    return Mail(summarize_message(message, **provider_fields), _extract_text(message), attachments)


def build_message(mail: OutgoingMail, sender_address: str, sent_at: datetime) -> bytes:
    message = EmailMessage(policy=OUTGOING_POLICY)
    message["From"] = sender_address
    for header_name, addresses in (("To", mail.to), ("Cc", mail.cc), ("Bcc", mail.bcc)):
        if addresses:
            message[header_name] = ", ".join(addresses)
    # Assignment would decode an encoded word in the user's text, so the header is encoded here.
    charset = "us-ascii" if mail.subject.isascii() and "=?" not in mail.subject else "utf-8"
    message.set_raw("Subject", Header(mail.subject, charset, header_name="Subject").encode())
    message["Date"] = format_datetime(sent_at)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    if mail.original and mail.original.references:
        message.set_raw("In-Reply-To", mail.original.references[-1])
        message.set_raw("References", "\n ".join(mail.original.references))
    message.set_content(mail.body)
    for file in mail.attachments:
        maintype, _, subtype = file.mime.partition("/")
        message.add_attachment(file.content, maintype=maintype, subtype=subtype, filename=file.name)
    return message.as_bytes()
