import numpy as np
import pytest

from sectorline.engine.pose.sampling import (
    compute_frame_budget,
    estimate_release_likelihood,
    infer_repeat_length,
    select_dense_frames,
)
from tests.engine.pose.factories import FRAME_RATE, create_track


def select_frames_of_long_clip(release_indices, frame_rate=30, repeat_length=1):
    likelihood = np.zeros(20 * frame_rate)
    likelihood[release_indices] = 1
    frame_span = np.arange(len(likelihood))
    return set(select_dense_frames(frame_span, likelihood, frame_rate, repeat_length))


def test_release_likelihood_peaks_at_the_end_of_the_movement():
    track = create_track(range(0, 300, 3), throw_indices=range(150, 180))

    likelihood = estimate_release_likelihood(track, np.ones(100), FRAME_RATE)

    assert likelihood.argmax() == pytest.approx(177, abs=9)


def test_person_who_never_moves_gets_no_dense_frames():
    track = create_track(range(0, 300, 3))

    likelihood = estimate_release_likelihood(track, np.zeros(100), FRAME_RATE)

    assert select_dense_frames(track.frame_span, likelihood, FRAME_RATE) == []


@pytest.mark.parametrize("frame_rate", [24, 30, 60])
def test_every_frame_of_the_delivery_is_selected(frame_rate):
    release_index = 10 * frame_rate

    selected = select_frames_of_long_clip([release_index], frame_rate)

    assert selected >= set(range(release_index - frame_rate // 2, release_index + frame_rate // 3))


def test_wind_up_is_selected_at_half_the_rate():
    selected = select_frames_of_long_clip([300])

    assert selected & set(range(200, 214)) == set(range(200, 214, 2))


def test_frames_far_from_the_throw_are_not_selected():
    selected = select_frames_of_long_clip([300])

    assert selected <= set(range(120, 360))


def test_each_of_several_throws_is_selected_densely():
    selected = select_frames_of_long_clip([100, 300, 500])

    assert selected >= {*range(70, 110), *range(270, 310), *range(470, 510)}


def test_repeated_frames_stretch_the_dense_window():
    selected = select_frames_of_long_clip([500], repeat_length=4)

    assert selected >= set(range(200, 540))


def test_constant_motion_does_not_exceed_the_budget():
    selected = select_frames_of_long_clip(list(range(1200)), frame_rate=60)

    assert len(selected) == compute_frame_budget(duration_sec=20, frame_rate=60)


def test_waiting_before_the_throw_does_not_change_its_frames():
    likelihood = np.zeros(600)
    likelihood[500:540] = 1

    untrimmed = select_dense_frames(np.arange(600), likelihood, FRAME_RATE)

    assert untrimmed == select_dense_frames(np.arange(360, 600), likelihood[360:], FRAME_RATE)


@pytest.mark.parametrize(
    ("planned_step", "distinct_step", "expected_length"),
    [(1, 1, 1), (2, 2, 1), (1, 2, 2), (2, 10, 10)],
)
def test_repeat_length_is_inferred_from_skipped_frames(
    planned_step, distinct_step, expected_length
):
    dense_indices, distinct_indices = range(0, 200, planned_step), range(0, 200, distinct_step)

    assert infer_repeat_length(150, dense_indices, distinct_indices) == expected_length
