"""Words measurements as a coach would say them."""

from collections.abc import Collection, Sequence

from sectorline.engine.catalogue.definitions import Check, render_text, substitute_sides
from sectorline.engine.enums import Handedness
from sectorline.engine.ranking import is_in_focus
from sectorline.engine.report import CheckStatus, MeasurementUnit
from sectorline.engine.scoring import ScoredCheck

UNIT_SYMBOLS = {MeasurementUnit.DEGREES: "°", MeasurementUnit.PERCENT: "%"}
MAX_NEAR_MISS_SEVERITY = 0.2


def format_value(value: float, unit: MeasurementUnit) -> str:
    return f"{round(value)}{UNIT_SYMBOLS[unit]}".replace("-", "\N{MINUS SIGN}")


def describe_target(check: Check) -> str:
    limits = [fault.school_limit for fault in check.faults]
    texts = [format_value(abs(limit), check.unit) for limit in limits]
    if len(limits) == 1:
        return f"{texts[0]} or {'more' if check.too_low else 'less'}"
    if min(limits) < 0:
        texts = [
            f"{text} {_get_direction(check, limit)}"
            for text, limit in zip(texts, limits, strict=True)
        ]
    return " to ".join(texts)


def get_fix_title(scored: ScoredCheck, handedness: Handedness) -> str:
    title = scored.check.refinement_title if scored.is_passed else scored.fault.title
    return render_text(title, handedness)


def get_cue(scored: ScoredCheck, handedness: Handedness) -> str:
    directional_cue = None if scored.is_passed else scored.fault.cue
    return render_text(directional_cue or scored.check.cue, handedness)


def explain_fix(scored: ScoredCheck, handedness: Handedness) -> str:
    if scored.is_failed:
        return render_text(scored.fault.explanation, handedness)
    verdict = (
        "That is on target." if scored.is_passed else "That reads a little outside the target."
    )
    advice = render_text(scored.check.refinement_advice, handedness)
    return f"{_state_observation(scored, handedness)}. {verdict} {advice}"


def describe_strength(scored: ScoredCheck, handedness: Handedness) -> str:
    """Praise a passed check. Name any other as the strongest part, without praise."""
    if scored.is_passed:
        return render_text(scored.check.strength, handedness)
    return f"Your strongest part, though not yet on target: {scored.check.label.lower()}"


def describe_measurement(scored: ScoredCheck, handedness: Handedness) -> str:
    remark = substitute_sides(_get_remark(scored), handedness)
    return f"{_state_observation(scored, handedness)}, {remark}."


def describe_phase(
    scored_checks: Sequence[ScoredCheck], handedness: Handedness, focus_areas: Collection[str]
) -> str:
    """State the phase's weakest measurement, then each one in focus with its target.

    A near miss says little, so it follows the best measurement if that one passed.
    """
    weakest_first = sorted(
        scored_checks, key=lambda scored: (-scored.impact, scored.score, -scored.check.weight)
    )
    weakest, best = weakest_first[0], weakest_first[-1]
    has_near_miss = weakest.status is CheckStatus.BORDERLINE and best.is_passed
    stated = [best, weakest] if has_near_miss else [weakest]
    focused = [scored for scored in weakest_first if is_in_focus(scored, focus_areas)]
    stated += [scored for scored in focused if scored not in stated]

    sentences = []
    for scored in stated:
        sentences.append(describe_measurement(scored, handedness))
        if scored in focused and scored.status is not CheckStatus.BORDERLINE:
            sentences.append(f"The target is {describe_target(scored.check)}.")
    if focused and all(scored.is_passed for scored in scored_checks):
        sentences.append("No fault here.")
    return " ".join(sentences)


def _state_observation(scored: ScoredCheck, handedness: Handedness) -> str:
    check, value = scored.check, scored.observation.value
    direction = _get_direction(check, value)
    size = format_value(abs(value), check.unit)
    if scored.is_failed and scored.fault is check.too_low and not direction:
        size = f"only {size}"
    return render_text(check.observation, handedness, value=size, direction=direction)


def _get_direction(check: Check, value: float) -> str:
    negative_word, positive_word = check.direction_words
    return negative_word if value < 0 else positive_word


def _get_remark(scored: ScoredCheck) -> str:
    if scored.is_passed:
        return scored.check.pass_remark
    if scored.is_failed:
        return scored.fault.remark
    target = describe_target(scored.check)
    if scored.severity <= MAX_NEAR_MISS_SEVERITY:
        return f"just outside the target ({target})"
    return f"outside the target ({target}), though one camera cannot be sure of it"
