import numpy as np
import pytest

from evaluation.contact_sheet import get_joint_positions
from evaluation.synthetic.motion import Technique
from sectorline.engine.enums import Handedness, Joint
from sectorline.engine.motion.cleaning import clean_poses
from sectorline.engine.motion.pose_track import build_pose_track
from sectorline.engine.pose.sequence import Landmark
from tests.support.poses import hide_landmarks, project_throw


@pytest.mark.parametrize("handedness", Handedness)
def test_joint_is_the_athletes_own_and_lies_where_the_clip_shows_it(handedness):
    poses, _ = project_throw(Technique.DISCUS, noise_m=0, handedness=handedness)
    frame_size_px = (poses.frame_width_px, poses.frame_height_px)

    track = build_pose_track(clean_poses(poses, handedness), poses, handedness)

    position = get_joint_positions(track, poses.times_sec[50])[Joint.LEFT_WRIST]
    expected_position = poses.xy_px[50, Landmark.LEFT_WRIST] / frame_size_px
    np.testing.assert_allclose(position, expected_position, atol=0.002)


def test_unseen_joint_has_no_coordinates():
    poses = hide_landmarks(project_throw(Technique.DISCUS)[0], [Landmark.LEFT_KNEE], 0.5, 1.5)

    track = build_pose_track(clean_poses(poses, Handedness.RIGHT), poses, Handedness.RIGHT)

    assert set(get_joint_positions(track, 1.0)) == set(Joint) - {Joint.LEFT_KNEE}
