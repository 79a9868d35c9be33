from datetime import datetime, timedelta

import pytest

from dev.canned_report import CannedResult, build_canned_report
from sectorline.clock import get_utc_now
from sectorline.engine.enums import ThrowEvent
from tests.factories import create_completed_analysis
from tests.support.api import get_error


@pytest.fixture
def path(user, time_machine):
    """The clock is stopped, so that the signed URLs of two responses are equal."""
    time_machine.move_to(get_utc_now(), tick=False)
    return f"/analyses/{create_completed_analysis(user, note='Windy', distance=30).id}"


def test_details_stay_editable(client, path):
    details = {
        "title": "County final",
        "note": "Wet circle",
        "athleteLabel": "Sam",
        "distance": 42.17,
        "implementWeightKg": 1.75,
        "thrownAt": "2024-05-01T10:00:00Z",
    }

    client.patch(path, json=details)

    assert client.get(path).json.items() >= details.items()


def test_null_clears_a_detail_and_omitted_details_stay(client, path):
    original = client.get(path).json

    response = client.patch(path, json={"distance": None, "thrownAt": None})

    assert response.json == original | {"distance": None}


def test_result_cannot_be_edited(client, path):
    original = client.get(path).json

    client.patch(path, json={"score": 10, "event": "shot", "status": "failed"})

    assert client.get(path).json == original


@pytest.mark.parametrize("fields", [{"distance": 500}, {"thrownAt": "2999-01-01T00:00:00Z"}])
def test_invalid_edit_changes_nothing(client, path, fields):
    original = client.get(path).json

    response = client.patch(path, json={"title": "County final", **fields})

    assert get_error(response) == (422, "invalid_request")
    assert client.get(path).json == original


def test_date_within_clock_skew_is_clamped_to_now(client, path):
    thrown_at = get_utc_now() + timedelta(minutes=5)

    response = client.patch(path, json={"thrownAt": thrown_at.isoformat()})

    assert datetime.fromisoformat(response.json["thrownAt"]) == get_utc_now()


def test_corrected_label_counts_for_the_athletes_tracker(client, user):
    create_completed_analysis(user)
    tracking = {"event": "discus", "fixKey": "discus.early_arm", "status": "active"}
    client.put("/fix-tracking", json=tracking)
    report = build_canned_report(ThrowEvent.DISCUS, CannedResult(fix_keys=[]))
    create_completed_analysis(user, report)
    mislabelled = create_completed_analysis(user, report, athlete_label="Sam")

    client.patch(f"/analyses/{mislabelled.id}", json={"athleteLabel": None})

    assert client.get("/progress?event=discus").json["trackedFixes"][0]["status"] == "resolved"


def test_deleted_analysis_is_not_found(client, path):
    assert client.delete(path).status_code == 204
    assert get_error(client.get(path)) == (404, "not_found")
