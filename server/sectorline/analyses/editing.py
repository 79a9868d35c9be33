"""Changes that a user makes to an existing analysis."""

from uuid import UUID

from sqlalchemy import delete

from sectorline.analyses.models import Analysis
from sectorline.analyses.queries import get_owned_analysis, list_video_analyses
from sectorline.analyses.schemas import AnalysisUpdate
from sectorline.analyses.validation import check_event_ranges, check_not_in_future
from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.job_queue import TaskName, enqueue_task
from sectorline.progress.scope import AthleteScope
from sectorline.progress.tracker import update_fix_tracking
from sectorline.users.locking import lock_user
from sectorline.users.models import User
from sectorline.videos.models import Video

THROW_ATTRIBUTES = ("athlete_label", "distance", "implement_weight_kg", "thrown_at")


def update_analysis(user: User, analysis_id: UUID, update: AnalysisUpdate) -> Analysis:
    lock_user(user.id)
    analysis = get_owned_analysis(user, analysis_id)
    check_event_ranges(update, analysis.event)
    changes = update.model_dump(by_alias=False, exclude_unset=True, exclude={"thrown_at"})
    if update.thrown_at:
        check_not_in_future(update.thrown_at)
        changes["thrown_at"] = min(update.thrown_at, get_utc_now())
    previous_scope = AthleteScope.from_analysis(analysis)
    for name, value in changes.items():
        setattr(analysis, name, value)
    share_throw_details(analysis)
    if analysis.athlete_key != previous_scope.athlete_key:
        update_fix_tracking(previous_scope)
    db.session.commit()
    return analysis


def share_throw_details(analysis: Analysis) -> None:
    """Copy the details of the throw to its other analyses, and let the tracker see them."""
    targets = [
        item for item in list_video_analyses(analysis.video_id) if item.event == analysis.event
    ]
    affected_scopes = {AthleteScope.from_analysis(target) for target in targets}
    for target in targets:
        for name in THROW_ATTRIBUTES:
            setattr(target, name, getattr(analysis, name))
    for scope in affected_scopes:
        update_fix_tracking(scope)


def delete_analysis(user: User, analysis_id: UUID) -> None:
    """Delete the analysis, and its video too if no other analysis uses it."""
    lock_user(user.id)
    analysis = get_owned_analysis(user, analysis_id)
    video_id = analysis.video_id
    db.session.execute(delete(Analysis).where(Analysis.id == analysis_id))
    if not list_video_analyses(video_id):
        db.session.execute(delete(Video).where(Video.id == video_id))
    update_fix_tracking(AthleteScope.from_analysis(analysis))
    db.session.commit()
    enqueue_task(TaskName.DELETE_VIDEO_OBJECTS, user.id, video_id)
