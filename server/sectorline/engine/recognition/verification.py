"""Whether a match is really a throw. The best alignment exists for any movement at all."""

import math

import numpy as np

from sectorline.engine.enums import ThrowEvent
from sectorline.engine.recognition.match import Match
from sectorline.engine.recognition.posture import BodyPart

DELIVERY_SEC = (-0.45, 0.25)
RELEASE_SEC = (-0.06, 0.11)
"""Ranges of template time."""

# Each sign of a throw is graded from 0 at the first value to 1 at the second.
EVIDENCE_RANGE = (15.0, 35.0)
ORDER_EVIDENCE_RANGE = (1.5, 4.0)
RELEASE_EVIDENCE_RANGE = (-2.5, 0.5)
CHEST_TURN_RANGE = (0.15, 0.55)
BASE_WIDTH_RANGE_M = (0.2, 0.4)
ORBIT_TILT_RANGE = (0.1, 0.35)
MIN_GRADE = 0.3
"""Of the product of the grades: one weak sign is tolerated, but not an absent one or several."""


def is_convincing(match: Match) -> bool:
    return math.prod(grade_signs(match).values()) >= MIN_GRADE


def grade_signs(match: Match) -> dict[str, float]:
    signs = {
        "evidence": (match.evidence, EVIDENCE_RANGE),
        "order": (_measure_order_evidence(match), ORDER_EVIDENCE_RANGE),
        "release": (_measure_release_evidence(match), RELEASE_EVIDENCE_RANGE),
        "chest_turn": (match.measure_chest_turn_share(*DELIVERY_SEC), CHEST_TURN_RANGE),
    }
    if match.template.event is ThrowEvent.HAMMER:
        signs["orbit_tilt"] = (_measure_orbit_tilt_share(match), ORBIT_TILT_RANGE)
    else:
        signs["base_width"] = (_measure_base_width_m(match), BASE_WIDTH_RANGE_M)
    return {
        name: float(np.interp(value, limits, (0, 1))) for name, (value, limits) in signs.items()
    }


def _measure_order_evidence(match: Match) -> float:
    """Return how much better the steps fit in order than shuffled. A held pose gives 0."""
    steps = match.select_steps(*DELIVERY_SEC)
    pair_evidence = match.pair_evidence[np.ix_(steps, steps)]
    return float(pair_evidence.diagonal().mean() - pair_evidence.mean())


def _measure_release_evidence(match: Match) -> float:
    """It is clearly negative when a run-up or a wind-up is seen to end without a release."""
    return float(match.pair_evidence.diagonal()[match.select_steps(*RELEASE_SEC)].mean())


def _measure_base_width_m(match: Match) -> float:
    """A one-handed throw is delivered with the feet apart, unlike a spin or a jump."""
    samples = match.sample_indices[match.select_steps(DELIVERY_SEC[0], 0)]
    return float(np.quantile(match.posture.ankle_gap_m[samples], 0.75))


def _measure_orbit_tilt_share(match: Match) -> float:
    """Return how much of the template's rise and fall the hands make. A skater's stay level."""
    steps = match.select_steps(-np.inf, np.inf)
    tracks = match.posture.parts
    heights = (tracks[BodyPart.LEFT_WRIST].y + tracks[BodyPart.RIGHT_WRIST].y) / 2
    template_heights = match.template.positions[BodyPart.RIGHT_WRIST][steps, 2]
    slope, _ = np.polyfit(template_heights, heights[match.sample_indices[steps]], deg=1)
    return float(slope)
