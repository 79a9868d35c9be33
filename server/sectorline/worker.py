"""The production entry point of the worker and the scheduler: celery --app sectorline.worker."""

import gc

import structlog
from celery.signals import worker_process_init, worker_ready

from sectorline import wsgi

logger = structlog.get_logger(__name__)
app = wsgi.app.extensions["celery"]


@worker_process_init.connect
def load_models(**_signal_arguments: object) -> None:
    """Load after the fork, because the inference threads would not survive one."""
    wsgi.engine.load_engine()
    gc.freeze()  # As in wsgi.py, for the modules that the engine has just imported.
    logger.info("models_loaded")


@worker_ready.connect
def log_readiness(**_signal_arguments: object) -> None:
    logger.info("worker_ready")
