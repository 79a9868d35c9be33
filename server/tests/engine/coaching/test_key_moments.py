from dataclasses import replace

import numpy as np
import pytest

from evaluation.synthetic.motion import Technique
from evaluation.synthetic.throws import create_throw
from sectorline.engine.enums import CameraView, ThrowType
from sectorline.engine.events.body import LEFT_FOOT
from sectorline.engine.events.phases import find_timeline
from sectorline.engine.events.timeline import KeyMoment
from tests.engine.coaching.factories import create_recognised_throw, trim_motion

TOLERANCE_SEC = 0.07
STEPPING_TECHNIQUES = [technique for technique in Technique if technique is not Technique.HAMMER]


def find_moment_sec(throw, moment):
    return throw.motion.times_sec[find_timeline(throw).get_index(moment)]


@pytest.mark.parametrize("view", CameraView)
@pytest.mark.parametrize("technique", STEPPING_TECHNIQUES)
def test_front_foot_contact_is_found_within_two_frames(technique, view):
    motion = create_throw(technique)
    throw = create_recognised_throw(motion, view, noise_m=0.01)

    touchdown_sec = find_moment_sec(throw, KeyMoment.LEFT_TOUCHDOWN)

    assert touchdown_sec == pytest.approx(
        motion.key_moments_sec["left_touchdown"], abs=TOLERANCE_SEC
    )


@pytest.mark.parametrize("technique", Technique)
def test_rear_foot_contact_is_found_between_a_walk_in_and_a_walk_out(technique):
    motion = create_throw(technique, duration_sec=20)

    touchdown_sec = find_moment_sec(create_recognised_throw(motion), KeyMoment.RIGHT_TOUCHDOWN)

    assert touchdown_sec == pytest.approx(
        motion.key_moments_sec["right_touchdown"], abs=TOLERANCE_SEC
    )


def test_front_foot_that_hovers_over_its_landing_point_has_not_landed():
    motion = create_throw(Technique.DISCUS)
    throw = create_recognised_throw(motion)
    arrival_sec = motion.key_moments_sec["left_touchdown"]
    grounded_sec = find_moment_sec(throw, KeyMoment.LEFT_TOUCHDOWN)
    is_hovering = np.abs(throw.motion.times_sec - arrival_sec) < 0.06
    height_px = 0.4 * throw.motion.scale.leg_length_px.mean()
    throw.motion.xy_px[np.ix_(is_hovering, LEFT_FOOT, [1])] += height_px

    assert find_moment_sec(throw, KeyMoment.LEFT_TOUCHDOWN) >= grounded_sec + 0.05


def test_front_foot_contact_is_found_in_slow_motion():
    motion = create_throw(Technique.DISCUS)
    moments_sec = {name: 4 * time_sec for name, time_sec in motion.key_moments_sec.items()}
    slow_motion = replace(motion, times_sec=4 * motion.times_sec, key_moments_sec=moments_sec)
    throw = create_recognised_throw(slow_motion, playback_speed=0.25)

    touchdown_sec = find_moment_sec(throw, KeyMoment.LEFT_TOUCHDOWN)

    assert touchdown_sec == pytest.approx(moments_sec["left_touchdown"], abs=4 * TOLERANCE_SEC)


@pytest.mark.parametrize(
    ("is_standing", "expected_type"), [(False, ThrowType.FULL), (True, ThrowType.PARTIAL)]
)
@pytest.mark.parametrize("view", CameraView)
@pytest.mark.parametrize("technique", Technique)
def test_only_a_standing_throw_is_partial(technique, view, is_standing, expected_type):
    throw = create_recognised_throw(create_throw(technique, is_standing=is_standing), view)

    assert find_timeline(throw).throw_type is expected_type


@pytest.mark.parametrize("view", CameraView)
def test_hammer_turns_are_counted_without_the_winds(view):
    throw = create_recognised_throw(create_throw(Technique.HAMMER), view, noise_m=0.01)

    assert find_timeline(throw).turn_count == 3


def test_first_hammer_turn_counts_when_the_clip_starts_just_before_it():
    motion = create_throw(Technique.HAMMER)
    trimmed = trim_motion(
        motion, motion.key_moments_sec["right_toe_off"] - 0.1, motion.duration_sec
    )

    assert find_timeline(create_recognised_throw(trimmed, CameraView.REAR)).turn_count == 3


@pytest.mark.parametrize(
    ("moment_name", "offset_sec"),
    [
        pytest.param("right_toe_off", 0.2, id="step-through"),
        pytest.param("right_touchdown", 0.0, id="half turn"),
    ],
)
def test_discus_throw_that_starts_from_rest_mid_turn_is_partial(moment_name, offset_sec):
    motion = create_throw(Technique.DISCUS)
    start_sec = motion.key_moments_sec[moment_name] + offset_sec
    held = replace(
        motion.sample_at(np.maximum(motion.times_sec, start_sec)), times_sec=motion.times_sec
    )

    timeline = find_timeline(create_recognised_throw(held))

    assert (timeline.throw_type, timeline.has_fixed_feet) == (ThrowType.PARTIAL, False)
