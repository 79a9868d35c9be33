import pytest

from sectorline.engine import wording
from sectorline.engine.catalogue.lookup import find_check
from sectorline.engine.enums import Handedness
from sectorline.engine.events.observation import UnmeasuredReason
from sectorline.engine.measuring import SkippedCheck
from sectorline.engine.unmeasured_wording import UNMEASURED_TEXTS, explain_skipped_check
from tests.engine.coaching.factories import create_scored_check, score_value


@pytest.mark.parametrize(
    ("value", "expected_remark"),
    [
        (172, "a firm post to throw against"),
        (157, "just outside the target (160° or more)"),
        (141, "so the block gave way"),
    ],
)
def test_measurement_is_stated_with_its_value_and_verdict(value, expected_remark):
    scored = create_scored_check(value=value)

    text = wording.describe_measurement(scored, Handedness.RIGHT)

    assert text.endswith(f"{value}° as the discus left, {expected_remark}.")


def test_measurement_is_worded_for_a_left_hander():
    text = wording.describe_measurement(create_scored_check(), Handedness.LEFT)

    assert text.startswith("Your right knee")


def test_negative_value_is_worded_as_a_direction():
    scored = score_value(find_check("discus.release_trunk_lean"), -8)

    assert "leaned 8° back" in wording.describe_measurement(scored, Handedness.RIGHT)


def test_phase_comment_states_only_the_weakest_measurement():
    weakest = create_scored_check(value=141)

    comment = wording.describe_phase(
        [create_scored_check(value=172), weakest], Handedness.RIGHT, ["overall"]
    )

    assert comment == wording.describe_measurement(weakest, Handedness.RIGHT)


def test_focus_adds_its_measurements_and_targets_to_the_phase_comment():
    scored_checks = [create_scored_check(value=172), create_scored_check(value=141)]

    comment = wording.describe_phase(scored_checks, Handedness.RIGHT, ["block"])

    assert all(text in comment for text in ("141°", "172°", "160° or more"))


@pytest.mark.parametrize(
    ("value", "expected_verdict"), [(165, "on target"), (157, "a little outside")]
)
def test_refinement_claims_no_fault(value, expected_verdict):
    explanation = wording.explain_fix(create_scored_check(value=value), Handedness.RIGHT)

    assert expected_verdict in explanation


def test_focused_phase_without_a_fault_says_so():
    comment = wording.describe_phase([create_scored_check(value=172)], Handedness.RIGHT, ["block"])

    assert comment.endswith("No fault here.")


def test_target_across_zero_is_worded_in_directions():
    target = wording.describe_target(find_check("discus.release_trunk_lean"))

    assert target == "20° back to 10° forwards"


@pytest.mark.parametrize(
    ("value", "expected_cue"),
    [(30, "Reach the front"), (95, "Solid stance"), (160, "Feet under you")],
)
def test_cue_follows_the_direction_of_the_fault(value, expected_cue):
    scored = score_value(find_check("discus.base_width"), value)

    assert wording.get_cue(scored, Handedness.RIGHT) == expected_cue


def test_strength_outside_its_range_is_not_praised():
    text = wording.describe_strength(create_scored_check(value=157), Handedness.RIGHT)

    assert text == "Your strongest part, though not yet on target: block knee"


def test_check_of_another_view_says_where_to_film_from():
    skipped = SkippedCheck(find_check("discus.side_lean"), UnmeasuredReason.UNSUPPORTED_VIEW)

    assert "Film from behind" in explain_skipped_check(skipped)


def test_every_unmeasured_reason_has_a_text():
    assert set(UNMEASURED_TEXTS) == set(UnmeasuredReason)
