"""What recognition has learnt about a clip that helps to clean its poses."""

from dataclasses import dataclass

import numpy as np

from sectorline.engine.pose.sequence import FloatArray


@dataclass(frozen=True)
class MotionPrior:
    """It settles ambiguities and moves no joint. Each array has one value for each pose sample."""

    playback_speed: float
    arm_swap_evidence: FloatArray
    leg_swap_evidence: FloatArray
    """The log-likelihood ratio that the model exchanged left and right."""
    chest_yaw_deg: FloatArray
    """Roughly where the chest faces, unwrapped. It is NaN outside the throw."""


def create_neutral_prior(sample_count: int) -> MotionPrior:
    no_evidence = np.zeros(sample_count)
    return MotionPrior(1.0, no_evidence, no_evidence, np.full(sample_count, np.nan))
