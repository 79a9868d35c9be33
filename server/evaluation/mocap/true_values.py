"""The true value of each check of the rotational put.

Each is computed in 3D at the true key moments, with none of the engine's code.
"""

from dataclasses import dataclass

import numpy as np

from evaluation.synthetic.geometry import UP, normalise_vectors
from evaluation.synthetic.motion import BodyMotion
from sectorline.engine.pose.sequence import FloatArray, Landmark

TOWARD_SECTOR = np.array([1.0, 0.0, 0.0])
RIGHTWARD = np.array([0.0, 0.0, 1.0])
SAMPLES_PER_INTERVAL = 50
WIND_UP_SEC = 1.0
ARM_STRIKE_SEC = 0.11
RECOVERY_SEC = 0.6


@dataclass(frozen=True)
class Interval:
    """The poses between two times."""

    landmarks_m: FloatArray

    def get_point(self, name: str) -> FloatArray:
        """A name with no side, such as "hip", gives the midpoint of the pair."""
        indices = [landmark for landmark in Landmark if landmark.name.endswith(name.upper())]
        return np.asarray(self.landmarks_m[:, indices].mean(axis=1))

    def compute_offset(self, origin: str, point: str) -> FloatArray:
        return self.get_point(point) - self.get_point(origin)

    def compute_knee_angle_deg(self, side: str) -> FloatArray:
        return _compute_angle_deg(
            self.compute_offset(f"{side}_knee", f"{side}_hip"),
            self.compute_offset(f"{side}_knee", f"{side}_ankle"),
        )


def compute_true_values(motion: BodyMotion) -> dict[str, float]:
    """Return values by fix key, in the catalogue's units."""
    return _compute_true_angles_deg(motion) | _compute_true_percentages(motion)


def _compute_true_angles_deg(motion: BodyMotion) -> dict[str, float]:
    moments_sec = motion.key_moments_sec
    toe_off_sec = moments_sec["right_toe_off"]
    start = _cut_interval(motion, toe_off_sec - WIND_UP_SEC, toe_off_sec)
    landing = _cut_interval(motion, moments_sec["right_touchdown"], moments_sec["release"])
    power = _cut_interval(motion, moments_sec["left_touchdown"])
    strike = _cut_interval(motion, moments_sec["release"] - ARM_STRIKE_SEC, moments_sec["release"])
    release = _cut_interval(motion, moments_sec["release"])

    shoulder_x, _, shoulder_z = power.compute_offset("left_shoulder", "right_shoulder")[0]
    upper_arm = strike.compute_offset("right_shoulder", "right_elbow")
    arm = release.compute_offset("right_shoulder", "right_wrist")
    _, trunk_y, trunk_z = release.compute_offset("hip", "shoulder")[0]
    return {
        "shot.rotational_upright_start": start.compute_knee_angle_deg("left").min(),
        "shot.upright_power_position": landing.compute_knee_angle_deg("right").min(),
        "shot.early_shoulder_rotation": np.degrees(np.arctan2(-shoulder_x, shoulder_z)) % 360,
        "shot.low_elbow": _compute_angle_deg(upper_arm, -UP)[0],
        "shot.bent_block_leg": strike.compute_knee_angle_deg("left").max(),
        "shot.release_direction": 90 - _compute_angle_deg(arm, UP)[0],
        "shot.side_lean": np.degrees(np.arctan2(-trunk_z, trunk_y)),
    }


def _compute_true_percentages(motion: BodyMotion) -> dict[str, float]:
    moments_sec = motion.key_moments_sec
    toe_off_sec, release_sec = moments_sec["right_toe_off"], moments_sec["release"]
    start = _cut_interval(motion, toe_off_sec - WIND_UP_SEC, toe_off_sec)
    drive = _cut_interval(motion, toe_off_sec, moments_sec["right_touchdown"])
    power = _cut_interval(motion, moments_sec["left_touchdown"])
    recovery = _cut_interval(motion, release_sec, release_sec + RECOVERY_SEC)

    sweep_x_m, _, sweep_z_m = drive.compute_offset("left_ankle", "right_ankle").T
    shoulder_lead_m = (power.compute_offset("right_ankle", "shoulder") @ TOWARD_SECTOR)[0]
    drifts_m = _compute_hip_offsets(recovery, "ankle") @ RIGHTWARD
    lengths_m = {
        # The mean of the reach to the back and to the side.
        "shot.rotational_narrow_sweep": (sweep_z_m.max() - sweep_x_m.min()) / 2,
        "shot.rotational_short_drive": sweep_x_m.max(),
        "shot.early_weight_transfer": shoulder_lead_m,
        "shot.forward_imbalance": _compute_hip_offsets(recovery, "toe")[..., 0].min(axis=0).max(),
        "shot.lateral_imbalance": max(drifts_m.min(axis=0).max(), -drifts_m.max(axis=0).min(), 0),
    }
    leg_length_m = sum(
        np.median(np.linalg.norm(start.compute_offset("left_knee", end), axis=-1))
        for end in ("left_hip", "left_ankle")
    )
    right_z_m, left_z_m = (start.get_point(toe)[0, 2] for toe in ("right_toe", "left_toe"))
    shift_m = start.get_point("hip")[:, 2].max() - right_z_m
    return {key: 100 * length_m / leg_length_m for key, length_m in lengths_m.items()} | {
        "shot.rotational_incomplete_weight_shift": 100 * shift_m / (left_z_m - right_z_m),
    }


def _cut_interval(motion: BodyMotion, *limits_sec: float) -> Interval:
    times_sec = np.linspace(limits_sec[0], limits_sec[-1], SAMPLES_PER_INTERVAL)
    return Interval(motion.sample_at(times_sec.clip(0, motion.duration_sec)).landmarks_m)


def _compute_hip_offsets(interval: Interval, part: str) -> FloatArray:
    """Return the offsets of the hips from the left and the right part, stacked."""
    return np.stack(
        [interval.compute_offset(f"{side}_{part}", "hip") for side in ("left", "right")]
    )


def _compute_angle_deg(first: FloatArray, second: FloatArray) -> FloatArray:
    cosines = (normalise_vectors(first) * normalise_vectors(second)).sum(axis=-1)
    return np.asarray(np.degrees(np.arccos(cosines)))
