"""The key moments and turns of a hammer throw, from the orbit of the hands.

The orbit does not depend on left and right, which the pose model confuses in a fast turn.
"""

from itertools import pairwise, takewhile

import numpy as np

from sectorline.engine.enums import ThrowType
from sectorline.engine.events.body import HIPS, SHOULDERS, WRISTS, Body
from sectorline.engine.events.key_moments.delivery import find_finish_indices
from sectorline.engine.events.observation import UnmeasuredReason
from sectorline.engine.events.orbit import FULL_TURN_DEG, trace_remaining_sweep_deg
from sectorline.engine.events.series import find_max_index, smooth_series
from sectorline.engine.events.timeline import KeyMoment, Timeline
from sectorline.engine.pose.sequence import FloatArray, Landmark

FRONT_OF_BODY = (*WRISTS, Landmark.LEFT_ELBOW, Landmark.RIGHT_ELBOW, Landmark.NOSE)
"""It swings with the hands, and stays in sight when they pass behind the trunk."""
ORBIT_SIGMA_SEC = 0.05
MIN_ORBIT_SWING_LEGS = 0.25
LOW_POINT_SWEEP_DEG = 90.0
TOUCHDOWN_SWEEP_DEG = 200.0
"""The right foot lands about this far before the point of the orbit at which it lifts."""
MIN_WIND_HAND_HEIGHT_ARMS = 0.45
MAX_WIND_CHEST_TURN_DEG = 180.0
ENTRY_SEC = 0.6


def find_hammer_timeline(body: Body) -> Timeline:
    motion = body.motion
    offsets_legs = body.compute_offset_legs(HIPS, FRONT_OF_BODY)[:, 0]
    sweeps_deg = trace_remaining_sweep_deg(
        body.throw, smooth_series(motion, offsets_legs, ORBIT_SIGMA_SEC), MIN_ORBIT_SWING_LEGS
    )
    hand_heights_arms = smooth_series(
        motion, body.compute_offset_px(SHOULDERS, WRISTS)[:, 1] / body.scale.arm_length_px
    )

    def is_wind(orbit: tuple[int, int]) -> bool:
        peak_index = find_max_index(hand_heights_arms, *orbit)
        chest_turn_deg = motion.chest_yaw_deg[orbit[1]] - motion.chest_yaw_deg[orbit[0]]
        return bool(
            peak_index not in orbit
            and hand_heights_arms[peak_index] >= MIN_WIND_HAND_HEIGHT_ARMS
            and abs(chest_turn_deg) < MAX_WIND_CHEST_TURN_DEG
        )

    orbits = list(pairwise(_find_pass_indices(sweeps_deg, 0.0)))
    turn_count = len(list(takewhile(lambda orbit: not is_wind(orbit), reversed(orbits))))
    winds = list(takewhile(is_wind, reversed(orbits[: len(orbits) - turn_count])))[::-1]
    low_point_indices = _find_pass_indices(sweeps_deg, LOW_POINT_SWEEP_DEG)

    indices = find_finish_indices(body)
    if touchdown_indices := _find_pass_indices(sweeps_deg, TOUCHDOWN_SWEEP_DEG):
        indices[KeyMoment.RIGHT_TOUCHDOWN] = touchdown_indices[-1]
    if winds:
        indices[KeyMoment.START] = winds[0][0]
        peak_index = find_max_index(hand_heights_arms, *winds[-1])
        indices[KeyMoment.WIND_PEAK] = min(peak_index, touchdown_indices[-1])
        if len(low_point_indices) > turn_count + 1:
            indices[KeyMoment.LAST_WIND_START] = low_point_indices[-turn_count - 2]
    if turn_count:
        indices[KeyMoment.RIGHT_TOE_OFF] = toe_off_index = orbits[-turn_count][0]
        indices[KeyMoment.ENTRY_START] = indices.get(
            KeyMoment.WIND_PEAK, max(toe_off_index - motion.count_samples(ENTRY_SEC), 0)
        )
    return Timeline(
        indices,
        ThrowType.FULL if turn_count else ThrowType.PARTIAL,
        UnmeasuredReason.BEFORE_CLIP if turn_count else UnmeasuredReason.NOT_PERFORMED,
        turn_count,
        turn_ranges=tuple(pairwise(low_point_indices[-turn_count - 1 :])),
    )


def _find_pass_indices(sweeps_deg: FloatArray, sweep_deg: float) -> list[int]:
    """Return each sample at which the hands pass the point sweep_deg before the release point."""
    orbit_numbers = np.ceil((sweeps_deg - sweep_deg) / FULL_TURN_DEG)
    return [int(index) + 1 for index in np.flatnonzero(np.diff(orbit_numbers) < 0)]
