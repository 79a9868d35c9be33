"""Left and right: which landmarks pair up, and the mirror image of a pose sequence."""

from dataclasses import replace

import numpy as np

from sectorline.engine.enums import Handedness
from sectorline.engine.pose.sequence import LANDMARK_COUNT, Landmark, PoseSequence

OPPOSITE_HANDEDNESS = {Handedness.LEFT: Handedness.RIGHT, Handedness.RIGHT: Handedness.LEFT}

# The face is the nose, three points of each eye, the ears and the corners of the mouth. From the
# shoulders on, left and right alternate.
_OPPOSITE_FACE_INDICES = [0, 4, 5, 6, 1, 2, 3, 8, 7, 10, 9]
OPPOSITE_INDICES = np.array(
    _OPPOSITE_FACE_INDICES
    + [
        index + 1 if index % 2 else index - 1
        for index in range(Landmark.LEFT_SHOULDER, LANDMARK_COUNT)
    ]
)
"""For each landmark, the index of the same landmark on the other side of the body."""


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
