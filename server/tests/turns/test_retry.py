from sqlmodel import select

from deskmates.turns.lifecycle import recover_turn
from deskmates.turns.models import Turn
from dev.model_server import ScriptedReply, call_tool
from tests.support.letters import LETTER, wait_for_approval
from tests.support.waiting import wait_until

FAILURE = ScriptedReply(status_code=401)
SEND_CALL = call_tool("send_letter", **LETTER)


async def test_retry_asks_before_sending_again(
    user, unconfirmed_agent, socket, model, letters, wait_until_idle
):
    model.queue_replies(SEND_CALL, FAILURE, SEND_CALL)
    turn_id = (await socket.run_turn(unconfirmed_agent))["turnId"]

    await user.post(f"/turns/{turn_id}/retry")
    await wait_until_idle()

    assert letters.sent_letters == [LETTER]
    assert len(await user.list_items("/approvals")) == 1


async def test_retry_asks_when_a_later_turn_may_have_sent_it(
    user, unconfirmed_agent, socket, model, letters, wait_until_idle
):
    model.queue_replies(FAILURE, SEND_CALL, "Sent", SEND_CALL)
    turn_id = (await socket.run_turn(unconfirmed_agent, "Send it"))["turnId"]
    await socket.run_turn(unconfirmed_agent, "Please send it")

    await user.post(f"/turns/{turn_id}/retry")
    await wait_until_idle()

    assert letters.sent_letters == [LETTER]


async def test_retry_of_a_turn_that_did_nothing_needs_no_approval(
    user, unconfirmed_agent, socket, model, letters, wait_until_idle
):
    model.queue_replies(FAILURE, SEND_CALL)
    turn_id = (await socket.run_turn(unconfirmed_agent))["turnId"]

    await user.post(f"/turns/{turn_id}/retry")
    await wait_until_idle()

    assert letters.sent_letters == [LETTER]


async def test_retry_does_not_repeat_an_approved_call(user, agent, socket, model, letters, wait_until_idle):
    (card,) = (await user.run_tool(agent, "send_letter", **LETTER))["cards"]
    model.queue_replies(FAILURE, "Sent")
    await user.post(f"/approvals/{card['approvalId']}/approve")
    turn_id = (await socket.wait_for_event("message:failed"))["turnId"]

    await user.post(f"/turns/{turn_id}/retry")
    await wait_until_idle()

    assert letters.sent_letters == [LETTER]
    assert (await user.list_messages(agent))[-1]["text"] == "Sent"


async def test_abandoned_approved_call_has_an_unknown_outcome_and_is_not_retried(
    server, user, agent, letters, wait_until_idle
):
    def recover_running_turn(session):
        turn = session.exec(select(Turn).where(Turn.state == "running")).one()
        recover_turn(session, turn)
        return turn.id

    letters.send_event.clear()
    (card,) = (await user.run_tool(agent, "send_letter", **LETTER))["cards"]
    await user.post(f"/approvals/{card['approvalId']}/approve")
    await wait_until(lambda: letters.sent_letters)
    turn_id = await server.database.run_transaction(recover_running_turn)
    letters.send_event.set()

    response = await user.post(f"/turns/{turn_id}/retry")
    await wait_until_idle()

    assert response.status_code == 204
    assert (await wait_for_approval(user))["outcome"] == "unknown"
    assert letters.sent_letters == [LETTER]


async def test_retried_turn_reads_the_turns_that_followed_it(user, agent, socket, model, wait_until_idle):
    model.queue_replies(FAILURE, "Second answer")
    turn_id = (await socket.run_turn(agent, "First"))["turnId"]
    await socket.run_turn(agent, "Second")

    await user.post(f"/turns/{turn_id}/retry")
    await wait_until_idle()

    texts = [message["content"].splitlines()[-1] for message in model.get_latest_messages()[1:]]
    assert texts == ["Second", "Second answer", "First"]


async def test_failed_turn_is_the_preview_of_the_thread(user, agent, socket, model):
    model.queue_replies(FAILURE)

    await socket.run_turn(agent)

    assert (await user.get_json(f"/agents/{agent['id']}"))["lastMessageText"] == "Couldn’t finish the reply"
