"""The rotated square of a frame that a model sees."""

import math
from dataclasses import dataclass, replace

import cv2
import numpy as np
from cv2.typing import MatLike

from sectorline.engine.pose.frames import Frame, halve_image
from sectorline.engine.pose.sequence import FloatArray

# BlazePose expects a square 1.25 times as wide as the circle that encloses the body.
REGION_SIDE_PER_BODY_RADIUS = 2.5
TOLERATED_DISTANCE = 0.09
TOLERATED_SIDE_RATIO = 1.2
TOLERATED_ANGLE_RAD = math.radians(22)
MAX_UNFILTERED_STEP_PX = 1.8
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

    @property
    def rotation(self) -> FloatArray:
        """The matrix that turns crop axes into frame axes."""
        cosine, sine = math.cos(self.angle_rad), math.sin(self.angle_rad)
        return np.array([[cosine, -sine], [sine, cosine]])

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


def crop_region(frame: Frame, region: Region, crop_side_px: int) -> MatLike:
    """Return region as an upright RGB square, black where it leaves the frame."""
    corners_px = region.map_to_frame(UNIT_SQUARE) * frame.scale
    left, top = np.floor(corners_px.min(axis=0)).clip(0).astype(int)
    right, bottom = np.ceil(corners_px.max(axis=0)).clip(0).astype(int)
    window = frame.image[top:bottom, left:right]
    if window.size == 0:
        return np.zeros((crop_side_px, crop_side_px, 3), np.uint8)

    # warpAffine does not filter, so a large reduction would alias netting into broad stripes.
    step_px = region.side_px * frame.scale / crop_side_px
    reduction = 1
    while step_px / reduction > MAX_UNFILTERED_STEP_PX and min(window.shape[:2]) > 1:
        window = halve_image(window)
        reduction *= 2

    # OpenCV puts pixel centres on integer coordinates; ours are half a pixel further on.
    first_pixel_px = region.map_to_frame(np.full(2, 0.5 / crop_side_px)) * frame.scale - (left, top)
    crop_to_window = np.column_stack(
        [region.rotation * step_px / reduction, first_pixel_px / reduction - 0.5]
    )
    crop = cv2.warpAffine(
        window,
        crop_to_window,
        (crop_side_px, crop_side_px),
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
    )
    return cv2.cvtColor(crop, cv2.COLOR_BGR2RGB)
