"""The mirror image of a pose sequence, which makes a left-hander right-handed."""

from dataclasses import replace

from sectorline.engine.enums import Handedness
from sectorline.engine.pose.sequence import OPPOSITE_INDICES, PoseSequence


def mirror_poses(poses: PoseSequence) -> PoseSequence:
    """Return the poses of the horizontally flipped clip, with left and right exchanged."""
    offset_px = poses.camera_offset_px
    return replace(
        poses,
        xy_px=poses.xy_px[:, OPPOSITE_INDICES] * (-1, 1) + (poses.frame_width_px, 0),
        world_xyz_m=poses.world_xyz_m[:, OPPOSITE_INDICES] * (-1, 1, 1),
        confidence=poses.confidence[:, OPPOSITE_INDICES],
        camera_offset_px=None if offset_px is None else offset_px * (-1, 1),
    )


def convert_to_right_handed(poses: PoseSequence, handedness: Handedness) -> PoseSequence:
    return mirror_poses(poses) if handedness is Handedness.LEFT else poses
