"""Metrics of the hammer throw. In every view, the athlete is in profile twice in each turn."""

from collections.abc import Callable
from contextlib import suppress
from dataclasses import replace
from functools import partial
from statistics import median

import numpy as np

from sectorline.engine.events.body import (
    ANKLES,
    HIPS,
    LEFT_ANKLE,
    LEFT_ARM,
    LEFT_LEG,
    LEGS,
    RIGHT_ANKLE,
    RIGHT_ARM,
    RIGHT_LEG,
    SHOULDERS,
    WRISTS,
    Body,
)
from sectorline.engine.events.knee_bend import observe_knee_bend
from sectorline.engine.events.observation import Observation, UnmeasurableError, UnmeasuredReason
from sectorline.engine.events.series import find_max_index, smooth_series
from sectorline.engine.events.signal import PERCENT
from sectorline.engine.events.timeline import KeyMoment, Timeline

PROFILE_RADIUS_SEC = 0.08
LIFT_MARGIN_SEC = 0.12
MIN_ELBOW_ANGLE_CONFIDENCE = 0.5
"""Below this heatmap confidence, a straight arm behind netting reads up to 40 degrees bent."""
MAX_TURN_TIME_CHANGE = 1.6
"""A larger factor between consecutive turns means that tracking lost or invented a turn."""

TurnObserver = Callable[[int, int], Observation]


def measure_wind_elbow_angle(body: Body, timeline: Timeline) -> Observation:
    """The angle of the straighter elbow as the hands pass in front in the winds."""
    reach_legs = smooth_series(body.motion, body.compute_lead_legs(WRISTS, SHOULDERS))
    winds = timeline.get_range(KeyMoment.START, KeyMoment.WIND_PEAK)
    return _observe_straighter_elbow(body, find_max_index(reach_legs, *winds))


def measure_wind_sway(body: Body, timeline: Timeline) -> Observation:
    """How far the shoulders travel from side to side over the feet in the winds."""
    offset_legs = body.compute_offset_legs(ANKLES, SHOULDERS)[:, 0]
    signal = body.create_signal(PERCENT * offset_legs, SHOULDERS + ANKLES)
    return signal.observe_spread(*timeline.get_range(KeyMoment.START, KeyMoment.WIND_PEAK))


def measure_entry_tempo(body: Body, timeline: Timeline) -> Observation:
    """The duration of the first turn, as a share of the last wind's."""
    first_turn = _get_turn_ranges(timeline, min_count=1)[0]
    if first_turn[0] <= timeline.get_index(KeyMoment.WIND_PEAK):
        raise UnmeasurableError(UnmeasuredReason.NOT_TRACKED)
    last_wind = (timeline.get_index(KeyMoment.LAST_WIND_START), first_turn[0])
    return _observe_duration_ratio(body, first_turn, last_wind)


def measure_hammer_entry_knee_angle(body: Body, timeline: Timeline) -> Observation:
    """The deepest bend of the straighter knee in the entry."""
    entry = timeline.get_range(KeyMoment.ENTRY_START, KeyMoment.RIGHT_TOE_OFF)
    return observe_knee_bend(body, LEGS, *entry)


def measure_turn_elbow_angle(body: Body, timeline: Timeline) -> Observation:
    """The angle of the straighter elbow in profile, in the best turn.

    Netting and blur make an arm look bent, never straight.
    """
    observations = _observe_turns(timeline, partial(_observe_profile_elbow, body))
    return max(observations, key=lambda observation: observation.value)


def measure_turn_knee_angle(body: Body, timeline: Timeline) -> Observation:
    """The deepest bend of the straighter knee in a typical turn."""
    return _observe_median_turn(timeline, partial(observe_knee_bend, body, LEGS))


def measure_turn_tempo(body: Body, timeline: Timeline) -> Observation:
    """The duration of the last turn, as a share of the first turn's."""
    # Without the winds, the first turn in the clip may be a later one, already near full speed.
    if KeyMoment.WIND_PEAK not in timeline.indices:
        raise UnmeasurableError(timeline.missing_reason)
    turn_ranges = _get_turn_ranges(timeline, min_count=2)
    log_changes = np.diff(np.log([last - first for first, last in turn_ranges]))
    if np.abs(log_changes).max() > np.log(MAX_TURN_TIME_CHANGE):
        raise UnmeasurableError(UnmeasuredReason.NOT_TRACKED)
    return _observe_duration_ratio(body, turn_ranges[-1], turn_ranges[0])


def measure_free_foot_height(body: Body, timeline: Timeline) -> Observation:
    """The largest difference in height between the ankles in a typical turn."""
    height_legs = np.abs(body.compute_offset_legs(LEFT_ANKLE, RIGHT_ANKLE)[:, 1])
    return _observe_median_turn(
        timeline, body.create_signal(PERCENT * height_legs, ANKLES).observe_max
    )


def measure_turn_foot_gap(body: Body, timeline: Timeline) -> Observation:
    """The widest gap between the ankles in a typical turn."""
    gap_legs = np.abs(body.compute_offset_legs(LEFT_ANKLE, RIGHT_ANKLE)[:, 0])
    return _observe_median_turn(
        timeline, body.create_signal(PERCENT * gap_legs, ANKLES).observe_max
    )


def measure_delivery_hip_rise(body: Body, timeline: Timeline) -> Observation:
    """How far the hips rise above the feet from the last landing to the release."""
    heights_legs = [body.compute_offset_legs((ankle,), HIPS)[:, 1] for ankle in ANKLES]
    signal = body.create_signal(PERCENT * np.max(heights_legs, axis=0), LEFT_LEG + RIGHT_LEG)
    touchdown_index, release_index = timeline.get_range(
        KeyMoment.RIGHT_TOUCHDOWN, KeyMoment.RELEASE
    )
    margin = body.motion.count_samples(LIFT_MARGIN_SEC)
    low = signal.observe_min(touchdown_index - 2 * margin, release_index)
    high = signal.observe_max(release_index - margin, release_index + margin)
    return replace(high, value=max(high.value - low.value, 0.0))


def measure_finish_arm_angle(body: Body, timeline: Timeline) -> Observation:
    """The highest lift of the arms just after the release."""
    signal = body.trace_lift_angle(SHOULDERS, WRISTS, body.scale.arm_length_px)
    return signal.observe_max(*timeline.get_range(KeyMoment.RELEASE, KeyMoment.RECOVERY_END))


def _observe_profile_elbow(body: Body, first_index: int, last_index: int) -> Observation:
    hands_px = smooth_series(body.motion, body.compute_offset_px(SHOULDERS, WRISTS)[:, 0])
    profile_index = find_max_index(np.abs(hands_px), first_index, last_index)
    return _observe_straighter_elbow(body, profile_index)


def _observe_straighter_elbow(body: Body, index: int) -> Observation:
    """The two arms pass through profile a moment apart, so look on either side of index."""
    radius = body.motion.count_samples(PROFILE_RADIUS_SEC)
    observations = []
    for arm in (LEFT_ARM, RIGHT_ARM):
        signal = body.trace_joint_angle(arm).select_samples(body.is_arm_in_profile(arm))
        signal = signal.select_confident_samples(MIN_ELBOW_ANGLE_CONFIDENCE)
        with suppress(UnmeasurableError):
            observations.append(signal.observe_max(index - radius, index))
        with suppress(UnmeasurableError):
            observations.append(signal.observe_max(index, index + radius))
    if not observations:
        raise UnmeasurableError(UnmeasuredReason.NOT_TRACKED)
    return max(observations, key=lambda observation: observation.value)


def _get_turn_ranges(timeline: Timeline, min_count: int) -> tuple[tuple[int, int], ...]:
    if len(timeline.turn_ranges) >= min_count:
        return timeline.turn_ranges
    if KeyMoment.WIND_PEAK in timeline.indices:
        raise UnmeasurableError(UnmeasuredReason.NOT_PERFORMED)
    raise UnmeasurableError(timeline.missing_reason)


def _observe_turns(timeline: Timeline, observe_turn: TurnObserver) -> list[Observation]:
    """Return an observation for each tracked turn, of which there must be at least one."""
    observations = []
    for turn_range in _get_turn_ranges(timeline, min_count=1):
        with suppress(UnmeasurableError):
            observations.append(observe_turn(*turn_range))
    if not observations:
        raise UnmeasurableError(UnmeasuredReason.NOT_TRACKED)
    return observations


def _observe_median_turn(timeline: Timeline, observe_turn: TurnObserver) -> Observation:
    """Return the median over the tracked turns, on the turn that is closest to it."""
    observations = _observe_turns(timeline, observe_turn)
    value = median(observation.value for observation in observations)
    closest = min(observations, key=lambda observation: abs(observation.value - value))
    return replace(closest, value=value)


def _observe_duration_ratio(
    body: Body, turn_range: tuple[int, int], reference_range: tuple[int, int]
) -> Observation:
    ratio = (turn_range[1] - turn_range[0]) / (reference_range[1] - reference_range[0])
    signal = body.create_signal(
        np.full_like(body.motion.times_sec, PERCENT * ratio), SHOULDERS + WRISTS
    )
    return signal.observe_at(turn_range[1])
