"""Every check against throws whose truth is known, on exact landmarks."""

from dataclasses import replace
from functools import cache

import pytest

from evaluation.synthetic.camera import CameraSetup
from evaluation.synthetic.cases import SyntheticCase, analyse_motion, list_single_fault_cases
from evaluation.synthetic.evaluate import MIN_SCORE_DROP, TRIPLE_FAULT_CASES
from evaluation.synthetic.motion import Technique
from evaluation.synthetic.projection import project_poses
from evaluation.synthetic.throws import list_fault_keys
from sectorline.engine.catalogue.lookup import list_checks
from sectorline.engine.enums import Handedness
from sectorline.engine.report import CheckStatus, FixKind

SINGLE_FAULT_CASES = list_single_fault_cases()
SIDE_LEAN_CASES = [case for case in SINGLE_FAULT_CASES if "side_lean" in case.fault_keys[0]]
STANDING_CASES = [SyntheticCase(technique, is_standing=True) for technique in Technique]
CLEAN_CASES = [
    SyntheticCase(technique, azimuth_deg=azimuth_deg)
    for technique in Technique
    for azimuth_deg in (0, 45, 90, 270)
]


@cache
def analyse_case(case):
    motion = case.create_motion()
    return analyse_motion(motion, project_poses(motion, CameraSetup(case.azimuth_deg)))


def get_statuses(case):
    return {item.fix_key: item.status for item in analyse_case(case).measurements}


def get_values(case):
    return {item.fix_key: item.value for item in analyse_case(case).measurements}


def list_ranked_faults(case):
    return [fix.fix_key for fix in analyse_case(case).fixes if fix.kind is FixKind.FAULT]


@pytest.mark.parametrize("technique", Technique)
def test_every_check_has_a_planted_fault(technique):
    check_keys = {check.key for check in list_checks(technique.event, technique.shot_style)}

    assert set(list_fault_keys(technique)) == check_keys


@pytest.mark.parametrize("case", SINGLE_FAULT_CASES, ids=str)
def test_planted_fault_is_ranked(case):
    assert case.fault_keys[0] in list_ranked_faults(case)


@pytest.mark.parametrize("case", SINGLE_FAULT_CASES, ids=str)
def test_check_passes_without_its_fault(case):
    statuses = get_statuses(replace(case, fault_keys=()))

    assert statuses[case.fault_keys[0]] is CheckStatus.PASSED


@pytest.mark.parametrize("case", TRIPLE_FAULT_CASES, ids=str)
def test_planted_faults_fail_their_checks_from_the_opposite_side(case):
    statuses = get_statuses(replace(case, azimuth_deg=270))

    assert {statuses[key] for key in case.fault_keys} == {CheckStatus.FAILED}


@pytest.mark.parametrize("case", CLEAN_CASES + STANDING_CASES, ids=str)
def test_good_throw_has_no_fault(case):
    assert list_ranked_faults(case) == []


@pytest.mark.parametrize("case", TRIPLE_FAULT_CASES + SIDE_LEAN_CASES, ids=str)
def test_left_handed_throw_has_equal_measurements(case):
    left_handed_values = get_values(replace(case, handedness=Handedness.LEFT))

    assert left_handed_values == pytest.approx(get_values(case), abs=1)


@pytest.mark.parametrize("case", TRIPLE_FAULT_CASES, ids=str)
def test_three_faults_lower_the_score(case):
    clean_score = analyse_case(replace(case, fault_keys=())).score

    assert analyse_case(case).score <= clean_score - MIN_SCORE_DROP
