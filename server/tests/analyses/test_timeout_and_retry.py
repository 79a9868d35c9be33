import pytest

from sectorline.job_queue import TaskName
from tests.factories import create_analysis
from tests.support.api import (
    get_error,
    get_outcome,
    get_used_count,
    script_engine,
    submit_analysis,
)
from tests.support.clients import create_client
from tests.support.jobs import run_queued_jobs, run_task


@pytest.fixture
def failed_path(client, run_jobs):
    script_engine(client, {"kind": "no_throw"})
    path = submit_analysis(client)
    run_jobs()
    return path


@pytest.mark.parametrize(
    ("age_sec", "expected_outcome", "expected_used_count"),
    [(110, ("queued", None), 1), (120, ("failed", "timeout"), 0)],
)
def test_timeout_and_its_refund_need_no_worker(
    client, clock, age_sec, expected_outcome, expected_used_count
):
    path = submit_analysis(client)

    clock.shift(age_sec)

    assert get_outcome(client, path) == expected_outcome
    assert get_used_count(client) == expected_used_count


def test_scheduler_enforces_the_timeout_without_a_request(app, clock, user):
    analysis = create_analysis(user, status="analysing")
    clock.shift(120)

    run_task(app, TaskName.RECOVER_ANALYSES)

    assert (analysis.status, analysis.error_code) == ("failed", "timeout")


def test_engine_that_does_not_answer_times_out(create_test_app, user):
    app = create_test_app(analysis_timeout_sec=1)
    client = create_client(app, user)
    script_engine(client, {"kind": "no_answer"})
    path = submit_analysis(client)

    run_queued_jobs(app)

    assert get_outcome(client, path) == ("failed", "timeout")


def test_late_result_is_dropped_with_its_images(client, clock, engine, object_store, run_jobs):
    engine.side_effects = [lambda _: clock.shift(120)]
    path = submit_analysis(client)

    run_jobs()

    assert get_outcome(client, path) == ("failed", "timeout")
    assert not [key for key in object_store.list_keys("") if "frame" in key]


def test_late_result_does_not_finish_the_retry(app, client, clock, engine):
    path = submit_analysis(client)

    def time_out_and_retry(_request):
        clock.shift(120)
        client.post(f"{path}/retry")

    engine.side_effects = [time_out_and_retry]

    run_task(app, TaskName.RUN_ANALYSIS, client.get(path).json["id"])

    assert get_outcome(client, path) == ("queued", None)


def test_retry_clears_the_failure_and_charges_again(client, failed_path):
    analysis = client.post(f"{failed_path}/retry").json

    assert (analysis["status"], analysis["errorCode"], analysis["noThrow"]) == (
        "queued",
        None,
        None,
    )
    assert get_used_count(client) == 1


def test_retry_restarts_the_timeout(client, clock, run_jobs, failed_path):
    clock.shift(600)

    client.post(f"{failed_path}/retry")
    run_jobs()

    assert get_outcome(client, failed_path) == ("complete", None)


def test_repeated_retry_counts_once(client, failed_path):
    client.post(f"{failed_path}/retry")

    assert client.post(f"{failed_path}/retry").json["remainingRetryCount"] == 2
    assert get_used_count(client) == 1


def test_fourth_retry_is_refused(client, clock, failed_path):
    for _ in range(3):
        assert client.post(f"{failed_path}/retry").status_code == 200
        clock.shift(120)

    assert get_error(client.post(f"{failed_path}/retry")) == (409, "retry_limit_reached")
