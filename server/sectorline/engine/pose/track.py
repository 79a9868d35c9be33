"""One person's poses on the search frames."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import gaussian_filter1d, median_filter

from sectorline.engine.pose.pose import Pose
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.search_frames import SearchFrame
from sectorline.engine.pose.sequence import FloatArray

MAX_SAME_PERSON_MISMATCH = 1.5
MAX_OVERLAP_DISTANCE = 0.15
SIDE_MEDIAN_SAMPLE_COUNT = 5
SIDE_SIGMA_SAMPLES = 1.5
ANGLE_SIGMA_SAMPLES = 0.8
CENTRE_SIGMA_SAMPLES = 0.5


@dataclass(frozen=True)
class Track:
    poses_by_frame_index: Mapping[int, Pose]

    @cached_property
    def frame_indices(self) -> NDArray[np.int_]:
        return np.array(sorted(self.poses_by_frame_index))

    @property
    def frame_span(self) -> NDArray[np.int_]:
        """Every frame index from the first sample to the last."""
        return np.arange(self.frame_indices[0], self.frame_indices[-1] + 1)

    @cached_property
    def poses(self) -> list[Pose]:
        return [self.poses_by_frame_index[index] for index in self.frame_indices]

    @cached_property
    def limb_confidences(self) -> FloatArray:
        return np.array([pose.limb_confidence for pose in self.poses])

    @cached_property
    def region_sides_px(self) -> FloatArray:
        sides_px = np.array([pose.region.side_px for pose in self.poses])
        sides_px = median_filter(sides_px, SIDE_MEDIAN_SAMPLE_COUNT, mode="mirror")
        return _smooth_values(sides_px, SIDE_SIGMA_SAMPLES)

    @property
    def median_side_px(self) -> float:
        return float(np.median(self.region_sides_px))

    def pair_with_frames(
        self, search_frames: Sequence[SearchFrame]
    ) -> list[tuple[SearchFrame, Pose]]:
        return [
            (search_frame, self.poses_by_frame_index[search_frame.frame.index])
            for search_frame in search_frames
            if search_frame.frame.index in self.poses_by_frame_index
        ]

    def matches_region(self, frame_index: int, region: Region) -> bool:
        pose = self.poses_by_frame_index.get(frame_index)
        return pose is not None and pose.region.compute_mismatch(region) <= MAX_SAME_PERSON_MISMATCH

    def overlaps_pose(self, frame_index: int, other: Pose) -> bool:
        """Return whether other has its hips on this person, whatever its size and angle."""
        pose = self.poses_by_frame_index.get(frame_index)
        return (
            pose is not None and pose.region.compute_distance(other.region) <= MAX_OVERLAP_DISTANCE
        )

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
            *_smooth_values(centres_px, CENTRE_SIGMA_SAMPLES).T,
            self.region_sides_px,
            _smooth_values(angles_rad, ANGLE_SIGMA_SAMPLES),
        ]


def _smooth_values(values: FloatArray, sigma_samples: float) -> FloatArray:
    return np.asarray(gaussian_filter1d(values, sigma_samples, axis=0, mode="nearest"))
