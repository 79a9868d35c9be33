import numpy as np
import pytest

from evaluation.synthetic.camera import AZIMUTH_DEG_BY_VIEW, CameraSetup
from evaluation.synthetic.motion import Technique, compute_hip_centres
from evaluation.synthetic.projection import project_poses
from evaluation.synthetic.throws import create_throw
from sectorline.engine.enums import Handedness
from sectorline.engine.pose.sequence import Landmark


@pytest.mark.parametrize("technique", Technique)
@pytest.mark.parametrize("azimuth_deg", AZIMUTH_DEG_BY_VIEW.values())
def test_athlete_stays_in_the_frame(technique, azimuth_deg):
    poses = project_poses(create_throw(technique), CameraSetup(azimuth_deg))

    assert (poses.xy_px > 0).all()
    assert (poses.xy_px < [poses.frame_width_px, poses.frame_height_px]).all()


@pytest.mark.parametrize(
    ("handedness", "expected_sign"), [(Handedness.RIGHT, 1), (Handedness.LEFT, -1)]
)
def test_side_camera_is_on_the_throwing_arm_side(handedness, expected_sign):
    poses = project_poses(create_throw(Technique.DISCUS, handedness=handedness), CameraSetup())

    hip_x_px = compute_hip_centres(poses.xy_px)[:, 0]

    assert np.sign(hip_x_px[-1] - hip_x_px[0]) == expected_sign


def test_pan_offset_keeps_a_planted_foot_still():
    motion = create_throw(Technique.JAVELIN)
    poses = project_poses(motion, CameraSetup())
    is_planted = abs(poses.times_sec - motion.key_moments_sec["release"] - 0.05) < 0.1

    assert np.ptp(poses.xy_px[is_planted, Landmark.LEFT_TOE, 0]) > 50
    assert np.ptp(poses.stabilised_xy_px[is_planted, Landmark.LEFT_TOE, 0]) < 1


def test_noise_depends_only_on_the_seed():
    motion = create_throw(Technique.DISCUS)

    first, repeat, other = (
        project_poses(motion, CameraSetup(), noise_m=0.02, seed=seed).xy_px for seed in (1, 1, 2)
    )

    assert np.array_equal(first, repeat)
    assert not np.array_equal(first, other)
