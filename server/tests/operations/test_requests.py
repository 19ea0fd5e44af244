import json

import pytest

from deskmates.core.body_limit import MAX_BODY_BYTES
from tests.support.assertions import assert_error
from tests.support.server import PASSWORD
from tests.support.waiting import wait_until


async def find_log_entry(node, response):
    request_id = response.headers["x-request-id"]
    lines = await wait_until(lambda: [line for line in node.read_log().splitlines() if request_id in line])
    return json.loads(lines[0])


async def test_log_line_has_the_request_id_and_the_route_template(start_node):
    node = await start_node()
    user = await node.sign_up()

    entry = await find_log_entry(node, await user.get(f"/agents/{user.id}"))

    assert (entry["route"], entry["status_code"]) == ("/agents/{agent_id}", 404)


async def test_log_holds_no_text_or_secret(settings, start_node):
    node = await start_node()
    user = await node.sign_up()
    await (await user.connect_socket()).run_turn(await user.create_agent(), "private words")
    await find_log_entry(node, await user.get("/auth/magic/open?token=private"))

    secrets = ["private", PASSWORD, user.email, user.token, settings.llm_api_key.get_secret_value()]
    assert [secret for secret in secrets if secret in node.read_log()] == []


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_address"), [([], "127.0.0.1"), (["127.0.0.1"], "203.0.113.9")]
)
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    settings, start_node, trusted_proxies, expected_address
):
    settings.trusted_proxies = trusted_proxies
    node = await start_node()

    response = await node.anonymous.get("/health", headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.9"})

    assert (await find_log_entry(node, response))["client_address"] == expected_address


async def test_oversized_body_is_refused_with_the_limit(user):
    response = await user.post("/notes", {"title": "x" * MAX_BODY_BYTES})

    assert_error(response, 413, "body_too_large")
    assert str(MAX_BODY_BYTES) in response.json()["message"]


async def test_oversized_body_without_a_length_is_refused(user):
    async def generate_chunks():
        yield b" " * MAX_BODY_BYTES
        yield b"{}"

    assert_error(await user.post("/notes", content=generate_chunks()), 413, "body_too_large")
