"""Draws what the engine saw: the skeleton on each key frame, cropped to the athlete."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike

from sectorline.engine.enums import Handedness, Joint
from sectorline.engine.motion.cleaning import clean_poses
from sectorline.engine.motion.pose_track import build_pose_track
from sectorline.engine.pose.sequence import FloatArray, PoseSequence
from sectorline.engine.recognition.framing import has_person
from sectorline.engine.report import NoThrowReport, PoseTrack, Report, ThrowReport
from sectorline.media.stills import read_frame

TILE_SIDE_PX = 380
COLUMN_COUNT = 5
REFUSAL_TILE_COUNT = 15
CROP_MARGIN_FACTOR = 1.7
MAX_POSE_OFFSET_SEC = 0.5
CAPTION_LINE_HEIGHT_PX = 18

LEFT_COLOUR_BGR = (255, 200, 0)
RIGHT_COLOUR_BGR = (0, 110, 255)
NEUTRAL_COLOUR_BGR = (255, 255, 255)
EVIDENCE_COLOUR_BGR = (0, 255, 255)

_SIDE_JOINT_NAMES = ("wrist", "elbow", "shoulder", "hip", "knee", "ankle", "toe")
_COLOURED_CHAINS = (
    ([Joint.LEFT_SHOULDER, Joint.RIGHT_SHOULDER], NEUTRAL_COLOUR_BGR),
    ([Joint.LEFT_HIP, Joint.RIGHT_HIP], NEUTRAL_COLOUR_BGR),
    ([Joint(f"left_{name}") for name in _SIDE_JOINT_NAMES], LEFT_COLOUR_BGR),
    ([Joint(f"right_{name}") for name in _SIDE_JOINT_NAMES], RIGHT_COLOUR_BGR),
)


@dataclass(frozen=True)
class Tile:
    time_sec: float
    caption_lines: Sequence[str]
    evidence_joints: Sequence[Joint] = ()


def encode_contact_sheet(
    clip_path: Path, poses: PoseSequence, report: Report, suffix: str
) -> bytes:
    """Return an image in the format of suffix. The left side is blue and the right side orange."""
    if isinstance(report, ThrowReport):
        pose_track, tiles = report.pose_track, _list_throw_tiles(report)
    else:
        pose_track, tiles = _build_refusal_track(poses), _list_refusal_tiles(report, poses)

    images = [_draw_tile(clip_path, pose_track, tile) for tile in tiles]
    images += [np.zeros_like(images[0])] * (-len(images) % COLUMN_COUNT)
    rows = [
        cv2.hconcat(images[index : index + COLUMN_COUNT])
        for index in range(0, len(images), COLUMN_COUNT)
    ]
    return cv2.imencode(suffix, cv2.vconcat(rows))[1].tobytes()


def _list_throw_tiles(report: ThrowReport) -> list[Tile]:
    tiles = [
        Tile(phase.key_frame_sec, [f"{phase.name}: {phase.sub_score}"])
        for phase in report.phases
        if phase.key_frame_sec is not None
    ]
    summary = f"score {report.score}, {report.camera_view} view, {report.throw_type} throw"
    tiles.append(Tile(report.release_sec, ["release frame", summary]))

    measurements = {measurement.fix_key: measurement for measurement in report.measurements}
    for fix in report.fixes:
        evidence = measurements[fix.fix_key]
        caption_lines = [
            f"{fix.kind} {fix.rank}: {fix.fix_key}",
            f"{evidence.value:g} {evidence.unit}, "
            f"target {evidence.target_min} to {evidence.target_max}",
        ]
        tiles.append(Tile(evidence.time_sec, caption_lines, evidence.joints))
    return tiles


def _list_refusal_tiles(report: NoThrowReport, poses: PoseSequence) -> list[Tile]:
    times_sec = np.linspace(0, poses.duration_sec, REFUSAL_TILE_COUNT)
    if has_person(poses):
        quantiles = np.linspace(0, 1, REFUSAL_TILE_COUNT)
        times_sec = np.quantile(poses.times_sec, quantiles, method="nearest")
    return [Tile(float(time_sec), [f"refused: {report.reason}"]) for time_sec in times_sec]


def _build_refusal_track(poses: PoseSequence) -> PoseTrack:
    if not has_person(poses):
        return PoseTrack(joints=[], frames=[])
    return build_pose_track(clean_poses(poses, Handedness.RIGHT), poses, Handedness.RIGHT)


def _draw_tile(clip_path: Path, pose_track: PoseTrack, tile: Tile) -> MatLike:
    frame = read_frame(clip_path, tile.time_sec)
    frame_size_px = np.array(frame.shape[1::-1], dtype=float)
    points_px = {
        joint: fractions * frame_size_px
        for joint, fractions in get_joint_positions(pose_track, tile.time_sec).items()
    }
    transform = _fit_crop(np.array(list(points_px.values()) or [np.zeros(2), frame_size_px]))
    image = cv2.warpAffine(frame, transform, (TILE_SIDE_PX, TILE_SIDE_PX))
    points = {
        joint: (transform @ (*point_px, 1)).round().astype(int).tolist()
        for joint, point_px in points_px.items()
    }

    for chain, colour in _COLOURED_CHAINS:
        for start, end in pairwise(chain):
            if start in points and end in points:
                cv2.line(image, points[start], points[end], colour, 2, cv2.LINE_AA)
    for joint in points.keys() & tile.evidence_joints:
        cv2.circle(image, points[joint], 7, EVIDENCE_COLOUR_BGR, 2, cv2.LINE_AA)
    _draw_caption(image, [f"{tile.time_sec:.2f} s", *tile.caption_lines])
    return image


def get_joint_positions(pose_track: PoseTrack, time_sec: float) -> dict[Joint, FloatArray]:
    """Return the seen joints of the frame nearest to time_sec, as fractions of the picture."""
    nearest = min(pose_track.frames, key=lambda frame: abs(frame.time_sec - time_sec), default=None)
    if nearest is None or abs(nearest.time_sec - time_sec) > MAX_POSE_OFFSET_SEC:
        return {}
    positions = np.array(nearest.coordinates, dtype=float).reshape(-1, 2)
    return {
        joint: position
        for joint, position in zip(pose_track.joints, positions, strict=True)
        if not np.isnan(position).any()
    }


def _fit_crop(points_px: FloatArray) -> FloatArray:
    """Return the affine transform that centres points_px in a tile."""
    scale = TILE_SIDE_PX / (CROP_MARGIN_FACTOR * max(np.ptp(points_px, axis=0).max(), 1.0))
    offset_px = TILE_SIDE_PX / 2 - scale * (points_px.min(axis=0) + points_px.max(axis=0)) / 2
    return np.column_stack([scale * np.eye(2), offset_px])


def _draw_caption(image: MatLike, lines: list[str]) -> None:
    rows = slice(CAPTION_LINE_HEIGHT_PX * len(lines) + 6)
    image[rows] = image[rows] // 3
    for line_number, line in enumerate(lines, start=1):
        origin = (4, line_number * CAPTION_LINE_HEIGHT_PX)
        cv2.putText(image, line, origin, cv2.FONT_HERSHEY_SIMPLEX, 0.45, NEUTRAL_COLOUR_BGR)
