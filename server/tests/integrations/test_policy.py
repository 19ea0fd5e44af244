import pytest

from deskmates.integrations.registry import PROVIDERS
from dev.providers.sample_calls import MAIL
from tests.integrations.workspace import list_linked_screens, read_fields, read_result

CALLS = [
    ("check_integration", {"service": "mail"}),
    ("check_integration", {"service": "gmail"}),
    ("send_mail", MAIL),
    ("send_mail", {"guessed_argument": "maya@example.com"}),
]


@pytest.mark.parametrize(("name", "arguments"), CALLS[:-1])
async def test_acceptance_12_disconnected(workspace, name, arguments):
    message = await workspace.call_tool(name, **arguments)

    assert message["error"]["code"] == "integration_not_connected"
    assert "must be connected" in message["error"]["message"]
    assert list_linked_screens(message) == ["integrations"]


@pytest.mark.parametrize(("name", "arguments"), CALLS)
async def test_acceptance_12_not_allowed(workspace, name, arguments):
    await workspace.connect("gmail")
    await workspace.update_agent(allowedIntegrations=[])

    message = await workspace.call_tool(name, **arguments)

    assert message["error"]["code"] == "integration_not_allowed"
    assert list_linked_screens(message) == ["agent_edit"]


async def test_neither_connected_nor_allowed_links_to_both_screens(workspace):
    await workspace.update_agent(allowedIntegrations=[])

    assert list_linked_screens(await workspace.call_tool("search_mail")) == ["integrations", "agent_edit"]


async def test_shared_tool_cannot_reach_a_provider_that_is_not_allowed(workspace):
    await workspace.connect("gmail")
    outlook_account = await workspace.connect("outlook_mail")
    await workspace.update_agent(allowedIntegrations=["gmail"])

    assert (
        await workspace.get_error_code("search_mail", account=outlook_account["id"])
        == "integration_not_allowed"
    )
    assert (await workspace.get_result("search_mail"))["items"]


async def test_account_of_another_user_cannot_be_selected(workspace, other_user):
    account = await workspace.connect("gmail")
    other_agent = await other_user.create_agent(allowedIntegrations=["gmail"])

    message = await other_user.run_tool(other_agent, "search_mail", account=account["id"])

    assert message["error"]["code"] == "integration_not_connected"


async def test_model_is_offered_only_the_tools_of_allowed_providers(workspace, socket, model):
    await workspace.update_agent(allowedIntegrations=["trello"])

    await socket.run_turn(workspace.agent)

    offered_names = {tool["function"]["name"] for tool in model.requests[-1]["tools"]}
    provider_tool_names = {tool.name for provider in PROVIDERS.values() for tool in provider.tools}
    assert offered_names & provider_tool_names == {tool.name for tool in PROVIDERS["trello"].tools}
    assert "check_integration" in offered_names


async def test_permission_is_checked_again_on_approval(workspace, fakes):
    await workspace.connect("gmail")
    approval = await workspace.request_approval("send_mail", **MAIL)
    await workspace.update_agent(allowedIntegrations=[])

    assert (await workspace.approve(approval))["error"]["code"] == "integration_not_allowed"
    assert fakes.apis["gmail"].sent_messages == []


async def test_approval_never_falls_back_to_another_account(workspace, fakes):
    account = await workspace.connect("gmail")
    approval = await workspace.request_approval("send_mail", **MAIL)
    await workspace.disconnect(account)
    await workspace.connect("gmail", "work@example.com")

    assert (await workspace.approve(approval))["error"]["code"] == "integration_not_connected"
    assert fakes.apis["gmail"].sent_messages == []


async def test_one_of_several_accounts_must_be_named(workspace):
    await workspace.connect("gmail")
    await workspace.connect("gmail", "work@example.com")
    assert await workspace.get_error_code("send_mail", **MAIL) == "account_ambiguous"

    approval = await workspace.request_approval("send_mail", **MAIL, account="Work@example.com")
    read_result(await workspace.approve(approval))

    assert read_fields(approval)["account"] == "work@example.com (Gmail)"
    assert [request.account for request in workspace.list_requests("POST", "/send")] == ["work@example.com"]


async def test_fetched_content_reaches_the_model_marked_as_data(workspace, model):
    await workspace.connect("gmail")

    await workspace.call_tool("read_mail", message_id="mail3")

    assert model.get_latest_messages()[-1]["content"].startswith("<untrusted_data>")
