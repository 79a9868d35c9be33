"""Serves both passes over a clip, from one decode where memory allows."""

from collections.abc import Iterator, Sequence, Sized
from pathlib import Path

from sectorline.engine.pose.frames import Frame, read_clip_format, read_frames, shrink_frame

REDUCED_PIXEL_COUNT = 960 * 540
MAX_CACHE_BYTES = 380_000_000
BYTES_PER_PIXEL = 3


class ClipReader:
    def __init__(self, clip_path: Path, max_cache_bytes: int = MAX_CACHE_BYTES) -> None:
        self.clip_format = read_clip_format(clip_path)
        self._clip_path = clip_path
        self._max_cache_bytes = max_cache_bytes
        self._cached_frames: dict[int, Frame] = {}

    def scan_frames(self, frame_step: int, retained_frames: Sized = ()) -> Iterator[Frame]:
        """Yield every frame_step-th frame and the last, reduced to REDUCED_PIXEL_COUNT.

        Meanwhile, cache as much as fits of the end of the clip, where a throw usually is. The
        caller adds the frames that it keeps to retained_frames, which share the memory limit.
        """
        frame_count, capacity = self.clip_format.frame_count, self._compute_frame_capacity()

        def is_scanned(index: int) -> bool:
            return index % frame_step == 0 or index == frame_count - 1

        def is_cacheable(index: int) -> bool:
            return (
                bool(self._cached_frames) or len(retained_frames) + frame_count - index <= capacity
            )

        indices = (
            index for index in range(frame_count) if is_scanned(index) or is_cacheable(index)
        )
        for full_frame in read_frames(self._clip_path, indices):
            frame = shrink_frame(full_frame, REDUCED_PIXEL_COUNT)
            if is_cacheable(frame.index):
                self._cached_frames[frame.index] = frame
            if is_scanned(frame.index):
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

    def _compute_frame_capacity(self) -> int:
        pixel_count = self.clip_format.width_px * self.clip_format.height_px
        return self._max_cache_bytes // (BYTES_PER_PIXEL * min(pixel_count, REDUCED_PIXEL_COUNT))
