"""Celery tasks. Each can run twice, or not at all, without harm: PostgreSQL holds the state."""

from uuid import UUID

from celery import shared_task

from sectorline.analyses.job import requeue_pending_analyses, run_analysis_job
from sectorline.analyses.state import fail_timed_out_analyses
from sectorline.auth.service import delete_expired_auth_records
from sectorline.config import MAX_ANALYSIS_TIMEOUT_SEC
from sectorline.job_queue import TaskName
from sectorline.users.deletion import purge_marked_users
from sectorline.videos.cleanup import (
    delete_abandoned_uploads,
    delete_unreferenced_objects,
    sweep_current_shard,
)
from sectorline.videos.keys import VideoKeys


@shared_task(
    name=TaskName.RUN_ANALYSIS.value,
    soft_time_limit=MAX_ANALYSIS_TIMEOUT_SEC,
    time_limit=MAX_ANALYSIS_TIMEOUT_SEC + 30,
)
def run_analysis(analysis_id: str) -> None:
    run_analysis_job(UUID(analysis_id))


@shared_task(name=TaskName.RECOVER_ANALYSES.value)
def recover_analyses() -> None:
    fail_timed_out_analyses()
    requeue_pending_analyses()


@shared_task(name=TaskName.DELETE_VIDEO_OBJECTS.value)
def delete_video_objects(user_id: str, video_id: str) -> None:
    delete_unreferenced_objects(VideoKeys(UUID(user_id), UUID(video_id)))


@shared_task(name=TaskName.PURGE_USERS.value)
def purge_users() -> None:
    purge_marked_users()


@shared_task(name=TaskName.APPLY_RETENTION.value)
def apply_retention() -> None:
    # First, so that the record that refuses a deleted account cannot expire before its purge.
    purge_marked_users()
    delete_expired_auth_records()
    delete_abandoned_uploads()


@shared_task(name=TaskName.DELETE_ORPHANS.value)
def delete_orphans() -> None:
    sweep_current_shard()
