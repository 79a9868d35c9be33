"""A perspective camera, and its position for a motion."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
from scipy.ndimage import gaussian_filter1d

from evaluation.synthetic.geometry import UP, compute_direction, normalise_vectors
from evaluation.synthetic.motion import BodyMotion, Technique, compute_hip_centres
from sectorline.engine.enums import CameraView, Handedness
from sectorline.engine.pose.sequence import FloatArray

AZIMUTH_DEG_BY_VIEW = {CameraView.SIDE: 90.0, CameraView.OBLIQUE: 45.0, CameraView.REAR: 0.0}

CAMERA_HEIGHT_M = 1.3
TARGET_HEIGHT_M = 1.05
CIRCLE_DISTANCE_M = 7.0
RUNWAY_DISTANCE_M = 15.0
DELIVERY_X_M = -4.0
VISIBLE_HEIGHT_M = 3.0
"""The height of the frame at the distance of the target."""
PAN_SMOOTHING_SEC = 0.25

Point = tuple[float, float, float]


@dataclass(frozen=True)
class CameraSetup:
    azimuth_deg: float = AZIMUTH_DEG_BY_VIEW[CameraView.SIDE]
    """0 is behind the athlete and 90 is on the throwing-arm side, for either hand."""
    width_px: int = 1280
    height_px: int = 720
    frame_rate: float = 30.0


@dataclass(frozen=True)
class Camera:
    position_m: Point
    target_m: Point
    focal_length_px: float
    width_px: int
    height_px: int

    @cached_property
    def rotation(self) -> FloatArray:
        """The rows are the camera's right, down and forward axes in field coordinates."""
        forward = normalise_vectors(np.subtract(self.target_m, self.position_m))
        right = normalise_vectors(np.cross(forward, UP))
        return np.stack([right, np.cross(forward, right), forward])

    def transform_points(self, points_m: FloatArray) -> FloatArray:
        """Convert field coordinates to camera coordinates."""
        return np.asarray((points_m - self.position_m) @ self.rotation.T)

    def project_points(self, camera_points_m: FloatArray) -> FloatArray:
        """Convert camera coordinates to pixels."""
        centre_px = np.array([self.width_px, self.height_px]) / 2
        depths_m = camera_points_m[..., 2:]
        return np.asarray(centre_px + self.focal_length_px * camera_points_m[..., :2] / depths_m)


def create_cameras(frames: BodyMotion, setup: CameraSetup) -> list[Camera]:
    """Return the camera of each sample: fixed at a circle, and panning beside a runway."""
    is_left_handed = frames.handedness is Handedness.LEFT
    direction = compute_direction(-setup.azimuth_deg if is_left_handed else setup.azimuth_deg)
    if frames.technique is Technique.JAVELIN:
        hip_x_m = compute_hip_centres(frames.landmarks_m)[:, 0]
        target_x_m = gaussian_filter1d(
            hip_x_m, PAN_SMOOTHING_SEC * setup.frame_rate, mode="nearest"
        )
        # A camera toward the rear stands further back, so that it is behind the whole run-up.
        distance_m = RUNWAY_DISTANCE_M + direction[0] ** 2 * (DELIVERY_X_M - hip_x_m.min())
        x_m, _, z_m = distance_m * direction + np.array([DELIVERY_X_M, 0.0, 0.0])
    else:
        target_x_m = np.zeros(len(frames.times_sec))
        x_m, _, z_m = CIRCLE_DISTANCE_M * direction
    nearest_distance_m = np.hypot(target_x_m - x_m, z_m).min()
    return [
        Camera(
            position_m=(x_m, CAMERA_HEIGHT_M, z_m),
            target_m=(frame_target_x_m, TARGET_HEIGHT_M, 0.0),
            focal_length_px=setup.height_px * nearest_distance_m / VISIBLE_HEIGHT_M,
            width_px=setup.width_px,
            height_px=setup.height_px,
        )
        for frame_target_x_m in target_x_m
    ]
