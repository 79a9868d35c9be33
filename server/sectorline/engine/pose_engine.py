"""The analysis engine: pose estimation, then recognition, then the checks."""

from pathlib import Path

from sectorline.engine.interface import AnalysisRequest
from sectorline.engine.motion.pose_track import build_pose_track
from sectorline.engine.pose.cache import load_poses, save_poses
from sectorline.engine.pose.sequence import PoseSequence
from sectorline.engine.pose_extractor import PoseExtractor
from sectorline.engine.recognition.recogniser import recognise_throw
from sectorline.engine.report import NoThrowDetails, NoThrowReport, Report
from sectorline.engine.report_builder import build_throw_report

MODEL_VERSION = "pose-1.2"
"""Raise it with any change that moves scores: Progress marks throws of unlike versions."""


class PoseAnalysisEngine:
    """A deterministic AnalysisEngine. It keeps no state between clips."""

    def __init__(self, model_directory: Path) -> None:
        self._extractor = PoseExtractor(model_directory)

    def analyse_clip(self, request: AnalysisRequest) -> str:
        return analyse_poses(self._get_poses(request), request).model_dump_json()

    def _get_poses(self, request: AnalysisRequest) -> PoseSequence:
        if request.pose_cache_path is None:
            return self._extractor.extract_poses(request.clip_path)
        poses = load_poses(request.pose_cache_path)
        if poses is None:
            poses = self._extractor.extract_poses(request.clip_path)
            save_poses(poses, request.pose_cache_path)
        return poses


def analyse_poses(poses: PoseSequence, request: AnalysisRequest) -> Report:
    """Return the report for poses that are already extracted. request.clip_path is not read."""
    outcome = recognise_throw(poses, request.event, request.handedness, request.shot_style)
    if isinstance(outcome, NoThrowDetails):
        return NoThrowReport(model_version=MODEL_VERSION, **dict(outcome))
    pose_track = build_pose_track(outcome.motion, poses, request.handedness)
    return build_throw_report(outcome, request, pose_track, MODEL_VERSION)
