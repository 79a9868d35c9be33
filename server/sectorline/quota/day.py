"""The quota day: a calendar day in the user's time zone."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class QuotaDay:
    local_date: date
    resets_at: datetime


def find_quota_day(now: datetime, time_zone: str, last_charged_day: QuotaDay | None) -> QuotaDay:
    """Return the quota day that holds now.

    A change of time_zone cannot start a day early: a day that has been charged keeps its end, and
    a date is never used twice.
    """
    if last_charged_day and now < last_charged_day.resets_at:
        return last_charged_day
    zone = ZoneInfo(time_zone)
    local_date = now.astimezone(zone).date()
    if last_charged_day:
        local_date = max(local_date, last_charged_day.local_date + ONE_DAY)
    next_midnight = datetime.combine(local_date + ONE_DAY, time.min, zone)
    return QuotaDay(local_date, next_midnight.astimezone(UTC))
