"""Seeds a demo account with six weeks of throws. The real engine analyses the sample clips."""

from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import click
from sqlalchemy import delete, exists, select

from dev.app import load_dev_app
from dev.demo_history import DEMO_THROWS, TRACKING_START_DAYS_AGO, DemoThrow, SampleClip
from dev.settings import REPOSITORY_ROOT
from sectorline.analyses.models import Analysis
from sectorline.analyses.pipeline import store_report_images
from sectorline.analyses.schemas import TrackingStatus
from sectorline.analyses.state import mark_complete
from sectorline.auth.hashing import hash_email
from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.engine.enums import OVERALL_FOCUS_AREA, Handedness
from sectorline.engine.interface import AnalysisRequest
from sectorline.engine.report import ThrowReport
from sectorline.extensions import get_analysis_engine, get_object_store
from sectorline.media.cut import ClipProperties, cut_clip
from sectorline.progress.scope import AthleteScope
from sectorline.progress.tracker import set_tracking_status, update_fix_tracking
from sectorline.users.deletion import purge_marked_users
from sectorline.users.models import DeletedAccount, User
from sectorline.videos.keys import VideoKeys
from sectorline.videos.models import Video

SAMPLE_DIRECTORY = REPOSITORY_ROOT / "dev" / "public" / "samples"
THROW_INTERVAL = timedelta(minutes=7)


@dataclass(frozen=True)
class AnalysedSample:
    clip_path: Path
    properties: ClipProperties
    report: ThrowReport


def seed_demo_account(email: str) -> None:
    """Create the account and its history, unless it already has analyses."""
    _clear_account_deletion(email)
    user = db.session.scalar(select(User).filter_by(email=email)) or _create_user(email)
    if db.session.scalar(select(exists().where(Analysis.user_id == user.id))):
        return

    with TemporaryDirectory() as clip_directory:
        clips = {throw.clip for throw in DEMO_THROWS}
        samples = {clip: _analyse_sample(clip, Path(clip_directory)) for clip in clips}
        practice_start = get_utc_now() - THROW_INTERVAL * len(DEMO_THROWS)
        analyses = []
        for index, throw in enumerate(DEMO_THROWS):
            thrown_at = practice_start - timedelta(days=throw.days_ago) + THROW_INTERVAL * index
            analyses.append(_add_analysis(user, throw, samples[throw.clip], thrown_at))
    _track_fixes(analyses[0])
    db.session.commit()


def _clear_account_deletion(email: str) -> None:
    """Trying "Delete my data" on the demo account would otherwise block its sign-in for weeks."""
    purge_marked_users()
    db.session.execute(delete(DeletedAccount).filter_by(email_hash=hash_email(email)))
    db.session.commit()


def _create_user(email: str) -> User:
    user = User(email=email, display_name="Alex Morgan")
    db.session.add(user)
    db.session.commit()
    return user


def _analyse_sample(clip: SampleClip, output_directory: Path) -> AnalysedSample:
    clip_path = output_directory / clip.file_name
    properties = cut_clip(SAMPLE_DIRECTORY / clip.file_name, clip_path)
    request = AnalysisRequest(clip_path, clip.event, Handedness.RIGHT, clip.shot_style)
    report = ThrowReport.model_validate_json(get_analysis_engine().analyse_clip(request))
    return AnalysedSample(clip_path, properties, report)


def _store_video(user: User, sample: AnalysedSample) -> Video:
    keys, content = VideoKeys(user.id, uuid4()), sample.clip_path.read_bytes()
    get_object_store().put_object(keys.clip, content)
    return Video(
        id=keys.video_id,
        user_id=user.id,
        storage_key=keys.clip,
        is_cut=True,
        size_bytes=len(content),
        trim_start_sec=0,
        trim_end_sec=sample.properties.duration_sec,
        **asdict(sample.properties),
    )


def _add_analysis(
    user: User, throw: DemoThrow, sample: AnalysedSample, thrown_at: datetime
) -> Analysis:
    analysis = Analysis(
        id=uuid4(),
        user=user,
        video=_store_video(user, sample),
        event=throw.clip.event,
        shot_style=throw.clip.shot_style,
        focus_areas=[OVERALL_FOCUS_AREA],
        handedness=Handedness.RIGHT,
        athlete_label=throw.athlete_label,
        distance=throw.distance_m,
        implement_weight_kg=throw.clip.implement_weight_kg,
        note=throw.note,
        thrown_at=thrown_at,
    )
    db.session.add(analysis)
    db.session.flush()
    store_report_images(analysis, sample.report, sample.clip_path)
    mark_complete(analysis, sample.report)
    return analysis


def _track_fixes(first_analysis: Analysis) -> None:
    """Track the first throw's fixes from just after its practice, and apply the rules since."""
    scope = AthleteScope.from_analysis(first_analysis)
    for fix in first_analysis.fixes:
        tracking = set_tracking_status(scope, fix.fix_key, TrackingStatus.ACTIVE)
        tracking.started_at = get_utc_now() - timedelta(days=TRACKING_START_DAYS_AGO)
    update_fix_tracking(scope)


@click.command()
@click.argument("email")
def main(email: str) -> None:
    _, app = load_dev_app()
    with app.app_context():
        seed_demo_account(email)
    click.echo(f"The demo account {email} is ready.")


if __name__ == "__main__":
    main()
