"""The quota ledger. No function here commits."""

import math
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select, update

from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.error_codes import ErrorCode
from sectorline.errors import ApiError
from sectorline.extensions import get_settings
from sectorline.quota.day import QuotaDay, find_quota_day
from sectorline.quota.models import QuotaCharge
from sectorline.quota.schemas import Quota
from sectorline.users.models import User


@dataclass(frozen=True)
class _Usage:
    day: QuotaDay
    used_count: int
    refunded_count: int


def get_quota(user: User) -> Quota:
    usage = _get_usage(user)
    return Quota(
        daily_limit=get_settings().daily_analysis_limit,
        used_count=usage.used_count,
        resets_at=usage.day.resets_at,
    )


def check_quota(user: User) -> None:
    """Raise ApiError unless the user can start another analysis today."""
    _check_usage(_get_usage(user))


def charge_quota(user: User, analysis_id: UUID) -> None:
    """Check the quota and add a charge. The caller holds the user's lock."""
    usage = _get_usage(user)
    _check_usage(usage)
    db.session.add(
        QuotaCharge(
            user_id=user.id,
            analysis_id=analysis_id,
            local_date=usage.day.local_date,
            resets_at=usage.day.resets_at,
        )
    )


def refund_quota(analysis_id: UUID) -> None:
    db.session.execute(
        update(QuotaCharge)
        .where(QuotaCharge.analysis_id == analysis_id, QuotaCharge.refunded_at.is_(None))
        .values(refunded_at=get_utc_now())
    )


def _get_usage(user: User) -> _Usage:
    last_charge = db.session.scalar(
        select(QuotaCharge)
        .where(QuotaCharge.user_id == user.id)
        .order_by(QuotaCharge.local_date.desc())
        .limit(1)
    )
    last_day = QuotaDay(last_charge.local_date, last_charge.resets_at) if last_charge else None
    day = find_quota_day(get_utc_now(), user.time_zone, last_day)
    charge_count, refunded_count = db.session.execute(
        select(func.count(), func.count(QuotaCharge.refunded_at)).where(
            QuotaCharge.user_id == user.id, QuotaCharge.local_date == day.local_date
        )
    ).one()
    return _Usage(day, charge_count - refunded_count, refunded_count)


def _check_usage(usage: _Usage) -> None:
    settings = get_settings()
    if usage.used_count >= settings.daily_analysis_limit:
        error_code = ErrorCode.QUOTA_EXCEEDED
        message = f"used_count={usage.used_count} reached the daily analysis limit"
    elif usage.refunded_count >= settings.daily_refund_limit:
        error_code = ErrorCode.RATE_LIMITED
        message = f"refunded_count={usage.refunded_count} reached the daily refund limit"
    else:
        return
    resets_at = usage.day.resets_at
    retry_after_sec = math.ceil((resets_at - get_utc_now()).total_seconds())
    raise ApiError(error_code, message, resets_at=resets_at, retry_after_sec=retry_after_sec)
