"""Finds the thrower among the people in a clip."""

from collections.abc import Sequence
from concurrent.futures import Executor
from dataclasses import dataclass
from functools import partial
from itertools import chain

import numpy as np

from sectorline.engine.pose.activity import measure_throw_likeness
from sectorline.engine.pose.models import PoseModels
from sectorline.engine.pose.netting_selection import select_netting_filter
from sectorline.engine.pose.region import Region, compute_size_similarity
from sectorline.engine.pose.search_frames import SearchFrame
from sectorline.engine.pose.seeds import Seed, find_seeds, select_seed_indices
from sectorline.engine.pose.thrower_selection import select_thrower
from sectorline.engine.pose.track import Track
from sectorline.engine.pose.track_builder import TrackBuilder
from sectorline.engine.pose.track_repair import repair_track
from sectorline.engine.pose.tracker import Tracker

MAX_TRACK_COUNT = 4
MAX_SEED_COUNT = 20
NETTING_SEED_COUNT = 4
MIN_PERSON_CONFIDENCE = 0.38
MIN_PERSON_SAMPLE_COUNT = 4
# The more a tracked person moves like a thrower, the higher the priority that a rival seed needs.
THROW_LIKENESS_RANGE = (0.04, 0.08)
RIVAL_PRIORITY_RATIOS = (0.1, 0.45)
# Someone who crosses just in front of the lens has many times the priority of the thrower.
UNTRACKED_PRIORITY_RATIO = 0.03
MIN_SAME_SIZE_SIMILARITY = 0.8
MIN_OTHER_PERSON_DISTANCE = 0.25


@dataclass(frozen=True)
class ThrowerSearch:
    models: PoseModels
    executor: Executor
    search_frames: Sequence[SearchFrame]

    def find_thrower(self) -> Track | None:
        seeds = self._find_seeds_by_priority()
        if not seeds:
            return None
        netting_samples = [(seed.frame, seed.region) for seed in seeds[:NETTING_SEED_COUNT]]
        netting_filter = select_netting_filter(self.models.full, self.executor, netting_samples)
        tracker = Tracker(self.models, netting_filter)
        tracks = self._track_moving_people(tracker, seeds)
        people = [track for track in tracks if _is_person(track)]
        if not people:
            return None
        thrower = select_thrower(people, self.search_frames)
        return repair_track(tracker, self.executor, self.search_frames, thrower)

    def _find_seeds_by_priority(self) -> list[Seed]:
        seed_lists = self.executor.map(
            partial(find_seeds, self.models.detector, self.search_frames),
            select_seed_indices(self.search_frames),
        )
        return sorted(chain(*seed_lists), key=lambda seed: -seed.priority)[:MAX_SEED_COUNT]

    def _track_moving_people(self, tracker: Tracker, seeds: Sequence[Seed]) -> list[Track]:
        tracks: list[Track] = []
        while seeds and len(tracks) < MAX_TRACK_COUNT:
            seed, *seeds = seeds
            builder = TrackBuilder(tracker, self.executor, self.search_frames, tracks)
            if track := builder.build_track(seed, seeds):
                tracks.append(track)
                seeds = _list_rival_seeds(seeds, track, seed)
        return tracks


def _list_rival_seeds(seeds: Sequence[Seed], track: Track, track_seed: Seed) -> list[Seed]:
    """Return the seeds of other people who could still prove to be the thrower."""
    ratio = np.interp(measure_throw_likeness(track), THROW_LIKENESS_RANGE, RIVAL_PRIORITY_RATIOS)
    original_side_px = track.interpolate_region(track_seed.frame.index).side_px

    def is_rival(seed: Seed) -> bool:
        if seed.frame.index not in track.frame_span:
            return seed.priority >= UNTRACKED_PRIORITY_RATIO * track_seed.priority
        if track.matches_region(seed.frame.index, seed.region):
            return False
        tracked_region = track.interpolate_region(seed.frame.index)
        has_drifted = _suggests_drift(seed.region, tracked_region, original_side_px)
        min_ratio = UNTRACKED_PRIORITY_RATIO if has_drifted else float(ratio)
        return seed.priority >= min_ratio * track_seed.priority

    return [seed for seed in seeds if is_rival(seed)]


def _suggests_drift(detected: Region, tracked: Region, original_side_px: float) -> bool:
    """Return whether the tracked person has lost their original size, and someone else has it."""
    return (
        detected.compute_distance(tracked) >= MIN_OTHER_PERSON_DISTANCE
        and compute_size_similarity(tracked.side_px, original_side_px) < MIN_SAME_SIZE_SIMILARITY
        and compute_size_similarity(detected.side_px, original_side_px) >= MIN_SAME_SIZE_SIMILARITY
    )


def _is_person(track: Track) -> bool:
    """The model finds a pose in a tree or a building too, but is confident of it only by chance."""
    return bool(np.sum(track.limb_confidences >= MIN_PERSON_CONFIDENCE) >= MIN_PERSON_SAMPLE_COUNT)
