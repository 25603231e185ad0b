"""Writes logs to standard output, one JSON object per line."""

import errno
import logging
import sys
import traceback

import psycopg
import structlog
from structlog.typing import Processor

# Other loggers stay at WARNING, because uvicorn and httpx2 log addresses and URLs at INFO.
# python_multipart quotes the request body in its warnings.
LEVELS_BY_LOGGER_NAME = {"dosefolio": logging.INFO, "python_multipart": logging.ERROR}


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.ExceptionRenderer(lambda info: _describe_exception(info[1])),
                structlog.processors.JSONRenderer(default=str),
            ],
        )
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for name, level in LEVELS_BY_LOGGER_NAME.items():
        logging.getLogger(name).setLevel(level)


def _describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the message: PostgreSQL's and pydantic's quote the row or input that failed."""
    description: dict[str, object] = {
        "type": type(error).__name__,
        "frames": [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description["sqlstate"] = error.sqlstate
    if isinstance(error, OSError) and error.errno is not None:
        description["errno"] = errno.errorcode.get(error.errno)
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [_describe_exception(member) for member in error.exceptions]
    if error.__cause__ is not None:
        description["cause"] = _describe_exception(error.__cause__)
    return description
