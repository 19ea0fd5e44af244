import pytest

from tests.handoffs.team import Team


@pytest.fixture
def extra_features(letters):
    return [letters.create_feature]


@pytest.fixture
async def team(user, model):
    await user.set_tier("plus")
    team = Team(user, model)
    for name in ("Ada", "Bob"):
        await team.add_agent(name)
    return team
