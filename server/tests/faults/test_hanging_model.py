import pytest


@pytest.mark.parametrize("token_index", [0, 1])
async def test_hanging_model_fails_the_turn_and_a_retry_answers(
    settings, user, agent, socket, model, token_index
):
    settings.llm_stall_timeout_seconds = 0.5
    # More than the client's automatic attempts, so that each of them hangs.
    resume_events = [model.queue_paused_reply("One two", token_index=token_index) for _ in range(10)]
    outcome = await socket.run_turn(agent)
    assert outcome["error"]["code"] == "model_timed_out"

    settings.llm_stall_timeout_seconds = 60
    for resume_event in resume_events:
        resume_event.set()
    await user.post(f"/turns/{outcome['turnId']}/retry")

    assert (await socket.wait_for_event("message:done"))["message"]["text"] == "One two"
