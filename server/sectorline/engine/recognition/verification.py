"""Whether a match is really a throw. The best alignment exists for any movement at all."""

import math

import numpy as np

from sectorline.engine.enums import ThrowEvent
from sectorline.engine.recognition.match import Match
from sectorline.engine.recognition.posture import BodyPart

DELIVERY_SEC = (-0.45, 0.25)
RELEASE_SEC = (-0.06, 0.11)
"""Ranges of template time."""
TWO_TURNS_DEG = 720.0
MIN_WRIST_WEIGHT = 1e-3
"""Keeps a fit defined when neither wrist was seen."""
MIN_ORBIT_WRIST_RELIABILITY = 0.4
"""Below this mean, the model puts many wrists at the hips, which flattens any orbit."""
WRIST_PARTS = (BodyPart.LEFT_WRIST, BodyPart.RIGHT_WRIST)

# Each sign of a throw is graded from 0 at the first value to 1 at the second.
EVIDENCE_RANGE = (15.0, 32.0)
ORDER_EVIDENCE_RANGE = (1.0, 3.5)
RELEASE_EVIDENCE_RANGE = (-2.5, 0.5)
CHEST_TURN_RANGE = (0.15, 0.55)
BASE_WIDTH_RANGE_M = (0.2, 0.4)
ORBIT_TILT_RANGE = (0.1, 0.35)
SEVERAL_TURNS_EVIDENCE_RANGE = (5.0, 20.0)
CHEST_SWING_RANGE = (0.4, 0.7)
MIN_GRADE = 0.3
"""Of the product of the grades: one weak sign is tolerated, but not an absent one or several."""


def is_convincing(match: Match) -> bool:
    return grade_match(match) >= MIN_GRADE


def grade_match(match: Match) -> float:
    """Return the product of the grades of every sign of a throw, from 0 to 1."""
    signs = [(_measure_release_evidence(match), RELEASE_EVIDENCE_RANGE)]
    has_several_turns = -match.template.yaw_deg[0] >= TWO_TURNS_DEG
    if has_several_turns:
        # Several turns identify a hammer throw even where netting leaves little other evidence.
        signs += [
            (match.evidence, SEVERAL_TURNS_EVIDENCE_RANGE),
            (_measure_chest_swing_share(match), CHEST_SWING_RANGE),
        ]
    else:
        signs += [
            (match.evidence, EVIDENCE_RANGE),
            (match.measure_chest_turn_share(*DELIVERY_SEC), CHEST_TURN_RANGE),
            (_measure_order_evidence(match), ORDER_EVIDENCE_RANGE),
        ]
    if match.template.event is not ThrowEvent.HAMMER:
        signs.append((_measure_base_width_m(match), BASE_WIDTH_RANGE_M))
    elif not has_several_turns or _has_reliable_wrists(match):
        signs.append((_measure_orbit_tilt_share(match), ORBIT_TILT_RANGE))
    return math.prod(float(np.interp(value, limits, (0, 1))) for value, limits in signs)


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


def _measure_chest_swing_share(match: Match) -> float:
    """Return how much of the template's swing from profile to profile the chest makes.

    Behind netting the model can take every back for a front. That leaves the yaw's sine unchanged.
    """
    steps = match.select_steps(-np.inf, 0)
    template_yaw_rad = np.radians(match.template.yaw_deg[steps] + match.throw_yaw_deg)
    yaw_rad = match.posture.chest_yaw_rad[match.sample_indices[steps]]
    slope, _ = np.polyfit(np.sin(template_yaw_rad), np.sin(yaw_rad), deg=1)
    return float(slope)


def _has_reliable_wrists(match: Match) -> bool:
    wrists = [match.posture.parts[part] for part in WRIST_PARTS]
    reliability = np.mean([wrist.reliability[match.sample_indices] for wrist in wrists])
    return bool(reliability >= MIN_ORBIT_WRIST_RELIABILITY)


def _measure_orbit_tilt_share(match: Match) -> float:
    """Return how much of the template's rise and fall the hands make. A skater's stay level."""
    steps = match.select_steps(-np.inf, np.inf)
    samples = match.sample_indices[steps]
    wrists = [match.posture.parts[part] for part in WRIST_PARTS]
    heights = np.concatenate([wrist.y[samples] for wrist in wrists])
    weights = np.concatenate([wrist.reliability[samples] for wrist in wrists]) + MIN_WRIST_WEIGHT
    template_heights = match.template.positions[BodyPart.RIGHT_WRIST][steps, 2]
    slope, _ = np.polyfit(np.tile(template_heights, len(wrists)), heights, deg=1, w=weights)
    return float(slope)
