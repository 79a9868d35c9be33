"""The athlete's body and kit, as capsules around one pose's landmarks."""

import numpy as np

from evaluation.synthetic.geometry import Basis, compute_perpendicular, normalise_vectors
from evaluation.synthetic.rendering.capsules import Capsule, Colour, create_segment
from evaluation.synthetic.skeleton import RIGHTWARD_SIGN_BY_SIDE, Joints
from sectorline.engine.pose.sequence import FloatArray, Landmark

SKIN = (214, 156, 118)
LIPS = (160, 92, 80)
HAIR = (52, 36, 28)
SHIRT = (98, 48, 200)
SHORTS = (34, 34, 58)
WHITE = (240, 240, 240)
SHOE = (255, 122, 0)

# Each feature is mirrored about the centre of the face. Its ends are forward, up, right and
# radius, in metres from the point between the ears.
FeatureEnd = tuple[float, float, float, float]
HEAD_FEATURES: dict[str, tuple[FeatureEnd, FeatureEnd, Colour]] = {
    "skull": ((-0.008, 0.022, 0.0, 0.082), (0.018, 0.022, 0.0, 0.082), SKIN),
    "jaw": ((0.018, -0.01, 0.004, 0.072), (0.056, -0.076, 0.006, 0.036), SKIN),
    "crown": ((-0.018, 0.036, 0.0, 0.084), (0.036, 0.072, 0.0, 0.055), HAIR),
    "nape": ((-0.02, 0.03, 0.0, 0.083), (-0.036, -0.012, 0.0, 0.058), HAIR),
    "nose": ((0.092, 0.012, 0.0, 0.007), (0.1, -0.018, 0.003, 0.012), SKIN),
    "ear": ((-0.003, 0.004, 0.076, 0.015), (0.003, -0.018, 0.072, 0.01), SKIN),
    "eye": ((0.091, 0.012, 0.024, 0.008), (0.083, 0.012, 0.042, 0.008), WHITE),
    "pupil": ((0.091, 0.012, 0.034, 0.007), (0.091, 0.012, 0.034, 0.007), HAIR),
    "eyebrow": ((0.096, 0.031, 0.016, 0.005), (0.081, 0.034, 0.049, 0.004), HAIR),
    "mouth": ((0.09, -0.05, 0.0, 0.006), (0.086, -0.048, 0.022, 0.004), LIPS),
}


def create_athlete_capsules(pose_m: FloatArray) -> list[Capsule]:
    joints = {landmark.name.lower(): pose_m[landmark] for landmark in Landmark}
    capsules = _create_torso(joints) + _create_head(joints)
    for side in RIGHTWARD_SIGN_BY_SIDE:
        capsules += _create_arm(joints, side) + _create_leg(joints, side)
    return capsules


def _compute_centre(joints: Joints, part: str) -> FloatArray:
    return (joints[f"left_{part}"] + joints[f"right_{part}"]) / 2


def _create_torso(joints: Joints) -> list[Capsule]:
    neck, pelvis = _compute_centre(joints, "shoulder"), _compute_centre(joints, "hip")
    up = normalise_vectors(neck - pelvis)
    chest = Basis(normalise_vectors(np.cross(up, joints["right_shoulder"] - neck)), up)
    hips = Basis(normalise_vectors(np.cross(up, joints["right_hip"] - pelvis)), up)
    capsules = [Capsule(neck, _compute_centre(joints, "ear"), 0.064, 0.054, SKIN)]
    for position in (-1.0, -0.35, 0.35, 1.0):
        hem = pelvis + hips.compute_offset(up=0.105, right=0.05 * position)
        waist = pelvis + 0.2 * up + 0.025 * position * (hips.right + chest.right)
        ribs = neck + chest.compute_offset(forward=0.005, up=-0.1, right=0.075 * position)
        capsules += [
            Capsule(hem, waist, 0.12, 0.11, SHIRT),
            Capsule(waist, ribs, 0.11, 0.124, SHIRT),
        ]
    for side, sign in RIGHTWARD_SIGN_BY_SIDE.items():
        collar = neck + chest.compute_offset(forward=-0.015, up=-0.005, right=0.04 * sign)
        waistband = pelvis + hips.compute_offset(up=0.04, right=0.05 * sign)
        seat = pelvis + hips.compute_offset(forward=-0.015, right=0.07 * sign)
        capsules += [
            Capsule(collar, joints[f"{side}_shoulder"], 0.076, 0.058, SHIRT),
            Capsule(waistband, seat, 0.113, 0.116, SHORTS),
        ]
    return capsules


def _create_head(joints: Joints) -> list[Capsule]:
    centre = _compute_centre(joints, "ear")
    forward = normalise_vectors(joints["nose"] - centre)
    up = normalise_vectors(np.cross(joints["right_ear"] - centre, forward))
    # The tip of the nose lies 8 degrees below the line of sight.
    head = Basis(forward, up).tilt_forward(-8.0)
    capsules = []
    for sign in RIGHTWARD_SIGN_BY_SIDE.values():
        axes = np.stack([head.forward, head.up, sign * head.right])
        capsules += [
            Capsule(
                centre + np.dot(start[:3], axes),
                centre + np.dot(end[:3], axes),
                start[3],
                end[3],
                colour,
            )
            for start, end, colour in HEAD_FEATURES.values()
        ]
    return capsules


def _create_arm(joints: Joints, side: str) -> list[Capsule]:
    shoulder, elbow, wrist = (joints[f"{side}_{part}"] for part in ("shoulder", "elbow", "wrist"))
    return [
        *create_segment(shoulder, elbow, {0.03: 0.066, 0.35: 0.062}, SHIRT),
        *create_segment(shoulder, elbow, {0.46: 0.058, 0.62: 0.055, 1.0: 0.041}, SKIN),
        *create_segment(
            elbow, wrist, {0.0: 0.041, 0.25: 0.047, 1.0: 0.026, 1.2: 0.037, 1.42: 0.024}, SKIN
        ),
    ]


def _create_leg(joints: Joints, side: str) -> list[Capsule]:
    hip, knee, ankle, heel, toe = (
        joints[f"{side}_{part}"] for part in ("hip", "knee", "ankle", "heel", "toe")
    )
    above_sole = 0.016 * compute_perpendicular(ankle - heel, normalise_vectors(toe - heel))
    return [
        *create_segment(hip, knee, {0.05: 0.098, 0.3: 0.097, 0.52: 0.089}, SHORTS),
        *create_segment(hip, knee, {0.6: 0.083, 0.8: 0.073, 1.0: 0.057}, SKIN),
        *create_segment(knee, ankle, {0.0: 0.056, 0.3: 0.066, 0.8: 0.04, 0.92: 0.035}, SKIN),
        *create_segment(knee, ankle, {0.96: 0.036, 1.0: 0.037}, WHITE),
        Capsule(heel + above_sole, toe + above_sole / 2, 0.037, 0.031, SHOE),
        Capsule(ankle - 1.6 * above_sole, toe + above_sole / 2, 0.043, 0.031, SHOE),
        Capsule(heel, toe, 0.034, 0.031, WHITE),
    ]
