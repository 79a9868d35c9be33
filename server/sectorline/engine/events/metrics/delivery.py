"""Metrics of the last step, the release and the recovery, which several events share."""

import numpy as np

from sectorline.engine.events.ankle_gap import observe_widest_gap
from sectorline.engine.events.body import (
    ANKLES,
    HIPS,
    LEFT_ANKLE,
    LEFT_LEG,
    RIGHT_ANKLE,
    RIGHT_LEG,
    SHOULDERS,
    TOES,
    Body,
)
from sectorline.engine.events.knee_bend import observe_knee_bend
from sectorline.engine.events.observation import Observation
from sectorline.engine.events.signal import HIGH_QUANTILE, PERCENT, Signal
from sectorline.engine.events.timeline import KeyMoment, Timeline, interpolate_index

LANDING_FRACTION = 0.4
"""The share of the delivery in which both feet are still where they landed."""
STANDING_LOAD_FRACTION = 0.6
"""A standing delivery starts from rest, so the right knee stays bent for this share of it."""
STEP_CLEARANCE_LEGS = 0.2
"""The right foot passes about this far to the right of the left."""
CIRCLE_STAGGER_LEGS = 0.25
"""In a circle, the left foot lands about this far to the left of the right."""
CIRCLE_SIDE_LEAN_DEG = 5.0
"""In a circle, the trunk leans about this far to the left at the release."""
RELEASE_LAG_SEC = 0.03
FINAL_PULL_SEC = 0.1
MIN_SEPARATE_ANKLES_LEGS = 0.3
"""In a javelin delivery, closer ankles mean that the model drew both legs on the nearer one."""
MAX_REVERSE_STEP_LEGS = 0.3
"""A reverse lands about where the front foot was. A longer step is a fall, not a support."""
STRAIGHT_DEG = 180.0
MAX_REVERSED_BEND_DEG = 40.0


def measure_drive_step_length(body: Body, timeline: Timeline) -> Observation:
    """The furthest that the right ankle gets ahead of the left in the step before the delivery."""
    step = timeline.get_range(KeyMoment.RIGHT_TOE_OFF, KeyMoment.RIGHT_TOUCHDOWN)
    gap_legs = body.compute_lead_legs(LEFT_ANKLE, RIGHT_ANKLE, STEP_CLEARANCE_LEGS)
    return observe_widest_gap(body, gap_legs, *step)


def measure_power_knee_angle(body: Body, timeline: Timeline) -> Observation:
    """The deepest bend of the right knee from its landing into the delivery."""
    delivery = timeline.get_range(KeyMoment.LEFT_TOUCHDOWN, KeyMoment.RELEASE)
    fraction = STANDING_LOAD_FRACTION if timeline.has_fixed_feet else LANDING_FRACTION
    first_index = timeline.get_index(KeyMoment.RIGHT_TOUCHDOWN)
    return observe_knee_bend(body, [RIGHT_LEG], first_index, interpolate_index(*delivery, fraction))


def measure_stance_length(
    body: Body, timeline: Timeline, stagger_legs: float = CIRCLE_STAGGER_LEGS
) -> Observation:
    """How far the left ankle lands ahead of the right."""
    gap_legs = body.compute_lead_legs(RIGHT_ANKLE, LEFT_ANKLE, -stagger_legs)
    return observe_widest_gap(body, gap_legs, *_get_landing_range(timeline))


def measure_shoulder_position(body: Body, timeline: Timeline) -> Observation:
    """How far the shoulders are ahead of the right ankle as the left foot lands."""
    lead_legs = body.compute_lead_legs(RIGHT_ANKLE, SHOULDERS)
    signal = body.create_signal(PERCENT * lead_legs, SHOULDERS + RIGHT_ANKLE)
    return signal.observe_moment(timeline.get_index(KeyMoment.LEFT_TOUCHDOWN))


def measure_pull_knee_angle(body: Body, timeline: Timeline) -> Observation:
    """The usual angle of the left knee in the last tenth of a second before the release."""
    release_index = timeline.get_index(KeyMoment.RELEASE)
    pull_index = release_index - body.motion.count_samples(FINAL_PULL_SEC)
    gap_legs = np.abs(body.compute_offset_legs(RIGHT_ANKLE, LEFT_ANKLE)[:, 0])
    is_overlapped = gap_legs < MIN_SEPARATE_ANKLES_LEGS
    signal = _trace_block_knee(body).select_samples(~is_overlapped)
    return signal.observe_median(pull_index, release_index)


def measure_block_knee_extension(body: Body, timeline: Timeline) -> Observation:
    """The straightest that the left knee gets at the release, or a frame or two after it."""
    _, last_index = body.get_release_range()
    return _trace_block_knee(body).observe_max(timeline.get_index(KeyMoment.RELEASE), last_index)


def measure_release_trunk_lean(
    body: Body, timeline: Timeline, side_lean_deg: float = CIRCLE_SIDE_LEAN_DEG
) -> Observation:
    """The trunk's lean towards the sector at the release."""
    return body.trace_forward_lean(side_lean_deg).observe_moment(_get_released_index(body))


def measure_release_side_lean(body: Body, timeline: Timeline) -> Observation:
    """The trunk's lean away from the throwing arm at the release, seen from behind."""
    return body.trace_side_lean().observe_moment(_get_released_index(body))


def measure_recovery_overshoot(body: Body, timeline: Timeline) -> Observation:
    """The furthest that the hips get past the leading foot, or past where a reverse would land."""
    recovery = timeline.get_range(KeyMoment.RELEASE, KeyMoment.RECOVERY_END)
    toe_legs = np.max([body.compute_ground_lead_legs((toe,)) for toe in TOES], axis=0)
    block_legs = body.create_signal(toe_legs, TOES).observe_at(recovery[0]).value
    support_legs = np.minimum(toe_legs, block_legs + MAX_REVERSE_STEP_LEGS)
    overshoot_legs = body.compute_ground_lead_legs(HIPS) - support_legs
    return body.create_signal(PERCENT * overshoot_legs, HIPS + TOES).observe_max(*recovery)


def measure_recovery_drift(body: Body, timeline: Timeline) -> Observation:
    """How far the hips stay to one side of both ankles after the release."""
    offsets_legs = [body.compute_offset_legs((ankle,), HIPS)[:, 0] for ankle in ANKLES]
    drift_legs = np.maximum(np.min(offsets_legs, axis=0), -np.max(offsets_legs, axis=0))
    signal = body.create_signal(PERCENT * np.maximum(drift_legs, 0.0), HIPS + ANKLES)
    recovery = timeline.get_range(KeyMoment.RELEASE, KeyMoment.RECOVERY_END)
    return signal.observe_quantile(*recovery, HIGH_QUANTILE)


def _get_released_index(body: Body) -> int:
    """The release is the last frame with the implement in the hand, so it leaves just after."""
    index = body.throw.release_index + body.motion.count_samples(RELEASE_LAG_SEC)
    return min(index, len(body.motion.times_sec) - 1)


def _get_landing_range(timeline: Timeline) -> tuple[int, int]:
    touchdown_index, release_index = timeline.get_range(KeyMoment.LEFT_TOUCHDOWN, KeyMoment.RELEASE)
    return touchdown_index, interpolate_index(touchdown_index, release_index, LANDING_FRACTION)


def _trace_block_knee(body: Body) -> Signal:
    """A knee that seems to bend a little backwards is straight. Much more is a tracking error."""
    x_px, y_px = np.diff(body.motion.xy_px[:, LEFT_LEG], axis=1).T
    thigh_deg, shank_deg = np.degrees(np.arctan2(body.convert_to_lead(x_px), -y_px))
    bend_deg = thigh_deg - shank_deg
    signal = body.create_signal(STRAIGHT_DEG - np.maximum(bend_deg, 0.0), LEFT_LEG)
    return signal.select_samples(
        body.is_in_image_plane(LEFT_LEG) & (bend_deg > -MAX_REVERSED_BEND_DEG)
    )
