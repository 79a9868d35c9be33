"""The state machine: queued -> analysing -> complete or failed, and failed -> queued on retry.

A timeout fails an analysis from either pending status. Every failure is refunded.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from sectorline.analyses.models import PENDING_STATUSES, Analysis
from sectorline.analyses.results import attach_report
from sectorline.analyses.schemas import AnalysisStatus
from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.engine.report import NoThrowDetails, ThrowReport
from sectorline.error_codes import ErrorCode
from sectorline.extensions import get_settings
from sectorline.progress.scope import AthleteScope
from sectorline.progress.tracker import update_fix_tracking
from sectorline.quota.service import refund_quota
from sectorline.sockets import publish_analysis_status
from sectorline.users.locking import try_lock_user

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class Attempt:
    """One pass of an analysis from queued. A job may change only the attempt that it began."""

    analysis_id: UUID
    user_id: UUID
    retry_count: int


@dataclass(frozen=True)
class Failure:
    error_code: ErrorCode
    no_throw: NoThrowDetails | None = None


def start_attempt(attempt: Attempt) -> bool:
    """Mark the analysis as analysing. Return False if the attempt is already over."""
    analysis = _lock_pending_analysis(attempt)
    if analysis is None:
        return False
    analysis.status = AnalysisStatus.ANALYSING
    db.session.commit()
    publish_analysis_status(analysis)
    return True


def finish_attempt(attempt: Attempt, outcome: ThrowReport | Failure) -> bool:
    """Store outcome in one transaction. Return False, and drop it, if the attempt is over."""
    analysis = _lock_pending_analysis(attempt)
    if analysis is None:
        return False
    if isinstance(outcome, Failure):
        _mark_failed(analysis, outcome)
    else:
        mark_complete(analysis, outcome)
    db.session.commit()
    publish_analysis_status(analysis)
    return True


def mark_complete(analysis: Analysis, report: ThrowReport) -> None:
    attach_report(analysis, report)
    analysis.status = AnalysisStatus.COMPLETE
    analysis.completed_at = get_utc_now()
    db.session.flush()
    update_fix_tracking(AthleteScope.from_analysis(analysis))


def fail_timed_out_analyses(user_id: UUID | None = None) -> None:
    """Enforce the timeout for one user or for all. It needs no worker: each request calls it."""
    statement = select(Analysis).where(
        Analysis.status.in_(PENDING_STATUSES), Analysis.queued_at <= _get_timeout_cutoff()
    )
    if user_id:
        statement = statement.where(Analysis.user_id == user_id)
    if not db.session.scalar(select(statement.exists())):
        return
    db.session.commit()  # A request's snapshot cannot lock a row that has changed since it began.
    analyses = db.session.scalars(statement.with_for_update(skip_locked=True)).all()
    for analysis in analyses:
        _mark_failed(analysis, Failure(ErrorCode.TIMEOUT))
    db.session.commit()
    for analysis in analyses:
        logger.warning("analysis_timed_out", analysis_id=str(analysis.id))
        publish_analysis_status(analysis)


def _get_timeout_cutoff() -> datetime:
    return get_utc_now() - timedelta(seconds=get_settings().analysis_timeout_sec)


def _mark_failed(analysis: Analysis, failure: Failure) -> None:
    analysis.status = AnalysisStatus.FAILED
    analysis.error_code = failure.error_code
    analysis.no_throw = failure.no_throw.model_dump(mode="json") if failure.no_throw else None
    refund_quota(analysis.id)


def _lock_pending_analysis(attempt: Attempt) -> Analysis | None:
    """Return the locked analysis, or None if it has finished, timed out or been deleted."""
    statement = (
        select(Analysis)
        .where(
            Analysis.id == attempt.analysis_id,
            Analysis.retry_count == attempt.retry_count,
            Analysis.status.in_(PENDING_STATUSES),
            Analysis.queued_at > _get_timeout_cutoff(),
        )
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    analysis = db.session.scalar(statement) if try_lock_user(attempt.user_id) else None
    if analysis is None:
        db.session.rollback()
        fail_timed_out_analyses(attempt.user_id)
    return analysis
