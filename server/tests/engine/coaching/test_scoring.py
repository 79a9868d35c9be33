from dataclasses import replace

import numpy as np
import pytest

from sectorline.engine.catalogue.lookup import find_check
from sectorline.engine.events.observation import MIN_CONFIDENCE
from sectorline.engine.report import CheckStatus
from sectorline.engine.scoring import compute_mean_score
from tests.engine.coaching.factories import (
    ELITE_LIMIT,
    FAULT_VALUE,
    NOISE,
    SCHOOL_LIMIT,
    create_scored_check,
    score_value,
)


@pytest.mark.parametrize(
    ("value", "expected_score"),
    [(180, 10), (ELITE_LIMIT, 10), (SCHOOL_LIMIT, 7), (150, 5), (FAULT_VALUE, 3)],
)
def test_score_follows_the_limits(value, expected_score):
    assert create_scored_check(value=value).score == pytest.approx(expected_score)


def test_score_rises_without_a_jump_up_to_the_elite_limit():
    scores = [create_scored_check(value=value).score for value in range(90, ELITE_LIMIT)]

    assert all(0 < step < 0.31 for step in np.diff(scores))


@pytest.mark.parametrize(
    ("value", "expected_status"),
    [
        (SCHOOL_LIMIT, CheckStatus.PASSED),
        (SCHOOL_LIMIT - 1, CheckStatus.BORDERLINE),
        (SCHOOL_LIMIT - NOISE, CheckStatus.BORDERLINE),
        (SCHOOL_LIMIT - NOISE - 1, CheckStatus.FAILED),
    ],
)
def test_check_fails_only_beyond_its_noise(value, expected_status):
    assert create_scored_check(value=value).status is expected_status


@pytest.mark.parametrize("direction", ["too_low", "too_high"])
def test_two_sided_check_fails_in_either_direction(direction):
    check = find_check("discus.base_width")
    fault = getattr(check, direction)

    scored = score_value(check, fault.fault_value)

    assert (scored.fault, scored.score) == (fault, 3)


def test_poorly_tracked_value_must_be_further_out_to_fail():
    scored = create_scored_check(value=SCHOOL_LIMIT - NOISE - 1, confidence=0.5)

    assert scored.status is CheckStatus.BORDERLINE


def test_fast_changing_value_must_be_further_out_to_fail():
    scored = create_scored_check(value=SCHOOL_LIMIT - NOISE - 1)

    fast_changing = replace(scored, observation=replace(scored.observation, timing_error=NOISE))

    assert fast_changing.status is CheckStatus.BORDERLINE


def test_impact_is_weight_times_severity_times_confidence():
    scored = create_scored_check(value=150, weight=4, confidence=0.8)

    assert scored.impact == pytest.approx(4 * 0.5 * 0.8)


def test_mean_score_is_weighted():
    scored_checks = [
        create_scored_check(value=ELITE_LIMIT, weight=1),
        create_scored_check(value=FAULT_VALUE, weight=4),
    ]

    assert compute_mean_score(scored_checks) == pytest.approx(4.4)


def test_check_at_the_edge_of_being_measured_hardly_moves_the_mean():
    scored_checks = [
        create_scored_check(value=ELITE_LIMIT),
        create_scored_check(value=FAULT_VALUE, confidence=MIN_CONFIDENCE + 0.001),
    ]

    assert compute_mean_score(scored_checks) == pytest.approx(10, abs=0.05)
