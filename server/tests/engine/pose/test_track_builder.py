from unittest.mock import Mock, call

import pytest

from sectorline.engine.pose.netting import NettingFilter
from sectorline.engine.pose.seeds import Seed
from sectorline.engine.pose.track_builder import TrackBuilder
from sectorline.engine.pose.tracker import Tracker
from tests.engine.pose.factories import create_pose, create_search_frames, create_track
from tests.engine.pose.fakes import create_fake_models

FRAME_COUNT = 200
SEARCH_FRAMES = create_search_frames(FRAME_COUNT)
ATHLETE = create_pose(hip_x_px=150)
BYSTANDER = create_pose(hip_x_px=500)


def create_seed(index, pose=ATHLETE):
    return Seed(index, SEARCH_FRAMES[index].frame, pose.region, priority=1)


@pytest.fixture
def create_builder(executor):
    def create_builder(list_poses, existing_tracks=()):
        tracker = Mock(wraps=Tracker(create_fake_models(list_poses), NettingFilter.NONE))
        return TrackBuilder(tracker, executor, SEARCH_FRAMES, existing_tracks)

    return create_builder


def get_segment_start_indices(builder):
    calls = builder.tracker.follow_person.call_args_list
    return {frames[0].frame.index for (frames, _), _ in calls}


def test_longer_direction_is_split_half_a_clip_from_the_seed(create_builder):
    builder = create_builder(lambda index: [ATHLETE])

    builder.build_track(create_seed(175), [create_seed(25), create_seed(75), create_seed(125)])

    assert get_segment_start_indices(builder) == {175, 75}


@pytest.mark.parametrize(("seed_index", "split_index"), [(175, 75), (25, 125)])
def test_split_track_has_every_frame(create_builder, seed_index, split_index):
    builder = create_builder(lambda index: [ATHLETE])

    track = builder.build_track(create_seed(seed_index), [create_seed(split_index)])

    assert track.frame_indices.tolist() == list(range(FRAME_COUNT))


def test_frame_of_a_kept_far_segment_is_estimated_once(create_builder):
    list_poses = Mock(return_value=[ATHLETE])

    create_builder(list_poses).build_track(create_seed(175), [create_seed(75)])

    assert list_poses.call_args_list.count(call(10)) == 1


def test_athlete_who_passes_a_bystander_at_the_split_keeps_the_track(create_builder):
    bystander = create_pose(hip_x_px=255)
    builder = create_builder(lambda index: [create_pose(30 + 3 * index), bystander])
    seed = create_seed(175, create_pose(30 + 3 * 175))

    track = builder.build_track(seed, [create_seed(74, bystander)])

    assert track.poses[0].region.centre_px[0] == 30


def test_far_segment_of_another_person_is_discarded(create_builder):
    builder = create_builder(lambda index: [ATHLETE, BYSTANDER])

    track = builder.build_track(create_seed(175), [create_seed(75, BYSTANDER)])

    assert [pose.region.centre_px[0] for pose in track.poses] == [150] * FRAME_COUNT


def test_far_segment_is_discarded_if_the_near_one_loses_the_athlete(create_builder):
    builder = create_builder(lambda index: [] if 100 <= index < 120 else [ATHLETE])

    track = builder.build_track(create_seed(175), [create_seed(75)])

    assert track.frame_indices.tolist() == list(range(120, FRAME_COUNT))


def test_track_is_not_split_near_the_seed(create_builder):
    builder = create_builder(lambda index: [ATHLETE])

    builder.build_track(create_seed(175), [create_seed(125)])

    assert get_segment_start_indices(builder) == {175}


def test_track_is_not_split_at_a_doubtful_pose(create_builder):
    builder = create_builder(lambda index: [create_pose(hip_x_px=150, confidence=0.5)])

    builder.build_track(create_seed(175), [create_seed(75)])

    assert get_segment_start_indices(builder) == {175}


def test_person_who_is_already_tracked_gets_no_second_track(create_builder):
    existing_track = create_track(range(FRAME_COUNT), hip_x_px=150)
    builder = create_builder(lambda index: [ATHLETE], [existing_track])

    assert builder.build_track(create_seed(175), []) is None
