"""Metrics of the shot put."""

from dataclasses import replace

import numpy as np

from sectorline.engine.events.ankle_gap import observe_widest_gap
from sectorline.engine.events.body import (
    LEFT_ANKLE,
    RIGHT_ANKLE,
    RIGHT_ARM,
    RIGHT_FOOT,
    RIGHT_LEG,
    RIGHT_SHOULDER,
    RIGHT_WRIST,
    SHOULDERS,
    Body,
)
from sectorline.engine.events.knee_bend import observe_knee_bend
from sectorline.engine.events.observation import Observation, UnmeasurableError, UnmeasuredReason
from sectorline.engine.events.series import find_max_index, smooth_series
from sectorline.engine.events.signal import HIGH_QUANTILE, PERCENT
from sectorline.engine.events.timeline import KeyMoment, Timeline, interpolate_index
from sectorline.engine.motion.geometry import compute_length

ARM_STRIKE_START_SEC, ARM_STRIKE_END_SEC = 0.16, 0.06
"""Before the release."""
SETTLED_FRACTION = 0.25
"""Of the delivery. By then the right foot has stopped, also in a shuffle that lands it last."""
MIN_EXTENDED_REACH_ARMS = 0.75
"""Every put ends with a long arm, so a shorter one is a blurred arm that tracking lost."""
MAX_EXTENDED_REACH_ARMS = 1.15
"""A longer arm has its shoulder on a bystander."""


def measure_crouch_knee_angle(body: Body, timeline: Timeline) -> Observation:
    """The deepest bend of the right knee before the glide."""
    start = timeline.get_range(KeyMoment.START, KeyMoment.RIGHT_TOE_OFF)
    return observe_knee_bend(body, [RIGHT_LEG], *start)


def measure_crouch_trunk_lean(body: Body, timeline: Timeline) -> Observation:
    """The trunk's deepest lean away from the sector before the glide."""
    start = timeline.get_range(KeyMoment.START, KeyMoment.RIGHT_TOE_OFF)
    return body.trace_backward_lean().observe_quantile(*start, HIGH_QUANTILE)


def measure_glide_split(body: Body, timeline: Timeline) -> Observation:
    """The widest gap between the ankles in the glide."""
    glide = timeline.get_range(KeyMoment.CROUCH, KeyMoment.RIGHT_TOUCHDOWN)
    return observe_widest_gap(body, body.compute_lead_legs(RIGHT_ANKLE, LEFT_ANKLE), *glide)


def measure_glide_length(body: Body, timeline: Timeline) -> Observation:
    """How far the right foot travels over the ground in the glide."""
    start = timeline.get_range(KeyMoment.START, KeyMoment.RIGHT_TOE_OFF)
    delivery = timeline.get_range(KeyMoment.LEFT_TOUCHDOWN, KeyMoment.RELEASE)
    signal = body.create_signal(PERCENT * body.compute_ground_lead_legs(RIGHT_FOOT), RIGHT_FOOT)
    landing = signal.observe_at(interpolate_index(*delivery, SETTLED_FRACTION))
    take_off = signal.observe_median(*start)
    confidence = min(take_off.confidence, landing.confidence)
    return replace(landing, value=landing.value - take_off.value, confidence=confidence)


def measure_glide_trunk_lean(body: Body, timeline: Timeline) -> Observation:
    """The trunk's usual lean away from the sector while the right foot travels."""
    glide = timeline.get_range(KeyMoment.RIGHT_TOE_OFF, KeyMoment.RIGHT_TOUCHDOWN)
    return body.trace_backward_lean().observe_median(*glide)


def measure_shoulder_closure(body: Body, timeline: Timeline) -> Observation:
    """How far the chest faces from the sector as the left foot lands. It uses the model's depth."""
    touchdown_index = timeline.get_index(KeyMoment.LEFT_TOUCHDOWN)
    signal = body.create_signal(body.compute_chest_turn_deg(touchdown_index), SHOULDERS)
    return signal.observe_moment(touchdown_index)


def measure_put_elbow_angle(body: Body, timeline: Timeline) -> Observation:
    """The usual lift of the upper arm as the arm starts to push."""
    release_index, count_samples = timeline.get_index(KeyMoment.RELEASE), body.motion.count_samples
    return body.trace_upper_arm_lift(RIGHT_ARM).observe_median(
        release_index - count_samples(ARM_STRIKE_START_SEC),
        release_index - count_samples(ARM_STRIKE_END_SEC),
    )


def measure_put_arm_elevation(body: Body, timeline: Timeline) -> Observation:
    """The elevation of the line from shoulder to wrist where the arm is longest, at the release."""
    offset_px = body.compute_offset_px(RIGHT_SHOULDER, RIGHT_WRIST)
    reach_arms = smooth_series(body.motion, compute_length(offset_px) / body.scale.arm_length_px)
    extended_index = find_max_index(reach_arms, *body.get_release_range())
    if not MIN_EXTENDED_REACH_ARMS <= reach_arms[extended_index] <= MAX_EXTENDED_REACH_ARMS:
        raise UnmeasurableError(UnmeasuredReason.NOT_TRACKED)
    x_px, y_px = offset_px.T
    elevation_deg = np.degrees(np.arctan2(y_px, body.convert_to_lead(x_px)))
    signal = body.create_signal(elevation_deg, RIGHT_SHOULDER + RIGHT_WRIST)
    return signal.observe_at(extended_index)
