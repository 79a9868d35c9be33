"""Serves both passes over a clip, from one decode where memory allows."""

from collections.abc import Iterator, Sequence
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

    def scan_frames(self, frame_step: int) -> Iterator[Frame]:
        """Yield every frame_step-th frame and the last, reduced to REDUCED_PIXEL_COUNT.

        Meanwhile, cache as much as fits of the end of the clip, where a throw usually is.
        """
        frame_count = self.clip_format.frame_count
        scanned_indices = {*range(0, frame_count, frame_step), frame_count - 1}
        cached_indices = range(
            max(0, frame_count - self._count_cacheable_frames(frame_step)), frame_count
        )
        for full_frame in read_frames(self._clip_path, sorted({*scanned_indices, *cached_indices})):
            frame = shrink_frame(full_frame, REDUCED_PIXEL_COUNT)
            if frame.index in cached_indices:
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

    def _count_cacheable_frames(self, frame_step: int) -> int:
        """The caller keeps the scanned frames, so they count against the limit but only once."""
        pixel_count = min(
            self.clip_format.width_px * self.clip_format.height_px, REDUCED_PIXEL_COUNT
        )
        capacity = self._max_cache_bytes // (BYTES_PER_PIXEL * pixel_count)
        return (capacity * frame_step - self.clip_format.frame_count) // max(1, frame_step - 1)
