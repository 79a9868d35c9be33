"""A throw that recognition has accepted: the input of the checks."""

import math
from dataclasses import dataclass

from sectorline.engine.enums import CameraView, Handedness, ShotStyle, ThrowEvent
from sectorline.engine.motion.motion import Motion


@dataclass(frozen=True)
class RecognisedThrow:
    motion: Motion
    """The whole track, which may hold walking, waiting and other throws."""
    event: ThrowEvent
    shot_style: ShotStyle | None
    handedness: Handedness
    """The athlete's own hand. The motion is right-handed in either case."""
    release_sec: float
    """Clip time."""
    camera_view: CameraView
    throw_yaw_deg: float
    """The throwing direction in the motion's frame: 90 image right, 180 away, 270 image left."""

    @property
    def release_index(self) -> int:
        return self.motion.get_sample_index(self.release_sec)

    @property
    def forward_sign(self) -> float:
        """1 if the throw goes towards +x of the motion, else -1. It is arbitrary in a rear view."""
        return math.copysign(1.0, math.sin(math.radians(self.throw_yaw_deg)))

    @property
    def side_offset_deg(self) -> float:
        """How far the camera is from square to the throwing direction, from 0 to 90."""
        return abs(self.throw_yaw_deg % 180 - 90)
