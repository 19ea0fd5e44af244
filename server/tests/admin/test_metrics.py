from prometheus_client.parser import text_string_to_metric_families


async def test_metrics_cover_requests_sockets_and_turns(admin, user, agent, socket):
    await socket.run_turn(agent)
    await user.get(f"/agents/{agent['id']}")

    response = await admin.get("/admin/metrics")

    samples = {family.name: family.samples for family in text_string_to_metric_families(response.text)}
    routes = {sample.labels["route"] for sample in samples["deskmates_http_request_seconds"]}
    assert "/agents/{agent_id}" in routes
    assert samples["deskmates_connected_sockets"][0].value == 1
    assert {"origin": "user", "state": "done"} in [
        sample.labels for sample in samples["deskmates_ended_turns"]
    ]
