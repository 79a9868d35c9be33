"""Explains the refusal of a throw in which too few checks could be measured."""

from collections.abc import Sequence
from statistics import mode

from sectorline.engine.enums import CameraView, NoThrowReason
from sectorline.engine.events.observation import UnmeasuredReason
from sectorline.engine.measuring import SkippedCheck

REFUSAL_REASONS = {
    UnmeasuredReason.UNSUPPORTED_VIEW: NoThrowReason.CAMERA_ANGLE,
    UnmeasuredReason.FORESHORTENED: NoThrowReason.CAMERA_ANGLE,
    UnmeasuredReason.NOT_TRACKED: NoThrowReason.POOR_VISIBILITY,
    UnmeasuredReason.BEFORE_CLIP: NoThrowReason.BODY_CUT_OFF,
    UnmeasuredReason.AFTER_CLIP: NoThrowReason.BODY_CUT_OFF,
}
"""The refusal whose filming tip is closest. No tip recovers a movement that was not performed."""


def select_refusal_reason(skipped_checks: Sequence[SkippedCheck]) -> NoThrowReason:
    """Return the most frequent reason among the checks that a side view supports."""
    reasons = [
        REFUSAL_REASONS[skipped.reason]
        for skipped in skipped_checks
        if CameraView.SIDE in skipped.check.views and skipped.reason in REFUSAL_REASONS
    ]
    return mode(reasons) if reasons else NoThrowReason.NO_THROW
