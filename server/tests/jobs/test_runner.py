import asyncio
from uuid import UUID

import pytest
from pydantic import BaseModel

from deskmates.core.errors import InvalidInputError
from deskmates.feature import Feature
from deskmates.jobs.handlers import JobHandler
from deskmates.jobs.service import complete_job, enqueue_job
from tests.support.assertions import assert_error
from tests.support.waiting import wait_until


class JobInput(BaseModel):
    outcome: str


@pytest.fixture
def exited_job_ids():
    return []


@pytest.fixture
def extra_features(exited_job_ids):
    async def run_job(attempt):
        try:
            if attempt.record.input["outcome"] == "hang":
                await asyncio.Event().wait()
            if attempt.record.input["outcome"] == "fail":
                raise InvalidInputError("outcome=fail")
            await attempt.run_transaction(complete_job, {"value": 1})
        finally:
            exited_job_ids.append(str(attempt.record.id))

    return [
        lambda resources: Feature(job_handlers=[JobHandler(job_type="doc", run=run_job, max_concurrency=1)])
    ]


@pytest.fixture
def start_job(server, user, agent, socket):
    async def start_job(outcome):
        job = await server.database.run_transaction(
            enqueue_job,
            user.id,
            "doc",
            agent_id=UUID(agent["id"]),
            title="Job",
            job_input=JobInput(outcome=outcome),
        )
        return str(job.id)

    return start_job


async def wait_for_state(user, job_id, expected_state):
    async def get_job_in_state():
        job = await user.get_json(f"/jobs/{job_id}")
        return job["state"] == expected_state and job

    return await wait_until(get_job_in_state)


async def test_each_state_is_published(socket, start_job):
    await start_job("succeed")

    await wait_until(lambda: len(socket.list_events("job:update")) == 3)

    assert [event["job"]["state"] for event in socket.list_events("job:update")] == [
        "queued",
        "running",
        "succeeded",
    ]


async def test_exception_fails_the_job_with_its_code(user, start_job):
    job = await wait_for_state(user, await start_job("fail"), "failed")

    assert job["errorCode"] == "invalid_input"


async def test_cancel_stops_the_handler(user, start_job, exited_job_ids):
    job = await wait_for_state(user, await start_job("hang"), "running")

    await user.post(f"/jobs/{job['id']}/cancel")

    assert await wait_until(lambda: exited_job_ids) == [job["id"]]


async def test_job_beyond_the_concurrency_limit_waits(server, user, start_job):
    await wait_for_state(user, await start_job("hang"), "running")

    job_id = await start_job("succeed")
    await server.run_periodic_tasks()

    assert (await user.get_json(f"/jobs/{job_id}"))["state"] == "queued"


async def test_restart_fails_a_job_that_must_not_run_twice(server, user, start_job):
    job = await wait_for_state(user, await start_job("hang"), "running")

    await server.restart()

    assert (await user.get_json(f"/jobs/{job['id']}"))["errorCode"] == "job_interrupted"


async def test_deleting_the_agent_cancels_its_jobs(user, agent, start_job):
    job_id = await start_job("hang")

    await user.delete(f"/agents/{agent['id']}")

    assert (await user.get_json(f"/jobs/{job_id}"))["state"] == "cancelled"


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/cancel")])
async def test_other_user_gets_404(other_user, start_job, method, suffix):
    job_id = await start_job("hang")

    assert_error(await other_user.request(method, f"/jobs/{job_id}{suffix}"), 404, "not_found")
