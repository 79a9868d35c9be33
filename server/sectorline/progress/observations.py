"""Loads what each of an athlete's throws says about each tracked fix."""

from collections import defaultdict

from sqlalchemy import and_, select

from sectorline.analyses.models import Analysis
from sectorline.analyses.result_models import FixRecord, MeasurementRecord, PhaseRecord
from sectorline.database import db
from sectorline.engine.report import FixKind
from sectorline.progress.models import FixTracking
from sectorline.progress.scope import OLDEST_FIRST, AthleteScope
from sectorline.progress.tracker_rules import FixObservation


def load_observations(scope: AthleteScope) -> defaultdict[str, list[FixObservation]]:
    """Return each tracked fix key's observations in date order, with one query."""
    is_tracked_phase = and_(
        PhaseRecord.analysis_id == Analysis.id, PhaseRecord.name == FixTracking.phase_name
    )
    is_tracked_measurement = and_(
        MeasurementRecord.analysis_id == Analysis.id,
        MeasurementRecord.fix_key == FixTracking.fix_key,
    )
    is_tracked_fix = and_(
        FixRecord.analysis_id == Analysis.id, FixRecord.fix_key == FixTracking.fix_key
    )
    statement = (
        select(
            FixTracking.fix_key,
            Analysis.thrown_at,
            Analysis.model_version,
            PhaseRecord.sub_score,
            MeasurementRecord.value,
            MeasurementRecord.is_displaced,
            FixRecord.kind,
        )
        .join_from(Analysis, FixTracking, scope.match_trackings())
        .outerjoin(PhaseRecord, is_tracked_phase)
        .outerjoin(MeasurementRecord, is_tracked_measurement)
        .outerjoin(FixRecord, is_tracked_fix)
        .where(scope.match_throws())
        .order_by(*OLDEST_FIRST)
    )
    observations_by_fix_key = defaultdict(list)
    for row in db.session.execute(statement):
        observations_by_fix_key[row.fix_key].append(
            FixObservation(
                thrown_at=row.thrown_at,
                model_version=row.model_version,
                value=row.value,
                phase_sub_score=row.sub_score,
                is_top_three_fault=row.kind == FixKind.FAULT,
                is_displaced=bool(row.is_displaced),
            )
        )
    return observations_by_fix_key
