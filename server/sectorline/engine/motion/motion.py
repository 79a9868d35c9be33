"""The thrower's cleaned movement: the input of every measurement."""

from dataclasses import dataclass

import numpy as np

from sectorline.engine.pose.sequence import FloatArray, Landmark

SAMPLE_RATE_HZ = 60.0
"""Samples for each second of clip time, whatever the clip's frame rate."""


@dataclass(frozen=True)
class BodyScale:
    """Unforeshortened segment lengths. Each has shape (samples,), as the athlete may recede."""

    leg_length_px: FloatArray
    """Thigh plus shank."""
    torso_length_px: FloatArray
    """From the middle of the hips to the middle of the shoulders."""
    arm_length_px: FloatArray
    """Upper arm plus forearm."""


@dataclass(frozen=True)
class Motion:
    """Evenly sampled, filtered landmarks of a right-handed thrower.

    A left-hander is mirrored and relabelled, so the right arm always throws and the body always
    turns anticlockwise from above. A landmark that was not seen is NaN.
    """

    times_sec: FloatArray
    """Shape (samples,): clip time, at SAMPLE_RATE_HZ."""
    xy_px: FloatArray
    """Shape (samples, LANDMARK_COUNT, 2): x right, y up. A panning camera is not compensated."""
    world_xyz_m: FloatArray
    """Shape (samples, LANDMARK_COUNT, 3), from the hips: x right, y up, z towards the camera."""
    confidence: FloatArray
    """Shape (samples, LANDMARK_COUNT), from 0 to 1. It is 0 where xy_px is NaN."""
    chest_yaw_deg: FloatArray
    """Shape (samples,), unwrapped: 0 faces the camera, 90 image right, 180 away, 270 image left."""
    pan_px: FloatArray
    """Shape (samples,). Added to an x of xy_px, it gives the position in a fixed view."""
    is_pan_known: bool
    scale: BodyScale
    playback_speed: float
    """Estimated real seconds for each second of clip time: 1 in real time, 0.1 at a tenth."""

    def get_point_px(self, *landmarks: Landmark) -> FloatArray:
        """Return one landmark's path, or the midpoint of several, with shape (samples, 2)."""
        return np.asarray(self.xy_px[:, list(landmarks)].mean(axis=1))

    def get_sample_index(self, time_sec: float) -> int:
        """Return the index of the sample nearest to time_sec."""
        return int(np.abs(self.times_sec - time_sec).argmin())

    def count_samples(self, real_duration_sec: float) -> int:
        """Return how many samples span real_duration_sec of the athlete's time."""
        return round(real_duration_sec * SAMPLE_RATE_HZ / self.playback_speed)
