"""Geometry on paths of shape (samples, 2). NaN in gives NaN out."""

import numpy as np

from sectorline.engine.pose.sequence import FloatArray


def compute_length(vectors: FloatArray) -> FloatArray:
    """Return the Euclidean length along the last axis."""
    return np.asarray(np.linalg.norm(vectors, axis=-1))


def compute_joint_angle_deg(start: FloatArray, vertex: FloatArray, end: FloatArray) -> FloatArray:
    """Return the interior angle at vertex; 180 is straight."""
    start_vector, end_vector = start - vertex, end - vertex
    cross = start_vector[..., 0] * end_vector[..., 1] - start_vector[..., 1] * end_vector[..., 0]
    dot = (start_vector * end_vector).sum(axis=-1)
    return np.asarray(np.degrees(np.arctan2(np.abs(cross), dot)))


def wrap_angle_deg(angle_deg: FloatArray) -> FloatArray:
    """Return the equivalent angle from -180 to 180."""
    return (angle_deg + 180.0) % 360.0 - 180.0
