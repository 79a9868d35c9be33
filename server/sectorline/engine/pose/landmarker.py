"""BlazePose's landmark model."""

from collections.abc import Iterator
from pathlib import Path
from typing import Literal

import cv2
import numpy as np
from cv2.typing import MatLike
from scipy.special import expit

from sectorline.engine.pose.cropping import crop_rgb
from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.netting import NettingFilter, apply_netting_filter
from sectorline.engine.pose.pose import Pose
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.runtime import Tensor, TfliteModel
from sectorline.engine.pose.sequence import LANDMARK_COUNT, OPPOSITE_INDICES, FloatArray

INPUT_SIDE_PX = 256
# The body's landmarks are followed by the two alignment points of its region.
POINT_COUNT = LANDMARK_COUNT + 2
HEATMAP_WINDOW_OFFSETS = np.arange(-3, 4)
# A heatmap peak has no influence on a position below this range, and sets it above.
HEATMAP_BLEND_RANGE = (0.2, 0.5)


class Landmarker:
    def __init__(self, model_directory: Path, variant: Literal["lite", "full"]) -> None:
        self._model = TfliteModel(
            model_directory / f"pose_landmark_{variant}.tflite",
            ["Identity", "Identity_3", "Identity_4"],
        )

    def estimate_pose(self, frame: Frame, region: Region, netting_filter: NettingFilter) -> Pose:
        crop = _prepare_crop(frame, region, netting_filter)
        return self._estimate_from_crop(crop, region, is_mirrored=False)

    def generate_pose_pair(
        self, frame: Frame, region: Region, netting_filter: NettingFilter, is_mirrored_first: bool
    ) -> Iterator[Pose]:
        """Yield the estimates from the crop and from its mirror image, each on demand."""
        crop = _prepare_crop(frame, region, netting_filter)
        for is_mirrored in (is_mirrored_first, not is_mirrored_first):
            yield self._estimate_from_crop(crop, region, is_mirrored)

    def _estimate_from_crop(self, crop: MatLike, region: Region, is_mirrored: bool) -> Pose:
        """With is_mirrored, the model sees the mirror image and its output is mirrored back."""
        if is_mirrored:
            crop = cv2.flip(crop, 1)
        landmarks, heatmaps, world_landmarks = self._model.run_inference(
            np.multiply(crop, 1 / 255, dtype=np.float32)
        )

        regressed_points = landmarks.reshape(-1, 5)[:POINT_COUNT, :2].astype(float) / INPUT_SIDE_PX
        points, confidence = _refine_with_heatmaps(regressed_points, heatmaps)
        # The model reports pixel indices; a pixel's centre is half a pixel further on.
        points += 0.5 / INPUT_SIDE_PX
        world_xyz_m = world_landmarks.reshape(-1, 3).astype(float)
        body_indices = np.arange(LANDMARK_COUNT)
        if is_mirrored:
            points[:, 0] = 1 - points[:, 0]
            world_xyz_m[:, 0] *= -1
            body_indices = OPPOSITE_INDICES

        xy_px = region.map_to_frame(points)
        world_xyz_m[:, :2] = world_xyz_m[:, :2] @ region.rotation.T
        return Pose(
            xy_px[body_indices],
            world_xyz_m[body_indices],
            confidence[body_indices],
            Region.from_alignment_points(*xy_px[LANDMARK_COUNT:]),
        )


def _prepare_crop(frame: Frame, region: Region, netting_filter: NettingFilter) -> MatLike:
    return apply_netting_filter(crop_rgb(frame, region, INPUT_SIDE_PX), netting_filter)


def _refine_with_heatmaps(points: FloatArray, heatmaps: Tensor) -> tuple[FloatArray, FloatArray]:
    """Move each point to the centroid of the heatmap around it, and return the local peaks too.

    points are fractions of the crop's side. heatmaps holds logits of shape (rows, columns, points).
    """
    heatmap_side = heatmaps.shape[0]
    cells = np.floor(points * heatmap_side).astype(int)
    columns = cells[:, 0, None, None] + HEATMAP_WINDOW_OFFSETS[None, None, :]
    rows = cells[:, 1, None, None] + HEATMAP_WINDOW_OFFSETS[None, :, None]
    valid_columns, valid_rows = columns.clip(0, heatmap_side - 1), rows.clip(0, heatmap_side - 1)
    logits = heatmaps[valid_rows, valid_columns, np.arange(len(points))[:, None, None]]
    weights = expit(logits.astype(float)) * (columns == valid_columns) * (rows == valid_rows)

    peaks = weights.max(axis=(1, 2))
    weights /= np.maximum(weights.sum(axis=(1, 2), keepdims=True), np.finfo(float).tiny)
    centroid_cells = np.column_stack(
        [(weights * columns).sum(axis=(1, 2)), (weights * rows).sum(axis=(1, 2))]
    )
    blend = np.interp(peaks, HEATMAP_BLEND_RANGE, (0, 1))[:, None]
    return points + blend * (centroid_cells / heatmap_side - points), peaks
