"""The widest gap between the ankles over part of a throw."""

import numpy as np

from sectorline.engine.events.body import ANKLES, LEGS, Body
from sectorline.engine.events.observation import Observation
from sectorline.engine.events.series import find_max_index, smooth_series
from sectorline.engine.events.signal import PERCENT
from sectorline.engine.motion.geometry import compute_length
from sectorline.engine.pose.sequence import FloatArray

MIN_SHANK_LEGS = 0.3


def observe_widest_gap(
    body: Body, gap_legs: FloatArray, first_index: int, last_index: int
) -> Observation:
    """Return the peak of gap_legs in the range, if both feet are in sight at that moment.

    The pose model puts a hidden foot just below the knee, which would shorten the gap.
    """
    shanks_legs = [
        compute_length(body.compute_offset_legs((knee,), (ankle,))) for _, knee, ankle in LEGS
    ]
    is_visible = np.min(shanks_legs, axis=0) >= MIN_SHANK_LEGS
    signal = body.create_signal(PERCENT * gap_legs, ANKLES).select_samples(is_visible)
    peak_index = find_max_index(smooth_series(body.motion, gap_legs), first_index, last_index)
    return signal.observe_at(peak_index)
