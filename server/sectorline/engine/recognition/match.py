"""A template aligned with a clip."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import NDArray

from sectorline.engine.pose.sequence import FloatArray
from sectorline.engine.recognition.evidence import EvidenceArray
from sectorline.engine.recognition.posture import Posture
from sectorline.engine.recognition.templates import Template

CHEST_TURN_SHARES = np.linspace(-1.0, 1.6, 53)
TEMPO_RANGES_SEC = ((-0.6, 0.1), (-0.22, 0.1))
"""The faster counts, so that a delivery in real time after a slowed run-up is not smoothed away."""
TEMPOS = (0.05, 0.5, 0.7)
PLAYBACK_SPEEDS = (0.05, 0.5, 1.0)
"""The speed that each of TEMPOS implies. A slow beginner in real time has a tempo of about 0.7."""


@dataclass(frozen=True)
class Match:
    full_template: Template
    posture: Posture
    evidence: float
    """The sum over the steps, less the cost of stretching and slowing them."""
    release_sec: float
    throw_yaw_deg: float
    step_times_sec: FloatArray
    """The clip time of each step. The last ones may be past the end of the track."""
    sample_indices: NDArray[np.intp]
    """The posture's sample nearest to each step."""
    pair_evidence: EvidenceArray
    """Shape (steps, steps): the evidence of each step at the sample of each step."""

    @cached_property
    def template(self) -> Template:
        """The steps that were matched."""
        return self.full_template.keep_last_steps(len(self.step_times_sec))

    @cached_property
    def playback_speed(self) -> float:
        tempo = max(self.measure_tempo(*range_sec) for range_sec in TEMPO_RANGES_SEC)
        return float(np.interp(tempo, TEMPOS, PLAYBACK_SPEEDS))

    def select_steps(self, start_sec: float, end_sec: float) -> NDArray[np.intp]:
        """Return the tracked steps between two template times."""
        times_sec = self.template.times_sec
        is_tracked = self.step_times_sec <= self.posture.times_sec[-1]
        return np.flatnonzero((times_sec >= start_sec) & (times_sec <= end_sec) & is_tracked)

    def get_clip_time_sec(self, template_time_sec: float) -> float:
        return float(np.interp(template_time_sec, self.template.times_sec, self.step_times_sec))

    def measure_tempo(self, start_sec: float, end_sec: float) -> float:
        """Return the template's seconds for each second of the clip, between two template times."""
        steps = self.select_steps(start_sec, end_sec)
        return float(self.template.times_sec[steps].std() / self.step_times_sec[steps].std())

    def measure_chest_turn_share(self, start_sec: float, end_sec: float) -> float:
        """Return how much of the template's turn the chest makes, by circular regression."""
        steps = self.select_steps(start_sec, end_sec)
        yaw_rad = self.posture.chest_yaw_rad[self.sample_indices[steps]]
        fitted_rad = np.outer(CHEST_TURN_SHARES, np.radians(self.template.yaw_deg[steps]))
        agreements = np.abs(np.exp(1j * (yaw_rad - fitted_rad)).sum(axis=1))
        return float(CHEST_TURN_SHARES[agreements.argmax()])
