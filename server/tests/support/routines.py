from tests.support.waiting import wait_until


async def create_routine(user, agent, **fields):
    defaults = {"agentId": agent["id"], "title": "News", "prompt": "Check the news", "rrule": "FREQ=HOURLY"}
    return await user.create_record("/routines", **defaults | fields)


async def get_routine(user):
    (routine,) = await user.list_items("/routines")
    return routine


async def wait_for_run_end(user):
    """Return the user's only routine once its run has ended and any push for it has been sent."""

    async def has_run_ended():
        return (await get_routine(user))["lastRunState"] not in (None, "running")

    await wait_until(has_run_ended)
    await user.server.advance_time(seconds=5)
    return await get_routine(user)


async def run_routine(user, routine):
    await user.create_record(f"/routines/{routine['id']}/run")
    return await wait_for_run_end(user)
