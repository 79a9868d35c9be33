from dataclasses import replace

import numpy as np
import pytest

from evaluation.synthetic.motion import Technique
from sectorline.engine.pose.sampling import select_dense_frames
from sectorline.engine.recognition import locating
from sectorline.engine.recognition.locating import locate_throws
from sectorline.engine.recognition.sampling_plan import plan_sampling
from tests.support.poses import concatenate_poses, keep_samples, project_throw, slow_down

for_each_technique = pytest.mark.parametrize("technique", Technique)


def project_sparse_throw(technique, **throw_options):
    poses, release_sec = project_throw(technique, **throw_options)
    return keep_samples(poses, slice(None, None, 3)), release_sec


def plan_dense_frames(poses, pixel_motion=1.0):
    throws = locate_throws(poses, pixel_motion * np.ones(len(poses.times_sec)))
    ranges = [sampling_range for throw in throws for sampling_range in plan_sampling(throw)]
    return select_dense_frames(ranges, np.arange(round(30 * poses.duration_sec)), 30)


def select_frames(poses, pixel_motion=1.0):
    return set(plan_dense_frames(poses, pixel_motion).indices)


def list_delivery_frames(release_sec):
    return set(range(round(30 * release_sec) - 11, round(30 * release_sec) + 6))


@for_each_technique
def test_every_frame_of_the_delivery_is_selected_in_a_long_clip(technique):
    poses, release_sec = project_sparse_throw(technique, duration_sec=20)

    assert select_frames(poses) >= list_delivery_frames(release_sec)


@for_each_technique
def test_every_frame_of_a_standing_delivery_is_selected(technique):
    poses, release_sec = project_sparse_throw(technique, is_standing=True)

    assert select_frames(poses) >= list_delivery_frames(release_sec)


@pytest.mark.parametrize("technique", [Technique.DISCUS, Technique.SHOT_GLIDE, Technique.JAVELIN])
def test_delivery_of_a_one_handed_throw_is_paired(technique):
    poses, release_sec = project_sparse_throw(technique)

    assert plan_dense_frames(poses).paired_indices >= list_delivery_frames(release_sec)


@pytest.mark.parametrize(
    ("technique", "is_paired"),
    [(Technique.DISCUS, True), (Technique.SHOT_GLIDE, True), (Technique.JAVELIN, False)],
)
def test_lead_up_is_paired_for_discus_and_shot(technique, is_paired):
    poses, release_sec = project_sparse_throw(technique)
    dense_frames = plan_dense_frames(poses)

    lead_up_index = max(index for index in dense_frames.indices if index / 30 < release_sec - 0.8)

    assert (lead_up_index in dense_frames.paired_indices) == is_paired


def test_discus_wind_up_and_recovery_are_not_paired():
    indices, paired_indices = plan_dense_frames(project_sparse_throw(Technique.DISCUS)[0])

    assert paired_indices.isdisjoint({indices[0], indices[-1]})


def test_preparation_of_a_put_is_paired():
    indices, paired_indices = plan_dense_frames(project_sparse_throw(Technique.SHOT_GLIDE)[0])

    assert indices[0] in paired_indices


def test_no_frame_of_a_hammer_throw_is_paired():
    assert plan_dense_frames(project_sparse_throw(Technique.HAMMER)[0]).paired_indices == set()


def test_hammer_selection_has_every_frame_of_four_turns():
    poses, release_sec = project_sparse_throw(Technique.HAMMER)
    turn_indices = range(round(30 * (release_sec - 2.5)), round(30 * release_sec))

    assert select_frames(poses) >= set(turn_indices)


def test_hammer_turns_are_not_also_located_as_a_slow_standing_throw():
    poses, _ = project_sparse_throw(Technique.HAMMER)

    throws = locate_throws(poses, np.ones(len(poses.times_sec)))

    assert [throw.template.name for throw in throws] == ["hammer"]


@pytest.mark.parametrize(("release_offset_sec", "expected_count"), [(-0.8, 1), (0.8, 2)])
def test_weaker_match_is_located_only_outside_the_stronger_one(
    monkeypatch, release_offset_sec, expected_count
):
    poses, release_sec = project_sparse_throw(Technique.DISCUS)
    pixel_motion = np.ones(len(poses.times_sec))
    (throw,) = locate_throws(poses, pixel_motion)
    weaker = replace(
        throw, evidence=0.7 * throw.evidence, release_sec=release_sec + release_offset_sec
    )
    monkeypatch.setattr(locating, "match_throw_templates", lambda _: [throw, weaker])

    assert len(locate_throws(poses, pixel_motion)) == expected_count


def test_walking_in_and_out_is_not_selected():
    poses, release_sec = project_sparse_throw(Technique.SHOT_GLIDE, duration_sec=20)

    offsets_sec = [index / 30 - release_sec for index in select_frames(poses)]

    assert -4 < min(offsets_sec) < max(offsets_sec) < 1.5


def test_each_of_two_throws_is_selected():
    poses, release_sec = project_sparse_throw(Technique.SHOT_GLIDE, duration_sec=8)

    selected = select_frames(concatenate_poses(poses, poses))

    assert selected >= list_delivery_frames(release_sec) | list_delivery_frames(8 + release_sec)


def test_match_in_which_few_pixels_change_is_not_selected():
    poses, _ = project_sparse_throw(Technique.SHOT_GLIDE, duration_sec=8)
    clip = concatenate_poses(poses, poses)

    selected = select_frames(clip, pixel_motion=np.where(clip.times_sec < 8, 0.1, 0.5))

    assert min(selected) >= 8 * 30


def test_slow_motion_does_not_multiply_the_frame_count():
    poses, _ = project_throw(Technique.SHOT_GLIDE)

    assert 60 < len(select_frames(slow_down(poses, 0.125))) < 300


def test_selection_in_slow_motion_starts_before_the_turn():
    poses, release_sec = project_throw(Technique.SHOT_ROTATIONAL)

    first_index = min(select_frames(slow_down(poses, 1 / 3)))

    assert first_index / 30 / 3 < release_sec - 1.6


def test_track_that_is_too_short_to_match_has_no_throw():
    poses, _ = project_sparse_throw(Technique.DISCUS)

    assert locate_throws(keep_samples(poses, slice(3)), np.ones(3)) == []
