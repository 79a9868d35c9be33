"""The direction of hands that circle the body, from their horizontal swing in the image alone."""

from itertools import pairwise

import numpy as np

from sectorline.engine.events.series import find_first_index, find_reversal_indices
from sectorline.engine.pose.sequence import FloatArray
from sectorline.engine.recognition.recognised_throw import RecognisedThrow

FULL_TURN_DEG = 360.0
QUARTER_TURN_DEG = 90.0
MAX_OVERSHOOT_DEG = 100.0
"""How far past the release point the last extreme of the orbit may lie."""
FOLLOW_THROUGH_SEC = 0.05
"""Confirms an extreme that comes just before the release."""


def trace_remaining_sweep_deg(
    throw: RecognisedThrow, offsets: FloatArray, min_swing: float
) -> FloatArray:
    """Return how far the hands still have to travel to the release; NaN outside the orbit.

    offsets is their smoothed x offset from the body. Its extremes are half a turn apart, and it
    crosses the middle of each swing a quarter of a turn after an extreme.
    """
    release_index = throw.release_index
    follow_through_index = release_index + throw.motion.count_samples(FOLLOW_THROUGH_SEC)
    mark_indices = _find_quarter_turn_indices(offsets[: follow_through_index + 1], min_swing)
    if len(mark_indices) < 2:
        return np.full_like(offsets, np.nan)

    # The implement leaves on a tangent, so the hands are a quarter turn short of the sector.
    release_yaw_deg = throw.throw_yaw_deg - QUARTER_TURN_DEG
    last_yaw_deg = np.copysign(QUARTER_TURN_DEG, np.diff(offsets[mark_indices])[-1])
    final_sweep_deg = (release_yaw_deg - last_yaw_deg + MAX_OVERSHOOT_DEG) % FULL_TURN_DEG
    quarter_turn_counts = np.arange(len(mark_indices))[::-1]
    sweeps_deg = final_sweep_deg - MAX_OVERSHOOT_DEG + QUARTER_TURN_DEG * quarter_turn_counts
    is_before_release = (sweeps_deg > 0) & (np.array(mark_indices) < release_index)
    sweep_deg: FloatArray = np.interp(
        np.arange(len(offsets)),
        np.append(np.compress(is_before_release, mark_indices), release_index),
        np.append(sweeps_deg[is_before_release], 0.0),
        left=np.nan,
        right=np.nan,
    )
    return sweep_deg


def _find_quarter_turn_indices(offsets: FloatArray, min_swing: float) -> list[int]:
    """Return marks a quarter turn apart that end on an extreme. The first is extrapolated."""
    extreme_indices = find_reversal_indices(offsets, min_swing)
    mark_indices = extreme_indices[:1]
    for first_index, last_index in pairwise(extreme_indices):
        middle = offsets[[first_index, last_index]].mean()
        has_crossed = (offsets > middle) != (offsets[first_index] > middle)
        mark_indices += [find_first_index(has_crossed, first_index, last_index), last_index]
    # The first sample is where the clip begins, not an extreme of the orbit.
    mark_indices = [index for index in mark_indices if index > 0]
    if len(mark_indices) < 2:
        return mark_indices
    return [2 * mark_indices[0] - mark_indices[1], *mark_indices]
