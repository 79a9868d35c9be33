"""Assembles the thrower's poses into a PoseSequence."""

from collections.abc import Sequence

import numpy as np

from sectorline.engine.pose.camera_motion import estimate_camera_shift_px
from sectorline.engine.pose.decoding import ClipFormat
from sectorline.engine.pose.search_frames import SearchFrame
from sectorline.engine.pose.sequence import LANDMARK_COUNT, FloatArray, PoseSequence
from sectorline.engine.pose.track import Track


def build_pose_sequence(
    clip_format: ClipFormat, search_frames: Sequence[SearchFrame], track: Track
) -> PoseSequence:
    poses = track.poses
    return PoseSequence(
        frame_width_px=clip_format.width_px,
        frame_height_px=clip_format.height_px,
        frame_rate=clip_format.frame_rate,
        duration_sec=clip_format.frame_count / clip_format.frame_rate,
        times_sec=track.frame_indices / clip_format.frame_rate,
        xy_px=np.reshape([pose.xy_px for pose in poses], (-1, LANDMARK_COUNT, 2)),
        world_xyz_m=np.reshape([pose.world_xyz_m for pose in poses], (-1, LANDMARK_COUNT, 3)),
        confidence=np.reshape([pose.confidence for pose in poses], (-1, LANDMARK_COUNT)),
        camera_offset_px=_measure_camera_offsets_px(search_frames, track) if poses else None,
    )


def _measure_camera_offsets_px(search_frames: Sequence[SearchFrame], track: Track) -> FloatArray:
    """The search's own estimate could not tell a large athlete's travel from a pan."""
    search_indices = [search_frame.frame.index for search_frame in search_frames]
    shifts_px = [
        estimate_camera_shift_px(search_frame.flow, track.interpolate_region(index))
        for search_frame, index in zip(search_frames, search_indices, strict=True)
    ]
    offsets_px = np.cumsum(shifts_px, axis=0)
    return np.column_stack(
        [np.interp(track.frame_indices, search_indices, axis_px) for axis_px in offsets_px.T]
    )
