import asyncio
import os
import subprocess
import sys
import time
from pathlib import Path

import psutil
import pytest

from deskmates.core.processes import ProcessError, ProcessLimits, ProcessRunner
from tests.support.waiting import wait_until

LIMITS = ProcessLimits(timeout_seconds=120, memory_bytes=256 * 2**20, max_concurrency=1)


def has_process_ended(process_id):
    try:
        return psutil.Process(process_id).status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True


async def test_timeout_ends_the_worker():
    limits = ProcessLimits(timeout_seconds=1, memory_bytes=LIMITS.memory_bytes, max_concurrency=1)

    with pytest.raises(ProcessError) as error:
        await ProcessRunner().run_function(limits, time.sleep, 600)

    assert error.value.code == "file_too_complex"


@pytest.mark.skipif(sys.platform != "linux", reason="The memory limit applies on Linux")
async def test_memory_limit_ends_the_worker():
    with pytest.raises(ProcessError) as error:
        await ProcessRunner().run_function(LIMITS, bytearray, 2 * LIMITS.memory_bytes)

    assert error.value.code == "file_too_complex"


async def test_unexpected_exception_becomes_a_coded_error():
    with pytest.raises(ProcessError) as error:
        await ProcessRunner().run_function(LIMITS, int, "not a number")

    assert error.value.code == "processing_failed"


async def test_worker_does_not_inherit_settings(monkeypatch):
    monkeypatch.setenv("DESKMATES_SECRET_KEY", "test-value")

    assert await ProcessRunner().run_function(LIMITS, os.getenv, "DESKMATES_SECRET_KEY") is None


async def test_working_directory_is_removed():
    assert not Path(await ProcessRunner().run_function(LIMITS, os.getcwd)).exists()


async def test_cancellation_ends_the_programs_that_the_worker_started(tmp_path):
    path = tmp_path / "pid"
    command = ["sh", "-c", 'echo $$ > "$0"; exec sleep 600', path]
    task = asyncio.create_task(ProcessRunner().run_function(LIMITS, subprocess.run, command))
    process_id = int(await wait_until(lambda: path.exists() and path.read_text()))

    task.cancel()
    await asyncio.wait([task])

    assert await wait_until(lambda: has_process_ended(process_id))
