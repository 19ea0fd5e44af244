"""Authenticated requests to one provider."""

from typing import Any, Unpack

from deskmates.core.resources import Resources
from deskmates.integrations.provider import Credentials, Provider
from deskmates.integrations.transport import HttpResponse, RequestOptions, Transport

SECRET_NAME_SUFFIXES = ("token", "secret", "password")


class ProviderClient:
    """Uses fixed credentials: those of an account that is being connected or revoked."""

    def __init__(self, resources: Resources, provider: Provider, credentials: Credentials) -> None:
        self.resources = resources
        self.settings = resources.settings
        self.provider = provider
        self.credentials = credentials

    async def send_request(self, method: str, url: str, **options: Unpack[RequestOptions]) -> HttpResponse:
        headers = {**self.provider.headers, **options.get("headers", {})}
        if authorization := self.provider.build_authorization(self):
            headers.setdefault("Authorization", authorization)
        options["headers"] = headers
        return await self.send_anonymous_request(method, url, **options)

    async def send_anonymous_request(
        self, method: str, url: str, **options: Unpack[RequestOptions]
    ) -> HttpResponse:
        secrets = [value for name, value in self.credentials.items() if name.endswith(SECRET_NAME_SUFFIXES)]
        transport = Transport(self.resources, self.provider.name, self.provider.parse_failure, secrets)
        return await transport.send_request(method, url, options)

    async def get_json(self, url: str, **options: Unpack[RequestOptions]) -> Any:
        return (await self.send_request("GET", url, **options)).json

    async def post_json(self, url: str, **options: Unpack[RequestOptions]) -> Any:
        return (await self.send_request("POST", url, **options)).json
