import numpy as np
import pytest

from sectorline.engine.pose.sampling import SamplingDensity, SamplingRange, select_dense_frames


def create_range(start_sec, end_sec, max_rate_hz=60, max_frame_count=100, requires_pairs=True):
    density = SamplingDensity(max_rate_hz, max_frame_count)
    return SamplingRange(start_sec, end_sec, density, requires_pairs)


@pytest.mark.parametrize(("frame_rate", "expected_step"), [(15, 1), (24, 2), (30, 2), (60, 4)])
def test_frames_are_skipped_down_to_the_maximum_rate(frame_rate, expected_step):
    frames = select_dense_frames([create_range(0, 2, max_rate_hz=15)], np.arange(600), frame_rate)

    assert frames.indices == list(range(0, 2 * frame_rate + 1, expected_step))


@pytest.mark.parametrize(("frame_count", "expected_step"), [(60, 1), (180, 3), (600, 4)])
def test_long_range_is_thinned_to_no_less_than_every_fourth_frame(frame_count, expected_step):
    ranges = [create_range(0, 20, max_frame_count=60)]

    frames = select_dense_frames(ranges, np.arange(frame_count), 30)

    assert frames.indices == list(range(0, frame_count, expected_step))


def test_overlapping_ranges_share_their_frames():
    ranges = [create_range(0, 1, max_rate_hz=15), create_range(0.5, 2, max_rate_hz=15)]

    assert select_dense_frames(ranges, np.arange(600), 30).indices == list(range(0, 61, 2))


def test_range_is_limited_to_the_tracked_frames():
    assert select_dense_frames([create_range(-5, 5)], np.arange(30, 33), 30).indices == [30, 31, 32]


def test_range_outside_the_track_selects_nothing():
    assert select_dense_frames([create_range(-2, -1)], np.arange(600), 30).indices == []


def test_frame_is_paired_if_any_of_its_ranges_requires_pairs():
    ranges = [create_range(0, 1, requires_pairs=True), create_range(0, 2, requires_pairs=False)]

    assert select_dense_frames(ranges, np.arange(600), 30).paired_indices == set(range(31))
