"""Estimates the thrower's pose precisely, on the frames around the throw."""

from collections.abc import Iterator, Sequence
from concurrent.futures import Executor, Future
from dataclasses import dataclass
from itertools import pairwise

from sectorline.engine.pose.clip_reader import ClipReader
from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.fusion import fuse_pose_pairs
from sectorline.engine.pose.landmarker import Landmarker
from sectorline.engine.pose.netting import NettingFilter
from sectorline.engine.pose.pose import Pose, PosePair
from sectorline.engine.pose.repeats import pair_with_originals
from sectorline.engine.pose.sampling import MAX_DENSE_FRAME_STEP, DenseFrames
from sectorline.engine.pose.track import Track

# Decoding outruns inference, and every queued frame stays in memory.
MAX_QUEUED_FRAME_COUNT = 8
# The region is also interpolated across frames in which the thrower is hidden or out of view.
MIN_VISIBLE_CONFIDENCE = 0.22
MIN_SINGLE_ESTIMATE_CONFIDENCE = 0.5
# An athlete whose region is smaller in the reduced frames is decoded again at full size.
MIN_REGION_SIDE_PX = 160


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

    def estimate_poses(self, reader: ClipReader, dense_frames: DenseFrames) -> dict[int, Pose]:
        """Return the poses by frame index. A repeat is replaced by the frame that it repeats."""
        reader.require_scale(MIN_REGION_SIDE_PX / self.track.median_side_px)
        frame_indices: list[int] = []
        futures: list[Future[PosePair]] = []
        for index, frame in self._read_distinct_frames(reader, dense_frames.indices):
            future = self.executor.submit(
                self._estimate_pair,
                frame,
                requires_pair=index in dense_frames.paired_indices,
                # Single estimates alternate, so that smoothing cancels the model's sideways bias.
                is_mirrored_first=len(futures) % 2 == 1,
            )
            frame_indices.append(frame.index)
            futures.append(future)
            if len(futures) >= MAX_QUEUED_FRAME_COUNT:
                futures[-MAX_QUEUED_FRAME_COUNT].result()

        poses = fuse_pose_pairs(frame_indices, [future.result() for future in futures])
        return {
            index: pose
            for index, pose in zip(frame_indices, poses, strict=True)
            if pose.limb_confidence >= MIN_VISIBLE_CONFIDENCE
        }

    def _read_distinct_frames(
        self, reader: ClipReader, indices: Sequence[int]
    ) -> Iterator[tuple[int, Frame]]:
        """Yield each distinct frame with the first of indices that shows it."""
        frames = reader.read_frames(list_covered_frames(indices))
        previous: Frame | None = None
        for index, original in pair_with_originals(frames, self.track.interpolate_region):
            if index in indices and original is not previous:
                previous = original
                yield index, original

    def _estimate_pair(
        self, frame: Frame, requires_pair: bool, is_mirrored_first: bool
    ) -> PosePair:
        region = self.track.interpolate_region(frame.index)
        estimates = self.landmarker.generate_pose_pair(
            frame, region, self.netting_filter, is_mirrored_first
        )
        first = next(estimates)
        if requires_pair or first.limb_confidence < MIN_SINGLE_ESTIMATE_CONFIDENCE:
            return first, next(estimates)
        return first, first
