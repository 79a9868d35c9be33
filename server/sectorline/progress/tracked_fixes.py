"""Presents tracker entries with their progress and their metric's trend."""

from collections.abc import Sequence

from sqlalchemy import select, tuple_
from sqlalchemy.orm import aliased

from sectorline.analyses.models import NEWEST_FIRST, Analysis
from sectorline.analyses.result_models import MeasurementRecord
from sectorline.database import db
from sectorline.engine.report import CheckStatus
from sectorline.progress import tracker_rules
from sectorline.progress.models import FixTracking
from sectorline.progress.observations import load_observations
from sectorline.progress.schemas import MetricTrend, TrackedFix
from sectorline.progress.scope import AthleteScope
from sectorline.progress.tracker_rules import FixObservation


def build_tracked_fixes(scope: AthleteScope, trackings: Sequence[FixTracking]) -> list[TrackedFix]:
    observations_by_fix_key = load_observations(scope)
    latest_measurements = _load_latest_measurements(scope)
    return [
        _build_tracked_fix(
            tracking,
            observations_by_fix_key[tracking.fix_key],
            latest_measurements.get(tracking.fix_key),
        )
        for tracking in trackings
    ]


def _load_latest_measurements(scope: AthleteScope) -> dict[str, MeasurementRecord]:
    candidate = aliased(MeasurementRecord)
    latest_analysis_id = (
        select(Analysis.id)
        .join(candidate)
        .where(scope.match_throws(), candidate.fix_key == FixTracking.fix_key)
        .order_by(*NEWEST_FIRST)
        .limit(1)
        .correlate(FixTracking)
    )
    tracked_keys = select(latest_analysis_id.scalar_subquery(), FixTracking.fix_key).where(
        scope.match_trackings()
    )
    statement = select(MeasurementRecord).where(
        tuple_(MeasurementRecord.analysis_id, MeasurementRecord.fix_key).in_(tracked_keys)
    )
    return {measurement.fix_key: measurement for measurement in db.session.scalars(statement)}


def _build_tracked_fix(
    tracking: FixTracking,
    observations: Sequence[FixObservation],
    latest_measurement: MeasurementRecord | None,
) -> TrackedFix:
    progress = tracker_rules.compute_rule_progress(observations, tracking.started_at)
    has_returned = tracking.resolved_at is not None and tracker_rules.has_fault_returned(
        observations, tracking.resolved_at
    )
    return TrackedFix(
        fix_key=tracking.fix_key,
        title=tracking.title,
        phase_name=tracking.phase_name,
        status=tracking.status,
        started_at=tracking.started_at,
        resolved_at=tracking.resolved_at,
        resolution_reason=tracking.resolution_reason,
        absent_count=progress.absent_count,
        required_absent_count=tracker_rules.REQUIRED_ABSENT_COUNT,
        phase_score_gain=progress.phase_score_gain,
        required_phase_score_gain=tracker_rules.REQUIRED_PHASE_SCORE_GAIN,
        metric=_build_metric_trend(tracking, observations, latest_measurement),
        has_returned=has_returned,
    )


def _build_metric_trend(
    tracking: FixTracking,
    observations: Sequence[FixObservation],
    latest_measurement: MeasurementRecord | None,
) -> MetricTrend | None:
    if latest_measurement is None:
        return None
    measured = tracker_rules.select_latest_version(
        [observation for observation in observations if observation.value is not None]
    )
    earlier_values = [item.value for item in measured if item.thrown_at <= tracking.started_at]
    later_values = [item.value for item in measured if item.thrown_at > tracking.started_at]
    return MetricTrend(
        label=latest_measurement.label,
        unit=latest_measurement.unit,
        unit_description=latest_measurement.unit_description,
        start_value=earlier_values[-1] if earlier_values else None,
        latest_value=later_values[-1] if later_values else None,
        is_failing=latest_measurement.status == CheckStatus.FAILED,
    )
