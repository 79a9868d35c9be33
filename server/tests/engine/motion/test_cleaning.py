from dataclasses import replace

import numpy as np
import pytest

from evaluation.synthetic.motion import Technique
from sectorline.engine.enums import Handedness
from sectorline.engine.motion.cleaning import clean_poses
from sectorline.engine.motion.geometry import compute_length
from sectorline.engine.motion.landmark_groups import LEGS
from sectorline.engine.pose.sequence import LANDMARK_COUNT, Landmark
from tests.support.poses import hide_landmarks, keep_samples, project_throw, swap_sides


@pytest.fixture
def poses():
    return project_throw(Technique.JAVELIN, noise_m=0)[0]


def clean_right_handed(poses):
    return clean_poses(poses, Handedness.RIGHT)


def is_seen(motion, landmark, time_sec):
    return not np.isnan(motion.xy_px[motion.get_sample_index(time_sec), landmark]).any()


@pytest.mark.parametrize(
    "landmarks", [range(Landmark.LEFT_HIP), range(Landmark.LEFT_HIP, LANDMARK_COUNT)]
)
@pytest.mark.parametrize("samples", [[100], range(98, 104)])
def test_repairs_swapped_sides(poses, samples, landmarks):
    motion = clean_right_handed(swap_sides(poses, samples, landmarks))

    np.testing.assert_allclose(motion.xy_px, clean_right_handed(poses).xy_px, atol=0.01)


def test_keeps_the_labels_of_legs_that_really_cross(poses):
    motion = clean_right_handed(poses)

    x_px = np.interp(poses.times_sec, motion.times_sec, motion.xy_px[:, Landmark.LEFT_ANKLE, 0])
    errors_px = np.abs(x_px - poses.xy_px[:, Landmark.LEFT_ANKLE, 0])
    assert errors_px.max() < 0.1 * motion.scale.leg_length_px.min()


def test_rejects_a_joint_that_jumps_for_one_frame(poses):
    xy_px = poses.xy_px.copy()
    xy_px[60, Landmark.RIGHT_WRIST, 1] += 200

    motion = clean_right_handed(replace(poses, xy_px=xy_px))

    np.testing.assert_allclose(motion.xy_px, clean_right_handed(poses).xy_px, atol=5)


@pytest.mark.parametrize(("hidden_sec", "is_expected_seen"), [(0.1, True), (0.5, False)])
def test_bridges_only_a_brief_occlusion(poses, hidden_sec, is_expected_seen):
    motion = clean_right_handed(hide_landmarks(poses, [Landmark.LEFT_KNEE], 2, 2 + hidden_sec))

    assert is_seen(motion, Landmark.LEFT_KNEE, 2 + hidden_sec / 2) is is_expected_seen


def test_joint_outside_the_frame_is_unseen(poses):
    knee_y_px = int(poses.xy_px[0, Landmark.LEFT_KNEE, 1])

    motion = clean_right_handed(replace(poses, frame_height_px=knee_y_px))

    assert not is_seen(motion, Landmark.LEFT_ANKLE, 0.0)
    assert is_seen(motion, Landmark.LEFT_HIP, 0.0)


def test_sparse_samples_are_seen(poses):
    motion = clean_right_handed(keep_samples(poses, slice(None, None, 15)))

    assert is_seen(motion, Landmark.LEFT_HIP, 0.25)


def test_nothing_is_seen_while_tracking_is_lost(poses):
    motion = clean_right_handed(keep_samples(poses, np.abs(poses.times_sec - 2) > 0.5))

    assert np.isnan(motion.xy_px[motion.get_sample_index(2.0)]).all()


def test_leg_length_follows_an_athlete_who_runs_away():
    poses, release_sec = project_throw(Technique.JAVELIN, azimuth_deg=0, noise_m=0)

    motion = clean_right_handed(poses)

    leg_length_px = motion.scale.leg_length_px
    assert leg_length_px[motion.get_sample_index(release_sec)] < 0.7 * leg_length_px[0]


def test_leg_length_is_the_unforeshortened_length():
    poses, _ = project_throw(Technique.SHOT_GLIDE, noise_m=0)
    true_length_px = compute_length(np.diff(poses.xy_px[0, LEGS[1]], axis=0)).sum()

    motion = clean_right_handed(poses)

    np.testing.assert_allclose(motion.scale.leg_length_px, true_length_px, rtol=0.05)


def test_chest_yaw_accumulates_the_turn_of_a_discus_throw():
    poses, release_sec = project_throw(Technique.DISCUS)

    motion = clean_right_handed(poses)

    yaw_deg = motion.chest_yaw_deg
    assert yaw_deg[motion.get_sample_index(release_sec)] - yaw_deg[0] == pytest.approx(540, abs=30)
