"""Metrics of the javelin throw."""

from dataclasses import replace

import numpy as np
from numpy.typing import NDArray

from sectorline.engine.enums import CameraView
from sectorline.engine.events.body import (
    LEFT_ARM,
    LEFT_LEG,
    RIGHT_ARM,
    RIGHT_SHOULDER,
    RIGHT_WRIST,
    Body,
)
from sectorline.engine.events.metrics import delivery
from sectorline.engine.events.observation import Observation, UnmeasurableError, UnmeasuredReason
from sectorline.engine.events.series import smooth_series
from sectorline.engine.events.signal import PERCENT
from sectorline.engine.events.timeline import KeyMoment, Timeline, interpolate_index

CARRY_SEC = 0.8
"""The last strides before the withdrawal."""
MIN_CARRY_HEIGHT_TORSOS = -0.2
CARRY_TREND_SIGMA_SEC = 0.2
MIN_WITHDRAWN_SEGMENT_SHARE = 0.4
"""The model often puts a wrist that is beside the shaft too far up the forearm, but on its line."""
LONG_ARM_STRIDE_FRACTION = 0.7
"""Of the delivery stride. A trained thrower's elbow starts to bend after it."""
PLANT_STAGGER_LEGS = 0.35
"""The left foot lands about this far to the left of the right."""
MIN_PLANT_LEG_SHARE = 0.7
RELEASE_SIDE_LEAN_DEG = 20.0
"""The trunk leans about this far to the left, to make room for the arm."""
MIN_STRIKING_HEIGHT_LEGS = -0.05
MIN_STRIKING_ARM_LEGS = 0.4
"""An arm is about 0.67 leg lengths, and part of it points at the camera as it strikes."""


def measure_carry_range(body: Body, timeline: Timeline) -> Observation:
    """How far the hand bounces above the shoulder in the run, apart from any slow lift."""
    carry = _get_carry_range(body, timeline)
    height = body.compute_offset_px(RIGHT_SHOULDER, RIGHT_WRIST)[:, 1] / body.scale.torso_length_px
    # A hand that swings below the shoulder is the free one, which tracking took for the other.
    if body.create_signal(height, RIGHT_ARM).observe_min(*carry).value < MIN_CARRY_HEIGHT_TORSOS:
        raise UnmeasurableError(UnmeasuredReason.NOT_TRACKED)
    bounce = height - smooth_series(body.motion, height, CARRY_TREND_SIGMA_SEC)
    return body.create_signal(PERCENT * bounce, RIGHT_ARM).observe_spread(*carry)


def measure_approach_trunk_lean(body: Body, timeline: Timeline) -> Observation:
    """The trunk's usual lean towards the sector in the run."""
    signal = body.trace_forward_lean()
    return signal.observe_median(*_get_carry_range(body, timeline))


def measure_withdrawn_elbow_angle(body: Body, timeline: Timeline) -> Observation:
    """The usual angle of the throwing elbow around the landing from the last crossover."""
    first_index, last_index = _get_crossover_range(timeline)
    plant_index = timeline.get_index(KeyMoment.LEFT_TOUCHDOWN)
    return body.trace_joint_angle(RIGHT_ARM, MIN_WITHDRAWN_SEGMENT_SHARE).observe_median(
        interpolate_index(first_index, last_index, 0.5),
        interpolate_index(last_index, plant_index, LONG_ARM_STRIDE_FRACTION),
    )


def measure_withdrawn_arm_angle(body: Body, timeline: Timeline) -> Observation:
    """The usual lift of the throwing arm in the last crossover."""
    return body.trace_arm_lift().observe_median(*_get_crossover_range(timeline))


def measure_crossover_free_arm_angle(body: Body, timeline: Timeline) -> Observation:
    """The highest lift of the left upper arm from the last crossover to the plant."""
    first_index, _ = _get_crossover_range(timeline)
    plant_index = timeline.get_index(KeyMoment.LEFT_TOUCHDOWN)
    return body.trace_upper_arm_lift(LEFT_ARM).observe_max(first_index, plant_index)


def measure_landing_trunk_lean(body: Body, timeline: Timeline) -> Observation:
    """The trunk's lean towards the sector as the right foot lands from the last crossover."""
    signal = body.trace_forward_lean()
    return signal.observe_moment(timeline.get_index(KeyMoment.RIGHT_TOUCHDOWN))


def measure_delivery_stride(body: Body, timeline: Timeline) -> Observation:
    """How far the left ankle lands ahead of the right, in a throw with a run-up to stop.

    A run-up's yaw is often underestimated. The left leg lies along the stride and is foreshortened
    with it, so the stride is a share of that leg's length in the image.
    """
    if KeyMoment.RIGHT_TOUCHDOWN not in timeline.indices:
        raise UnmeasurableError(timeline.missing_reason)
    stride = delivery.measure_stance_length(body, timeline, PLANT_STAGGER_LEGS)
    leg = body.create_signal(body.compute_limb_length_legs(LEFT_LEG), LEFT_LEG)
    visible_share = leg.observe_at(body.motion.get_sample_index(stride.time_sec)).value
    if visible_share < MIN_PLANT_LEG_SHARE:
        raise UnmeasurableError(UnmeasuredReason.FORESHORTENED)
    return replace(stride, value=stride.value / min(visible_share, 1.0))


def measure_plant_reach(body: Body, timeline: Timeline) -> Observation:
    """How far the hand is behind the shoulder as the left foot lands."""
    reach_px = body.compute_lead_legs(RIGHT_WRIST, RIGHT_SHOULDER) * body.scale.leg_length_px
    signal = body.create_signal(PERCENT * reach_px / body.scale.arm_length_px, RIGHT_ARM)
    is_tracked = body.is_arm_in_profile(RIGHT_ARM) | _is_arm_striking(body)
    return signal.select_samples(is_tracked).observe_moment(
        timeline.get_index(KeyMoment.LEFT_TOUCHDOWN)
    )


def measure_release_hand_width(body: Body, timeline: Timeline) -> Observation:
    """The furthest that the hand gets outside the shoulder at the release, seen from behind."""
    width = body.compute_offset_px(RIGHT_SHOULDER, RIGHT_WRIST)[:, 0] / body.scale.arm_length_px
    signal = body.create_signal(PERCENT * width, RIGHT_SHOULDER + RIGHT_WRIST)
    return signal.select_samples(_is_arm_striking(body)).observe_max(*body.get_release_range())


def measure_release_free_arm_angle(body: Body, timeline: Timeline) -> Observation:
    """The lowest that the left upper arm gets within a frame or two of the release."""
    signal = body.trace_upper_arm_lift(LEFT_ARM).select_samples(_is_arm_striking(body))
    return signal.observe_min(*body.get_release_range())


def measure_release_elbow_angle(body: Body, timeline: Timeline) -> Observation:
    """The highest lift of the upper arm as it passes the shoulder."""
    signal = body.trace_upper_arm_lift(RIGHT_ARM).select_samples(_is_arm_striking(body))
    return signal.observe_max(*body.get_release_range())


def measure_strike_trunk_lean(body: Body, timeline: Timeline) -> Observation:
    """The trunk's lean towards the sector at the release."""
    return delivery.measure_release_trunk_lean(body, timeline, RELEASE_SIDE_LEAN_DEG)


def _is_arm_striking(body: Body) -> NDArray[np.bool_]:
    """A striking hand is not below the shoulder. A lower one is a blur, or the free arm."""
    is_raised = (
        body.compute_offset_legs(RIGHT_SHOULDER, RIGHT_WRIST)[:, 1] >= MIN_STRIKING_HEIGHT_LEGS
    )
    # From behind, a tracked arm is short too, because it points along the line of sight.
    if body.throw.camera_view is CameraView.REAR:
        return is_raised
    return is_raised & (body.compute_limb_length_legs(RIGHT_ARM) >= MIN_STRIKING_ARM_LEGS)


def _get_carry_range(body: Body, timeline: Timeline) -> tuple[int, int]:
    start_index, withdrawal_index = timeline.get_range(KeyMoment.START, KeyMoment.WITHDRAWAL)
    return max(
        start_index, withdrawal_index - body.motion.count_samples(CARRY_SEC)
    ), withdrawal_index


def _get_crossover_range(timeline: Timeline) -> tuple[int, int]:
    """Return the second half of the last crossover, or the draw of a throw that has none."""
    if KeyMoment.RIGHT_TOUCHDOWN not in timeline.indices:
        return timeline.get_range(KeyMoment.WITHDRAWAL, KeyMoment.LEFT_TOUCHDOWN)
    crossover = timeline.get_range(KeyMoment.RIGHT_TOE_OFF, KeyMoment.RIGHT_TOUCHDOWN)
    return interpolate_index(*crossover, 0.5), crossover[1]
