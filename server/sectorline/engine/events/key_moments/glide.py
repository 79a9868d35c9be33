"""The key moments of a glide: the feet gather, split in the kick, and the left foot comes down."""

import numpy as np

from sectorline.engine.enums import CameraView, ThrowType
from sectorline.engine.events.body import LEFT_ANKLE, RIGHT_ANKLE, Body
from sectorline.engine.events.key_moments.delivery import (
    estimate_left_touchdown_index,
    find_finish_indices,
    find_standing_timeline,
    find_stride_fraction_index,
    trace_stride_legs,
)
from sectorline.engine.events.observation import UnmeasuredReason
from sectorline.engine.events.series import (
    find_first_index,
    find_last_index,
    find_max_index,
    find_min_index,
    smooth_series,
)
from sectorline.engine.events.timeline import KeyMoment, Timeline, interpolate_index
from sectorline.engine.motion.geometry import compute_length
from sectorline.engine.pose.sequence import FloatArray

MAX_CROUCH_TO_RELEASE_SEC = 1.8
MIN_PUT_SEC = 0.17
MIN_KICK_LEGS = 0.3
GATHERED_TOLERANCE_LEGS = 0.1
TOE_OFF_STRIDE_FRACTION = 0.9
LANDED_LIFT_FRACTION = 0.14
DESCENT_SEC = 0.02
RIGHT_TOUCHDOWN_FRACTION = 0.65
"""The right foot skims the ground, so its landing is timed between toe-off and left touchdown."""
START_SEC = 0.8


def find_glide_timeline(body: Body) -> Timeline:
    count_samples, release_index = body.motion.count_samples, body.throw.release_index
    stride_legs = _trace_split_legs(body)
    planted_index = max(release_index - count_samples(MIN_PUT_SEC), 0)
    first_index = max(release_index - count_samples(MAX_CROUCH_TO_RELEASE_SEC), 0)
    gathered_index, split_index = _find_largest_rise(stride_legs, first_index, planted_index)
    kick_legs = stride_legs - stride_legs[gathered_index]
    if kick_legs[split_index] < MIN_KICK_LEGS:
        return find_standing_timeline(body)

    crouch_index = find_last_index(kick_legs < GATHERED_TOLERANCE_LEGS, gathered_index, split_index)
    # A pan is sideways, so the ankle's own height is steadier than its height above the other.
    height_px = smooth_series(body.motion, body.motion.get_point_px(*LEFT_ANKLE)[:, 1])
    top_index = find_max_index(height_px, crouch_index, planted_index)
    lowered_index = _find_lowered_index(height_px, top_index, planted_index)
    left_touchdown_index = estimate_left_touchdown_index(body, lowered_index, DESCENT_SEC)
    toe_off_index = min(
        find_stride_fraction_index(stride_legs, crouch_index, split_index, TOE_OFF_STRIDE_FRACTION),
        top_index,
    )
    indices = {
        KeyMoment.START: max(crouch_index - count_samples(START_SEC), 0),
        KeyMoment.CROUCH: crouch_index,
        KeyMoment.RIGHT_TOE_OFF: toe_off_index,
        KeyMoment.RIGHT_TOUCHDOWN: interpolate_index(
            toe_off_index, left_touchdown_index, RIGHT_TOUCHDOWN_FRACTION
        ),
        KeyMoment.LEFT_TOUCHDOWN: left_touchdown_index,
        **find_finish_indices(body),
    }
    return Timeline(indices, ThrowType.FULL, UnmeasuredReason.BEFORE_CLIP)


def _trace_split_legs(body: Body) -> FloatArray:
    """Return how far apart the feet are. From behind, the kick shows mostly as height."""
    stride_legs = trace_stride_legs(body)
    if body.throw.camera_view is not CameraView.REAR:
        return np.maximum(stride_legs, 0.0)
    gap_legs = compute_length(body.compute_offset_legs(RIGHT_ANKLE, LEFT_ANKLE))
    return np.hypot(stride_legs, smooth_series(body.motion, gap_legs))


def _find_largest_rise(values: FloatArray, first_index: int, last_index: int) -> tuple[int, int]:
    window = values[first_index : last_index + 1]
    top_index = first_index + int((window - np.minimum.accumulate(window)).argmax())
    return find_min_index(values, first_index, top_index), top_index


def _find_lowered_index(height_px: FloatArray, top_index: int, planted_index: int) -> int:
    """Return when the left ankle has dropped from the top of the kick nearly to the ground."""
    ground_index = find_min_index(height_px, top_index, planted_index)
    threshold_px = np.interp(LANDED_LIFT_FRACTION, (0, 1), height_px[[ground_index, top_index]])
    return find_first_index(height_px <= threshold_px, top_index, ground_index)
