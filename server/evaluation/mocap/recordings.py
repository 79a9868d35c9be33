"""Reads a recording of a right-handed rotational put, and finds its key moments in 3D."""

from dataclasses import replace
from pathlib import Path

import numpy as np

from evaluation.synthetic.geometry import UP, Basis, normalise_vectors
from evaluation.synthetic.motion import BodyMotion, Technique
from evaluation.synthetic.skeleton import Joints, stack_landmarks
from sectorline.engine.pose.sequence import FloatArray, Landmark

RELEASE_REACH_RATIO = 0.95
GROUNDED_TOE_HEIGHT_M = 0.06
MAX_TURN_SEC = 1.2
MIN_DELIVERY_SEC = 0.2


def read_recording(csv_path: Path) -> BodyMotion:
    """The columns are time_sec and <landmark>_x, _y and _z, in metres with z up."""
    table = np.genfromtxt(csv_path, delimiter=",", names=True)
    times_sec = table["time_sec"] - table["time_sec"][0]
    names = [landmark.name.lower() for landmark in Landmark]
    joints = {
        name: np.stack([table[f"{name}_{axis}"] for axis in "yzx"], axis=-1) for name in names
    }
    motion = BodyMotion(
        Technique.SHOT_ROTATIONAL,
        times_sec,
        stack_landmarks(joints),
        implement_axes=np.zeros((len(times_sec), 3)),
        key_moments_sec=_find_key_moments_sec(times_sec, joints),
    )
    return _align_with_field(motion)


def _find_key_moments_sec(times_sec: FloatArray, joints: Joints) -> dict[str, float]:
    wrist, shoulder = joints["right_wrist"], joints["right_shoulder"]
    reach_m = np.linalg.norm(wrist - shoulder, axis=-1)[: wrist[:, 1].argmax() + 1]
    release_sec = float(times_sec[np.argmax(reach_m >= RELEASE_REACH_RATIO * reach_m.max())])
    lead_sec = release_sec - times_sec
    is_in_turn = (lead_sec > MIN_DELIVERY_SEC) & (lead_sec < MAX_TURN_SEC)

    moments_sec = {"release": release_sec}
    for side in ("left", "right"):
        toe_heights_m = joints[f"{side}_toe"][:, 1]
        swing_peak_sec = times_sec[(toe_heights_m * is_in_turn).argmax()]
        grounded_sec = times_sec[toe_heights_m < GROUNDED_TOE_HEIGHT_M]
        moments_sec[f"{side}_toe_off"] = grounded_sec[grounded_sec < swing_peak_sec][-1]
        moments_sec[f"{side}_touchdown"] = grounded_sec[grounded_sec > swing_peak_sec][0]
    return moments_sec


def _align_with_field(motion: BodyMotion) -> BodyMotion:
    """Put the x axis on the line from the starting stance to the delivery stance."""
    times_sec = np.array(
        [motion.key_moments_sec[name] for name in ("right_toe_off", "left_touchdown")]
    )
    toes_m = motion.sample_at(times_sec).landmarks_m[:, [Landmark.LEFT_TOE, Landmark.RIGHT_TOE]]
    start_m, delivery_m = toes_m.mean(axis=1) * (1 - UP)
    field = Basis(normalise_vectors(delivery_m - start_m), UP)
    centred_m = motion.landmarks_m - (start_m + delivery_m) / 2
    return replace(motion, landmarks_m=centred_m @ np.stack([field.forward, UP, field.right]).T)
