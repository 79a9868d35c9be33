"""Turns a clip into the thrower's poses."""

from concurrent.futures import ThreadPoolExecutor
from itertools import pairwise
from pathlib import Path

import cv2
import numpy as np

from sectorline.engine.pose.camera_motion import create_thumbnail, estimate_camera_shift_px
from sectorline.engine.pose.detector import PersonDetector
from sectorline.engine.pose.frames import read_clip_format, read_frames
from sectorline.engine.pose.fusion import fuse_poses
from sectorline.engine.pose.landmarker import Landmarker
from sectorline.engine.pose.repeats import is_repeated_frame
from sectorline.engine.pose.search import ThrowerSearch
from sectorline.engine.pose.search_frames import read_search_frames
from sectorline.engine.pose.sequence import LANDMARK_COUNT, PoseSequence

MAX_DEFAULT_THREAD_COUNT = 4


class PoseExtractor:
    def __init__(self, model_directory: Path, thread_count: int | None = None) -> None:
        self._executor = ThreadPoolExecutor(
            thread_count or min(cv2.getNumberOfCPUs(), MAX_DEFAULT_THREAD_COUNT)
        )
        self._search = ThrowerSearch(
            PersonDetector(model_directory), Landmarker(model_directory, "lite"), self._executor
        )
        self._landmarker = Landmarker(model_directory, "full")

    def extract_poses(self, clip_path: Path) -> PoseSequence:
        clip = read_clip_format(clip_path)
        track = self._search.find_thrower(read_search_frames(clip_path, clip))
        poses, thumbnails = [], []
        if track is not None:
            previous = None
            step = max(1, round(clip.frame_rate / 30))
            indices = range(track.frame_indices[0], track.frame_indices[-1] + 1, step)
            for frame in read_frames(clip_path, indices):
                region = track.interpolate_region(frame.index)
                if previous is not None and is_repeated_frame(previous, frame, region):
                    continue
                previous = frame
                futures = [
                    self._executor.submit(
                        self._landmarker.estimate_pose, frame, region, track.netting_filter, flag
                    )
                    for flag in (False, True)
                ]
                thumbnails.append(create_thumbnail(frame))
                poses.append(fuse_poses(*(future.result() for future in futures)))
        shifts_px = [
            estimate_camera_shift_px(*pair, pose.region)
            for pair, pose in zip(pairwise(thumbnails), poses, strict=False)
        ]
        return PoseSequence(
            clip.width_px,
            clip.height_px,
            clip.frame_rate,
            clip.frame_count / clip.frame_rate,
            np.array([thumbnail.time_sec for thumbnail in thumbnails]),
            np.reshape([pose.xy_px for pose in poses], (-1, LANDMARK_COUNT, 2)),
            np.reshape([pose.world_xyz_m for pose in poses], (-1, LANDMARK_COUNT, 3)),
            np.reshape([pose.confidence for pose in poses], (-1, LANDMARK_COUNT)),
            np.cumsum([np.zeros(2), *shifts_px], axis=0)[: len(poses)],
        )
