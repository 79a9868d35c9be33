"""Structured logs. They hold ids and timings, and no header, body, query string or local."""

import logging
import time

import structlog
from celery.signals import setup_logging
from flask import Flask, Response, g, request
from structlog.typing import Processor

from sectorline.config import Settings

logger = structlog.get_logger(__name__)

# At INFO these log query strings, socket packets with their tokens, and every periodic task.
VERBOSE_LOGGER_NAMES = ("werkzeug", "engineio", "socketio", "celery")


def configure_logging(settings: Settings) -> None:
    """Send the records of structlog and of the standard library to standard error."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    renderer: Processor = (
        structlog.processors.JSONRenderer()
        if settings.log_format == "json"
        else structlog.dev.ConsoleRenderer(
            colors=False, exception_formatter=structlog.dev.plain_traceback
        )
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    logging.captureWarnings(True)
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)


@setup_logging.connect
def keep_logging_configuration(**_signal_arguments: object) -> None:
    """Celery leaves the handlers and levels alone when this signal has a receiver."""


def register_request_logging(app: Flask) -> None:
    @app.before_request
    def start_request_timer() -> None:
        g.request_start_sec = time.perf_counter()

    @app.after_request
    def log_request(response: Response) -> Response:
        logger.info(
            "request_finished",
            method=request.method,
            path=request.path,
            status=response.status_code,
            duration_ms=round((time.perf_counter() - g.request_start_sec) * 1000),
        )
        return response
