"""The key moments that the events share: the last step, the release and the recovery."""

import numpy as np

from sectorline.engine.enums import ThrowType
from sectorline.engine.events.body import ANKLES, HIPS, LEFT_FOOT, RIGHT_FOOT, Body
from sectorline.engine.events.observation import UnmeasuredReason
from sectorline.engine.events.series import (
    find_first_index,
    find_last_index,
    find_max_index,
    find_min_index,
    smooth_series,
)
from sectorline.engine.events.timeline import KeyMoment, Timeline
from sectorline.engine.pose.sequence import FloatArray

MIN_RECOVERY_SEC = 0.25
MAX_RECOVERY_SEC = 0.6
BACKSWING_TOLERANCE_DEG = 10.0
"""The shoulders rest at the end of a backswing, so it ends when they have left by this much."""
MAX_STANDING_DELIVERY_SEC = 1.0
MIN_DELIVERY_SEC = 0.07
STANDING_WIND_UP_SEC = 0.8
STANDING_POWER_POSITION_SEC = 0.15
MIN_LEAD_IN_SEC = 0.4
"""With less of the clip than this before a moment, an earlier movement may have been cut off."""


def trace_stride_legs(body: Body) -> FloatArray:
    """Return how far the left foot is ahead of the right. An ankle alone moves in a pivot."""
    stride_legs = body.estimate_lead_legs(RIGHT_FOOT, LEFT_FOOT)
    return smooth_series(body.motion, stride_legs)


def get_last_touchdown_index(body: Body) -> int:
    """Return the latest sample at which the left foot can have landed."""
    return max(body.throw.release_index - body.motion.count_samples(MIN_DELIVERY_SEC), 0)


def find_stride_fraction_index(
    stride_legs: FloatArray, first_index: int, last_index: int, fraction: float
) -> int:
    """Return when the stride has opened by fraction of the way to its widest in the range."""
    widest_index = find_max_index(stride_legs, first_index, last_index)
    threshold = np.interp(fraction, (0, 1), stride_legs[[first_index, widest_index]])
    return find_first_index(stride_legs >= threshold, first_index, widest_index)


def estimate_left_touchdown_index(body: Body, open_index: int, descent_sec: float) -> int:
    """Return when the left foot lands, descent_sec after the stride is nearly open.

    The landing itself is the corner of a plateau, which noise moves far more than the steep slope
    before it.
    """
    touchdown_index = open_index + body.motion.count_samples(descent_sec)
    return max(min(touchdown_index, get_last_touchdown_index(body)), open_index)


def find_backswing_index(body: Body, last_index: int, max_duration_sec: float) -> int:
    """Return when the shoulders start to unwind, at most max_duration_sec before last_index."""
    yaw_deg = smooth_series(body.motion, body.motion.chest_yaw_deg)
    first_index = last_index - body.motion.count_samples(max_duration_sec)
    wound_index = find_min_index(yaw_deg, first_index, last_index)
    is_wound = yaw_deg <= yaw_deg[wound_index] + BACKSWING_TOLERANCE_DEG
    return find_last_index(is_wound, wound_index, last_index)


def find_finish_indices(body: Body) -> dict[KeyMoment, int]:
    """Return the release, and the end of the recovery if enough of it is in the clip."""
    motion, release_index = body.motion, body.throw.release_index
    last_index = min(release_index + motion.count_samples(MAX_RECOVERY_SEC), len(motion.xy_px) - 1)
    is_seen = np.isfinite(motion.get_point_px(*HIPS) - body.locate_point_px(ANKLES))[:, 0]
    end_index = find_last_index(is_seen, release_index, last_index)
    if end_index - release_index < motion.count_samples(MIN_RECOVERY_SEC):
        return {KeyMoment.RELEASE: release_index}
    return {KeyMoment.RELEASE: release_index, KeyMoment.RECOVERY_END: end_index}


def explain_missing_start(body: Body, first_index: int) -> UnmeasuredReason:
    """Return why the throw has no key moment before first_index."""
    if first_index < body.motion.count_samples(MIN_LEAD_IN_SEC):
        return UnmeasuredReason.BEFORE_CLIP
    return UnmeasuredReason.NOT_PERFORMED


def find_standing_timeline(body: Body) -> Timeline:
    """Return the timeline of a discus throw or a put that starts in the power position."""
    count_samples = body.motion.count_samples
    wound_index = find_backswing_index(
        body, get_last_touchdown_index(body), MAX_STANDING_DELIVERY_SEC
    )
    loaded_index = max(wound_index - count_samples(STANDING_POWER_POSITION_SEC), 0)
    indices = {
        KeyMoment.START: max(wound_index - count_samples(STANDING_WIND_UP_SEC), 0),
        KeyMoment.BACKSWING: loaded_index,
        KeyMoment.RIGHT_TOUCHDOWN: loaded_index,
        KeyMoment.LEFT_TOUCHDOWN: wound_index,
        **find_finish_indices(body),
    }
    return Timeline(
        indices, ThrowType.PARTIAL, explain_missing_start(body, wound_index), has_fixed_feet=True
    )
