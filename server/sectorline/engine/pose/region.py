"""The rotated square of a frame that a model sees."""

import math
from dataclasses import dataclass, replace

import cv2
import numpy as np
from cv2.typing import MatLike

from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.sequence import FloatArray

# BlazePose expects a square 1.25 times as wide as the circle that encloses the body.
REGION_SIDE_PER_BODY_RADIUS = 2.5
MAX_UNFILTERED_DOWNSCALE = 1.8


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


def crop_region(frame: Frame, region: Region, crop_side_px: int) -> MatLike:
    """Return region as an upright RGB square, black where it leaves the frame."""
    image, scale = frame.image, frame.scale
    while region.side_px * scale > MAX_UNFILTERED_DOWNSCALE * crop_side_px:
        image = cv2.resize(image, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
        scale /= 2

    # OpenCV puts pixel centres on integer coordinates; ours are half a pixel further on.
    first_pixel_px = region.map_to_frame(np.full(2, 0.5 / crop_side_px))
    crop_to_image = np.column_stack(
        [region.rotation * region.side_px * scale / crop_side_px, first_pixel_px * scale - 0.5]
    )
    crop = cv2.warpAffine(
        image,
        crop_to_image,
        (crop_side_px, crop_side_px),
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
    )
    return cv2.cvtColor(crop, cv2.COLOR_BGR2RGB)
