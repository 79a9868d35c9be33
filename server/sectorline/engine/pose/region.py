"""The rotated square of a frame that a model sees."""

import math
from dataclasses import dataclass, replace
from functools import cached_property

import numpy as np

from sectorline.engine.pose.sequence import FloatArray

# BlazePose expects a square 1.25 times as wide as the circle that encloses the body.
REGION_SIDE_PER_BODY_RADIUS = 2.5
TOLERATED_DISTANCE = 0.09
TOLERATED_SIDE_RATIO = 1.2
TOLERATED_ANGLE_RAD = math.radians(22)
UNIT_SQUARE = np.array([[0.0, 0.0], [0.0, 1.0], [1.0, 0.0], [1.0, 1.0]])


@dataclass(frozen=True)
class Region:
    centre_px: FloatArray
    side_px: float
    angle_rad: float = 0.0
    """Clockwise from upright."""

    @classmethod
    def from_alignment_points(cls, hip_px: FloatArray, top_px: FloatArray) -> "Region":
        """top_px lies on the circle that encloses the body, in the direction of the head."""
        offset_x, offset_y = top_px - hip_px
        side_px = REGION_SIDE_PER_BODY_RADIUS * max(math.hypot(offset_x, offset_y), 1.0)
        return cls(hip_px, side_px, math.atan2(offset_x, -offset_y))

    @cached_property
    def rotation(self) -> FloatArray:
        """The matrix that turns crop axes into frame axes."""
        cosine, sine = math.cos(self.angle_rad), math.sin(self.angle_rad)
        return np.array([[cosine, -sine], [sine, cosine]])

    @cached_property
    def bounds_px(self) -> tuple[float, ...]:
        """The left, top, right and bottom of the upright box around the square."""
        corners_px = self.map_to_frame(UNIT_SQUARE)
        return (*corners_px.min(axis=0), *corners_px.max(axis=0))

    def translate_by(self, offset_px: FloatArray) -> "Region":
        return replace(self, centre_px=self.centre_px + offset_px)

    def map_to_frame(self, crop_points: FloatArray) -> FloatArray:
        """Convert points from fractions of the crop's side to clip pixels."""
        return self.centre_px + self.side_px * (crop_points - 0.5) @ self.rotation.T

    def compute_distance(self, other: "Region") -> float:
        """Return the distance between the centres, as a fraction of the mean side."""
        return 2 * math.dist(self.centre_px, other.centre_px) / (self.side_px + other.side_px)

    def compute_mismatch(self, other: "Region") -> float:
        """Return the difference in position, size and angle. The model tolerates up to about 1."""
        return math.hypot(
            self.compute_distance(other) / TOLERATED_DISTANCE,
            math.log(self.side_px / other.side_px, TOLERATED_SIDE_RATIO),
            math.remainder(self.angle_rad - other.angle_rad, math.tau) / TOLERATED_ANGLE_RAD,
        )

    def move_towards(self, other: "Region", fraction: float) -> "Region":
        return Region(
            self.centre_px + fraction * (other.centre_px - self.centre_px),
            self.side_px + fraction * (other.side_px - self.side_px),
            self.angle_rad + fraction * math.remainder(other.angle_rad - self.angle_rad, math.tau),
        )


def compute_size_similarity(first_side_px: float, second_side_px: float) -> float:
    return min(first_side_px, second_side_px) / max(first_side_px, second_side_px)
