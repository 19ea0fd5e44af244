import asyncio

import pytest

from tests.support.assertions import assert_error


async def test_free_user_cannot_create_a_second_agent(user, agent):
    assert_error(await user.post("/agents", {"name": "Bo", "kind": "image"}), 403, "agent_limit_reached")


@pytest.mark.parametrize(("tier", "expected_count"), [("free", 1), ("starter", 5), ("plus", 15), ("pro", 50)])
async def test_concurrent_requests_stop_at_the_tier_limit(user, tier, expected_count):
    await user.set_tier(tier)

    responses = await asyncio.gather(
        *(user.post("/agents", {"name": "Bo"}) for _ in range(expected_count + 4))
    )

    assert sum(response.status_code == 201 for response in responses) == expected_count


async def test_repeated_id_returns_the_existing_agent(user, agent):
    assert await user.create_agent(id=agent["id"]) == agent


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"name": "x" * 41},
        {"instructions": "x" * 4001},
        {"kind": "guide"},
        {"allowedIntegrations": ["fax"]},
    ],
)
async def test_invalid_agent_is_not_stored(user, fields):
    assert_error(await user.post("/agents", {"name": "Bo"} | fields), 422, "invalid_input")
    assert len(await user.list_items("/agents")) == 1


async def test_patch_changes_only_the_given_fields(user):
    agent = await user.create_agent(instructions="Be brief")

    updated_agent = (await user.patch(f"/agents/{agent['id']}", {"name": "Bo"})).json()

    assert (updated_agent["name"], updated_agent["instructions"]) == ("Bo", "Be brief")


async def test_restoring_an_archived_agent_checks_the_limit(user, agent):
    await user.patch(f"/agents/{agent['id']}", {"archived": True})
    await user.create_agent("Bo")

    assert_error(await user.patch(f"/agents/{agent['id']}", {"archived": False}), 403, "agent_limit_reached")


async def test_archived_agent_takes_no_messages(user, agent, socket):
    await user.patch(f"/agents/{agent['id']}", {"archived": True})

    assert (await socket.send_message(agent, "Hello"))["error"]["code"] == "agent_read_only"


@pytest.fixture
async def downgraded_agents(user):
    await user.set_tier("starter")
    agents = [await user.create_agent(name) for name in ("First", "Second", "Third")]
    await user.set_tier("free")
    return agents


async def list_over_limit_names(user):
    return {agent["name"] for agent in await user.list_items("/agents") if agent["overLimit"]}


async def test_downgrade_keeps_the_oldest_agent_active(user, downgraded_agents):
    assert await list_over_limit_names(user) == {"Second", "Third"}


async def test_archiving_activates_the_next_agent(user, downgraded_agents):
    await user.patch(f"/agents/{downgraded_agents[0]['id']}", {"archived": True})

    assert await list_over_limit_names(user) == {"Third"}


async def test_guide_cannot_be_deleted(user):
    guide = await user.get_guide()

    assert_error(await user.delete(f"/agents/{guide['id']}"), 403, "guide_protected")


async def test_guide_name_follows_the_language(user):
    await user.patch("/me", {"language": "es"})

    assert (await user.get_guide())["name"] == "Guía"


async def test_guide_cannot_be_archived(user):
    guide = await user.get_guide()

    assert_error(await user.patch(f"/agents/{guide['id']}", {"archived": True}), 403, "guide_protected")


async def test_deleting_an_agent_removes_its_messages(user, agent, socket):
    cursor = (await user.get_json("/sync"))["cursor"]
    await socket.run_turn(agent)

    await user.delete(f"/agents/{agent['id']}")

    assert (await user.get_json("/sync", cursor=cursor))["messages"] == []


async def test_deleting_an_agent_keeps_its_tasks(user, agent):
    await user.run_tool(agent, "create_task", title="Pay rent")

    await user.delete(f"/agents/{agent['id']}")

    assert [(task["title"], task["agentId"]) for task in await user.list_items("/tasks")] == [
        ("Pay rent", None)
    ]


async def test_agent_can_be_deleted_during_a_reply(user, agent, socket, model):
    model.queue_paused_reply("One two", token_index=1)
    await socket.send_message(agent, "Hello")
    await socket.wait_for_event("message:delta")

    assert (await user.delete(f"/agents/{agent['id']}")).status_code == 204
