"""The two ways into the queue: a new analysis and a retry. Each charges the quota."""

from typing import Any
from uuid import UUID

from sectorline.analyses.athletes import get_athlete
from sectorline.analyses.editing import share_throw_details
from sectorline.analyses.models import MAX_RETRY_COUNT, Analysis
from sectorline.analyses.queries import get_owned_analysis, list_video_analyses
from sectorline.analyses.schemas import AnalysisCreation, AnalysisStatus
from sectorline.analyses.validation import check_event_ranges
from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.engine.enums import ThrowEvent
from sectorline.error_codes import ErrorCode
from sectorline.errors import ApiError
from sectorline.job_queue import TaskName, enqueue_task
from sectorline.quota.service import charge_quota
from sectorline.sockets import publish_analysis_status
from sectorline.users.locking import lock_user
from sectorline.users.models import User
from sectorline.videos.service import get_uploaded_video


def submit_analysis(user: User, creation: AnalysisCreation) -> Analysis:
    """Create and enqueue the analysis. A repeated id returns the existing one, at no charge."""
    check_event_ranges(creation, creation.event)
    lock_user(user.id)
    if existing := db.session.get(Analysis, creation.id):
        if existing.user_id != user.id:
            raise ApiError(ErrorCode.CONFLICT, f"analysis id={creation.id} is in use")
        return existing

    video = get_uploaded_video(user, creation.video_id)
    analysis = Analysis(user_id=user.id, video=video, **_collect_columns(creation))
    _apply_athlete_defaults(user, analysis)
    db.session.add(analysis)
    db.session.flush()
    share_throw_details(analysis)
    _enqueue_analysis(user, analysis)
    return analysis


def retry_analysis(user: User, analysis_id: UUID) -> Analysis:
    """Enqueue a failed analysis again. A repeated request returns it as it is."""
    lock_user(user.id)
    analysis = get_owned_analysis(user, analysis_id)
    if analysis.status != AnalysisStatus.FAILED:
        return analysis
    if analysis.remaining_retry_count == 0:
        raise ApiError(ErrorCode.RETRY_LIMIT_REACHED, f"retry_count reached {MAX_RETRY_COUNT}")

    analysis.video = get_uploaded_video(user, analysis.video_id)
    analysis.retry_count += 1
    analysis.error_code = None
    analysis.no_throw = None
    _enqueue_analysis(user, analysis)
    return analysis


def _enqueue_analysis(user: User, analysis: Analysis) -> None:
    charge_quota(user, analysis.id)
    analysis.status = AnalysisStatus.QUEUED
    analysis.queued_at = get_utc_now()
    db.session.commit()
    publish_analysis_status(analysis)
    enqueue_task(TaskName.RUN_ANALYSIS, analysis.id)


def _collect_columns(creation: AnalysisCreation) -> dict[str, Any]:
    """A re-analysis keeps the date of the throw, and inherits the details that it omits."""
    columns = creation.model_dump(by_alias=False, exclude_unset=True) | {"id": creation.id}
    earlier_analyses = list_video_analyses(creation.video_id)
    if not earlier_analyses:
        # A phone whose clock is ahead must not lose its throw, so the date is clamped.
        now = get_utc_now()
        return columns | {"thrown_at": min(creation.thrown_at or now, now)}

    previous = earlier_analyses[-1]
    columns.setdefault("athlete_label", previous.athlete_label)
    event_attributes = ("shot_style", "distance", "implement_weight_kg")
    for name in ("handedness", *(event_attributes if previous.event == creation.event else ())):
        # Null inherits too: a request that waited on the phone must not erase a later edit.
        columns[name] = columns.get(name) or getattr(previous, name)
    return columns | {"thrown_at": previous.thrown_at}


def _apply_athlete_defaults(user: User, analysis: Analysis) -> None:
    athlete = get_athlete(user, analysis.athlete_label)
    analysis.handedness = analysis.handedness or athlete.handedness
    is_shot = analysis.event == ThrowEvent.SHOT
    analysis.shot_style = (analysis.shot_style or athlete.shot_style) if is_shot else None
    if is_shot and analysis.shot_style is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, "shotStyle is required for event=shot")
