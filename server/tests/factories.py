"""Committed rows with valid defaults. They need the app fixture, and store no objects."""

from uuid import uuid4

from dev.canned_report import CannedResult, build_canned_report
from sectorline.analyses.models import Analysis
from sectorline.analyses.state import mark_complete
from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.engine.enums import OVERALL_FOCUS_AREA, Handedness, ThrowEvent
from sectorline.users.models import User
from sectorline.videos.keys import VideoKeys
from sectorline.videos.models import Video


def create_user(**columns):
    defaults = {"email": f"{uuid4().hex}@example.com", "display_name": "Alex"}
    return _save_row(User(**defaults | columns))


def create_video(user, **columns):
    """Create a video that is already cut."""
    keys = VideoKeys(user.id, uuid4())
    defaults = {
        "id": keys.video_id,
        "storage_key": keys.clip,
        "thumbnail_key": keys.thumbnail,
        "is_cut": True,
        "size_bytes": 1000,
        "duration_sec": 2,
        "trim_start_sec": 0,
        "trim_end_sec": 2,
        "frame_rate": 30,
        "width_px": 1280,
        "height_px": 720,
    }
    return _save_row(Video(user_id=user.id, **defaults | columns))


def create_analysis(user, *, video=None, **columns):
    """Create a queued analysis, with no quota charge and no job."""
    defaults = {
        "id": uuid4(),
        "event": ThrowEvent.DISCUS,
        "focus_areas": [OVERALL_FOCUS_AREA],
        "handedness": Handedness.RIGHT,
        "thrown_at": get_utc_now(),
    }
    video = video or create_video(user)
    return _save_row(Analysis(user_id=user.id, video_id=video.id, **defaults | columns))


def create_completed_analysis(user, report=None, *, score=6.8, event=ThrowEvent.DISCUS, **columns):
    """Complete an analysis with report, or else with a canned report of score and event."""
    report = report or build_canned_report(ThrowEvent(event), CannedResult(score=score))
    analysis = create_analysis(user, event=report.event, **columns)
    mark_complete(analysis, report)
    return _save_row(analysis)


def _save_row(row):
    db.session.add(row)
    db.session.commit()
    return row
