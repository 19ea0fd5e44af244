import pytest
from sqlmodel import delete, select

from deskmates.integrations.models import Integration, Revocation
from deskmates.integrations.registry import PROVIDERS
from deskmates.integrations.revocations import enqueue_user_revocations
from deskmates.users.models import User
from dev.providers.base import FakeResponse
from dev.providers.sample_calls import FORM_VALUES
from tests.support.assertions import assert_error

REVOCATION_REQUESTS = {
    "gmail": ("POST", "/revoke"),
    "trello": ("DELETE", "/tokens/"),
    "telegram": ("POST", "/deleteWebhook"),
    "whatsapp": ("DELETE", "/subscribed_apps"),
    "notion": ("POST", "/revoke"),
    "slack": ("GET", "/auth.revoke"),
    "discord": ("POST", "/revoke"),
    "github": ("DELETE", "/grant"),
}


async def redeem_ticket(user, link):
    return await user.post("/integrations/oauth/complete", {"ticket": link.query["ticket"]})


async def test_only_imap_is_available_without_configuration(user):
    states = {item["provider"]: item["state"] for item in await user.list_items("/integrations")}

    assert states == dict.fromkeys(PROVIDERS, "unavailable") | {"imap": "disconnected"}
    assert len(states) == 14
    assert_error(await user.post("/integrations/gmail/authorize"), 409, "integration_unavailable")


async def test_oauth_returns_by_deep_link_and_lists_the_account(workspace, user):
    query = await workspace.start_authorization("gmail")
    link = await workspace.finish_consent(query)
    await redeem_ticket(user, link)

    integration = await workspace.get_integration("gmail")
    assert query["code_challenge_method"] == "S256"
    assert str(link.with_query(None)) == "deskmates://integrations/gmail"
    assert (integration["state"], integration["accounts"][0]["label"]) == ("connected", "demo@example.com")


async def test_tokens_appear_in_no_response_row_or_log(workspace, fakes, server, user, capfd):
    await workspace.connect("gmail")
    await workspace.connect("telegram")
    await workspace.get_result("search_mail")

    rows = [row.model_dump() for row in await server.list_rows(select(Integration))]
    visible_text = (
        f"{rows} {await user.list_items('/integrations')} {server.model.requests} {capfd.readouterr()}"
    )
    tokens = fakes.oauth.access_tokens | fakes.oauth.refresh_tokens
    assert len(tokens) == 3
    assert not [token for token in tokens if token in visible_text]


async def test_link_started_by_one_user_connects_nobody_when_another_finishes_it(
    workspace, server, user, other_user
):
    query = await workspace.start_authorization("gmail")
    link = await workspace.finish_consent(query, "other@example.com")

    state_response = await user.post("/integrations/oauth/complete", {"ticket": query["state"]})

    assert_error(state_response, 404, "authorization_expired")
    assert_error(await redeem_ticket(other_user, link), 404, "authorization_expired")
    assert_error(await redeem_ticket(user, link), 404, "authorization_expired")
    assert await server.list_rows(select(Integration)) == []


async def test_state_and_ticket_work_once(workspace, user):
    query = await workspace.start_authorization("gmail")
    link = await workspace.finish_consent(query)

    assert (await workspace.finish_consent(query)).query == {"error": "authorization_expired"}
    assert (await redeem_ticket(user, link)).is_success
    assert_error(await redeem_ticket(user, link), 404, "authorization_expired")


async def test_state_expires(workspace, server):
    query = await workspace.start_authorization("gmail")
    await server.advance_time(minutes=16)

    assert (await workspace.finish_consent(query)).query == {"error": "authorization_expired"}


async def test_denied_consent_returns_to_the_app(workspace, server):
    parameters = {"state": (await workspace.start_authorization("slack"))["state"], "error": "access_denied"}

    response = await server.anonymous.get("/integrations/oauth/callback", params=parameters)

    assert response.headers["Location"] == "deskmates://integrations/slack?error=authorization_denied"


async def test_unticked_scope_is_refused(workspace, user):
    query = await workspace.start_authorization("gmail")
    link = await workspace.finish_consent(query | {"scope": "openid email"})

    assert_error(await redeem_ticket(user, link), 422, "scopes_missing")


async def test_reconnecting_repairs_the_same_account(workspace, fakes):
    account = await workspace.connect("gmail")
    fakes.oauth.revoke_grants()
    await workspace.call_tool("search_mail")

    assert await workspace.connect("gmail") == account
    assert (await workspace.get_result("search_mail"))["items"]


async def test_jira_sites_of_one_consent_share_the_rotated_token(workspace, fakes):
    fakes.apis["jira"].site_names.append("client")
    await workspace.connect("jira")

    for site_name in ("studio", "client", "studio"):
        fakes.oauth.expire_access_tokens()
        result = await workspace.get_result("search_issues", account=f"Demo · {site_name}")
        assert result["items"][0]["url"] == f"https://{site_name}.example.com/browse/OPS-1"


@pytest.mark.parametrize(
    ("provider", "values", "expected_code"),
    [
        ("telegram", {"bot_token": "100:revoked"}, "credentials_rejected"),
        ("telegram", {"bot_token": "not a token"}, "invalid_input"),
        ("trello", {}, "invalid_input"),
        ("whatsapp", FORM_VALUES["whatsapp"] | {"app_secret": "mistyped"}, "provider_rejected"),
        ("gmail", {}, "invalid_input"),
    ],
)
async def test_token_form_checks_the_credentials(workspace, fakes, user, provider, values, expected_code):
    fakes.oauth.invalid_tokens.add("100:revoked")

    assert_error(
        await user.post(f"/integrations/{provider}/credentials", {"values": values}), 422, expected_code
    )
    assert (await workspace.get_integration(provider))["state"] == "disconnected"


async def test_second_number_of_a_business_account_is_refused(workspace, user):
    assert await workspace.connect("whatsapp") == await workspace.connect("whatsapp")
    values = FORM_VALUES["whatsapp"] | {"phone_number_id": "201"}

    assert_error(
        await user.post("/integrations/whatsapp/credentials", {"values": values}), 409, "account_in_use"
    )


async def test_bot_of_another_user_is_refused(workspace, other_user):
    await workspace.connect("telegram")

    response = await other_user.post(
        "/integrations/telegram/credentials", {"values": FORM_VALUES["telegram"]}
    )

    assert_error(response, 409, "account_in_use")


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [("DELETE", "", None), ("PATCH", "", {"updateAgentId": None}), ("GET", "/webhook", None)],
)
async def test_other_user_gets_404(workspace, other_user, method, suffix, body):
    account = await workspace.connect("github")

    response = await other_user.request(method, f"/integrations/accounts/{account['id']}{suffix}", json=body)

    assert_error(response, 404, "not_found")
    assert account["id"] not in (await other_user.get("/integrations")).text


@pytest.mark.parametrize("provider", REVOCATION_REQUESTS)
async def test_disconnect_revokes(workspace, server, provider):
    await workspace.disconnect(await workspace.connect(provider))

    assert len(workspace.list_requests(*REVOCATION_REQUESTS[provider])) == 1
    assert await server.list_rows(select(Revocation)) == await server.list_rows(select(Integration)) == []


async def test_grant_with_an_expired_access_token_is_still_revoked(workspace, fakes):
    account = await workspace.connect("slack")
    fakes.oauth.expire_access_tokens()

    await workspace.disconnect(account)

    assert fakes.exchanges[-1].response.body == {"ok": True, "revoked": True}


async def test_google_grant_is_revoked_with_its_last_connection(workspace):
    mailbox, calendar = await workspace.connect("gmail"), await workspace.connect("google_calendar")

    await workspace.disconnect(mailbox)
    assert workspace.list_requests("POST", "/revoke") == []

    await workspace.disconnect(calendar)
    assert len(workspace.list_requests("POST", "/revoke")) == 1


async def test_revocation_outlives_the_user_and_is_retried(workspace, fakes, server, user):
    await workspace.connect("gmail")
    fakes.queued_responses.append(FakeResponse(503))

    def delete_user(session):
        enqueue_user_revocations(session, user.id)
        session.exec(delete(User).where(User.id == user.id))

    await server.database.run_transaction(delete_user)
    await server.run_periodic_tasks()
    assert len(await server.list_rows(select(Revocation))) == 1

    await server.restart()
    await server.advance_time(minutes=6)
    assert fakes.oauth.refresh_tokens <= fakes.oauth.invalid_tokens
    assert await server.list_rows(select(Revocation)) == []


async def test_unrevoked_tokens_are_destroyed_after_30_days(workspace, fakes, server):
    account = await workspace.connect("gmail")
    fakes.queued_responses.extend([FakeResponse(503)] * 10)
    await workspace.disconnect(account)

    await server.advance_time(days=29)
    assert len(await server.list_rows(select(Revocation))) == 1

    await server.advance_time(days=1)
    assert await server.list_rows(select(Revocation)) == []


async def test_pending_revocation_does_not_cancel_a_new_connection(workspace, fakes, server):
    account = await workspace.connect("gmail")
    fakes.queued_responses.append(FakeResponse(503))
    await workspace.disconnect(account)

    await workspace.connect("gmail")
    await server.advance_time(minutes=6)

    assert len(workspace.list_requests("POST", "/revoke")) == 1
