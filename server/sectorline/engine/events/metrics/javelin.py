"""Metrics of the javelin throw."""


from sectorline.engine.events.body import RIGHT_ARM, RIGHT_SHOULDER, RIGHT_WRIST, Body
from sectorline.engine.events.observation import Observation
from sectorline.engine.events.signal import PERCENT
from sectorline.engine.events.timeline import KeyMoment, Timeline

CARRY_SEC = 0.8
"""The last strides before the withdrawal."""
RELEASE_RADIUS_SEC = 0.05


def measure_carry_range(body: Body, timeline: Timeline) -> Observation:
    """How far the hand moves up and down beside the shoulder in the run."""
    height_px = body.compute_offset_px(RIGHT_SHOULDER, RIGHT_WRIST)[:, 1]
    signal = body.create_signal(PERCENT * height_px / body.scale.torso_length_px, RIGHT_ARM)
    return signal.observe_spread(*_get_carry_range(body, timeline))


def measure_approach_trunk_lean(body: Body, timeline: Timeline) -> Observation:
    """The trunk's usual lean towards the sector in the run."""
    signal = body.trace_trunk_lean(body.throw.forward_sign)
    return signal.observe_median(*_get_carry_range(body, timeline))


def measure_withdrawn_elbow_angle(body: Body, timeline: Timeline) -> Observation:
    """The usual angle of the throwing elbow in the last crossover."""
    return body.trace_joint_angle(RIGHT_ARM).observe_median(*_get_crossover_range(timeline))


def measure_withdrawn_arm_angle(body: Body, timeline: Timeline) -> Observation:
    """The usual lift of the throwing arm in the last crossover."""
    return body.trace_arm_lift().observe_median(*_get_crossover_range(timeline))


def measure_landing_trunk_lean(body: Body, timeline: Timeline) -> Observation:
    """The trunk's lean towards the sector as the right foot lands from the last crossover."""
    signal = body.trace_trunk_lean(body.throw.forward_sign)
    return signal.observe_at(timeline.get_index(KeyMoment.RIGHT_TOUCHDOWN))


def measure_plant_reach(body: Body, timeline: Timeline) -> Observation:
    """How far the hand is behind the shoulder as the left foot lands."""
    reach_px = body.throw.forward_sign * body.compute_offset_px(RIGHT_WRIST, RIGHT_SHOULDER)[:, 0]
    signal = body.create_signal(PERCENT * reach_px / body.scale.arm_length_px, RIGHT_ARM)
    return signal.observe_at(timeline.get_index(KeyMoment.LEFT_TOUCHDOWN))


def measure_release_elbow_angle(body: Body, timeline: Timeline) -> Observation:
    """The highest lift of the upper arm as it passes the shoulder."""
    release_index = timeline.get_index(KeyMoment.RELEASE)
    radius = body.motion.count_samples(RELEASE_RADIUS_SEC)
    return body.trace_upper_arm_lift().observe_max(release_index - radius, release_index + radius)


def _get_carry_range(body: Body, timeline: Timeline) -> tuple[int, int]:
    start_index, withdrawal_index = timeline.get_range(KeyMoment.START, KeyMoment.WITHDRAWAL)
    return max(
        start_index, withdrawal_index - body.motion.count_samples(CARRY_SEC)
    ), withdrawal_index


def _get_crossover_range(timeline: Timeline) -> tuple[int, int]:
    return timeline.get_range(KeyMoment.RIGHT_TOE_OFF, KeyMoment.RIGHT_TOUCHDOWN)
