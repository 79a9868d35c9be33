"""The thrower's posture over time. No offset, lead or angle depends on the camera's pan."""

import math
from dataclasses import replace

import numpy as np
from numpy.typing import NDArray

from sectorline.engine.enums import CameraView
from sectorline.engine.events.observation import UnmeasurableError, UnmeasuredReason
from sectorline.engine.events.orbit import FULL_TURN_DEG, QUARTER_TURN_DEG
from sectorline.engine.events.signal import Signal
from sectorline.engine.motion.geometry import compute_joint_angle_deg, compute_length
from sectorline.engine.pose.sequence import FloatArray, Landmark
from sectorline.engine.recognition.recognised_throw import RecognisedThrow

Point = tuple[Landmark, ...]
"""One landmark, or the midpoint of several."""
Limb = tuple[Landmark, Landmark, Landmark]

SHOULDERS = (Landmark.LEFT_SHOULDER, Landmark.RIGHT_SHOULDER)
WRISTS = (Landmark.LEFT_WRIST, Landmark.RIGHT_WRIST)
HIPS = (Landmark.LEFT_HIP, Landmark.RIGHT_HIP)
KNEES = (Landmark.LEFT_KNEE, Landmark.RIGHT_KNEE)
ANKLES = (Landmark.LEFT_ANKLE, Landmark.RIGHT_ANKLE)
TOES = (Landmark.LEFT_TOE, Landmark.RIGHT_TOE)
RIGHT_SHOULDER = (Landmark.RIGHT_SHOULDER,)
RIGHT_WRIST = (Landmark.RIGHT_WRIST,)
LEFT_ANKLE = (Landmark.LEFT_ANKLE,)
RIGHT_ANKLE = (Landmark.RIGHT_ANKLE,)
LEFT_TOE = (Landmark.LEFT_TOE,)
RIGHT_TOE = (Landmark.RIGHT_TOE,)
LEFT_FOOT = LEFT_ANKLE + LEFT_TOE
RIGHT_FOOT = RIGHT_ANKLE + RIGHT_TOE

LEFT_ARM = (Landmark.LEFT_SHOULDER, Landmark.LEFT_ELBOW, Landmark.LEFT_WRIST)
RIGHT_ARM = (Landmark.RIGHT_SHOULDER, Landmark.RIGHT_ELBOW, Landmark.RIGHT_WRIST)
LEFT_LEG = (Landmark.LEFT_HIP, Landmark.LEFT_KNEE, Landmark.LEFT_ANKLE)
RIGHT_LEG = (Landmark.RIGHT_HIP, Landmark.RIGHT_KNEE, Landmark.RIGHT_ANKLE)
LEGS = (LEFT_LEG, RIGHT_LEG)

RELEASE_UNCERTAINTY_SEC = 0.06
UPPER_ARM_SHARE = 0.52
MIN_PROJECTED_SHARE = 0.6
MIN_PROFILE_ARM_LEGS = 0.54
MIN_ARM_CONFIDENCE = 0.3
"""A wrist with a lower heatmap confidence is hidden, and its position is a guess."""
WORLD_LEG_LENGTH_M = 0.8
"""The pose model gives every body about this leg length in its world coordinates."""


class Body:
    def __init__(self, throw: RecognisedThrow) -> None:
        self.throw = throw
        self.motion = throw.motion
        self.scale = throw.motion.scale

    def create_signal(self, values: FloatArray, landmarks: tuple[Landmark, ...]) -> Signal:
        return Signal(self.motion, values, landmarks)

    def get_release_range(self) -> tuple[int, int]:
        """Return the samples that may hold the release, whose estimate is a frame or two out."""
        radius = self.motion.count_samples(RELEASE_UNCERTAINTY_SEC)
        return self.throw.release_index - radius, self.throw.release_index + radius

    def locate_point_px(self, point: Point) -> FloatArray:
        """Return the mean of the landmarks that were seen. In profile, one hides its pair."""
        positions_px = np.ma.masked_invalid(self.motion.xy_px[:, point])
        return np.asarray(positions_px.mean(axis=1).filled(np.nan))

    def compute_offset_px(self, origin: Point, point: Point) -> FloatArray:
        return self.locate_point_px(point) - self.locate_point_px(origin)

    def compute_offset_legs(self, origin: Point, point: Point) -> FloatArray:
        """Return the image offset of point from origin, in leg lengths."""
        return self.compute_offset_px(origin, point) / self.scale.leg_length_px[:, None]

    def convert_to_lead(self, x: FloatArray, rightward: FloatArray | float = 0.0) -> FloatArray:
        """Return the length towards the sector of an offset that spans x in the image.

        A camera that is not square to the throw sees only a share of that length, plus a share of
        the offset to the thrower's right. rightward is that offset's usual size, in the unit of x.
        """
        yaw_rad = math.radians(self.throw.throw_yaw_deg)
        visible_share = max(abs(math.sin(yaw_rad)), MIN_PROJECTED_SHARE)
        return self.throw.forward_sign * (x + rightward * math.cos(yaw_rad)) / visible_share

    def compute_lead_legs(
        self, origin: Point, point: Point, rightward_legs: float = 0.0
    ) -> FloatArray:
        """Return how far point is towards the sector from origin. It is invalid in a rear view."""
        return self.convert_to_lead(self.compute_offset_legs(origin, point)[:, 0], rightward_legs)

    def compute_ground_lead_legs(self, point: Point) -> FloatArray:
        """Return the lead of point from an arbitrary origin on the ground, without the pan."""
        if not self.motion.is_pan_known:
            raise UnmeasurableError(UnmeasuredReason.UNKNOWN_PAN)
        lead_px = self.convert_to_lead(self.locate_point_px(point)[:, 0] + self.motion.pan_px)
        return np.asarray(lead_px / self.scale.leg_length_px[self.throw.release_index])

    def compute_world_offset_m(self, origin: Point, point: Point) -> FloatArray:
        world_xyz_m = self.motion.world_xyz_m
        return np.asarray(world_xyz_m[:, point].mean(axis=1) - world_xyz_m[:, origin].mean(axis=1))

    def estimate_lead_legs(self, origin: Point, point: Point) -> FloatArray:
        """Return the lead in any view. From behind it is the model's depth, fit only for timing."""
        if self.throw.camera_view is CameraView.REAR:
            return -self.compute_world_offset_m(origin, point)[:, 2] / WORLD_LEG_LENGTH_M
        return self.compute_lead_legs(origin, point)

    def compute_chest_turn_deg(self, index: int) -> FloatArray:
        """Return how far the chest faces to the right of the sector, wrapped as at index."""
        turn_deg = self.throw.throw_yaw_deg - self.motion.chest_yaw_deg
        full_turn_count = (turn_deg[index] + QUARTER_TURN_DEG) // FULL_TURN_DEG
        return np.asarray(turn_deg - FULL_TURN_DEG * full_turn_count)

    def trace_side_lean(self) -> Signal:
        """Trace the trunk's lean to the left of the image."""
        x_px, y_px = self.compute_offset_px(HIPS, SHOULDERS).T
        return self.create_signal(np.degrees(np.arctan2(-x_px, y_px)), SHOULDERS + HIPS)

    def trace_forward_lean(self, side_lean_deg: float = 0.0) -> Signal:
        """Trace the trunk's lean towards the sector. side_lean_deg is its usual lean leftwards."""
        x_px, y_px = self.compute_offset_px(HIPS, SHOULDERS).T
        lead_px = self.convert_to_lead(x_px, -y_px * math.tan(math.radians(side_lean_deg)))
        return self.create_signal(np.degrees(np.arctan2(lead_px, y_px)), SHOULDERS + HIPS)

    def trace_backward_lean(self) -> Signal:
        signal = self.trace_forward_lean()
        return replace(signal, values=-signal.values)

    def is_in_image_plane(
        self, limb: Limb, min_share: float = MIN_PROJECTED_SHARE
    ) -> NDArray[np.bool_]:
        """Return where each segment of limb projects to at least min_share of its length."""
        points_px = self.motion.xy_px[:, limb]
        is_leg = limb in LEGS
        half_length_px = (self.scale.leg_length_px if is_leg else self.scale.arm_length_px) / 2
        shorter_segment_px = compute_length(np.diff(points_px, axis=1)).min(axis=1)
        return np.asarray(shorter_segment_px >= min_share * half_length_px)

    def trace_joint_angle(self, limb: Limb, min_share: float = MIN_PROJECTED_SHARE) -> Signal:
        """Trace the angle of a knee or an elbow, except where a segment points at the camera."""
        angle_deg = compute_joint_angle_deg(*self.motion.xy_px[:, limb].swapaxes(0, 1))
        signal = self.create_signal(angle_deg, limb)
        return signal.select_samples(self.is_in_image_plane(limb, min_share))

    def trace_lift_angle(self, origin: Point, point: Point, length_px: FloatArray) -> Signal:
        """Trace a segment's angle from hanging down.

        It follows from the segment's height and its true length_px, so it holds in every view.
        """
        offset_px = self.compute_offset_px(origin, point)
        cosines = -offset_px[:, 1] / np.maximum(length_px, compute_length(offset_px))
        return self.create_signal(np.degrees(np.arccos(cosines)), origin + point)

    def trace_arm_lift(self) -> Signal:
        signal = self.trace_lift_angle(RIGHT_SHOULDER, RIGHT_WRIST, self.scale.arm_length_px)
        return signal.select_confident_samples(MIN_ARM_CONFIDENCE)

    def trace_upper_arm_lift(self, arm: Limb) -> Signal:
        shoulder, elbow, _ = arm
        upper_arm_length_px = UPPER_ARM_SHARE * self.scale.arm_length_px
        signal = self.trace_lift_angle((shoulder,), (elbow,), upper_arm_length_px)
        return signal.select_confident_samples(MIN_ARM_CONFIDENCE)

    def compute_limb_length_legs(self, limb: Limb) -> FloatArray:
        length_px = compute_length(np.diff(self.motion.xy_px[:, limb], axis=1)).sum(axis=1)
        return np.asarray(length_px / self.scale.leg_length_px)

    def is_arm_in_profile(self, arm: Limb) -> NDArray[np.bool_]:
        """It is false too where the pose model lost a blurred arm and drew it too short."""
        return self.compute_limb_length_legs(arm) >= MIN_PROFILE_ARM_LEGS
