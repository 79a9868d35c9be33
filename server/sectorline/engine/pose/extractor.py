"""Turns a clip into the thrower's poses: a sparse search, then a dense pass over the throw."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import cv2

from sectorline.engine.pose.activity import measure_pixel_motion
from sectorline.engine.pose.clip_reader import ClipReader
from sectorline.engine.pose.dense_pass import DensePass, list_covered_frames
from sectorline.engine.pose.landmarker import INPUT_SIDE_PX
from sectorline.engine.pose.models import load_pose_models
from sectorline.engine.pose.netting_selection import select_track_netting_filter
from sectorline.engine.pose.samples import Sample, build_pose_sequence
from sectorline.engine.pose.sampling import (
    estimate_release_likelihood,
    infer_repeat_length,
    select_dense_frames,
)
from sectorline.engine.pose.search import ThrowerSearch
from sectorline.engine.pose.search_frames import SearchFrame, read_search_frames
from sectorline.engine.pose.sequence import PoseSequence
from sectorline.engine.pose.track import Track

# Each thread holds its own interpreters, and decoding cannot feed more threads than this.
MAX_DEFAULT_THREAD_COUNT = 4


class PoseExtractor:
    """A clip's poses depend neither on earlier clips nor on thread_count."""

    def __init__(self, model_directory: Path, thread_count: int | None = None) -> None:
        """thread_count defaults to the cores that affinity and container limits allow."""
        # OpenCV's own pool busy-waits between calls, on the cores that inference needs.
        cv2.setNumThreads(1)
        self._models = load_pose_models(model_directory)
        self._executor = ThreadPoolExecutor(
            thread_count or min(cv2.getNumberOfCPUs(), MAX_DEFAULT_THREAD_COUNT)
        )

    def extract_poses(self, clip_path: Path) -> PoseSequence:
        """clip_path is upright and has a constant frame rate."""
        reader = ClipReader(clip_path)
        search_frames = read_search_frames(reader)
        track = ThrowerSearch(self._models, self._executor, search_frames).find_thrower()
        samples = []
        if track is not None:
            samples = self._sample_track(reader, search_frames, track)
        return build_pose_sequence(reader.clip_format, samples, self._executor)

    def _sample_track(
        self, reader: ClipReader, search_frames: Sequence[SearchFrame], track: Track
    ) -> list[Sample]:
        """Return precise samples around each likely release, and track's own elsewhere."""
        # A small athlete needs full-size frames to fill the model's input.
        reader.require_scale(INPUT_SIDE_PX / track.median_side_px)
        landmarker, executor = self._models.full, self._executor
        netting_filter = select_track_netting_filter(landmarker, executor, track, search_frames)
        dense_pass = DensePass(landmarker, netting_filter, track, executor)
        dense_indices, dense_samples = _run_dense_pass(dense_pass, reader, search_frames)

        covered_indices = set(list_covered_frames(dense_indices))
        return dense_samples + [
            Sample(search_frame.thumbnail, pose)
            for search_frame, pose in track.pair_with_frames(search_frames)
            if search_frame.frame.index not in covered_indices
        ]


def _run_dense_pass(
    dense_pass: DensePass, reader: ClipReader, search_frames: Sequence[SearchFrame]
) -> tuple[list[int], list[Sample]]:
    """Select frames as for real time, and again if they turn out to be a slowed replay."""
    track, frame_rate = dense_pass.track, reader.clip_format.frame_rate
    pixel_motion = measure_pixel_motion(track, search_frames)
    likelihood = estimate_release_likelihood(track, pixel_motion, frame_rate)
    dense_indices = select_dense_frames(track.frame_span, likelihood, frame_rate)
    samples = dense_pass.estimate_samples(reader, dense_indices)

    release_index = int(track.frame_span[likelihood.argmax()])
    distinct_indices = [sample.thumbnail.index for sample in samples]
    repeat_length = infer_repeat_length(release_index, dense_indices, distinct_indices)
    if repeat_length > 1:
        dense_indices = select_dense_frames(track.frame_span, likelihood, frame_rate, repeat_length)
        samples = dense_pass.estimate_samples(reader, dense_indices)
    return dense_indices, samples
