"""What the camera or the pose model cannot see is neither praised nor criticised."""

from dataclasses import replace

import numpy as np
import pytest

from evaluation.synthetic.cases import list_single_fault_cases
from evaluation.synthetic.motion import Technique
from evaluation.synthetic.throws import create_throw
from sectorline.engine.enums import CameraView
from sectorline.engine.events.body import LEFT_LEG, RIGHT_LEG, WRISTS
from sectorline.engine.pose.sequence import Landmark
from sectorline.engine.report import CheckStatus
from tests.engine.coaching.factories import create_recognised_throw, create_report, find_by_key

VIEW_DEPENDENT_CASES = [
    case
    for case in list_single_fault_cases()
    if case.fault_keys[0].endswith(("bent_block_leg", "narrow_sweep", "early_weight_transfer"))
]


@pytest.mark.parametrize("case", VIEW_DEPENDENT_CASES, ids=lambda case: case.fault_keys[0])
def test_planted_fault_does_not_pass_in_an_oblique_view(case):
    report = create_report(create_recognised_throw(case.create_motion(), CameraView.OBLIQUE))

    statuses = {item.fix_key: item.status for item in report.measurements}

    assert statuses.get(case.fault_keys[0]) is not CheckStatus.PASSED


def test_weight_transfer_is_not_measured_from_nearly_behind():
    throw = create_recognised_throw(create_throw(Technique.DISCUS), CameraView.OBLIQUE)

    report = create_report(replace(throw, throw_yaw_deg=150))

    unmeasured = find_by_key(report.unmeasured_checks, "discus.early_weight_transfer")
    assert "too far round" in unmeasured.reason


@pytest.mark.parametrize(
    ("technique", "fix_key", "wrist_confidence"),
    [
        (Technique.DISCUS, "discus.early_arm", 0.25),
        (Technique.DISCUS, "discus.low_backswing", 0.2),
        (Technique.HAMMER, "hammer.bent_arms", 0.4),
    ],
)
def test_arm_is_not_measured_with_a_low_wrist_confidence(technique, fix_key, wrist_confidence):
    throw = create_recognised_throw(create_throw(technique))
    throw.motion.confidence[:, WRISTS] = wrist_confidence

    report = create_report(throw)

    assert "could not see" in find_by_key(report.unmeasured_checks, fix_key).reason


def test_free_arm_is_not_measured_with_a_low_elbow_confidence():
    throw = create_recognised_throw(create_throw(Technique.DISCUS))
    throw.motion.confidence[:, Landmark.LEFT_ELBOW] = 0.12

    assert find_by_key(create_report(throw).measurements, "discus.low_free_arm") is None


def test_block_knee_is_not_measured_when_both_legs_are_drawn_on_the_back_leg():
    throw = create_recognised_throw(create_throw(Technique.JAVELIN))
    pull = slice(throw.release_index - throw.motion.count_samples(0.12), None)
    throw.motion.xy_px[pull, LEFT_LEG] = throw.motion.xy_px[pull, RIGHT_LEG]

    assert find_by_key(create_report(throw).measurements, "javelin.bent_block_leg") is None


def test_put_direction_is_not_measured_from_a_shoulder_that_is_out_of_reach():
    throw = create_recognised_throw(create_throw(Technique.SHOT_GLIDE))
    throw.motion.xy_px[:, Landmark.RIGHT_SHOULDER, 0] -= throw.motion.scale.arm_length_px / 2

    assert find_by_key(create_report(throw).measurements, "shot.release_direction") is None


def test_running_out_of_the_circle_fails_although_the_feet_stay_under_the_hips():
    throw = create_recognised_throw(create_throw(Technique.SHOT_GLIDE))
    motion = throw.motion
    run_px = 2 * motion.scale.leg_length_px * np.maximum(motion.times_sec - throw.release_sec, 0)
    motion.xy_px[..., 0] += run_px[:, None]

    measurement = find_by_key(create_report(throw).measurements, "shot.forward_imbalance")

    assert measurement.status is CheckStatus.FAILED
