"""Recognises a frame that shows the athlete exactly as an earlier one did."""

import cv2
import numpy as np

from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.region import Region, crop_region

CROP_SIDE_PX = 128
BLOCK_COUNT = 32
MIN_BLOCK_CHANGE_GREY_LEVELS = 8


def measure_change(previous: Frame, current: Frame, region: Region) -> float:
    first, second = (
        cv2.resize(
            cv2.cvtColor(crop_region(frame, region, CROP_SIDE_PX), cv2.COLOR_RGB2GRAY),
            (BLOCK_COUNT, BLOCK_COUNT),
            interpolation=cv2.INTER_AREA,
        )
        for frame in (previous, current)
    )
    return float(np.max(cv2.absdiff(first, second)))


def is_repeated_frame(previous: Frame, current: Frame, region: Region) -> bool:
    return measure_change(previous, current, region) < MIN_BLOCK_CHANGE_GREY_LEVELS
