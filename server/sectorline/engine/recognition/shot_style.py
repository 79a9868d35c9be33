"""Tells a glide from a rotational put, when the difference is clear."""

import numpy as np

from sectorline.engine.enums import ShotStyle
from sectorline.engine.recognition.match import Match

MIN_ROTATION_DEG = 330.0
"""A glider's chest turns about 180 degrees before the release, and a spinner's 540."""
MIN_GLIDE_TRAVEL_LEGS = 0.7
"""Of the middle of the feet. In a standing put only the front foot moves, so it stays below 0.5."""


def detect_shot_style(match: Match, travel_legs: float) -> ShotStyle | None:
    """Return the template's style if the movement confirms it. A standing put has none."""
    style = match.template.shot_style
    if style is ShotStyle.ROTATIONAL and _measure_rotation_deg(match) >= MIN_ROTATION_DEG:
        return style
    if style is ShotStyle.GLIDE and travel_legs >= MIN_GLIDE_TRAVEL_LEGS:
        return style
    return None


def _measure_rotation_deg(match: Match) -> float:
    return float(-match.template.yaw_deg[0] * match.measure_chest_turn_share(-np.inf, 0))
