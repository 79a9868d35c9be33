"""Finds the thrower among the people in a clip."""

from collections.abc import Sequence
from concurrent.futures import Executor
from dataclasses import dataclass
from functools import partial
from itertools import chain

from sectorline.engine.pose.activity import score_activity
from sectorline.engine.pose.detector import MAX_DUPLICATE_DISTANCE, PersonDetector
from sectorline.engine.pose.landmarker import Landmarker
from sectorline.engine.pose.netting import NettingFilter
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.search_frames import SearchFrame
from sectorline.engine.pose.seeds import Seed, find_seeds, select_seed_indices
from sectorline.engine.pose.track import Track
from sectorline.engine.pose.tracker import Tracker

MAX_TRACK_COUNT = 4
MIN_SEED_CONFIDENCE = 0.35
MIN_RELATIVE_SEED_MOTION = 0.35
MIN_UNFILTERED_CONFIDENCE = 0.45


@dataclass(frozen=True)
class ThrowerSearch:
    detector: PersonDetector
    landmarker: Landmarker
    executor: Executor

    def find_thrower(self, search_frames: Sequence[SearchFrame]) -> Track | None:
        return max(self.track_people(search_frames), key=score_activity, default=None)

    def track_people(self, search_frames: Sequence[SearchFrame]) -> list[Track]:
        seed_lists = self.executor.map(
            partial(find_seeds, self.detector, search_frames), select_seed_indices(search_frames)
        )
        tracks: list[Track] = []
        min_motion = 0.0
        for seed in sorted(chain(*seed_lists), key=lambda seed: -seed.motion):
            if len(tracks) == MAX_TRACK_COUNT or seed.motion < min_motion:
                break
            track = self._track_new_person(search_frames, seed, tracks)
            if track is not None:
                tracks.append(track)
                min_motion = max(min_motion, MIN_RELATIVE_SEED_MOTION * seed.motion)
        return tracks

    def _track_new_person(
        self, search_frames: Sequence[SearchFrame], seed: Seed, tracks: Sequence[Track]
    ) -> Track | None:
        frame = search_frames[seed.search_index].frame
        if _is_tracked(tracks, frame.index, seed.region):
            return None
        tracker = Tracker(self.detector, self.landmarker, NettingFilter.NONE)
        pose = tracker.estimate_settled_pose(frame, seed.region)
        if pose.limb_confidence < MIN_UNFILTERED_CONFIDENCE:
            other = Tracker(self.detector, self.landmarker, NettingFilter.DARK_NETTING)
            other_pose = other.estimate_settled_pose(frame, seed.region)
            if other_pose.limb_confidence > pose.limb_confidence + 0.05:
                tracker, pose = other, other_pose
        if pose.limb_confidence < MIN_SEED_CONFIDENCE or _is_tracked(
            tracks, frame.index, pose.region
        ):
            return None
        earlier_poses, later_poses = self.executor.map(
            partial(tracker.follow_person, first_pose=pose),
            [search_frames[seed.search_index :: -1], search_frames[seed.search_index :]],
        )
        return Track(earlier_poses | later_poses, tracker.netting_filter)


def _is_tracked(tracks: Sequence[Track], frame_index: int, region: Region) -> bool:
    poses = [track.poses_by_frame_index.get(frame_index) for track in tracks]
    return any(
        pose is not None and pose.region.compute_distance(region) <= MAX_DUPLICATE_DISTANCE
        for pose in poses
    )
