"""Turns a measured value into a score, a status and an impact."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from sectorline.engine.catalogue.definitions import Check, Fault
from sectorline.engine.events.observation import MIN_CONFIDENCE, Observation
from sectorline.engine.report import MAX_SCORE, CheckStatus

SCHOOL_LIMIT_SCORE = 7.0
FAULT_VALUE_SCORE = 3.0
MAX_SEVERITY = 1.5
"""Caps an impact, so that an extreme value of a minor check cannot outrank every major fault."""
FULL_WEIGHT_CONFIDENCE = 0.85
SCORE_NOISE = 0.5
"""Two overall scores that differ by no more than this are the same within measurement noise."""


@dataclass(frozen=True)
class ScoredCheck:
    check: Check
    observation: Observation

    @property
    def fault(self) -> Fault:
        """The direction in which the check fails, or comes closest to failing."""
        value = self.observation.value
        return max(self.check.faults, key=lambda fault: compute_severity(fault, value))

    @property
    def severity(self) -> float:
        return compute_severity(self.fault, self.observation.value)

    @property
    def score(self) -> float:
        return min(compute_score(fault, self.observation.value) for fault in self.check.faults)

    @property
    def score_weight(self) -> float:
        """It falls to 0 at MIN_CONFIDENCE, so that a mean does not jump when a check drops out."""
        limits = (MIN_CONFIDENCE, FULL_WEIGHT_CONFIDENCE)
        return self.check.weight * float(np.interp(self.observation.confidence, limits, (0, 1)))

    @property
    def noise(self) -> float:
        tracking_noise = self.check.noise / self.observation.confidence
        return round(math.hypot(tracking_noise, self.observation.timing_error))

    @property
    def status(self) -> CheckStatus:
        if self.severity <= 0:
            return CheckStatus.PASSED
        if abs(self.observation.value - self.fault.school_limit) <= self.noise:
            return CheckStatus.BORDERLINE
        return CheckStatus.FAILED

    @property
    def is_passed(self) -> bool:
        return self.status is CheckStatus.PASSED

    @property
    def is_failed(self) -> bool:
        return self.status is CheckStatus.FAILED

    @property
    def impact(self) -> float:
        """Weight x severity x confidence for a failed check, and otherwise 0."""
        if not self.is_failed:
            return 0.0
        return self.check.weight * min(self.severity, MAX_SEVERITY) * self.observation.confidence


def compute_severity(fault: Fault, value: float) -> float:
    """Return 0 at the school limit and 1 at the fault value. It is negative inside the range."""
    return (value - fault.school_limit) / (fault.fault_value - fault.school_limit)


def compute_score(fault: Fault, value: float) -> float:
    """Return a score that is linear between the limits and decays to 0 past the fault value."""
    severity = compute_severity(fault, value)
    if severity > 1:
        decay_rate = (SCHOOL_LIMIT_SCORE - FAULT_VALUE_SCORE) / FAULT_VALUE_SCORE
        return FAULT_VALUE_SCORE * math.exp(-decay_rate * (severity - 1))
    severities = (compute_severity(fault, fault.elite_limit), 0.0, 1.0)
    scores = (MAX_SCORE, SCHOOL_LIMIT_SCORE, FAULT_VALUE_SCORE)
    return float(np.interp(severity, severities, scores))


def compute_mean_score(scored_checks: Sequence[ScoredCheck]) -> float:
    """Return the mean score by score_weight. scored_checks must not be empty."""
    scores = [scored.score for scored in scored_checks]
    weights = [scored.score_weight for scored in scored_checks]
    return float(np.average(scores, weights=weights))
