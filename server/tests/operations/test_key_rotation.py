import pytest
from pydantic import SecretStr

API_KEY = "personal-secret-key-1234"
NEW_SECRET_KEY = SecretStr("another-secret-key-with-32-characters")


@pytest.fixture(autouse=True)
async def personal_key(user):
    await user.put("/me/model-key", {"provider": "openai", "apiKey": API_KEY})


async def test_secret_is_readable_without_the_old_key_after_rotation(
    server, settings, user, agent, model, run_command
):
    settings.previous_secret_key, settings.secret_key = settings.secret_key, NEW_SECRET_KEY
    run_command("rotate-secrets")
    settings.previous_secret_key = None
    await server.restart()

    await (await user.connect_socket()).run_turn(agent)

    assert model.wire_requests[-1].api_key == API_KEY


async def test_rotation_fails_without_the_old_key(settings, run_command):
    settings.secret_key = NEW_SECRET_KEY

    result = run_command("rotate-secrets")

    assert result.exit_code == 2
    assert "another DESKMATES_SECRET_KEY" in result.output
