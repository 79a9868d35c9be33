"""Turns a clip into the thrower's poses: a sparse search, then a dense pass over the throw."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from itertools import chain
from pathlib import Path

import cv2

from sectorline.engine.pose.activity import measure_pixel_motion
from sectorline.engine.pose.assembly import build_pose_sequence
from sectorline.engine.pose.clip_reader import ClipReader
from sectorline.engine.pose.dense_pass import DensePass, list_covered_frames
from sectorline.engine.pose.models import load_pose_models
from sectorline.engine.pose.netting_selection import select_track_netting_filter
from sectorline.engine.pose.sampling import select_dense_frames
from sectorline.engine.pose.search import ThrowerSearch
from sectorline.engine.pose.search_frames import SearchFrame, read_search_frames
from sectorline.engine.pose.sequence import PoseSequence
from sectorline.engine.pose.track import Track
from sectorline.engine.recognition.locating import locate_throws
from sectorline.engine.recognition.sampling_plan import plan_sampling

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
        refined_track = self._refine_track(reader, search_frames, track) if track else Track({})
        return build_pose_sequence(reader.clip_format, search_frames, refined_track)

    def _refine_track(
        self, reader: ClipReader, search_frames: Sequence[SearchFrame], track: Track
    ) -> Track:
        """Return precise poses around each likely throw, and track's own elsewhere."""
        landmarker, executor = self._models.full, self._executor
        sparse_poses = build_pose_sequence(reader.clip_format, search_frames, track)
        pixel_motion = measure_pixel_motion(track, search_frames)
        throws_future = executor.submit(locate_throws, sparse_poses, pixel_motion)
        netting_filter = select_track_netting_filter(landmarker, executor, track, search_frames)

        ranges = chain.from_iterable(map(plan_sampling, throws_future.result()))
        dense_frames = select_dense_frames(ranges, track.frame_span, reader.clip_format.frame_rate)
        dense_pass = DensePass(landmarker, netting_filter, track, executor)
        poses = dense_pass.estimate_poses(reader, dense_frames)
        for index in track.poses_by_frame_index.keys() - list_covered_frames(dense_frames.indices):
            poses[index] = track.poses_by_frame_index[index]
        return Track(poses)
