from datetime import UTC, datetime

import pytest

from deskmates.integrations.toolsets.mail.mime import build_message, parse_mail
from deskmates.integrations.toolsets.mail.types import OutgoingMail

SENT_AT = datetime(2027, 1, 8, tzinfo=UTC)


def parse_raw_mail(content):
    return parse_mail(content, id="1", received_at=SENT_AT, is_unread=True)


@pytest.mark.parametrize(
    "subject", ["It’s €90, 你好", "=?utf-8?q?a=0ABcc:_b@example.com?=", "long " * 40 + "subject", ""]
)
def test_subject_and_body_survive_encoding(subject):
    fields = {"cc": [], "bcc": [], "attachments": [], "original": None}
    mail = OutgoingMail(to=["maya@example.com"], subject=subject, body="Grüße\n.\nŁódź", **fields)

    content = build_message(mail, "demo@example.com", SENT_AT)

    assert content.isascii()
    assert (parse_raw_mail(content).summary.subject, parse_raw_mail(content).text) == (subject, mail.body)


@pytest.mark.parametrize(
    ("label", "encoding", "text"),
    [
        ("gb2312", "gbk", "朱镕基"),
        ("iso-8859-1", "cp1252", "It’s €90"),
        ("windows-874", "cp874", "สวัสดี"),
        ("unknown-8bit", "utf-8", "é"),
    ],
)
def test_charset_label_is_read_as_mail_clients_read_it(label, encoding, text):
    content = f"Content-Type: text/plain; charset={label}\r\n\r\n".encode() + text.encode(encoding)

    assert parse_raw_mail(content).text == text


def test_body_split_around_an_inline_attachment_is_whole():
    content = (
        b"Content-Type: multipart/mixed; boundary=b\n\n--b\n\nBefore\n"
        b"--b\nContent-Type: image/png; name=a.png\nContent-Disposition: inline\n\nx\n--b\n\nAfter\n--b--\n"
    )

    mail = parse_raw_mail(content)

    assert (mail.text, [file.name for file in mail.attachments]) == ("Before\n\nAfter", ["a.png"])


@pytest.mark.parametrize(
    "sender", [b"<", b'"', b"a@", b"a@[", b":;", "Zoë <z@example.com>".encode(), b"\xff <z@example.com>"]
)
def test_malformed_sender_does_not_hide_the_mail(sender):
    mail = parse_raw_mail(b"From: " + sender + b"\r\nMessage-ID: <[broken\r\nSubject: Hi\r\n\r\nText")

    assert (mail.summary.subject, mail.text) == ("Hi", "Text")
    assert "\udcff" not in str(mail.summary.sender)


def test_html_with_too_many_tags_is_cut_with_a_notice():
    mail = parse_raw_mail(b"Content-Type: text/html\r\n\r\nA &amp; B" + b"<br>" * 10_000 + b"End")

    assert mail.text == "A & B\n[The rest is omitted]"
