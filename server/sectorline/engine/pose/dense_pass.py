"""Estimates the thrower's pose precisely, on the frames around the throw."""

from collections.abc import Iterable, Sequence
from concurrent.futures import Executor, Future
from dataclasses import dataclass, field
from itertools import pairwise

from sectorline.engine.pose.camera_motion import create_thumbnail
from sectorline.engine.pose.clip_reader import ClipReader
from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.fusion import fuse_pose_pairs
from sectorline.engine.pose.landmarker import Landmarker
from sectorline.engine.pose.netting import NettingFilter
from sectorline.engine.pose.pose import PosePair
from sectorline.engine.pose.repeats import pair_with_originals
from sectorline.engine.pose.samples import Sample
from sectorline.engine.pose.sampling import MAX_DENSE_FRAME_STEP
from sectorline.engine.pose.track import Track

FrameEstimate = tuple[Frame, PosePair]
"""A frame's thumbnail and its two poses."""

# Decoding outruns inference, and every queued frame stays in memory.
MAX_QUEUED_FRAME_COUNT = 8
# The region is also interpolated across frames in which the thrower is hidden or out of view.
MIN_VISIBLE_CONFIDENCE = 0.22


def list_covered_frames(dense_indices: Sequence[int]) -> list[int]:
    """Return dense_indices and the few frames between them, any of which may start a repeat."""
    covered_indices = set(dense_indices)
    for index, next_index in pairwise(dense_indices):
        if next_index - index <= MAX_DENSE_FRAME_STEP:
            covered_indices.update(range(index, next_index))
    return sorted(covered_indices)


@dataclass(frozen=True)
class DensePass:
    """Every region comes from track, so the frames are independent and can run in parallel."""

    landmarker: Landmarker
    netting_filter: NettingFilter
    track: Track
    executor: Executor
    _futures_by_frame_index: dict[int, Future[FrameEstimate]] = field(default_factory=dict)

    def estimate_samples(self, reader: ClipReader, dense_indices: Sequence[int]) -> list[Sample]:
        """A frame that an earlier call estimated is not estimated again."""
        futures: list[Future[FrameEstimate]] = []
        for frame in self._read_distinct_frames(reader, dense_indices):
            if frame.index not in self._futures_by_frame_index:
                future = self.executor.submit(self._estimate_frame, frame)
                self._futures_by_frame_index[frame.index] = future
            futures.append(self._futures_by_frame_index[frame.index])
            if len(futures) >= MAX_QUEUED_FRAME_COUNT:
                futures[-MAX_QUEUED_FRAME_COUNT].result()
        results = [future.result() for future in futures]

        thumbnails = [thumbnail for thumbnail, _ in results]
        frame_indices = [thumbnail.index for thumbnail in thumbnails]
        poses = fuse_pose_pairs(frame_indices, [pair for _, pair in results])
        return [
            Sample(thumbnail, pose)
            for thumbnail, pose in zip(thumbnails, poses, strict=True)
            if pose.limb_confidence >= MIN_VISIBLE_CONFIDENCE
        ]

    def _read_distinct_frames(self, reader: ClipReader, indices: Sequence[int]) -> Iterable[Frame]:
        frames = reader.read_frames(list_covered_frames(indices))
        previous: Frame | None = None
        for index, original in pair_with_originals(frames, self.track.interpolate_region):
            if index in indices and original is not previous:
                previous = original
                yield original

    def _estimate_frame(self, frame: Frame) -> FrameEstimate:
        region = self.track.interpolate_region(frame.index)
        pair = self.landmarker.estimate_pose_pair(frame, region, self.netting_filter)
        return create_thumbnail(frame), pair
