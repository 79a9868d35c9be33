"""Cuts a region out of a frame as an upright square, black where it leaves the frame."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike

from sectorline.engine.pose.frames import Frame, halve_image
from sectorline.engine.pose.region import Region

BLACK_LUMA = 16
NEUTRAL_CHROMA = 128
MAX_UNFILTERED_STEP_PX = 1.8
# Limited-range BT.709. The last column is the offset.
RGB_FROM_YUV = np.array(
    [[1.1644, 0, 1.7927, -248.1], [1.1644, -0.2132, -0.5329, 76.88], [1.1644, 2.1124, 0, -289.02]]
)


def crop_rgb(frame: Frame, region: Region, crop_side_px: int) -> MatLike:
    luma = crop_luma(frame, region, crop_side_px)
    chroma = [
        _crop_plane(plane, frame.scale / 2, region, crop_side_px, NEUTRAL_CHROMA)
        for plane in frame.chroma
    ]
    return cv2.transform(cv2.merge([luma, *chroma]), RGB_FROM_YUV)


def crop_luma(frame: Frame, region: Region, crop_side_px: int) -> MatLike:
    return _crop_plane(frame.luma, frame.scale, region, crop_side_px, BLACK_LUMA)


def _crop_plane(
    plane: MatLike, plane_scale: float, region: Region, crop_side_px: int, border_value: int
) -> MatLike:
    left, top = (max(0, math.floor(px * plane_scale)) for px in region.bounds_px[:2])
    right, bottom = (max(0, math.ceil(px * plane_scale)) for px in region.bounds_px[2:])
    window = plane[top:bottom, left:right]
    if window.size == 0:
        return np.full((crop_side_px, crop_side_px), border_value, np.uint8)

    # warpAffine does not filter, so a large reduction would alias netting into broad stripes.
    step_px = region.side_px * plane_scale / crop_side_px
    reduction = 1
    while step_px / reduction > MAX_UNFILTERED_STEP_PX and min(window.shape) > 1:
        window = halve_image(window)
        reduction *= 2

    # OpenCV puts pixel centres on integer coordinates; ours are half a pixel further on.
    first_pixel_px = region.map_to_frame(np.full(2, 0.5 / crop_side_px)) * plane_scale - (left, top)
    crop_to_window = np.column_stack(
        [region.rotation * step_px / reduction, first_pixel_px / reduction - 0.5]
    )
    return cv2.warpAffine(
        window,
        crop_to_window,
        (crop_side_px, crop_side_px),
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderValue=[border_value],
    )
