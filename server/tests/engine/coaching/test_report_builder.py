from dataclasses import replace

import pytest

from evaluation.synthetic.motion import Technique
from evaluation.synthetic.throws import create_throw
from sectorline.engine.enums import CameraView, Handedness, Joint, NoThrowReason, ThrowType
from sectorline.engine.interface import AthleteHistory
from sectorline.engine.pose.sequence import Landmark
from sectorline.engine.report import FixKind
from tests.engine.coaching.factories import (
    create_recognised_throw,
    create_report,
    find_by_key,
    hide_landmarks,
    trim_motion,
)

BLOCK_KEY = "discus.bent_block_leg"


@pytest.fixture(scope="module")
def motion():
    return create_throw(Technique.DISCUS, {BLOCK_KEY: 1.0})


@pytest.fixture(scope="module")
def throw(motion):
    return create_recognised_throw(motion)


def list_scores(report):
    return [report.score, *(phase.sub_score for phase in report.phases)]


def test_one_fault_is_followed_by_two_refinements(throw):
    fixes = create_report(throw).fixes

    assert fixes[0].fix_key == BLOCK_KEY
    assert [fix.kind for fix in fixes] == [FixKind.FAULT, FixKind.REFINEMENT, FixKind.REFINEMENT]


def test_evidence_points_at_the_measured_frame_and_joints(throw):
    measurement = find_by_key(create_report(throw).measurements, BLOCK_KEY)

    assert measurement.time_sec == pytest.approx(throw.release_sec, abs=0.08)
    assert measurement.joints == [Joint.LEFT_HIP, Joint.LEFT_KNEE, Joint.LEFT_ANKLE]


def test_evidence_names_the_own_joints_of_a_left_hander():
    throw = create_recognised_throw(create_throw(Technique.DISCUS, handedness=Handedness.LEFT))

    measurement = find_by_key(create_report(throw).measurements, BLOCK_KEY)

    assert measurement.joints == [Joint.RIGHT_HIP, Joint.RIGHT_KNEE, Joint.RIGHT_ANKLE]


def test_evidence_and_key_frames_fall_on_tracked_frames(throw):
    frame_times_sec = {index / 25 for index in range(200)}

    report = create_report(throw, frame_times_sec)

    assert {measurement.time_sec for measurement in report.measurements} <= frame_times_sec
    assert {phase.key_frame_sec for phase in report.phases} <= frame_times_sec


def test_focus_changes_no_score(throw):
    focused_report = create_report(throw, focus_areas=("entry", "block"))

    assert list_scores(focused_report) == list_scores(create_report(throw))


def test_history_changes_no_score(throw):
    history = AthleteHistory(frozenset({BLOCK_KEY}), {BLOCK_KEY: 3})

    report = create_report(throw, athlete_history=history)

    assert list_scores(report) == list_scores(create_report(throw))


def test_history_rotates_the_drills_of_a_persistent_fix(throw):
    history = AthleteHistory(practice_day_counts={BLOCK_KEY: 3})

    report = create_report(throw, athlete_history=history)

    assert report.fixes[0].drills != create_report(throw).fixes[0].drills


@pytest.mark.parametrize("technique", Technique)
def test_whole_throw_scores_every_phase(technique):
    report = create_report(create_recognised_throw(create_throw(technique)))

    assert all(phase.sub_score and phase.start_sec < phase.end_sec for phase in report.phases)


def test_hidden_joint_is_not_measured(throw):
    report = create_report(hide_landmarks(throw, [Landmark.LEFT_KNEE]))

    assert find_by_key(report.measurements, BLOCK_KEY) is None
    assert "could not see" in find_by_key(report.unmeasured_checks, BLOCK_KEY).reason


def test_unmeasured_fault_is_excluded_from_the_score(throw):
    report = create_report(hide_landmarks(throw, [Landmark.LEFT_KNEE]))

    assert report.score > create_report(throw).score


def test_implausible_value_is_not_a_finding(throw):
    scale = replace(throw.motion.scale, leg_length_px=throw.motion.scale.leg_length_px / 3)

    report = create_report(replace(throw, motion=replace(throw.motion, scale=scale)))

    assert find_by_key(report.measurements, "discus.base_width") is None


def test_phase_before_the_clip_keeps_its_entry_and_says_why(motion):
    trimmed = trim_motion(motion, motion.key_moments_sec["backswing"] + 0.2, motion.duration_sec)

    wind_up = create_report(create_recognised_throw(trimmed)).phases[0]

    assert (wind_up.name, wind_up.sub_score, wind_up.start_sec) == ("wind-up", None, None)
    assert "before you start" in wind_up.comment


def test_phase_after_the_clip_keeps_its_entry_and_says_why():
    motion = create_throw(Technique.SHOT_GLIDE)
    trimmed = trim_motion(motion, 0.0, motion.key_moments_sec["release"] + 0.1)

    reverse = create_report(create_recognised_throw(trimmed)).phases[-1]

    assert (reverse.name, reverse.sub_score, reverse.start_sec) == ("reverse", None, None)
    assert "after the release" in reverse.comment


def test_standing_throw_scores_only_the_phases_that_it_has():
    throw = create_recognised_throw(create_throw(Technique.DISCUS, is_standing=True))

    phases = create_report(throw).phases

    assert [phase.name for phase in phases if phase.sub_score is None] == ["entry", "flight"]


def test_fewer_than_three_measurable_checks_is_a_refusal(throw):
    hidden = [Landmark.LEFT_HIP, Landmark.RIGHT_ANKLE, Landmark.RIGHT_WRIST, Landmark.LEFT_ELBOW]

    assert create_report(hide_landmarks(throw, hidden)).reason is NoThrowReason.POOR_VISIBILITY


def test_run_up_from_behind_is_a_full_throw_although_the_model_gives_no_depth():
    throw = create_recognised_throw(create_throw(Technique.JAVELIN), CameraView.REAR)
    throw.motion.world_xyz_m[..., 2] = 0

    assert create_report(throw).throw_type is ThrowType.FULL
