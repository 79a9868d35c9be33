from datetime import timedelta

import pytest

from sectorline.database import db
from sectorline.job_queue import TaskName
from sectorline.storage.interface import ObjectStoreUnavailableError
from tests.factories import create_user
from tests.support.api import get_error, script_engine, submit_analysis, upload_video
from tests.support.database import list_populated_tables
from tests.support.jobs import run_task
from tests.support.outages import simulate_object_store_outage


def assert_purged(object_store):
    assert list_populated_tables() == {"deleted_accounts"}
    assert list(object_store.list_keys("")) == []


@pytest.mark.parametrize("path", ["/auth/code", "/auth/verify"])
def test_sign_in_stops_at_once(client, anonymous_client, inbox, user, path):
    anonymous_client.post("/auth/code", json={"email": user.email})
    client.post("/me/delete")

    response = anonymous_client.post(
        path, json={"email": user.email, "code": inbox.get_latest_code()}
    )

    assert get_error(response) == (403, "account_deleted")


def test_purge_leaves_no_row_or_object(client, create_client, object_store, run_jobs, user):
    script_engine(client, {"kind": "result", "unmeasuredPhases": ["wind-up"]})
    submit_analysis(client)
    run_jobs()
    upload_video(client)
    tracking = {"event": "discus", "fixKey": "discus.early_arm", "status": "active"}
    client.put("/fix-tracking", json=tracking)
    client.post("/auth/code", json={"email": user.email})
    create_client(user).post("/auth/sign-out")
    assert list_populated_tables() == db.metadata.tables.keys() - {"deleted_accounts"}

    client.post("/me/delete")
    run_jobs()

    assert_purged(object_store)


def test_signed_url_stops_working_with_the_purge(client, anonymous_client, run_jobs):
    path = submit_analysis(client)
    run_jobs()
    clip_url = client.get(path).json["result"]["clip"]["url"]

    client.post("/me/delete")
    run_jobs()

    assert anonymous_client.get(clip_url).status_code == 404


def test_purge_keeps_another_users_data(client, create_client, run_jobs):
    other_client = create_client(create_user())
    path = submit_analysis(other_client)

    client.post("/me/delete")
    run_jobs()

    clip_url = other_client.get(path).json["result"]["clip"]["url"]
    assert other_client.get(clip_url).status_code == 200


def test_purge_during_a_job_leaves_nothing(client, engine, object_store, run_jobs):
    def delete_account(_request):
        client.post("/me/delete")
        run_jobs()

    engine.side_effects = [delete_account]
    submit_analysis(client)

    run_jobs()

    assert_purged(object_store)


def test_scheduler_repeats_a_purge_that_failed(
    app, client, object_store, run_jobs, unreachable_s3_settings
):
    upload_video(client)
    client.post("/me/delete")
    with (
        simulate_object_store_outage(unreachable_s3_settings),
        pytest.raises(ObjectStoreUnavailableError),
    ):
        run_jobs()

    run_task(app, TaskName.APPLY_RETENTION)

    assert_purged(object_store)


@pytest.mark.parametrize(("age_days", "expected_status"), [(27, 403), (29, 204)])
def test_address_can_register_again_before_day_30(
    app, client, anonymous_client, clock, user, age_days, expected_status
):
    body = {"email": user.email}
    client.post("/me/delete")
    clock.shift(timedelta(days=age_days))

    run_task(app, TaskName.APPLY_RETENTION)

    assert anonymous_client.post("/auth/code", json=body).status_code == expected_status
