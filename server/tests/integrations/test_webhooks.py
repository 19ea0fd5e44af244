import json

import pytest
from limits import RateLimitItemPerMinute

from deskmates.integrations import webhooks
from dev.providers.sample_calls import CHAT_ID
from dev.providers.slack import TEAM_ID, USER_ID
from tests.integrations.workspace import read_fields, sign_body
from tests.support.assertions import assert_error

SIGNED_PAYLOADS = {
    "github": (
        "X-Hub-Signature-256",
        {
            "action": "opened",
            "issue": {"id": 1, "number": 5, "title": "Typo", "updated_at": "2027-01-08T12:00:00Z"},
            "repository": {"full_name": "demo/site"},
            "sender": {"login": "leo"},
        },
        "demo/site#5 Typo\nopened",
    ),
    "jira": (
        "X-Hub-Signature",
        {
            "webhookEvent": "comment_created",
            "timestamp": 1,
            "issue": {"key": "OPS-1", "fields": {"summary": "Renew"}},
            "comment": {"author": {"displayName": "Leo"}, "body": "Done?"},
        },
        "OPS-1 Renew\nDone?",
    ),
}


async def connect_with_updates(workspace, provider):
    account = await workspace.connect(provider)
    response = await workspace.user.patch(
        f"/integrations/accounts/{account['id']}", {"updateAgentId": workspace.agent["id"]}
    )
    assert response.is_success, response.text
    return account


async def list_update_texts(workspace):
    messages = await workspace.user.list_messages(workspace.agent)
    return [
        card["text"] for message in messages for card in message["cards"] if card["kind"] == "webhook_event"
    ]


async def deliver_telegram_update(workspace, account, update_id=1, secret=None, body=None):
    registration = workspace.list_requests("POST", "/setWebhook")[0].body
    assert registration["url"].endswith(f"/webhooks/telegram/{account['id']}")
    chat = {"id": int(CHAT_ID), "type": "private", "first_name": "Leo"}
    message = {"message_id": update_id, "date": 1_799_409_600, "chat": chat, "text": f"Hi {update_id}"}
    body = body or json.dumps({"update_id": update_id, "message": message}).encode()
    return await workspace.deliver_webhook(
        account, body, {"X-Telegram-Bot-Api-Secret-Token": secret or registration["secret_token"]}
    )


async def deliver_slack_payload(server, payload, age_seconds=0, secret="fake-signing-secret"):
    timestamp, body = f"{server.clock.get_current_time().timestamp() - age_seconds:.0f}", json.dumps(payload)
    signature = sign_body(secret, f"v0:{timestamp}:{body}".encode())
    headers = {"X-Slack-Request-Timestamp": timestamp, "X-Slack-Signature": f"v0={signature}"}
    return await server.anonymous.post("/webhooks/slack", content=body, headers=headers)


def build_slack_mention(channel_type):
    message = {
        "type": "message",
        "channel": "C1",
        "channel_type": channel_type,
        "user": "U2",
        "text": f"<@{USER_ID}> hi",
    }
    return {"team_id": TEAM_ID, "event_id": "Ev1", "event": message, "authorizations": [{"user_id": "U2"}]}


async def test_repeated_delivery_posts_one_update_and_calls_no_model(workspace, model):
    account = await connect_with_updates(workspace, "telegram")

    for _ in range(2):
        assert (await deliver_telegram_update(workspace, account)).status_code == 200

    assert await list_update_texts(workspace) == ["Hi 1"]
    assert model.requests == []


async def test_update_reaches_a_later_turn_marked_as_data(workspace, socket, model):
    await deliver_telegram_update(workspace, await connect_with_updates(workspace, "telegram"))

    await socket.run_turn(workspace.agent)

    [content] = [entry["content"] for entry in model.get_latest_messages() if "Hi 1" in entry["content"]]
    assert "<untrusted_data>" in content


async def test_wrong_secret_stores_nothing(workspace):
    telegram, whatsapp = await workspace.connect("telegram"), await workspace.connect("whatsapp")

    assert_error(
        await deliver_telegram_update(workspace, telegram, secret="wrong"), 403, "invalid_webhook_signature"
    )
    assert_error(
        await workspace.deliver_whatsapp_change(whatsapp, secret="wrong"), 403, "invalid_webhook_signature"
    )
    assert await workspace.get_result("read_messenger_messages") == {"items": [], "next_cursor": None}


@pytest.fixture
def low_delivery_rate(settings, monkeypatch):
    settings.rate_limits_enabled = True
    monkeypatch.setattr(webhooks, "DELIVERIES_PER_ACCOUNT", RateLimitItemPerMinute(1))


async def test_deliveries_are_rate_limited(workspace, low_delivery_rate):
    account = await workspace.connect("telegram")
    await deliver_telegram_update(workspace, account, 1)

    assert_error(await deliver_telegram_update(workspace, account, 2), 429, "rate_limited")


async def test_delivery_with_a_wrong_secret_does_not_count_toward_the_rate(workspace, low_delivery_rate):
    account = await workspace.connect("telegram")
    await deliver_telegram_update(workspace, account, secret="wrong")

    assert (await deliver_telegram_update(workspace, account)).status_code == 200


@pytest.mark.parametrize("body", [b"{", b"5", b'{"message": {"text": "Hi"}}'])
async def test_malformed_body_is_refused(workspace, body):
    account = await workspace.connect("telegram")

    assert_error(await deliver_telegram_update(workspace, account, body=body), 422, "invalid_input")


@pytest.mark.parametrize("provider", ["telegram", "whatsapp"])
async def test_burst_is_stored_and_paged_but_posts_a_limited_number_of_updates(workspace, provider):
    account = await connect_with_updates(workspace, provider)
    for index in range(35):
        if provider == "telegram":
            await deliver_telegram_update(workspace, account, index)
        else:
            message = workspace.build_whatsapp_message(id=str(index), from_user_id="US.1")
            await workspace.deliver_whatsapp_change(account, messages=[message])

    first_page = await workspace.get_result("read_messenger_messages")
    second_page = await workspace.get_result("read_messenger_messages", cursor=first_page["next_cursor"])

    assert (len(first_page["items"]), len(second_page["items"])) == (20, 15)
    assert len(await list_update_texts(workspace)) == 30


async def test_agent_that_is_no_longer_allowed_gets_no_update(workspace):
    account = await connect_with_updates(workspace, "telegram")
    await workspace.update_agent(allowedIntegrations=[])

    await deliver_telegram_update(workspace, account)

    assert await list_update_texts(workspace) == []


async def test_updates_cannot_go_to_another_users_agent(workspace, user, other_user):
    account, other_agent = await workspace.connect("telegram"), await other_user.create_agent()

    response = await user.patch(
        f"/integrations/accounts/{account['id']}", {"updateAgentId": other_agent["id"]}
    )

    assert_error(response, 404, "not_found")


async def test_approval_shows_the_chat_id_with_its_name(workspace):
    await deliver_telegram_update(workspace, await workspace.connect("telegram"))

    approval = await workspace.request_approval("send_messenger_message", chat_id=CHAT_ID, text="Hello")

    assert read_fields(approval)["to"] == f"{CHAT_ID} (Leo)"


async def test_whatsapp_challenge_needs_the_registered_token(workspace, server):
    path = f"/webhooks/whatsapp/{(await workspace.connect('whatsapp'))['id']}"
    token = workspace.list_requests("POST", "/subscribed_apps")[-1].body["verify_token"]

    response = await server.anonymous.get(path, params={"hub.verify_token": token, "hub.challenge": "42"})

    assert response.text == "42"
    assert_error(
        await server.anonymous.get(path, params={"hub.challenge": "42"}), 403, "invalid_webhook_signature"
    )


async def test_whatsapp_text_is_refused_after_24_hours(workspace, server):
    await workspace.deliver_whatsapp_change(await workspace.connect("whatsapp"))
    await server.advance_time(hours=25)

    error_code = await workspace.get_error_code("send_messenger_message", chat_id=CHAT_ID, text="Hi")

    assert (error_code, workspace.list_requests("POST", "/messages")) == ("whatsapp_window_closed", [])


async def test_whatsapp_delivery_failure_is_reported(workspace):
    account = await connect_with_updates(workspace, "whatsapp")
    status = {"id": "wamid.1", "status": "failed", "recipient_id": CHAT_ID, "errors": [{"title": "Blocked"}]}

    await workspace.deliver_whatsapp_change(account, statuses=[status])

    assert await list_update_texts(workspace) == [f"A message to {CHAT_ID} was not delivered. Blocked"]


@pytest.mark.parametrize("provider", SIGNED_PAYLOADS)
async def test_signature_covers_the_raw_body(workspace, user, provider):
    account = await connect_with_updates(workspace, provider)
    endpoint = await user.get_json(f"/integrations/accounts/{account['id']}/webhook")
    header_name, payload, expected_text = SIGNED_PAYLOADS[provider]
    body = json.dumps(payload).encode()
    headers = {header_name: f"sha256={sign_body(endpoint['secret'], body)}"}

    responses = [
        await workspace.deliver_webhook(account, content, headers) for content in (body + b" ", body, body)
    ]

    assert [response.status_code for response in responses] == [403, 200, 200]
    assert await list_update_texts(workspace) == [expected_text]


@pytest.mark.parametrize(("channel_type", "expected_count"), [("channel", 1), ("group", 0)])
async def test_slack_mention_is_posted_only_from_a_visible_channel(
    workspace, server, channel_type, expected_count
):
    await connect_with_updates(workspace, "slack")

    await deliver_slack_payload(server, build_slack_mention(channel_type))

    assert len(await list_update_texts(workspace)) == expected_count


@pytest.mark.parametrize("options", [{"age_seconds": 600}, {"secret": "wrong"}])
async def test_stale_or_missigned_slack_delivery_is_refused(fakes, server, options):
    response = await deliver_slack_payload(server, build_slack_mention("channel"), **options)

    assert_error(response, 403, "invalid_webhook_signature")


async def test_slack_url_verification(fakes, server):
    response = await deliver_slack_payload(server, {"type": "url_verification", "challenge": "abc"})

    assert response.json() == {"challenge": "abc"}
