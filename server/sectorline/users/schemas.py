from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sectorline.engine.enums import Handedness, ThrowEvent
from sectorline.quota.schemas import Quota
from sectorline.schema import CamelCaseModel


class DistanceUnit(StrEnum):
    M = auto()
    FT = auto()


class Profile(CamelCaseModel):
    id: UUID
    email: str
    display_name: str | None
    """None until onboarding is saved."""
    default_event: ThrowEvent
    handedness: Handedness
    units: DistanceUnit
    time_zone: str
    created_at: datetime
    quota: Quota
    pending_analysis_count: int


class ProfileUpdate(CamelCaseModel):
    """Omitted fields keep their values."""

    display_name: str | None = None
    default_event: ThrowEvent | None = None
    handedness: Handedness | None = None
    units: DistanceUnit | None = None
    time_zone: str | None = None
