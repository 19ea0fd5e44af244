from uuid import UUID, uuid4

import pytest
from sqlmodel import select

from deskmates.agents.service import get_active_agent
from deskmates.turns.models import Turn
from deskmates.turns.service import enqueue_turn
from deskmates.turns.transcript import append_turn_message
from dev.model_server import call_tool
from dev.scripted_model.conversation import parse_conversation
from dev.scripted_model.stand_in import choose_reply
from tests.support.routines import create_routine, get_routine, run_routine
from tests.support.waiting import wait_until

TOOL_ARGUMENTS = {"title": "News", "prompt": "Check", "rrule": "FREQ=DAILY", "starts_at": "2027-01-09T08:00"}

pytestmark = pytest.mark.usefixtures("push_token")


async def test_agent_creates_and_pauses_a_routine_from_chat(user, agent, socket, model):
    model.create_default_reply = lambda body: choose_reply(parse_conversation(body))

    await socket.run_turn(agent, "Every morning at 8, summarise my day")
    assert (await get_routine(user))["nextRunAt"] == "2027-01-09T08:00:00Z"
    await socket.run_turn(agent, "Pause my check-in")

    assert (await get_routine(user))["paused"]


async def test_agent_cannot_change_another_agents_routine(user, agent):
    await user.set_tier("plus")
    routine = await create_routine(user, agent)

    message = await user.run_tool(
        await user.create_agent("Bo"), "update_routine", routine_id=routine["id"], prompt="New"
    )

    assert message["error"]["code"] == "not_found"


async def test_run_cannot_create_a_routine(user, agent, model):
    model.queue_replies(call_tool("create_routine", **TOOL_ARGUMENTS))

    await run_routine(user, await create_routine(user, agent))

    assert (await user.list_messages(agent))[1]["error"]["code"] == "unknown_tool"


@pytest.mark.parametrize("requires_confirmation", [True, False])
async def test_routine_inherits_the_confirmation_requirement_of_a_handoff(
    server, user, model, requires_confirmation
):
    agent = await user.create_agent(requiresConfirmation=False)
    model.queue_replies(call_tool("create_routine", **TOOL_ARGUMENTS))

    def enqueue_handed_off_turn(session):
        stored_agent = get_active_agent(session, user.id, UUID(agent["id"]))
        turn = enqueue_turn(
            session, stored_agent, "job", handoff_chain=[uuid4()], requires_confirmation=requires_confirmation
        )
        append_turn_message(session, turn, "tool", "Schedule a check-in")

    await server.database.run_transaction(enqueue_handed_off_turn)
    (routine,) = await wait_until(lambda: user.list_items("/routines"))
    await run_routine(user, routine)

    turn = await server.database.run_query(
        lambda session: session.exec(select(Turn).filter_by(origin="routine")).one()
    )
    assert turn.requires_confirmation == requires_confirmation
