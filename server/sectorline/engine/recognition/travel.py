"""How far the thrower moves across the picture."""

import numpy as np

from sectorline.engine.motion.body_scale import estimate_body_scale
from sectorline.engine.motion.landmark_groups import ANKLES
from sectorline.engine.pose.sequence import PoseSequence
from sectorline.engine.recognition.match import Match


def measure_travel_legs(match: Match, poses: PoseSequence) -> float:
    """Return the horizontal travel of the middle of the feet up to the release, without the pan."""
    times_sec = np.array([match.step_times_sec[0], match.release_sec])
    feet_x_px = poses.stabilised_xy_px[:, ANKLES, 0].mean(axis=1)
    travel_px = np.ptp(np.interp(times_sec, poses.times_sec, feet_x_px))
    return float(travel_px / estimate_body_scale(poses, times_sec).leg_length_px.mean())
