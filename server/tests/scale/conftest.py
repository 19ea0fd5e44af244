import httpx2
import pytest

from deskmates.app import Adapters, create_app
from deskmates.core.engine import open_connection
from dev.account_seeding import AccountSeeder


@pytest.fixture(autouse=True)
def push_server(push_server):
    """Every seeded account has a device."""
    return push_server


@pytest.fixture
def seed_account(settings, clock):
    seeder = AccountSeeder(0, clock.get_current_time())

    def seed_account(size, **user_values):
        account = seeder.add_account(size, **user_values)
        with open_connection(settings) as connection:
            seeder.insert_rows(connection)
        return account

    return seed_account


@pytest.fixture
async def idle_app(settings, clock):
    """The application without its lifespan, so that no background work runs by itself."""
    app = create_app(settings, Adapters(clock=clock))
    yield app
    await app.state.resources.close()


@pytest.fixture
def database(idle_app):
    return idle_app.state.resources.database


@pytest.fixture
async def send_request(idle_app):
    """Call `idle_app`. In `route`, `{agent_id}` stands for the account's first agent."""
    async with httpx2.AsyncClient(
        transport=httpx2.ASGITransport(idle_app), base_url="http://localhost"
    ) as client:

        async def send_request(account, route, body=None):
            method, path = route.format(agent_id=account.agent_ids[0]).split()
            headers = {"Authorization": f"Bearer {account.token}"}
            response = await client.request(method, path, json=body, headers=headers)
            assert response.is_success, response.text
            return response.json() if response.content else None

        yield send_request
