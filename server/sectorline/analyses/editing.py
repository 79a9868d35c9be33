"""Changes that a user makes to an existing analysis."""

from uuid import UUID

from sqlalchemy import delete

from sectorline.analyses.models import THROW_ATTRIBUTES, Analysis
from sectorline.analyses.queries import get_owned_analysis, list_video_analyses
from sectorline.analyses.schemas import AnalysisStatus, AnalysisUpdate
from sectorline.analyses.validation import check_event_ranges, check_not_in_future
from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.job_queue import TaskName, enqueue_task
from sectorline.progress.service import update_fix_tracking
from sectorline.users.locking import lock_user
from sectorline.users.models import User
from sectorline.videos.models import Video


def update_analysis(user: User, analysis_id: UUID, update: AnalysisUpdate) -> Analysis:
    """Apply update. Details of the throw itself also change in the video's other analyses."""
    lock_user(user.id)
    analysis = get_owned_analysis(user, analysis_id)
    check_event_ranges(update, analysis.event)
    changes = update.model_dump(by_alias=False, exclude_unset=True, exclude={"thrown_at"})
    if update.thrown_at:
        check_not_in_future(update.thrown_at)
        changes["thrown_at"] = min(update.thrown_at, get_utc_now())

    video_analyses = list_video_analyses(analysis.video_id)
    for name, value in changes.items():
        for target in video_analyses if name in THROW_ATTRIBUTES else [analysis]:
            setattr(target, name, value)
    db.session.flush()

    if changes.keys() & {"athlete_label", "thrown_at"}:
        for target in video_analyses:
            if target.status == AnalysisStatus.COMPLETE:
                update_fix_tracking(target)
    db.session.commit()
    return analysis


def delete_analysis(user: User, analysis_id: UUID) -> None:
    """Delete the analysis, and its video too if no other analysis uses it."""
    lock_user(user.id)
    analysis = get_owned_analysis(user, analysis_id)
    video_id = analysis.video_id
    db.session.execute(delete(Analysis).where(Analysis.id == analysis_id))
    if not list_video_analyses(video_id):
        db.session.execute(delete(Video).where(Video.id == video_id))
    update_fix_tracking(analysis)
    db.session.commit()
    enqueue_task(TaskName.DELETE_VIDEO_OBJECTS, user.id, video_id)
