import pytest
from sqlmodel import select

from deskmates.turns.models import Turn
from tests.runtime.team import Team
from tests.support.letters import LetterService
from tests.support.waiting import wait_until


@pytest.fixture
def letters():
    return LetterService()


@pytest.fixture
def extra_features(letters):
    return [letters.create_feature]


@pytest.fixture
async def unconfirmed_agent(user):
    return await user.create_agent(requiresConfirmation=False)


@pytest.fixture
def wait_until_idle(server):
    """Return a function that waits until no turn is queued or running."""

    def is_idle(session):
        return not session.exec(select(Turn.id).where(Turn.state.in_(("queued", "running")))).first()

    return lambda: wait_until(lambda: server.database.run_query(is_idle))


@pytest.fixture
async def team(user, model):
    await user.set_tier("plus")
    team = Team(user, model)
    for name in ("Ada", "Bob"):
        await team.add_agent(name)
    return team
