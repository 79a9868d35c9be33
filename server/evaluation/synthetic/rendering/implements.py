"""The implement as capsules: in the hand until release, then in ballistic flight."""

from itertools import pairwise

import numpy as np

from evaluation.synthetic.geometry import UP, compute_direction, normalise_vectors
from evaluation.synthetic.motion import BodyMotion
from evaluation.synthetic.rendering.capsules import Capsule, create_segment, create_sphere
from sectorline.engine.enums import ThrowEvent
from sectorline.engine.pose.sequence import FloatArray, Landmark

GRAVITY_M_PER_SEC2 = 9.81
RELEASE_ANGLE_DEG = 36.0
RELEASE_HEIGHT_M = 1.6
RELEASE_SPEED_M_PER_SEC = {
    ThrowEvent.DISCUS: 20.0,
    ThrowEvent.SHOT: 11.5,
    ThrowEvent.HAMMER: 23.0,
    ThrowEvent.JAVELIN: 23.0,
}

STEEL = (150, 156, 166)
IRON = (78, 82, 92)
RED = (220, 44, 44)
YELLOW = (255, 208, 48)


def create_implement_capsules(motion: BodyMotion, time_sec: float) -> list[Capsule]:
    event, release_sec = motion.technique.event, motion.key_moments_sec["release"]
    held = motion.sample_at(np.array([min(time_sec, release_sec)]))
    wrist = held.landmarks_m[0, Landmark[f"{motion.handedness.name}_WRIST"]]
    elbow = held.landmarks_m[0, Landmark[f"{motion.handedness.name}_ELBOW"]]
    forearm = normalise_vectors(wrist - elbow)
    palm = wrist + 0.07 * forearm + _compute_flight_offset(event, time_sec - release_sec)
    match event:
        case ThrowEvent.DISCUS:
            return _create_discus(palm, forearm)
        case ThrowEvent.SHOT:
            return [create_sphere(palm + 0.03 * UP, 0.06, IRON)]
        case ThrowEvent.HAMMER:
            return _create_hammer(palm, held.implement_axes[0])
        case ThrowEvent.JAVELIN:
            return _create_javelin(palm, held.implement_axes[0])


def _compute_flight_offset(event: ThrowEvent, elapsed_sec: float) -> FloatArray:
    velocity = RELEASE_SPEED_M_PER_SEC[event] * compute_direction(180.0, RELEASE_ANGLE_DEG)
    landing_sec = np.roots([-GRAVITY_M_PER_SEC2 / 2, velocity[1], RELEASE_HEIGHT_M]).max()
    flight_sec = float(np.clip(elapsed_sec, 0.0, landing_sec))
    return np.asarray(flight_sec * velocity - GRAVITY_M_PER_SEC2 / 2 * flight_sec**2 * UP)


def _create_discus(palm: FloatArray, forearm: FloatArray) -> list[Capsule]:
    across = normalise_vectors(np.cross(forearm, UP))
    centre = palm + 0.03 * np.cross(forearm, across)
    angles = np.linspace(0, 2 * np.pi, 21)
    rim = centre + 0.1 * (np.outer(np.cos(angles), forearm) + np.outer(np.sin(angles), across))
    spokes = [Capsule(centre, point, 0.026, 0.012, RED) for point in rim[1:]]
    return spokes + [Capsule(start, end, 0.013, 0.013, STEEL) for start, end in pairwise(rim)]


def _create_hammer(palm: FloatArray, axis: FloatArray) -> list[Capsule]:
    ball = palm + 1.1 * axis
    return [Capsule(palm, ball, 0.005, 0.005, IRON), create_sphere(ball, 0.062, RED)]


def _create_javelin(palm: FloatArray, axis: FloatArray) -> list[Capsule]:
    """The profiles are keyed by metres ahead of the grip."""
    shaft_profile = {-1.45: 0.005, -0.9: 0.012, -0.3: 0.016, 0.3: 0.016, 0.85: 0.012}
    return [
        *create_segment(palm, palm + axis, shaft_profile, YELLOW),
        *create_segment(palm, palm + axis, {-0.03: 0.019, 0.12: 0.019}, RED),
        *create_segment(palm, palm + axis, {0.85: 0.012, 1.15: 0.003}, STEEL),
    ]
