"""Reads a recording of a right-handed rotational put, and finds its key moments in 3D."""

from pathlib import Path

import numpy as np
from scipy.ndimage import gaussian_filter1d

from evaluation.synthetic.motion import BodyMotion, Technique
from evaluation.synthetic.skeleton import Joints, stack_landmarks
from sectorline.engine.pose.sequence import FloatArray, Landmark

RELEASE_REACH_RATIO = 0.95
GROUNDED_SPEED_M_PER_SEC = 1.5
SMOOTHING_SAMPLE_COUNT = 2
MAX_TURN_SEC = 1.2
MIN_DELIVERY_SEC = 0.2


def read_recording(csv_path: Path) -> BodyMotion:
    """The columns are time_sec and <landmark>_x, _y and _z: metres, y toward the sector, z up."""
    table = np.genfromtxt(csv_path, delimiter=",", names=True)
    times_sec = table["time_sec"] - table["time_sec"][0]
    names = [landmark.name.lower() for landmark in Landmark]
    joints = {
        name: np.stack([table[f"{name}_{axis}"] for axis in "yzx"], axis=-1) for name in names
    }
    return BodyMotion(
        Technique.SHOT_ROTATIONAL,
        times_sec,
        stack_landmarks(joints),
        implement_axes=np.zeros((len(times_sec), 3)),
        key_moments_sec=_find_key_moments_sec(times_sec, joints),
    )


def _find_key_moments_sec(times_sec: FloatArray, joints: Joints) -> dict[str, float]:
    wrist, shoulder = joints["right_wrist"], joints["right_shoulder"]
    reach_m = np.linalg.norm(wrist - shoulder, axis=-1)[: wrist[:, 1].argmax() + 1]
    release_sec = float(times_sec[np.argmax(reach_m >= RELEASE_REACH_RATIO * reach_m.max())])

    moments_sec = {"release": release_sec}
    for side in ("left", "right"):
        toe_off_sec, touchdown_sec = _find_swing_sec(times_sec, joints[f"{side}_toe"], release_sec)
        moments_sec |= {f"{side}_toe_off": toe_off_sec, f"{side}_touchdown": touchdown_sec}
    return moments_sec


def _find_swing_sec(
    times_sec: FloatArray, toe_m: FloatArray, release_sec: float
) -> tuple[float, float]:
    """Return when the toe leaves the back of the circle, and when it stops moving forward."""
    smooth_toe_m = gaussian_filter1d(toe_m, SMOOTHING_SAMPLE_COUNT, axis=0)
    velocities = np.gradient(smooth_toe_m, times_sec, axis=0)
    speeds, forward_speeds = np.linalg.norm(velocities, axis=-1), velocities[:, 0]
    lead_sec = release_sec - times_sec
    is_in_turn = (lead_sec > MIN_DELIVERY_SEC) & (lead_sec < MAX_TURN_SEC)
    peak_sec = times_sec[(forward_speeds * is_in_turn).argmax()]
    return (
        times_sec[(times_sec < peak_sec) & (speeds < GROUNDED_SPEED_M_PER_SEC)][-1],
        times_sec[(times_sec > peak_sec) & (forward_speeds < GROUNDED_SPEED_M_PER_SEC)][0],
    )
