"""Tells the athlete why a check or a phase was not measured, and how to film it."""

from collections.abc import Sequence

from sectorline.engine.enums import CameraView, ThrowEvent
from sectorline.engine.events.observation import UnmeasuredReason
from sectorline.engine.measuring import SkippedCheck

CAMERA_POSITIONS = {CameraView.SIDE: "side-on", CameraView.REAR: "from behind"}
COMPLETE_THROWS = {
    ThrowEvent.DISCUS: "a throw with a full turn",
    ThrowEvent.SHOT: "a put from the back of the circle",
    ThrowEvent.HAMMER: "a throw with winds and at least two turns",
    ThrowEvent.JAVELIN: "a run-up that starts with the javelin beside your head",
}
UNMEASURED_TEXTS = {
    UnmeasuredReason.UNSUPPORTED_VIEW: "The camera angle hides {part}. Film {camera_position}.",
    UnmeasuredReason.NOT_PERFORMED: "Your throw did not show {part}. Film {complete_throw}.",
    UnmeasuredReason.BEFORE_CLIP: (
        "The clip picks you up after {part}. Be in the picture a second before you start."
    ),
    UnmeasuredReason.AFTER_CLIP: (
        "The clip loses you before {part}. Stay in the picture for two seconds after the release."
    ),
    UnmeasuredReason.NOT_TRACKED: (
        "We could not see {part} clearly. Film closer, in good light, with nothing in the way."
    ),
    UnmeasuredReason.FORESHORTENED: (
        "The camera was too far round to judge {part}. Film squarely {camera_position}."
    ),
    UnmeasuredReason.UNKNOWN_PAN: (
        "The background was too plain to judge {part}. Get more of the ground in the picture."
    ),
}


def explain_skipped_check(skipped: SkippedCheck, part: str = "this part") -> str:
    """The tip names the check's first view, which is its best."""
    return UNMEASURED_TEXTS[skipped.reason].format(
        part=part,
        camera_position=CAMERA_POSITIONS[skipped.check.views[0]],
        complete_throw=COMPLETE_THROWS[skipped.check.event],
    )


def describe_unmeasured_phase(skipped_checks: Sequence[SkippedCheck]) -> str:
    """Blame the camera angle only if it supports none of the phase's checks."""
    skipped = min(skipped_checks, key=lambda item: item.reason is UnmeasuredReason.UNSUPPORTED_VIEW)
    return explain_skipped_check(skipped, f"the {skipped.check.phase}")
