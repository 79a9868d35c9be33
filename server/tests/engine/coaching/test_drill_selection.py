from sectorline.engine.catalogue.lookup import find_check
from sectorline.engine.drill_selection import select_drills
from sectorline.engine.enums import Handedness
from tests.engine.coaching.factories import score_value

CHECK = find_check("discus.early_arm")
SEVERE_FAULT = score_value(CHECK, CHECK.too_low.fault_value)
SLIGHT_FAULT = score_value(CHECK, CHECK.too_low.school_limit - CHECK.noise - 1)


def list_drill_names(scored, practice_day_count=0):
    return [drill.name for drill in select_drills(scored, Handedness.RIGHT, practice_day_count)]


def test_severe_fault_gets_beginner_drills():
    assert list_drill_names(SEVERE_FAULT) == ["Hip pivots", "Half turn"]


def test_slight_fault_gets_advanced_drills():
    assert list_drill_names(SLIGHT_FAULT) == ["Full turn and freeze", "Half turn and throw"]


def test_drills_stay_for_the_first_three_practice_days():
    assert list_drill_names(SEVERE_FAULT, practice_day_count=2) == list_drill_names(SEVERE_FAULT)


def test_drills_rotate_after_three_practice_days():
    names = list_drill_names(SEVERE_FAULT, practice_day_count=3)

    assert names == ["Half turn", "Standing throw, no reverse"]


def test_drill_is_worded_for_a_left_hander():
    _, half_turn = select_drills(SEVERE_FAULT, Handedness.LEFT, practice_day_count=0)

    assert half_turn.cues == ["Left foot keeps turning", "Right foot down fast"]


def test_drill_of_a_higher_fix_is_not_repeated():
    drills = select_drills(SEVERE_FAULT, Handedness.RIGHT, 0, used_names={"Hip pivots"})

    assert [drill.name for drill in drills] == ["Half turn", "Standing throw, no reverse"]
