import re

from tests.support.assertions import assert_error


def list_admin_routes(server):
    return [
        (method, re.sub(r"\{\w+\}", "US", path))
        for path, operations in server.app.openapi()["paths"].items()
        if path.startswith("/admin")
        for method in operations
    ]


async def test_every_admin_route_refuses_a_user_token_and_no_token(server, user, admin):
    routes = list_admin_routes(server)

    assert routes
    for method, path in routes:
        assert_error(await user.request(method, path), 403, "invalid_admin_token")
        assert_error(await server.anonymous.request(method, path), 403, "invalid_admin_token")


async def test_admin_api_is_disabled_without_a_token(admin, settings):
    settings.admin_token = None

    assert_error(await admin.get("/admin/prices"), 404, "not_found")
