"""Runs the pose model on a rendered motion. The video and the poses are cached."""

import hashlib
from pathlib import Path
from tempfile import TemporaryDirectory

from evaluation.real_clips.clip_cache import CACHE_DIRECTORY, Variant, get_clip_poses
from evaluation.synthetic.camera import CameraSetup, create_cameras
from evaluation.synthetic.motion import BodyMotion
from evaluation.synthetic.video import render_frame, write_video
from sectorline.engine.pose.sequence import PoseSequence

VIDEO_DIRECTORY = CACHE_DIRECTORY.with_name("synthetic")
FRAME_SIZE_PX = (854, 480)


def extract_rendered_poses(
    motion: BodyMotion, azimuth_deg: float, model_directory: Path
) -> PoseSequence:
    setup = CameraSetup(azimuth_deg, *FRAME_SIZE_PX)
    video_path = VIDEO_DIRECTORY / f"{_compute_video_digest(motion, setup)}.mp4"
    if not video_path.exists():
        VIDEO_DIRECTORY.mkdir(parents=True, exist_ok=True)
        with TemporaryDirectory(dir=VIDEO_DIRECTORY) as working_directory:
            partial_path = Path(working_directory) / video_path.name
            write_video(motion, setup, partial_path)
            partial_path.rename(video_path)
    return get_clip_poses(video_path, Variant.ORIGINAL, model_directory)


def _compute_video_digest(motion: BodyMotion, setup: CameraSetup) -> str:
    """The first frame stands for the renderer and the camera, so a change to either is detected."""
    camera = create_cameras(motion.sample_frames(setup.frame_rate), setup)[0]
    arrays = (
        motion.times_sec,
        motion.landmarks_m,
        motion.implement_axes,
        render_frame(motion, camera, 0.0),
    )
    return hashlib.sha256(b"".join(array.tobytes() for array in arrays)).hexdigest()[:24]
