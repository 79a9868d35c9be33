"""One person's poses on the search frames."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import gaussian_filter1d, median_filter

from sectorline.engine.pose.netting import NettingFilter
from sectorline.engine.pose.pose import Pose
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.sequence import FloatArray

SIDE_MEDIAN_SAMPLE_COUNT = 5
SIDE_SIGMA_SAMPLES = 1.5
ANGLE_SIGMA_SAMPLES = 0.8
CENTRE_SIGMA_SAMPLES = 0.5


@dataclass(frozen=True)
class Track:
    poses_by_frame_index: Mapping[int, Pose]
    netting_filter: NettingFilter = NettingFilter.NONE

    @cached_property
    def frame_indices(self) -> NDArray[np.int_]:
        return np.array(sorted(self.poses_by_frame_index))

    @cached_property
    def poses(self) -> list[Pose]:
        return [self.poses_by_frame_index[index] for index in self.frame_indices]

    @cached_property
    def region_sides_px(self) -> FloatArray:
        sides_px = np.array([pose.region.side_px for pose in self.poses])
        sides_px = median_filter(sides_px, SIDE_MEDIAN_SAMPLE_COUNT, mode="mirror")
        return _smooth(sides_px, SIDE_SIGMA_SAMPLES)

    def interpolate_region(self, frame_index: int) -> Region:
        """Return the smoothed region at any frame, so that no frame inherits another's error."""
        centre_x, centre_y, side_px, angle_rad = (
            float(np.interp(frame_index, self.frame_indices, values))
            for values in self._region_parameters
        )
        return Region(np.array([centre_x, centre_y]), side_px, angle_rad)

    @cached_property
    def _region_parameters(self) -> list[FloatArray]:
        centres_px = np.array([pose.region.centre_px for pose in self.poses])
        angles_rad = np.unwrap([pose.region.angle_rad for pose in self.poses])
        return [
            *_smooth(centres_px, CENTRE_SIGMA_SAMPLES).T,
            self.region_sides_px,
            _smooth(angles_rad, ANGLE_SIGMA_SAMPLES),
        ]


def _smooth(values: FloatArray, sigma_samples: float) -> FloatArray:
    return np.asarray(gaussian_filter1d(values, sigma_samples, axis=0, mode="nearest"))
