"""Words measurements as a coach would say them."""

from collections.abc import Collection, Sequence

from sectorline.engine.catalogue.definitions import Check, render_text
from sectorline.engine.enums import CameraView, Handedness, ThrowEvent
from sectorline.engine.events.observation import UnmeasuredReason
from sectorline.engine.measuring import SkippedCheck
from sectorline.engine.ranking import is_in_focus
from sectorline.engine.report import CheckStatus, MeasurementUnit
from sectorline.engine.scoring import ScoredCheck

UNIT_SYMBOLS = {MeasurementUnit.DEGREES: "°", MeasurementUnit.PERCENT: "%"}
CAMERA_POSITIONS = {CameraView.SIDE: "side-on", CameraView.REAR: "from behind"}
COMPLETE_THROWS = {
    ThrowEvent.DISCUS: "a throw with a full turn",
    ThrowEvent.SHOT: "a put from the back of the circle",
    ThrowEvent.HAMMER: "a throw with winds and at least two turns",
    ThrowEvent.JAVELIN: "a run-up that starts with the javelin beside your head",
}
UNMEASURED_TEXTS = {
    UnmeasuredReason.UNSUPPORTED_VIEW: (
        "This camera angle does not show it. Film {camera_position} to have it checked."
    ),
    UnmeasuredReason.NOT_PERFORMED: (
        "It was not part of this throw. Film {complete_throw} to have it checked."
    ),
    UnmeasuredReason.BEFORE_CLIP: (
        "The clip picks you up after this point. Be in the picture a second before you start."
    ),
    UnmeasuredReason.AFTER_CLIP: (
        "The clip loses you too soon. Stay in the picture for two seconds after the release."
    ),
    UnmeasuredReason.NOT_TRACKED: (
        "We could not see it clearly enough. Film closer, in good light, with nothing in the way."
    ),
    UnmeasuredReason.FORESHORTENED: (
        "It was in line with the camera at that moment. Film squarely {camera_position}."
    ),
}


def format_value(value: float, unit: MeasurementUnit) -> str:
    return f"{round(value)}{UNIT_SYMBOLS[unit]}".replace("-", "\N{MINUS SIGN}")


def describe_target(check: Check) -> str:
    limits = [format_value(fault.school_limit, check.unit) for fault in check.faults]
    if check.too_low and check.too_high:
        return " to ".join(limits)
    return f"{limits[0]} or {'more' if check.too_low else 'less'}"


def get_fix_title(scored: ScoredCheck, handedness: Handedness) -> str:
    title = scored.fault.title if scored.is_failed else scored.check.refinement_title
    return render_text(title, handedness)


def get_cue(scored: ScoredCheck, handedness: Handedness) -> str:
    fault_cue = scored.fault.cue if scored.is_failed else None
    return render_text(fault_cue or scored.check.cue, handedness)


def explain_fix(scored: ScoredCheck, handedness: Handedness) -> str:
    if scored.is_failed:
        return render_text(scored.fault.explanation, handedness)
    value = format_value(scored.observation.value, scored.check.unit)
    verdict = (
        "you are already on target"
        if scored.status is CheckStatus.PASSED
        else "you are just outside the target, too close to call a fault"
    )
    return f"At {value} {verdict}. {render_text(scored.check.refinement_advice, handedness)}"


def describe_strength(scored: ScoredCheck, handedness: Handedness) -> str:
    """Praise a passed check. Name any other as the strongest part, without praise."""
    if scored.status is CheckStatus.PASSED:
        return render_text(scored.check.strength, handedness)
    return f"Your strongest part, though not yet on target: {scored.check.label.lower()}"


def describe_measurement(scored: ScoredCheck, handedness: Handedness) -> str:
    remark = {
        CheckStatus.PASSED: scored.check.pass_remark,
        CheckStatus.BORDERLINE: f"just outside the target of {describe_target(scored.check)}",
        CheckStatus.FAILED: scored.fault.remark,
    }[scored.status]
    value = scored.observation.value
    negative_word, positive_word = scored.check.direction_words
    return render_text(
        f"{scored.check.observation}, {remark}.",
        handedness,
        value=format_value(abs(value), scored.check.unit),
        direction=negative_word if value < 0 else positive_word,
    )


def describe_phase(
    scored_checks: Sequence[ScoredCheck], handedness: Handedness, focus_areas: Collection[str]
) -> str:
    """State the phase's weakest measurement, then each one in focus with its target."""
    weakest_first = sorted(
        scored_checks, key=lambda scored: (-scored.impact, scored.score, -scored.check.weight)
    )
    sentences = []
    for scored in weakest_first:
        is_focused = is_in_focus(scored, focus_areas)
        if is_focused or scored is weakest_first[0]:
            sentences.append(describe_measurement(scored, handedness))
        if is_focused and scored.status is not CheckStatus.BORDERLINE:
            sentences.append(f"The target is {describe_target(scored.check)}.")
    return " ".join(sentences)


def explain_skipped_check(skipped: SkippedCheck) -> str:
    """Say why a check was not measured, and how to film it. Its first view is the best one."""
    camera_position = CAMERA_POSITIONS[skipped.check.views[0]]
    return UNMEASURED_TEXTS[skipped.reason].format(
        camera_position=camera_position, complete_throw=COMPLETE_THROWS[skipped.check.event]
    )


def describe_unmeasured_phase(skipped_checks: Sequence[SkippedCheck]) -> str:
    """Blame the camera angle only if it supports none of the phase's checks."""
    return explain_skipped_check(
        min(skipped_checks, key=lambda skipped: skipped.reason is UnmeasuredReason.UNSUPPORTED_VIEW)
    )
