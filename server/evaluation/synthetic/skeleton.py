"""The body model: a 1.84 m athlete with rigid segments, posed by inverse kinematics."""

import numpy as np

from evaluation.synthetic.geometry import (
    UP,
    Basis,
    compute_perpendicular,
    normalise_vectors,
    rotate_toward,
    scale_vectors,
)
from evaluation.synthetic.keyframes import Channels
from sectorline.engine.pose.sequence import LANDMARK_COUNT, FloatArray, Landmark

THIGH_LENGTH_M = 0.45
SHANK_LENGTH_M = 0.45
TORSO_LENGTH_M = 0.53
UPPER_ARM_LENGTH_M = 0.31
FOREARM_LENGTH_M = 0.27
SHOULDER_WIDTH_M = 0.40
HIP_WIDTH_M = 0.20
FOOT_LENGTH_M = 0.22
SOLE_HEIGHT_M = 0.03

MAX_EXTENSION_RATIO = 0.998
"""A limb's longest reach as a share of its length: a joint angle of 173 degrees."""
MAX_PELVIS_DROP_M = 0.1
FOOT_UNLOADING_HEIGHT_M = 0.06

RIGHTWARD_SIGN_BY_SIDE = {"left": -1.0, "right": 1.0}

Joints = dict[str, FloatArray]
"""Positions by landmark name in lower case."""


def solve_skeleton(channels: Channels) -> FloatArray:
    """Return positions of shape (samples, LANDMARK_COUNT, 3). Unused landmarks lie on the nose."""
    feet = _solve_foot(channels, "left") | _solve_foot(channels, "right")
    hips = _solve_hips(channels, feet)
    chest = (
        Basis.from_azimuth(channels["trunk.azimuth_deg"])
        .tilt_forward(channels["trunk.forward_tilt_deg"])
        .tilt_right(channels["trunk.right_tilt_deg"])
    )
    neck = (hips["left_hip"] + hips["right_hip"]) / 2 + TORSO_LENGTH_M * chest.up
    joints = feet | hips | _solve_head(channels, neck, chest)
    for side in RIGHTWARD_SIGN_BY_SIDE:
        joints |= _solve_leg(channels, side, joints) | _solve_arm(channels, side, neck, chest)
    return stack_landmarks(joints)


def stack_landmarks(joints: Joints) -> FloatArray:
    landmarks = np.repeat(joints["nose"][:, np.newaxis], LANDMARK_COUNT, axis=1)
    for landmark in Landmark:
        landmarks[:, landmark] = joints[landmark.name.lower()]
    return landmarks


def solve_two_bone_chain(
    root: FloatArray,
    target: FloatArray,
    bend_direction: FloatArray,
    lengths_m: tuple[float, float],
) -> tuple[FloatArray, FloatArray]:
    """Return the middle and end joints. The end stops short of a target that is out of reach."""
    upper_m, lower_m = lengths_m
    axis = normalise_vectors(target - root)
    reach_m = np.minimum(
        np.linalg.norm(target - root, axis=-1), MAX_EXTENSION_RATIO * (upper_m + lower_m)
    )
    cosine = (upper_m**2 + reach_m**2 - lower_m**2) / (2 * upper_m * reach_m)
    upper_direction = rotate_toward(
        axis, compute_perpendicular(bend_direction, axis), np.degrees(np.arccos(cosine))
    )
    return root + upper_m * upper_direction, root + scale_vectors(axis, reach_m)


def _get_position(channels: Channels, track_name: str) -> FloatArray:
    return np.stack([channels[f"{track_name}.{axis}_m"] for axis in "xyz"], axis=-1)


def _solve_foot(channels: Channels, side: str) -> Joints:
    """The foot pivots on its toe, or rocks back on its heel when heel_lift_deg is negative."""
    heel_lift_deg = channels[f"{side}_foot.heel_lift_deg"]
    foot = Basis.from_azimuth(channels[f"{side}_foot.azimuth_deg"]).tilt_forward(heel_lift_deg)
    toe_lift_m = FOOT_LENGTH_M * np.maximum(foot.forward[:, 1], 0.0)
    toe = _get_position(channels, f"{side}_foot") + scale_vectors(UP, SOLE_HEIGHT_M + toe_lift_m)
    return {
        f"{side}_toe": toe,
        f"{side}_heel": toe + foot.compute_offset(forward=-FOOT_LENGTH_M),
        f"{side}_ankle": toe + foot.compute_offset(forward=-0.165, up=0.055),
    }


def _solve_hips(channels: Channels, feet: Joints) -> Joints:
    """Lower the keyframed pelvis where a straight leg would otherwise lift a planted foot."""
    centre = _get_position(channels, "pelvis")
    right = Basis.from_azimuth(channels["pelvis.azimuth_deg"]).right
    max_reach_m = MAX_EXTENSION_RATIO * (THIGH_LENGTH_M + SHANK_LENGTH_M)
    hips = {}
    drop_m = np.zeros(len(centre))
    for side, sign in RIGHTWARD_SIGN_BY_SIDE.items():
        hips[f"{side}_hip"] = centre + sign * HIP_WIDTH_M / 2 * right
        x_m, y_m, z_m = (hips[f"{side}_hip"] - feet[f"{side}_ankle"]).T
        excess_m = y_m - np.sqrt(np.maximum(max_reach_m**2 - x_m**2 - z_m**2, 0.0))
        load = np.interp(channels[f"{side}_foot.y_m"], [0.0, FOOT_UNLOADING_HEIGHT_M], [1.0, 0.0])
        drop_m = np.maximum(drop_m, load * np.minimum(excess_m, MAX_PELVIS_DROP_M))
    return {name: hip - scale_vectors(UP, drop_m) for name, hip in hips.items()}


def _solve_leg(channels: Channels, side: str, joints: Joints) -> Joints:
    hip, target = joints[f"{side}_hip"], joints[f"{side}_ankle"]
    knee_azimuth_deg = (channels["pelvis.azimuth_deg"] + channels[f"{side}_foot.azimuth_deg"]) / 2
    bend_direction = np.cross(Basis.from_azimuth(knee_azimuth_deg).right, target - hip)
    knee, ankle = solve_two_bone_chain(
        hip, target, bend_direction, (THIGH_LENGTH_M, SHANK_LENGTH_M)
    )
    foot_names = [f"{side}_{part}" for part in ("ankle", "heel", "toe")]
    return {f"{side}_knee": knee} | {name: joints[name] + ankle - target for name in foot_names}


def _solve_arm(channels: Channels, side: str, neck: FloatArray, chest: Basis) -> Joints:
    """The hand's keyframes are spherical coordinates about the neck, in the chest's basis."""
    outward = RIGHTWARD_SIGN_BY_SIDE[side] * chest.right
    shoulder = neck + SHOULDER_WIDTH_M / 2 * outward
    heading = rotate_toward(chest.forward, -chest.right, channels[f"{side}_hand.azimuth_deg"])
    elevation_deg = channels[f"{side}_hand.elevation_deg"]
    direction = rotate_toward(heading, chest.up, elevation_deg)
    target = neck + scale_vectors(direction, channels[f"{side}_hand.distance_m"])
    # The elbow points behind a hanging hand and ahead of a raised one.
    forward_bias = 0.5 * np.sin(np.radians(elevation_deg))
    bend_direction = rotate_toward(outward, chest.up, channels[f"{side}_hand.elbow_lift_deg"])
    elbow, wrist = solve_two_bone_chain(
        shoulder,
        target,
        bend_direction + chest.compute_offset(forward=forward_bias),
        (UPPER_ARM_LENGTH_M, FOREARM_LENGTH_M),
    )
    return {f"{side}_shoulder": shoulder, f"{side}_elbow": elbow, f"{side}_wrist": wrist}


def _solve_head(channels: Channels, neck: FloatArray, chest: Basis) -> Joints:
    """The head stays more upright than the trunk."""
    up = normalise_vectors(chest.up + 0.6 * UP)
    gaze = rotate_toward(chest.forward, -chest.right, channels["trunk.head_turn_deg"])
    head = Basis(compute_perpendicular(gaze, up), up)
    centre = neck + 0.1 * chest.up + head.compute_offset(forward=0.015, up=0.11)
    return {
        "nose": centre + head.compute_offset(forward=0.11, up=-0.015),
        "left_ear": centre + head.compute_offset(right=-0.08),
        "right_ear": centre + head.compute_offset(right=0.08),
    }
