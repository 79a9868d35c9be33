from datetime import timedelta

import pytest

from sectorline.job_queue import ORPHAN_SWEEP_INTERVAL_MIN, RETENTION_INTERVAL, TaskName
from sectorline.videos.models import Video
from tests.support.api import (
    build_video_body,
    get_error,
    get_outcome,
    post_file,
    submit_analysis,
    upload_video,
)
from tests.support.database import count_rows
from tests.support.jobs import pop_job, run_task


@pytest.fixture
def run_sweeps_for_a_day(app, clock):
    def run_sweeps():
        for _ in range(24 * 60 // ORPHAN_SWEEP_INTERVAL_MIN):
            run_task(app, TaskName.DELETE_ORPHANS)
            clock.shift(timedelta(minutes=ORPHAN_SWEEP_INTERVAL_MIN))

    return run_sweeps


@pytest.mark.parametrize(
    ("age", "expected_count"),
    [(timedelta(hours=12), 1), (timedelta(days=1) - RETENTION_INTERVAL, 0)],
)
def test_abandoned_upload_is_deleted_within_a_day(
    app, client, clock, object_store, age, expected_count
):
    upload_video(client)
    clock.shift(age)

    run_task(app, TaskName.APPLY_RETENTION)

    assert len(list(object_store.list_keys(""))) == count_rows(Video) == expected_count


def test_upload_that_could_not_be_cut_is_deleted_and_its_analysis_stays(
    app, client, clock, object_store, run_jobs
):
    path = submit_analysis(client, upload_video(client, trimEndSec=9))
    run_jobs()
    clock.shift(timedelta(days=1))

    run_task(app, TaskName.APPLY_RETENTION)

    assert list(object_store.list_keys("")) == []
    assert get_outcome(client, path) == ("failed", "trim_out_of_range")
    assert get_error(client.post(f"{path}/retry")) == (409, "upload_missing")


def test_sweep_deletes_an_upload_that_arrived_after_its_cancel(
    client, object_store, run_jobs, run_sweeps_for_a_day
):
    video = client.post("/videos", json=build_video_body()).json
    client.delete(f"/videos/{video['id']}")
    run_jobs()
    assert post_file(client, video["uploadTarget"], b"late").status_code == 204

    run_sweeps_for_a_day()

    assert list(object_store.list_keys("")) == []


def test_sweep_deletes_an_upload_that_arrived_after_its_account_was_purged(
    client, object_store, run_jobs, run_sweeps_for_a_day
):
    video = client.post("/videos", json=build_video_body()).json
    client.post("/me/delete")
    run_jobs()
    assert post_file(client, video["uploadTarget"], b"late").status_code == 204

    run_sweeps_for_a_day()

    assert list(object_store.list_keys("")) == []


def test_sweep_deletes_objects_whose_deletion_job_was_lost(
    app, client, object_store, run_jobs, run_sweeps_for_a_day
):
    path = submit_analysis(client)
    run_jobs()
    client.delete(path)
    assert pop_job(app)

    run_sweeps_for_a_day()

    assert list(object_store.list_keys("")) == []


def test_sweep_keeps_objects_that_are_in_use_or_not_ours(
    client, object_store, run_jobs, run_sweeps_for_a_day
):
    submit_analysis(client)
    run_jobs()
    submit_analysis(client)
    upload_video(client)
    object_store.put_object("backups/daily/database.dump", b"dump")
    expected_keys = list(object_store.list_keys(""))

    run_sweeps_for_a_day()

    assert list(object_store.list_keys("")) == expected_keys


def test_retention_keeps_an_old_result(app, client, clock, object_store, run_jobs):
    submit_analysis(client)
    run_jobs()
    expected_keys = list(object_store.list_keys(""))
    clock.shift(timedelta(days=400))

    run_task(app, TaskName.APPLY_RETENTION)

    assert list(object_store.list_keys("")) == expected_keys
