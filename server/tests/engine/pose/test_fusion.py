from dataclasses import replace

import numpy as np
from numpy.testing import assert_allclose

from sectorline.engine.pose.fusion import IS_UPPER_BODY, fuse_pose_pairs
from sectorline.engine.pose.sequence import OPPOSITE_INDICES
from tests.engine.pose.factories import create_pose


def swap_legs(pose):
    indices = np.where(IS_UPPER_BODY, np.arange(len(OPPOSITE_INDICES)), OPPOSITE_INDICES)
    return replace(pose, xy_px=pose.xy_px[indices], world_xyz_m=pose.world_xyz_m[indices])


def test_close_estimates_are_averaged():
    [fused] = fuse_pose_pairs([0], [(create_pose(hip_x_px=319), create_pose(hip_x_px=321))])

    assert_allclose(fused.xy_px, create_pose(hip_x_px=320).xy_px)


def test_more_confident_of_two_distant_estimates_is_kept():
    raised = create_pose(confidence=0.7, hand_lift_px=80)

    [fused] = fuse_pose_pairs([0], [(create_pose(confidence=0.45), raised)])

    assert_allclose(fused.xy_px, raised.xy_px, atol=1)


def test_neighbouring_frames_settle_a_disagreement_on_left_and_right():
    pose = create_pose(confidence=0.5)
    mislabelled = swap_legs(create_pose(confidence=0.8))

    _, fused, _ = fuse_pose_pairs([0, 1, 2], [(pose, pose), (mislabelled, pose), (pose, pose)])

    assert_allclose(fused.xy_px, pose.xy_px)
    assert_allclose(fused.world_xyz_m, pose.world_xyz_m)


def test_disagreement_with_no_neighbour_keeps_the_legs_apart():
    pose = create_pose()

    [fused] = fuse_pose_pairs([0], [(pose, swap_legs(pose))])

    assert_allclose(fused.xy_px, pose.xy_px)


def test_landmarks_with_zero_confidence_keep_their_position():
    unseen = create_pose(confidence=0.0)

    [fused] = fuse_pose_pairs([0], [(unseen, unseen)])

    assert_allclose(fused.xy_px, unseen.xy_px)
