from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from sectorline.analyses.models import Analysis
from sectorline.clock import get_utc_now
from tests.support.api import get_error, get_used_count, post_analysis, upload_video
from tests.support.clients import run_concurrently
from tests.support.database import count_rows


def test_submission_is_queued_with_its_details(client):
    details = {
        "focusAreas": ["release", "block"],
        "athleteLabel": "Sam",
        "distance": 41.25,
        "implementWeightKg": 1.5,
        "note": "=Windy 💨\n<b>'Best' yet</b>",
        "thrownAt": "2024-05-01T10:00:00Z",
    }

    analysis_id = post_analysis(client, **details).json["id"]

    analysis = client.get(f"/analyses/{analysis_id}").json
    assert analysis.items() >= {**details, "status": "queued", "result": None}.items()


def test_server_generates_an_omitted_id(client):
    body = {"videoId": upload_video(client), "event": "discus", "focusAreas": ["release"]}

    analysis_id = client.post("/analyses", json=body).json["id"]

    assert client.get(f"/analyses/{analysis_id}").json["status"] == "queued"


def test_repeat_after_a_lost_response_returns_the_same_analysis(client, engine, run_jobs):
    first = post_analysis(client).json
    run_jobs()

    repeated = post_analysis(client, first["videoId"], id=first["id"]).json
    run_jobs()

    assert (repeated["id"], repeated["status"]) == (first["id"], "complete")
    assert get_used_count(client) == len(engine.requests) == 1


def test_concurrent_repeats_create_and_charge_one_analysis(client):
    video_id = upload_video(client)

    responses = run_concurrently(
        lambda analysis_id: post_analysis(client, video_id, id=analysis_id), [str(uuid4())] * 5
    )

    assert {response.status_code for response in responses} == {200}
    assert get_used_count(client) == count_rows(Analysis) == 1


def test_unknown_video_is_reported_as_a_missing_upload(client):
    assert get_error(post_analysis(client, uuid4())) == (409, "upload_missing")


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"focusAreas": []}, "focusAreas"),
        ({"focusAreas": ["crossovers"]}, "not a focus area of event=discus"),
        ({"focusAreas": ["overall", "release"]}, "combines overall"),
        ({"event": "shot"}, "shotStyle is required"),
        ({"distance": 142}, "distance=142.0 is outside 2.0 to 82.0"),
        ({"implementWeightKg": 800}, "implementWeightKg=800.0 is outside"),
        ({"note": "a\x00b"}, "U+0000"),
        ({"note": "\ud83d"}, "U+D83D"),
        ({"athleteLabel": "x" * 41}, "at most 40"),
        ({"thrownAt": "2024-05-01T10:00:00"}, "timezone"),
        ({"thrownAt": "0001-01-01T00:00:00+14:00"}, "year=1"),
    ],
)
def test_invalid_submission_names_its_cause_and_is_not_charged(client, fields, expected_message):
    response = post_analysis(client, **fields)

    assert get_error(response) == (422, "invalid_request")
    assert expected_message in response.json["message"]
    assert get_used_count(client) == count_rows(Analysis) == 0


@pytest.mark.parametrize(
    ("name", "typed", "expected"),
    [
        ("athleteLabel", "  Sam   Lee\u00a0", "Sam Lee"),
        ("athleteLabel", " ", None),
        ("note", " Windy\r\nWet circle\r\n", "Windy\nWet circle"),
        ("focusAreas", ["overall", "overall"], ["overall"]),
        ("shotStyle", "glide", None),
        ("thrownAt", "2024-05-01T12:00:00+02:00", "2024-05-01T10:00:00Z"),
    ],
)
def test_input_is_normalised(client, name, typed, expected):
    assert post_analysis(client, **{name: typed}).json[name] == expected


def test_throw_from_a_phone_with_a_fast_clock_is_dated_now(client):
    start = get_utc_now()

    response = post_analysis(client, thrownAt=(start + timedelta(days=2)).isoformat())

    assert start <= datetime.fromisoformat(response.json["thrownAt"]) <= get_utc_now()
