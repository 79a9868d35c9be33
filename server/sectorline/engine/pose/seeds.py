"""Finds the people from whom tracking can start."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np

from sectorline.engine.pose.detector import Detection, PersonDetector
from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.search_frames import SearchFrame

SEED_INTERVAL_SEC = 2.5
MIN_SEED_FRAME_COUNT = 4
MAX_TILE_STRIDE = 0.5
MIN_TILE_WIDTH_FRACTION = 0.4
ZOOM_TILE_SIDE_FRACTION = 0.5
MOTION_NEIGHBOUR_COUNT = 1


@dataclass(frozen=True)
class Seed:
    search_index: int
    frame: Frame
    region: Region
    priority: float


def select_seed_indices(search_frames: Sequence[SearchFrame]) -> list[int]:
    """Return the middle frame of each of several equal parts of the clip."""
    part_count = math.ceil(search_frames[-1].frame.time_sec / SEED_INTERVAL_SEC)
    parts = np.array_split(np.arange(len(search_frames)), max(MIN_SEED_FRAME_COUNT, part_count))
    return [int(part[len(part) // 2]) for part in parts if len(part) > 0]


def find_seeds(
    detector: PersonDetector, search_frames: Sequence[SearchFrame], search_index: int
) -> list[Seed]:
    frame = search_frames[search_index].frame
    neighbours = search_frames[search_index : search_index + MOTION_NEIGHBOUR_COUNT + 1]
    tiles = [_build_zoom_tile(neighbours), *_build_tiles(frame)]
    return [
        Seed(search_index, frame, detection.region, _compute_priority(detection, neighbours))
        for detection in detector.detect_people(frame, tiles)
    ]


def _build_tiles(frame: Frame) -> list[Region]:
    """Cover the frame with overlapping squares of at least its full height."""
    side_px = max(frame.height_px, MIN_TILE_WIDTH_FRACTION * frame.width_px)
    span_px = max(0.0, frame.width_px - side_px)
    tile_count = 1 + math.ceil(span_px / (MAX_TILE_STRIDE * side_px))
    return [
        Region(np.array([frame.width_px / 2 + offset_px, frame.height_px / 2]), side_px)
        for offset_px in np.linspace(-span_px / 2, span_px / 2, tile_count)
    ]


def _build_zoom_tile(search_frames: Sequence[SearchFrame]) -> Region:
    """Return a small square on the densest motion, where a distant athlete would be."""
    thumbnail = search_frames[0].thumbnail
    motion = np.mean([search_frame.motion_mask for search_frame in search_frames], axis=0)
    side_px = ZOOM_TILE_SIDE_FRACTION * thumbnail.height_px
    window_px = max(1, round(side_px * thumbnail.scale / 3))
    density = cv2.blur(motion, (window_px, window_px), borderType=cv2.BORDER_CONSTANT)
    return Region(np.array(cv2.minMaxLoc(density)[3]) / thumbnail.scale, side_px)


def _compute_priority(detection: Detection, search_frames: Sequence[SearchFrame]) -> float:
    """A false detection on a swinging limb moves most of all, but is small and uncertain."""
    motion = max(search_frame.measure_motion(detection.region) for search_frame in search_frames)
    return motion * detection.region.side_px * detection.score**2
