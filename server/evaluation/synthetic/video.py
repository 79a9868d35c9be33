"""Renders a motion to an H.264 file."""

import subprocess
from collections.abc import Iterable
from pathlib import Path

import numpy as np

from evaluation.synthetic.camera import Camera, CameraSetup, create_cameras
from evaluation.synthetic.motion import BodyMotion
from evaluation.synthetic.rendering.athlete import create_athlete_capsules
from evaluation.synthetic.rendering.background import render_background
from evaluation.synthetic.rendering.capsules import Image, draw_capsules, draw_shadow
from evaluation.synthetic.rendering.implements import create_implement_capsules


def write_video(motion: BodyMotion, setup: CameraSetup, output_path: Path) -> None:
    frames = motion.sample_frames(setup.frame_rate)
    images = (
        render_frame(motion, camera, time_sec)
        for camera, time_sec in zip(create_cameras(frames, setup), frames.times_sec, strict=True)
    )
    encode_video(images, setup, output_path)


def render_frame(motion: BodyMotion, camera: Camera, time_sec: float) -> Image:
    capsules = create_athlete_capsules(motion.sample_at(np.array([time_sec])).landmarks_m[0])
    if "release" in motion.key_moments_sec:
        capsules += create_implement_capsules(motion, time_sec)
    image = render_background(camera, motion.technique.event).copy()
    draw_shadow(image, camera, capsules)
    draw_capsules(image, camera, capsules)
    return image


def encode_video(images: Iterable[Image], setup: CameraSetup, output_path: Path) -> None:
    command = [
        *("ffmpeg", "-v", "error", "-y", "-f", "rawvideo", "-pix_fmt", "rgb24"),
        *("-s", f"{setup.width_px}x{setup.height_px}", "-r", str(setup.frame_rate), "-i", "-"),
        *("-vf", "scale=out_color_matrix=bt709", "-pix_fmt", "yuv420p", "-colorspace", "bt709"),
        *("-color_primaries", "bt709", "-color_trc", "bt709"),
        *("-c:v", "libx264", "-preset", "veryfast", "-crf", "20", "-g", "30", "-threads", "1"),
        *("-movflags", "+faststart", str(output_path.absolute())),
    ]
    with subprocess.Popen(command, stdin=subprocess.PIPE) as process:
        assert process.stdin is not None
        process.stdin.writelines(image.tobytes() for image in images)
    if process.returncode:
        raise subprocess.CalledProcessError(process.returncode, command)
