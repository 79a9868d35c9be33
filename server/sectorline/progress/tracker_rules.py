"""The two rules by which a tracked fix resolves itself."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import takewhile
from statistics import fmean

from sectorline.progress.schemas import ResolutionReason

REQUIRED_ABSENT_COUNT = 2
REQUIRED_PHASE_SCORE_GAIN = 1.0
SUB_SCORE_WINDOW_SIZE = 3
MIN_LATER_SUB_SCORE_COUNT = 2


@dataclass(frozen=True)
class FixObservation:
    """What one throw says about one fix."""

    thrown_at: datetime
    model_version: str
    """Values and sub-scores are comparable only within one version."""
    value: float | None
    """None when the fix's check was not measured."""
    phase_sub_score: float | None
    is_top_three_fault: bool
    is_displaced: bool


@dataclass(frozen=True)
class Resolution:
    reason: ResolutionReason
    resolved_at: datetime


@dataclass(frozen=True)
class RuleProgress:
    absent_count: int
    phase_score_gain: float | None


def compute_rule_progress(
    observations: Sequence[FixObservation], started_at: datetime
) -> RuleProgress:
    """Return the progress after the last of observations, which are in date order."""
    baselines, later_observations = _split_at_start(observations, started_at)
    return _evaluate_window(baselines, later_observations[-SUB_SCORE_WINDOW_SIZE:])


def find_resolution(
    observations: Sequence[FixObservation], started_at: datetime
) -> Resolution | None:
    """Return the first throw at which a rule holds, whatever order the analyses completed in."""
    baselines, later_observations = _split_at_start(observations, started_at)
    for end_index, observation in enumerate(later_observations, start=1):
        window = later_observations[max(0, end_index - SUB_SCORE_WINDOW_SIZE) : end_index]
        progress = _evaluate_window(baselines, window)
        if progress.absent_count >= REQUIRED_ABSENT_COUNT:
            return Resolution(ResolutionReason.ABSENT_FROM_TOP_THREE, observation.thrown_at)
        if (progress.phase_score_gain or 0) >= REQUIRED_PHASE_SCORE_GAIN:
            return Resolution(ResolutionReason.PHASE_SCORE_ROSE, observation.thrown_at)
    return None


def has_fault_returned(observations: Sequence[FixObservation], resolved_at: datetime) -> bool:
    """Return whether the latest informative throw since resolved_at has the fault."""
    later_observations = _select_informative(observations, resolved_at)
    return bool(later_observations) and later_observations[-1].is_top_three_fault


def select_latest_version(observations: Sequence[FixObservation]) -> list[FixObservation]:
    return [item for item in observations if item.model_version == observations[-1].model_version]


def _select_informative(
    observations: Sequence[FixObservation], after: datetime
) -> list[FixObservation]:
    return [
        observation
        for observation in observations
        if observation.thrown_at > after
        and observation.value is not None
        and not observation.is_displaced
    ]


def _split_at_start(
    observations: Sequence[FixObservation], started_at: datetime
) -> tuple[dict[str, float], list[FixObservation]]:
    """Return each model version's baseline sub-score, and the later informative observations."""
    scores_by_version = defaultdict(list)
    for observation in observations:
        if observation.thrown_at <= started_at and observation.phase_sub_score is not None:
            scores_by_version[observation.model_version].append(observation.phase_sub_score)
    baselines = {
        version: fmean(scores[-SUB_SCORE_WINDOW_SIZE:])
        for version, scores in scores_by_version.items()
    }
    return baselines, _select_informative(observations, started_at)


def _evaluate_window(baselines: dict[str, float], window: Sequence[FixObservation]) -> RuleProgress:
    absent_run = list(takewhile(lambda item: not item.is_top_three_fault, reversed(window)))
    absent_count = min(len(absent_run), REQUIRED_ABSENT_COUNT)
    later_scores = _list_sub_scores(select_latest_version(window))
    baseline = baselines.get(window[-1].model_version) if window else None
    if baseline is None or len(later_scores) < MIN_LATER_SUB_SCORE_COUNT:
        return RuleProgress(absent_count, phase_score_gain=None)
    # Rounding removes the binary error that would leave 8.2 - 7.2 just short of 1.0.
    return RuleProgress(absent_count, phase_score_gain=round(fmean(later_scores) - baseline, 3))


def _list_sub_scores(observations: Sequence[FixObservation]) -> list[float]:
    return [item.phase_sub_score for item in observations if item.phase_sub_score is not None]
