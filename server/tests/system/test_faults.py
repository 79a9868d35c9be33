"""Each fault ends in a result, or in a reason and a way to retry, and is charged at most once."""

import sys
from contextlib import ExitStack

import pytest
import requests
from sqlalchemy import delete
from sqlalchemy.exc import OperationalError

from dev.processes import build_environment, run_process, run_production_api, wait_until
from sectorline.analyses.models import Analysis
from sectorline.clock import get_utc_now
from sectorline.database import db
from sectorline.job_queue import RECOVERY_INTERVAL, TaskName
from sectorline.videos.models import Video
from tests.factories import create_completed_analysis
from tests.support.api import (
    get_error,
    get_outcome,
    get_used_count,
    post_analysis,
    script_engine,
    submit_analysis,
    upload_video,
)
from tests.support.clients import create_client
from tests.support.database import list_populated_tables, listen_to_event
from tests.support.jobs import pop_job, run_task
from tests.support.outages import simulate_database_outage, simulate_object_store_outage


@pytest.fixture
def run_recovery(app, run_jobs, time_machine):
    def run_recovery_task():
        time_machine.move_to(get_utc_now() + RECOVERY_INTERVAL)
        run_task(app, TaskName.RECOVER_ANALYSES)
        run_jobs()

    return run_recovery_task


def assert_complete_and_charged_once(client, path):
    assert get_outcome(client, path) == ("complete", None)
    assert get_used_count(client) == 1


def test_analysis_of_a_killed_worker_is_run_again(client, run_recovery, settings, tmp_path):
    script_engine(client, {"kind": "no_answer"})
    path = submit_analysis(client)
    environment = build_environment(settings) | {"TMPDIR": str(tmp_path)}
    with run_process([sys.executable, "-m", "dev", "worker"], environment, tmp_path / "log"):
        wait_until(lambda: client.get(path).json["thumbnailUrl"])
    script_engine(client)
    assert get_outcome(client, path) == ("analysing", None)

    run_recovery()

    assert_complete_and_charged_once(client, path)


def test_analysis_of_a_live_worker_is_not_run_again(client, engine, run_jobs, run_recovery):
    engine.side_effects = [lambda _: run_recovery()]
    path = submit_analysis(client)

    run_jobs()

    assert len(engine.requests) == 1
    assert_complete_and_charged_once(client, path)


def test_deleting_an_analysis_during_its_job_leaves_nothing(client, engine, object_store, run_jobs):
    path = submit_analysis(client)

    def delete_analysis(_request):
        client.delete(path)
        run_jobs()

    engine.side_effects = [delete_analysis]

    run_jobs()

    assert list_populated_tables() == {"users", "quota_charges"}
    assert list(object_store.list_keys("")) == []


def test_analysis_that_is_deleted_during_its_read_is_returned_whole(client, user):
    path = f"/analyses/{create_completed_analysis(user).id}"

    def delete_analysis(_analysis, _context):
        with db.engine.begin() as connection:
            connection.execute(delete(Video))

    with listen_to_event(Analysis, "load", delete_analysis):
        response = client.get(path)

    assert len(response.json["result"]["fixes"]) == 3


def test_submission_during_a_redis_outage_runs_afterwards(
    client, closed_port, create_test_app, run_recovery, user
):
    video_id = upload_video(client)
    app_without_redis = create_test_app(redis_url=f"redis://127.0.0.1:{closed_port}")
    path = submit_analysis(create_client(app_without_redis, user), video_id)

    run_recovery()

    assert_complete_and_charged_once(client, path)


@pytest.mark.usefixtures("app")
def test_codes_are_sent_and_limited_per_process_during_a_redis_outage(
    closed_port, settings, unreachable_s3_settings, tmp_path
):
    process_count = 2
    environment = build_environment(settings, unreachable_s3_settings) | {
        "REDIS_URL": f"redis://127.0.0.1:{closed_port}",
        "CODE_ADDRESS_RATE_LIMIT": "1 per hour",
        "WEB_CONCURRENCY": str(process_count),
    }

    with run_production_api(environment, tmp_path / "log") as api_url:
        statuses = {
            requests.post(f"{api_url}/auth/code", json={"email": "sam@example.com"}).status_code
            for _ in range(process_count + 1)
        }

    assert statuses == {204, 429}


def test_submission_during_an_object_store_outage_is_not_charged(client, unreachable_s3_settings):
    video_id = upload_video(client)

    with simulate_object_store_outage(unreachable_s3_settings):
        response = post_analysis(client, video_id)

    assert get_error(response) == (503, "service_unavailable")
    assert get_used_count(client) == 0


def test_job_during_an_object_store_outage_can_be_retried(
    app, client, run_jobs, unreachable_s3_settings
):
    path = submit_analysis(client)
    with simulate_object_store_outage(unreachable_s3_settings):
        run_task(app, *pop_job(app))
    assert get_outcome(client, path) == ("failed", "service_unavailable")

    client.post(f"{path}/retry")
    run_jobs()

    assert_complete_and_charged_once(client, path)


def test_submission_during_a_database_outage_can_be_repeated(client, closed_port):
    video_id = upload_video(client)

    with simulate_database_outage(closed_port):
        response = post_analysis(client, video_id)

    assert get_error(response) == (503, "service_unavailable")
    assert post_analysis(client, video_id).status_code == 200


def test_job_that_loses_the_database_is_run_again(
    client, closed_port, engine, run_jobs, run_recovery
):
    path = submit_analysis(client)
    with ExitStack() as outage:
        engine.side_effects = [
            lambda _: outage.enter_context(simulate_database_outage(closed_port))
        ]
        with pytest.raises(OperationalError):
            run_jobs()

    run_recovery()

    assert_complete_and_charged_once(client, path)
