"""Checks on an analysis's details that depend on its event or on the clock."""

from datetime import datetime, timedelta

from sectorline.analyses.schemas import AnalysisUpdate
from sectorline.clock import get_utc_now
from sectorline.engine.enums import ThrowEvent
from sectorline.error_codes import ErrorCode
from sectorline.errors import ApiError
from sectorline.limits import INPUT_LIMITS, Range

MAX_CLOCK_SKEW = timedelta(hours=1)


def check_event_ranges(details: AnalysisUpdate, event: ThrowEvent) -> None:
    _check_range("distance", details.distance, INPUT_LIMITS.distance_m[event])
    _check_range(
        "implementWeightKg", details.implement_weight_kg, INPUT_LIMITS.implement_weight_kg[event]
    )


def check_not_in_future(thrown_at: datetime) -> None:
    if thrown_at > get_utc_now() + MAX_CLOCK_SKEW:
        message = f"thrownAt={thrown_at.isoformat()} is in the future"
        raise ApiError(ErrorCode.INVALID_REQUEST, message)


def _check_range(name: str, value: float | None, limits: Range) -> None:
    if value is not None and value not in limits:
        message = f"{name}={value} is outside {limits.minimum} to {limits.maximum}"
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
