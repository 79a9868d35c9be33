"""Serves both passes over a clip, from one decode where memory allows."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from sectorline.engine.pose.decoding import read_clip_format, read_frames
from sectorline.engine.pose.frames import Frame, shrink_frame

REDUCED_PIXEL_COUNT = 960 * 540
MAX_CACHE_BYTES = 380_000_000
BYTES_PER_PIXEL = 1.5


class ClipReader:
    def __init__(self, clip_path: Path, max_cache_bytes: int = MAX_CACHE_BYTES) -> None:
        self.clip_format = read_clip_format(clip_path)
        self._clip_path = clip_path
        self._max_cache_bytes = max_cache_bytes
        self._cached_frames: dict[int, Frame] = {}

    def scan_frames(self, frame_step: int) -> Iterator[Frame]:
        """Yield every frame_step-th frame and the last, reduced to REDUCED_PIXEL_COUNT.

        The rest of max_cache_bytes caches the end of the clip, where a throw usually is.
        """
        frame_count, frame_bytes = self.clip_format.frame_count, self._compute_frame_bytes()
        scanned_indices = {*range(0, frame_count, frame_step), frame_count - 1}
        stored_indices, first_cached_index = set(scanned_indices), frame_count
        while first_cached_index > 0 and len(stored_indices) < self._max_cache_bytes // frame_bytes:
            first_cached_index -= 1
            stored_indices.add(first_cached_index)

        # The allocator returns one large block to the system, but would keep many small ones.
        buffers = np.empty((len(stored_indices), frame_bytes), np.uint8)
        full_frames = read_frames(self._clip_path, sorted(stored_indices))
        for full_frame, buffer in zip(full_frames, buffers, strict=False):
            frame = _copy_to_buffer(shrink_frame(full_frame, REDUCED_PIXEL_COUNT), buffer)
            if frame.index >= first_cached_index:
                self._cached_frames[frame.index] = frame
            if frame.index in scanned_indices:
                yield frame

    def require_scale(self, min_scale: float) -> None:
        """Drop the cached frames if they were reduced to less than min_scale."""
        if any(frame.scale < min(min_scale, 1) for frame in self._cached_frames.values()):
            self._cached_frames.clear()

    def read_frames(self, frame_indices: Sequence[int]) -> Iterator[Frame]:
        """Yield the frames at the ascending frame_indices, decoding those that are not cached."""
        cache = self._cached_frames
        if uncached_indices := [index for index in frame_indices if index not in cache]:
            yield from read_frames(self._clip_path, uncached_indices)
        yield from (cache[index] for index in frame_indices if index in cache)

    def _compute_frame_bytes(self) -> int:
        pixel_count = self.clip_format.width_px * self.clip_format.height_px
        return int(BYTES_PER_PIXEL * min(pixel_count, REDUCED_PIXEL_COUNT))


def _copy_to_buffer(frame: Frame, buffer: NDArray[np.uint8]) -> Frame:
    copies = []
    for plane in (frame.luma, *frame.chroma):
        copies.append(buffer[: plane.size].reshape(plane.shape))
        copies[-1][:] = plane
        buffer = buffer[plane.size :]
    return replace(frame, luma=copies[0], chroma=copies[1:])
