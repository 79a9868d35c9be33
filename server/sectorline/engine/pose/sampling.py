"""Spends a fixed number of precise estimates on the frames that most need them."""

from collections.abc import Sequence
from statistics import median_low

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import gaussian_filter1d

from sectorline.engine.pose.activity import measure_hand_heights, measure_limb_speeds
from sectorline.engine.pose.sequence import FloatArray
from sectorline.engine.pose.track import Track

# Frames for each second that is relevant to a release, so that waiting adds nothing.
BUDGET_BY_FRAME_RATE = {30.0: 16.0, 50.0: 21.0}
BUDGET_DURATION_RANGE_SEC = (7.5, 20)
MAX_DENSE_FRAME_STEP = 4
MIN_FRAME_PRIORITY = 0.4
MEASURED_STEP_COUNT = 9

BUILD_UP_SEC = 1.0
HAND_HEIGHT_SIGMA_SEC = 0.1
# In region sides above the hips: from the waist to above the head.
HAND_HEIGHT_RANGE = (0.05, 0.35)
# The relevance of a frame by its time from a release. Most checks precede the release.
RELEVANCE_BY_OFFSET_SEC = {-8.0: 0.0, -4.0: 0.4, -1.5: 0.9, 0.0: 1.0, 0.3: 1.0, 0.9: 0.55, 2.0: 0.0}
# The benefit of raising the sampling rate to each value.
BENEFIT_BY_RATE_HZ = {15.0: 1.0, 30.0: 0.68, 50.0: 0.44}


def estimate_release_likelihood(
    track: Track, pixel_motion: FloatArray, frame_rate: float
) -> FloatArray:
    """Rate each frame of track's span from 0 to 1: a release is a high hand after fast motion.

    Any vigorous movement rates well, so a second throw, or a release whose arm the search missed,
    is sampled densely too.
    """
    indices, span = track.frame_indices, track.frame_span
    limb_speeds = np.interp(span, (indices[1:] + indices[:-1]) / 2, measure_limb_speeds(track))
    activity = np.sqrt(limb_speeds * np.interp(span, indices, pixel_motion))
    build_up = np.convolve(activity, np.ones(int(BUILD_UP_SEC * frame_rate) + 1))[: len(span)]
    hand_heights = gaussian_filter1d(
        np.interp(span, indices, measure_hand_heights(track)), HAND_HEIGHT_SIGMA_SEC * frame_rate
    )
    likelihood = np.sqrt(build_up * hand_heights.clip(*HAND_HEIGHT_RANGE))
    return np.asarray(likelihood / max(likelihood.max(), np.finfo(float).tiny))


def select_dense_frames(
    frame_span: NDArray[np.int_], likelihood: FloatArray, frame_rate: float, repeat_length: int = 1
) -> list[int]:
    """Return ascending frame indices: every frame near a likely release, and fewer further away.

    A repeat_length above 1 stretches the throw, and the budget too, since a repeat costs nothing.
    """
    offsets_sec = (frame_span[:, None] - frame_span[None, :]) / (frame_rate * repeat_length)
    relevance = (_interpolate_curve(offsets_sec, RELEVANCE_BY_OFFSET_SEC) * likelihood).max(axis=1)
    # Every fourth frame is taken first, then the even frames between them, then the odd frames.
    rates_hz = frame_rate / np.gcd(frame_span, MAX_DENSE_FRAME_STEP)
    priorities = relevance * _interpolate_curve(rates_hz, BENEFIT_BY_RATE_HZ)

    relevant_duration_sec = np.count_nonzero(relevance >= MIN_FRAME_PRIORITY) / frame_rate
    frame_budget = repeat_length * compute_frame_budget(float(relevant_duration_sec), frame_rate)
    ranking = np.argsort(-priorities, kind="stable")[:frame_budget]
    return sorted(frame_span[ranking[priorities[ranking] >= MIN_FRAME_PRIORITY]].tolist())


def infer_repeat_length(
    release_index: int, dense_indices: Sequence[int], distinct_indices: Sequence[int]
) -> int:
    """Return how many frames show one picture before the release, or 1 if none were skipped."""
    planned_step, distinct_step = (
        _measure_step_before(release_index, indices)
        for indices in (dense_indices, distinct_indices)
    )
    return distinct_step if distinct_step > planned_step else 1


def compute_frame_budget(duration_sec: float, frame_rate: float) -> int:
    frames_per_sec = _interpolate_curve(frame_rate, BUDGET_BY_FRAME_RATE)
    return round(float(frames_per_sec * np.clip(duration_sec, *BUDGET_DURATION_RANGE_SEC)))


def _measure_step_before(release_index: int, frame_indices: Sequence[int]) -> int:
    steps = np.diff([index for index in frame_indices if index <= release_index])
    return int(median_low(steps[-MEASURED_STEP_COUNT:].tolist() or [1]))


def _interpolate_curve(values: FloatArray | float, curve: dict[float, float]) -> FloatArray:
    return np.asarray(np.interp(values, list(curve), list(curve.values())))
