"""A decoded frame, kept in the decoder's YUV so that only a model's crop is converted to RGB."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace

import cv2
from cv2.typing import MatLike

from sectorline.engine.pose.sequence import FloatArray

ROUNDING_TOLERANCE_PX = 1e-6


@dataclass(frozen=True)
class Frame:
    """Limited-range BT.709. All coordinates are in clip pixels, whatever the size of luma."""

    index: int
    time_sec: float
    luma: MatLike
    chroma: Sequence[MatLike]
    """The U and V planes, at half the width and height of luma."""
    scale: float = 1.0
    """Luma pixels for each clip pixel."""

    @property
    def width_px(self) -> float:
        return float(self.luma.shape[1] / self.scale)

    @property
    def height_px(self) -> float:
        return float(self.luma.shape[0] / self.scale)

    def contains_point(self, point_px: FloatArray, margin_px: float = 0) -> bool:
        x_px, y_px = point_px
        return bool(
            margin_px <= x_px <= self.width_px - margin_px
            and margin_px <= y_px <= self.height_px - margin_px
        )


def shrink_frame(frame: Frame, max_pixel_count: int) -> Frame:
    """Reduce frame to at most max_pixel_count pixels, without aliasing."""
    scale = math.sqrt(max_pixel_count / frame.luma.size)
    if scale >= 1:
        return frame
    luma, *chroma = (_shrink_image(plane, scale) for plane in (frame.luma, *frame.chroma))
    return replace(frame, luma=luma, chroma=chroma, scale=luma.shape[1] / frame.width_px)


def halve_image(image: MatLike) -> MatLike:
    return cv2.resize(image, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_LINEAR_EXACT)


def _shrink_image(image: MatLike, scale: float) -> MatLike:
    height_px, width_px = (
        max(1, int(side_px * scale + ROUNDING_TOLERANCE_PX)) for side_px in image.shape
    )
    # Linear interpolation is fast, and aliases only beyond a factor of two.
    while image.shape[1] > 2 * width_px and image.shape[0] > 2 * height_px:
        image = halve_image(image)
    return cv2.resize(image, (width_px, height_px), interpolation=cv2.INTER_LINEAR_EXACT)
