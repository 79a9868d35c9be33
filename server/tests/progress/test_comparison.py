import pytest

from sectorline.engine.enums import ThrowEvent
from tests.factories import create_analysis

# A canned measurement has a noise of 3 and a target of 160 or more.
KNEE_KEY = "discus.bent_block_leg"


@pytest.fixture
def get_comparison(client):
    return lambda first, second: client.get(f"/analyses/{first.id}/comparisons/{second.id}")


@pytest.fixture
def get_suggestions(client):
    def get(analysis):
        body = client.get(f"/analyses/{analysis.id}/comparison-suggestions").json
        return {item["analysis"]["id"]: item["reasons"] for item in body["suggestions"]}

    return get


@pytest.mark.parametrize(
    ("earlier_value", "later_value", "expected_direction"),
    [(140, 149, "better"), (140, 131, "worse"), (140, 148, "same"), (165, 180, "same")],
)
def test_metric_changes_only_beyond_its_noise(
    add_throw, get_comparison, earlier_value, later_value, expected_direction
):
    later = add_throw(-1, values={KNEE_KEY: later_value})
    earlier = add_throw(-2, values={KNEE_KEY: earlier_value})

    changes = get_comparison(later, earlier).json["changes"]

    assert {item["fixKey"]: item["direction"] for item in changes}[KNEE_KEY] == expected_direction


def test_metric_measured_in_only_one_throw_is_left_out(add_throw, get_comparison):
    response = get_comparison(add_throw(-1, unmeasured_phases=["wind-up"]), add_throw())

    assert "discus.windup_sway" not in [item["fixKey"] for item in response.json["changes"]]


def test_different_views_are_not_like_for_like(add_throw, get_comparison):
    assert not get_comparison(add_throw(camera_view="rear"), add_throw()).json["isLikeForLike"]


def test_metrics_of_different_model_versions_are_not_compared(add_throw, get_comparison):
    assert get_comparison(add_throw(-1), add_throw(model_version="fake-2")).json["changes"] == []


def test_different_events_cannot_be_compared(add_throw, get_comparison):
    assert get_comparison(add_throw(), add_throw(event=ThrowEvent.HAMMER)).status_code == 409


def test_pending_analysis_cannot_be_compared(user, add_throw, get_comparison):
    assert get_comparison(add_throw(), create_analysis(user)).status_code == 409


def test_previous_best_and_longest_throws_are_suggested(add_throw, get_suggestions):
    longest = add_throw(-3, score=5.0, distance=50)
    best = add_throw(-2, score=9.0, distance=40)
    previous = add_throw(-1, score=6.0)

    assert get_suggestions(add_throw()) == {
        str(previous.id): ["previous"],
        str(best.id): ["best_score"],
        str(longest.id): ["longest"],
    }


def test_throw_with_several_reasons_is_suggested_once(add_throw, get_suggestions):
    other = add_throw(-1, distance=40)

    assert get_suggestions(add_throw()) == {str(other.id): ["previous", "best_score", "longest"]}


def test_same_video_is_not_suggested(add_throw, add_reanalysis, get_suggestions):
    original = add_throw()
    add_reanalysis(original)

    assert get_suggestions(original) == {}


def test_another_athlete_is_not_suggested(add_throw, get_suggestions):
    add_throw(-1, athlete_label="Sam")

    assert get_suggestions(add_throw()) == {}
