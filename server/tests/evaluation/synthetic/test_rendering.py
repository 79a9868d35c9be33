import numpy as np
import pytest

from evaluation.synthetic.camera import Camera, CameraSetup, create_cameras
from evaluation.synthetic.motion import Technique
from evaluation.synthetic.projection import project_poses
from evaluation.synthetic.rendering.background import render_background
from evaluation.synthetic.rendering.capsules import create_sphere, draw_capsules
from evaluation.synthetic.throws import create_throw
from evaluation.synthetic.video import render_frame, write_video
from sectorline.media.probe import probe_video


def test_nearer_capsule_hides_one_that_is_drawn_later():
    camera = Camera((0, 0, 5), (0, 0, 0), focal_length_px=100, width_px=64, height_px=64)
    near_red = create_sphere(np.array([0.0, 0.0, 1.0]), 0.3, (200, 0, 0))
    far_blue = create_sphere(np.zeros(3), 0.5, (0, 0, 200))
    image = np.zeros((64, 64, 3), dtype=np.uint8)

    draw_capsules(image, camera, [near_red, far_blue])

    assert (image[32, 32] > 0).tolist() == [True, False, False]


@pytest.mark.parametrize("technique", Technique)
def test_athlete_is_drawn_on_the_projected_landmarks(technique):
    motion, setup = create_throw(technique), CameraSetup(width_px=640, height_px=360)
    frame_index = round(motion.key_moments_sec["release"] * setup.frame_rate)
    camera = create_cameras(motion.sample_frames(setup.frame_rate), setup)[frame_index]
    x_px, y_px = project_poses(motion, setup).xy_px[frame_index].astype(int).T

    image = render_frame(motion, camera, frame_index / setup.frame_rate)

    is_foreground = (image != render_background(camera, technique.event)).any(axis=-1)
    assert is_foreground[y_px, x_px].all()


def test_video_has_the_size_and_duration_of_its_inputs(tmp_path):
    motion, video_path = create_throw(Technique.DISCUS, duration_sec=5), tmp_path / "throw.mp4"

    write_video(motion, CameraSetup(width_px=160, height_px=90, frame_rate=2), video_path)

    video = probe_video(video_path)
    assert (video.width_px, video.height_px, video.duration_sec) == (160, 90, 5)
