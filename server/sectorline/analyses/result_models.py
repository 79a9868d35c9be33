"""The rows of a completed analysis. Their attributes match sectorline.engine.report's."""

from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sectorline.database import Base
from sectorline.engine.report import CheckStatus, FixImpact, FixKind, MeasurementUnit

AnalysisId = Annotated[UUID, mapped_column(ForeignKey("analyses.id", ondelete="CASCADE"))]


class PhaseRecord(Base):
    __tablename__ = "phases"

    analysis_id: Mapped[AnalysisId] = mapped_column(primary_key=True)
    order: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    sub_score: Mapped[float | None]
    comment: Mapped[str]
    start_sec: Mapped[float | None]
    end_sec: Mapped[float | None]
    key_frame_sec: Mapped[float | None]


class StrengthRecord(Base):
    __tablename__ = "strengths"

    analysis_id: Mapped[AnalysisId] = mapped_column(primary_key=True)
    order: Mapped[int] = mapped_column(primary_key=True)
    text: Mapped[str]


class DrillRecord(Base):
    __tablename__ = "drills"

    fix_id: Mapped[UUID] = mapped_column(
        ForeignKey("fixes.id", ondelete="CASCADE"), primary_key=True
    )
    order: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    prescription: Mapped[str]
    cues: Mapped[list[str]]
    equipment: Mapped[str]
    how_to: Mapped[str]
    safety_note: Mapped[str]


class FixRecord(Base):
    __tablename__ = "fixes"
    __table_args__ = (UniqueConstraint("analysis_id", "rank"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    analysis_id: Mapped[AnalysisId]
    rank: Mapped[int]
    fix_key: Mapped[str]
    kind: Mapped[FixKind]
    impact: Mapped[FixImpact]
    title: Mapped[str]
    explanation: Mapped[str]
    cue: Mapped[str]
    phase_name: Mapped[str]

    drills: Mapped[list[DrillRecord]] = relationship(
        order_by=DrillRecord.order, passive_deletes="all", lazy="selectin"
    )


class MeasurementRecord(Base):
    __tablename__ = "measurements"

    analysis_id: Mapped[AnalysisId] = mapped_column(primary_key=True)
    order: Mapped[int] = mapped_column(primary_key=True)
    fix_key: Mapped[str]
    label: Mapped[str]
    phase_name: Mapped[str]
    value: Mapped[float]
    unit: Mapped[MeasurementUnit]
    unit_description: Mapped[str]
    target_min: Mapped[float | None]
    target_max: Mapped[float | None]
    scale_min: Mapped[float]
    scale_max: Mapped[float]
    noise: Mapped[float]
    score: Mapped[float]
    status: Mapped[CheckStatus]
    time_sec: Mapped[float]
    joints: Mapped[list[str]]
    cue: Mapped[str]
    is_displaced: Mapped[bool]


class UnmeasuredCheckRecord(Base):
    __tablename__ = "unmeasured_checks"

    analysis_id: Mapped[AnalysisId] = mapped_column(primary_key=True)
    order: Mapped[int] = mapped_column(primary_key=True)
    fix_key: Mapped[str]
    label: Mapped[str]
    phase_name: Mapped[str]
    reason: Mapped[str]


class KeyFrameRecord(Base):
    """The frame at a phase's key_frame_sec or at the time_sec of a fix's measurement."""

    __tablename__ = "key_frames"

    analysis_id: Mapped[AnalysisId] = mapped_column(primary_key=True)
    time_sec: Mapped[float] = mapped_column(primary_key=True)
    image_key: Mapped[str]
    athlete_box: Mapped[dict[str, float]] = mapped_column(JSONB)
    joint_positions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
