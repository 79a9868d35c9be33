"""The sparse frames on which people are found and tracked."""

import math
from dataclasses import dataclass, replace

import cv2
import numpy as np
from cv2.typing import MatLike

from sectorline.engine.pose.camera_motion import (
    NO_FLOW,
    Flow,
    estimate_camera_shift_px,
    measure_flow,
)
from sectorline.engine.pose.clip_reader import ClipReader
from sectorline.engine.pose.frames import Frame, shrink_frame
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.sequence import FloatArray

MAX_SEARCH_RATE_HZ = 11
THUMBNAIL_PIXEL_COUNT = 320 * 180
MIN_CHANGE_LUMA_LEVELS = 14
MIN_CHANGED_PIXEL_COUNT = 8
MAX_UNCHANGED_INTERVAL_SEC = 0.39
BODY_HALF_SIZE_PER_REGION_SIDE = np.array([0.2, 0.35])


@dataclass(frozen=True)
class SearchFrame:
    frame: Frame
    thumbnail: Frame
    """It has no chroma planes."""
    flow: Flow
    """From the previous search frame."""
    camera_offset_px: FloatArray
    motion_mask: MatLike
    """1 for each thumbnail pixel that has changed since the previous search frame, else 0."""

    def measure_motion(self, region: Region) -> float:
        """Return the fraction of the body's bounding box that has changed."""
        half_size_px = BODY_HALF_SIZE_PER_REGION_SIDE * region.side_px
        corners_px = np.array([region.centre_px - half_size_px, region.centre_px + half_size_px])
        corners_px *= self.thumbnail.scale
        (left, top), (right, bottom) = np.rint(corners_px).clip(0).astype(int)
        area_px = np.prod(corners_px[1] - corners_px[0])
        return float(self.motion_mask[top:bottom, left:right].sum() / area_px)


def read_search_frames(reader: ClipReader) -> list[SearchFrame]:
    """Sample the clip at up to MAX_SEARCH_RATE_HZ, and more sparsely while nothing changes."""
    frame_step = math.ceil(reader.clip_format.frame_rate / MAX_SEARCH_RATE_HZ)
    search_frames: list[SearchFrame] = []
    for frame in reader.scan_frames(frame_step):
        thumbnail = shrink_frame(replace(frame, chroma=[]), THUMBNAIL_PIXEL_COUNT)
        if not search_frames:
            motion_mask = np.zeros_like(thumbnail.luma)
            search_frames.append(SearchFrame(frame, thumbnail, NO_FLOW, np.zeros(2), motion_mask))
        elif not _is_redundant(search_frames[-1].thumbnail, thumbnail):
            search_frames.append(_build_next_search_frame(search_frames[-1], frame, thumbnail))
    return search_frames


def _is_redundant(previous: Frame, current: Frame) -> bool:
    return (
        current.time_sec - previous.time_sec < MAX_UNCHANGED_INTERVAL_SEC
        and cv2.countNonZero(_find_changes(previous.luma, current.luma)) < MIN_CHANGED_PIXEL_COUNT
    )


def _build_next_search_frame(previous: SearchFrame, frame: Frame, thumbnail: Frame) -> SearchFrame:
    flow = measure_flow(previous.thumbnail, thumbnail)
    shift_px = estimate_camera_shift_px(flow)
    panned_image = cv2.warpAffine(
        previous.thumbnail.luma,
        np.column_stack([np.eye(2), -shift_px * thumbnail.scale]),
        thumbnail.luma.shape[::-1],
        borderMode=cv2.BORDER_REPLICATE,
    )
    # The background matches the panned image, and a caption matches the original.
    motion_mask = cv2.bitwise_and(
        _find_changes(panned_image, thumbnail.luma),
        _find_changes(previous.thumbnail.luma, thumbnail.luma),
    )
    return SearchFrame(frame, thumbnail, flow, previous.camera_offset_px + shift_px, motion_mask)


def _find_changes(first_image: MatLike, second_image: MatLike) -> MatLike:
    difference = cv2.absdiff(first_image, second_image)
    return cv2.threshold(difference, MIN_CHANGE_LUMA_LEVELS, 1, cv2.THRESH_BINARY)[1]
