from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from sectorline.analyses.result_models import (
    FixRecord,
    KeyFrameRecord,
    MeasurementRecord,
    PhaseRecord,
    StrengthRecord,
    UnmeasuredCheckRecord,
)
from sectorline.analyses.schemas import AnalysisStatus
from sectorline.clock import get_utc_now
from sectorline.database import Base
from sectorline.engine.enums import CameraView, Handedness, ShotStyle, ThrowEvent, ThrowType
from sectorline.error_codes import ErrorCode
from sectorline.text import build_athlete_key
from sectorline.users.models import User
from sectorline.videos.keys import VideoKeys
from sectorline.videos.models import Video

MAX_RETRY_COUNT = 3
PENDING_STATUSES = (AnalysisStatus.QUEUED, AnalysisStatus.ANALYSING)


class Analysis(Base):
    __tablename__ = "analyses"
    __table_args__ = (
        Index("ix_analyses_history", "user_id", "thrown_at", "created_at", "id"),
        Index("ix_analyses_event", "user_id", "event", "thrown_at", "created_at", "id"),
        Index("ix_analyses_athlete", "user_id", "athlete_key", "thrown_at", "created_at", "id"),
        Index(
            "ix_analyses_pending",
            "user_id",
            postgresql_where=text("status IN ('queued', 'analysing')"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    video_id: Mapped[UUID] = mapped_column(ForeignKey("videos.id", ondelete="CASCADE"), index=True)
    event: Mapped[ThrowEvent]
    focus_areas: Mapped[list[str]]
    handedness: Mapped[Handedness]
    shot_style: Mapped[ShotStyle | None]

    # Editable details
    title: Mapped[str | None]
    note: Mapped[str | None]
    athlete_label: Mapped[str | None]
    athlete_key: Mapped[str] = mapped_column(default="")
    """Follows athlete_label. Queries match on it, and it is empty for the account holder."""
    distance: Mapped[float | None]
    """Metres."""
    implement_weight_kg: Mapped[float | None]
    thrown_at: Mapped[datetime]

    # State
    status: Mapped[AnalysisStatus] = mapped_column(default=AnalysisStatus.QUEUED)
    error_code: Mapped[ErrorCode | None]
    no_throw: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    retry_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    queued_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    completed_at: Mapped[datetime | None]

    # Result, set when the status is complete
    score: Mapped[float | None]
    model_version: Mapped[str | None]
    camera_view: Mapped[CameraView | None]
    throw_type: Mapped[ThrowType | None]
    turn_count: Mapped[int | None]
    release_sec: Mapped[float | None]
    thumbnail_key: Mapped[str | None]
    pose_track: Mapped[dict[str, Any] | None] = mapped_column(
        JSON(none_as_null=True), deferred=True
    )

    user: Mapped[User] = relationship()
    video: Mapped[Video] = relationship()
    phases: Mapped[list[PhaseRecord]] = relationship(
        order_by=PhaseRecord.order, passive_deletes="all"
    )
    strengths: Mapped[list[StrengthRecord]] = relationship(
        order_by=StrengthRecord.order, passive_deletes="all"
    )
    fixes: Mapped[list[FixRecord]] = relationship(order_by=FixRecord.rank, passive_deletes="all")
    measurements: Mapped[list[MeasurementRecord]] = relationship(
        order_by=MeasurementRecord.order, passive_deletes="all"
    )
    unmeasured_checks: Mapped[list[UnmeasuredCheckRecord]] = relationship(
        order_by=UnmeasuredCheckRecord.order, passive_deletes="all"
    )
    key_frames: Mapped[list[KeyFrameRecord]] = relationship(passive_deletes="all")

    @validates("athlete_label")
    def _update_athlete_key(self, _attribute: str, athlete_label: str | None) -> str | None:
        self.athlete_key = build_athlete_key(athlete_label)
        return athlete_label

    @property
    def is_pending(self) -> bool:
        return self.status in PENDING_STATUSES

    @property
    def remaining_retry_count(self) -> int:
        return MAX_RETRY_COUNT - self.retry_count

    @property
    def video_keys(self) -> VideoKeys:
        return VideoKeys(self.user_id, self.video_id)


NEWEST_FIRST = (Analysis.thrown_at.desc(), Analysis.created_at.desc(), Analysis.id.desc())
"""The order of History, which the indexes serve."""
