"""Corrects the matched release time where the arm shows it more exactly than the whole body."""

from dataclasses import replace

from sectorline.engine.enums import CameraView, ThrowEvent
from sectorline.engine.pose.sequence import Landmark
from sectorline.engine.recognition.recognised_throw import RecognisedThrow

MAX_DELAY_SEC = 0.1
"""Real time. If the hand has not passed by then, the model has lost it and the match stands."""


def refine_release(throw: RecognisedThrow) -> RecognisedThrow:
    """Delay a javelin's release until the hand has passed the shoulder.

    A trunk that folds early resembles the follow-through, which pulls the match ahead of the arm.
    """
    if throw.event is not ThrowEvent.JAVELIN or throw.camera_view is CameraView.REAR:
        return throw
    motion = throw.motion
    arm_px = motion.xy_px[:, Landmark.RIGHT_WRIST] - motion.xy_px[:, Landmark.RIGHT_SHOULDER]
    has_passed = throw.forward_sign * arm_px[throw.release_index :, 0] > 0
    delay_count = int(has_passed[: motion.count_samples(MAX_DELAY_SEC) + 1].argmax())
    return replace(throw, release_sec=float(motion.times_sec[throw.release_index + delay_count]))
