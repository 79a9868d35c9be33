"""How vigorously a tracked person moves. No measure depends on left and right labels."""

import numpy as np

from sectorline.engine.pose.sequence import FloatArray, Landmark
from sectorline.engine.pose.track import Track

WRISTS = [Landmark.LEFT_WRIST, Landmark.RIGHT_WRIST]
ELBOWS = [Landmark.LEFT_ELBOW, Landmark.RIGHT_ELBOW]
ANKLES = [Landmark.LEFT_ANKLE, Landmark.RIGHT_ANKLE]
HIPS = [Landmark.LEFT_HIP, Landmark.RIGHT_HIP]
EXTREME_SAMPLE_COUNT = 12


def score_activity(track: Track) -> float:
    """Return how far the limbs get from their usual position, whatever the playback rate."""
    body_xy = _normalise_landmarks(track)
    distances = compute_limb_distance(body_xy[:, None], body_xy[None, :])
    excursions = np.median(distances, axis=1) * [pose.limb_confidence for pose in track.poses]
    return float(np.sort(excursions)[-EXTREME_SAMPLE_COUNT:].sum() / EXTREME_SAMPLE_COUNT)


def compute_limb_distance(first_xy: FloatArray, second_xy: FloatArray) -> FloatArray:
    pair_distances = [
        _compute_pair_distance(first_xy[..., pair, :], second_xy[..., pair, :])
        for pair in (WRISTS, ELBOWS, ANKLES)
    ]
    return np.asarray(np.mean(pair_distances, axis=0))


def _compute_pair_distance(first_xy: FloatArray, second_xy: FloatArray) -> FloatArray:
    as_labelled = np.linalg.norm(first_xy - second_xy, axis=-1).mean(axis=-1)
    swapped = np.linalg.norm(first_xy - second_xy[..., ::-1, :], axis=-1).mean(axis=-1)
    return np.asarray(np.minimum(as_labelled, swapped))


def _normalise_landmarks(track: Track) -> FloatArray:
    """Return the landmarks from the hips, in region sides."""
    xy_px = np.array([pose.xy_px for pose in track.poses])
    hip_px = xy_px[:, HIPS].mean(axis=1, keepdims=True)
    return np.asarray((xy_px - hip_px) / track.region_sides_px[:, None, None])
