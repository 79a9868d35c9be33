"""Measures the camera's pan from the motion of the background."""

from collections.abc import Sequence
from statistics import median
from typing import NamedTuple

import cv2
import numpy as np

from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.sequence import FloatArray

MAX_FEATURE_COUNT = 80
MIN_FEATURE_COUNT = 8
MIN_FEATURE_QUALITY = 0.002
MIN_FEATURE_DISTANCE_PX = 12
FLOW_WINDOW_PX = (11, 11)
MAX_FLOW_ERROR = 10
MAX_STATIC_SHIFT_PX = 0.1
MIN_PANNING_FRACTION = 0.35
BODY_RADIUS_PER_REGION_SIDE = 0.4


class Flow(NamedTuple):
    """Features that were followed into a thumbnail. Both arrays have shape (features, 2)."""

    points_px: FloatArray
    offsets_px: FloatArray
    scale: float
    """The arrays' pixels for each clip pixel."""


NO_FLOW = Flow(np.empty((0, 2)), np.empty((0, 2)), scale=1)


def measure_flow(previous: Frame, current: Frame) -> Flow:
    features = cv2.goodFeaturesToTrack(
        previous.luma, MAX_FEATURE_COUNT, MIN_FEATURE_QUALITY, MIN_FEATURE_DISTANCE_PX
    )
    if features is None:
        return NO_FLOW
    matches, is_found, errors = cv2.calcOpticalFlowPyrLK(
        previous.luma, current.luma, features, np.empty_like(features), winSize=FLOW_WINDOW_PX
    )
    is_reliable = (is_found.ravel() == 1) & (errors.ravel() < MAX_FLOW_ERROR)
    starts_px, ends_px = np.array([features, matches], float).reshape(2, -1, 2)[:, is_reliable]
    return Flow(ends_px, ends_px - starts_px, current.scale)


def select_background_flow(flow: Flow, athlete: Region) -> Flow:
    distances_px = np.linalg.norm(flow.points_px / flow.scale - athlete.centre_px, axis=1)
    is_background = distances_px > BODY_RADIUS_PER_REGION_SIDE * athlete.side_px
    return Flow(flow.points_px[is_background], flow.offsets_px[is_background], flow.scale)


def can_measure_pan(flows: Sequence[Flow]) -> bool:
    """Over a background with too few features, a pan has the same shifts as a fixed camera."""
    return median(len(flow.points_px) for flow in flows) >= MIN_FEATURE_COUNT


def estimate_camera_shift_px(flow: Flow) -> FloatArray:
    """Return how far the view moved, in clip pixels."""
    offsets_px = flow.offsets_px
    # Captions and black bars never move, so a large minority that moves together is a pan.
    moving_offsets_px = offsets_px[np.linalg.norm(offsets_px, axis=1) > MAX_STATIC_SHIFT_PX]
    if len(moving_offsets_px) < MIN_FEATURE_COUNT:
        return np.zeros(2)
    median_offset_px = np.median(moving_offsets_px, axis=0)
    deviations_px = np.linalg.norm(offsets_px - median_offset_px, axis=1)
    is_coherent = deviations_px < np.linalg.norm(median_offset_px) / 2
    if is_coherent.mean() >= MIN_PANNING_FRACTION:
        offsets_px = offsets_px[is_coherent]
    shift_px: FloatArray = -np.median(offsets_px, axis=0) / flow.scale
    return shift_px
