import asyncio

import pytest
import socketio

from tests.support.assertions import assert_error
from tests.support.client import ApiClient
from tests.support.databases import requires_sqlite
from tests.support.server import PASSWORD
from tests.support.waiting import wait_until

SIGNUP = {"email": "ada@example.com", "password": PASSWORD, "region": "US", "timezone": "UTC"}


async def test_signup_creates_only_the_guide(user):
    assert [agent["kind"] for agent in await user.list_items("/agents")] == ["guide"]


async def test_signup_credits_20_coins_through_the_ledger(user):
    ledger = await user.list_items("/coins/ledger")

    assert [(entry["reason"], entry["delta"]) for entry in ledger] == [("signup", 20)]
    assert (await user.get_json("/me"))["coinBalance"] == 20


async def test_concurrent_signups_create_one_account(server):
    responses = await asyncio.gather(*(server.anonymous.post("/auth/signup", SIGNUP) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_email_is_compared_without_case_or_spaces(server):
    await server.sign_up(email="ada@example.com")

    response = await server.anonymous.post(
        "/auth/login", {"email": " ADA@Example.com ", "password": PASSWORD}
    )

    assert response.json()["user"]["email"] == "ada@example.com"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("email", "ada"), ("password", "short"), ("region", "USA"), ("timezone", "Mars/Base")],
)
async def test_invalid_signup_names_the_field_and_stores_nothing(server, field_name, value):
    response = await server.anonymous.post("/auth/signup", SIGNUP | {field_name: value})

    assert_error(response, 422, "invalid_input")
    assert field_name in response.json()["message"]
    assert (await server.anonymous.post("/auth/signup", SIGNUP)).status_code == 201


async def test_wrong_password_and_unknown_email_get_the_same_error(server, user):
    wrong_password = await server.anonymous.post(
        "/auth/login", {"email": user.email, "password": "incorrect"}
    )
    unknown_email = await server.anonymous.post("/auth/login", SIGNUP)

    assert_error(wrong_password, 400, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


@requires_sqlite
async def test_token_and_password_are_not_stored(settings, user):
    stored_bytes = b"".join(path.read_bytes() for path in settings.data_directory.glob("deskmates.db*"))

    assert user.email.encode() in stored_bytes
    assert user.token.encode() not in stored_bytes
    assert PASSWORD.encode() not in stored_bytes


async def test_logout_revokes_only_its_own_session(server, user):
    second_device = await server.log_in(user)

    await user.post("/auth/logout")

    assert_error(await user.get("/me"), 401, "invalid_session")
    assert (await second_device.get("/me")).status_code == 200


async def test_logout_closes_only_its_own_sockets(server, user, socket):
    second_socket = await (await server.log_in(user)).connect_socket()

    await user.post("/auth/logout")

    await wait_until(lambda: not socket.client.connected)
    assert second_socket.client.connected


async def test_socket_refuses_an_unknown_token(server):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await ApiClient(server, "unknown").connect_socket()


async def test_password_change_needs_the_current_password(user):
    assert_error(await user.put("/me/password", {"password": "another password"}), 400, "invalid_credentials")


async def test_password_change_ends_other_sessions(server, user):
    second_device = await server.log_in(user)

    await user.put("/me/password", {"password": "another password", "currentPassword": PASSWORD})

    assert (await second_device.get("/me")).status_code == 401
    assert (await user.get("/me")).status_code == 200


async def test_login_is_rate_limited(server, settings):
    settings.rate_limits_enabled = True

    responses = [await server.anonymous.post("/auth/login", SIGNUP) for _ in range(11)]

    assert [response.status_code for response in responses] == [400] * 10 + [429]


async def test_signup_is_rate_limited(server, settings):
    settings.rate_limits_enabled = True
    for _ in range(30):
        await server.sign_up()

    assert_error(await server.anonymous.post("/auth/signup", SIGNUP), 429, "rate_limited")


@pytest.mark.parametrize("changes", [{"tier": "pro"}, {"coinBalance": 999}, {"region": "IN"}])
async def test_user_cannot_change_operator_fields(user, changes):
    assert_error(await user.patch("/me", changes), 422, "invalid_input")
