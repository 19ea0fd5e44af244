from tests.support.assertions import assert_error


async def test_created_task_keeps_its_agent(user, agent):
    assert (await user.create_record("/tasks", title="Pay", agentId=agent["id"]))["agentId"] == agent["id"]


async def test_task_for_a_deleted_agent_is_created_without_it(user, agent):
    await user.delete(f"/agents/{agent['id']}")

    assert (await user.create_record("/tasks", title="Pay", agentId=agent["id"]))["agentId"] is None


async def test_task_for_another_users_agent_is_refused(other_user, agent):
    assert_error(await other_user.post("/tasks", {"title": "Pay", "agentId": agent["id"]}), 404, "not_found")
