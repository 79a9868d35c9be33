"""BlazePose's person detector."""

from pathlib import Path

import numpy as np
from scipy.special import expit

from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.region import Region, crop_region
from sectorline.engine.pose.runtime import TfliteModel
from sectorline.engine.pose.sequence import FloatArray

# Despite its name, this file is the detector's .tflite model.
DETECTOR_FILE_NAME = "pose_solution_packed_assets.data"
INPUT_SIDE_PX = 224
ANCHOR_COUNT_BY_GRID_SIZE = {28: 2, 14: 2, 7: 6}
MIN_DETECTION_SCORE = 0.25
MAX_DUPLICATE_DISTANCE = 0.15


class PersonDetector:
    def __init__(self, model_directory: Path) -> None:
        self._model = TfliteModel(model_directory / DETECTOR_FILE_NAME, ["Identity", "Identity_1"])
        self._anchors = _build_anchors()

    def detect_people(self, frame: Frame, tile: Region) -> list[Region]:
        """Return a region for each person in tile, the most certain first."""
        crop = crop_region(frame, tile, INPUT_SIDE_PX)
        boxes, logits = self._model.run_inference(crop.astype(np.float32) / 127.5 - 1)
        scores = expit(logits[:, 0])
        anchor_indices = np.flatnonzero(scores >= MIN_DETECTION_SCORE)

        regions: list[Region] = []
        for index in sorted(anchor_indices, key=lambda index: -scores[index]):
            keypoints = self._anchors[index] + boxes[index, 4:8].reshape(2, 2) / INPUT_SIDE_PX
            regions.append(Region.from_alignment_points(*tile.map_to_frame(keypoints)))
        return remove_duplicate_regions(regions)


def remove_duplicate_regions(regions: list[Region]) -> list[Region]:
    """Keep the first region of each person."""
    distinct_regions: list[Region] = []
    for region in regions:
        if all(region.compute_distance(kept) > MAX_DUPLICATE_DISTANCE for kept in distinct_regions):
            distinct_regions.append(region)
    return distinct_regions


def _build_anchors() -> FloatArray:
    """Return the centre of each anchor, as fractions of the input's side."""
    return np.array(
        [
            ((column + 0.5) / grid_size, (row + 0.5) / grid_size)
            for grid_size, anchor_count in ANCHOR_COUNT_BY_GRID_SIZE.items()
            for row in range(grid_size)
            for column in range(grid_size)
            for _ in range(anchor_count)
        ]
    )
