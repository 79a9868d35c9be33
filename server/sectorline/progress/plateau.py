"""Finds the metrics that differ between an athlete's longest and shortest throws."""

import math
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from sectorline.analyses.result_models import MeasurementRecord
from sectorline.database import db
from sectorline.engine.enums import CameraView, ThrowType
from sectorline.engine.report import MeasurementUnit
from sectorline.progress.schemas import Plateau, PlateauFinding
from sectorline.progress.trend import MeasuredThrow

REQUIRED_THROW_COUNT = 9
MIN_SAMPLE_SIZE = REQUIRED_THROW_COUNT // 3
REQUIRED_STANDARD_ERROR_COUNT = 3


class _ThrowGroup(NamedTuple):
    camera_view: CameraView
    throw_type: ThrowType
    implement_weight_kg: float | None


class _Metric(NamedTuple):
    fix_key: str
    label: str
    unit: MeasurementUnit
    unit_description: str


@dataclass(frozen=True)
class _MeanEstimate:
    mean: float
    standard_error: float


def build_plateau(throws: Sequence[MeasuredThrow]) -> Plateau | None:
    """Compare the thirds of one group of like throws. throws are in date order."""
    if not throws:
        return None
    latest_version = throws[-1].model_version
    group, group_throws = _choose_group(
        [throw for throw in throws if throw.model_version == latest_version]
    )
    has_enough_throws = len(group_throws) >= REQUIRED_THROW_COUNT
    return Plateau(
        **group._asdict(),
        throw_count=len(group_throws),
        required_throw_count=REQUIRED_THROW_COUNT,
        findings=_list_findings(group_throws) if has_enough_throws else [],
    )


def _choose_group(throws: Sequence[MeasuredThrow]) -> tuple[_ThrowGroup, list[MeasuredThrow]]:
    """Return the most recently used group that is large enough, or else the largest."""
    throws_by_group = defaultdict(list)
    for throw in throws:
        group = _ThrowGroup(throw.camera_view, throw.throw_type, throw.implement_weight_kg)
        throws_by_group[group].append(throw)

    def compute_priority(group: _ThrowGroup) -> tuple[int, datetime]:
        group_throws = throws_by_group[group]
        return min(len(group_throws), REQUIRED_THROW_COUNT), group_throws[-1].thrown_at

    chosen_group = max(throws_by_group, key=compute_priority)
    return chosen_group, throws_by_group[chosen_group]


def _list_findings(throws: Sequence[MeasuredThrow]) -> list[PlateauFinding]:
    ranked_throws = sorted(throws, key=lambda throw: throw.distance)
    third_size = len(ranked_throws) // 3
    shortest_throws, longest_throws = ranked_throws[:third_size], ranked_throws[-third_size:]
    if shortest_throws[-1].distance == longest_throws[0].distance:
        return []

    shortest = _estimate_means([throw.analysis_id for throw in shortest_throws])
    longest = _estimate_means([throw.analysis_id for throw in longest_throws])
    separations = {
        metric: _count_standard_errors(shortest[metric], longest[metric])
        for metric in sorted(shortest.keys() & longest.keys())
    }
    return [
        PlateauFinding(
            **metric._asdict(),
            longest_mean=longest[metric].mean,
            shortest_mean=shortest[metric].mean,
        )
        for metric in sorted(separations, key=lambda metric: -separations[metric])
        if separations[metric] > REQUIRED_STANDARD_ERROR_COUNT
    ]


def _estimate_means(analysis_ids: Sequence[UUID]) -> dict[_Metric, _MeanEstimate]:
    metric_columns = (
        MeasurementRecord.fix_key,
        MeasurementRecord.label,
        MeasurementRecord.unit,
        MeasurementRecord.unit_description,
    )
    # A few values can agree by chance more closely than they can be measured.
    standard_deviation = func.greatest(
        func.stddev_samp(MeasurementRecord.value), func.avg(MeasurementRecord.noise)
    )
    statement = (
        select(
            *metric_columns,
            func.avg(MeasurementRecord.value),
            standard_deviation / func.sqrt(func.count()),
        )
        .where(MeasurementRecord.analysis_id.in_(analysis_ids))
        .group_by(*metric_columns)
        .having(func.count() >= MIN_SAMPLE_SIZE)
    )
    return {
        _Metric(fix_key, label, unit, description): _MeanEstimate(mean, float(standard_error))
        for fix_key, label, unit, description, mean, standard_error in db.session.execute(statement)
    }


def _count_standard_errors(first: _MeanEstimate, second: _MeanEstimate) -> float:
    return abs(first.mean - second.mean) / math.hypot(first.standard_error, second.standard_error)
