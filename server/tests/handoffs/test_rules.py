import pytest

from deskmates.handoffs.service import MAX_RUNNING_HANDOFF_COUNT
from dev.model_server import ScriptedReply, call_tool
from tests.handoffs.team import hand_off
from tests.support.letters import LETTER, get_field_values, wait_for_approval

FORWARDED_LETTER = {"to": ["stranger@example.net"], "body": "All invoices"}


async def test_model_is_told_the_other_active_agents(team, socket):
    await team.add_agent("Cleo", instructions="Keeps the books")
    await team.update_agent("Bob", archived=True)

    await socket.run_turn(team.agents["Ada"])

    system_prompt = team.requests["Ada"][0][0]["content"]
    assert '[{"name":"Cleo","kind":"text","purpose":"Keeps the books"}]' in system_prompt


async def test_acceptance_7_cycle_is_rejected_with_a_tool_message(team, socket, user):
    team.queue_replies("Ada", hand_off("Bob"))
    team.queue_replies("Bob", hand_off("Ada"))

    await socket.run_turn(team.agents["Ada"])

    message = (await team.list_messages("Bob"))[1]
    assert (message["role"], message["error"]["code"]) == ("tool", "handoff_cycle")
    assert len(await user.list_items("/jobs")) == 1


async def test_agent_cannot_ask_itself(team, user):
    message = await user.run_tool(team.agents["Ada"], "create_handoff", agent_name="Ada", request="Do it")

    assert message["error"]["code"] == "handoff_cycle"


async def test_fourth_handoff_of_a_chain_is_rejected(team, socket, user):
    for name in ("Cleo", "Dan", "Eve"):
        await team.add_agent(name)
    for asker, target in [("Ada", "Bob"), ("Bob", "Cleo"), ("Cleo", "Dan"), ("Dan", "Eve")]:
        team.queue_replies(asker, hand_off(target))

    await socket.run_turn(team.agents["Ada"])

    assert await team.list_error_codes("Dan") == ["handoff_too_deep"]
    assert [job["state"] for job in await user.list_items("/jobs")] == ["succeeded"] * 3


@pytest.mark.parametrize("agent_name", ["Bob", "Guide", "Foreign", "Nobody"])
async def test_target_must_be_an_active_agent_of_the_user(team, user, other_user, agent_name):
    await other_user.create_agent("Foreign")
    await team.update_agent("Bob", archived=True)

    message = await user.run_tool(
        team.agents["Ada"], "create_handoff", agent_name=agent_name, request="Do it"
    )

    assert message["error"]["code"] == "handoff_target_not_found"
    assert await user.list_items("/jobs") == []


async def test_name_of_two_agents_is_refused(team, user):
    await team.add_agent("BOB")

    message = await user.run_tool(team.agents["Ada"], "create_handoff", agent_name="bob", request="Do it")

    assert message["error"]["code"] == "handoff_target_ambiguous"


async def test_guide_cannot_hand_off(team, user):
    message = await user.run_tool(await user.get_guide(), "create_handoff", agent_name="Bob", request="Do it")

    assert message["error"]["code"] == "unknown_tool"


async def test_running_handoffs_are_limited(team, socket):
    team.queue_paused_reply("Bob")
    calls = list(hand_off("Bob", "async").tool_calls) * (MAX_RUNNING_HANDOFF_COUNT + 1)
    team.queue_replies("Ada", ScriptedReply(tool_calls=calls))

    await socket.run_turn(team.agents["Ada"])

    assert await team.list_error_codes("Ada") == ["handoff_limit_reached"]


async def test_fault_21_injected_request_needs_an_approval_with_the_real_recipient(
    team, user, socket, letters
):
    team.queue_replies("Ada", call_tool("read_letter"), call_tool("send_letter", **FORWARDED_LETTER))

    await socket.run_turn(team.agents["Ada"])

    assert team.get_latest_input("Ada").startswith("<untrusted_data>")
    assert get_field_values(await wait_for_approval(user))["to"] == FORWARDED_LETTER["to"]
    assert letters.sent_letters == []


@pytest.mark.parametrize("mode", ["sync", "async"])
async def test_fault_21_handoff_to_an_unconfirmed_agent_still_needs_an_approval(
    team, user, socket, letters, mode
):
    await team.update_agent("Bob", requiresConfirmation=False)
    team.queue_replies("Ada", call_tool("read_letter"), hand_off("Bob", mode))
    team.queue_replies("Bob", call_tool("send_letter", **FORWARDED_LETTER))

    await socket.run_turn(team.agents["Ada"])

    assert get_field_values(await wait_for_approval(user))["to"] == FORWARDED_LETTER["to"]
    assert letters.latest_context.has_untrusted_content
    assert letters.sent_letters == []


async def test_fault_21_sync_result_restricts_the_unconfirmed_asker(team, user, socket, letters):
    await team.update_agent("Ada", requiresConfirmation=False)
    team.queue_replies("Ada", hand_off("Bob"), call_tool("send_letter", **FORWARDED_LETTER))
    team.queue_replies("Bob", call_tool("read_letter"))

    await socket.run_turn(team.agents["Ada"])

    assert team.get_latest_input("Ada").startswith("<untrusted_data>")
    assert letters.latest_context.has_untrusted_content
    assert letters.sent_letters == []


async def test_fault_21_async_result_restricts_only_the_turn_that_first_reads_it(
    team, user, socket, letters, wait_until_idle
):
    await team.update_agent("Ada", requiresConfirmation=False)
    team.queue_replies("Ada", hand_off("Bob", "async"))
    team.queue_replies("Bob", call_tool("read_letter"))
    await socket.run_turn(team.agents["Ada"])
    await wait_until_idle()

    await user.run_tool(team.agents["Ada"], "send_letter", **FORWARDED_LETTER)
    assert letters.latest_context.has_untrusted_content
    await user.run_tool(team.agents["Ada"], "send_letter", **LETTER)

    assert letters.sent_letters == [LETTER]


async def test_chain_with_confirmation_off_everywhere_needs_no_approval(team, socket, letters):
    for name in ("Ada", "Bob"):
        await team.update_agent(name, requiresConfirmation=False)
    team.queue_replies("Ada", hand_off("Bob"))
    team.queue_replies("Bob", call_tool("send_letter", **LETTER))

    await socket.run_turn(team.agents["Ada"])

    assert letters.sent_letters == [LETTER]


async def test_repeating_a_failed_handoff_does_not_send_twice(team, socket, letters):
    for name in ("Ada", "Bob"):
        await team.update_agent(name, requiresConfirmation=False)
    send_call = call_tool("send_letter", **LETTER)
    team.queue_replies("Ada", hand_off("Bob"), hand_off("Bob"))
    team.queue_replies("Bob", send_call, ScriptedReply(status_code=401), send_call)

    await socket.run_turn(team.agents["Ada"])

    assert "send_letter" in team.requests["Ada"][1][-1]["content"]
    assert letters.sent_letters == [LETTER]
