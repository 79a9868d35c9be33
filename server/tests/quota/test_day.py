from datetime import UTC, datetime, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sectorline.quota.day import find_quota_day

instants = st.timedeltas(timedelta(0), timedelta(days=3650)).map(
    lambda offset: datetime(2024, 1, 1, tzinfo=UTC) + offset
)
time_zones = st.timezone_keys(allow_prefix=False)
intervals = st.timedeltas(timedelta(0), timedelta(hours=30))


def get_local_date(instant, time_zone):
    return instant.astimezone(ZoneInfo(time_zone)).date()


@given(instants, time_zones)
def test_day_ends_when_the_local_date_changes(now, time_zone):
    day = find_quota_day(now, time_zone, None)

    assert day.local_date == get_local_date(now, time_zone)
    assert day.local_date == get_local_date(day.resets_at - timedelta(seconds=1), time_zone)
    assert day.local_date < get_local_date(day.resets_at, time_zone)


@given(instants, time_zones, intervals)
def test_earlier_charge_in_the_same_time_zone_changes_nothing(start, time_zone, interval):
    last_day = find_quota_day(start, time_zone, None)

    day = find_quota_day(start + interval, time_zone, last_day)

    assert day == find_quota_day(start + interval, time_zone, None)


@given(instants, st.lists(st.tuples(intervals, time_zones), min_size=2, max_size=12))
def test_changes_of_time_zone_never_end_a_day_early_or_repeat_a_date(now, steps):
    charges, day = [], None
    for interval, time_zone in steps:
        now += interval
        day = find_quota_day(now, time_zone, day)
        charges.append((now, day))

    for (_, earlier_day), (charged_at, day) in pairwise(charges):
        assert charged_at < day.resets_at
        assert day == earlier_day or (
            charged_at >= earlier_day.resets_at and day.local_date > earlier_day.local_date
        )


@pytest.mark.parametrize(
    ("time_zone", "day_start", "expected_hours"),
    [
        ("Europe/London", "2024-03-31T00:00Z", 23),
        ("Europe/London", "2024-10-26T23:00Z", 25),
        pytest.param("America/Santiago", "2024-09-07T04:00Z", 24, id="midnight is skipped"),
        pytest.param("America/Santiago", "2024-04-06T03:00Z", 25, id="last hour is repeated"),
        pytest.param("America/Havana", "2024-11-02T04:00Z", 24, id="midnight is repeated"),
    ],
)
def test_day_length_follows_daylight_saving(time_zone, day_start, expected_hours):
    now = datetime.fromisoformat(day_start)

    assert find_quota_day(now, time_zone, None).resets_at - now == timedelta(hours=expected_hours)
