"""Log configuration."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def _format_exception(exc_info: ExcInfo) -> str:
    """Format the stack and the type. An exception's message is left out, since it can quote user data."""
    exception_type, _, stack = exc_info
    return "".join(traceback.format_tb(stack)) + f"{exception_type.__module__}.{exception_type.__qualname__}"


def configure_logging() -> None:
    """Write one JSON object a line to standard output, for this server and for its libraries' warnings."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_format_exception),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(processors=processors)
    handler = logging.StreamHandler(sys.stdout)
    formatter_class = structlog.stdlib.ProcessorFormatter
    handler.setFormatter(formatter_class(processors=[formatter_class.remove_processors_meta, *processors]))
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
