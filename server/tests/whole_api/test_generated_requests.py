import asyncio
import json
from collections import defaultdict
from urllib.parse import quote

import pytest

from tests.whole_api.generation import generate_inputs
from tests.whole_api.routes import get_input_schemas, list_routes, resolve_references

# Success needs a secret, a signature, a program or a state that no generated request has.
REFUSED_ROUTES = {
    "POST /auth/login",
    "POST /auth/magic/verify",
    "PUT /me/password",
    "DELETE /me",
    "POST /turns/{turn_id}/retry",
    "POST /approvals/{approval_id}/reject",
    "POST /attachments",
    "GET /attachments/{attachment_id}/text",
    "POST /messages/{message_id}/pdf",
    "POST /integrations/oauth/complete",
    "POST /integrations/{provider}/credentials",
    "POST /purchases",
    "POST /purchases/callback",
    "POST /rewards",
    "GET /rewards/callback",
    "DELETE /admin/prices/{region}",
    "DELETE /admin/settings/{name}",
}


def encode_component(value):
    return quote(str(value), safe="", errors="surrogatepass")


async def send_request(client, route, inputs):
    path = route.path.format_map({name: encode_component(value) for name, value in inputs["path"].items()})
    query = "&".join(
        f"{name}={encode_component(value)}" for name, value in inputs["query"].items() if value is not None
    )
    content = json.dumps(inputs["body"]) if "body" in inputs else None
    headers = {"Content-Type": "application/json"}
    return await client.request(route.method, f"{path}?{query}", content=content, headers=headers)


@pytest.fixture
def fixed_values(settings, user, record_ids):
    """Existing records, so that handlers are reached, and only local fakes as addresses."""
    values = record_ids | {
        "user_id": str(user.id),
        "llm_base_url": settings.llm_base_url,
        "image_base_url": settings.image_base_url,
    }
    return {name: [value] for name, value in values.items()}


@pytest.mark.parametrize("method", ["GET", "POST", "PUT", "PATCH", "DELETE"])
async def test_generated_requests_cause_no_internal_error(server, admin, user, fixed_values, method):
    failures = {}
    is_success_by_route = defaultdict(bool)
    for route in list_routes(server.app):
        if route.method != method or route.path not in server.app.openapi()["paths"]:
            continue
        # A new session for each route, since one of them signs out.
        client = admin if route.is_admin else await server.log_in(user)
        values = fixed_values | (
            {"agent_id": fixed_values["image_agent_id"]} if route.path == "/images" else {}
        )
        for inputs in await asyncio.to_thread(generate_inputs, get_input_schemas(server.app, route), values):
            response = await send_request(client, route, inputs)
            is_success_by_route[str(route)] |= response.is_success
            if response.status_code == 500 or "database_unavailable" in response.text:
                failures.setdefault(str(route), f"{inputs!a:.400} {response.text}")

    assert failures == {}, json.dumps(failures, indent=2)
    assert {name for name, is_success in is_success_by_route.items() if not is_success} <= REFUSED_ROUTES


@pytest.mark.parametrize(
    ("event_name", "schema_name"),
    [("message:send", "MessageSendRequest"), ("message:cancel", "MessageCancelRequest")],
)
async def test_generated_events_cause_no_internal_error(
    server, socket, fixed_values, event_name, schema_name
):
    schemas = {"body": resolve_references({"$ref": schema_name}, server.app.openapi())}

    for inputs in await asyncio.to_thread(generate_inputs, schemas, fixed_values):
        acknowledgement = await socket.emit_event(event_name, inputs["body"])
        assert acknowledgement.get("error", {}).get("code") != "internal_error", ascii(inputs)
