from dataclasses import replace
from datetime import UTC, datetime, timedelta

from hypothesis import given
from hypothesis import strategies as st

from sectorline.progress.schemas import ResolutionReason
from sectorline.progress.tracker_rules import (
    FixObservation,
    Resolution,
    compute_rule_progress,
    find_resolution,
    has_fault_returned,
)

STARTED_AT = datetime(2027, 5, 1, tzinfo=UTC)


def build_fault(day_offset, sub_score=5.0):
    return FixObservation(
        thrown_at=STARTED_AT + timedelta(days=day_offset),
        model_version="pose-1.0",
        value=120.0,
        phase_sub_score=sub_score,
        is_top_three_fault=True,
        is_displaced=False,
    )


def build_absence(day_offset, sub_score=5.0):
    return replace(build_fault(day_offset, sub_score), is_top_three_fault=False)


def build_unmeasured(day_offset, sub_score=5.0):
    return replace(build_absence(day_offset, sub_score), value=None)


def build_displaced(day_offset, sub_score=5.0):
    return replace(build_absence(day_offset, sub_score), is_displaced=True)


def test_two_consecutive_absences_resolve_at_the_second():
    observations = [build_fault(-1), build_absence(1), build_absence(2)]

    assert find_resolution(observations, STARTED_AT) == Resolution(
        ResolutionReason.ABSENT_FROM_TOP_THREE, observations[2].thrown_at
    )


def test_fault_between_two_absences_restarts_the_count():
    observations = [build_absence(1), build_fault(2), build_absence(3)]

    assert compute_rule_progress(observations, STARTED_AT).absent_count == 1


def test_absence_before_the_start_does_not_count():
    assert find_resolution([build_absence(-1), build_absence(1)], STARTED_AT) is None


def test_unmeasured_throws_resolve_nothing():
    observations = [build_fault(-1), build_unmeasured(1, 9.0), build_unmeasured(2, 9.0)]

    assert find_resolution(observations, STARTED_AT) is None


def test_displaced_faults_are_not_absences():
    assert find_resolution([build_displaced(1), build_displaced(2)], STARTED_AT) is None


def test_skipped_throw_does_not_break_a_run_of_absences():
    observations = [build_absence(1), build_unmeasured(2), build_absence(3)]

    assert find_resolution(observations, STARTED_AT) is not None


def test_phase_score_gain_of_exactly_one_resolves():
    observations = [build_fault(-1, 7.2), build_fault(1, 8.2), build_fault(2, 8.2)]

    assert find_resolution(observations, STARTED_AT).reason == ResolutionReason.PHASE_SCORE_ROSE


def test_phase_score_gain_below_one_does_not_resolve():
    observations = [build_fault(-1, 5.0), build_fault(1, 6.0), build_fault(2, 5.9)]

    assert find_resolution(observations, STARTED_AT) is None


def test_one_later_sub_score_gives_no_gain():
    observations = [build_fault(-1, 5.0), build_fault(1, 9.0)]

    assert compute_rule_progress(observations, STARTED_AT).phase_score_gain is None


def test_no_earlier_sub_score_gives_no_gain():
    observations = [build_fault(1, 9.0), build_fault(2, 9.0)]

    assert compute_rule_progress(observations, STARTED_AT).phase_score_gain is None


def test_baseline_is_the_last_three_earlier_sub_scores():
    earlier = [build_fault(-4, 0.0), build_fault(-3, 4.0), build_fault(-2), build_fault(-1, 6.0)]
    later = [build_fault(1, 5.5), build_fault(2, 5.5)]

    assert compute_rule_progress(earlier + later, STARTED_AT).phase_score_gain == 0.5


def test_current_mean_is_the_latest_three_sub_scores():
    later = [build_fault(1, 0.0), build_fault(2, 5.4), build_fault(3, 5.7), build_fault(4, 6.0)]

    assert compute_rule_progress([build_fault(-1), *later], STARTED_AT).phase_score_gain == 0.7


def test_fault_after_the_resolution_has_returned():
    assert has_fault_returned([build_absence(0), build_fault(1)], resolved_at=STARTED_AT)


def test_fault_in_the_resolving_throw_has_not_returned():
    assert not has_fault_returned([build_fault(0)], resolved_at=STARTED_AT)


def build_history_strategy(builders, day_offsets):
    sub_scores = st.integers(0, 100).map(lambda tenths: tenths / 10)
    observations = st.one_of(st.builds(builder, day_offsets, sub_scores) for builder in builders)
    return st.lists(observations, max_size=12).map(sort_by_date)


def sort_by_date(observations):
    return sorted(observations, key=lambda observation: observation.thrown_at)


ALL_BUILDERS = [build_fault, build_absence, build_unmeasured, build_displaced]
HISTORIES = build_history_strategy(ALL_BUILDERS, st.integers(-10, 20))


@given(HISTORIES, build_history_strategy([build_unmeasured, build_displaced], st.integers(1, 20)))
def test_skipped_throws_never_change_the_resolution(history, skipped):
    combined = sort_by_date(history + skipped)

    assert find_resolution(combined, STARTED_AT) == find_resolution(history, STARTED_AT)


@given(HISTORIES, build_history_strategy(ALL_BUILDERS, st.integers(21, 40)))
def test_later_throws_never_change_a_resolution(history, later):
    assert find_resolution(history, STARTED_AT) in (
        None,
        find_resolution(history + later, STARTED_AT),
    )


@given(HISTORIES)
def test_unresolved_entry_never_shows_a_rule_as_met(history):
    progress = compute_rule_progress(history, STARTED_AT)
    is_rule_met = progress.absent_count >= 2 or (progress.phase_score_gain or 0) >= 1

    assert find_resolution(history, STARTED_AT) is not None or not is_rule_met
