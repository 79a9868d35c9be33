from datetime import UTC, datetime

from sectorline.progress.context import get_athlete_history, get_result_context


def test_first_throw_has_no_score_change(add_throw):
    assert get_result_context(add_throw()).score_change is None


def test_score_change_skips_unlike_throws(add_throw):
    add_throw(-4, score=5.0)
    add_throw(-3, score=9.0, model_version="another")
    add_throw(-2, score=9.0, throw_type="partial")
    add_throw(-1, score=9.0, camera_view="rear")

    change = get_result_context(add_throw(score=6.5)).score_change

    assert (change.difference, change.has_skipped_throws) == (1.5, True)


def test_score_change_from_the_last_throw_skips_none(add_throw):
    add_throw(-1)

    assert not get_result_context(add_throw()).score_change.has_skipped_throws


def test_small_score_change_is_within_the_noise(add_throw):
    add_throw(-1, score=6.3)

    assert get_result_context(add_throw(score=6.5)).score_change.is_within_noise


def test_cue_is_the_tracked_fixs_while_it_fails(add_throw, put_tracking):
    analysis = add_throw()

    put_tracking(fixKey=analysis.fixes[2].fix_key)

    assert get_result_context(analysis).cue == analysis.fixes[2].cue


def test_cue_is_the_first_fixs_once_the_tracked_fix_passes(add_throw, put_tracking):
    add_throw(-1)
    put_tracking(fixKey="discus.upright_entry")

    analysis = add_throw(fix_keys=["discus.early_arm"])

    assert get_result_context(analysis).cue == analysis.fixes[0].cue


def test_only_the_resolving_throw_names_the_resolved_fix(add_throw, put_tracking):
    title = add_throw(-1, fix_keys=["discus.early_arm"]).fixes[0].title
    put_tracking()

    contexts = map(get_result_context, [add_throw(fix_keys=[]) for _ in range(3)])

    assert [context.resolved_fix_titles for context in contexts] == [[], [title], []]


def test_fix_that_is_still_a_fault_is_not_named_as_resolved(add_throw, put_tracking):
    add_throw(-1, fix_keys=["discus.early_arm"], score=5.0)
    put_tracking()
    add_throw(fix_keys=["discus.early_arm"], score=7.0)

    context = get_result_context(add_throw(fix_keys=["discus.early_arm"], score=7.0))

    assert context.tracking_statuses == {"discus.early_arm": "resolved"}
    assert context.resolved_fix_titles == []


def test_history_lists_resolved_fixes_as_tracked(add_throw, put_tracking):
    analysis = add_throw()

    put_tracking("resolved")

    assert get_athlete_history(analysis).tracked_fix_keys == {"discus.early_arm"}


def test_history_counts_earlier_local_days_with_the_fault(user, add_throw):
    user.time_zone = "America/Los_Angeles"
    # The first two are on 1 May in Los Angeles, and the last two on 3 May.
    add_throw(thrown_at=datetime(2026, 5, 1, 23, tzinfo=UTC))
    add_throw(thrown_at=datetime(2026, 5, 2, 1, tzinfo=UTC))
    add_throw(thrown_at=datetime(2026, 5, 3, 23, tzinfo=UTC))

    history = get_athlete_history(add_throw(thrown_at=datetime(2026, 5, 4, 1, tzinfo=UTC)))

    assert history.practice_day_counts["discus.early_arm"] == 1
