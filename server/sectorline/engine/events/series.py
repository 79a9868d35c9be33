"""Finds turning points and crossings in per-sample values."""

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import gaussian_filter1d

from sectorline.engine.motion.motion import SAMPLE_RATE_HZ, Motion
from sectorline.engine.pose.sequence import FloatArray

SMOOTHING_SIGMA_SEC = 0.025


def smooth_series(
    motion: Motion, values: FloatArray, sigma_sec: float = SMOOTHING_SIGMA_SEC
) -> FloatArray:
    """Return values with their gaps bridged and their jitter removed; zeros if none was seen."""
    is_seen = np.isfinite(values)
    if not is_seen.any():
        return np.zeros_like(values)
    bridged = np.interp(motion.times_sec, motion.times_sec[is_seen], values[is_seen])
    sigma = sigma_sec * SAMPLE_RATE_HZ / motion.playback_speed
    return np.asarray(gaussian_filter1d(bridged, sigma, mode="nearest"))


def find_max_index(values: FloatArray, first_index: int, last_index: int) -> int:
    first_index = max(first_index, 0)
    return first_index + int(values[first_index : max(last_index, first_index) + 1].argmax())


def find_min_index(values: FloatArray, first_index: int, last_index: int) -> int:
    return find_max_index(-values, first_index, last_index)


def find_first_index(is_match: NDArray[np.bool_], first_index: int, last_index: int) -> int:
    """Return the first match in the range, or last_index if there is none."""
    return next((i for i in range(first_index, last_index) if is_match[i]), last_index)


def find_last_index(is_match: NDArray[np.bool_], first_index: int, last_index: int) -> int:
    """Return the last match in the range, or first_index if there is none."""
    return next((i for i in range(last_index, first_index, -1) if is_match[i]), first_index)


def find_reversal_indices(values: FloatArray, min_swing: float) -> list[int]:
    """Return alternating maxima and minima. The values move by min_swing after each one."""
    reversal_indices = []
    min_index = max_index = 0
    direction = 0
    for index, value in enumerate(values):
        min_index = index if value < values[min_index] else min_index
        max_index = index if value > values[max_index] else max_index
        if direction <= 0 and value - values[min_index] >= min_swing:
            reversal_indices.append(min_index)
            direction, max_index = 1, index
        elif direction >= 0 and values[max_index] - value >= min_swing:
            reversal_indices.append(max_index)
            direction, min_index = -1, index
    return reversal_indices
