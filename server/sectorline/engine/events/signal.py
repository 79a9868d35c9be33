"""A quantity over time, and the ways to read one observation from it."""

from dataclasses import dataclass, replace

import numpy as np
from numpy.typing import NDArray

from sectorline.engine.events.observation import Observation, UnmeasurableError, UnmeasuredReason
from sectorline.engine.motion.motion import Motion
from sectorline.engine.pose.sequence import FloatArray, Landmark

PERCENT = 100.0
MOMENT_RADIUS_SEC = 0.035
"""A value at a moment is averaged over this much real time on either side."""
LOW_QUANTILE, HIGH_QUANTILE = 0.1, 0.9
"""They stand for the extremes of a long range, in which a stray sample is likely."""
MIN_SEEN_FRACTION = 0.5
FULL_CONFIDENCE = 0.6
"""The heatmap confidence of a clearly visible joint."""


@dataclass(frozen=True)
class Signal:
    motion: Motion
    values: FloatArray
    """One for each sample of motion. NaN where a landmark was not seen."""
    landmarks: tuple[Landmark, ...]

    def select_samples(self, is_reliable: NDArray[np.bool_]) -> "Signal":
        return replace(self, values=np.where(is_reliable, self.values, np.nan))

    def select_confident_samples(self, min_confidence: float) -> "Signal":
        """Test each landmark, because in their mean a clear shoulder hides a guessed wrist."""
        confidence = self.motion.confidence[:, self.landmarks].min(axis=1)
        return self.select_samples(confidence >= min_confidence)

    def observe_at(self, index: int) -> Observation:
        radius = self.motion.count_samples(MOMENT_RADIUS_SEC)
        indices = self._list_seen_indices(index - radius, index + radius)
        confidence = self.motion.confidence[np.ix_(indices, self.landmarks)].mean()
        return Observation(
            value=float(self.values[indices].mean()),
            time_sec=float(self.motion.times_sec[index]),
            landmarks=self.landmarks,
            confidence=min(float(confidence) / FULL_CONFIDENCE, 1.0),
        )

    def observe_moment(self, index: int) -> Observation:
        """Return the observation at an estimated key moment, with its timing error."""
        radius = self.motion.count_samples(MOMENT_RADIUS_SEC)
        values = self.values[self._list_seen_indices(index - radius, index + radius)]
        return replace(self.observe_at(index), timing_error=float(np.ptp(values)) / 2)

    def observe_max(self, first_index: int, last_index: int) -> Observation:
        return self.observe_quantile(first_index, last_index, 1.0)

    def observe_min(self, first_index: int, last_index: int) -> Observation:
        return self.observe_quantile(first_index, last_index, 0.0)

    def observe_median(self, first_index: int, last_index: int) -> Observation:
        return self.observe_quantile(first_index, last_index, 0.5)

    def observe_quantile(self, first_index: int, last_index: int, quantile: float) -> Observation:
        """Return the observation at the sample that holds quantile of the values in the range."""
        indices = self._list_seen_indices(first_index, last_index)
        indices.sort(key=lambda index: self.values[index])
        return self.observe_at(indices[round(quantile * (len(indices) - 1))])

    def observe_spread(self, first_index: int, last_index: int) -> Observation:
        """Return the distance from the low to the high values in the range, at a high one."""
        low = self.observe_quantile(first_index, last_index, LOW_QUANTILE)
        high = self.observe_quantile(first_index, last_index, HIGH_QUANTILE)
        return replace(high, value=abs(high.value - low.value))

    def _list_seen_indices(self, first_index: int, last_index: int) -> list[int]:
        indices = range(max(first_index, 0), min(last_index + 1, len(self.values)))
        seen_indices = [index for index in indices if np.isfinite(self.values[index])]
        if not seen_indices or len(seen_indices) < MIN_SEEN_FRACTION * len(indices):
            raise UnmeasurableError(UnmeasuredReason.NOT_TRACKED)
        return seen_indices
