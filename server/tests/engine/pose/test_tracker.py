from sectorline.engine.pose.netting import NettingFilter
from sectorline.engine.pose.track_repair import repair_track
from sectorline.engine.pose.tracker import Tracker
from tests.engine.pose.factories import create_pose, create_search_frames, create_track
from tests.engine.pose.fakes import create_fake_models


def create_tracker(list_poses):
    return Tracker(create_fake_models(list_poses), NettingFilter.NONE)


def follow_first_person(list_poses, search_frames):
    poses = create_tracker(list_poses).follow_person(search_frames, list_poses(0)[0])
    return {index: pose.region.centre_px[0] for index, pose in poses}


def test_runner_is_followed_past_a_more_confident_bystander():
    def list_poses(index):
        return [create_pose(100 + 20 * index, confidence=0.55), create_pose(305, confidence=0.8)]

    hip_x_by_index = follow_first_person(list_poses, create_search_frames(20))

    assert hip_x_by_index == {index: 100 + 20 * index for index in range(1, 20)}


def test_runner_is_reacquired_after_an_occlusion():
    def list_poses(index):
        return [] if 8 <= index < 13 else [create_pose(100 + 20 * index)]

    hip_x_by_index = follow_first_person(list_poses, create_search_frames(20))

    assert list(hip_x_by_index) == [*range(1, 8), *range(13, 20)]


def test_person_is_followed_through_a_fast_pan():
    def list_poses(index):
        return [create_pose(600 - 100 * index)]

    hip_x_by_index = follow_first_person(list_poses, create_search_frames(5, pan_px_per_frame=100))

    assert list(hip_x_by_index) == [1, 2, 3, 4]


def test_track_ends_when_the_person_leaves_the_frame():
    def list_poses(index):
        return [create_pose(540 + 25 * index), create_pose(400)]

    hip_x_by_index = follow_first_person(list_poses, create_search_frames(20))

    assert list(hip_x_by_index) == [1, 2, 3]


def test_repair_replaces_a_bystanders_trunk_with_the_crouched_athletes(executor):
    fused_track = create_track(range(20), confidence=0.4)
    tracker = create_tracker(
        lambda index: [create_pose(confidence=0.4), create_pose(confidence=0.6, angle_deg=-55)]
    )

    track = repair_track(tracker, executor, create_search_frames(20), fused_track)

    assert [pose.region.angle_rad < 0 for pose in track.poses] == [True] * 20


def test_repair_keeps_a_doubtful_track_that_no_other_angle_improves(executor):
    doubtful_track = create_track(range(20), confidence=0.4)
    tracker = create_tracker(
        lambda index: [create_pose(confidence=0.4), create_pose(confidence=0.3, angle_deg=-55)]
    )

    track = repair_track(tracker, executor, create_search_frames(20), doubtful_track)

    assert [pose.region.angle_rad for pose in track.poses] == [0] * 20


def test_repair_that_leads_away_from_the_athletes_hips_is_rejected(executor):
    doubtful_track = create_track(range(20), confidence=0.4)
    tracker = create_tracker(
        lambda index: [create_pose(320 + 5 * index, confidence=0.6, angle_deg=-55)]
    )

    track = repair_track(tracker, executor, create_search_frames(20), doubtful_track)

    assert [pose.region.centre_px[0] for pose in track.poses] == [320] * 20
