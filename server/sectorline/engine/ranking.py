"""Chooses the three fixes and the strengths of a throw."""

from collections.abc import Collection, Sequence

from sectorline.engine.enums import PHASE_NAMES_BY_EVENT
from sectorline.engine.report import FIX_COUNT, FixImpact
from sectorline.engine.scoring import ScoredCheck

FOCUS_IMPACT_FACTOR = 2.0
MIN_HIGH_IMPACT = 3.0
MIN_MEDIUM_IMPACT = 1.5
MAX_STRENGTH_COUNT = 3


def is_in_focus(scored: ScoredCheck, focus_areas: Collection[str]) -> bool:
    return not scored.check.focus_areas.isdisjoint(focus_areas)


def rank_fixes(
    scored_checks: Sequence[ScoredCheck],
    focus_areas: Collection[str] = (),
    tracked_fix_keys: Collection[str] = (),
) -> list[ScoredCheck]:
    """Return FIX_COUNT checks in rank order: faults by impact, then refinements."""
    refinements = sorted(
        (scored for scored in scored_checks if not scored.is_failed),
        key=lambda scored: (
            scored.check.key in tracked_fix_keys,
            scored.is_passed or not is_in_focus(scored, focus_areas),
            -scored.severity * (1 if scored.is_passed else scored.score_weight),
        ),
    )
    faults = _sort_faults(scored_checks, focus_areas)
    focused_faults = [scored for scored in faults if is_in_focus(scored, focus_areas)]
    distinct = _drop_repeated_causes([*focused_faults[:1], *faults, *refinements])
    # With too few causes, a refinement fills a rank before a second symptom of a fault does.
    repeated = [scored for scored in [*refinements, *faults] if scored not in distinct]
    chosen = [*distinct, *repeated][:FIX_COUNT]
    chosen_refinements = sorted(
        (scored for scored in refinements if scored in chosen),
        key=lambda scored: (
            scored.check.key in tracked_fix_keys,
            not is_in_focus(scored, focus_areas),
        ),
    )
    return [*_sort_faults(chosen, focus_areas), *chosen_refinements]


def find_displaced_fix_keys(
    scored_checks: Sequence[ScoredCheck],
    fixes: Sequence[ScoredCheck],
    focus_areas: Collection[str],
) -> set[str]:
    """Return the faults that are missing from fixes only because of the focus or a shared cause."""
    by_impact = _sort_faults(scored_checks, focus_areas=())
    rankings = (
        by_impact,
        _drop_repeated_causes(by_impact),
        _sort_faults(scored_checks, focus_areas),
    )
    return {
        scored.check.key
        for ranking in rankings
        for scored in ranking[:FIX_COUNT]
        if scored not in fixes
    }


def classify_impact(scored: ScoredCheck) -> FixImpact:
    if scored.impact >= MIN_HIGH_IMPACT:
        return FixImpact.HIGH
    return FixImpact.MEDIUM if scored.impact >= MIN_MEDIUM_IMPACT else FixImpact.LOW


def select_strengths(
    scored_checks: Sequence[ScoredCheck], fixes: Sequence[ScoredCheck]
) -> list[ScoredCheck]:
    """Return the best passed checks whose cause is not criticised.

    If there is none, return the best passed check that is not in fixes, or else the best check.
    """
    best_first = sorted(
        scored_checks, key=lambda scored: (-scored.score, -scored.check.weight, scored.severity)
    )
    criticised_causes = {
        scored.check.cause for scored in scored_checks if scored.is_failed or scored in fixes
    }
    unranked = [scored for scored in best_first if scored.is_passed and scored not in fixes]
    strengths = [scored for scored in unranked if scored.check.cause not in criticised_causes]
    return _drop_repeated_causes(strengths)[:MAX_STRENGTH_COUNT] or unranked[:1] or best_first[:1]


def _sort_faults(
    scored_checks: Sequence[ScoredCheck], focus_areas: Collection[str]
) -> list[ScoredCheck]:
    def get_sort_key(scored: ScoredCheck) -> tuple[float, int]:
        factor = FOCUS_IMPACT_FACTOR if is_in_focus(scored, focus_areas) else 1.0
        phase_index = PHASE_NAMES_BY_EVENT[scored.check.event].index(scored.check.phase)
        return -scored.impact * factor, phase_index

    return sorted((scored for scored in scored_checks if scored.is_failed), key=get_sort_key)


def _drop_repeated_causes(scored_checks: Sequence[ScoredCheck]) -> list[ScoredCheck]:
    first_by_cause: dict[str, ScoredCheck] = {}
    for scored in scored_checks:
        first_by_cause.setdefault(scored.check.cause, scored)
    return list(first_by_cause.values())
