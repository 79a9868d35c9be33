"""Recognises repeated frames, which slow-motion replays and screen recordings are full of."""

from collections.abc import Callable, Iterable, Iterator

import cv2
import numpy as np

from sectorline.engine.pose.cropping import crop_luma
from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.search_frames import MAX_UNCHANGED_INTERVAL_SEC

RegionLookup = Callable[[int], Region]
"""Returns the athlete's region at a frame index."""

CROP_SIDE_PX = 32
CHANGE_PERCENTILE = 99.3
MIN_CHANGE_LUMA_LEVELS = 4.5
# An encoder keeps refining a repeated picture, by more if that picture was a large change.
MIN_CHANGE_RATIO = 0.2


def pair_with_originals(
    frames: Iterable[Frame], get_region: RegionLookup
) -> Iterator[tuple[int, Frame]]:
    """Yield each frame's index with the first frame of its run of repeats, which may be itself.

    Only the athlete's region is compared, so a changing caption does not hide a repeat.
    """
    original: Frame | None = None
    min_change = MIN_CHANGE_LUMA_LEVELS
    for frame in frames:
        if original is None or frame.time_sec - original.time_sec >= MAX_UNCHANGED_INTERVAL_SEC:
            original, min_change = frame, MIN_CHANGE_LUMA_LEVELS
        elif (change := _measure_change(original, frame, get_region(frame.index))) >= min_change:
            original, min_change = frame, max(MIN_CHANGE_LUMA_LEVELS, MIN_CHANGE_RATIO * change)
        yield frame.index, original


def _measure_change(first: Frame, second: Frame, region: Region) -> float:
    first_crop, second_crop = (crop_luma(frame, region, CROP_SIDE_PX) for frame in (first, second))
    return float(np.percentile(cv2.absdiff(first_crop, second_crop).astype(int), CHANGE_PERCENTILE))
