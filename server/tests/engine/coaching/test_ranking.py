import pytest

from sectorline.engine.ranking import (
    classify_impact,
    find_displaced_fix_keys,
    rank_fixes,
    select_strengths,
)
from sectorline.engine.report import FixImpact
from tests.engine.coaching.factories import create_scored_check, list_names


@pytest.fixture
def passed_checks():
    return [
        create_scored_check("furthest", value=178),
        create_scored_check("closest", value=161),
        create_scored_check("far", value=168),
        create_scored_check("close", value=164),
    ]


@pytest.fixture
def faults():
    return [
        create_scored_check("fourth", weight=2, focus_areas=frozenset({"entry"})),
        create_scored_check("second", weight=4, confidence=0.9),
        create_scored_check("first", weight=5),
        create_scored_check("third", weight=3),
    ]


def test_faults_rank_by_impact(faults):
    assert list_names(rank_fixes(faults)) == ["first", "second", "third"]


def test_tie_goes_to_the_earlier_phase():
    late = create_scored_check("late", phase="release")
    early = create_scored_check("early", phase="entry")

    assert list_names(rank_fixes([late, early])) == ["early", "late"]


def test_focus_raises_the_rank_of_its_fault(faults):
    assert list_names(rank_fixes(faults, ["entry"])) == ["first", "fourth", "second"]


def test_two_symptoms_of_one_cause_take_one_rank(faults):
    symptom = create_scored_check("symptom", weight=4, cause="first")

    assert list_names(rank_fixes([symptom, *faults])) == ["first", "second", "third"]


def test_one_cause_fills_the_ranks_when_nothing_else_was_measured():
    symptoms = [create_scored_check(name, cause="shared") for name in ("a", "b", "c")]

    assert list_names(rank_fixes(symptoms)) == ["a", "b", "c"]


def test_checks_closest_to_their_limits_fill_the_ranks(passed_checks):
    fixes = rank_fixes([*passed_checks, create_scored_check("fault")])

    assert list_names(fixes) == ["fault", "closest", "close"]


def test_tracked_fix_fills_last(passed_checks):
    fixes = rank_fixes(passed_checks, tracked_fix_keys={"discus.closest"})

    assert list_names(fixes) == ["close", "far", "furthest"]


def test_tracked_fault_keeps_its_rank(faults):
    assert rank_fixes(faults, tracked_fix_keys={"discus.first"}) == rank_fixes(faults)


def test_fault_pushed_out_by_the_focus_is_displaced(faults):
    fixes = rank_fixes(faults, ["entry"])

    assert find_displaced_fix_keys(faults, fixes, ["entry"]) == {"discus.third"}


def test_fault_left_out_for_a_shared_cause_is_displaced(faults):
    scored_checks = [create_scored_check("symptom", weight=4, cause="first"), *faults]

    displaced_keys = find_displaced_fix_keys(scored_checks, rank_fixes(scored_checks), [])

    assert displaced_keys == {"discus.symptom"}


def test_fault_with_the_fourth_impact_is_not_displaced(faults):
    assert find_displaced_fix_keys(faults, rank_fixes(faults), []) == set()


@pytest.mark.parametrize(
    ("value", "expected_impact"),
    [(140, FixImpact.HIGH), (148, FixImpact.MEDIUM), (153, FixImpact.LOW), (170, FixImpact.LOW)],
)
def test_impact_class_follows_severity(value, expected_impact):
    assert classify_impact(create_scored_check(value=value)) is expected_impact


def test_strengths_are_the_three_best_passed_checks(passed_checks, faults):
    scored_checks = passed_checks + faults

    strengths = select_strengths(scored_checks, rank_fixes(scored_checks))

    assert list_names(strengths) == ["furthest", "far", "close"]


def test_strength_never_shares_a_cause_with_a_fault(faults):
    contradicted = create_scored_check("contradicted", value=180, cause="fourth")
    scored_checks = [contradicted, create_scored_check("passed", value=165), *faults]

    assert list_names(select_strengths(scored_checks, rank_fixes(scored_checks))) == ["passed"]


def test_best_check_is_the_strength_when_none_passed(faults):
    scored_checks = [*faults, create_scored_check("best", value=150)]

    assert list_names(select_strengths(scored_checks, rank_fixes(scored_checks))) == ["best"]


def test_refinement_fills_a_rank_before_a_second_symptom():
    scored_checks = [
        create_scored_check("first", weight=5),
        create_scored_check("symptom", weight=4, cause="first"),
        create_scored_check("second"),
        create_scored_check("refinement", value=165, cause="second"),
    ]

    assert list_names(rank_fixes(scored_checks)) == ["first", "second", "refinement"]


def test_fallback_strength_is_a_passed_check_that_is_not_a_fix():
    scored_checks = [
        create_scored_check("fault"),
        create_scored_check("close", value=161),
        create_scored_check("unranked", value=165, cause="close"),
        create_scored_check("best", value=180),
    ]

    assert list_names(select_strengths(scored_checks, rank_fixes(scored_checks))) == ["unranked"]


def test_focus_brings_its_near_miss_into_the_ranks():
    near_misses = [create_scored_check(name, value=156) for name in ("a", "b", "c")]
    focused = create_scored_check("focused", value=159, focus_areas=frozenset({"entry"}))

    assert list_names(rank_fixes([*near_misses, focused], ["entry"])) == ["focused", "a", "b"]


def test_largest_fault_in_focus_gets_a_rank_whatever_its_impact(faults):
    slight = create_scored_check("slight", weight=1, focus_areas=frozenset({"footwork"}))

    assert list_names(rank_fixes([*faults, slight], ["footwork"])) == ["first", "second", "slight"]
