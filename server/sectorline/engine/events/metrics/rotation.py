"""Metrics of the turn across the circle, in the discus and the rotational put."""

import numpy as np

from sectorline.engine.enums import CameraView, ThrowType
from sectorline.engine.events.body import (
    ANKLES,
    HIPS,
    LEFT_ANKLE,
    LEFT_ARM,
    LEFT_LEG,
    LEFT_TOE,
    MIN_ARM_CONFIDENCE,
    RIGHT_ANKLE,
    RIGHT_SHOULDER,
    RIGHT_TOE,
    RIGHT_WRIST,
    SHOULDERS,
    TOES,
    Body,
)
from sectorline.engine.events.knee_bend import observe_knee_bend
from sectorline.engine.events.observation import Observation, UnmeasurableError, UnmeasuredReason
from sectorline.engine.events.orbit import (
    FULL_TURN_DEG,
    QUARTER_TURN_DEG,
    trace_remaining_sweep_deg,
)
from sectorline.engine.events.series import find_max_index, smooth_series
from sectorline.engine.events.signal import PERCENT
from sectorline.engine.events.timeline import KeyMoment, Timeline, interpolate_index
from sectorline.engine.motion.geometry import compute_length
from sectorline.engine.pose.sequence import FloatArray

MIN_ARM_SWING_LEGS = 0.3
BACKSWING_RADIUS_SEC = 0.15
MIN_STANCE_LEGS = 0.35
"""A narrower projected stance is too small a denominator for a position between the feet."""
PIVOT_START_FRACTION = -0.5
"""The left foot starts to pivot before the right lifts, by this share of single support."""


def measure_backswing_turn(body: Body, timeline: Timeline) -> Observation:
    """How far the hand is wound round from straight ahead. It uses the model's depth.

    The line of the feet reads up to 70 degrees short from in front. A full turn starts facing away
    from the sector, which gives a second reading, and the larger counts.
    """
    hand_x_m, _, hand_z_m = body.compute_world_offset_m(SHOULDERS, RIGHT_WRIST).T
    foot_x_m, _, foot_z_m = body.compute_world_offset_m(LEFT_ANKLE, RIGHT_ANKLE).T
    hand_yaw_deg = np.degrees(np.arctan2(hand_x_m, hand_z_m))
    feet_yaw_deg = np.degrees(np.arctan2(foot_x_m, foot_z_m)) + QUARTER_TURN_DEG
    turn_deg = _wrap_backswing_deg(feet_yaw_deg - hand_yaw_deg)
    if timeline.throw_type is ThrowType.FULL:
        start_yaw_deg = body.throw.throw_yaw_deg - FULL_TURN_DEG / 2
        turn_deg = np.maximum(turn_deg, _wrap_backswing_deg(start_yaw_deg - hand_yaw_deg))
    signal = body.create_signal(turn_deg, RIGHT_SHOULDER + RIGHT_WRIST)
    return signal.observe_median(*_get_backswing_range(body, timeline))


def measure_backswing_arm_angle(body: Body, timeline: Timeline) -> Observation:
    """The lift of the throwing arm at the end of the wind-up."""
    signal = body.trace_arm_lift()
    return signal.observe_max(*_get_backswing_range(body, timeline))


def measure_entry_weight_shift(body: Body, timeline: Timeline) -> Observation:
    """The furthest that the hips move from the right toe to the left, seen from behind."""
    double_support = timeline.get_range(KeyMoment.BACKSWING, KeyMoment.RIGHT_TOE_OFF)
    stance = body.create_signal(body.compute_offset_legs(RIGHT_TOE, LEFT_TOE)[:, 0], TOES)
    stance_legs = stance.observe_at(double_support[0]).value
    if stance_legs < MIN_STANCE_LEGS:
        raise UnmeasurableError(UnmeasuredReason.FORESHORTENED)
    shift = 1 + body.compute_offset_legs(LEFT_TOE, HIPS)[:, 0] / stance_legs
    return body.create_signal(PERCENT * shift, HIPS + TOES).observe_max(*double_support)


def measure_sweep_width(body: Body, timeline: Timeline) -> Observation:
    """The distance between the ankles when the right foot's swing is square to the camera."""
    offset_legs = body.compute_offset_legs(LEFT_ANKLE, RIGHT_ANKLE)
    # From behind, that is on the right of the image. From the side, it is behind the circle.
    outward_sign = 1.0 if body.throw.camera_view is CameraView.REAR else -body.throw.forward_sign
    widest_index = find_max_index(
        smooth_series(body.motion, outward_sign * offset_legs[:, 0]),
        *timeline.get_range(KeyMoment.RIGHT_TOE_OFF, KeyMoment.LEFT_TOE_OFF),
    )
    return body.create_signal(PERCENT * compute_length(offset_legs), ANKLES).observe_at(
        widest_index
    )


def measure_entry_knee_angle(body: Body, timeline: Timeline) -> Observation:
    """The deepest bend of the left knee as the athlete turns out of the back."""
    single_support = timeline.get_range(KeyMoment.RIGHT_TOE_OFF, KeyMoment.LEFT_TOE_OFF)
    pivot_index = interpolate_index(*single_support, PIVOT_START_FRACTION)
    return observe_knee_bend(body, [LEFT_LEG], pivot_index, single_support[1])


def measure_entry_free_arm_angle(body: Body, timeline: Timeline) -> Observation:
    """The usual lift of the left upper arm while the athlete turns on the left foot."""
    single_support = timeline.get_range(KeyMoment.RIGHT_TOE_OFF, KeyMoment.LEFT_TOE_OFF)
    return body.trace_upper_arm_lift(LEFT_ARM).observe_median(*single_support)


def measure_carry_arm_angle(body: Body, timeline: Timeline) -> Observation:
    """The usual lift of the throwing arm from the flight to the power position."""
    signal = body.trace_arm_lift()
    return signal.observe_median(
        *timeline.get_range(KeyMoment.LEFT_TOE_OFF, KeyMoment.LEFT_TOUCHDOWN)
    )


def measure_remaining_arm_sweep(body: Body, timeline: Timeline) -> Observation:
    """How far the hand travels round the body once the left foot is halfway to the front.

    The foot is fastest there, so the moment is exact, and the arm is clear of the trunk. At the
    landing neither holds.
    """
    swing_index = timeline.get_index(KeyMoment.LEFT_MID_SWING)
    offsets_legs = smooth_series(
        body.motion, body.compute_offset_legs(SHOULDERS, RIGHT_WRIST)[:, 0]
    )
    sweeps_deg = trace_remaining_sweep_deg(body.throw, offsets_legs, MIN_ARM_SWING_LEGS)
    signal = body.create_signal(sweeps_deg, RIGHT_SHOULDER + RIGHT_WRIST)
    return signal.select_confident_samples(MIN_ARM_CONFIDENCE).observe_at(swing_index)


def measure_block_arm_angle(body: Body, timeline: Timeline) -> Observation:
    """The highest lift of the left upper arm as it opens towards the sector in the delivery."""
    delivery = timeline.get_range(KeyMoment.LEFT_TOUCHDOWN, KeyMoment.RELEASE)
    return body.trace_upper_arm_lift(LEFT_ARM).observe_max(*delivery)


def measure_release_arm_angle(body: Body, timeline: Timeline) -> Observation:
    """The lift of the throwing arm where it is widest at the release, seen from behind."""
    width_px = smooth_series(body.motion, body.compute_offset_px(SHOULDERS, RIGHT_WRIST)[:, 0])
    widest_index = find_max_index(width_px, *body.get_release_range())
    return body.trace_arm_lift().observe_at(widest_index)


def _wrap_backswing_deg(turn_deg: FloatArray) -> FloatArray:
    """Wrap to -90 to 270 degrees, so that a hand short of straight ahead is no full turn."""
    return (turn_deg + QUARTER_TURN_DEG) % FULL_TURN_DEG - QUARTER_TURN_DEG


def _get_backswing_range(body: Body, timeline: Timeline) -> tuple[int, int]:
    index = timeline.get_index(KeyMoment.BACKSWING)
    radius = body.motion.count_samples(BACKSWING_RADIUS_SEC)
    return index - radius, index + radius
