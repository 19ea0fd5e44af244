"""Every route and socket event needs a session and checks ownership, unless it is listed here."""

from collections import defaultdict
from uuid import uuid4

import pytest
import socketio

from tests.support.client import ApiClient
from tests.whole_api.routes import get_input_schemas, list_routes

PUBLIC_ROUTES = {
    "GET /health",
    "GET /openapi.json",
    "POST /auth/signup",
    "POST /auth/login",
    "POST /auth/magic",
    "GET /auth/magic/open",
    "POST /auth/magic/verify",
    # These verify a signature or a single-use state.
    "GET /integrations/oauth/callback",
    "POST /purchases/callback",
    "GET /rewards/callback",
    "POST /webhooks/{provider_id}",
    "POST /webhooks/{provider_id}/{integration_id}",
    "GET /webhooks/{provider_id}/{integration_id}",
}
# Inputs that refer to no record.
UNOWNED_INPUT_NAMES = {"provider", "editorId"}
VALID_BODIES = {
    "POST /agents": {"name": "Bob"},
    "POST /agents/{agent_id}/read": {"sequence": 1},
    "POST /images": {"prompt": "A fox", "expectedPrice": 5},
    "POST /memories": {"text": "Prefers coffee"},
    "POST /notes": {"title": "Ideas"},
    "POST /reminders": {"text": "Call", "fireAt": "2027-06-01T09:00:00Z"},
    "POST /routines": {"title": "News", "prompt": "Check the news", "rrule": "FREQ=DAILY"},
    "POST /tasks": {"title": "Pay"},
    "PATCH /integrations/accounts/{account_id}": {"updateAgentId": None},
    "message:send": {"clientMessageId": "1", "text": "Hello"},
}
# For each id in a body or a query, its key in `record_ids`.
REFERENCES = {
    "GET /history": {"agentId": "agent_id"},
    "POST /agents": {"id": "agent_id"},
    "POST /images": {"id": "job_id", "agentId": "image_agent_id"},
    "POST /memories": {"id": "memory_id"},
    "POST /notes": {"id": "note_id", "photoIds": "attachment_id"},
    "POST /reminders": {"id": "reminder_id"},
    "POST /routines": {"id": "routine_id", "agentId": "agent_id"},
    "POST /tasks": {"id": "task_id", "agentId": "agent_id"},
    "PATCH /notes/{note_id}": {"photoIds": "attachment_id"},
    "PATCH /integrations/accounts/{account_id}": {"updateAgentId": "agent_id"},
    "message:send": {"agentId": "agent_id", "attachmentIds": "attachment_id"},
    "message:cancel": {"turnId": "turn_id"},
}


def list_user_routes(server):
    return [
        route for route in list_routes(server.app) if str(route) not in PUBLIC_ROUTES and not route.is_admin
    ]


def get_socket_server(server):
    app = server.app.middleware_stack
    while not isinstance(app, socketio.ASGIApp):
        app = app.app
    return app.engineio_server


def list_socket_events(server):
    return set(get_socket_server(server).handlers["/"]) - {"connect", "disconnect"}


def list_reference_names(server, route):
    schemas = get_input_schemas(server.app, route)
    properties = schemas["query"]["properties"] | schemas.get("body", {}).get("properties", {})
    return {name for name, schema in properties.items() if "'uuid'" in str(schema)} - UNOWNED_INPUT_NAMES


def build_inputs(operation_name, own_ids, foreign_ids, foreign_name):
    """Build valid inputs in which only `foreign_name` refers to another user's record."""
    inputs = dict(VALID_BODIES.get(operation_name, {}))
    for name, key in REFERENCES[operation_name].items():
        record_id = (
            foreign_ids[key] if name == foreign_name else str(uuid4()) if name == "id" else own_ids[key]
        )
        inputs[name] = [record_id] if name.endswith("Ids") else record_id
    return inputs


async def collect_status_codes(client, routes, path_values):
    status_codes = {}
    for route in routes:
        body = None if route.method == "GET" else VALID_BODIES.get(str(route), {})
        response = await client.request(route.method, route.path.format_map(path_values), json=body)
        status_codes[str(route)] = response.status_code
    return status_codes


@pytest.mark.parametrize("token", [None, "unknown-token"])
async def test_every_route_requires_a_session(server, token):
    status_codes = await collect_status_codes(
        ApiClient(server, token), list_user_routes(server), defaultdict(uuid4)
    )

    assert status_codes == dict.fromkeys(status_codes, 401)


async def test_every_admin_route_requires_the_admin_token(server, admin, user):
    routes = [route for route in list_routes(server.app) if route.is_admin]

    for client in (server.anonymous, user):
        status_codes = await collect_status_codes(client, routes, defaultdict(uuid4))
        assert status_codes == dict.fromkeys(status_codes, 403)


async def test_every_public_route_exists(server):
    assert {str(route) for route in list_routes(server.app)} >= PUBLIC_ROUTES


@pytest.mark.parametrize("token", [None, "unknown-token"])
async def test_socket_requires_a_session(server, token):
    assert set(get_socket_server(server).handlers) == {"/"}
    with pytest.raises(socketio.exceptions.ConnectionError):
        await ApiClient(server, token).connect_socket()


async def test_every_path_id_is_checked_for_ownership(server, user, other_user, record_ids):
    routes = [route for route in list_user_routes(server) if set(route.parameter_names) - UNOWNED_INPUT_NAMES]

    status_codes = await collect_status_codes(other_user, routes, record_ids)
    owner_status_codes = await collect_status_codes(user, routes, record_ids)

    assert status_codes == dict.fromkeys(status_codes, 404)
    assert [name for name, status_code in owner_status_codes.items() if status_code == 404] == []


async def test_every_body_and_query_id_is_checked_for_ownership(server, user, record_ids, other_record_ids):
    for route in list_user_routes(server):
        assert list_reference_names(server, route) == set(REFERENCES.get(str(route), {})), route
        for name in REFERENCES.get(str(route), {}):
            inputs = build_inputs(str(route), record_ids, other_record_ids, name)
            path = route.path.format_map(record_ids)
            if route.method == "GET":
                assert await user.list_items(path, **inputs) == [], (route, name)
            else:
                assert (await user.request(route.method, path, json=inputs)).status_code == 404, (route, name)


async def test_every_socket_event_is_checked_for_ownership(server, socket, record_ids, other_record_ids):
    for event_name in list_socket_events(server):
        for name in REFERENCES[event_name]:
            payload = build_inputs(event_name, record_ids, other_record_ids, name)
            acknowledgement = await socket.emit_event(event_name, payload)
            assert acknowledgement["error"]["code"] == "not_found", (event_name, name)


async def test_no_list_holds_another_users_record(server, user, other_user, record_ids):
    private_values = [*record_ids.values(), user.email]
    for route in list_user_routes(server):
        if route.method == "GET" and not route.parameter_names:
            response = await other_user.get(route.path, params={"query": "Ideas"})
            assert response.status_code != 422, route
            assert [value for value in private_values if value in response.text] == [], route
