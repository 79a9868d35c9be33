"""Projects a motion straight to landmarks, with no video and no pose model."""

import numpy as np

from evaluation.synthetic.camera import Camera, CameraSetup, create_cameras
from evaluation.synthetic.motion import BodyMotion, compute_hip_centres
from sectorline.engine.pose.sequence import FloatArray, PoseSequence

HEATMAP_CONFIDENCE = 0.85


def project_poses(
    motion: BodyMotion, setup: CameraSetup, noise_m: float = 0.0, seed: int = 0
) -> PoseSequence:
    """Return the output of a pose model whose error on each axis has standard deviation noise_m."""
    frames = motion.sample_frames(setup.frame_rate)
    cameras = create_cameras(frames, setup)
    landmarks_m = np.random.default_rng(seed).normal(frames.landmarks_m, noise_m)
    camera_points_m = np.stack(
        [camera.transform_points(pose) for camera, pose in zip(cameras, landmarks_m, strict=True)]
    )
    return PoseSequence(
        frame_width_px=setup.width_px,
        frame_height_px=setup.height_px,
        frame_rate=setup.frame_rate,
        duration_sec=len(cameras) / setup.frame_rate,
        times_sec=frames.times_sec,
        xy_px=cameras[0].project_points(camera_points_m),
        world_xyz_m=camera_points_m - compute_hip_centres(camera_points_m)[:, np.newaxis],
        confidence=np.full(landmarks_m.shape[:2], HEATMAP_CONFIDENCE),
        camera_offset_px=_compute_pan_offsets_px(cameras),
    )


def _compute_pan_offsets_px(cameras: list[Camera]) -> FloatArray:
    forward_x, _, forward_z = np.array([camera.rotation[2] for camera in cameras]).T
    pan_rad = np.unwrap(np.arctan2(forward_z, forward_x))
    return np.outer(pan_rad - pan_rad[0], [cameras[0].focal_length_px, 0.0])
