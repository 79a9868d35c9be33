"""Compares two throws, and suggests which to compare."""

from uuid import UUID

from sqlalchemy import Select, select

from sectorline.analyses.models import NEWEST_FIRST, Analysis
from sectorline.analyses.result_models import MeasurementRecord
from sectorline.analyses.schemas import AnalysisStatus, ScoreChange
from sectorline.analyses.summary import build_analysis_summary
from sectorline.database import db
from sectorline.engine.scoring import SCORE_NOISE
from sectorline.error_codes import ErrorCode
from sectorline.errors import ApiError
from sectorline.progress.schemas import (
    ChangeDirection,
    Comparison,
    ComparisonReason,
    ComparisonSuggestion,
    MetricChange,
)
from sectorline.progress.scope import AthleteScope

# 95% of the differences between two measurements of one value are within 1.96 * sqrt(2) noises.
DETECTABLE_CHANGE_FACTOR = 2.8


def compute_score_change(analysis: Analysis) -> ScoreChange | None:
    """Compare with the athlete's previous like throw. Return None if there is none."""
    earlier_throws = _select_earlier_throws(analysis)
    last_throw = db.session.scalar(earlier_throws.limit(1))
    previous = db.session.scalar(earlier_throws.filter_by(**_get_conditions(analysis)).limit(1))
    if previous is None or previous.score is None or analysis.score is None:
        return None
    difference = round(analysis.score - previous.score, 1)
    return ScoreChange(
        previous_analysis_id=previous.id,
        difference=difference,
        is_within_noise=abs(difference) <= SCORE_NOISE,
        has_skipped_throws=previous is not last_throw,
    )


def list_comparison_suggestions(analysis: Analysis) -> list[ComparisonSuggestion]:
    """Return the previous, best-scored and longest of the athlete's other throws, each once."""
    other_throws = _select_other_throws(analysis)
    measured_throws = other_throws.where(Analysis.distance.is_not(None))
    statements = {
        ComparisonReason.PREVIOUS: _select_earlier_throws(analysis),
        ComparisonReason.BEST_SCORE: other_throws.order_by(Analysis.score.desc(), *NEWEST_FIRST),
        ComparisonReason.LONGEST: measured_throws.order_by(Analysis.distance.desc(), *NEWEST_FIRST),
    }
    suggestions: dict[UUID, ComparisonSuggestion] = {}
    for reason, statement in statements.items():
        if match := db.session.scalar(statement.limit(1)):
            suggestion = ComparisonSuggestion(reasons=[], analysis=build_analysis_summary(match))
            suggestions.setdefault(match.id, suggestion).reasons.append(reason)
    return list(suggestions.values())


def compare_analyses(first: Analysis, second: Analysis) -> Comparison:
    _check_comparable(first, second)
    earlier, later = sorted((first, second), key=lambda item: (item.thrown_at, item.created_at))
    earlier_measurements = {(item.fix_key, item.unit): item for item in earlier.measurements}
    changes = [
        _compare_measurements(earlier_measurements[item.fix_key, item.unit], item)
        for item in later.measurements
        if (item.fix_key, item.unit) in earlier_measurements
        # A check can be defined differently in another version.
        and earlier.model_version == later.model_version
    ]
    return Comparison(
        earlier_analysis_id=earlier.id,
        later_analysis_id=later.id,
        is_like_for_like=_get_conditions(earlier) == _get_conditions(later),
        changes=sorted(changes, key=lambda change: change.direction == ChangeDirection.SAME),
    )


def _get_conditions(analysis: Analysis) -> dict[str, str | None]:
    """Return the columns that must be equal for two scores to rest on the same checks."""
    return {
        "camera_view": analysis.camera_view,
        "throw_type": analysis.throw_type,
        "model_version": analysis.model_version,
    }


def _select_other_throws(analysis: Analysis) -> Select[Analysis]:
    scope = AthleteScope.from_analysis(analysis)
    return select(Analysis).where(scope.match_throws(), Analysis.video_id != analysis.video_id)


def _select_earlier_throws(analysis: Analysis) -> Select[Analysis]:
    is_earlier = Analysis.thrown_at < analysis.thrown_at
    return _select_other_throws(analysis).where(is_earlier).order_by(*NEWEST_FIRST)


def _check_comparable(first: Analysis, second: Analysis) -> None:
    for analysis in (first, second):
        if analysis.status != AnalysisStatus.COMPLETE:
            raise ApiError(
                ErrorCode.CONFLICT, f"analysis id={analysis.id} has status={analysis.status}"
            )
    if first.event != second.event:
        raise ApiError(ErrorCode.CONFLICT, f"event={first.event} differs from event={second.event}")


def _compare_measurements(earlier: MeasurementRecord, later: MeasurementRecord) -> MetricChange:
    return MetricChange(
        fix_key=later.fix_key,
        label=later.label,
        unit=later.unit,
        earlier_value=earlier.value,
        later_value=later.value,
        direction=_classify_change(earlier, later),
    )


def _classify_change(earlier: MeasurementRecord, later: MeasurementRecord) -> ChangeDirection:
    detectable_change = DETECTABLE_CHANGE_FACTOR * max(earlier.noise, later.noise)
    earlier_quality, later_quality = _compute_quality(earlier), _compute_quality(later)
    if abs(later.value - earlier.value) <= detectable_change or later_quality == earlier_quality:
        return ChangeDirection.SAME
    return ChangeDirection.BETTER if later_quality > earlier_quality else ChangeDirection.WORSE


def _compute_quality(measurement: MeasurementRecord) -> tuple[float, float]:
    """Order by score, then by closeness to the target, which separates two scores of zero."""
    target_distance = 0.0
    if measurement.target_min is not None:
        target_distance = max(target_distance, measurement.target_min - measurement.value)
    if measurement.target_max is not None:
        target_distance = max(target_distance, measurement.value - measurement.target_max)
    return measurement.score, -target_distance
