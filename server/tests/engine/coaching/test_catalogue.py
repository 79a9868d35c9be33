import re

import pytest
from pydantic import ValidationError

from dev.checks_page import CHECKS_PAGE_PATH, render_checks_page
from evaluation.synthetic.motion import Technique
from sectorline.engine.catalogue.definitions import Check
from sectorline.engine.catalogue.lookup import (
    EventCatalogue,
    find_check,
    list_checks,
    load_catalogue,
)
from sectorline.engine.enums import (
    FOCUS_AREAS_BY_EVENT,
    OVERALL_FOCUS_AREA,
    PHASE_NAMES_BY_EVENT,
    CameraView,
    Handedness,
    ThrowEvent,
)
from sectorline.engine.measuring import METRICS

ALL_CHECKS = [check for event in ThrowEvent for check in load_catalogue(event).checks]


def list_view_checks(technique, view):
    checks = list_checks(technique.event, technique.shot_style)
    return [check for check in checks if view in check.views]


@pytest.mark.parametrize("technique", Technique)
def test_side_view_has_at_least_ten_checks(technique):
    assert len(list_view_checks(technique, CameraView.SIDE)) >= 10


@pytest.mark.parametrize("technique", Technique)
def test_side_view_covers_every_phase_in_order(technique):
    phases = dict.fromkeys(check.phase for check in list_view_checks(technique, CameraView.SIDE))

    assert tuple(phases) == PHASE_NAMES_BY_EVENT[technique.event]


@pytest.mark.parametrize("technique", Technique)
def test_side_view_covers_every_focus_area(technique):
    checks = list_view_checks(technique, CameraView.SIDE)

    focus_areas = {OVERALL_FOCUS_AREA}.union(*(check.focus_areas for check in checks))

    assert focus_areas == set(FOCUS_AREAS_BY_EVENT[technique.event])


@pytest.mark.parametrize("view", CameraView)
@pytest.mark.parametrize("technique", Technique)
def test_every_view_has_causes_for_three_fixes(technique, view):
    checks = list_view_checks(technique, view)

    assert len({check.cause for check in checks}) >= 3


@pytest.mark.parametrize("view", CameraView)
@pytest.mark.parametrize("technique", Technique)
def test_every_view_has_at_least_four_checks(technique, view):
    assert len(list_view_checks(technique, view)) >= 4


def test_keys_are_unique():
    assert len({check.key for check in ALL_CHECKS}) == len(ALL_CHECKS)


def test_checks_and_metrics_name_each_other():
    assert {check.metric for check in ALL_CHECKS} == set(METRICS)


@pytest.mark.parametrize("event", ThrowEvent)
def test_no_text_names_a_fixed_side_of_the_body(event):
    text = load_catalogue(event).model_dump_json()

    assert not re.findall(r"\bright\b|\b(?:your|the) left\b", text, re.IGNORECASE)


def test_find_check_returns_the_check_with_the_key():
    assert find_check("discus.early_arm").phase == "power position"


def test_find_check_returns_none_for_an_unknown_key():
    assert find_check("discus.unknown") is None


def test_title_is_worded_for_the_throwing_hand():
    check = find_check("discus.narrow_sweep")

    assert check.get_title(Handedness.LEFT) == "Sweep your left leg wider"


def test_title_of_a_two_sided_check_names_no_direction():
    check = find_check("discus.base_width")

    assert check.get_title(Handedness.RIGHT) == "Land in a solid stance"


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"phase": "turns"}, "not a phase"),
        ({"focus_areas": ["winds"]}, "focus_areas"),
        ({"noise": 50}, "as large as the fault"),
        ({"plausible_range": (150, 180)}, "increase strictly"),
        ({"too_low": None}, "a fault's limits"),
        ({"cue": "Far too many words to remember"}, "word count"),
        ({"strength": "A firm $front leg"}, "may use only"),
        ({"observation": "Your knee was bent"}, "must use"),
        ({"plausible_range": (-10, 180)}, "direction"),
    ],
)
def test_invalid_check_is_rejected(overrides, message):
    fields = find_check("discus.bent_block_leg").model_dump() | overrides

    with pytest.raises(ValidationError, match=message):
        Check.model_validate(fields)


def test_unknown_drill_is_rejected():
    with pytest.raises(ValidationError, match="known drills"):
        EventCatalogue(checks=[find_check("discus.early_arm")], drills={})


def test_checks_page_matches_the_catalogue():
    assert CHECKS_PAGE_PATH.read_text(encoding="utf-8") == render_checks_page()
