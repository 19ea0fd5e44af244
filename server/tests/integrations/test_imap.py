import json
import os
import unicodedata
from datetime import UTC, datetime
from pathlib import Path

import pytest
import trustme

from deskmates.integrations.providers.imap import sessions, smtp
from dev.model_server import call_tool
from dev.providers.sample_calls import ATTACHMENT_ID, MAIL
from tests.integrations.mail_builders import build_raw_mail
from tests.integrations.mail_servers import DOVECOT_PATH, PASSWORD, USERNAME, start_dovecot, start_smtp_server
from tests.support.assertions import assert_error
from tests.support.waiting import TIMEOUT_SECONDS

SAMPLES_DIRECTORY = os.environ.get("SAMPLES_DIRECTORY")

pytestmark = [
    pytest.mark.skipif(DOVECOT_PATH is None, reason="Dovecot (dovecot-imapd) is not installed"),
    pytest.mark.filterwarnings("ignore:Session.login_data is deprecated"),
]


@pytest.fixture(scope="module")
def authority():
    return trustme.CA()


@pytest.fixture(scope="module")
def certificate(authority):
    return authority.issue_cert("localhost")


@pytest.fixture
async def dovecot(authority, certificate):
    async with start_dovecot(authority, certificate) as dovecot:
        yield dovecot


@pytest.fixture
async def smtp_server(certificate):
    async with start_smtp_server(certificate) as smtp_server:
        yield smtp_server


@pytest.fixture
def submit_form(workspace, settings, tmp_path, monkeypatch, authority, dovecot, smtp_server):
    for module in (sessions, smtp):
        monkeypatch.setattr(module, "CONNECT_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    settings.private_host_allowlist = ["localhost", "127.0.0.1"]
    settings.mail_ca_file = tmp_path / "authority.pem"
    authority.cert_pem.write_to_path(settings.mail_ca_file)
    values = {
        "email": USERNAME,
        "password": PASSWORD,
        "imap_host": "localhost",
        "imap_port": str(dovecot.tls_port),
        "smtp_host": "localhost",
        "smtp_port": str(smtp_server.port),
    }
    return lambda **changes: workspace.user.post(
        "/integrations/imap/credentials", {"values": values | changes}
    )


@pytest.fixture
async def account(submit_form):
    response = await submit_form()
    assert response.is_success, response.text
    return response.json()


async def search_mails(workspace, **filters):
    return (await workspace.get_result("search_mail", **filters))["items"]


@pytest.mark.parametrize(
    ("changes", "expected_status", "expected_code"),
    [
        ({"password": "mistyped"}, 422, "credentials_rejected"),
        ({"imap_port": "70000"}, 422, "invalid_input"),
        # The certificate names only localhost.
        ({"imap_host": "127.0.0.1"}, 502, "mail_tls_failed"),
        ({"smtp_host": "127.0.0.1"}, 502, "mail_tls_failed"),
    ],
)
async def test_form_checks_the_servers(submit_form, changes, expected_status, expected_code):
    assert_error(await submit_form(**changes), expected_status, expected_code)


@pytest.mark.parametrize("field_name", ["imap_host", "smtp_host"])
async def test_private_host_is_refused_unless_allowlisted(submit_form, settings, field_name):
    settings.private_host_allowlist = ["localhost"]

    assert_error(await submit_form(**{field_name: "127.0.0.1"}), 422, "private_host")


async def test_host_is_checked_at_every_connection(workspace, settings, account):
    settings.private_host_allowlist = []

    assert await workspace.get_error_code("search_mail") == "private_host"


async def test_smtp_without_tls_is_refused(submit_form, certificate):
    async with start_smtp_server(certificate, security="none") as plain_server:
        assert_error(await submit_form(smtp_port=str(plain_server.port)), 502, "mail_tls_failed")


async def test_imap_starttls_and_smtp_implicit_tls(workspace, submit_form, monkeypatch, dovecot, certificate):
    async with start_smtp_server(certificate, security="tls") as tls_server:
        monkeypatch.setattr(sessions, "STARTTLS_PORT", dovecot.starttls_port)
        monkeypatch.setattr(smtp, "IMPLICIT_TLS_PORT", tls_server.port)
        await submit_form(imap_port=str(dovecot.starttls_port), smtp_port=str(tls_server.port))

        assert (await workspace.get_result("send_mail", **MAIL))["warnings"] == []
        assert len(tls_server.envelopes) == 1


async def test_empty_and_missing_mailboxes_are_empty_lists(workspace, account):
    assert await search_mails(workspace) == await search_mails(workspace, mailbox="archive") == []


async def test_paging_is_stable_while_mail_arrives(workspace, dovecot, account):
    dovecot.add_mails(*(build_raw_mail(headers={"Subject": str(index)}) for index in range(23)))

    first_page = await workspace.get_result("search_mail")
    dovecot.add_mails(build_raw_mail())
    mails = first_page["items"] + await search_mails(workspace, cursor=first_page["next_cursor"])

    assert [mail["subject"] for mail in mails] == [str(index) for index in reversed(range(23))]


async def test_search_terms_stay_text(workspace, dovecot, account):
    dovecot.add_mails(build_raw_mail("Grüße aus Köln"), build_raw_mail('Say "hi" (OR ALL) 50%* {3}'))

    assert len(await search_mails(workspace, text="köln grüße")) == 1
    assert len(await search_mails(workspace, text='"hi" (OR ALL) 50%* {3}')) == 1


async def test_search_by_time_is_exact(workspace, dovecot, account):
    for hour in (8, 10):
        dovecot.add_mails(build_raw_mail(), received_at=datetime(2026, 1, 8, hour, tzinfo=UTC))

    mails = await search_mails(workspace, since="2026-01-08T09:00", before="2026-01-08T11:00")

    assert [mail["received"] for mail in mails] == ["Thursday 2026-01-08T10:00"]


async def test_fault_24_reading_leaves_mail_unread(workspace, dovecot, account):
    dovecot.add_mails(*(build_raw_mail(f"Text {index}") for index in range(3)))

    mails = await search_mails(workspace, unread_only=True)
    texts = [(await workspace.get_result("read_mail", message_id=mail["id"]))["text"] for mail in mails]

    assert texts == ["Text 2", "Text 1", "Text 0"]
    assert dovecot.count_mails("INBOX", "UNSEEN") == 3


async def test_reply_is_threaded_hides_bcc_and_is_saved_in_sent(workspace, dovecot, smtp_server, account):
    await workspace.upload_image()
    dovecot.add_mails(build_raw_mail(headers={"Message-ID": "<first@example.com>"}))
    [mail] = await search_mails(workspace)
    arguments = {"body": "Yes", "bcc": ["leo@example.com"], "attachment_ids": [ATTACHMENT_ID]}

    await workspace.get_result("send_mail", reply_to_message_id=mail["id"], **arguments)

    [envelope] = smtp_server.envelopes
    assert envelope.rcpt_tos == ["maya@example.com", "leo@example.com"]
    assert b"In-Reply-To: <first@example.com>" in envelope.content
    assert b"leo@example.com" not in envelope.content
    [copy] = await search_mails(workspace, mailbox="sent")
    assert (await workspace.get_result("read_mail", message_id=copy["id"]))["attachments"][0][
        "name"
    ] == "logo.png"


async def test_draft_is_stored_and_not_sent(workspace, dovecot, smtp_server, account):
    await workspace.get_result("draft_mail", **MAIL)

    assert (dovecot.count_mails("Drafts", "DRAFT"), smtp_server.envelopes) == (1, [])


async def test_trash_moves_one_mail(workspace, dovecot, account):
    dovecot.add_mails(build_raw_mail(), build_raw_mail())
    message_id = (await search_mails(workspace))[0]["id"]

    await workspace.get_result("trash_mail", message_id=message_id)

    assert (dovecot.count_mails("INBOX"), dovecot.count_mails("Trash")) == (1, 1)
    assert await workspace.get_error_code("read_mail", message_id=message_id) == "not_found"


async def test_id_with_a_stale_uid_validity_is_refused(workspace, dovecot, account):
    dovecot.add_mails(build_raw_mail())

    assert await workspace.get_error_code("trash_mail", message_id="inbox:1:1") == "not_found"


async def test_refused_recipient_is_reported(workspace, smtp_server, account):
    smtp_server.refused_recipients.add("gone@example.com")

    result = await workspace.get_result("send_mail", **MAIL, cc=["gone@example.com"])

    assert result["warnings"] == ["Not sent to gone@example.com: refused with code 550"]
    assert (
        await workspace.get_error_code("send_mail", **MAIL | {"to": ["gone@example.com"]})
        == "provider_rejected"
    )


@pytest.mark.parametrize(
    ("reply", "expected_code"),
    [("451 Too many messages", "provider_rate_limited"), ("554 Spam", "provider_rejected")],
)
async def test_refused_mail_is_not_retried(workspace, smtp_server, account, reply, expected_code):
    smtp_server.data_reply = reply

    assert await workspace.get_error_code("send_mail", **MAIL) == expected_code
    assert len(smtp_server.envelopes) == 1


async def test_expired_password_asks_to_reconnect(workspace, smtp_server, account):
    smtp_server.password = "changed"

    assert await workspace.get_error_code("send_mail", **MAIL) == "reconnect_required"
    assert (await workspace.get_integration("imap"))["state"] == "error"


async def test_fault_23_hanging_smtp_server_gets_the_mail_once(
    workspace, model, socket, monkeypatch, smtp_server, account
):
    monkeypatch.setattr(smtp, "DATA_TIMEOUT_SECONDS", 3)
    smtp_server.data_reply = None
    await workspace.update_agent(requiresConfirmation=False)
    model.queue_replies(call_tool("send_mail", **MAIL), call_tool("send_mail", **MAIL))

    await socket.run_turn(workspace.agent)

    first_call, second_call = [
        item for item in await workspace.user.list_messages(workspace.agent) if item["toolCall"]
    ]
    assert first_call["error"]["code"] == "outcome_unknown"
    assert "may have been sent" in first_call["error"]["message"]
    assert second_call["toolCall"]["status"] == "approval_pending"
    assert len(smtp_server.envelopes) == 1


@pytest.mark.skipif(not SAMPLES_DIRECTORY, reason="SAMPLES_DIRECTORY is not set")
async def test_sample_mails_are_decoded(workspace, dovecot, account):
    manifest = json.loads((Path(SAMPLES_DIRECTORY) / "manifest.json").read_text())
    samples = [sample for sample in manifest if sample["file"].endswith(".eml")]
    dovecot.add_mails(*((Path(SAMPLES_DIRECTORY) / sample["file"]).read_bytes() for sample in samples))

    for sample, summary in zip(reversed(samples), await search_mails(workspace), strict=True):
        mail = await workspace.get_result("read_mail", message_id=summary["id"])
        text = " ".join(unicodedata.normalize("NFKC", " ".join(map(str, mail.values()))).split())
        assert [expected for expected in sample["expected_text"] if expected not in text] == [], sample[
            "file"
        ]
