"""Runs the catalogue's checks on a throw, and keeps only the values that can be trusted."""

from collections.abc import Callable
from dataclasses import dataclass, replace

import numpy as np

from sectorline.engine.catalogue.definitions import Check
from sectorline.engine.catalogue.lookup import list_checks
from sectorline.engine.enums import CameraView
from sectorline.engine.events.body import Body
from sectorline.engine.events.metrics import delivery, hammer, javelin, rotation, shot
from sectorline.engine.events.observation import (
    MIN_CONFIDENCE,
    Observation,
    UnmeasurableError,
    UnmeasuredReason,
)
from sectorline.engine.events.phases import find_phase_ranges
from sectorline.engine.events.timeline import Timeline
from sectorline.engine.recognition.camera_view import VIEW_TOLERANCE_DEG
from sectorline.engine.recognition.recognised_throw import RecognisedThrow
from sectorline.engine.scoring import ScoredCheck

METRIC_PREFIX = "measure_"
METRICS: dict[str, Callable[[Body, Timeline], Observation]] = {
    name.removeprefix(METRIC_PREFIX): function
    for module in (delivery, hammer, javelin, rotation, shot)
    for name, function in vars(module).items()
    if name.startswith(METRIC_PREFIX)
}
"""A check's metric names one of the measure_ functions."""


@dataclass(frozen=True)
class SkippedCheck:
    check: Check
    reason: UnmeasuredReason


def run_checks(
    throw: RecognisedThrow, timeline: Timeline
) -> tuple[list[ScoredCheck], list[SkippedCheck]]:
    body = Body(throw)
    scored_checks, skipped_checks = [], []
    for check in list_checks(throw.event, throw.shot_style):
        try:
            scored_checks.append(ScoredCheck(check, _observe_check(check, body, timeline)))
        except UnmeasurableError as error:
            skipped_checks.append(SkippedCheck(check, error.reason))
    return scored_checks, skipped_checks


def _observe_check(check: Check, body: Body, timeline: Timeline) -> Observation:
    if body.throw.camera_view not in check.views:
        raise UnmeasurableError(UnmeasuredReason.UNSUPPORTED_VIEW)
    view_confidence = _compute_view_confidence(check, body.throw)
    if view_confidence <= MIN_CONFIDENCE:
        raise UnmeasurableError(UnmeasuredReason.FORESHORTENED)
    observation = METRICS[check.metric](body, timeline)
    if check.phase not in find_phase_ranges(check.event, timeline):
        raise UnmeasurableError(timeline.missing_reason)
    min_value, max_value = check.plausible_range
    if observation.confidence <= MIN_CONFIDENCE or not min_value <= observation.value <= max_value:
        raise UnmeasurableError(UnmeasuredReason.NOT_TRACKED)
    # Athletes see whole numbers, and the verdict must agree with the number that they see.
    return replace(
        observation,
        value=round(observation.value),
        confidence=min(observation.confidence, view_confidence),
    )


def _compute_view_confidence(check: Check, throw: RecognisedThrow) -> float:
    """It falls from 1 at the edge of the side view to MIN_CONFIDENCE at max_side_offset_deg."""
    if throw.camera_view is not CameraView.OBLIQUE or check.max_side_offset_deg is None:
        return 1.0
    limits_deg = (VIEW_TOLERANCE_DEG, check.max_side_offset_deg)
    return float(np.interp(throw.side_offset_deg, limits_deg, (1, MIN_CONFIDENCE)))
