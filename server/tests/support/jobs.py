from tests.support.waiting import wait_until


async def wait_for_job_end(user, job):
    async def find_ended_job():
        current_job = await user.get_json(f"/jobs/{job['id']}")
        return current_job if current_job["endedAt"] else None

    return await wait_until(find_ended_job)
