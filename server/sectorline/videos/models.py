from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sectorline.clock import get_utc_now
from sectorline.database import Base
from sectorline.videos.keys import VideoKeys


class Video(Base):
    """One filmed throw: the uploaded file until it is cut, and the cut clip afterwards."""

    __tablename__ = "videos"
    __table_args__ = (Index("ix_videos_uncut", "uploaded_at", postgresql_where=text("NOT is_cut")),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    storage_key: Mapped[str | None]
    """None once an upload that could not be cut has been deleted."""
    size_bytes: Mapped[int]
    duration_sec: Mapped[float]
    trim_start_sec: Mapped[float]
    trim_end_sec: Mapped[float]
    rotation_deg: Mapped[int] = mapped_column(default=0)
    uploaded_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    """When the latest upload target was issued."""

    is_cut: Mapped[bool] = mapped_column(default=False)
    thumbnail_key: Mapped[str | None]
    frame_rate: Mapped[float | None]
    width_px: Mapped[int | None]
    height_px: Mapped[int | None]

    @property
    def object_keys(self) -> VideoKeys:
        return VideoKeys(self.user_id, self.id)
