"""The key moments of a discus throw or a rotational put.

The right foot sweeps behind the left, steps past it to the middle, and is passed in turn as the
left foot goes to the front. So the stride has a maximum, a minimum and a final plateau.
"""

import numpy as np

from sectorline.engine.enums import ThrowType
from sectorline.engine.events.body import LEFT_FOOT, RIGHT_FOOT, Body
from sectorline.engine.events.key_moments.delivery import (
    estimate_left_touchdown_index,
    explain_missing_start,
    find_backswing_index,
    find_finish_indices,
    find_standing_timeline,
    find_stride_fraction_index,
    get_last_touchdown_index,
    trace_stride_legs,
)
from sectorline.engine.events.observation import UnmeasuredReason
from sectorline.engine.events.series import (
    find_last_index,
    find_max_index,
    find_min_index,
    smooth_series,
)
from sectorline.engine.events.timeline import KeyMoment, Timeline, interpolate_index
from sectorline.engine.motion.geometry import compute_length
from sectorline.engine.pose.sequence import FloatArray

MAX_STEP_TO_RELEASE_SEC = 1.4
MIN_CROSSED_STRIDE_LEGS = 0.15
MIN_STEP_LEGS = 0.4
MAX_SWEEP_SEC = 0.8
MAX_ENTRY_SEC = 1.8
MAX_WIND_UP_SEC = 1.2
MIN_WIND_UP_SEC = 0.1
PLANTED_FRACTION = 0.75
"""Of the time from the step to the release. Later, the pivot of the right foot moves its ankle."""
SETTLED_RADIUS_LEGS = 0.17
DESCENT_SEC = 0.04
MIN_FULL_TURN_DEG = 490.0
"""The chest turns 540 degrees from the back of the circle, plus its backswing."""
RIGHT_TOUCHDOWN_STRIDE_FRACTION = 0.15
RIGHT_TOE_OFF_SWEEP_FRACTION = -0.5
LEFT_TOE_OFF_SWEEP_FRACTION = 0.8
"""Toe-offs are too small to see, so they are timed from the sweep (0) to the step (1)."""


def find_rotation_timeline(body: Body) -> Timeline:
    count_samples = body.motion.count_samples
    stride_legs = trace_stride_legs(body)
    step_index = _find_step_index(body, stride_legs)
    if step_index is None:
        return find_standing_timeline(body)

    left_touchdown_index = _find_left_touchdown_index(body, step_index)
    indices = {
        KeyMoment.RIGHT_TOUCHDOWN: find_stride_fraction_index(
            stride_legs, step_index, left_touchdown_index, RIGHT_TOUCHDOWN_STRIDE_FRACTION
        ),
        KeyMoment.LEFT_MID_SWING: find_stride_fraction_index(
            stride_legs, step_index, left_touchdown_index, 0.5
        ),
        KeyMoment.LEFT_TOUCHDOWN: left_touchdown_index,
        **find_finish_indices(body),
    }
    sweep_index = find_max_index(stride_legs, step_index - count_samples(MAX_SWEEP_SEC), step_index)
    if stride_legs[sweep_index] - stride_legs[step_index] < MIN_STEP_LEGS:
        return Timeline(indices, ThrowType.PARTIAL, explain_missing_start(body, step_index))

    indices |= _find_entry_indices(body, sweep_index, step_index)
    if _is_step_through(body, stride_legs, indices.get(KeyMoment.BACKSWING)):
        del indices[KeyMoment.RIGHT_TOE_OFF]
        return Timeline(indices, ThrowType.PARTIAL, UnmeasuredReason.NOT_PERFORMED)
    return Timeline(indices, ThrowType.FULL, UnmeasuredReason.BEFORE_CLIP)


def _find_step_index(body: Body, stride_legs: FloatArray) -> int | None:
    """Return when the right foot was last furthest ahead of the left, if it ever was ahead."""
    last_index = get_last_touchdown_index(body)
    first_index = max(last_index - body.motion.count_samples(MAX_STEP_TO_RELEASE_SEC), 0)
    is_crossed = stride_legs < -MIN_CROSSED_STRIDE_LEGS
    open_index = find_last_index(stride_legs > MIN_CROSSED_STRIDE_LEGS, first_index, last_index)
    crossed_index = find_last_index(is_crossed, first_index, open_index)
    if not is_crossed[crossed_index]:
        return None
    level_index = find_last_index(stride_legs > 0, first_index, crossed_index)
    return find_min_index(stride_legs, level_index, crossed_index)


def _find_left_touchdown_index(body: Body, step_index: int) -> int:
    """Watch the foot settle in both image axes: it can reach the front while still knee-high."""
    planted_index = interpolate_index(step_index, body.throw.release_index, PLANTED_FRACTION)
    offsets_legs = body.compute_offset_legs(RIGHT_FOOT, LEFT_FOOT).T
    path_legs = np.column_stack([smooth_series(body.motion, axis) for axis in offsets_legs])
    remaining_legs = compute_length(path_legs - path_legs[planted_index])
    open_index = find_last_index(remaining_legs > SETTLED_RADIUS_LEGS, step_index, planted_index)
    return estimate_left_touchdown_index(body, open_index, DESCENT_SEC)


def _find_entry_indices(body: Body, sweep_index: int, step_index: int) -> dict[KeyMoment, int]:
    count_samples = body.motion.count_samples
    left_toe_off_index = interpolate_index(sweep_index, step_index, LEFT_TOE_OFF_SWEEP_FRACTION)
    right_toe_off_index = interpolate_index(sweep_index, step_index, RIGHT_TOE_OFF_SWEEP_FRACTION)
    indices = {KeyMoment.LEFT_TOE_OFF: left_toe_off_index}
    if right_toe_off_index < 0:
        return indices

    backswing_index = find_backswing_index(body, sweep_index, MAX_ENTRY_SEC)
    indices[KeyMoment.RIGHT_TOE_OFF] = max(right_toe_off_index, backswing_index)
    if backswing_index >= count_samples(MIN_WIND_UP_SEC):
        indices[KeyMoment.BACKSWING] = backswing_index
        indices[KeyMoment.START] = max(backswing_index - count_samples(MAX_WIND_UP_SEC), 0)
    return indices


def _is_step_through(body: Body, stride_legs: FloatArray, backswing_index: int | None) -> bool:
    """Return whether the athlete wound up with the left foot already pointing the way."""
    if backswing_index is None:
        return False
    turn_deg = body.compute_chest_turn_deg(body.throw.release_index)[backswing_index]
    return bool(stride_legs[backswing_index] > MIN_STEP_LEGS and turn_deg < MIN_FULL_TURN_DEG)
