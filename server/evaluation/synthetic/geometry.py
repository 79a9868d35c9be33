"""Vector helpers in field coordinates.

The field's x axis points toward the sector, y up, and z to the right of someone facing the sector.
An azimuth of 0 degrees faces away from the sector, 90 faces +z and 180 faces the sector, so a
right-handed thrower's azimuth increases through the throw.
"""

from dataclasses import dataclass
from functools import cached_property
from typing import Self

import numpy as np

from sectorline.engine.pose.sequence import FloatArray

UP = np.array([0.0, 1.0, 0.0])

Scalars = float | FloatArray


def normalise_vectors(vectors: FloatArray) -> FloatArray:
    return np.asarray(vectors / np.linalg.norm(vectors, axis=-1, keepdims=True))


def scale_vectors(vectors: FloatArray, factors: Scalars) -> FloatArray:
    return np.asarray(vectors * np.expand_dims(factors, -1))


def compute_perpendicular(vectors: FloatArray, unit_axes: FloatArray) -> FloatArray:
    """Return the unit direction of the part of vectors that is perpendicular to unit_axes."""
    return normalise_vectors(vectors - scale_vectors(unit_axes, (vectors * unit_axes).sum(axis=-1)))


def compute_direction(azimuth_deg: Scalars, elevation_deg: Scalars = 0.0) -> FloatArray:
    azimuth, elevation = np.broadcast_arrays(np.radians(azimuth_deg), np.radians(elevation_deg))
    horizontal = np.cos(elevation)
    return np.stack(
        [-np.cos(azimuth) * horizontal, np.sin(elevation), np.sin(azimuth) * horizontal], axis=-1
    )


def rotate_toward(start: FloatArray, end: FloatArray, angle_deg: Scalars) -> FloatArray:
    """Rotate the unit vectors start by angle_deg toward the perpendicular unit vectors end."""
    angle = np.radians(angle_deg)
    return scale_vectors(start, np.cos(angle)) + scale_vectors(end, np.sin(angle))


@dataclass(frozen=True)
class Basis:
    """The orthonormal axes of a body part, for one sample or for many."""

    forward: FloatArray
    up: FloatArray

    @classmethod
    def from_azimuth(cls, azimuth_deg: Scalars) -> Self:
        forward = compute_direction(azimuth_deg)
        return cls(forward, np.broadcast_to(UP, forward.shape))

    @cached_property
    def right(self) -> FloatArray:
        return np.cross(self.forward, self.up)

    def tilt_forward(self, angle_deg: Scalars) -> "Basis":
        return Basis(
            rotate_toward(self.forward, -self.up, angle_deg),
            rotate_toward(self.up, self.forward, angle_deg),
        )

    def tilt_right(self, angle_deg: Scalars) -> "Basis":
        return Basis(self.forward, rotate_toward(self.up, self.right, angle_deg))

    def compute_offset(
        self, forward: Scalars = 0.0, up: Scalars = 0.0, right: Scalars = 0.0
    ) -> FloatArray:
        return (
            scale_vectors(self.forward, forward)
            + scale_vectors(self.up, up)
            + scale_vectors(self.right, right)
        )
