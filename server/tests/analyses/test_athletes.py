import pytest

from tests.factories import create_analysis, create_completed_analysis
from tests.support.api import post_analysis


def list_athletes(client):
    return client.get("/athlete-labels").json["athletes"]


def test_new_account_lists_its_holder(client):
    assert list_athletes(client) == [
        {"label": None, "handedness": "right", "shotStyle": None, "implementWeights": []}
    ]


def test_each_label_is_listed_once_in_its_latest_spelling(client, user):
    for label in ["sam", "Kim", "Sam", None]:
        create_analysis(user, athlete_label=label)

    assert [athlete["label"] for athlete in list_athletes(client)] == [None, "Sam", "Kim"]


def test_athlete_has_the_last_weight_used_in_each_event(client, user):
    for event, weight_kg in [("hammer", 5), ("discus", 1), ("discus", 1.5), ("discus", None)]:
        create_analysis(user, event=event, implement_weight_kg=weight_kg)

    assert list_athletes(client)[0]["implementWeights"] == [
        {"event": "discus", "weightKg": 1.5},
        {"event": "hammer", "weightKg": 5},
    ]


@pytest.mark.parametrize(
    ("label", "expected"), [("SAM", "left"), ("Kim", "right"), (None, "right")]
)
def test_handedness_defaults_to_the_labels_last_completed_analysis(client, user, label, expected):
    create_completed_analysis(user, athlete_label="Sam", handedness="left")
    create_analysis(user, athlete_label="Sam", handedness="right", status="failed")

    assert post_analysis(client, athleteLabel=label).json["handedness"] == expected


def test_change_of_profile_hand_applies_to_the_holder_alone(client, user):
    create_completed_analysis(user, handedness="right")
    create_completed_analysis(user, handedness="right", athlete_label="Sam")

    client.patch("/me", json={"handedness": "left"})

    assert [athlete["handedness"] for athlete in list_athletes(client)] == ["left", "right"]


def test_shot_style_defaults_to_the_last_completed_shot_put(client, user):
    create_completed_analysis(user, event="shot", shot_style="rotational")
    create_completed_analysis(user, event="discus")

    assert post_analysis(client, event="shot").json["shotStyle"] == "rotational"
