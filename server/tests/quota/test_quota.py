from collections import Counter
from datetime import UTC, datetime
from functools import partial

import pytest

from sectorline.analyses.models import Analysis
from tests.factories import create_analysis, create_user, create_video
from tests.support import clients
from tests.support.api import (
    build_video_body,
    get_error,
    get_used_count,
    post_analysis,
    submit_analysis,
)
from tests.support.clients import run_concurrently
from tests.support.database import count_rows

# 23:59 on 1 July in New York.
ONE_MINUTE_TO_MIDNIGHT = datetime(2030, 7, 2, 3, 59, tzinfo=UTC)


@pytest.fixture
def user(app, clock):
    clock.move_to(ONE_MINUTE_TO_MIDNIGHT, tick=False)
    return create_user(time_zone="America/New_York")


@pytest.fixture
def video_id(user):
    return create_video(user).id


def exhaust_quota(client, video_id):
    return [submit_analysis(client, video_id) for _ in range(10)]


def test_eleventh_analysis_is_refused_with_the_local_midnight(client, video_id):
    exhaust_quota(client, video_id)

    response = post_analysis(client, video_id)

    assert get_error(response) == (429, "quota_exceeded")
    assert response.json["resetsAt"] == "2030-07-02T04:00:00Z"
    assert count_rows(Analysis) == 10


def test_no_upload_starts_past_the_quota(client, video_id):
    exhaust_quota(client, video_id)

    assert get_error(client.post("/videos", json=build_video_body())) == (429, "quota_exceeded")


def test_repeated_requests_succeed_past_the_quota(client, video_id):
    analysis_id = client.get(exhaust_quota(client, video_id)[-1]).json["id"]

    assert client.post("/videos", json=build_video_body(id=str(video_id))).status_code == 200
    assert post_analysis(client, video_id, id=analysis_id).status_code == 200


def test_retry_past_the_quota_is_refused_and_not_counted(client, user, video_id):
    path = f"/analyses/{create_analysis(user, status='failed').id}"
    exhaust_quota(client, video_id)

    assert get_error(client.post(f"{path}/retry")) == (429, "quota_exceeded")
    assert client.get(path).json["remainingRetryCount"] == 3


def test_twenty_concurrent_submissions_charge_exactly_ten(client, user):
    video_ids = [create_video(user).id for _ in range(20)]

    responses = run_concurrently(partial(post_analysis, client), video_ids)

    assert Counter(response.status_code for response in responses) == {200: 10, 429: 10}
    assert get_used_count(client) == count_rows(Analysis) == 10


def test_quota_is_per_user(client, create_client, video_id):
    submit_analysis(client, video_id)

    assert get_used_count(create_client(create_user(time_zone="America/New_York"))) == 0


def test_quota_resets_at_local_midnight(client, clock, video_id):
    exhaust_quota(client, video_id)

    clock.shift(60)

    assert post_analysis(client, video_id).status_code == 200
    assert get_used_count(client) == 1


def test_changing_time_zone_does_not_start_a_new_day(client, video_id):
    submit_analysis(client, video_id)
    expected_quota = client.get("/me").json["quota"]

    response = client.patch("/me", json={"timeZone": "Pacific/Auckland"})

    assert response.json["quota"] == expected_quota


def test_earlier_throw_is_charged_on_the_day_it_is_accepted(client, video_id):
    submit_analysis(client, video_id, thrownAt="2030-06-20T12:00:00Z")

    assert get_used_count(client) == 1


def test_refund_after_midnight_does_not_add_to_the_new_day(client, clock, video_id):
    path = submit_analysis(client, video_id)
    clock.shift(90)
    submit_analysis(client, video_id)

    clock.shift(40)

    assert client.get(path).json["errorCode"] == "timeout"
    assert get_used_count(client) == 1


def test_deleting_an_analysis_refunds_nothing(client, video_id):
    client.delete(submit_analysis(client, video_id))

    assert get_used_count(client) == 1


def test_daily_limit_is_a_setting(create_test_app, user, video_id):
    client = clients.create_client(create_test_app(daily_analysis_limit=11), user)
    exhaust_quota(client, video_id)

    assert post_analysis(client, video_id).status_code == 200


def test_refunded_analyses_have_a_daily_cap(create_test_app, clock, user, video_id):
    client = clients.create_client(create_test_app(daily_refund_limit=1), user)
    clock.shift(60)
    submit_analysis(client, video_id)
    clock.shift(120)

    response = post_analysis(client, video_id)

    assert get_error(response) == (429, "rate_limited")
    assert response.json["resetsAt"] == "2030-07-03T04:00:00Z"
