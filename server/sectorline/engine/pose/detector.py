"""BlazePose's person detector."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from scipy.special import expit

from sectorline.engine.pose.cropping import crop_rgb
from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.runtime import TfliteModel
from sectorline.engine.pose.sequence import FloatArray

# Despite its name, this file is the detector's .tflite model.
DETECTOR_FILE_NAME = "pose_solution_packed_assets.data"
INPUT_SIDE_PX = 224
ANCHOR_COUNT_BY_GRID_SIZE = {28: 2, 14: 2, 7: 6}
MIN_DETECTION_SCORE = 0.25
MAX_DUPLICATE_DISTANCE = 0.15


@dataclass(frozen=True)
class Detection:
    region: Region
    score: float


class PersonDetector:
    def __init__(self, model_directory: Path) -> None:
        self._model = TfliteModel(model_directory / DETECTOR_FILE_NAME, ["Identity", "Identity_1"])
        self._anchors = _build_anchors()

    def detect_people(self, frame: Frame, tiles: Sequence[Region]) -> list[Detection]:
        """Return one detection for each person in tiles, the most certain first."""
        detections = [
            detection for tile in tiles for detection in self._detect_in_tile(frame, tile)
        ]
        return merge_detections(detections)

    def _detect_in_tile(self, frame: Frame, tile: Region) -> Iterator[Detection]:
        crop = crop_rgb(frame, tile, INPUT_SIDE_PX)
        boxes, logits = self._model.run_inference(crop.astype(np.float32) / 127.5 - 1)
        scores = expit(logits[:, 0])
        for index in np.flatnonzero(scores >= MIN_DETECTION_SCORE):
            keypoints = self._anchors[index] + boxes[index, 4:8].reshape(2, 2) / INPUT_SIDE_PX
            region = Region.from_alignment_points(*tile.map_to_frame(keypoints))
            yield Detection(region, float(scores[index]))


def merge_detections(detections: Sequence[Detection]) -> list[Detection]:
    """Keep the most certain of the detections that share a position."""
    kept: list[Detection] = []
    for detection in sorted(detections, key=lambda detection: -detection.score):
        distances = (detection.region.compute_distance(other.region) for other in kept)
        if all(distance > MAX_DUPLICATE_DISTANCE for distance in distances):
            kept.append(detection)
    return kept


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
