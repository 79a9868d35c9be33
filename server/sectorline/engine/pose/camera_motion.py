"""Measures the camera's pan from the motion of the background."""

import cv2
import numpy as np

from sectorline.engine.pose.clip_reader import REDUCED_PIXEL_COUNT
from sectorline.engine.pose.frames import Frame, shrink_frame
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.sequence import FloatArray

THUMBNAIL_PIXEL_COUNT = 320 * 180
MAX_FEATURE_COUNT = 80
MIN_FEATURE_COUNT = 8
MIN_FEATURE_QUALITY = 0.002
MIN_FEATURE_DISTANCE_PX = 12
FLOW_WINDOW_PX = (11, 11)
MAX_FLOW_ERROR = 10
MAX_STATIC_SHIFT_PX = 0.1
MIN_PANNING_FRACTION = 0.35
BODY_RADIUS_PER_REGION_SIDE = 0.4


def create_thumbnail(frame: Frame) -> Frame:
    """Return a small copy, the same for a full-size frame as for its reduced one."""
    return shrink_frame(shrink_frame(frame, REDUCED_PIXEL_COUNT), THUMBNAIL_PIXEL_COUNT)


def estimate_camera_shift_px(
    previous: Frame, current: Frame, athlete: Region | None = None
) -> FloatArray:
    """Return how far the view moved between two thumbnails. athlete is a region of previous."""
    flow_px = _compute_background_flow_px(previous, current, athlete)
    # Captions and black bars never move, so a large minority that moves together is a pan.
    moving_flow_px = flow_px[np.linalg.norm(flow_px, axis=1) > MAX_STATIC_SHIFT_PX]
    if len(moving_flow_px) < MIN_FEATURE_COUNT:
        return np.zeros(2)
    median_flow_px = np.median(moving_flow_px, axis=0)
    deviations_px = np.linalg.norm(flow_px - median_flow_px, axis=1)
    is_coherent = deviations_px < np.linalg.norm(median_flow_px) / 2
    if is_coherent.mean() >= MIN_PANNING_FRACTION:
        flow_px = flow_px[is_coherent]
    shift_px: FloatArray = -np.median(flow_px, axis=0) / current.scale
    return shift_px


def _compute_background_flow_px(
    previous: Frame, current: Frame, athlete: Region | None
) -> FloatArray:
    mask = np.full_like(previous.luma, 255)
    if athlete is not None:
        centre_px = np.rint(athlete.centre_px * previous.scale).astype(int).tolist()
        radius_px = round(BODY_RADIUS_PER_REGION_SIDE * athlete.side_px * previous.scale)
        cv2.circle(mask, centre_px, radius_px, 0, cv2.FILLED)
    features = cv2.goodFeaturesToTrack(
        previous.luma, MAX_FEATURE_COUNT, MIN_FEATURE_QUALITY, MIN_FEATURE_DISTANCE_PX, mask=mask
    )
    if features is None:
        return np.empty((0, 2))
    matches, is_found, errors = cv2.calcOpticalFlowPyrLK(
        previous.luma, current.luma, features, np.empty_like(features), winSize=FLOW_WINDOW_PX
    )
    is_reliable = (is_found.ravel() == 1) & (errors.ravel() < MAX_FLOW_ERROR)
    return np.asarray((matches - features).reshape(-1, 2)[is_reliable], dtype=float)
