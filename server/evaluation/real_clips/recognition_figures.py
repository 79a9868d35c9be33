"""The first five rows of the accuracy table: is the right throw found, and only a throw?"""

from collections.abc import Callable, Iterator, Sequence
from typing import NamedTuple

from evaluation.figure import Case
from evaluation.real_clips.outcomes import ClipOutcome, iterate_analysed_throws
from sectorline.engine.report import NoThrowReport, ThrowReport

MAX_HIP_ERROR_HEIGHTS = 0.25
RELEASE_TOLERANCE_SEC = 0.07
UNCERTAINTY_MARGIN_SEC = 0.035


def iterate_throw_cases(outcomes: Sequence[ClipOutcome]) -> Iterator[Case]:
    for outcome in outcomes:
        if isinstance(outcome.report, NoThrowReport):
            yield Case(f"{outcome.label.file}: {outcome.report.reason}", has_passed=False)
        elif isinstance(outcome.report, ThrowReport):
            yield Case(outcome.label.file, has_passed=True)


def iterate_person_cases(outcomes: Sequence[ClipOutcome]) -> Iterator[Case]:
    for outcome in outcomes:
        if (error := outcome.hip_error_heights) is not None:
            description = f"{outcome.label.file}: hips {error:.2f} heights from the label"
            yield Case(description, error <= MAX_HIP_ERROR_HEIGHTS)


def iterate_non_throw_cases(outcomes: Sequence[ClipOutcome]) -> Iterator[Case]:
    return _iterate_refusal_cases([outcome for outcome in outcomes if not outcome.label.event])


def iterate_wrong_event_cases(outcomes: Sequence[ClipOutcome]) -> Iterator[Case]:
    return _iterate_refusal_cases([outcome for outcome in outcomes if outcome.label.event])


def iterate_release_cases(outcomes: Sequence[ClipOutcome]) -> Iterator[Case]:
    for label, report in iterate_analysed_throws(outcomes):
        if label.release_sec is not None:
            error_sec = report.release_sec - label.release_sec
            tolerance_sec = max(
                RELEASE_TOLERANCE_SEC, label.release_uncertainty_sec + UNCERTAINTY_MARGIN_SEC
            )
            yield Case(f"{label.file}: {error_sec:+.3f} s", abs(error_sec) <= tolerance_sec)


def _iterate_refusal_cases(outcomes: Sequence[ClipOutcome]) -> Iterator[Case]:
    for outcome in outcomes:
        for event, report in outcome.other_event_reports.items():
            yield Case(f"{outcome.label.file} as {event}", isinstance(report, NoThrowReport))


class RecognitionRow(NamedTuple):
    name: str
    iterate_cases: Callable[[Sequence[ClipOutcome]], Iterator[Case]]
    min_share: float


RECOGNITION_ROWS = (
    RecognitionRow("Real throws analysed", iterate_throw_cases, 0.9),
    RecognitionRow("Right person tracked", iterate_person_cases, 1.0),
    RecognitionRow("Non-throws refused, as each event", iterate_non_throw_cases, 0.95),
    RecognitionRow("Throws refused as another event", iterate_wrong_event_cases, 0.85),
    RecognitionRow("Release within tolerance", iterate_release_cases, 0.85),
)
