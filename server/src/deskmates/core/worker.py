"""The entry point of the child processes that `core.processes` starts.

This module and the functions that it runs import no server framework, so a process starts quickly.
"""

import os
import pickle
import resource
import signal
import sys
from pathlib import Path

RESULT_FILE_NAME = "result.pickle"
NICENESS = 5


class WorkerError(Exception):
    """An expected failure, which the parent raises as a `DeskmatesError` with the same code."""

    code = "processing_failed"
    status_code = 422


class ResourceLimitError(WorkerError):
    code = "file_too_complex"


def _apply_limits(timeout_seconds: int, memory_bytes: int) -> None:
    """Limit this process and the programs that it starts."""
    os.nice(NICENESS)
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    resource.setrlimit(resource.RLIMIT_FSIZE, (memory_bytes, memory_bytes))
    # macOS rejects a data limit below the address space that every process has already mapped.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (memory_bytes, memory_bytes))
    # The parent enforces the timeout. These two end the process group if the parent was killed.
    orphan_timeout_seconds = 2 * timeout_seconds
    resource.setrlimit(resource.RLIMIT_CPU, (orphan_timeout_seconds, orphan_timeout_seconds))
    signal.signal(signal.SIGALRM, lambda *_: os.killpg(os.getpid(), signal.SIGKILL))
    signal.alarm(orphan_timeout_seconds)


def run_request() -> None:
    """Call the function pickled on standard input, and write its result or its `WorkerError`."""
    timeout_seconds, memory_bytes = map(int, sys.argv[1:])
    _apply_limits(timeout_seconds, memory_bytes)
    try:
        result = pickle.load(sys.stdin.buffer)()
    except WorkerError as error:
        result = error
    except MemoryError:
        result = ResourceLimitError(f"Processing the file needs more than memory_bytes={memory_bytes}")
    Path(RESULT_FILE_NAME).write_bytes(pickle.dumps(result))
