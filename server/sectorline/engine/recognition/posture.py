"""The thrower's posture in each sample, in the terms and units of the templates."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import NamedTuple

import numpy as np

from sectorline.engine.enums import Handedness
from sectorline.engine.motion.body_scale import estimate_body_scale
from sectorline.engine.motion.chest_yaw import measure_shoulder_yaw_rad
from sectorline.engine.motion.geometry import compute_length
from sectorline.engine.motion.landmark_groups import ANKLES, HIPS, SHOULDERS
from sectorline.engine.motion.mirroring import convert_to_right_handed
from sectorline.engine.pose.sequence import (
    LANDMARK_COUNT,
    OPPOSITE_INDICES,
    FloatArray,
    Landmark,
    PoseSequence,
)

LEG_LENGTH_TORSOS = 1.7
TRUNK_LENGTH_TORSOS = 1.04
"""BodyScale's lengths in a template's unit. They are upper quantiles, so a little too long."""
UNRELIABLE_CONFIDENCE = 0.1
RELIABLE_CONFIDENCE = 0.7
MAX_RELIABILITY = 0.93
"""Reliability rises linearly between the two confidences. Even a confident joint can be wrong."""


class BodyPart(StrEnum):
    TRUNK = auto()
    RIGHT_ELBOW = auto()
    RIGHT_WRIST = auto()
    LEFT_WRIST = auto()
    LEFT_ANKLE = auto()
    RIGHT_ANKLE = auto()


ARM_PARTS = (BodyPart.RIGHT_ELBOW, BodyPart.RIGHT_WRIST, BodyPart.LEFT_WRIST)
LEG_PARTS = (BodyPart.LEFT_ANKLE, BodyPart.RIGHT_ANKLE)


class PartTrack(NamedTuple):
    """Each array has shape (samples,). x is right and y is up in the image."""

    x: FloatArray
    y: FloatArray
    reliability: FloatArray
    """The probability that the model put the part where it really is."""


@dataclass(frozen=True)
class Posture:
    """Unfiltered, since filtering needs the playback speed, which the match gives."""

    handedness: Handedness
    """The hand that is assumed to throw. The tracks are mirrored for a left-hander."""
    times_sec: FloatArray
    chest_yaw_rad: FloatArray
    ankle_gap_m: FloatArray
    parts: dict[BodyPart, PartTrack]
    swapped_parts: dict[BodyPart, PartTrack]
    """Where each part is if the model exchanged left and right."""


def measure_posture(poses: PoseSequence, handedness: Handedness) -> Posture:
    poses = convert_to_right_handed(poses, handedness)
    scale = estimate_body_scale(poses, poses.times_sec)
    leg_unit_px = scale.leg_length_px / LEG_LENGTH_TORSOS
    trunk_unit_px = scale.torso_length_px / TRUNK_LENGTH_TORSOS
    arm_unit_px = (leg_unit_px + trunk_unit_px) / 2

    def measure_parts(landmark_order: list[int]) -> dict[BodyPart, PartTrack]:
        xy_px, confidence = poses.xy_px[:, landmark_order], poses.confidence[:, landmark_order]

        def measure_part(
            point: list[Landmark], origin: list[Landmark], unit_px: FloatArray
        ) -> PartTrack:
            x_px, y_px = (xy_px[:, point].mean(axis=1) - xy_px[:, origin].mean(axis=1)).T
            reliability = np.interp(
                confidence[:, point].mean(axis=1),
                (UNRELIABLE_CONFIDENCE, RELIABLE_CONFIDENCE),
                (0, MAX_RELIABILITY),
            )
            return PartTrack(x_px / unit_px, -y_px / unit_px, reliability)

        parts = {BodyPart.TRUNK: measure_part(SHOULDERS, HIPS, trunk_unit_px)}
        for part in ARM_PARTS:
            parts[part] = measure_part([Landmark[part.name]], SHOULDERS, arm_unit_px)
        for part in LEG_PARTS:
            parts[part] = measure_part([Landmark[part.name]], HIPS, leg_unit_px)
        return parts

    return Posture(
        handedness,
        poses.times_sec,
        chest_yaw_rad=measure_shoulder_yaw_rad(poses),
        ankle_gap_m=compute_length(np.diff(poses.world_xyz_m[:, ANKLES], axis=1)[:, 0]),
        parts=measure_parts(list(range(LANDMARK_COUNT))),
        swapped_parts=measure_parts(list(OPPOSITE_INDICES)),
    )
