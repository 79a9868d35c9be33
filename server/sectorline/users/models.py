from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from sectorline.clock import get_utc_now
from sectorline.database import Base
from sectorline.engine.enums import Handedness, ThrowEvent
from sectorline.users.schemas import DistanceUnit


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    default_event: Mapped[ThrowEvent] = mapped_column(default=ThrowEvent.DISCUS)
    handedness: Mapped[Handedness] = mapped_column(default=Handedness.RIGHT)
    handedness_changed_at: Mapped[datetime | None]
    units: Mapped[DistanceUnit] = mapped_column(default=DistanceUnit.M)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)


class DeletedAccount(Base):
    """The record that refuses a deleted account's address and tokens. It outlives the user."""

    __tablename__ = "deleted_accounts"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
