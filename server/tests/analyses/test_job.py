import pytest
from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs

from dev.canned_report import build_canned_report
from sectorline.engine.enums import PHASE_NAMES_BY_EVENT, ThrowEvent
from tests.media.videos import decode_jpeg
from tests.support.api import get_error, script_engine, submit_analysis, upload_video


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


def test_job_logs_the_analysis_id_with_stage_timings(client, run_jobs):
    path = submit_analysis(client)

    with capture_logs(processors=[merge_contextvars]) as entries:
        run_jobs()

    (entry,) = [entry for entry in entries if entry["event"] == "analysis_finished"]
    assert path.endswith(entry["analysis_id"])
    assert entry["stage_durations_ms"].keys() >= {"queue", "download", "cut", "engine", "commit"}
