"""Logging that holds no secret, ciphertext, vault id or client address."""

import logging
import logging.config
import traceback
from typing import Any

from sqlalchemy.exc import DBAPIError


def describe_exception(error: BaseException) -> str:
    """Name the exception's class. Its message can quote SQL parameters or request data."""
    if isinstance(error, DBAPIError) and error.orig is not None:
        error = error.orig
    return f"{type(error).__module__}.{type(error).__qualname__}"


class RedactingFormatter(logging.Formatter):
    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        _, error, error_traceback = exc_info
        frames = "".join(traceback.format_tb(error_traceback))
        return f"Traceback (most recent call last):\n{frames}{describe_exception(error)}"


def configure_logging() -> None:
    """Replace uvicorn's log configuration, so that privacy needs no command-line flag."""
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {
                "redacting": {
                    "()": RedactingFormatter,
                    "fmt": "%(asctime)s %(levelname)s %(message)s",
                }
            },
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            "root": {"handlers": ["stderr"], "level": "WARNING"},
            "loggers": {
                "app": {"level": "INFO"},
                "uvicorn": {"handlers": [], "propagate": True},
                "uvicorn.error": {"handlers": [], "propagate": True},
                # An access log line holds the client address and, in the path, the vault id.
                "uvicorn.access": {"handlers": [], "propagate": False},
            },
        }
    )
