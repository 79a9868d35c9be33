"""Decides which of several tracks is the thrower's, and joins the fragments of it."""

from collections.abc import Sequence

import numpy as np

from sectorline.engine.pose.activity import (
    average_highest_values,
    measure_pixel_motion,
    measure_throw_likeness,
)
from sectorline.engine.pose.region import compute_size_similarity
from sectorline.engine.pose.search_frames import SearchFrame
from sectorline.engine.pose.track import Track

# Whoever films puts the thrower near the middle and close by, but a bystander can be both.
EDGE_SCORE_PENALTY = 0.4
SIZE_SCORE_EXPONENT = 0.25
MIN_DUPLICATE_FRACTION = 0.75
MAX_GAP_MISMATCH = 3.0
SIZE_SIMILARITY_EXPONENT = 3
MIN_REPLACEMENT_SCORE_RATIO = 2.0
MIN_SECOND_THROW_SCORE_RATIO = 0.45


def select_thrower(tracks: Sequence[Track], search_frames: Sequence[SearchFrame]) -> Track:
    """Return the best of tracks, with its fragments and any throw at another time."""
    thrower, *others = sorted(
        _merge_duplicates(tracks), key=lambda track: -_score_track(track, search_frames)
    )
    min_throw_score = MIN_SECOND_THROW_SCORE_RATIO * _score_track(thrower, search_frames)
    for other in others:
        if _is_connected(thrower, other):
            thrower = _join_fragment(thrower, other, search_frames)
        elif _is_disjoint(thrower, other) and _score_track(other, search_frames) > min_throw_score:
            thrower = Track({**thrower.poses_by_frame_index, **other.poses_by_frame_index})
    return thrower


def _merge_duplicates(tracks: Sequence[Track]) -> list[Track]:
    """Merge the tracks that mostly lie on one person. The more confident one takes precedence."""
    merged_tracks: list[Track] = []
    for track in sorted(tracks, key=lambda track: -track.limb_confidences.mean()):
        poses = track.poses_by_frame_index
        for index, merged in enumerate(merged_tracks):
            overlap_count = sum(merged.overlaps_pose(*item) for item in poses.items())
            if overlap_count >= MIN_DUPLICATE_FRACTION * min(len(poses), len(merged.poses)):
                merged_tracks[index] = Track({**poses, **merged.poses_by_frame_index})
                break
        else:
            merged_tracks.append(track)
    return merged_tracks


def _score_track(track: Track, search_frames: Sequence[SearchFrame]) -> float:
    x_px = np.array([pose.region.centre_px[0] for pose in track.poses])
    edge_proximity = np.median(np.abs(2 * x_px / search_frames[0].frame.width_px - 1))
    return float(
        measure_throw_likeness(track)
        * np.sqrt(average_highest_values(measure_pixel_motion(track, search_frames)))
        * (1 - EDGE_SCORE_PENALTY * edge_proximity)
        * track.median_side_px**SIZE_SCORE_EXPONENT
    )


def _join_fragment(thrower: Track, other: Track, search_frames: Sequence[SearchFrame]) -> Track:
    """Take other's poses if thrower was lost meanwhile, or had drifted to a bystander."""
    poses, contested_indices = thrower.poses_by_frame_index, other.frame_span[1:-1]
    rival_poses = {index: poses[index] for index in poses if index in contested_indices}
    kept_poses = {index: poses[index] for index in poses if index not in contested_indices}
    if not kept_poses:
        return thrower

    def score_fragment(fragment: Track) -> float:
        similarity = compute_size_similarity(
            fragment.median_side_px, Track(kept_poses).median_side_px
        )
        return _score_track(fragment, search_frames) * similarity**SIZE_SIMILARITY_EXPONENT

    rival_score = score_fragment(Track(rival_poses)) if rival_poses else 0
    if score_fragment(other) < MIN_REPLACEMENT_SCORE_RATIO * rival_score:
        return thrower
    return Track({**kept_poses, **other.poses_by_frame_index})


def _is_disjoint(first: Track, second: Track) -> bool:
    return np.intersect1d(first.frame_span, second.frame_span).size == 0


def _is_connected(first: Track, second: Track) -> bool:
    """Return whether the tracks meet, or one starts where the other ended."""
    if _is_disjoint(first, second):
        earlier, later = sorted([first, second], key=lambda track: int(track.frame_indices[0]))
        return earlier.poses[-1].region.compute_mismatch(later.poses[0].region) <= MAX_GAP_MISMATCH
    return any(
        first.matches_region(index, pose.region)
        for index, pose in second.poses_by_frame_index.items()
    )
