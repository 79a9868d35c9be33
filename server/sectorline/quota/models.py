from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sectorline.database import Base


class QuotaCharge(Base):
    """One entry of the quota ledger. It outlives its analysis, so a deletion refunds nothing."""

    __tablename__ = "quota_charges"
    __table_args__ = (Index(None, "user_id", "local_date"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    analysis_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("analyses.id", ondelete="SET NULL"), index=True
    )
    local_date: Mapped[date]
    resets_at: Mapped[datetime]
    """The end of the quota day, fixed by the day's first charge."""
    refunded_at: Mapped[datetime | None]
