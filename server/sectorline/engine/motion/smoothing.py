"""Resampling and zero-phase low-pass filtering of uneven, weighted samples, in one solve."""

import numpy as np
from scipy.linalg import solveh_banded

from sectorline.engine.motion.geometry import compute_length
from sectorline.engine.pose.sequence import FloatArray

MIN_WEIGHT = 1e-4
"""Keeps the system solvable for a landmark that was never seen."""
REWEIGHTING_COUNT = 2


def smooth_samples(
    times_sec: FloatArray,
    values: FloatArray,
    weights: FloatArray,
    grid_sec: FloatArray,
    cutoff_hz: float,
) -> FloatArray:
    """Return values of shape (samples, dimensions) on the even grid_sec, as a Whittaker smoother.

    With weights of 1, its response is that of a second-order Butterworth filter run both ways.
    """
    step_sec = grid_sec[1] - grid_sec[0]
    positions = (times_sec - grid_sec[0]) / step_sec
    lower = np.clip(positions.astype(int), 0, len(grid_sec) - 2)
    upper_share = positions - lower
    lower_share = 1 - upper_share
    weights = np.maximum(weights, MIN_WEIGHT) * np.gradient(positions)

    # The upper bands of D'D, where D takes second differences.
    ones = np.ones(len(grid_sec) - 2)
    bands = np.array([np.convolve(ones, kernel) for kernel in ([0, 0, 1], [0, -2, -2], [1, 4, 1])])
    bands /= (2 * np.pi * cutoff_hz * step_sec) ** 4

    np.add.at(bands[1], lower + 1, weights * lower_share * upper_share)
    targets = np.zeros((len(grid_sec), values.shape[1]))
    for indices, shares in ((lower, lower_share), (lower + 1, upper_share)):
        np.add.at(bands[2], indices, weights * shares**2)
        np.add.at(targets, indices, (weights * shares)[:, None] * values)
    return np.asarray(solveh_banded(bands, targets))


def interpolate_columns(
    query_sec: FloatArray, times_sec: FloatArray, values: FloatArray
) -> FloatArray:
    return np.column_stack([np.interp(query_sec, times_sec, column) for column in values.T])


def compute_inlier_shares(
    times_sec: FloatArray,
    values: FloatArray,
    weights: FloatArray,
    grid_sec: FloatArray,
    cutoff_hz: float,
    tolerance: FloatArray | float,
) -> FloatArray:
    """Return a factor for each weight: 1 on the smoothed path, and 0.5 at tolerance from it."""
    shares = np.ones_like(weights)
    for _ in range(REWEIGHTING_COUNT):
        path = smooth_samples(times_sec, values, weights * shares, grid_sec, cutoff_hz)
        residuals = compute_length(values - interpolate_columns(times_sec, grid_sec, path))
        shares = 1 / (1 + (residuals / tolerance) ** 4)
    return shares
