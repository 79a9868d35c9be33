"""The stages of an analysis: clip, engine, validation and images."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import structlog
from pydantic import ValidationError

from sectorline.analyses.job_directory import create_job_directory
from sectorline.analyses.key_frames import (
    compute_athlete_box,
    find_joint_positions,
    list_key_frame_times,
)
from sectorline.analyses.models import Analysis
from sectorline.analyses.state import Failure
from sectorline.database import db
from sectorline.engine.interface import AnalysisRequest
from sectorline.engine.report import NoThrowReport, ThrowReport, parse_report
from sectorline.error_codes import ErrorCode
from sectorline.extensions import get_analysis_engine, get_object_store
from sectorline.media.stills import encode_frame_jpegs, encode_thumbnail_jpeg
from sectorline.progress.context import get_athlete_history
from sectorline.timing import StageTimer
from sectorline.videos.clips import fetch_clip, try_download_object

logger = structlog.get_logger(__name__)


def run_pipeline(analysis: Analysis, timer: StageTimer) -> ThrowReport | Failure:
    """Return a valid report whose images are stored, or the failure that the engine caused."""
    video, athlete_history = analysis.video, get_athlete_history(analysis)
    db.session.commit()  # The session holds no connection during the slow stages.

    with create_job_directory() as job_directory:
        clip_path = fetch_clip(video, job_directory, timer)
        with (
            timer.measure_stage("engine"),
            _sync_pose_cache(analysis.video_keys.pose_cache, job_directory) as pose_cache_path,
        ):
            request = AnalysisRequest(
                clip_path=clip_path,
                event=analysis.event,
                handedness=analysis.handedness,
                shot_style=analysis.shot_style,
                focus_areas=tuple(analysis.focus_areas),
                athlete_history=athlete_history,
                pose_cache_path=pose_cache_path,
                user_id=str(analysis.user_id),
            )
            report_json = get_analysis_engine().analyse_clip(request)
        outcome = _validate_report(report_json, analysis)
        if isinstance(outcome, ThrowReport):
            with timer.measure_stage("store_images"):
                store_report_images(analysis, outcome, clip_path)
        return outcome


def store_report_images(analysis: Analysis, report: ThrowReport, clip_path: Path) -> None:
    """Store the key frames, and the release frame as the thumbnail."""
    object_store, keys = get_object_store(), analysis.video_keys
    times_sec = list_key_frame_times(report)
    for time_sec, image in zip(times_sec, encode_frame_jpegs(clip_path, times_sec), strict=True):
        object_store.put_object(keys.build_key_frame_key(analysis.id, time_sec), image)
    athlete_box = compute_athlete_box(find_joint_positions(report.pose_track, report.release_sec))
    thumbnail = encode_thumbnail_jpeg(clip_path, report.release_sec, athlete_box)
    object_store.put_object(keys.build_release_thumbnail_key(analysis.id), thumbnail)


@contextmanager
def _sync_pose_cache(key: str, job_directory: Path) -> Iterator[Path]:
    """Yield a local copy of the video's pose cache, and store it if the engine writes it."""
    path = job_directory / "poses.npz"
    stored_content = path.read_bytes() if try_download_object(key, path) else None
    yield path
    if path.exists() and (content := path.read_bytes()) != stored_content:
        get_object_store().put_object(key, content)


def _validate_report(report_json: str, analysis: Analysis) -> ThrowReport | Failure:
    try:
        report = parse_report(report_json)
    except ValidationError as error:
        logger.warning("report_invalid", reason=error.json(include_input=False, include_url=False))
        return Failure(ErrorCode.BAD_RESPONSE)
    if isinstance(report, NoThrowReport):
        return Failure(ErrorCode.NO_THROW_DETECTED, no_throw=report)
    if report.event != analysis.event:
        logger.warning("report_invalid", reason=f"event={report.event} is not {analysis.event}")
        return Failure(ErrorCode.BAD_RESPONSE)
    return report
