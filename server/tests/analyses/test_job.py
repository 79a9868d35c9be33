import json
import tempfile

import pytest
from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs

from dev.canned_report import build_canned_report
from sectorline.analyses.job_directory import JOB_DIRECTORY_PREFIX, create_job_directory
from sectorline.engine.enums import PHASE_NAMES_BY_EVENT, ThrowEvent
from tests.media.videos import decode_jpeg
from tests.support.api import (
    get_clip_bytes,
    get_error,
    get_outcome,
    get_used_count,
    script_engine,
    submit_analysis,
    upload_video,
)


def build_report_response(event=ThrowEvent.DISCUS, **changed_fields):
    report = build_canned_report(event).model_dump(mode="json") | changed_fields
    return {"kind": "malformed", "text": json.dumps(report)}


def raise_error(_request):
    raise RuntimeError("the engine crashed")


@pytest.fixture
def temporary_directory(tmp_path_factory, monkeypatch):
    directory = tmp_path_factory.mktemp("temporary")
    monkeypatch.setattr(tempfile, "tempdir", str(directory))
    return directory


@pytest.mark.parametrize("event", ThrowEvent)
def test_result_has_three_fixes_with_drills_and_every_phase(client, run_jobs, event):
    path = submit_analysis(client, event=event, shotStyle="glide")

    run_jobs()

    result = client.get(path).json["result"]
    assert [fix["rank"] for fix in result["fixes"] if fix["drills"]] == [1, 2, 3]
    assert tuple(phase["name"] for phase in result["phases"]) == PHASE_NAMES_BY_EVENT[event]
    assert result["strengths"]


def test_status_is_analysing_while_the_engine_runs(client, engine, run_jobs):
    path = submit_analysis(client)
    statuses = [client.get(path).json["status"]]
    engine.side_effects = [lambda _: statuses.append(client.get(path).json["status"])]

    run_jobs()

    assert [*statuses, client.get(path).json["status"]] == ["queued", "analysing", "complete"]


def test_every_measurement_is_stored(client, run_jobs):
    path = submit_analysis(client)

    run_jobs()

    expected = build_canned_report(ThrowEvent.DISCUS).model_dump(mode="json")["measurements"]
    assert client.get(path).json["result"]["measurements"] == expected


def test_engine_receives_the_submitted_choices(client, engine, run_jobs):
    submit_analysis(
        client, event="shot", shotStyle="rotational", handedness="left", focusAreas=["drive"]
    )

    run_jobs()

    (request,) = engine.requests
    assert (request.event, request.shot_style) == ("shot", "rotational")
    assert (request.handedness, request.focus_areas) == ("left", ("drive",))


def test_clip_is_trimmed_and_rotated_as_requested(client, run_jobs):
    video_id = upload_video(client, trimStartSec=0.5, trimEndSec=3, rotationDeg=90)
    path = submit_analysis(client, video_id)

    run_jobs()

    clip = client.get(path).json["result"]["clip"]
    assert (clip["durationSec"], clip["widthPx"], clip["heightPx"]) == (2.5, 96, 160)
    assert client.get(clip["url"]).mimetype == "video/mp4"


def test_original_is_deleted_before_the_engine_runs(client, engine, object_store, run_jobs):
    submit_analysis(client)
    keys = []
    engine.side_effects = [lambda _: keys.extend(object_store.list_keys(""))]

    run_jobs()

    assert [key.rpartition("/")[2] for key in keys] == ["clip.mp4", "thumbnail.jpg"]


def test_each_fix_has_the_frame_of_its_evidence(client, run_jobs):
    path = submit_analysis(client)

    run_jobs()

    for fix in client.get(path).json["result"]["fixes"]:
        assert fix["keyFrame"]["timeSec"] == fix["evidence"]["timeSec"]
        assert decode_jpeg(client.get(fix["keyFrame"]["imageUrl"]).data).shape == (96, 160, 3)


@pytest.mark.parametrize("kind", ["result", "no_throw"])
def test_finished_analysis_has_a_thumbnail(client, run_jobs, kind):
    script_engine(client, {"kind": kind})
    path = submit_analysis(client)

    run_jobs()

    assert client.get(client.get(path).json["thumbnailUrl"]).mimetype == "image/jpeg"


def test_unmeasured_phase_keeps_its_entry_without_a_score(client, run_jobs):
    script_engine(client, {"kind": "result", "unmeasuredPhases": ["wind-up"]})
    path = submit_analysis(client)

    run_jobs()

    phase = client.get(path).json["result"]["phases"][0]
    assert (phase["name"], phase["subScore"], phase["keyFrame"]) == ("wind-up", None, None)


def test_pose_track_is_a_separate_resource(client, run_jobs):
    path = submit_analysis(client)

    run_jobs()

    expected = build_canned_report(ThrowEvent.DISCUS).pose_track.model_dump(mode="json")
    assert client.get(f"{path}/poses").json == expected
    assert "coordinates" not in client.get(path).text


def test_pending_analysis_has_no_pose_track(client):
    assert get_error(client.get(f"{submit_analysis(client)}/poses")) == (404, "not_found")


@pytest.mark.parametrize(("score", "expected"), [(7.26, 7.3), (11.2, 10), (-1, 0)])
def test_score_is_rounded_and_clamped(client, run_jobs, score, expected):
    script_engine(client, build_report_response(score=score))
    path = submit_analysis(client)

    run_jobs()

    assert client.get(path).json["score"] == expected


@pytest.mark.parametrize(
    "response",
    [
        pytest.param({"kind": "malformed"}, id="malformed JSON"),
        pytest.param({"kind": "malformed", "text": ""}, id="empty"),
        pytest.param(build_report_response(fixes=[]), id="no fixes"),
        pytest.param(build_report_response(strengths=[]), id="no strength"),
        pytest.param(build_report_response(ThrowEvent.JAVELIN), id="another event"),
    ],
)
def test_invalid_report_is_a_refunded_bad_response(client, run_jobs, response):
    script_engine(client, response)
    path = submit_analysis(client)

    run_jobs()

    assert get_outcome(client, path) == ("failed", "bad_response")
    assert client.get(path).json["result"] is None
    assert get_used_count(client) == 0


def test_no_throw_verdict_is_refunded_and_carries_its_reason(client, run_jobs):
    script_engine(client, {"kind": "no_throw", "reason": "wrong_event", "detectedEvent": "shot"})
    path = submit_analysis(client)

    run_jobs()

    no_throw = client.get(path).json["noThrow"]
    assert get_outcome(client, path) == ("failed", "no_throw_detected")
    assert (no_throw["reason"], no_throw["detectedEvent"]) == ("wrong_event", "shot")
    assert get_used_count(client) == 0


@pytest.mark.parametrize(
    ("damage_file", "trim_end_sec", "expected_error_code"),
    [
        (lambda content: content[: len(content) // 2], 2, "video_corrupt"),
        (lambda _: b"Training notes, not a video.", 2, "unsupported_format"),
        (lambda content: content, 9, "trim_out_of_range"),
    ],
)
def test_unusable_upload_is_refunded_with_its_own_error_code(
    client, run_jobs, damage_file, trim_end_sec, expected_error_code
):
    video_id = upload_video(client, damage_file(get_clip_bytes()), trimEndSec=trim_end_sec)
    path = submit_analysis(client, video_id)

    run_jobs()

    assert get_outcome(client, path) == ("failed", expected_error_code)
    assert get_used_count(client) == 0


def test_engine_exception_is_a_refunded_internal_error(client, engine, run_jobs):
    engine.side_effects = [raise_error]
    path = submit_analysis(client)

    run_jobs()

    assert get_outcome(client, path) == ("failed", "internal_error")
    assert get_used_count(client) == 0


def test_failed_job_leaves_no_temporary_file(client, engine, run_jobs, temporary_directory):
    engine.side_effects = [raise_error]
    submit_analysis(client)

    run_jobs()

    assert engine.requests[0].clip_path.is_relative_to(temporary_directory)
    assert list(temporary_directory.iterdir()) == []


def test_job_deletes_the_directory_of_a_killed_worker(client, run_jobs, temporary_directory):
    stale_directory = temporary_directory / f"{JOB_DIRECTORY_PREFIX}stale"
    stale_directory.mkdir()
    (stale_directory / "upload").touch()
    submit_analysis(client)

    run_jobs()

    assert not stale_directory.exists()


@pytest.mark.usefixtures("temporary_directory")
def test_job_keeps_the_directory_of_a_running_job():
    with create_job_directory() as running_directory:
        (running_directory / "upload").touch()

        with create_job_directory():
            assert (running_directory / "upload").exists()


def test_job_logs_the_analysis_id_with_stage_timings(client, run_jobs):
    path = submit_analysis(client)

    with capture_logs(processors=[merge_contextvars]) as entries:
        run_jobs()

    (entry,) = [entry for entry in entries if entry["event"] == "analysis_finished"]
    assert path.endswith(entry["analysis_id"])
    assert entry["stage_durations_ms"].keys() >= {"queue", "download", "cut", "engine", "commit"}
