"""Chooses a clip's netting filter by trial."""

import math
from collections.abc import Sequence
from concurrent.futures import Executor
from statistics import fmean

from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.landmarker import Landmarker
from sectorline.engine.pose.netting import NettingFilter
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.search_frames import SearchFrame
from sectorline.engine.pose.track import Track

MIN_UNOBSTRUCTED_CONFIDENCE = 0.48
# Higher, because the track may itself have been estimated through a filter.
MIN_UNOBSTRUCTED_TRACK_CONFIDENCE = 0.58
MIN_CONFIDENCE_GAIN = 0.04
TRACK_SAMPLE_COUNT = 8


def select_track_netting_filter(
    landmarker: Landmarker, executor: Executor, track: Track, search_frames: Sequence[SearchFrame]
) -> NettingFilter:
    if track.limb_confidences.mean() >= MIN_UNOBSTRUCTED_TRACK_CONFIDENCE:
        return NettingFilter.NONE
    pairs = track.pair_with_frames(search_frames)
    samples = [
        (search_frame.frame, pose.region)
        for search_frame, pose in pairs[:: math.ceil(len(pairs) / TRACK_SAMPLE_COUNT)]
    ]
    return select_netting_filter(landmarker, executor, samples)


def select_netting_filter(
    landmarker: Landmarker, executor: Executor, samples: Sequence[tuple[Frame, Region]]
) -> NettingFilter:
    """Every filter also removes detail, so it must clearly raise the confidence on samples."""

    def measure_confidence(netting_filter: NettingFilter) -> float:
        futures = [
            executor.submit(landmarker.estimate_pose, frame, region, netting_filter)
            for frame, region in samples
        ]
        return fmean(future.result().limb_confidence for future in futures)

    unfiltered_confidence = measure_confidence(NettingFilter.NONE)
    if unfiltered_confidence >= MIN_UNOBSTRUCTED_CONFIDENCE:
        return NettingFilter.NONE
    scores = {
        NettingFilter.NONE: unfiltered_confidence + MIN_CONFIDENCE_GAIN,
        NettingFilter.BLUR: measure_confidence(NettingFilter.BLUR),
        NettingFilter.CLOSING: measure_confidence(NettingFilter.CLOSING),
    }
    return max(scores, key=lambda netting_filter: scores[netting_filter])
