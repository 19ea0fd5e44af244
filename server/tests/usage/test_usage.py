from uuid import UUID

import pytest
from sqlmodel import select

from deskmates.agents.service import get_active_agent
from deskmates.llm.types import ModelRequest, UserEntry
from deskmates.notifications.models import Notification
from deskmates.turns.model_access import ModelAccess
from deskmates.turns.service import enqueue_turn
from deskmates.turns.transcript import append_turn_message
from deskmates.usage.budgets import PAUSE_NOTICE, AgentBudgetReachedError
from dev.model_protocols.chat_completions import CHAT_COMPLETIONS
from dev.model_server import ScriptedReply, call_tool

INPUT_TOKENS = 999
# The input and the one token of the reply "OK".
REPLY_TOKENS = INPUT_TOKENS + 1


def fix_input_tokens(reply):
    return ScriptedReply(raw_events=list(CHAT_COMPLETIONS.generate_events(reply, INPUT_TOKENS)))


@pytest.fixture(autouse=True)
def use_fixed_usage(model):
    model.create_default_reply = lambda body: fix_input_tokens(ScriptedReply("OK"))


@pytest.fixture
async def exhausted_quota(settings, agent, socket):
    settings.rate_limits_enabled = True
    settings.daily_token_quota_free = REPLY_TOKENS
    await socket.run_turn(agent)


async def run_background_turn(user, agent, socket):
    def enqueue_webhook_turn(session):
        turn = enqueue_turn(session, get_active_agent(session, user.id, UUID(agent["id"])), "webhook")
        append_turn_message(session, turn, "tool", "A card was moved")
        return turn.id

    return await socket.wait_for_turn_end(
        str(await user.server.database.run_transaction(enqueue_webhook_turn))
    )


async def request_background_reply(user, agent, text="Has the price changed?"):
    model_access = ModelAccess(user.server.resources, user.server.app.state.model_client)
    request = ModelRequest("Compare the pages.", [UserEntry(text)])
    return await model_access.request_background_reply(user.id, UUID(agent["id"]), request)


async def set_token_limit(user, agent, token_limit):
    await user.patch(f"/agents/{agent['id']}", {"dailyTokenLimit": token_limit})


async def list_usage_entries(user):
    return (await user.get_json("/usage"))["entries"]


async def count_pause_notices(user, agent):
    """Return the number of notices in the thread and the number of notifications."""
    statement = select(Notification).where(Notification.kind == "budget")
    notifications = await user.server.list_rows(statement)
    texts = [message["text"] for message in await user.list_messages(agent)]
    return texts.count(PAUSE_NOTICE.en), len(notifications)


async def test_every_step_and_background_request_is_counted(user, agent, socket, model):
    model.queue_replies(fix_input_tokens(call_tool("list_tasks")))

    await socket.run_turn(agent)
    await run_background_turn(user, agent, socket)
    await request_background_reply(user, agent)

    assert await list_usage_entries(user) == [
        {
            "day": "2027-01-08",
            "agentId": agent["id"],
            "inputTokens": 4 * INPUT_TOKENS,
            "outputTokens": 3,
            "backgroundTokens": 2 * REPLY_TOKENS,
        }
    ]


async def test_step_whose_tool_fails_is_counted(user, agent, socket, model):
    model.queue_replies(fix_input_tokens(call_tool("delete_task", task_id=agent["id"])))

    await socket.run_turn(agent)

    assert (await list_usage_entries(user))[0]["inputTokens"] == 2 * INPUT_TOKENS


async def test_days_follow_the_users_time_zone(server, user, agent, socket):
    await user.patch("/me", {"timezone": "Asia/Tokyo"})
    await socket.run_turn(agent)
    await server.set_time("2027-01-08T15:30Z")

    await socket.run_turn(agent)

    report = await user.get_json("/usage", dayCount=2)
    assert report["days"] == [entry["day"] for entry in report["entries"]] == ["2027-01-08", "2027-01-09"]


async def test_stopped_reply_is_counted(user, agent, socket, model):
    model.queue_paused_reply("One two", token_index=1)
    turn_id = (await socket.send_message(agent, "Count"))["turnId"]
    await socket.wait_for_event("message:delta")

    await socket.emit_event("message:cancel", {"turnId": turn_id})
    await socket.wait_for_turn_end(turn_id)

    assert (await list_usage_entries(user))[0]["inputTokens"] > 0


async def test_other_user_sees_none_of_the_usage(agent, socket, other_user):
    await socket.run_turn(agent)

    assert await list_usage_entries(other_user) == []


async def test_turn_fails_at_the_quota_without_a_model_request(exhausted_quota, user, agent, socket, model):
    assert (await socket.run_turn(agent))["error"]["code"] == "model_quota_exceeded"
    assert len(model.requests) == 1
    assert (await user.get_json("/usage"))["quota"] == {
        "usedTokens": REPLY_TOKENS,
        "limitTokens": REPLY_TOKENS,
    }


async def test_deleting_the_agent_does_not_reset_the_quota(exhausted_quota, user, agent, socket):
    await user.delete(f"/agents/{agent['id']}")

    assert (await socket.run_turn(await user.create_agent()))["error"]["code"] == "model_quota_exceeded"


async def test_quota_resets_the_next_day(exhausted_quota, server, agent, socket):
    await server.advance_time(hours=12)

    assert "error" not in await socket.run_turn(agent)


async def test_higher_tier_has_its_own_quota(exhausted_quota, user, agent, socket):
    await user.set_tier("starter")

    assert "error" not in await socket.run_turn(agent)


async def test_disabling_rate_limits_lifts_the_quota(exhausted_quota, settings, agent, socket):
    settings.rate_limits_enabled = False

    assert "error" not in await socket.run_turn(agent)


async def test_personal_key_neither_needs_nor_uses_the_quota(exhausted_quota, user, agent, socket):
    await user.put("/me/model-key", {"provider": "gemini", "apiKey": "personal-key-1234"})

    assert "error" not in await socket.run_turn(agent)
    await user.delete("/me/model-key")
    assert (await user.get_json("/usage"))["quota"]["usedTokens"] == REPLY_TOKENS


async def test_limit_does_not_stop_the_users_chat(user, agent, socket):
    await set_token_limit(user, agent, 1)
    await socket.run_turn(agent)

    assert "error" not in await socket.run_turn(agent)
    assert await count_pause_notices(user, agent) == (0, 0)


async def test_all_background_work_pauses_with_one_notice(user, agent, socket, model):
    await set_token_limit(user, agent, REPLY_TOKENS)
    await socket.run_turn(agent)

    outcome = await run_background_turn(user, agent, socket)
    with pytest.raises(AgentBudgetReachedError):
        await request_background_reply(user, agent)

    assert outcome["error"]["code"] == "agent_budget_reached"
    assert len(model.requests) == 1
    assert await count_pause_notices(user, agent) == (1, 1)


async def test_raised_limit_resumes_work_and_is_announced_when_reached(user, agent, socket):
    await set_token_limit(user, agent, REPLY_TOKENS)
    await socket.run_turn(agent)
    await run_background_turn(user, agent, socket)

    await set_token_limit(user, agent, 2 * REPLY_TOKENS)

    assert "error" not in await run_background_turn(user, agent, socket)
    assert "error" in await run_background_turn(user, agent, socket)
    assert await count_pause_notices(user, agent) == (2, 2)


async def test_background_request_is_cut_to_the_context_window(settings, user, agent, model):
    settings.llm_context_tokens = 8_000

    await request_background_reply(user, agent, text="page " * 50_000)

    content = model.get_latest_messages()[-1]["content"]
    assert 10_000 < len(content) < 24_000
    assert content.endswith("cut to fit the context window]")
