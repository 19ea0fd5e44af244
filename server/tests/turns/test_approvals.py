import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from deskmates.agents.models import Agent
from deskmates.jobs.service import enqueue_job
from deskmates.tools.errors import ToolError
from deskmates.tools.types import ApprovalField, ToolArguments
from deskmates.turns.approvals import build_default_preview, request_job_approval
from deskmates.turns.service import enqueue_turn
from deskmates.turns.transcript import append_turn_message
from dev.model_server import call_tool
from tests.support.assertions import assert_error
from tests.support.letters import LETTER, get_field_values, wait_for_approval
from tests.support.notifications import list_notifications
from tests.support.waiting import wait_until


@pytest.fixture
async def approval(user, agent):
    await user.run_tool(agent, "send_letter", **LETTER)
    return await wait_for_approval(user)


@pytest.fixture
def approve_path(approval):
    return f"/approvals/{approval['id']}/approve"


@pytest.fixture
def reject_path(approval):
    return f"/approvals/{approval['id']}/reject"


async def test_external_call_waits_and_shows_its_exact_values(approval, letters):
    assert approval["state"] == "pending"
    assert get_field_values(approval) == {"account": "ada@example.com", **LETTER}
    assert letters.sent_letters == []


async def test_waiting_approval_raises_a_notification(server, agent, approval):
    (notification,) = await list_notifications(server, "approval")

    assert str(notification.agent_id) == agent["id"]


async def test_waiting_approval_is_the_unread_preview_of_the_thread(user, agent, approval):
    agent = await user.get_json(f"/agents/{agent['id']}")

    assert (agent["lastMessageText"], agent["unreadCount"]) == ("Needs your approval to continue", 1)


async def test_call_runs_at_once_when_confirmation_is_off(user, unconfirmed_agent, letters):
    await user.run_tool(unconfirmed_agent, "send_letter", **LETTER)

    assert letters.sent_letters == [LETTER]
    assert await user.list_items("/approvals") == []


async def test_thread_stays_usable_while_an_approval_waits(agent, socket, approval):
    assert (await socket.run_turn(agent))["message"]["text"] == "OK"


async def test_repeated_call_shows_the_same_approval(user, agent, approval):
    message = await user.run_tool(agent, "send_letter", **LETTER)

    assert message["cards"] == [{"kind": "approval", "approvalId": approval["id"]}]
    assert len(await user.list_items("/approvals")) == 1


async def test_fault_17_scheduled_run_sends_the_shown_letter_once_after_a_restart(
    server, user, agent, model, letters, wait_until_idle
):
    def start_scheduled_run(session):
        turn = enqueue_turn(session, session.get(Agent, UUID(agent["id"])), "routine")
        append_turn_message(session, turn, "tool", "Send the invoice")

    await server.set_time("2027-01-09T03:00Z")
    model.queue_replies(call_tool("send_letter", **LETTER))
    await server.database.run_transaction(start_scheduled_run)
    await wait_until_idle()
    await server.set_time("2027-01-09T05:00Z")
    await server.restart()
    await server.set_time("2027-01-09T08:00Z")

    path = f"/approvals/{(await wait_for_approval(user, state='pending'))['id']}/approve"
    responses = await asyncio.gather(user.post(path), user.post(path))
    await wait_until_idle()

    assert [response.status_code for response in responses] == [200, 200]
    assert letters.sent_letters == [LETTER]


async def test_edited_values_are_sent_and_shown(user, letters, approve_path):
    edits = {"to": ["alan@example.com"], "body": "Corrected"}

    await user.post(approve_path, {"edits": edits})

    approval = await wait_for_approval(user, outcome="succeeded")
    assert letters.sent_letters == [edits]
    assert get_field_values(approval).items() >= edits.items()


@pytest.mark.parametrize(
    ("edits", "expected_code"),
    [
        ({"account": "other@example.com"}, "invalid_input"),
        ({"bcc": "other@example.com"}, "invalid_input"),
        ({"body": "a\x00b"}, "invalid_input"),
        ({"to": ["not an address"]}, "invalid_tool_arguments"),
    ],
)
async def test_invalid_edit_leaves_the_approval_unchanged(user, approval, approve_path, edits, expected_code):
    assert_error(await user.post(approve_path, {"edits": edits}), 422, expected_code)
    assert await user.list_items("/approvals") == [approval]


async def test_edit_after_the_approval_is_refused(user, approve_path):
    await user.post(approve_path)

    assert_error(await user.post(approve_path, {"edits": {"body": "Too late"}}), 409, "approval_closed")


async def test_rejection_reaches_the_model_and_is_final(
    user, model, letters, approve_path, reject_path, wait_until_idle
):
    await user.post(reject_path)
    await wait_until_idle()

    assert "rejected the pending send_letter call" in model.get_latest_messages()[-1]["content"]
    assert_error(await user.post(approve_path), 409, "approval_closed")
    assert letters.sent_letters == []


async def test_approval_expires_after_seven_days_with_a_notice(server, user, agent, approve_path):
    await server.advance_time(days=7, seconds=1)

    assert_error(await user.post(approve_path), 409, "approval_closed")
    assert (await wait_for_approval(user))["state"] == "expired"
    assert "expired" in (await user.list_messages(agent))[-1]["text"]


async def test_permission_is_checked_again_on_approval(user, letters, approve_path):
    letters.is_authorized = False

    await user.post(approve_path)

    assert (await wait_for_approval(user, outcome="failed"))["errorCode"] == "tool_failed"
    assert letters.sent_letters == []


@pytest.mark.parametrize(
    ("error", "expected_outcome"), [(TimeoutError(), "unknown"), (ToolError("refused"), "failed")]
)
async def test_approval_reports_the_outcome_of_a_failed_call(
    user, letters, approve_path, wait_until_idle, error, expected_outcome
):
    letters.send_error = error

    await user.post(approve_path)
    await wait_until_idle()

    assert (await wait_for_approval(user))["outcome"] == expected_outcome


async def test_unknown_outcome_is_not_resent_unasked_in_that_turn_or_the_next(
    user, unconfirmed_agent, socket, model, letters
):
    letters.send_error = TimeoutError()
    model.create_default_reply = lambda body: call_tool("send_letter", **LETTER)

    await socket.run_turn(unconfirmed_agent)
    await socket.run_turn(unconfirmed_agent, "hi")

    assert letters.sent_letters == [LETTER]
    assert "may have been sent" in (await user.list_messages(unconfirmed_agent))[1]["text"]


async def test_stopping_the_queued_decision_turn_cancels_the_call(
    user, agent, socket, model, letters, approve_path, wait_until_idle
):
    resume_event = model.queue_paused_reply("Busy now", token_index=1)
    await socket.send_message(agent, "Other work")
    await socket.wait_for_event("message:delta")
    await user.post(approve_path)

    await socket.emit_event("message:cancel", {"turnId": (await user.list_messages(agent))[-1]["turnId"]})
    resume_event.set()
    await wait_until_idle()

    assert (await wait_for_approval(user))["outcome"] == "cancelled"
    assert letters.sent_letters == []


async def test_stop_waits_for_a_started_external_call(user, unconfirmed_agent, socket, model, letters):
    letters.send_event.clear()
    model.queue_replies(call_tool("send_letter", **LETTER))
    turn_id = (await socket.send_message(unconfirmed_agent, "Send it"))["turnId"]
    await wait_until(lambda: letters.sent_letters)

    await socket.emit_event("message:cancel", {"turnId": turn_id})
    letters.send_event.set()

    assert (await socket.wait_for_turn_end(turn_id))["message"]["stopped"]
    assert (await user.list_messages(unconfirmed_agent))[1]["toolCall"]["status"] == "succeeded"


async def test_stop_before_the_approval_does_not_report_a_possible_send(user, agent, socket, model, letters):
    letters.preview_event.clear()
    model.queue_replies(call_tool("send_letter", **LETTER))
    turn_id = (await socket.send_message(agent, "Send it"))["turnId"]
    await wait_until(lambda: letters.preview_count)

    await socket.emit_event("message:cancel", {"turnId": turn_id})
    await socket.wait_for_turn_end(turn_id)

    assert [message["role"] for message in await user.list_messages(agent)] == ["user", "agent"]


async def test_archived_agent_allows_only_rejection(user, agent, approve_path, reject_path):
    await user.patch(f"/agents/{agent['id']}", {"archived": True})

    assert_error(await user.post(approve_path), 403, "agent_read_only")
    assert (await user.post(reject_path)).json()["state"] == "rejected"


async def test_deleting_the_agent_deletes_its_approvals(user, agent, approve_path):
    await user.delete(f"/agents/{agent['id']}")

    assert_error(await user.post(approve_path), 404, "not_found")


async def test_other_user_gets_404(other_user, approve_path, reject_path):
    assert_error(await other_user.post(approve_path), 404, "not_found")
    assert_error(await other_user.post(reject_path), 404, "not_found")
    assert await other_user.list_items("/approvals") == []


def test_default_preview_shows_every_argument():
    class Arguments(ToolArguments):
        title: str
        labels: list[str]
        priority: int = 2
        due: str | None = None
        assignee: str | None = None

    preview = build_default_preview(Arguments(title="Fix", labels=["bug"], due=None))

    assert [(field.name, field.value, field.editable) for field in preview.fields] == [
        ("title", "Fix", True),
        ("labels", ["bug"], True),
        ("priority", "2", False),
    ]


@pytest.fixture
async def job_approval(server, user, agent):
    def request_approval(session):
        job = enqueue_job(
            session, user.id, "handoff", agent_id=UUID(agent["id"]), title="Job", job_input=ToolArguments()
        )
        fields = [ApprovalField(name="site", value="example.com")]
        request_job_approval(session, job, "submit_form", fields, session.current_time + timedelta(minutes=5))

    await server.database.run_transaction(request_approval)
    return await wait_for_approval(user)


async def test_decision_for_a_job_starts_no_turn(user, model, job_approval, wait_until_idle):
    response = await user.post(f"/approvals/{job_approval['id']}/approve")
    await wait_until_idle()

    assert response.json()["state"] == "approved"
    assert model.requests == []


async def test_approval_expires_with_its_job(user, job_approval):
    await user.post(f"/jobs/{job_approval['jobId']}/cancel")

    assert (await wait_for_approval(user))["state"] == "expired"
