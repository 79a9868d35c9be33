"""The key moments of a javelin throw. Each step of the run is one reversal of the stride."""

import numpy as np

from sectorline.engine.enums import CameraView, ThrowType
from sectorline.engine.events.body import LEFT_FOOT, RIGHT_FOOT, RIGHT_SHOULDER, RIGHT_WRIST, Body
from sectorline.engine.events.key_moments.delivery import (
    estimate_left_touchdown_index,
    explain_missing_start,
    find_finish_indices,
    find_stride_fraction_index,
    trace_stride_legs,
)
from sectorline.engine.events.observation import UnmeasuredReason
from sectorline.engine.events.series import (
    find_last_index,
    find_max_index,
    find_reversal_indices,
    smooth_series,
)
from sectorline.engine.events.timeline import KeyMoment, Timeline, interpolate_index
from sectorline.engine.pose.sequence import FloatArray

MIN_STEP_LEGS = 0.45
MIN_LIFT_SWING_LEGS = 0.25
REAR_RUN_SEC = 2.5
MIN_STOP_SEC = 0.6
MAX_DELIVERY_SEC = 0.6
STANDING_DELIVERY_SEC = 0.25
STANDING_DRAW_SEC = 0.5
MIN_FULL_STEP_COUNT = 4
RIGHT_TOUCHDOWN_STRIDE_FRACTION = 0.4
OPEN_STRIDE_FRACTION = 0.8
DESCENT_SEC = 0.095
STEP_START_LEGS = 0.1
CARRY_REACH_LEGS = 0.25
"""A hand that is less than this behind the shoulder is carrying the javelin, not drawing it."""
WITHDRAWAL_SIGMA_SEC = 0.1
MIN_APPROACH_SEC = 0.3


def find_javelin_timeline(body: Body) -> Timeline:
    count_samples, release_index = body.motion.count_samples, body.throw.release_index
    stride_legs = trace_stride_legs(body)
    step_indices = _find_step_indices(body, stride_legs)
    left_touchdown_index = max(release_index - count_samples(STANDING_DELIVERY_SEC), 0)
    if step_indices:
        left_touchdown_index = _find_plant_index(body, stride_legs, step_indices[-1])
    indices = {
        KeyMoment.LEFT_TOUCHDOWN: left_touchdown_index,
        KeyMoment.ARM_STRIKE: interpolate_index(left_touchdown_index, release_index, 0.5),
        KeyMoment.WITHDRAWAL: max(left_touchdown_index - count_samples(STANDING_DRAW_SEC), 0),
        **find_finish_indices(body),
    }
    if len(step_indices) > 1:
        indices |= _find_run_indices(body, step_indices)
        indices[KeyMoment.RIGHT_TOUCHDOWN] = find_stride_fraction_index(
            stride_legs, step_indices[-1], left_touchdown_index, RIGHT_TOUCHDOWN_STRIDE_FRACTION
        )

    missing_reason = explain_missing_start(body, min([left_touchdown_index, *step_indices]))
    is_run_cut_off = len(step_indices) > 1 and missing_reason is UnmeasuredReason.BEFORE_CLIP
    is_full = is_run_cut_off or len(step_indices) >= MIN_FULL_STEP_COUNT
    if not is_full and _has_rear_view_run_up(body):
        return Timeline(indices, ThrowType.FULL, UnmeasuredReason.FORESHORTENED)
    return Timeline(indices, ThrowType.FULL if is_full else ThrowType.PARTIAL, missing_reason)


def _has_rear_view_run_up(body: Body) -> bool:
    """From behind the model's depth can miss the steps, but the feet lift in turn."""
    if body.throw.camera_view is not CameraView.REAR:
        return False
    release_index = body.throw.release_index
    first_index = max(release_index - body.motion.count_samples(REAR_RUN_SEC), 0)
    lift_legs = smooth_series(body.motion, body.compute_offset_legs(LEFT_FOOT, RIGHT_FOOT)[:, 1])
    lift_indices = find_reversal_indices(lift_legs[first_index:release_index], MIN_LIFT_SWING_LEGS)
    return len(lift_indices) > MIN_FULL_STEP_COUNT


def _find_plant_index(body: Body, stride_legs: FloatArray, step_index: int) -> int:
    open_index = find_stride_fraction_index(
        stride_legs, step_index, body.throw.release_index, OPEN_STRIDE_FRACTION
    )
    return estimate_left_touchdown_index(body, open_index, DESCENT_SEC)


def _find_step_indices(body: Body, stride_legs: FloatArray) -> list[int]:
    """Return the start of each step of the unbroken run that ends in the plant."""
    count_samples, release_index = body.motion.count_samples, body.throw.release_index
    earliest_plant_index = release_index - count_samples(MAX_DELIVERY_SEC)
    end_index = find_max_index(stride_legs, earliest_plant_index, release_index)
    step_indices: list[int] = []
    for reversal_index in find_reversal_indices(stride_legs[: end_index + 1], MIN_STEP_LEGS)[::-1]:
        is_moving = np.abs(stride_legs - stride_legs[reversal_index]) >= STEP_START_LEGS
        start_index = find_last_index(~is_moving, reversal_index, end_index)
        step_indices.insert(0, start_index)
        # A stop is judged against the next step too, because a clip may change speed.
        pause_sample_count = start_index - find_last_index(is_moving, 0, start_index)
        if pause_sample_count > max(count_samples(MIN_STOP_SEC), end_index - start_index):
            break
        end_index = reversal_index
    if not step_indices:
        return []
    touchdown_index = _find_plant_index(body, stride_legs, step_indices[-1])
    return step_indices if touchdown_index >= earliest_plant_index else []


def _find_run_indices(body: Body, step_indices: list[int]) -> dict[KeyMoment, int]:
    start_index, impulse_index = step_indices[0], step_indices[-2]
    reach_legs = smooth_series(
        body.motion, body.estimate_lead_legs(RIGHT_WRIST, RIGHT_SHOULDER), WITHDRAWAL_SIGMA_SEC
    )
    withdrawal_index = find_last_index(reach_legs < CARRY_REACH_LEGS, start_index, impulse_index)
    indices = {KeyMoment.WITHDRAWAL: withdrawal_index, KeyMoment.RIGHT_TOE_OFF: impulse_index}
    if withdrawal_index - start_index >= body.motion.count_samples(MIN_APPROACH_SEC):
        indices[KeyMoment.START] = start_index
    return indices
