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
    requires_pairs: bool = False
    """Whether even a clear frame needs the estimates from both its crop and the mirror image."""


class DenseFrames(NamedTuple):
    indices: list[int]
    """In ascending order."""
    paired_indices: set[int]
    """Those of indices that lie in a range with requires_pairs."""


def select_dense_frames(
    ranges: Iterable[SamplingRange], frame_span: NDArray[np.int_], frame_rate: float
) -> DenseFrames:
    """Return the frames of frame_span that any of ranges needs."""
    times_sec = frame_span / frame_rate
    dense_indices: set[int] = set()
    paired_indices: set[int] = set()
    for start_sec, end_sec, (max_rate_hz, max_frame_count), requires_pairs in ranges:
        indices = frame_span[(times_sec >= start_sec) & (times_sec <= end_sec)]
        thinning_step = min(len(indices) / max_frame_count, MAX_DENSE_FRAME_STEP)
        frame_step = math.ceil(max(frame_rate / max_rate_hz, thinning_step))
        # Multiples of the step, so that overlapping ranges share their frames.
        selected_indices = indices[indices % frame_step == 0].tolist()
        dense_indices.update(selected_indices)
        if requires_pairs:
            paired_indices.update(selected_indices)
    return DenseFrames(sorted(dense_indices), paired_indices)
