"""The development consent page, as a phone's browser uses it."""

import pytest
from yarl import URL

from deskmates.feature import Feature
from dev.providers.stand_in import start_provider_stand_ins


@pytest.fixture
async def extra_features(settings):
    settings.github_client_id = "real-client"
    async with start_provider_stand_ins(settings) as routers:
        yield [lambda _resources: Feature(routers=routers)]


async def test_consent_is_served_by_the_server_and_returns_by_deep_link(server, user):
    url = URL((await user.create_record("/integrations/gmail/authorize"))["authorizationUrl"])

    consent = await server.anonymous.post(url.raw_path_qs, data={"account": "work@example.com"})
    link = URL((await server.anonymous.get(consent.headers["Location"])).headers["Location"])

    account = await user.create_record("/integrations/oauth/complete", ticket=link.query["ticket"])
    assert account["label"] == "work@example.com"


async def test_configured_provider_is_not_replaced(server, settings):
    assert not [prefix for prefix in settings.integration_url_overrides if "github" in prefix]
