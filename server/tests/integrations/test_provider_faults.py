"""Paging, empty replies, rate limits, expired tokens and error shapes of every HTTP provider."""

import pytest

from dev.providers.base import FakeResponse
from dev.providers.sample_calls import CHAT_ID, FORM_VALUES, MAIL, WEEK
from dev.providers.trello import TO_DO_LIST_ID
from tests.integrations.workspace import list_linked_screens

# The messengers list stored events; test_webhooks.py covers their paging and empty list.
LIST_CALLS = {
    "google_calendar": ("list_events", WEEK),
    "outlook_calendar": ("list_events", WEEK),
    "gmail": ("search_mail", {}),
    "outlook_mail": ("search_mail", {}),
    "google_drive": ("search_drive", {}),
    "trello": ("list_cards", {"list_id": TO_DO_LIST_ID}),
    "notion": ("search_notion", {}),
    "slack": ("read_channel", {"channel": "general"}),
    "discord": ("read_channel", {"channel": "general"}),
    "github": ("search_issues", {}),
    "jira": ("search_issues", {}),
}
CALLS = LIST_CALLS | {
    "telegram": ("send_messenger_message", {"chat_id": CHAT_ID, "text": "Hi"}),
    "whatsapp": ("send_whatsapp_template", {"chat_id": CHAT_ID, "template": "hello", "language": "en"}),
}
REFRESHING_PROVIDERS = [provider for provider in CALLS if provider not in (*FORM_VALUES, "discord")]


async def complete_sample_call(workspace, provider):
    name, arguments = CALLS[provider]
    return await workspace.complete_call(name, **arguments)


@pytest.mark.parametrize("provider", LIST_CALLS)
async def test_paging_returns_every_item_once(workspace, fakes, provider):
    await workspace.connect(provider)
    api, (name, arguments) = fakes.apis[provider], LIST_CALLS[provider]
    api.page_size = 2
    extra_count = 20 if provider in ("trello", "discord") else 0
    for _ in range(extra_count):
        if provider == "trello":
            api.add_card({"name": "More", "desc": "", "idList": TO_DO_LIST_ID})
        else:
            api.add_message("More")

    pages = [await workspace.get_result(name, **arguments)]
    while cursor := pages[-1]["next_cursor"]:
        pages.append(await workspace.get_result(name, **arguments, cursor=cursor))

    item_ids = [item.get("id") or item["key"] for page in pages for item in page["items"]]
    assert len(item_ids) == len(set(item_ids)) == 3 + extra_count


@pytest.mark.parametrize("provider", LIST_CALLS)
async def test_empty_reply_is_an_empty_list(workspace, fakes, provider):
    await workspace.connect(provider)
    fakes.apis[provider].items.clear()
    name, arguments = LIST_CALLS[provider]

    assert await workspace.get_result(name, **arguments) == {"items": [], "next_cursor": None}


async def test_empty_page_with_a_successor_is_followed(workspace, fakes):
    await workspace.connect("google_calendar")
    fakes.queued_responses.append(FakeResponse(200, {"items": [], "nextPageToken": "0"}))

    assert len((await workspace.get_result("list_events", **WEEK))["items"]) == 3


@pytest.mark.parametrize("provider", CALLS)
async def test_brief_rate_limit_is_retried(workspace, provider):
    await workspace.connect(provider)
    workspace.queue_errors(provider, 429, count=2)

    assert (await complete_sample_call(workspace, provider))["error"] is None


@pytest.mark.parametrize("provider", CALLS)
async def test_lasting_rate_limit_is_reported_and_keeps_the_connection(workspace, provider):
    await workspace.connect(provider)
    workspace.queue_errors(provider, 429, count=3)

    assert (await complete_sample_call(workspace, provider))["error"]["code"] == "provider_rate_limited"
    assert (await workspace.get_integration(provider))["state"] == "connected"


async def test_long_retry_after_is_reported_without_waiting(workspace, fakes):
    await workspace.connect("github")
    fakes.queued_responses.append(FakeResponse(403, {"message": "Slow down"}, {"Retry-After": "900"}))

    assert "retry in 900 s" in (await complete_sample_call(workspace, "github"))["error"]["message"]


@pytest.mark.parametrize("provider", REFRESHING_PROVIDERS)
async def test_expired_token_is_refreshed_with_each_rotated_token(workspace, fakes, provider):
    await workspace.connect(provider)

    for expected_refresh_count in (1, 2):
        fakes.oauth.expire_access_tokens()
        assert (await complete_sample_call(workspace, provider))["error"] is None
        assert fakes.oauth.refresh_count == expected_refresh_count


@pytest.mark.parametrize("provider", [*REFRESHING_PROVIDERS, *FORM_VALUES])
async def test_revoked_credentials_ask_to_reconnect(workspace, fakes, provider):
    await workspace.connect(provider)
    fakes.oauth.revoke_grants()

    message = await complete_sample_call(workspace, provider)

    assert message["error"]["code"] == "reconnect_required"
    assert list_linked_screens(message) == ["integrations"]
    assert (await workspace.get_integration(provider))["state"] == "error"


async def test_expired_discord_bot_token_is_blamed_on_the_operator(workspace, fakes):
    await workspace.connect("discord")
    fakes.oauth.invalid_tokens.add("fake-bot-token")

    message = await complete_sample_call(workspace, "discord")

    assert "DESKMATES_DISCORD_BOT_TOKEN" in message["error"]["message"]
    assert (await workspace.get_integration("discord"))["state"] == "connected"


@pytest.mark.parametrize("provider", CALLS)
async def test_error_shape_is_reduced_to_its_message(workspace, provider):
    await workspace.connect(provider)
    workspace.queue_errors(provider, 400, message="missing_scope")

    error = (await complete_sample_call(workspace, provider))["error"]

    assert error["code"] == "provider_rejected"
    assert error["message"].endswith(": missing_scope")


async def test_error_message_never_holds_the_token(workspace):
    await workspace.connect("telegram")
    workspace.queue_errors("telegram", 400, message=f"Bad URL {FORM_VALUES['telegram']['bot_token']}")

    assert (await complete_sample_call(workspace, "telegram"))["error"][
        "message"
    ] == "Telegram: Bad URL [redacted]"


async def test_trello_board_without_access_keeps_the_connection(workspace):
    await workspace.connect("trello")
    workspace.queue_errors("trello", 401, message="unauthorized permission requested")

    assert (await complete_sample_call(workspace, "trello"))["error"]["code"] == "provider_rejected"


async def test_read_is_retried_after_a_server_error(workspace):
    await workspace.connect("gmail")
    workspace.queue_errors("gmail", 500, count=2)

    assert len((await workspace.get_result("search_mail"))["items"]) == 3


async def test_token_endpoint_outage_keeps_the_connection(workspace, fakes, server):
    await workspace.connect("gmail")
    await server.advance_time(hours=2)
    fakes.queued_responses.extend([FakeResponse(503)] * 3)

    assert await workspace.get_error_code("send_mail", **MAIL) == "provider_unavailable"
    assert (await workspace.get_result("send_mail", **MAIL))["status"] == "sent"


async def test_write_with_a_deduplication_key_is_retried_with_that_key(workspace):
    await workspace.connect("google_calendar")
    workspace.queue_errors("google_calendar", 500)
    workspace.queue_errors("google_calendar", 409)

    result = await workspace.get_result("create_event", title="Call", start="2027-01-11T09:00")

    assert [request.body["id"] for request in workspace.list_requests("POST", "/events")] == [
        result["id"]
    ] * 2
