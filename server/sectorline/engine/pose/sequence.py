"""The thrower's raw landmarks over time: the output of pose estimation."""

from dataclasses import dataclass
from enum import IntEnum

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]

LANDMARK_COUNT = 33
# After the nose and the three points of each eye, left and right alternate.
OPPOSITE_INDICES = np.array(
    [0, 4, 5, 6, 1, 2, 3]
    + [index + 1 if index % 2 else index - 1 for index in range(7, LANDMARK_COUNT)]
)
"""For each landmark, the index of the same landmark on the other side of the body."""


class Landmark(IntEnum):
    """Indices of the BlazePose landmarks that the engine uses."""

    NOSE = 0
    LEFT_EAR = 7
    RIGHT_EAR = 8
    LEFT_SHOULDER = 11
    RIGHT_SHOULDER = 12
    LEFT_ELBOW = 13
    RIGHT_ELBOW = 14
    LEFT_WRIST = 15
    RIGHT_WRIST = 16
    LEFT_HIP = 23
    RIGHT_HIP = 24
    LEFT_KNEE = 25
    RIGHT_KNEE = 26
    LEFT_ANKLE = 27
    RIGHT_ANKLE = 28
    LEFT_HEEL = 29
    RIGHT_HEEL = 30
    LEFT_TOE = 31
    RIGHT_TOE = 32


@dataclass(frozen=True)
class PoseSequence:
    """One sample for each distinct frame in which the thrower was tracked; none if nobody was.

    Samples are in time order but not evenly spaced: repeated frames are left out, and frames far
    from the throw are sampled sparsely. Left and right are as the model labelled them.
    """

    frame_width_px: int
    frame_height_px: int
    frame_rate: float
    duration_sec: float
    times_sec: FloatArray
    """Shape (samples,)."""
    xy_px: FloatArray
    """Shape (samples, LANDMARK_COUNT, 2), from the top left corner of the frame."""
    world_xyz_m: FloatArray
    """Shape (samples, LANDMARK_COUNT, 3), from the hips: x right, y down, z into the picture."""
    confidence: FloatArray
    """Shape (samples, LANDMARK_COUNT): the heatmap peak, from 0 to 1."""
    camera_offset_px: FloatArray | None = None
    """Shape (samples, 2): how far the view has panned since the first frame. None means fixed."""
    is_pan_known: bool = True
    """False if the background is too plain to show a pan."""

    @property
    def stabilised_xy_px(self) -> FloatArray:
        """xy_px without the camera's pan, so that a grounded foot keeps its position."""
        if self.camera_offset_px is None:
            return self.xy_px
        return self.xy_px + self.camera_offset_px[:, None, :]
