"""How vigorously a tracked person moves. No measure depends on the left and right labels."""

from collections.abc import Sequence

import numpy as np

from sectorline.engine.pose.search_frames import SearchFrame
from sectorline.engine.pose.sequence import FloatArray, Landmark
from sectorline.engine.pose.track import Track

WRISTS = [Landmark.LEFT_WRIST, Landmark.RIGHT_WRIST]
ELBOWS = [Landmark.LEFT_ELBOW, Landmark.RIGHT_ELBOW]
ANKLES = [Landmark.LEFT_ANKLE, Landmark.RIGHT_ANKLE]
HIPS = [Landmark.LEFT_HIP, Landmark.RIGHT_HIP]
THROW_SAMPLE_COUNT = 12
RELEASE_SAMPLE_COUNT = 3
# In region sides above the hips.
SHOULDER_HEIGHT = 0.2
MIN_HAND_HEIGHT_FACTOR = 0.3


def measure_throw_likeness(track: Track) -> float:
    """Return how far the limbs get from their usual position, whatever the playback rate.

    The value is reduced for someone who never raises a hand, such as a walker or a jogger.
    """
    body_xy = _normalise_landmarks(track)
    distances = _compute_limb_distance(body_xy[:, None], body_xy[None, :])
    excursion = average_highest_values(np.median(distances, axis=1) * track.limb_confidences)
    hand_height = average_highest_values(-body_xy[:, WRISTS, 1].min(axis=1), RELEASE_SAMPLE_COUNT)
    return excursion * float(np.clip(hand_height / SHOULDER_HEIGHT, MIN_HAND_HEIGHT_FACTOR, 1))


def measure_pixel_motion(track: Track, search_frames: Sequence[SearchFrame]) -> FloatArray:
    """Return the changed fraction of the body. Unlike landmarks, pixels do not jitter."""
    pairs = track.pair_with_frames(search_frames)
    return np.array([search_frame.measure_motion(pose.region) for search_frame, pose in pairs])


def average_highest_values(values: FloatArray, count: int = THROW_SAMPLE_COUNT) -> float:
    """Fewer than count values are padded with zeros, so that a brief track scores low."""
    return float(np.sort(values)[-count:].sum() / count)


def _compute_limb_distance(first_xy: FloatArray, second_xy: FloatArray) -> FloatArray:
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
