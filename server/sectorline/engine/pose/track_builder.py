"""Tracks one person from a seed to both ends of the clip.

Each pose depends on the one before it, so one direction occupies one thread. To balance two
threads, the far segment of the longer direction is tracked speculatively, from a second seed.
"""

from collections.abc import Iterator, Sequence
from concurrent.futures import Executor
from dataclasses import dataclass

from sectorline.engine.pose.pose import Pose
from sectorline.engine.pose.search_frames import SearchFrame
from sectorline.engine.pose.seeds import Seed
from sectorline.engine.pose.track import Track
from sectorline.engine.pose.tracker import Tracker

MIN_SEED_CONFIDENCE = 0.35
# The first seed is usually in the throw, which a split should not interrupt.
MIN_SPLIT_INTERVAL_SEC = 3.0
# A doubtful pose depends on the region that it was estimated from, so a restart would change it.
MIN_SPLIT_CONFIDENCE = 0.58
# Two people who cross share a position, but only briefly.
OVERLAP_FRAME_COUNT = 5
MAX_OVERLAP_MISMATCH = 0.5

PoseIterator = Iterator[tuple[int, Pose]]


@dataclass(frozen=True)
class TrackBuilder:
    tracker: Tracker
    executor: Executor
    search_frames: Sequence[SearchFrame]
    existing_tracks: Sequence[Track]

    def build_track(self, seed: Seed, other_seeds: Sequence[Seed]) -> Track | None:
        """Return None if seed's pose is below MIN_SEED_CONFIDENCE or is in existing_tracks."""
        first_pose = self._estimate_seed_pose(seed)
        if first_pose is None:
            return None
        index = seed.search_index
        shorter_frames, longer_frames = sorted(
            [self.search_frames[index::-1], self.search_frames[index:]], key=len
        )
        shorter_future = self.executor.submit(
            _collect_poses, self._follow_until_tracked(first_pose, shorter_frames)
        )
        longer_poses = self._follow_in_segments(seed, first_pose, longer_frames, other_seeds)
        return Track(longer_poses | shorter_future.result())

    def _follow_in_segments(
        self,
        seed: Seed,
        first_pose: Pose,
        frames: Sequence[SearchFrame],
        other_seeds: Sequence[Seed],
    ) -> dict[int, Pose]:
        """Join the near and far segments if their overlap agrees, else resume the near segment."""
        pose_iterator = self._follow_until_tracked(first_pose, frames)
        split_seed = self._select_split_seed(seed, frames, other_seeds)
        if split_seed is None:
            return self.executor.submit(_collect_poses, pose_iterator).result()

        far_frames = frames[abs(split_seed.search_index - seed.search_index) :]
        overlap_indices = [far_frame.frame.index for far_frame in far_frames[:OVERLAP_FRAME_COUNT]]
        near_future = self.executor.submit(_collect_poses, pose_iterator, overlap_indices[-1])
        far_future = self.executor.submit(self._follow_far_segment, split_seed, far_frames)
        near_poses, far_poses = near_future.result(), far_future.result()
        if all(
            _is_same_person(near_poses.get(index), far_poses.get(index))
            for index in overlap_indices
        ):
            return far_poses | near_poses
        return near_poses | self.executor.submit(_collect_poses, pose_iterator).result()

    def _select_split_seed(
        self, seed: Seed, frames: Sequence[SearchFrame], other_seeds: Sequence[Seed]
    ) -> Seed | None:
        """In the frame nearest to half a clip from seed, return the best match for seed.region."""
        eligible_frame_indices = {
            search_frame.frame.index
            for search_frame in frames
            if abs(search_frame.frame.time_sec - seed.frame.time_sec) >= MIN_SPLIT_INTERVAL_SEC
        }

        def rank_seed(other: Seed) -> tuple[float, float]:
            near_frame_count = abs(other.search_index - seed.search_index)
            imbalance = abs(near_frame_count - len(self.search_frames) / 2)
            return imbalance, other.region.compute_mismatch(seed.region)

        candidates = [other for other in other_seeds if other.frame.index in eligible_frame_indices]
        return min(candidates, key=rank_seed, default=None)

    def _follow_far_segment(self, seed: Seed, frames: Sequence[SearchFrame]) -> dict[int, Pose]:
        pose = self._estimate_seed_pose(seed)
        if pose is None or pose.limb_confidence < MIN_SPLIT_CONFIDENCE:
            return {}
        return dict(self._follow_until_tracked(pose, frames))

    def _estimate_seed_pose(self, seed: Seed) -> Pose | None:
        pose = self.tracker.estimate_first_pose(seed.frame, seed.region)
        is_confident = pose.limb_confidence >= MIN_SEED_CONFIDENCE
        return pose if is_confident and not self._is_tracked(seed.frame.index, pose) else None

    def _follow_until_tracked(
        self, first_pose: Pose, frames: Sequence[SearchFrame]
    ) -> PoseIterator:
        """Follow a person up to the first frame in which one of existing_tracks has them."""
        yield frames[0].frame.index, first_pose
        for frame_index, pose in self.tracker.follow_person(frames, first_pose):
            yield frame_index, pose
            if self._is_tracked(frame_index, pose):
                return

    def _is_tracked(self, frame_index: int, pose: Pose) -> bool:
        return any(track.matches_region(frame_index, pose.region) for track in self.existing_tracks)


def _is_same_person(first: Pose | None, second: Pose | None) -> bool:
    if first is None or second is None:
        return False
    return first.region.compute_mismatch(second.region) <= MAX_OVERLAP_MISMATCH


def _collect_poses(poses: PoseIterator, last_frame_index: int | None = None) -> dict[int, Pose]:
    """Consume poses up to and including last_frame_index, or all of them if it never occurs."""
    collected_poses = {}
    for frame_index, pose in poses:
        collected_poses[frame_index] = pose
        if frame_index == last_frame_index:
            break
    return collected_poses
