"""Assembles the thrower's samples into a PoseSequence."""

from collections.abc import Iterable
from concurrent.futures import Executor
from dataclasses import dataclass

import numpy as np

from sectorline.engine.pose.camera_motion import estimate_camera_shift_px
from sectorline.engine.pose.decoding import ClipFormat
from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.pose import Pose
from sectorline.engine.pose.sequence import LANDMARK_COUNT, PoseSequence


@dataclass(frozen=True)
class Sample:
    thumbnail: Frame
    pose: Pose


def build_pose_sequence(
    clip_format: ClipFormat, samples: Iterable[Sample], executor: Executor
) -> PoseSequence:
    ordered_samples = sorted(samples, key=lambda sample: sample.thumbnail.index)
    thumbnails = [sample.thumbnail for sample in ordered_samples]
    poses = [sample.pose for sample in ordered_samples]
    camera_shifts_px = executor.map(
        estimate_camera_shift_px, thumbnails, thumbnails[1:], [pose.region for pose in poses]
    )
    return PoseSequence(
        frame_width_px=clip_format.width_px,
        frame_height_px=clip_format.height_px,
        frame_rate=clip_format.frame_rate,
        duration_sec=clip_format.frame_count / clip_format.frame_rate,
        times_sec=np.array([thumbnail.time_sec for thumbnail in thumbnails]),
        xy_px=np.reshape([pose.xy_px for pose in poses], (-1, LANDMARK_COUNT, 2)),
        world_xyz_m=np.reshape([pose.world_xyz_m for pose in poses], (-1, LANDMARK_COUNT, 3)),
        confidence=np.reshape([pose.confidence for pose in poses], (-1, LANDMARK_COUNT)),
        camera_offset_px=np.cumsum([np.zeros(2), *camera_shifts_px], axis=0)[: len(poses)],
    )
