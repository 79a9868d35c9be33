"""Selects one athlete's throws of one event, which trend, tracker and comparison all work on."""

from dataclasses import dataclass
from typing import Self
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, tuple_
from sqlalchemy.orm import aliased

from sectorline.analyses.models import Analysis
from sectorline.analyses.schemas import AnalysisStatus
from sectorline.engine.enums import ThrowEvent
from sectorline.progress.models import FixTracking

OLDEST_FIRST = (Analysis.thrown_at, Analysis.created_at, Analysis.id)


@dataclass(frozen=True)
class AthleteScope:
    user_id: UUID
    athlete_key: str
    event: ThrowEvent

    @classmethod
    def from_analysis(cls, analysis: Analysis) -> Self:
        return cls(analysis.user_id, analysis.athlete_key, analysis.event)

    def match_analyses(self, entity: type[Analysis] = Analysis) -> ColumnElement[bool]:
        """Match every completed analysis, re-analyses included."""
        return and_(
            entity.user_id == self.user_id,
            entity.athlete_key == self.athlete_key,
            entity.event == self.event,
            entity.status == AnalysisStatus.COMPLETE,
        )

    def match_throws(self) -> ColumnElement[bool]:
        """Match the latest completed analysis of each video, so that a throw counts once."""
        newer = aliased(Analysis)
        has_newer_analysis = exists().where(
            self.match_analyses(newer),
            newer.video_id == Analysis.video_id,
            tuple_(newer.created_at, newer.id) > tuple_(Analysis.created_at, Analysis.id),
        )
        return and_(self.match_analyses(), ~has_newer_analysis)

    def match_trackings(self) -> ColumnElement[bool]:
        return and_(
            FixTracking.user_id == self.user_id,
            FixTracking.athlete_key == self.athlete_key,
            FixTracking.event == self.event,
        )
