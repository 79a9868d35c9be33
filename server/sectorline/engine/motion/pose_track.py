"""The skeleton that the app draws over the clip: the same points that the checks measure."""

import numpy as np

from sectorline.engine.enums import Handedness, Joint
from sectorline.engine.motion.landmark_groups import EARS
from sectorline.engine.motion.motion import Motion
from sectorline.engine.pose.sequence import OPPOSITE_INDICES, Landmark, PoseSequence
from sectorline.engine.report import PoseFrame, PoseTrack

COORDINATE_DECIMALS = 4
TIME_DECIMALS = 3


def build_pose_track(motion: Motion, poses: PoseSequence, handedness: Handedness) -> PoseTrack:
    """Return motion at the times of poses, in the clip's own frame and the athlete's own sides."""
    fractions = motion.xy_px / (poses.frame_width_px, poses.frame_height_px) * (1, -1) + (0, 1)
    if handedness is Handedness.LEFT:
        fractions = fractions[:, OPPOSITE_INDICES] * (-1, 1) + (1, 0)
    coordinates = np.hstack([fractions[:, _get_landmarks(joint)].mean(axis=1) for joint in Joint])

    frames = []
    for time_sec in poses.times_sec:
        values = coordinates[motion.get_sample_index(time_sec)].round(COORDINATE_DECIMALS)
        if not np.isnan(values).all():
            frames.append(
                PoseFrame(
                    time_sec=round(time_sec, TIME_DECIMALS),
                    coordinates=[None if np.isnan(value) else value for value in values],
                )
            )
    return PoseTrack(joints=list(Joint), frames=frames)


def _get_landmarks(joint: Joint) -> list[Landmark]:
    return EARS if joint is Joint.HEAD else [Landmark[joint.name]]
