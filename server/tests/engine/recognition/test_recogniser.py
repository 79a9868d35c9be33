from dataclasses import replace

import numpy as np
import pytest

from evaluation.synthetic.camera import CameraSetup
from evaluation.synthetic.motion import Technique
from evaluation.synthetic.projection import project_poses
from evaluation.synthetic.throws import create_throw
from sectorline.engine.enums import CameraView, Handedness, ThrowEvent
from sectorline.engine.motion.chest_yaw import measure_shoulder_yaw_rad
from sectorline.engine.pose.sequence import LANDMARK_COUNT, Landmark
from sectorline.engine.recognition.recogniser import recognise_throw
from tests.support.poses import (
    concatenate_poses,
    hide_landmarks,
    keep_samples,
    project_throw,
    slow_down,
    swap_sides,
)

RELEASE_TOLERANCE_SEC = 0.07

for_each_technique = pytest.mark.parametrize("technique", Technique)


def recognise_technique(poses, technique, handedness=Handedness.RIGHT):
    return recognise_throw(poses, technique.event, handedness, technique.shot_style)


@for_each_technique
@pytest.mark.parametrize(
    ("azimuth_deg", "expected_view"),
    [(0, CameraView.REAR), (45, CameraView.OBLIQUE), (90, CameraView.SIDE), (270, CameraView.SIDE)],
)
def test_finds_the_release_and_the_view(technique, azimuth_deg, expected_view):
    poses, release_sec = project_throw(technique, azimuth_deg)

    throw = recognise_technique(poses, technique)

    assert throw.release_sec == pytest.approx(release_sec, abs=RELEASE_TOLERANCE_SEC)
    assert throw.camera_view is expected_view


@pytest.mark.parametrize(("azimuth_deg", "expected_sign"), [(90, 1), (270, -1)])
def test_finds_the_throwing_direction(azimuth_deg, expected_sign):
    poses, _ = project_throw(Technique.JAVELIN, azimuth_deg)

    assert recognise_technique(poses, Technique.JAVELIN).forward_sign == expected_sign


def test_left_hander_gives_the_same_motion_as_a_right_hander():
    right_poses, _ = project_throw(Technique.DISCUS, noise_m=0)
    left_poses, _ = project_throw(Technique.DISCUS, noise_m=0, handedness=Handedness.LEFT)

    right_throw = recognise_technique(right_poses, Technique.DISCUS)
    left_throw = recognise_technique(left_poses, Technique.DISCUS, Handedness.LEFT)

    np.testing.assert_allclose(left_throw.motion.xy_px, right_throw.motion.xy_px, atol=0.01)


@for_each_technique
def test_standing_throw_is_a_throw(technique):
    poses, release_sec = project_throw(technique, is_standing=True)

    throw = recognise_technique(poses, technique)

    assert throw.release_sec == pytest.approx(release_sec, abs=RELEASE_TOLERANCE_SEC)


@for_each_technique
@pytest.mark.parametrize("playback_speed", [0.25, 0.1])
def test_finds_the_release_in_slow_motion(technique, playback_speed):
    poses, release_sec = project_throw(technique)

    throw = recognise_technique(slow_down(poses, playback_speed), technique)

    real_release_sec = throw.release_sec * playback_speed
    assert real_release_sec == pytest.approx(release_sec, abs=RELEASE_TOLERANCE_SEC)


@pytest.mark.parametrize("playback_speed", [1.0, 0.25, 0.1])
def test_estimates_the_playback_speed(playback_speed):
    poses, _ = project_throw(Technique.SHOT_ROTATIONAL)

    throw = recognise_technique(slow_down(poses, playback_speed), Technique.SHOT_ROTATIONAL)

    assert throw.motion.playback_speed == pytest.approx(playback_speed, rel=0.4)


@for_each_technique
def test_finds_the_release_when_only_the_delivery_is_slowed(technique):
    poses, release_sec = project_throw(technique)
    slowing_sec = release_sec - 0.5
    times_sec = poses.times_sec + 3 * np.maximum(poses.times_sec - slowing_sec, 0)

    throw = recognise_technique(replace(poses, times_sec=times_sec), technique)

    assert throw.release_sec == pytest.approx(slowing_sec + 2, abs=4 * RELEASE_TOLERANCE_SEC)


@for_each_technique
def test_finds_the_release_in_a_clip_that_ends_just_after_it(technique):
    poses, release_sec = project_throw(technique)

    throw = recognise_technique(keep_samples(poses, poses.times_sec < release_sec + 0.1), technique)

    assert throw.release_sec == pytest.approx(release_sec, abs=RELEASE_TOLERANCE_SEC)


@for_each_technique
def test_finds_the_throw_between_walking_in_and_out(technique):
    poses, release_sec = project_throw(technique, duration_sec=20)

    throw = recognise_technique(poses, technique)

    assert throw.release_sec == pytest.approx(release_sec, abs=RELEASE_TOLERANCE_SEC)


@for_each_technique
def test_finds_the_release_when_the_throwing_wrist_is_lost_in_the_delivery(technique):
    poses, release_sec = project_throw(technique)
    poses = hide_landmarks(poses, [Landmark.RIGHT_WRIST], release_sec - 0.15, release_sec + 0.15)

    throw = recognise_technique(poses, technique)

    assert throw.release_sec == pytest.approx(release_sec, abs=RELEASE_TOLERANCE_SEC)


@pytest.mark.parametrize("is_fast_throw_first", [True, False])
def test_selects_the_fastest_of_several_throws(is_fast_throw_first):
    fast_poses, release_sec = project_throw(Technique.SHOT_GLIDE, duration_sec=8)
    slow_poses = slow_down(fast_poses, 0.7)
    clips = [fast_poses, slow_poses] if is_fast_throw_first else [slow_poses, fast_poses]
    expected_sec = release_sec if is_fast_throw_first else slow_poses.duration_sec + release_sec

    throw = recognise_technique(concatenate_poses(*clips), Technique.SHOT_GLIDE)

    assert throw.release_sec == pytest.approx(expected_sec, abs=RELEASE_TOLERANCE_SEC)


def test_ignores_a_faster_practice_swing_just_before_the_throw():
    poses, release_sec = project_throw(Technique.DISCUS, is_standing=True)
    swing_end_sec = release_sec + 0.3
    swing = keep_samples(poses, poses.times_sec < swing_end_sec)
    clip = concatenate_poses(replace(swing, duration_sec=swing_end_sec), slow_down(poses, 0.8))

    throw = recognise_technique(clip, Technique.DISCUS)

    assert throw.release_sec > swing_end_sec


@pytest.mark.parametrize("technique", [Technique.SHOT_GLIDE, Technique.SHOT_ROTATIONAL])
def test_detects_the_shot_style_when_none_is_given(technique):
    poses, _ = project_throw(technique)

    throw = recognise_throw(poses, ThrowEvent.SHOT, Handedness.RIGHT, shot_style=None)

    assert throw.shot_style is technique.shot_style


def test_block_leg_is_in_front_although_the_model_swapped_the_legs_in_the_whole_delivery():
    poses, release_sec = project_throw(Technique.SHOT_GLIDE)
    poses = keep_samples(poses, poses.times_sec < release_sec + 0.1)
    leg_landmarks = range(Landmark.LEFT_HIP, LANDMARK_COUNT)
    poses = swap_sides(poses, poses.times_sec > release_sec - 0.6, leg_landmarks)

    throw = recognise_technique(poses, Technique.SHOT_GLIDE)

    x_px = throw.motion.xy_px[throw.release_index, :, 0]
    assert x_px[Landmark.LEFT_ANKLE] > x_px[Landmark.RIGHT_ANKLE]


def test_javelin_is_not_released_behind_the_shoulder_when_the_trunk_folds_early():
    motion = create_throw(Technique.JAVELIN, {"javelin.forward_fold": 1.0})

    throw = recognise_technique(project_poses(motion, CameraSetup()), Technique.JAVELIN)

    x_px = throw.motion.xy_px[throw.release_index, :, 0]
    assert x_px[Landmark.RIGHT_WRIST] > x_px[Landmark.RIGHT_SHOULDER]


def test_finds_a_hammer_throw_although_the_model_takes_every_back_for_a_front():
    poses, release_sec = project_throw(Technique.HAMMER, azimuth_deg=0)
    faces_away = np.cos(measure_shoulder_yaw_rad(poses)) < 0

    throw = recognise_technique(
        swap_sides(poses, faces_away, range(LANDMARK_COUNT)), Technique.HAMMER
    )

    assert throw.release_sec == pytest.approx(release_sec, abs=RELEASE_TOLERANCE_SEC)
