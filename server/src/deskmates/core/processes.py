"""Runs work on untrusted files in child processes with bounded time, memory and concurrency."""

import asyncio
import os
import pickle
import shutil
import signal
import sys
import tempfile
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import IO, Any, ParamSpec, TypeVar

import structlog

from deskmates.core.environment import select_environment_variables
from deskmates.core.errors import DeskmatesError
from deskmates.core.worker import RESULT_FILE_NAME, ResourceLimitError, WorkerError

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

WORKER_COMMAND = (sys.executable, "-P", "-c", "from deskmates.core.worker import run_request; run_request()")
INHERITED_VARIABLE_NAMES = ("PATH", "PYTHONPATH", "LD_LIBRARY_PATH", "TESSDATA_PREFIX", "FONTCONFIG_PATH")
# Native libraries abort when an allocation fails.
LIMIT_SIGNALS = (signal.SIGABRT, signal.SIGKILL, signal.SIGXCPU, signal.SIGXFSZ)
MAX_LOGGED_OUTPUT_LENGTH = 2_000

logger = structlog.get_logger()


@dataclass(frozen=True, kw_only=True, eq=False)
class ProcessLimits:
    """Each instance has its own queue, so slow work of one kind does not delay another kind."""

    timeout_seconds: int
    memory_bytes: int
    max_concurrency: int


class ProcessError(DeskmatesError):
    def __init__(self, cause: WorkerError) -> None:
        super().__init__(str(cause))
        self.code = cause.code
        self.status_code = cause.status_code


def _load_result(working_directory: str) -> Any:
    with Path(working_directory, RESULT_FILE_NAME).open("rb") as result_file:
        return pickle.load(result_file)


async def _run_worker(request_file: IO[bytes], limits: ProcessLimits, working_directory: str) -> None:
    environment = select_environment_variables(INHERITED_VARIABLE_NAMES)
    process = await asyncio.create_subprocess_exec(
        *WORKER_COMMAND,
        str(limits.timeout_seconds),
        str(limits.memory_bytes),
        stdin=request_file,
        stdout=asyncio.subprocess.DEVNULL,
        stderr=asyncio.subprocess.PIPE,
        cwd=working_directory,
        env=environment | {"HOME": working_directory, "TMPDIR": working_directory, "LANG": "C.UTF-8"},
        start_new_session=True,
    )
    try:
        async with asyncio.timeout(limits.timeout_seconds):
            _, error_output = await process.communicate()
    except TimeoutError:
        message = f"Processing the file exceeded timeout_seconds={limits.timeout_seconds}"
        raise ProcessError(ResourceLimitError(message)) from None
    finally:
        # The group includes the programs that the worker started.
        with suppress(ProcessLookupError, PermissionError):
            os.killpg(process.pid, signal.SIGKILL)
        await process.wait()
    if process.returncode != 0:
        output = error_output[-MAX_LOGGED_OUTPUT_LENGTH:].decode(errors="replace")
        logger.error("worker_failed", exit_code=process.returncode, output=output)
        error_type = ResourceLimitError if -(process.returncode or 0) in LIMIT_SIGNALS else WorkerError
        raise ProcessError(error_type(f"Processing the file ended with exit_code={process.returncode}"))


class ProcessRunner:
    def __init__(self) -> None:
        self._semaphores: dict[ProcessLimits, asyncio.Semaphore] = {}

    async def run_function(
        self,
        limits: ProcessLimits,
        function: Callable[Parameters, ResultT],
        /,
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> ResultT:
        """Call the module-level `function` in a new process, inside an empty temporary directory."""
        async with self._semaphores.setdefault(limits, asyncio.Semaphore(limits.max_concurrency)):
            working_directory = tempfile.mkdtemp(prefix="deskmates-")
            try:
                # Through a file, `pickle` transfers large byte strings without a copy and without the GIL.
                with tempfile.TemporaryFile() as request_file:
                    await asyncio.to_thread(pickle.dump, partial(function, *args, **kwargs), request_file)
                    request_file.seek(0)
                    await _run_worker(request_file, limits, working_directory)
                result: ResultT | WorkerError = await asyncio.to_thread(_load_result, working_directory)
            finally:
                await asyncio.to_thread(shutil.rmtree, working_directory, ignore_errors=True)
        if isinstance(result, WorkerError):
            raise ProcessError(result)
        return result
