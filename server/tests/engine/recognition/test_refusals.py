from dataclasses import replace

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from evaluation.synthetic.camera import CameraSetup
from evaluation.synthetic.motion import Technique
from evaluation.synthetic.projection import project_poses
from evaluation.synthetic.throws import create_walk
from sectorline.engine.enums import Handedness, NoThrowReason, ShotStyle, ThrowEvent
from sectorline.engine.recognition.recogniser import recognise_throw
from sectorline.engine.report import NoThrowDetails
from tests.support.poses import keep_samples, project_throw


def submit_poses(poses, event, shot_style=None):
    return recognise_throw(poses, event, Handedness.RIGHT, shot_style)


@pytest.mark.parametrize("sample_count", [0, 1, 3])
def test_refuses_a_clip_with_no_track(sample_count):
    poses, _ = project_throw(Technique.DISCUS)

    refusal = submit_poses(keep_samples(poses, slice(sample_count)), ThrowEvent.DISCUS)

    assert refusal.reason is NoThrowReason.NO_PERSON


@pytest.mark.parametrize("event", ThrowEvent)
def test_refuses_a_walk(event):
    poses = project_poses(create_walk(), CameraSetup())

    assert submit_poses(poses, event).reason is NoThrowReason.NO_THROW


@pytest.mark.parametrize("technique", Technique)
def test_refuses_a_held_release_pose(technique):
    poses, release_sec = project_throw(technique)
    release_index = np.searchsorted(poses.times_sec, release_sec)
    held_poses = keep_samples(poses, np.full(len(poses.times_sec), release_index))

    refusal = submit_poses(replace(held_poses, times_sec=poses.times_sec), technique.event)

    assert refusal.reason is NoThrowReason.NO_THROW


@pytest.mark.parametrize("technique", [Technique.JAVELIN, Technique.SHOT_GLIDE])
def test_refuses_a_clip_that_ends_before_the_delivery(technique):
    poses, release_sec = project_throw(technique)
    poses = keep_samples(poses, poses.times_sec < release_sec - 0.3)

    assert submit_poses(poses, technique.event).reason is NoThrowReason.NO_THROW


@pytest.mark.parametrize(
    ("technique", "event"),
    [(item, event) for item in Technique for event in ThrowEvent if event is not item.event],
)
def test_names_the_event_that_was_really_thrown(technique, event):
    poses, _ = project_throw(technique)

    assert submit_poses(poses, event) == NoThrowDetails(
        reason=NoThrowReason.WRONG_EVENT, detected_event=technique.event
    )


@pytest.mark.parametrize("technique", Technique)
def test_names_the_hand_that_really_threw(technique):
    poses, _ = project_throw(technique, handedness=Handedness.LEFT)

    assert submit_poses(poses, technique.event) == NoThrowDetails(
        reason=NoThrowReason.WRONG_HANDEDNESS, detected_handedness=Handedness.LEFT
    )


@pytest.mark.parametrize(
    ("technique", "selected_style"),
    [(Technique.SHOT_GLIDE, ShotStyle.ROTATIONAL), (Technique.SHOT_ROTATIONAL, ShotStyle.GLIDE)],
)
def test_names_the_shot_style_that_was_really_used(technique, selected_style):
    poses, _ = project_throw(technique)

    assert submit_poses(poses, ThrowEvent.SHOT, selected_style) == NoThrowDetails(
        reason=NoThrowReason.WRONG_SHOT_STYLE, detected_shot_style=technique.shot_style
    )


def test_refuses_an_athlete_who_is_too_small():
    poses, _ = project_throw(Technique.DISCUS)

    refusal = submit_poses(replace(poses, xy_px=poses.xy_px / 12), ThrowEvent.DISCUS)

    assert refusal.reason is NoThrowReason.TOO_SMALL


def test_refuses_an_athlete_whose_feet_are_below_the_frame():
    poses, _ = project_throw(Technique.DISCUS)

    refusal = submit_poses(replace(poses, frame_height_px=480), ThrowEvent.DISCUS)

    assert refusal.reason is NoThrowReason.BODY_CUT_OFF


def test_refuses_a_throw_straight_at_the_camera():
    poses, _ = project_throw(Technique.DISCUS, azimuth_deg=180)

    assert submit_poses(poses, ThrowEvent.DISCUS).reason is NoThrowReason.CAMERA_ANGLE


@pytest.mark.filterwarnings("error")
@settings(max_examples=25)
@given(
    sample_count=st.integers(1, 40),
    interval_sec=st.sampled_from([1 / 60, 1 / 10, 1 / 2]),
    spread=st.sampled_from([0.0, 1.0]),
    confidence=st.sampled_from([0.0, 0.3, 1.0]),
)
def test_refuses_random_landmarks(sample_count, interval_sec, spread, confidence):
    poses = keep_samples(project_throw(Technique.DISCUS)[0], slice(sample_count))
    random = np.random.default_rng(sample_count)
    noise = replace(
        poses,
        times_sec=np.arange(sample_count) * interval_sec,
        xy_px=random.normal(360, 100 * spread, poses.xy_px.shape),
        world_xyz_m=random.normal(0, spread, poses.world_xyz_m.shape),
        confidence=np.full_like(poses.confidence, confidence),
    )

    assert isinstance(submit_poses(noise, ThrowEvent.HAMMER), NoThrowDetails)
