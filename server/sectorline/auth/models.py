from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sectorline.database import Base


class SignInCode(Base):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RevokedToken(Base):
    __tablename__ = "revoked_tokens"

    token_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
