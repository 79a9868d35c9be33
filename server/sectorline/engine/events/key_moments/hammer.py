"""The key moments and turns of a hammer throw, from the orbit of the hands.

The orbit does not depend on left and right, which the pose model confuses in a fast turn.
"""

from collections.abc import Callable
from functools import partial
from itertools import pairwise, takewhile

import numpy as np

from sectorline.engine.enums import ThrowType
from sectorline.engine.events.body import HIPS, KNEES, SHOULDERS, WRISTS, Body
from sectorline.engine.events.key_moments.delivery import find_finish_indices
from sectorline.engine.events.observation import UnmeasuredReason
from sectorline.engine.events.orbit import FULL_TURN_DEG, trace_remaining_sweep_deg
from sectorline.engine.events.series import find_max_index, smooth_series
from sectorline.engine.events.timeline import KeyMoment, Timeline, interpolate_index
from sectorline.engine.pose.sequence import FloatArray

ORBIT_SIGMA_SEC = 0.04
MIN_ORBIT_SWING_LEGS = 0.3
CHEST_RADIUS_LEGS = 0.2
"""Gives the direction of the chest about the weight of the knees in the orbit."""
LOW_POINT_SWEEP_DEG = 90.0
TOUCHDOWN_SWEEP_DEG = 200.0
"""The right foot lands about this far before the point of the orbit at which it lifts."""
MIN_WIND_HAND_HEIGHT_ARMS = 0.35
MAX_WIND_CHEST_TURN_DEG = 60.0
MAX_WIND_KNEE_SWING_LEGS = 0.3
ENTRY_SEC = 0.6

Orbit = tuple[int, int]
"""The first and last index of one circle of the hands, from the release point."""


def find_hammer_timeline(body: Body) -> Timeline:
    sweeps_deg = _trace_sweeps_deg(body)
    orbits = list(pairwise(_find_pass_indices(sweeps_deg, 0.0)))
    turns = _take_last_orbits(orbits, lambda orbit: not _is_wind(body, orbit))
    winds = _take_last_orbits(orbits[: len(orbits) - len(turns)], partial(_is_wind, body))
    # Durations are taken between low points, which do not depend on the estimate of the release.
    low_point_indices = _find_pass_indices(sweeps_deg, LOW_POINT_SWEEP_DEG)

    indices = find_finish_indices(body)
    if touchdown_indices := _find_pass_indices(sweeps_deg, TOUCHDOWN_SWEEP_DEG):
        indices[KeyMoment.RIGHT_TOUCHDOWN] = touchdown_indices[-1]
    if winds:
        peak_index = find_max_index(_trace_hand_heights_arms(body), *winds[-1])
        indices[KeyMoment.START] = winds[0][0]
        indices[KeyMoment.WIND_PEAK] = min(peak_index, touchdown_indices[-1])
        if len(low_point_indices) > len(turns) + 1:
            indices[KeyMoment.LAST_WIND_START] = low_point_indices[-len(turns) - 2]
            indices[KeyMoment.START] = min(winds[0][0], indices[KeyMoment.LAST_WIND_START])
    if not turns:
        return Timeline(indices, ThrowType.PARTIAL, UnmeasuredReason.NOT_PERFORMED, turn_count=0)

    indices[KeyMoment.RIGHT_TOE_OFF] = turns[0][0]
    indices[KeyMoment.ENTRY_START] = indices.get(
        KeyMoment.WIND_PEAK, max(turns[0][0] - body.motion.count_samples(ENTRY_SEC), 0)
    )
    turn_ranges = tuple(pairwise(low_point_indices[-len(turns) - 1 :]))
    return Timeline(indices, ThrowType.FULL, UnmeasuredReason.BEFORE_CLIP, len(turns), turn_ranges)


def _trace_sweeps_deg(body: Body) -> FloatArray:
    """The knees and the chest point the same way as the hands, and are seen when those are not."""
    offsets_legs = (
        body.compute_offset_legs(SHOULDERS, WRISTS)[:, 0],
        body.compute_offset_legs(HIPS, KNEES)[:, 0],
        CHEST_RADIUS_LEGS * np.sin(np.radians(body.motion.chest_yaw_deg)),
    )
    swing_legs = np.sum(
        [smooth_series(body.motion, offsets, ORBIT_SIGMA_SEC) for offsets in offsets_legs], axis=0
    )
    return trace_remaining_sweep_deg(body.throw, swing_legs, MIN_ORBIT_SWING_LEGS)


def _trace_hand_heights_arms(body: Body) -> FloatArray:
    heights_px = body.compute_offset_px(SHOULDERS, WRISTS)[:, 1]
    return smooth_series(body.motion, heights_px / body.scale.arm_length_px)


def _is_wind(body: Body, orbit: Orbit) -> bool:
    """In the first half of a wind the hands pass overhead, and the body does not follow them."""
    first_half = slice(orbit[0], interpolate_index(*orbit, 0.5) + 1)
    chest_yaw_deg = body.motion.chest_yaw_deg[first_half]
    knees_legs = smooth_series(body.motion, body.compute_offset_legs(HIPS, KNEES)[:, 0])
    return bool(
        _trace_hand_heights_arms(body)[first_half].max() >= MIN_WIND_HAND_HEIGHT_ARMS
        and chest_yaw_deg[-1] - chest_yaw_deg[0] < MAX_WIND_CHEST_TURN_DEG
        and np.ptp(knees_legs[first_half]) < MAX_WIND_KNEE_SWING_LEGS
    )


def _take_last_orbits(orbits: list[Orbit], predicate: Callable[[Orbit], bool]) -> list[Orbit]:
    return list(takewhile(predicate, reversed(orbits)))[::-1]


def _find_pass_indices(sweeps_deg: FloatArray, sweep_deg: float) -> list[int]:
    """Return each sample at which the hands pass the point sweep_deg before the release point."""
    orbit_numbers = np.ceil((sweeps_deg - sweep_deg) / FULL_TURN_DEG)
    return [int(index) + 1 for index in np.flatnonzero(np.diff(orbit_numbers) < 0)]
