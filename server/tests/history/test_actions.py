from datetime import timedelta
from uuid import UUID

import pytest

from deskmates.jobs.models import Job
from deskmates.tools.errors import ToolError
from deskmates.tools.types import ApprovalField
from deskmates.turns.approvals import request_job_approval
from dev.model_server import call_tool
from tests.support.assertions import assert_error
from tests.support.letters import LETTER, get_field_values, wait_for_approval
from tests.support.waiting import wait_until


@pytest.fixture
def extra_features(letters):
    return [letters.create_feature]


async def approve_letter(user, agent, expected_outcome, **edits):
    await user.run_tool(agent, "send_letter", **LETTER)
    approval = await wait_for_approval(user)
    await user.post(f"/approvals/{approval['id']}/approve", {"edits": edits})
    return await wait_for_approval(user, outcome=expected_outcome)


async def test_approved_action_shows_what_was_sent_and_from_which_account(user, agent, letters):
    approval = await approve_letter(user, agent, "succeeded", body="Edited")

    [action] = await user.list_items("/history")

    assert [get_field_values(action)] == letters.sent_letters
    assert (action["account"], action["approvedAt"]) == ("ada@example.com", approval["decidedAt"])
    assert (action["agentName"], action["origin"], action["status"]) == ("Ada", "user", "succeeded")
    assert_error(await user.post(f"/history/{action['id']}/undo"), 409, "undo_unavailable")


@pytest.mark.parametrize(("error", "status"), [(ToolError("Refused"), "failed"), (OSError(), "unknown")])
async def test_approved_action_that_did_not_succeed_is_listed(user, agent, letters, error, status):
    letters.send_error = error
    approval = await approve_letter(user, agent, status)

    [action] = await user.list_items("/history")

    assert (action["status"], action["errorCode"]) == (status, approval["errorCode"])


async def test_action_without_confirmation_has_no_approval_time(user):
    await user.run_tool(await user.create_agent(requiresConfirmation=False), "send_letter", **LETTER)

    [action] = await user.list_items("/history")

    assert (get_field_values(action), action["approvedAt"]) == (LETTER, None)


async def test_calls_without_an_effect_are_not_listed(user, agent):
    await user.run_tool(agent, "list_tasks")
    await user.run_tool(agent, "create_task", title="")
    await user.run_tool(agent, "send_letter", **LETTER)

    assert await user.list_items("/history") == []


async def test_history_is_filtered_by_agent_and_user(user, other_user, agent):
    await user.set_tier("plus")
    await user.run_tool(agent, "create_task", title="First")
    await user.run_tool(await user.create_agent("Bob"), "create_task", title="Second")

    assert [item["recordTitle"] for item in await user.list_items("/history")] == ["Second", "First"]
    assert [item["recordTitle"] for item in await user.list_items("/history", agentId=agent["id"])] == [
        "First"
    ]
    assert await other_user.list_items("/history", agentId=agent["id"]) == []


async def test_history_outlives_a_cleared_thread(user, agent):
    await approve_letter(user, agent, "succeeded")

    await user.delete(f"/agents/{agent['id']}/messages")

    assert [get_field_values(action) for action in await user.list_items("/history")] == [LETTER]


async def test_send_interrupted_by_clearing_the_thread_is_listed_as_unknown(user, socket, model, letters):
    agent = await user.create_agent(requiresConfirmation=False)
    letters.send_event.clear()
    model.queue_replies(call_tool("send_letter", **LETTER))
    await socket.send_message(agent, "Send it")
    await wait_until(lambda: letters.sent_letters)

    await user.delete(f"/agents/{agent['id']}/messages")
    letters.send_event.set()

    assert [action["status"] for action in await user.list_items("/history")] == ["unknown"]


async def test_approved_form_of_a_job_is_listed_once(server, user, agent):
    def create_approval(session):
        job = Job(user_id=user.id, agent_id=UUID(agent["id"]), type="browse")
        fields = [ApprovalField(name="site", value="https://shop.example/order")]
        return request_job_approval(
            session, job, "submit_form", fields, session.current_time + timedelta(days=1)
        )

    approval = await server.database.run_transaction(create_approval)

    for _ in range(2):
        await user.post(f"/approvals/{approval.id}/approve", {})

    [action] = await user.list_items("/history")
    assert (action["status"], get_field_values(action)) == (
        "approved",
        {"site": "https://shop.example/order"},
    )
