"""Assembles the thrower's poses into a PoseSequence."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from sectorline.engine.pose.camera_motion import (
    can_measure_pan,
    estimate_camera_shift_px,
    select_background_flow,
)
from sectorline.engine.pose.decoding import ClipFormat
from sectorline.engine.pose.search_frames import SearchFrame
from sectorline.engine.pose.sequence import LANDMARK_COUNT, PoseSequence
from sectorline.engine.pose.track import Track


def build_pose_sequence(
    clip_format: ClipFormat, search_frames: Sequence[SearchFrame], track: Track
) -> PoseSequence:
    poses = track.poses
    sequence = PoseSequence(
        frame_width_px=clip_format.width_px,
        frame_height_px=clip_format.height_px,
        frame_rate=clip_format.frame_rate,
        duration_sec=clip_format.frame_count / clip_format.frame_rate,
        times_sec=track.frame_indices / clip_format.frame_rate,
        xy_px=np.reshape([pose.xy_px for pose in poses], (-1, LANDMARK_COUNT, 2)),
        world_xyz_m=np.reshape([pose.world_xyz_m for pose in poses], (-1, LANDMARK_COUNT, 3)),
        confidence=np.reshape([pose.confidence for pose in poses], (-1, LANDMARK_COUNT)),
    )
    return _add_camera_motion(sequence, search_frames, track) if poses else sequence


def _add_camera_motion(
    sequence: PoseSequence, search_frames: Sequence[SearchFrame], track: Track
) -> PoseSequence:
    """The search's own estimate could not tell a large athlete's travel from a pan."""
    search_indices = [search_frame.frame.index for search_frame in search_frames]
    flows = [
        select_background_flow(search_frame.flow, track.interpolate_region(index))
        for search_frame, index in zip(search_frames, search_indices, strict=True)
    ]
    offsets_px = np.cumsum([estimate_camera_shift_px(flow) for flow in flows], axis=0)
    return replace(
        sequence,
        camera_offset_px=np.column_stack(
            [np.interp(track.frame_indices, search_indices, axis_px) for axis_px in offsets_px.T]
        ),
        is_pan_known=can_measure_pan(flows),
    )
