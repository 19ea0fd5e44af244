import pytest

from tests.support.routines import create_routine, run_routine


@pytest.mark.parametrize("allowed_integrations", [["google_calendar"], []])
async def test_pulse_receives_the_calendar_only_if_its_agent_may_use_it(
    workspace, user, model, allowed_integrations
):
    await workspace.connect("google_calendar")
    await user.patch(f"/agents/{workspace.agent['id']}", {"allowedIntegrations": allowed_integrations})

    await run_routine(user, await create_routine(user, workspace.agent, isPulse=True))

    assert ("Design review" in model.get_latest_messages()[-1]["content"]) == bool(allowed_integrations)
