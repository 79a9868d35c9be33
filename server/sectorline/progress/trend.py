"""The points of the score and distance charts, and personal bests."""

from collections.abc import Sequence

from sqlalchemy import select

from sectorline.analyses.models import Analysis
from sectorline.database import db
from sectorline.engine.enums import CameraView, ThrowType
from sectorline.progress.schemas import DistancePoint, TrendPoint
from sectorline.progress.scope import OLDEST_FIRST, AthleteScope

_POINT_STATEMENT = select(
    Analysis.id.label("analysis_id"), Analysis.thrown_at, Analysis.camera_view, Analysis.throw_type
).order_by(*OLDEST_FIRST)


class MeasuredThrow(DistancePoint):
    """A throw whose distance the user entered."""

    camera_view: CameraView
    throw_type: ThrowType
    model_version: str


def list_score_points(scope: AthleteScope) -> list[TrendPoint]:
    statement = _POINT_STATEMENT.add_columns(Analysis.score, Analysis.model_version)
    rows = db.session.execute(statement.where(scope.match_analyses()))
    return [TrendPoint(**row) for row in rows.mappings()]


def list_measured_throws(scope: AthleteScope) -> list[MeasuredThrow]:
    statement = _POINT_STATEMENT.add_columns(
        Analysis.distance, Analysis.implement_weight_kg, Analysis.model_version
    )
    rows = db.session.execute(statement.where(scope.match_throws(), Analysis.distance.is_not(None)))
    return [MeasuredThrow(**row) for row in rows.mappings()]


def list_personal_bests(throws: Sequence[DistancePoint]) -> list[DistancePoint]:
    """Return the first longest throw with each implement weight, the most recently used first."""
    weights_kg = dict.fromkeys(throw.implement_weight_kg for throw in reversed(throws))
    return [
        max(
            (throw for throw in throws if throw.implement_weight_kg == weight_kg),
            key=lambda throw: throw.distance,
        )
        for weight_kg in weights_kg
    ]
