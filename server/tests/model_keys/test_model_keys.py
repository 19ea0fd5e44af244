import pytest

from dev.model_server import ScriptedReply
from tests.support.assertions import assert_error

PATH = "/me/model-key"
API_KEY = "personal-secret-key-1234"
STORED_KEY = {"provider": "openai", "model": "scripted", "maskedKey": "••••1234"}


async def save_key(user, **fields):
    return await user.put(PATH, {"provider": "openai", "apiKey": API_KEY} | fields)


async def test_new_user_has_no_key(user):
    assert await user.get_json(PATH) == {
        "key": None,
        "providers": ["openai", "anthropic", "gemini"],
        "hasServerKey": True,
    }


async def test_pasted_key_is_trimmed_and_shown_masked(user):
    await save_key(user, apiKey=f" {API_KEY}\n")

    assert (await user.get_json(PATH))["key"] == STORED_KEY


@pytest.mark.parametrize(
    ("provider", "expected_path"),
    [("openai", "/v1/responses"), ("anthropic", "/v1/messages"), ("gemini", "/v1/chat/completions")],
)
async def test_personal_key_takes_priority(user, agent, socket, model, provider, expected_path):
    await save_key(user, provider=provider, model="scripted-small")

    await socket.run_turn(agent)

    request = model.wire_requests[-1]
    assert (request.path, request.api_key, request.body["model"]) == (
        expected_path,
        API_KEY,
        "scripted-small",
    )


async def test_server_key_is_used_after_removal(user, agent, socket, model):
    await save_key(user)

    await user.delete(PATH)
    await socket.run_turn(agent)

    assert model.wire_requests[-1].api_key == "server-model-key"


@pytest.mark.parametrize(
    ("failure", "expected_code"),
    [
        (ScriptedReply(status_code=401), "personal_key_rejected"),
        (ScriptedReply("insufficient_quota", status_code=429), "personal_key_out_of_credit"),
        (ScriptedReply(status_code=404), "personal_model_not_found"),
    ],
)
async def test_failing_key_shows_its_error_and_does_not_fall_back(
    user, agent, socket, model, failure, expected_code
):
    await save_key(user)
    model.create_default_reply = lambda body: failure

    assert (await socket.run_turn(agent))["error"]["code"] == expected_code
    assert_error(await user.post(f"{PATH}/test"), 422, expected_code)
    assert {request.api_key for request in model.wire_requests} == {API_KEY}


async def test_working_key_passes_the_test(user, model):
    await save_key(user)

    assert (await user.post(f"{PATH}/test")).status_code == 204
    assert model.wire_requests[-1].path == "/v1/responses"


async def test_model_is_changed_to_a_listed_one_without_the_key(user):
    await save_key(user)
    models = await user.list_items(f"{PATH}/models")

    response = await user.patch(PATH, {"model": models[1]["id"]})

    assert response.json()["key"] == STORED_KEY | {"model": "scripted-small"}


@pytest.mark.parametrize(
    ("patch", "expected_code"),
    [
        ({"model": "unlisted"}, "personal_model_not_found"),
        ({"model": "scripted", "provider": "gemini"}, "invalid_input"),
    ],
)
async def test_invalid_change_is_refused(user, patch, expected_code):
    await save_key(user)

    assert_error(await user.patch(PATH, patch), 422, expected_code)


async def test_rejected_key_leaves_the_previous_one(user):
    await save_key(user)

    assert_error(await save_key(user, apiKey="invalid-secret-key-5678"), 422, "personal_key_rejected")
    assert (await user.get_json(PATH))["key"] == STORED_KEY


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"apiKey": "sk-ant-secret-key-1234"}, "personal_key_provider_mismatch"),
        ({"apiKey": "secret-key\r\nHeader: value"}, "invalid_input"),
        ({"provider": "openai_compatible"}, "invalid_input"),
        ({"provider": "gemini"}, "personal_key_provider_not_allowed"),
        ({"baseUrl": "https://models.example.com"}, "invalid_input"),
    ],
)
async def test_invalid_input_is_refused_before_any_provider_request(
    settings, user, model, fields, expected_code
):
    settings.personal_key_providers = ["openai"]

    response = await save_key(user, **fields)

    assert_error(response, 422, expected_code)
    assert "secret" not in response.text
    assert model.wire_requests == []


async def test_key_appears_in_no_reply_log_or_file(settings, user, agent, socket, model, capfd, caplog):
    model.create_default_reply = lambda body: ScriptedReply(f"Incorrect key {API_KEY}", status_code=401)

    responses = [await save_key(user), await user.post(f"{PATH}/test")]
    await socket.run_turn(agent)

    responses += [await user.get(path) for path in (PATH, "/me", "/sync", f"/agents/{agent['id']}/messages")]
    files = [path.read_bytes() for path in settings.data_directory.rglob("*") if path.is_file()]
    outputs = [
        [response.text for response in responses],
        socket.events,
        capfd.readouterr(),
        caplog.text,
        files,
    ]
    assert [API_KEY in str(output) for output in outputs] == [False] * len(outputs)


async def test_other_user_cannot_see_or_use_the_key(user, other_user):
    await save_key(user)

    await other_user.delete(PATH)

    assert (await other_user.get_json(PATH))["key"] is None
    assert_error(await other_user.get(f"{PATH}/models"), 404, "not_found")
    assert_error(await other_user.post(f"{PATH}/test"), 404, "not_found")
    assert_error(await other_user.patch(PATH, {"model": "scripted"}), 404, "not_found")
    assert (await user.get_json(PATH))["key"] == STORED_KEY
