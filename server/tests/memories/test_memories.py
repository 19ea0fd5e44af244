from dataclasses import replace
from uuid import UUID

import pytest

from deskmates.llm.tokens import estimate_text_tokens
from deskmates.memories.context import HEADING
from deskmates.users.limits import RECORD_LIMITS
from dev.model_server import call_tool
from dev.thread_seeding import seed_thread
from tests.support.assertions import assert_error
from tests.support.file_builders import build_docx
from tests.support.files import upload_file
from tests.support.letters import LetterService, get_field_values, wait_for_approval

FACT = "My day rate is 600"


@pytest.fixture
def extra_features():
    return [LetterService().create_feature]


@pytest.fixture
async def memory(user):
    return await user.create_record("/memories", text=FACT)


async def list_texts(user):
    return [memory["text"] for memory in await user.list_items("/memories")]


async def read_system_prompt(user, agent):
    requests = user.server.model.requests
    request_index = len(requests)
    await (await user.connect_socket()).run_turn(agent)
    return requests[request_index]["messages"][0]["content"]


async def test_saved_fact_has_a_card_and_names_its_source(user, agent):
    message = await user.run_tool(agent, "save_memory", text=FACT)

    [memory] = (await user.get_json("/sync"))["memories"]
    assert message["cards"] == [{"kind": "memory", "memoryId": memory["id"], "text": FACT}]
    assert (memory["source"], memory["agentId"]) == ("agent", agent["id"])
    assert memory["messageSequence"] == message["sequence"]


async def test_fact_saved_2000_messages_earlier_is_in_the_request(server, user, agent, clock):
    await user.run_tool(agent, "save_memory", text=FACT)
    await server.database.run_transaction(seed_thread, UUID(agent["id"]), 2_000, clock.get_current_time())

    assert FACT in await read_system_prompt(user, agent)


async def test_fact_outlives_a_cleared_thread(user, agent):
    await user.run_tool(agent, "save_memory", text=FACT)
    await user.delete(f"/agents/{agent['id']}/messages")

    assert FACT in await read_system_prompt(user, agent)


async def test_fact_outlives_its_agent_and_reaches_the_next(user, agent):
    await user.run_tool(agent, "save_memory", text=FACT)
    await user.delete(f"/agents/{agent['id']}")

    assert FACT in await read_system_prompt(user, await user.create_agent("Bob"))


async def test_saving_a_known_fact_adds_nothing(user, agent, memory):
    message = await user.run_tool(agent, "save_memory", text=FACT)

    assert await user.list_items("/memories") == [memory]
    assert message["undoState"] is None


async def test_agent_updates_a_fact_by_the_id_in_its_prompt(user, agent, memory):
    assert f"[{memory['id'][:8]}] {FACT}" in await read_system_prompt(user, agent)

    await user.run_tool(agent, "update_memory", memory_id=memory["id"][:8], text="My day rate is 700")

    assert await list_texts(user) == ["My day rate is 700"]


async def test_forgotten_fact_leaves_the_prompt(user, agent, memory):
    await user.run_tool(agent, "forget_memory", memory_id=memory["id"])

    assert HEADING not in await read_system_prompt(user, agent)


async def test_user_edit_becomes_the_source(user, agent):
    [card] = (await user.run_tool(agent, "save_memory", text=FACT))["cards"]

    memory = (await user.patch(f"/memories/{card['memoryId']}", {"text": "Rate: 650"})).json()

    assert (memory["text"], memory["source"], memory["agentId"]) == ("Rate: 650", "user", None)


async def test_prompt_holds_the_newest_facts_within_the_budget(user, agent, settings):
    settings.llm_context_tokens = 8_000
    for index in range(20):
        await user.create_record("/memories", text=f"Fact {index}: {'word ' * 90}")

    section = (await read_system_prompt(user, agent)).partition(HEADING)[2].partition("\n\n")[0]

    assert estimate_text_tokens(section) <= 830
    assert "Fact 19:" in section
    assert f"{20 - section.count('Fact ')} more: call search_records" in section


@pytest.mark.parametrize(
    ("tool_name", "argument_names", "expected_fields", "expected_texts"),
    [
        ("save_memory", ["text"], {"text": "New"}, {FACT, "New"}),
        ("update_memory", ["memory_id", "text"], {"memory": FACT, "text": "New"}, {"New"}),
        ("forget_memory", ["memory_id"], {"memory": FACT}, set()),
    ],
)
async def test_change_after_third_party_text_waits_for_approval(
    user, socket, model, memory, tool_name, argument_names, expected_fields, expected_texts
):
    agent = await user.create_agent(requiresConfirmation=False)
    values = {"memory_id": memory["id"][:8], "text": "New"}
    arguments = {name: values[name] for name in argument_names}
    model.queue_replies(call_tool("read_letter"), call_tool(tool_name, **arguments))
    await socket.run_turn(agent)
    approval = await wait_for_approval(user, state="pending")
    assert get_field_values(approval) == expected_fields
    assert await list_texts(user) == [FACT]

    await user.post(f"/approvals/{approval['id']}/approve", {})
    await wait_for_approval(user, outcome="succeeded")

    assert set(await list_texts(user)) == expected_texts


async def test_fact_from_an_attached_file_waits_for_approval(user, agent, socket, model):
    attachment = await upload_file(user, build_docx(FACT))
    model.queue_replies(call_tool("save_memory", text=FACT))

    await socket.run_turn(agent, attachmentIds=[attachment["id"]])

    assert (await wait_for_approval(user))["toolName"] == "save_memory"
    assert await list_texts(user) == []


async def test_memory_past_the_limit_is_refused(user, memory, monkeypatch):
    monkeypatch.setitem(RECORD_LIMITS, "memories", replace(RECORD_LIMITS["memories"], max_count=1))

    assert_error(await user.post("/memories", {"text": "More"}), 403, "memory_limit_reached")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_other_user_gets_404(other_user, memory, method):
    response = await other_user.request(method, f"/memories/{memory['id']}", json={"text": "Mine"})

    assert_error(response, 404, "not_found")


async def test_other_users_agent_neither_reads_nor_forgets_a_fact(other_user, memory):
    agent = await other_user.create_agent()

    assert await list_texts(other_user) == []
    assert FACT not in await read_system_prompt(other_user, agent)
    message = await other_user.run_tool(agent, "forget_memory", memory_id=memory["id"])
    assert message["error"]["code"] == "not_found"
