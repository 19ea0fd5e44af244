"""The limits of each kind of child process."""

from deskmates.core.processes import ProcessLimits

PARSING_LIMITS = ProcessLimits(timeout_seconds=120, memory_bytes=2 * 2**30, max_concurrency=3)
OCR_LIMITS = ProcessLimits(timeout_seconds=180, memory_bytes=2 * 2**30, max_concurrency=2)
WRITING_LIMITS = ProcessLimits(timeout_seconds=180, memory_bytes=2 * 2**30, max_concurrency=2)
