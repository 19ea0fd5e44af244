"""Log configuration."""

import structlog


def configure_logging() -> None:
    """Write one JSON object a line. Tracebacks hold no local variables, which could be secrets."""
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            structlog.processors.JSONRenderer(),
        ]
    )
