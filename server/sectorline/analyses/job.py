"""Runs one analysis on a worker, and turns every way in which it can fail into an errorCode."""

import subprocess
from uuid import UUID

import structlog
from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from sectorline.analyses.models import PENDING_STATUSES, Analysis
from sectorline.analyses.pipeline import run_pipeline
from sectorline.analyses.state import Attempt, Failure, finish_attempt, start_attempt
from sectorline.clock import get_utc_now
from sectorline.database import db, try_advisory_lock
from sectorline.engine.report import ThrowReport
from sectorline.error_codes import ErrorCode
from sectorline.job_queue import RECOVERY_INTERVAL, TaskName, enqueue_task
from sectorline.media.errors import UnusableVideoError
from sectorline.storage.interface import ObjectNotFoundError, ObjectStoreUnavailableError
from sectorline.timing import StageTimer

logger = structlog.get_logger(__name__)


def run_analysis_job(analysis_id: UUID) -> None:
    """Run the analysis, unless it is no longer pending or another worker is running it."""
    analysis = db.session.get(Analysis, analysis_id)
    if analysis is None or not analysis.is_pending:
        return
    attempt = Attempt(analysis.id, analysis.user_id, analysis.retry_count)
    with (
        structlog.contextvars.bound_contextvars(analysis_id=str(analysis_id)),
        try_advisory_lock(f"analysis:{analysis_id}:{attempt.retry_count}") as has_lock,
    ):
        if has_lock and start_attempt(attempt):
            _run_attempt(analysis, attempt)


def requeue_pending_analyses() -> None:
    """Replace jobs that Redis or a dead worker lost. A duplicate of a live job does nothing."""
    statement = select(Analysis.id).where(
        Analysis.status.in_(PENDING_STATUSES),
        Analysis.queued_at <= get_utc_now() - RECOVERY_INTERVAL,
    )
    for analysis_id in db.session.scalars(statement.order_by(Analysis.queued_at)):
        enqueue_task(TaskName.RUN_ANALYSIS, analysis_id)


def _run_attempt(analysis: Analysis, attempt: Attempt) -> None:
    video_id = analysis.video_id
    queue_duration_ms = round((get_utc_now() - analysis.queued_at).total_seconds() * 1000)
    timer = StageTimer()
    outcome = _get_outcome(analysis, timer)
    with timer.measure_stage("commit"):
        is_stored = finish_attempt(attempt, outcome)
    logger.info(
        "analysis_finished",
        error_code=outcome.error_code.value if isinstance(outcome, Failure) else None,
        is_stored=is_stored,
        retry_count=attempt.retry_count,
        stage_durations_ms={"queue": queue_duration_ms, **timer.durations_ms},
    )
    # A failure, or a deletion while the job ran, can leave objects that nothing refers to.
    enqueue_task(TaskName.DELETE_VIDEO_OBJECTS, attempt.user_id, video_id)


def _get_outcome(analysis: Analysis, timer: StageTimer) -> ThrowReport | Failure:
    try:
        return run_pipeline(analysis, timer)
    except UnusableVideoError as error:
        logger.info("video_unusable", reason=error.message)
        return Failure(error.error_code)
    except ObjectNotFoundError:
        return Failure(ErrorCode.UPLOAD_MISSING)
    except ObjectStoreUnavailableError as error:
        logger.warning("object_store_unavailable", error=str(error))
        return Failure(ErrorCode.SERVICE_UNAVAILABLE)
    except (SoftTimeLimitExceeded, subprocess.TimeoutExpired):
        return Failure(ErrorCode.TIMEOUT)
    except OperationalError:
        raise  # PostgreSQL is unreachable. The analysis stays pending, and is requeued.
    except Exception:
        logger.exception("analysis_crashed")
        db.session.rollback()
        return Failure(ErrorCode.INTERNAL_ERROR)
