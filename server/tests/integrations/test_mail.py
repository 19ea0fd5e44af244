import base64
import io
import random

import docx
import pytest
from PIL import Image

from deskmates.attachments.formats import DOCX
from dev.providers.sample_calls import ATTACHMENT_ID, MAIL
from tests.integrations.mail_builders import build_raw_mail
from tests.integrations.workspace import Workspace, read_fields, read_result


@pytest.fixture(params=["gmail", "outlook_mail"])
async def mailbox(request, workspace):
    await workspace.connect(request.param)


async def search_subjects(workspace, **filters):
    return [mail["subject"] for mail in (await workspace.get_result("search_mail", **filters))["items"]]


async def test_search_filters(workspace, mailbox):
    assert await search_subjects(workspace, unread_only=True) == ["Logo drafts", "Invoice 1042"]
    assert await search_subjects(workspace, sender="leo@example.com") == ["Lunch tomorrow"]
    assert await search_subjects(workspace, text="noodle", unread_only=True) == []


async def test_mail_is_read_with_its_attachment(workspace, mailbox):
    mail = await workspace.get_result("read_mail", message_id="mail2")
    attachment = await workspace.get_result("read_mail_attachment", message_id="mail2", index=0)

    assert mail["text"] == "Your invoice is attached. Please pay within 30 days."
    assert mail["attachments"][0]["name"] == "invoice.csv"
    assert "Posters,120" in attachment["text"]


async def test_draft_is_saved_and_not_sent(workspace, mailbox):
    read_result(await workspace.call_tool("draft_mail", **MAIL))

    assert await search_subjects(workspace, mailbox="drafts") == ["Drafts"]
    assert await search_subjects(workspace, mailbox="sent") == []


async def test_trashed_mail_leaves_the_inbox(workspace, mailbox):
    approval = await workspace.request_approval("trash_mail", message_id="mail1")
    await workspace.approve(approval)

    assert read_fields(approval)["subject"] == "Lunch tomorrow"
    assert await search_subjects(workspace) == ["Logo drafts", "Invoice 1042"]


async def test_document_attachment_is_extracted_and_saved(workspace, user, gmail):
    document, content = docx.Document(), io.BytesIO()
    document.add_paragraph("Pay within 90 days")
    document.save(content)
    reference = gmail.add_message(
        build_raw_mail(attachment=("terms.docx", DOCX, content.getvalue())), ["INBOX"]
    )

    result = await workspace.get_result("read_mail_attachment", message_id=reference["id"], index=0)

    assert "Pay within 90 days" in result["text"]
    assert (await user.get(f"/attachments/{result['attachment_id']}")).content == content.getvalue()


async def test_approval_shows_exactly_what_is_sent(workspace, gmail):
    content = await workspace.upload_image()
    arguments = MAIL | {"to": ["Maya <other@example.org>"], "bcc": ["leo@example.com"]}

    approval = await workspace.request_approval("send_mail", **arguments, attachment_ids=[ATTACHMENT_ID])
    await workspace.approve(approval)

    assert read_fields(approval) == {
        "account": "demo@example.com (Gmail)",
        "to": ["other@example.org"],
        "bcc": ["leo@example.com"],
        "subject": "Drafts",
        "body": "Here they are.",
        "attachments": ["logo.png"],
    }
    [message] = gmail.sent_messages
    assert (message["To"], message["Bcc"]) == ("other@example.org", "leo@example.com")
    assert [(part.get_filename(), part.get_content()) for part in message.iter_attachments()] == [
        ("logo.png", content)
    ]


async def test_reply_goes_to_reply_to_and_joins_the_thread(workspace, gmail):
    message_id = f"<{'a' * 90}@example.com>"
    headers = {"Reply-To": "desk@example.org", "Cc": "leo@example.com", "Message-ID": message_id}
    original = gmail.add_message(build_raw_mail(headers=headers), ["INBOX"])

    approval = await workspace.request_approval(
        "send_mail", reply_to_message_id=original["id"], reply_all=True, body="Yes"
    )
    await workspace.approve(approval)

    [message] = gmail.sent_messages
    assert (read_fields(approval)["to"], read_fields(approval)["cc"]) == (
        ["desk@example.org"],
        ["leo@example.com"],
    )
    assert (message["To"], message["Cc"], message["Subject"]) == (
        "desk@example.org",
        "leo@example.com",
        "Re: Hello",
    )
    assert message["In-Reply-To"] == message_id
    assert workspace.list_requests("POST", "/send")[0].body == {"threadId": original["threadId"]}


async def test_recipient_removed_on_the_approval_card_gets_nothing(workspace, gmail):
    original = gmail.add_message(build_raw_mail(headers={"Cc": "leo@example.com"}), ["INBOX"])
    approval = await workspace.request_approval(
        "send_mail", reply_to_message_id=original["id"], reply_all=True, body="Yes"
    )

    await workspace.approve(approval, cc=[])

    assert gmail.sent_messages[0]["Cc"] is None


@pytest.mark.parametrize(
    "changes",
    [
        {"subject": "Hi\r\nBcc: other@example.org"},
        {"to": ["maya@example.com\nBcc: other@example.org"]},
        {"to": ["maya@example.com, other@example.org"]},
        {"to": []},
    ],
)
async def test_invalid_header_is_refused(workspace, gmail, changes):
    assert await workspace.get_error_code("send_mail", **MAIL | changes) == "invalid_tool_arguments"


async def test_attachment_of_another_user_is_refused(workspace, fakes, other_user, gmail):
    await Workspace(fakes, other_user, None).upload_image()

    assert await workspace.get_error_code("send_mail", **MAIL, attachment_ids=[ATTACHMENT_ID]) == "not_found"


async def test_outlook_sends_a_large_attachment_through_an_upload_session(workspace, fakes):
    await workspace.connect("outlook_mail")
    content = await workspace.upload_image(
        Image.frombytes("RGB", (1_100, 1_100), random.Random(0).randbytes(3_630_000))
    )

    await workspace.get_result("send_mail", **MAIL, attachment_ids=[ATTACHMENT_ID])

    message = fakes.apis["outlook_mail"].items["mail4"]
    assert len(workspace.list_requests("PUT")) == 2
    assert message["parentFolderId"] == "sentitems"
    assert base64.b64decode(message["attachments"][0]["contentBytes"]) == content
