from concurrent.futures import ThreadPoolExecutor

from sectorline.engine.pose.search import ThrowerSearch
from sectorline.engine.pose.thrower_selection import select_thrower
from sectorline.engine.pose.track import Track
from tests.engine.pose.factories import create_search_frames, create_track
from tests.engine.pose.fakes import create_fake_models

FRAME_COUNT = 60
THROW_INDICES = range(40, 55)


def find_thrower(*people):
    def list_poses(index):
        poses = [person.poses_by_frame_index.get(index) for person in people]
        return [pose for pose in poses if pose is not None]

    models, search_frames = create_fake_models(list_poses), create_search_frames(FRAME_COUNT)
    with ThreadPoolExecutor(2) as executor:
        return ThrowerSearch(models, executor, search_frames).find_thrower()


def list_hip_positions(track):
    return [pose.region.centre_px[0] for pose in track.poses]


def test_thrower_is_chosen_over_a_central_and_more_confident_bystander():
    bystander = create_track(range(FRAME_COUNT), hip_x_px=320, confidence=0.8)
    thrower = create_track(range(FRAME_COUNT), THROW_INDICES, hip_x_px=100, confidence=0.5)

    track = find_thrower(bystander, thrower)

    assert list_hip_positions(track) == [100] * FRAME_COUNT


def test_thrower_who_enters_late_is_tracked_from_their_first_frame():
    track = find_thrower(create_track(range(33, FRAME_COUNT), THROW_INDICES))

    assert track.frame_indices.tolist() == list(range(33, FRAME_COUNT))


def test_fragments_on_both_sides_of_a_long_occlusion_are_joined():
    visible_indices = [*range(15), *range(30, FRAME_COUNT)]

    track = find_thrower(create_track(visible_indices, THROW_INDICES))

    assert track.frame_indices.tolist() == visible_indices


def test_person_elsewhere_is_not_joined_to_the_thrower():
    passer_by = create_track(range(15), hip_x_px=550)
    thrower = create_track(range(30, FRAME_COUNT), THROW_INDICES)

    track = find_thrower(passer_by, thrower)

    assert set(list_hip_positions(track)) == {320}


def test_second_throw_elsewhere_in_the_frame_is_kept():
    first_throw = create_track(range(20), range(5, 20), hip_x_px=450)
    second_throw = create_track(range(35, FRAME_COUNT), THROW_INDICES, hip_x_px=200)

    track = find_thrower(first_throw, second_throw)

    assert list_hip_positions(track) == [450] * 20 + [200] * 25


def test_faint_figure_in_the_scenery_is_not_a_person():
    assert find_thrower(create_track(range(FRAME_COUNT), confidence=0.36)) is None


def test_two_tracks_of_one_person_are_merged_in_favour_of_the_more_confident():
    complete = create_track(range(FRAME_COUNT), THROW_INDICES, confidence=0.4)
    confident = create_track(range(30), confidence=0.6)

    track = select_thrower([complete, confident], create_search_frames(FRAME_COUNT))

    assert track.limb_confidences.round(1).tolist() == [0.6] * 30 + [0.4] * 30


def test_stretch_that_drifted_to_a_smaller_bystander_is_replaced():
    bystander = create_track(range(30), range(30), hip_x_px=420, side_px=120)
    delivery = create_track(range(30, FRAME_COUNT), THROW_INDICES)
    drifted = Track(bystander.poses_by_frame_index | delivery.poses_by_frame_index)
    wind_up = create_track(range(31), range(30))

    track = select_thrower([drifted, wind_up], create_search_frames(FRAME_COUNT))

    assert list_hip_positions(track) == [320] * FRAME_COUNT
