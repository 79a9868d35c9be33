"""How much more each sample resembles each step of a template than everyday movement.

Evidence is a log-likelihood ratio. A joint that was not seen gives 0. An unusual position that
the template predicts, such as a hand overhead, gives more than a common one. A joint that the
model misplaced costs a bounded amount.
"""

from dataclasses import dataclass

import numpy as np

from sectorline.engine.motion.mirroring import OPPOSITE_INDICES
from sectorline.engine.pose.sequence import FloatArray, Landmark, PoseSequence
from sectorline.engine.recognition.templates import Template

RELIABILITY_CONFIDENCES = (0.1, 0.65)
MAX_RELIABILITY = 0.9
YAW_CONCENTRATION = 4.0
YAW_FLIP_PROBABILITY = 0.1
ARM_SWAP_PROBABILITY = 0.1
LEG_SWAP_PROBABILITY = 0.25

SHOULDERS = [Landmark.LEFT_SHOULDER, Landmark.RIGHT_SHOULDER]
HIPS = [Landmark.LEFT_HIP, Landmark.RIGHT_HIP]


@dataclass(frozen=True)
class BodyPart:
    """Lengths are in torso lengths."""

    landmarks: list[Landmark]
    origin: list[Landmark]
    tolerance: float
    """The spread of athletes around a template."""
    everyday_height: float
    everyday_spread: tuple[float, float]


BODY_PARTS = {
    "trunk": BodyPart(SHOULDERS, HIPS, 0.16, 0.95, (0.25, 0.16)),
    "right_elbow": BodyPart([Landmark.RIGHT_ELBOW], SHOULDERS, 0.2, -0.42, (0.42, 0.22)),
    "right_wrist": BodyPart([Landmark.RIGHT_WRIST], SHOULDERS, 0.27, -0.6, (0.55, 0.42)),
    "left_wrist": BodyPart([Landmark.LEFT_WRIST], SHOULDERS, 0.35, -0.6, (0.55, 0.42)),
    "left_ankle": BodyPart([Landmark.LEFT_ANKLE], HIPS, 0.24, -1.4, (0.42, 0.25)),
    "right_ankle": BodyPart([Landmark.RIGHT_ANKLE], HIPS, 0.24, -1.4, (0.42, 0.25)),
}


def compute_evidence(poses, unit_px, template, throw_yaws_deg):
    """Return the evidence with shape (steps, throwing directions, samples)."""
    sine = np.sin(np.radians(throw_yaws_deg))[:, None]
    cosine = np.cos(np.radians(throw_yaws_deg))[:, None]

    def compute_ratio(name, is_swapped=False):
        part = BODY_PARTS[name]
        landmarks = OPPOSITE_INDICES[part.landmarks] if is_swapped else part.landmarks
        offsets_px = poses.xy_px[:, landmarks].mean(axis=1) - poses.xy_px[:, part.origin].mean(
            axis=1
        )
        x, y = (offsets_px * (1, -1) / unit_px[:, None]).T.astype(np.float32)
        reliability = _get_reliability(poses, landmarks).astype(np.float32)
        forward, right, up = template.positions[name].T[:, :, None, None]
        expected_x = (forward * sine - right * cosine).astype(np.float32)
        density = _compute_density(
            x - expected_x, y - up.astype(np.float32), part.tolerance, part.tolerance
        )
        everyday = _compute_density(x, y - part.everyday_height, *part.everyday_spread)
        ratio = 1 - reliability + density * (reliability / everyday)
        ratio[np.isnan(up[:, 0, 0])] = 1
        return np.minimum(ratio, 30)

    def compute_group_ratio(names, swap_probability):
        import math

        kept = math.prod(compute_ratio(name) for name in names)
        swapped = math.prod(compute_ratio(name, True) for name in names)
        return (1 - swap_probability) * kept + swap_probability * swapped

    x_m, _, z_m = (poses.world_xyz_m[:, 11] - poses.world_xyz_m[:, 12]).T
    yaw = np.arctan2(z_m, x_m).astype(np.float32)
    expected = np.radians(template.yaw_deg[:, None, None] + throw_yaws_deg[:, None]).astype(
        np.float32
    )
    density = (1 - YAW_FLIP_PROBABILITY) * np.exp(YAW_CONCENTRATION * np.cos(yaw - expected))
    density += YAW_FLIP_PROBABILITY * np.exp(-YAW_CONCENTRATION * np.cos(yaw + expected))
    reliability = _get_reliability(poses, SHOULDERS).astype(np.float32)
    yaw_ratio = 1 - reliability + reliability * density / float(np.i0(YAW_CONCENTRATION))
    return np.log(
        yaw_ratio
        * compute_ratio("trunk")
        * compute_group_ratio(["right_elbow", "right_wrist", "left_wrist"], ARM_SWAP_PROBABILITY)
        * compute_group_ratio(["left_ankle", "right_ankle"], LEG_SWAP_PROBABILITY)
    )


def _get_reliability(poses, landmarks):
    return np.interp(
        poses.confidence[:, landmarks].mean(axis=1), RELIABILITY_CONFIDENCES, (0, MAX_RELIABILITY)
    )


def _compute_density(x, y, x_spread, y_spread):
    """Student's t with four degrees of freedom, up to a constant factor."""
    base = (x * x) * (0.25 / x_spread**2) + (1 + (y * y) * (0.25 / y_spread**2))
    return (1 / (x_spread * y_spread)) / (base * base * base)
