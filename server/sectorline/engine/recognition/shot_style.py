"""Tells a glide from a rotational put, when the difference is clear."""

import numpy as np

from sectorline.engine.enums import ShotStyle
from sectorline.engine.motion.body_scale import estimate_body_scale
from sectorline.engine.motion.landmark_groups import ANKLES
from sectorline.engine.pose.sequence import PoseSequence
from sectorline.engine.recognition.match import Match

MIN_ROTATION_DEG = 330.0
"""A glider's chest turns about 180 degrees before the release, and a spinner's 540."""
MIN_GLIDE_TRAVEL_LEGS = 0.7
"""Of the middle of the feet. In a standing put only the front foot moves, so it stays below 0.5."""


def detect_shot_style(match: Match, poses: PoseSequence) -> ShotStyle | None:
    """Return the template's style if the movement confirms it. A standing put has none."""
    style = match.template.shot_style
    if style is ShotStyle.ROTATIONAL and _measure_rotation_deg(match) >= MIN_ROTATION_DEG:
        return style
    if style is ShotStyle.GLIDE and _measure_travel_legs(match, poses) >= MIN_GLIDE_TRAVEL_LEGS:
        return style
    return None


def _measure_rotation_deg(match: Match) -> float:
    return float(-match.template.yaw_deg[0] * match.measure_chest_turn_share(-np.inf, 0))


def _measure_travel_legs(match: Match, poses: PoseSequence) -> float:
    times_sec = np.array([match.step_times_sec[0], match.release_sec])
    feet_x_px = poses.stabilised_xy_px[:, ANKLES, 0].mean(axis=1)
    travel_px = np.ptp(np.interp(times_sec, poses.times_sec, feet_x_px))
    return float(travel_px / estimate_body_scale(poses, times_sec).leg_length_px.mean())
