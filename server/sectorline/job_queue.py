"""The Celery application, its schedule and the one way to enqueue a job."""

import ssl
from datetime import timedelta
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

import structlog
from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from sectorline.config import REDIS_SOCKET_OPTIONS, Settings

logger = structlog.get_logger(__name__)

RECOVERY_INTERVAL = timedelta(seconds=10)
RETENTION_INTERVAL = timedelta(minutes=10)
ORPHAN_SWEEP_INTERVAL_MIN = 5


class TaskName(StrEnum):
    """The tasks of sectorline.tasks. Services enqueue by name, since tasks import services."""

    RUN_ANALYSIS = auto()
    DELETE_VIDEO_OBJECTS = auto()
    PURGE_USERS = auto()
    RECOVER_ANALYSES = auto()
    APPLY_RETENTION = auto()
    DELETE_ORPHANS = auto()


BEAT_SCHEDULE = {
    "recovery": {
        "task": TaskName.RECOVER_ANALYSES.value,
        "schedule": RECOVERY_INTERVAL,
        "options": {"expires": 60},
    },
    "retention": {"task": TaskName.APPLY_RETENTION.value, "schedule": RETENTION_INTERVAL},
    "orphans": {
        "task": TaskName.DELETE_ORPHANS.value,
        "schedule": crontab(minute=f"*/{ORPHAN_SWEEP_INTERVAL_MIN}"),
    },
}


def init_celery(app: Flask, settings: Settings) -> None:
    class FlaskTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    uses_tls = settings.redis_url.startswith("rediss:")
    celery = Celery(app.name, task_cls=FlaskTask, include=["sectorline.tasks"])
    celery.conf.update(
        broker_url=settings.redis_url,
        # For a rediss URL with no options, Celery would accept any certificate.
        broker_use_ssl={"ssl_cert_reqs": ssl.CERT_REQUIRED} if uses_tls else None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:jobs:",
            "max_retries": 0,
            **REDIS_SOCKET_OPTIONS,
        },
        broker_connection_max_retries=None,
        beat_schedule=BEAT_SCHEDULE,
        beat_scheduler="celery.beat:Scheduler",
        task_ignore_result=True,
        # Together these stop a busy worker from reserving a job that an idle one could run.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        # A job needs no Redis to finish.
        worker_cancel_long_running_tasks_on_connection_loss=False,
        worker_enable_remote_control=False,
        # Inference and FFmpeg use several cores each. Capacity grows by adding workers.
        worker_concurrency=1,
        worker_proc_alive_timeout=60,
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_task(task_name: TaskName, *ids: UUID) -> None:
    """Enqueue a job whose state is committed. If Redis is down, the scheduler makes up for it."""
    celery: Celery = current_app.extensions["celery"]
    try:
        celery.send_task(task_name.value, args=[str(id_) for id_ in ids], retry=False)
    except OperationalError as error:
        logger.warning("enqueue_failed", task_name=task_name.value, error=str(error))
