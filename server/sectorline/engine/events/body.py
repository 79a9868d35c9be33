"""The thrower's posture over time. Each quantity is relative to the body, so a pan cancels out."""

import math

import numpy as np

from sectorline.engine.events.signal import PERCENT, Signal
from sectorline.engine.motion.geometry import compute_joint_angle_deg, compute_length
from sectorline.engine.pose.sequence import FloatArray, Landmark
from sectorline.engine.recognition.recognised_throw import RecognisedThrow

Point = tuple[Landmark, ...]
"""One landmark, or the midpoint of several."""

SHOULDERS = (Landmark.LEFT_SHOULDER, Landmark.RIGHT_SHOULDER)
WRISTS = (Landmark.LEFT_WRIST, Landmark.RIGHT_WRIST)
HIPS = (Landmark.LEFT_HIP, Landmark.RIGHT_HIP)
ANKLES = (Landmark.LEFT_ANKLE, Landmark.RIGHT_ANKLE)
TOES = (Landmark.LEFT_TOE, Landmark.RIGHT_TOE)
RIGHT_SHOULDER = (Landmark.RIGHT_SHOULDER,)
RIGHT_ELBOW = (Landmark.RIGHT_ELBOW,)
RIGHT_WRIST = (Landmark.RIGHT_WRIST,)
LEFT_ANKLE = (Landmark.LEFT_ANKLE,)
RIGHT_ANKLE = (Landmark.RIGHT_ANKLE,)

LEFT_ARM = (Landmark.LEFT_SHOULDER, Landmark.LEFT_ELBOW, Landmark.LEFT_WRIST)
RIGHT_ARM = (Landmark.RIGHT_SHOULDER, Landmark.RIGHT_ELBOW, Landmark.RIGHT_WRIST)
LEFT_LEG = (Landmark.LEFT_HIP, Landmark.LEFT_KNEE, Landmark.LEFT_ANKLE)
RIGHT_LEG = (Landmark.RIGHT_HIP, Landmark.RIGHT_KNEE, Landmark.RIGHT_ANKLE)

UPPER_ARM_SHARE = 0.52
MIN_STANCE_LEGS = 0.35
"""A stance that looks narrower than this is too short a ruler for a position between the feet."""
WORLD_LEG_LENGTH_M = 0.8
"""The pose model gives every body about this leg length in its world coordinates."""


class Body:
    def __init__(self, throw: RecognisedThrow) -> None:
        self.throw = throw
        self.motion = throw.motion
        self.scale = throw.motion.scale

    def create_signal(self, values: FloatArray, landmarks: tuple[Landmark, ...]) -> Signal:
        return Signal(self.motion, values, landmarks)

    def compute_offset_px(self, origin: Point, point: Point) -> FloatArray:
        return self.motion.get_point_px(*point) - self.motion.get_point_px(*origin)

    def compute_offset_legs(self, origin: Point, point: Point) -> FloatArray:
        """Return the image offset of point from origin, in leg lengths."""
        return self.compute_offset_px(origin, point) / self.scale.leg_length_px[:, None]

    def compute_lead_legs(self, origin: Point, point: Point) -> FloatArray:
        """Return how far point is towards the sector from origin, in the image of a side view."""
        return self.throw.forward_sign * self.compute_offset_legs(origin, point)[:, 0]

    def compute_world_offset_m(self, origin: Point, point: Point) -> FloatArray:
        world_xyz_m = self.motion.world_xyz_m
        return np.asarray(world_xyz_m[:, point].mean(axis=1) - world_xyz_m[:, origin].mean(axis=1))

    def estimate_lead_legs(self, origin: Point, point: Point) -> FloatArray:
        """Return the lead in any view. It uses the model's depth: fit for timing, not for size."""
        yaw_rad = math.radians(self.throw.throw_yaw_deg)
        image_legs = self.compute_offset_legs(origin, point)[:, 0]
        depth_legs = self.compute_world_offset_m(origin, point)[:, 2] / WORLD_LEG_LENGTH_M
        return image_legs * math.sin(yaw_rad) + depth_legs * math.cos(yaw_rad)

    def trace_hip_height(self, *legs: tuple[Landmark, ...]) -> Signal:
        """Trace the height of the hips above the lowest ankle of legs, in percent of a leg."""
        heights = [self.compute_offset_legs(leg[-1:], HIPS)[:, 1] for leg in legs]
        landmarks = tuple(landmark for leg in legs for landmark in leg)
        return self.create_signal(PERCENT * np.max(heights, axis=0), landmarks)

    def trace_trunk_lean(self, direction_sign: float) -> Signal:
        """Trace the trunk's angle from vertical, positive towards direction_sign on the x axis."""
        x_px, y_px = self.compute_offset_px(HIPS, SHOULDERS).T
        lean_deg = np.degrees(np.arctan2(direction_sign * x_px, y_px))
        return self.create_signal(lean_deg, SHOULDERS + HIPS)

    def trace_joint_angle(self, limb: tuple[Landmark, Landmark, Landmark]) -> Signal:
        points_px = (self.motion.get_point_px(landmark) for landmark in limb)
        return self.create_signal(compute_joint_angle_deg(*points_px), limb)

    def trace_lift_angle(self, origin: Point, point: Point, length_px: FloatArray) -> Signal:
        """Trace a segment's angle from hanging down.

        It follows from the segment's height and its true length_px, so it holds in every view.
        """
        offset_px = self.compute_offset_px(origin, point)
        cosines = -offset_px[:, 1] / np.maximum(length_px, compute_length(offset_px))
        return self.create_signal(np.degrees(np.arccos(cosines)), origin + point)

    def trace_arm_lift(self) -> Signal:
        return self.trace_lift_angle(RIGHT_SHOULDER, RIGHT_WRIST, self.scale.arm_length_px)

    def trace_upper_arm_lift(self) -> Signal:
        upper_arm_length_px = UPPER_ARM_SHARE * self.scale.arm_length_px
        return self.trace_lift_angle(RIGHT_SHOULDER, RIGHT_ELBOW, upper_arm_length_px)
