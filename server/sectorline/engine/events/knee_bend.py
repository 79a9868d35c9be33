"""The deepest bend of the knees over part of a throw."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from sectorline.engine.events.body import Body, Limb
from sectorline.engine.events.observation import Observation, UnmeasurableError, UnmeasuredReason
from sectorline.engine.events.signal import Signal
from sectorline.engine.motion.geometry import compute_length

MAX_HIDDEN_BEND_DEG = 20.0
VISIBLY_BENT_DEG = 138.0


def observe_knee_bend(
    body: Body, legs: Sequence[Limb], first_index: int, last_index: int
) -> Observation:
    """Return the smallest angle that the straightest of legs reaches in the range.

    A knee that points at the camera looks straighter than it is. The model's depth is too rough to
    correct that, but good enough to detect it.
    """
    image_angles = [body.trace_joint_angle(leg) for leg in legs]
    world_angles = [_trace_world_angle(body, leg) for leg in legs]
    observation = _observe_straightest(image_angles, first_index, last_index)
    world_observation = _observe_straightest(world_angles, first_index, last_index)
    if observation.value > max(world_observation.value + MAX_HIDDEN_BEND_DEG, VISIBLY_BENT_DEG):
        raise UnmeasurableError(UnmeasuredReason.FORESHORTENED)
    return observation


def _observe_straightest(
    angles: Sequence[Signal], first_index: int, last_index: int
) -> Observation:
    largest_deg = np.max([angle.values for angle in angles], axis=0)
    deepest = replace(angles[0], values=largest_deg).observe_min(first_index, last_index)
    index = angles[0].motion.get_sample_index(deepest.time_sec)
    return max(angles, key=lambda angle: angle.values[index]).observe_at(index)


def _trace_world_angle(body: Body, leg: Limb) -> Signal:
    hip, knee, ankle = leg
    thigh_m, shank_m = (body.compute_world_offset_m((knee,), (end,)) for end in (hip, ankle))
    angle_rad = np.arctan2(compute_length(np.cross(thigh_m, shank_m)), np.vecdot(thigh_m, shank_m))
    return body.create_signal(np.degrees(angle_rad), leg)
