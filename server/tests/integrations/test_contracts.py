import pytest
from multidict import MultiDict

from deskmates.integrations.registry import PROVIDERS
from dev.providers.base import FakeRequest, FakeResponse
from dev.providers.google import EVENTS_URL
from dev.providers.sample_calls import SAMPLE_CALLS
from dev.providers.server import Exchange
from tests.integrations.contracts import CONTRACTS_DIRECTORY, validate_exchange
from tests.integrations.workspace import read_fields, read_result

requires_contracts = pytest.mark.skipif(not CONTRACTS_DIRECTORY, reason="CONTRACTS_DIRECTORY is not set")

UNCONFIRMED_WRITE_TOOLS = {"create_event", "draft_mail", "create_google_doc"}


@pytest.mark.parametrize("provider", SAMPLE_CALLS)
def test_sample_calls_cover_every_tool(provider):
    assert {name for name, _ in SAMPLE_CALLS[provider]} == {tool.name for tool in PROVIDERS[provider].tools}


def test_only_private_writes_skip_confirmation():
    tools = [tool for provider in PROVIDERS.values() for tool in provider.tools]

    assert {tool.name for tool in tools if tool.effect == "write"} == UNCONFIRMED_WRITE_TOOLS


@pytest.mark.parametrize("provider", SAMPLE_CALLS)
async def test_every_tool_succeeds_and_writes_nothing_before_approval(workspace, fakes, provider):
    account = await workspace.connect(provider)
    if "attachment_id" in str(SAMPLE_CALLS[provider]):
        await workspace.upload_image()
    if provider == "whatsapp":
        await workspace.deliver_whatsapp_change(account)

    for name, arguments in SAMPLE_CALLS[provider]:
        exchange_count = len(fakes.exchanges)
        message = await workspace.call_tool(name, **arguments)
        for approval in await workspace.list_pending_approvals():
            assert read_fields(approval)["account"] == f"{account['label']} ({PROVIDERS[provider].name})"
            assert {exchange.request.method for exchange in fakes.exchanges[exchange_count:]} <= {"GET"}
            message = await workspace.approve(approval)
        assert read_result(message)


@requires_contracts
@pytest.mark.parametrize(
    ("query", "body", "reply"),
    [
        ({"sendUpdate": "all"}, {}, {}),
        ({"sendUpdates": "everyone"}, {}, {}),
        ({}, {"start": {"datetime": "2027-01-08T09:00:00Z"}}, {}),
        ({}, {"summary": 1}, {}),
        ({}, {}, {"attendees": "maya"}),
    ],
)
def test_validator_refuses_a_violation(query, body, reply):
    exchange = Exchange(FakeRequest("POST", EVENTS_URL, MultiDict(query), {}, body), FakeResponse(200, reply))

    with pytest.raises(AssertionError):
        validate_exchange(exchange)
