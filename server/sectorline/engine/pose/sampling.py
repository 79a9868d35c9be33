"""Chooses the frames of the dense pass."""

import math
from collections.abc import Iterable
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

MAX_DENSE_FRAME_STEP = 4
"""Repeats are recognised only between frames this close, so no count thins a range further."""


class SamplingDensity(NamedTuple):
    max_rate_hz: float
    max_frame_count: int


class SamplingRange(NamedTuple):
    start_sec: float
    end_sec: float
    density: SamplingDensity


def select_dense_frames(
    ranges: Iterable[SamplingRange], frame_span: NDArray[np.int_], frame_rate: float
) -> list[int]:
    """Return the ascending indices of frame_span that any of ranges needs."""
    times_sec = frame_span / frame_rate
    dense_indices: set[int] = set()
    for start_sec, end_sec, (max_rate_hz, max_frame_count) in ranges:
        indices = frame_span[(times_sec >= start_sec) & (times_sec <= end_sec)]
        thinning_step = min(len(indices) / max_frame_count, MAX_DENSE_FRAME_STEP)
        frame_step = math.ceil(max(frame_rate / max_rate_hz, thinning_step))
        # Multiples of the step, so that overlapping ranges share their frames.
        dense_indices.update(indices[indices % frame_step == 0].tolist())
    return sorted(dense_indices)
