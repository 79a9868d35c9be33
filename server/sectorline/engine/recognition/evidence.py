"""How much more each sample resembles each step of a template than background movement.

Evidence is a log-likelihood ratio. A joint that was not seen gives 0. An unusual position that
the template predicts, such as a hand overhead, gives more than a common one. A joint that the
model misplaced costs a bounded amount.

Ratios have shape (steps, throwing directions, samples), since NumPy is fastest on a long last axis.
"""

from collections.abc import Sequence
from functools import reduce
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from sectorline.engine.pose.sequence import FloatArray
from sectorline.engine.recognition.posture import ARM_PARTS, LEG_PARTS, BodyPart, PartTrack, Posture
from sectorline.engine.recognition.templates import Template

EvidenceArray = NDArray[np.float32]
"""Single precision halves the time that a match takes."""

MAX_PART_RATIO = 10.0
"""No joint is conclusive alone, however unusual its position."""
YAW_CONCENTRATION = 4.0
"""Of a von Mises distribution: a spread of about 30 degrees."""
YAW_DENSITY_MEAN = float(np.i0(YAW_CONCENTRATION))
CHEST_SWAP_PROBABILITY = 0.1
ARM_SWAP_PROBABILITY = 0.1
LEG_SWAP_PROBABILITY = 0.25


class PartSpread(NamedTuple):
    """Where a body part is, in torso lengths: around a template, and in background movement."""

    template_spread: float
    background_mean_y: float
    background_spread_x: float
    background_spread_y: float


PART_SPREADS = {
    BodyPart.TRUNK: PartSpread(0.15, 0.95, 0.25, 0.16),
    BodyPart.RIGHT_ELBOW: PartSpread(0.2, -0.42, 0.42, 0.22),
    BodyPart.RIGHT_WRIST: PartSpread(0.27, -0.6, 0.55, 0.42),
    BodyPart.LEFT_WRIST: PartSpread(0.35, -0.6, 0.55, 0.42),
    BodyPart.LEFT_ANKLE: PartSpread(0.24, -1.4, 0.42, 0.25),
    BodyPart.RIGHT_ANKLE: PartSpread(0.24, -1.4, 0.42, 0.25),
}


def compute_evidence(
    posture: Posture, template: Template, throw_yaws_rad: FloatArray
) -> EvidenceArray:
    """Return shape (steps, samples, throwing directions)."""
    ratio = _compute_chest_ratio(posture, template, throw_yaws_rad)
    ratio *= compute_parts_ratio([BodyPart.TRUNK], posture.parts, template, throw_yaws_rad)
    for parts, swap_probability in (
        (ARM_PARTS, ARM_SWAP_PROBABILITY),
        (LEG_PARTS, LEG_SWAP_PROBABILITY),
    ):
        kept_ratio = compute_parts_ratio(parts, posture.parts, template, throw_yaws_rad)
        swapped_ratio = compute_parts_ratio(parts, posture.swapped_parts, template, throw_yaws_rad)
        ratio *= (1 - swap_probability) * kept_ratio + swap_probability * swapped_ratio
    return np.ascontiguousarray(np.log(ratio).swapaxes(1, 2))


def compute_parts_ratio(
    parts: Sequence[BodyPart],
    tracks: dict[BodyPart, PartTrack],
    template: Template,
    throw_yaws_rad: FloatArray,
) -> EvidenceArray:
    """Return the likelihood ratio of parts, with the template projected for each direction."""
    return reduce(
        np.multiply,
        (_compute_part_ratio(part, tracks[part], template, throw_yaws_rad) for part in parts),
    )


def _compute_part_ratio(
    part: BodyPart, track: PartTrack, template: Template, throw_yaws_rad: FloatArray
) -> EvidenceArray:
    spread = PART_SPREADS[part]
    x, y, reliability = np.array(track, np.float32)
    forward, right, up = template.positions[part].T[:, :, None, None].astype(np.float32)
    yaws_rad = throw_yaws_rad[:, None].astype(np.float32)
    expected_x = forward * np.sin(yaws_rad) - right * np.cos(yaws_rad)

    tolerance = spread.template_spread
    background_density = 1 / (MAX_PART_RATIO * tolerance**2) + _compute_density(
        x, y - spread.background_mean_y, spread.background_spread_x, spread.background_spread_y
    )
    ratio = _compute_density(x - expected_x, y - up, tolerance, tolerance)
    ratio *= reliability / background_density
    ratio += 1 - reliability
    ratio[np.isnan(up.ravel())] = 1
    return ratio


def _compute_chest_ratio(
    posture: Posture, template: Template, throw_yaws_rad: FloatArray
) -> EvidenceArray:
    yaw_rad = posture.chest_yaw_rad.astype(np.float32)
    expected_rad = np.add.outer(np.radians(template.yaw_deg), throw_yaws_rad, dtype=np.float32)
    kept_density = np.exp(YAW_CONCENTRATION * np.cos(yaw_rad - expected_rad[:, :, None]))
    swapped_density = np.exp(YAW_CONCENTRATION * np.cos(np.pi - yaw_rad - expected_rad[:, :, None]))
    density = (1 - CHEST_SWAP_PROBABILITY) * kept_density + CHEST_SWAP_PROBABILITY * swapped_density
    reliability = posture.parts[BodyPart.TRUNK].reliability.astype(np.float32)
    return np.asarray(1 - reliability + density * (reliability / YAW_DENSITY_MEAN))


def _compute_density(
    x: EvidenceArray, y: EvidenceArray, x_spread: float, y_spread: float
) -> EvidenceArray:
    """Return Student's t density with four degrees of freedom, up to a constant factor."""
    base = (x / (2 * x_spread)) ** 2 + (1 + (y / (2 * y_spread)) ** 2)
    return np.asarray(1 / (x_spread * y_spread) / (base * base * base))
