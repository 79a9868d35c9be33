from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sectorline.analyses.schemas import TrackingStatus
from sectorline.database import Base
from sectorline.engine.enums import ThrowEvent
from sectorline.progress.schemas import ResolutionReason


class FixTracking(Base):
    __tablename__ = "fix_trackings"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    athlete_key: Mapped[str] = mapped_column(primary_key=True)
    event: Mapped[ThrowEvent] = mapped_column(primary_key=True)
    fix_key: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    """As the athlete was told it, so for their hand and the direction of their fault."""
    phase_name: Mapped[str]
    started_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
    resolution_reason: Mapped[ResolutionReason | None]

    @property
    def status(self) -> TrackingStatus:
        return TrackingStatus.ACTIVE if self.resolved_at is None else TrackingStatus.RESOLVED
