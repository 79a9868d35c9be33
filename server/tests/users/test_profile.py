import pytest

from tests.factories import create_analysis, create_completed_analysis
from tests.support.api import get_error


def test_onboarding_saves_the_profile(client):
    fields = {
        "displayName": "Zoë O'Neil",
        "defaultEvent": "hammer",
        "handedness": "left",
        "units": "ft",
        "timeZone": "America/Chicago",
    }

    client.patch("/me", json=fields)

    assert client.get("/me").json.items() >= fields.items()


def test_omitted_and_null_fields_keep_their_values(client):
    original = client.get("/me").json

    response = client.patch("/me", json={"units": "ft", "displayName": None})

    assert response.json == original | {"units": "ft"}


def test_display_name_is_trimmed(client):
    response = client.patch("/me", json={"displayName": "  Sam \u00a0Lee\n"})

    assert response.json["displayName"] == "Sam Lee"


def test_legacy_time_zone_name_from_a_phone_is_accepted(client):
    assert client.patch("/me", json={"timeZone": "Asia/Calcutta"}).status_code == 200


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("displayName", "   "),
        ("displayName", "x" * 61),
        ("displayName", "Sam\x00"),
        ("defaultEvent", "caber"),
        ("timeZone", "Europe"),
    ],
)
def test_invalid_field_is_refused_by_name(client, name, value):
    response = client.patch("/me", json={name: value})

    assert get_error(response) == (422, "invalid_request")
    assert name in response.json["message"]


def test_profile_counts_pending_analyses(client, user):
    create_analysis(user, status="queued")
    create_analysis(user, status="analysing")
    create_completed_analysis(user)

    assert client.get("/me").json["pendingAnalysisCount"] == 2
