"""Generated keyframes for walking, alone or before and after a throw."""

import numpy as np

from evaluation.synthetic.geometry import Basis
from evaluation.synthetic.keyframes import Tracks, get_end_sec
from evaluation.synthetic.skeleton import RIGHTWARD_SIGN_BY_SIDE

STEP_DURATION_SEC = 0.55
STEP_LENGTH_M = 0.5
PELVIS_HEIGHT_M = 0.975
MAX_WALK_DURATION_SEC = 3.4
MIN_WALK_DURATION_SEC = 2.2
SWAY_PERIOD_SEC = 1.6

Stance = dict[str, list[float]]
"""One keyframe of each track, without its time."""


def create_stance(x_m: float, azimuth_deg: float, arm_swing_deg: float = 0.0) -> Stance:
    """Return an upright stance on the throwing axis."""
    stance = {
        "pelvis": [x_m, PELVIS_HEIGHT_M, 0.0, azimuth_deg],
        "trunk": [azimuth_deg, 3.0, 0.0, 0.0],
    }
    for side, sign in RIGHTWARD_SIGN_BY_SIDE.items():
        toe = Basis.from_azimuth(azimuth_deg).compute_offset(forward=0.14, right=0.1 * sign)
        stance[f"{side}_foot"] = [x_m + toe[0], 0.0, toe[2], azimuth_deg, 0.0]
        stance[f"{side}_hand"] = [-78.0 * sign + arm_swing_deg, -62.0, 0.62, -70.0]
    return stance


def create_walk_tracks(start: Stance, end: Stance, heading_deg: float, step_count: int) -> Tracks:
    """Return keyframes from time 0 that walk along the x axis from start to end."""
    tracks = {name: [[0.0, *start[name]]] for name in start.keys() & end.keys()}
    step_x_m = np.linspace(start["pelvis"][0], end["pelvis"][0], step_count)
    for step_index in range(1, step_count + 1):
        side, arm_swing_deg = ("left", 35.0) if step_index % 2 else ("right", -35.0)
        touchdown_sec = step_index * STEP_DURATION_SEC
        x_m = step_x_m[min(step_index, step_count - 1)]
        is_closing_step = step_index >= step_count - 1
        stance = end if is_closing_step else create_stance(x_m, heading_deg, arm_swing_deg)

        foot_keyframes = tracks[f"{side}_foot"]
        lift_off, touchdown = foot_keyframes[-1][1:], stance[f"{side}_foot"]
        swing = np.mean([lift_off, touchdown], axis=0) + np.array([0.0, 0.05, 0.0, 0.0, 20.0])
        foot_keyframes += [
            [touchdown_sec - 0.8 * STEP_DURATION_SEC, *lift_off[:-1], 35.0],
            [touchdown_sec - 0.4 * STEP_DURATION_SEC, *swing],
            [touchdown_sec, *touchdown],
        ]
        pelvis_x_m = (step_x_m[step_index - 1] + x_m) / 2
        tracks["pelvis"].append([touchdown_sec, pelvis_x_m, *stance["pelvis"][1:]])
        for name in ("trunk", "left_hand", "right_hand"):
            tracks[name].append([touchdown_sec, *stance[name]])
    return tracks


def add_walk_in_and_out(throw: Tracks, before_sec: float, after_sec: float) -> Tracks:
    """Extend throw back to time -before_sec and forward by after_sec.

    The athlete walks in from behind, waits, throws and walks back. An interval shorter than
    MIN_WALK_DURATION_SEC is spent waiting.
    """
    tracks = {name: list(keyframes) for name, keyframes in throw.items()}
    first = {name: keyframes[0][1:] for name, keyframes in throw.items()}
    last = {name: keyframes[-1][1:] for name, keyframes in throw.items()}

    step_count = _count_steps(before_sec)
    wait_start_sec = step_count * STEP_DURATION_SEC - before_sec
    tracks["pelvis"][:0] = _create_sway_keyframes(first["pelvis"], wait_start_sec)
    if step_count:
        entrance = create_stance(first["pelvis"][0] - (step_count - 1) * STEP_LENGTH_M, 180.0)
        for name, keyframes in create_walk_tracks(entrance, first, 180.0, step_count).items():
            tracks[name][:0] = [[time - before_sec, *values] for time, *values in keyframes]

    if step_count := _count_steps(after_sec):
        heading_deg = 360.0 * round(last["pelvis"][3] / 360.0)
        end = create_stance(last["pelvis"][0] - (step_count - 1) * STEP_LENGTH_M, heading_deg)
        start_sec = get_end_sec(throw) + after_sec - step_count * STEP_DURATION_SEC
        for name, keyframes in create_walk_tracks(last, end, heading_deg, step_count).items():
            tracks[name] += [[time + start_sec, *values] for time, *values in keyframes]
    return tracks


def _count_steps(available_sec: float) -> int:
    """Return the number of steps that leaves a pause between the walk and the throw."""
    walk_sec = min(available_sec - 0.1, MAX_WALK_DURATION_SEC)
    return int(walk_sec / STEP_DURATION_SEC) if walk_sec >= MIN_WALK_DURATION_SEC else 0


def _create_sway_keyframes(pelvis: list[float], start_sec: float) -> list[list[float]]:
    """Return a small shift of weight from foot to foot, between start_sec and time 0."""
    half_period_sec = SWAY_PERIOD_SEC / 2
    times_sec = np.arange(start_sec + half_period_sec, -half_period_sec / 2, half_period_sec)
    sway = np.array([0.01, 0.005, 0.03, 3.0])
    return [[time, *(pelvis + (-1) ** index * sway)] for index, time in enumerate(times_sec)]
