"""Submits one labelled clip to the engine in every way that the figures need."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from evaluation.contact_sheet import get_joint_positions
from evaluation.real_clips.clip_cache import Variant, get_clip_poses
from evaluation.real_clips.labels import ClipLabel
from sectorline.engine.enums import OPPOSITE_HANDEDNESS, Joint, ThrowEvent
from sectorline.engine.interface import AnalysisRequest
from sectorline.engine.pose.sequence import PoseSequence
from sectorline.engine.pose_engine import analyse_poses
from sectorline.engine.report import Report, ThrowReport
from sectorline.media.probe import probe_video


@dataclass(frozen=True)
class ClipOutcome:
    label: ClipLabel
    report: Report | None
    """The clip submitted as its own event; None for a non-throw."""
    other_event_reports: dict[ThrowEvent, Report]
    variant_reports: dict[Variant, Report]
    hip_error_heights: float | None
    """From the tracked to the labelled hips, in athlete heights; None if either is absent."""


def evaluate_clip(
    label: ClipLabel, directory: Path, model_directory: Path, variants: list[Variant]
) -> ClipOutcome:
    source_path = directory / label.file

    def submit_clip(event: ThrowEvent, variant: Variant = Variant.ORIGINAL) -> Report:
        is_mirrored = variant is Variant.MIRRORED
        handedness = OPPOSITE_HANDEDNESS[label.handedness] if is_mirrored else label.handedness
        shot_style = label.shot_style if event is ThrowEvent.SHOT else None
        request = AnalysisRequest(source_path, event, handedness, shot_style)
        return analyse_poses(get_clip_poses(source_path, variant, model_directory), request)

    reports = {event: submit_clip(event) for event in ThrowEvent}
    report = reports.pop(label.event) if label.event else None
    if not isinstance(report, ThrowReport):
        return ClipOutcome(label, report, reports, variant_reports={}, hip_error_heights=None)

    poses = get_clip_poses(source_path, Variant.ORIGINAL, model_directory)
    return ClipOutcome(
        label,
        report,
        reports,
        variant_reports={variant: submit_clip(report.event, variant) for variant in variants},
        hip_error_heights=_measure_hip_error_heights(label, report, poses, source_path),
    )


def iterate_analysed_throws(
    outcomes: Sequence[ClipOutcome],
) -> Iterator[tuple[ClipLabel, ThrowReport]]:
    for outcome in outcomes:
        if isinstance(outcome.report, ThrowReport):
            yield outcome.label, outcome.report


def _measure_hip_error_heights(
    label: ClipLabel, report: ThrowReport, poses: PoseSequence, source_path: Path
) -> float | None:
    if label.hip_x is None or label.hip_y is None or label.athlete_height_px is None:
        return None
    positions = get_joint_positions(report.pose_track, label.release_sec or report.release_sec)
    hips = [positions[joint] for joint in (Joint.LEFT_HIP, Joint.RIGHT_HIP) if joint in positions]
    if not hips:
        return float("inf")

    source = probe_video(source_path)
    clip_size_px = np.array([poses.frame_width_px, poses.frame_height_px])
    source_size_px = clip_size_px * max(source.width_px, source.height_px) / clip_size_px.max()
    error_px = (np.mean(hips, axis=0) - (label.hip_x, label.hip_y)) * source_size_px
    return float(np.linalg.norm(error_px) / label.athlete_height_px)
