"""Rate limits of routes that cost more than a query."""

from fastapi import params
from limits import RateLimitItem

from deskmates.core.resources import ResourcesDependency
from deskmates.users.sessions import CurrentUserId


def limit_user_rate(limit: RateLimitItem) -> params.Depends:
    """Create a route dependency that counts each request of the signed-in user against `limit`."""

    async def enforce_limit(resources: ResourcesDependency, user_id: CurrentUserId) -> None:
        await resources.rate_limiter.enforce_limit(limit, str(user_id))

    return params.Depends(enforce_limit)
