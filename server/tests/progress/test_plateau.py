import pytest

KNEE_KEY = "discus.bent_block_leg"
RISING_KNEE_ANGLES = [130, 131, 132, 140, 141, 142, 150, 151, 152]


@pytest.fixture
def add_series(add_throw):
    """Return a function that adds one throw for each knee angle, each longer than the last."""

    def add_throws(knee_angles, **values):
        for index, knee_angle in enumerate(knee_angles):
            add_throw(**{"distance": 40 + index, "values": {KNEE_KEY: knee_angle}} | values)

    return add_throws


def test_no_distance_gives_no_plateau(add_throw, get_progress):
    add_throw()

    assert get_progress()["plateau"] is None


def test_metric_that_separates_the_thirds_is_a_finding(add_series, get_progress):
    add_series(RISING_KNEE_ANGLES)

    [finding] = get_progress()["plateau"]["findings"]

    assert finding["fixKey"] == KNEE_KEY
    assert (finding["shortestMean"], finding["longestMean"]) == (131, 151)


def test_eight_throws_are_too_few(add_series, get_progress):
    add_series(RISING_KNEE_ANGLES[:8])

    plateau = get_progress()["plateau"]

    assert (plateau["throwCount"], plateau["findings"]) == (8, [])


def test_difference_within_the_scatter_is_no_finding(add_series, get_progress):
    add_series([110, 130, 150, 140, 140, 140, 130, 150, 170])

    assert get_progress()["plateau"]["findings"] == []


def test_difference_within_the_measurement_noise_is_no_finding(add_series, get_progress):
    add_series([140, 140, 140, 141, 141, 141, 142, 142, 142])

    assert get_progress()["plateau"]["findings"] == []


def test_throws_of_an_earlier_model_version_are_left_out(add_series, add_throw, get_progress):
    add_series(RISING_KNEE_ANGLES)
    add_throw(distance=50, model_version="fake-2")

    assert get_progress()["plateau"]["throwCount"] == 1


def test_equal_distances_give_no_finding(add_series, get_progress):
    add_series(RISING_KNEE_ANGLES, distance=40)

    assert get_progress()["plateau"]["findings"] == []


@pytest.mark.parametrize(
    "difference", [{"camera_view": "rear"}, {"throw_type": "partial"}, {"implement_weight_kg": 1}]
)
def test_unlike_throw_does_not_join_the_group(add_series, add_throw, get_progress, difference):
    add_series(RISING_KNEE_ANGLES[:2])
    add_throw(distance=50, **difference)

    assert get_progress()["plateau"]["throwCount"] == 2
