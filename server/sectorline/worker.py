"""The production entry point of the worker and the scheduler: celery --app sectorline.worker."""

from celery.signals import worker_process_init

from sectorline import wsgi

app = wsgi.app.extensions["celery"]


@worker_process_init.connect
def load_models(**_signal_arguments: object) -> None:
    """Load after the fork, because the inference threads would not survive one."""
    wsgi.engine.load_engine()
