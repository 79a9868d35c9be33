"""Repair of the samples in which the model exchanged left and right.

Exchanging the sides negates every left-to-right vector. The Viterbi algorithm chooses the sign of
each sample so that those vectors accelerate least, at a cost for overruling the model.
"""

from dataclasses import replace

import numpy as np
from numpy.typing import NDArray

from sectorline.engine.motion.geometry import compute_length
from sectorline.engine.motion.prior import MotionPrior
from sectorline.engine.pose.sequence import (
    LANDMARK_COUNT,
    OPPOSITE_INDICES,
    FloatArray,
    Landmark,
    PoseSequence,
)

RELABEL_COST = 0.06
"""Torso lengths of acceleration for each relabelled sample: the model is right on most frames."""
EVIDENCE_WEIGHT = 0.04
"""Torso lengths of acceleration that one unit of the prior's evidence outweighs."""

_BODY_HALVES = (
    (
        np.arange(Landmark.LEFT_HIP),
        [Landmark.LEFT_SHOULDER, Landmark.LEFT_ELBOW, Landmark.LEFT_WRIST],
    ),
    (
        np.arange(Landmark.LEFT_HIP, LANDMARK_COUNT),
        [Landmark.LEFT_HIP, Landmark.LEFT_KNEE, Landmark.LEFT_ANKLE],
    ),
)
"""The landmarks that are relabelled together, and the left landmarks that decide it."""


def repair_swaps(
    poses: PoseSequence, torso_length_px: FloatArray, prior: MotionPrior
) -> PoseSequence:
    """Return poses whose left and right are continuous, in the upper and the lower body."""
    xy_px, world_xyz_m = poses.xy_px.copy(), poses.world_xyz_m.copy()
    confidence = poses.confidence.copy()
    swap_evidence = (prior.arm_swap_evidence, prior.leg_swap_evidence)
    for (landmarks, left), evidence in zip(_BODY_HALVES, swap_evidence, strict=True):
        right = OPPOSITE_INDICES[left]
        is_swapped = _find_swapped_samples(
            poses.times_sec,
            vectors=(poses.xy_px[:, left] - poses.xy_px[:, right]) / torso_length_px[:, None, None],
            weights=np.sqrt(poses.confidence[:, left] * poses.confidence[:, right]),
            relabel_costs=RELABEL_COST - EVIDENCE_WEIGHT * evidence,
        )
        samples = np.flatnonzero(is_swapped)[:, None]
        target, source = (samples, landmarks), (samples, OPPOSITE_INDICES[landmarks])
        xy_px[target] = poses.xy_px[source]
        confidence[target] = poses.confidence[source]
        # A body with its sides exchanged has the same outline only if its depth is reversed too.
        world_xyz_m[target] = poses.world_xyz_m[source] * (1, 1, -1)
    return replace(poses, xy_px=xy_px, world_xyz_m=world_xyz_m, confidence=confidence)


def _find_swapped_samples(
    times_sec: FloatArray, vectors: FloatArray, weights: FloatArray, relabel_costs: FloatArray
) -> NDArray[np.bool_]:
    """Return the cheapest labelling. A Viterbi state is the labels of two consecutive samples."""
    label_costs = np.outer(relabel_costs, [0, 1])
    acceleration_costs = _compute_acceleration_costs(times_sec, vectors, weights)
    path_costs = label_costs[0, :, None] + label_costs[1]
    predecessors = []
    for triple_costs, next_label_costs in zip(acceleration_costs, label_costs[2:], strict=True):
        costs = path_costs[:, :, None] + triple_costs + next_label_costs
        predecessors.append(costs.argmin(axis=0))
        path_costs = costs.min(axis=0)

    previous_label, last_label = divmod(int(path_costs.argmin()), 2)
    reversed_labels = [last_label, previous_label]
    for predecessor in reversed(predecessors):
        reversed_labels.append(predecessor[reversed_labels[-1], reversed_labels[-2]])
    return np.array(reversed_labels[::-1], dtype=bool)


def _compute_acceleration_costs(
    times_sec: FloatArray, vectors: FloatArray, weights: FloatArray
) -> FloatArray:
    """Return the cost of each labelling of three consecutive samples: (samples - 2, 2, 2, 2)."""
    spans_sec = times_sec[2:] - times_sec[:-2]
    fractions = ((times_sec[1:-1] - times_sec[:-2]) / spans_sec)[:, None, None]
    # Continuity says little across a gap or between sparse samples.
    closeness = np.minimum(np.median(spans_sec) / spans_sec, 1.0) ** 2
    triple_weights = np.cbrt(weights[:-2] * weights[1:-1] * weights[2:]) * closeness[:, None]

    costs = np.empty((len(spans_sec), 2, 2, 2))
    signed = (vectors, -vectors)
    for first, middle, last in np.ndindex(2, 2, 2):
        expected = (1 - fractions) * signed[first][:-2] + fractions * signed[last][2:]
        errors = compute_length(signed[middle][1:-1] - expected)
        costs[:, first, middle, last] = (errors * triple_weights).sum(axis=1)
    return costs
