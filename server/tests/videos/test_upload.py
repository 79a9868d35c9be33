from io import BytesIO

import pytest
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from sectorline.storage.interface import UPLOAD_TARGET_LIFETIME
from sectorline.videos.models import Video
from tests.factories import create_completed_analysis
from tests.support.api import (
    build_video_body,
    get_clip_bytes,
    get_error,
    get_outcome,
    get_used_count,
    post_analysis,
    post_file,
    submit_analysis,
    upload_video,
)
from tests.support.database import count_rows


@pytest.mark.parametrize(
    ("fields", "expected_error_code"),
    [
        ({"contentType": "video/webm"}, "unsupported_format"),
        ({"sizeBytes": 150_000_001}, "video_too_large"),
        ({"sizeBytes": 0}, "video_corrupt"),
        ({"trimEndSec": 1.5}, "video_too_short"),
        ({"trimEndSec": 20.5}, "video_too_long"),
        ({"trimStartSec": -1}, "trim_out_of_range"),
        ({"trimStartSec": 9, "trimEndSec": 4}, "trim_out_of_range"),
        ({"rotationDeg": 45}, "invalid_request"),
    ],
)
def test_video_outside_a_limit_is_refused_before_upload(client, fields, expected_error_code):
    response = client.post("/videos", json=build_video_body(**fields))

    assert get_error(response) == (422, expected_error_code)
    assert count_rows(Video) == 0


def test_video_at_the_limits_is_accepted(client):
    body = build_video_body(
        contentType="video/quicktime", sizeBytes=150_000_000, trimStartSec=12.2, trimEndSec=32.2
    )

    assert client.post("/videos", json=body).json["uploadTarget"]


def test_repeated_request_creates_one_video(client):
    upload_video(client, id=upload_video(client))

    assert count_rows(Video) == 1


@pytest.mark.parametrize("is_cut", [False, True])
def test_video_in_use_has_nothing_to_upload(client, run_jobs, is_cut):
    video_id = upload_video(client)
    submit_analysis(client, video_id)
    if is_cut:
        run_jobs()

    assert client.post("/videos", json=build_video_body(id=video_id)).json["uploadTarget"] is None


def test_expired_target_is_replaced_by_repeating_the_request(client, clock, run_jobs):
    video = client.post("/videos", json=build_video_body()).json
    clock.shift(UPLOAD_TARGET_LIFETIME * 2)
    assert post_file(client, video["uploadTarget"], get_clip_bytes()).status_code == 403

    path = submit_analysis(client, upload_video(client, id=video["id"]))
    run_jobs()

    assert get_outcome(client, path) == ("complete", None)


def test_interrupted_upload_cannot_be_analysed_or_charged(client):
    video = client.post("/videos", json=build_video_body()).json
    file = FileStorage(BytesIO(get_clip_bytes()), "clip.mp4")
    boundary, body = encode_multipart({**video["uploadTarget"]["fields"], "file": file})

    client.post(
        video["uploadTarget"]["url"],
        data=body[: len(body) // 2],
        content_type=f"multipart/form-data; boundary={boundary}",
        environ_overrides={"CONTENT_LENGTH": str(len(body))},
    )

    assert get_error(post_analysis(client, video["id"])) == (409, "upload_missing")
    assert get_used_count(client) == 0


def test_damaged_upload_can_be_replaced_and_retried(client, run_jobs):
    video_id = upload_video(client, get_clip_bytes()[:500])
    path = submit_analysis(client, video_id)
    run_jobs()

    upload_video(client, id=video_id)
    client.post(f"{path}/retry")
    run_jobs()

    assert get_outcome(client, path) == ("complete", None)


def test_cancel_deletes_the_upload_and_uses_no_quota(client, object_store, run_jobs):
    response = client.delete(f"/videos/{upload_video(client)}")
    run_jobs()

    assert response.status_code == 204
    assert list(object_store.list_keys("")) == []
    assert get_used_count(client) == 0


def test_upload_after_a_cancel_survives_the_late_deletion_job(client, run_jobs):
    video_id = upload_video(client)
    client.delete(f"/videos/{video_id}")
    upload_video(client, id=video_id)

    run_jobs()

    assert post_analysis(client, video_id).status_code == 200


def test_video_of_an_analysis_cannot_be_cancelled(client, user):
    video_id = create_completed_analysis(user).video_id

    assert get_error(client.delete(f"/videos/{video_id}")) == (409, "conflict")


def test_dev_urls_use_the_host_that_the_phone_connected_to(client, user):
    base_url = "http://laptop.example:5100"
    path = f"/analyses/{create_completed_analysis(user).id}"

    video = client.post("/videos", json=build_video_body(), base_url=base_url).json
    analysis = client.get(path, base_url=base_url).json

    assert video["uploadTarget"]["url"].startswith(base_url)
    assert analysis["result"]["clip"]["url"].startswith(base_url)
