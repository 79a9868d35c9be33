"""Whether the clip shows enough of a person to judge the movement."""

import numpy as np

from sectorline.engine.enums import NoThrowReason
from sectorline.engine.motion.body_scale import estimate_body_scale
from sectorline.engine.motion.cleaning import is_inside_frame
from sectorline.engine.motion.landmark_groups import ANKLES, SHOULDERS
from sectorline.engine.pose.sequence import PoseSequence

MIN_SAMPLE_COUNT = 4
MIN_TRACK_DURATION_SEC = 0.3
MIN_STATURE_PX = 50.0
"""At this height about a quarter of the joints are misplaced by more than 5% of it."""
STATURE_PER_LEG_AND_TORSO = 1.33
MIN_INSIDE_SHARE = 0.5
"""Of the samples: they must show a shoulder and an ankle."""


def has_person(poses: PoseSequence) -> bool:
    return len(poses.times_sec) >= MIN_SAMPLE_COUNT and bool(
        np.ptp(poses.times_sec) >= MIN_TRACK_DURATION_SEC
    )


def find_framing_fault(
    poses: PoseSequence, start_sec: float, end_sec: float
) -> NoThrowReason | None:
    """Return what is wrong with the picture from start_sec to end_sec, if anything."""
    first_index, last_index = np.abs(poses.times_sec[:, None] - (start_sec, end_sec)).argmin(axis=0)
    samples = slice(first_index, last_index + 1)

    scale = estimate_body_scale(poses, poses.times_sec[samples])
    stature_px = STATURE_PER_LEG_AND_TORSO * np.median(scale.leg_length_px + scale.torso_length_px)
    if stature_px < MIN_STATURE_PX:
        return NoThrowReason.TOO_SMALL

    is_inside = is_inside_frame(poses)[samples]
    if any(
        is_inside[:, pair].any(axis=1).mean() < MIN_INSIDE_SHARE for pair in (SHOULDERS, ANKLES)
    ):
        return NoThrowReason.BODY_CUT_OFF
    return None
