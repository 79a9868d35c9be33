"""Turns a match into hints for cleaning: which limb is which, and how often the chest turned."""

from collections.abc import Sequence

import numpy as np

from sectorline.engine.motion.prior import MotionPrior
from sectorline.engine.pose.sequence import FloatArray
from sectorline.engine.recognition.evidence import compute_parts_ratio
from sectorline.engine.recognition.match import Match
from sectorline.engine.recognition.posture import ARM_PARTS, LEG_PARTS, BodyPart


def build_motion_prior(match: Match) -> MotionPrior:
    yaw_deg = match.template.yaw_deg + match.throw_yaw_deg
    return MotionPrior(
        playback_speed=match.playback_speed,
        arm_swap_evidence=_compute_swap_evidence(match, ARM_PARTS),
        leg_swap_evidence=_compute_swap_evidence(match, LEG_PARTS),
        chest_yaw_deg=np.interp(
            match.posture.times_sec, match.step_times_sec, yaw_deg, left=np.nan, right=np.nan
        ),
    )


def _compute_swap_evidence(match: Match, parts: Sequence[BodyPart]) -> FloatArray:
    """Compare each sample with its nearest step. Outside the match there is no evidence."""
    posture, throw_yaws_rad = match.posture, np.radians([match.throw_yaw_deg])
    kept_ratio = compute_parts_ratio(parts, posture.parts, match.template, throw_yaws_rad)
    swapped_ratio = compute_parts_ratio(
        parts, posture.swapped_parts, match.template, throw_yaws_rad
    )
    steps = np.abs(posture.times_sec[:, None] - match.step_times_sec).argmin(axis=1)
    evidence = np.log(swapped_ratio / kept_ratio)[steps, 0, np.arange(len(steps))]
    start_sec, end_sec = match.step_times_sec[[0, -1]]
    return np.where(
        (posture.times_sec >= start_sec) & (posture.times_sec <= end_sec), evidence, 0.0
    )
