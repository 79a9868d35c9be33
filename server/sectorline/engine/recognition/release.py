"""Corrects the matched release time where the arm shows it more exactly than the whole body."""

from dataclasses import replace

import numpy as np

from sectorline.engine.enums import CameraView, ThrowEvent
from sectorline.engine.pose.sequence import Landmark
from sectorline.engine.recognition.recognised_throw import RecognisedThrow

MAX_DELAY_SEC = 0.1
"""Real time. If the hand has not arrived by then, the model has lost it and the match stands."""
MIN_OVERHEAD_ARMS = 0.5


def refine_release(throw: RecognisedThrow) -> RecognisedThrow:
    """Delay a javelin's release until the hand has passed the shoulder or, from behind, peaked.

    A trunk that folds early resembles the follow-through, which pulls the match ahead of the arm.
    """
    if throw.event is not ThrowEvent.JAVELIN:
        return throw
    motion = throw.motion
    window = slice(
        throw.release_index, throw.release_index + motion.count_samples(MAX_DELAY_SEC) + 1
    )
    xy_px = motion.xy_px[window]
    x_px, height_px = (xy_px[:, Landmark.RIGHT_WRIST] - xy_px[:, Landmark.RIGHT_SHOULDER]).T
    if throw.camera_view is CameraView.REAR:
        height_arms = np.nan_to_num(height_px / motion.scale.arm_length_px[window])
        has_arrived = height_arms >= max(height_arms.max(), MIN_OVERHEAD_ARMS)
    else:
        has_arrived = throw.forward_sign * x_px > 0
    return replace(throw, release_sec=float(motion.times_sec[window][has_arrived.argmax()]))
