from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from sectorline.error_codes import ErrorCode
from sectorline.errors import ApiError


class Cursor(NamedTuple):
    """The sort key of the last analysis on a page. It stays valid if that analysis is deleted."""

    thrown_at: datetime
    created_at: datetime
    analysis_id: UUID

    def encode(self) -> str:
        text = f"{self.thrown_at.isoformat()} {self.created_at.isoformat()} {self.analysis_id}"
        return urlsafe_b64encode(text.encode()).decode()

    @classmethod
    def decode(cls, cursor: str) -> "Cursor":
        try:
            thrown_at, created_at, analysis_id = urlsafe_b64decode(cursor).decode().split()
            return cls(
                datetime.fromisoformat(thrown_at).astimezone(UTC),
                datetime.fromisoformat(created_at).astimezone(UTC),
                UUID(analysis_id),
            )
        except (ValueError, OverflowError) as error:
            raise ApiError(ErrorCode.INVALID_REQUEST, f"{cursor=} is malformed") from error
