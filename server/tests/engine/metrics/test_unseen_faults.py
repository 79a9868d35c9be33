"""What the camera or the pose model cannot see is neither praised nor criticised."""

from dataclasses import replace

import pytest

from evaluation.synthetic.cases import list_single_fault_cases
from evaluation.synthetic.motion import Technique
from evaluation.synthetic.throws import create_throw
from sectorline.engine.enums import CameraView
from sectorline.engine.events.body import WRISTS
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

    report = create_report(replace(throw, throw_yaw_deg=152))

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
