"""Stick figures, tracks and frames for the parts of pose estimation that need no model."""

import cv2
import numpy as np

from evaluation.synthetic.camera import CameraSetup
from evaluation.synthetic.video import encode_video
from sectorline.engine.pose.camera_motion import NO_FLOW
from sectorline.engine.pose.frames import Frame, shrink_frame
from sectorline.engine.pose.pose import Pose
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.search_frames import THUMBNAIL_PIXEL_COUNT, SearchFrame
from sectorline.engine.pose.sequence import LANDMARK_COUNT, Landmark
from sectorline.engine.pose.track import Track

FRAME_RATE = 30
LEFT_JOINT_OFFSETS_PX = {
    Landmark.LEFT_SHOULDER: (15, -40),
    Landmark.LEFT_ELBOW: (18, -18),
    Landmark.LEFT_WRIST: (20, 2),
    Landmark.LEFT_HIP: (8, 0),
    Landmark.LEFT_KNEE: (10, 35),
    Landmark.LEFT_ANKLE: (12, 70),
}


def create_pose(hip_x_px=320, confidence=0.7, hand_lift_px=0, angle_deg=0, side_px=200):
    hip_px = np.array([hip_x_px, 180.0])
    xy_px = np.tile(hip_px, (LANDMARK_COUNT, 1))
    for left_joint, (offset_x, offset_y) in LEFT_JOINT_OFFSETS_PX.items():
        xy_px[left_joint] += (offset_x, offset_y)
        xy_px[left_joint + 1] += (-offset_x, offset_y)
    xy_px[Landmark.RIGHT_WRIST, 1] -= hand_lift_px
    return Pose(
        xy_px=xy_px,
        world_xyz_m=np.pad((xy_px - hip_px) / 80, ((0, 0), (0, 1))),
        confidence=np.full(LANDMARK_COUNT, confidence),
        region=Region(hip_px, side_px, np.radians(angle_deg)),
    )


def create_track(frame_indices, throw_indices=(), **pose_options):
    """The person stands still, but swings one hand overhead during throw_indices."""
    return Track(
        {
            index: create_pose(
                hand_lift_px=30 * (index % 4) if index in throw_indices else 0, **pose_options
            )
            for index in frame_indices
        }
    )


def create_texture(seed=0):
    noise = np.random.default_rng(seed).integers(0, 256, (36, 64, 3), np.uint8)
    return cv2.resize(noise, (640, 360), interpolation=cv2.INTER_CUBIC)


def create_frame(image, index=0):
    luma = cv2.convertScaleAbs(cv2.cvtColor(image, cv2.COLOR_RGB2GRAY), alpha=219 / 255, beta=16)
    return Frame(index, index / FRAME_RATE, luma, [np.full_like(luma[::2, ::2], 128)] * 2)


def create_thumbnail(image):
    return shrink_frame(create_frame(image), THUMBNAIL_PIXEL_COUNT)


def create_search_frames(frame_count, pan_px_per_frame=0):
    """Return blank frames in which every pixel counts as moving."""
    image = np.zeros((360, 640, 3), np.uint8)
    thumbnail = create_thumbnail(image)
    return [
        SearchFrame(
            create_frame(image, index),
            thumbnail,
            NO_FLOW,
            camera_offset_px=np.array([pan_px_per_frame * index, 0.0]),
            motion_mask=np.ones_like(thumbnail.luma),
        )
        for index in range(frame_count)
    ]


def write_numbered_clip(path, frame_rate):
    """Write 160 frames of 160 by 16 pixels, each with a white column at its own index."""
    images = np.zeros((160, 16, 160, 3), np.uint8)
    for index, image in enumerate(images):
        image[:, index] = 255
    encode_video(images, CameraSetup(width_px=160, height_px=16, frame_rate=frame_rate), path)
    return path
