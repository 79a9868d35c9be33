from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from sectorline.engine.enums import Handedness, ThrowEvent
from sectorline.quota.schemas import Quota
from sectorline.schema import CamelCaseModel
from sectorline.text import DisplayName

_TIME_ZONES = available_timezones()


def _validate_time_zone(time_zone: str) -> str:
    if time_zone not in _TIME_ZONES:
        raise ValueError(f"{time_zone=} is not an IANA time zone")
    return time_zone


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
    """Omitted and null fields keep their values."""

    display_name: DisplayName | None = None
    default_event: ThrowEvent | None = None
    handedness: Handedness | None = None
    units: DistanceUnit | None = None
    time_zone: Annotated[str, AfterValidator(_validate_time_zone)] | None = None
