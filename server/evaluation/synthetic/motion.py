"""A body's movement in three dimensions, with its true key moments."""

from dataclasses import dataclass, replace
from enum import StrEnum, auto

import numpy as np
from scipy.interpolate import make_interp_spline

from sectorline.engine.enums import Handedness, ShotStyle, ThrowEvent
from sectorline.engine.pose.sequence import OPPOSITE_INDICES, FloatArray, Landmark


class Technique(StrEnum):
    DISCUS = auto()
    SHOT_GLIDE = auto()
    SHOT_ROTATIONAL = auto()
    HAMMER = auto()
    JAVELIN = auto()

    @property
    def event(self) -> ThrowEvent:
        return ThrowEvent(self.partition("_")[0])

    @property
    def shot_style(self) -> ShotStyle | None:
        return ShotStyle(self.partition("_")[2]) if self.event is ThrowEvent.SHOT else None


@dataclass(frozen=True)
class BodyMotion:
    technique: Technique
    """It selects the implement and the ground markings, also for a motion with no throw."""
    times_sec: FloatArray
    landmarks_m: FloatArray
    """Shape (samples, LANDMARK_COUNT, 3), in field coordinates."""
    implement_axes: FloatArray
    """Shape (samples, 3): the direction of the hammer's wire or the javelin's tip."""
    key_moments_sec: dict[str, float]
    """Every throw has "release". Empty for a motion with no throw and no implement."""
    handedness: Handedness = Handedness.RIGHT

    @property
    def duration_sec(self) -> float:
        return float(self.times_sec[-1])

    def sample_at(self, times_sec: FloatArray) -> "BodyMotion":
        def interpolate_values(values: FloatArray) -> FloatArray:
            return np.asarray(make_interp_spline(self.times_sec, values, k=1)(times_sec))

        return replace(
            self,
            times_sec=times_sec,
            landmarks_m=interpolate_values(self.landmarks_m),
            implement_axes=interpolate_values(self.implement_axes),
        )

    def sample_frames(self, frame_rate: float) -> "BodyMotion":
        return self.sample_at(np.arange(round(self.duration_sec * frame_rate)) / frame_rate)


def compute_hip_centres(landmarks: FloatArray) -> FloatArray:
    return (landmarks[..., Landmark.LEFT_HIP, :] + landmarks[..., Landmark.RIGHT_HIP, :]) / 2


def convert_to_left_handed(motion: BodyMotion) -> BodyMotion:
    """Reflect a right-handed motion in the throwing axis and swap its left and right labels."""
    reflection = np.array([1.0, 1.0, -1.0])
    return replace(
        motion,
        landmarks_m=motion.landmarks_m[:, OPPOSITE_INDICES] * reflection,
        implement_axes=motion.implement_axes * reflection,
        handedness=Handedness.LEFT,
    )
