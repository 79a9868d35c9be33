"""Follows one person through the search frames."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np

from sectorline.engine.pose.detector import PersonDetector
from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.landmarker import Landmarker
from sectorline.engine.pose.netting import NettingFilter
from sectorline.engine.pose.pose import Pose
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.search_frames import SearchFrame

MIN_TRACKING_CONFIDENCE = 0.25
MAX_SETTLED_DISTANCE = 0.07
MAX_SETTLED_SIDE_RATIO = 1.15
MAX_STEP_DISTANCE = 0.3
MAX_STEP_SIDE_RATIO = 1.5
MAX_MISSED_FRAME_COUNT = 8
SIDE_SMOOTHING = 0.5
VELOCITY_SMOOTHING = 0.5
DETECTION_TILE_SIDE_RATIO = 1.5


@dataclass(frozen=True)
class Tracker:
    detector: PersonDetector
    landmarker: Landmarker
    netting_filter: NettingFilter

    def follow_person(
        self, search_frames: Sequence[SearchFrame], first_pose: Pose
    ) -> dict[int, Pose]:
        """Track from first_pose, in search_frames[0], and return the poses by frame index.

        search_frames may run backwards in time.
        """
        previous, region = search_frames[0], first_pose.region
        poses = {previous.frame.index: first_pose}
        step_px = np.zeros(2)
        missed_frame_count = 0
        for current in search_frames[1:]:
            camera_shift_px = current.camera_offset_px - previous.camera_offset_px
            previous, region = current, region.translate_by(step_px - camera_shift_px)
            pose = self._find_pose_near(current.frame, region)
            if pose is None:
                missed_frame_count += 1
                if missed_frame_count > MAX_MISSED_FRAME_COUNT:
                    break
                continue
            missed_frame_count = 0
            poses[current.frame.index] = pose
            step_px += VELOCITY_SMOOTHING * (pose.region.centre_px - region.centre_px)
            side_px = region.side_px + SIDE_SMOOTHING * (pose.region.side_px - region.side_px)
            region = replace(pose.region, side_px=side_px)
        return poses

    def estimate_settled_pose(self, frame: Frame, region: Region) -> Pose:
        """Estimate again from the pose's own region if region framed it badly."""
        pose = self.landmarker.estimate_pose(frame, region, self.netting_filter)
        if _is_near(pose.region, region, MAX_SETTLED_DISTANCE, MAX_SETTLED_SIDE_RATIO):
            return pose
        second_pose = self.landmarker.estimate_pose(frame, pose.region, self.netting_filter)
        return max(pose, second_pose, key=lambda candidate: candidate.limb_confidence)

    def _find_pose_near(self, frame: Frame, expected: Region) -> Pose | None:
        pose = self.estimate_settled_pose(frame, expected)
        if _continues_track(pose, expected):
            return pose
        tile = Region(expected.centre_px, DETECTION_TILE_SIDE_RATIO * expected.side_px)
        regions = self.detector.detect_people(frame, tile)
        if not regions:
            return None
        pose = self.estimate_settled_pose(frame, min(regions, key=expected.compute_distance))
        return pose if _continues_track(pose, expected) else None


def _continues_track(pose: Pose, expected: Region) -> bool:
    return pose.limb_confidence >= MIN_TRACKING_CONFIDENCE and _is_near(
        pose.region, expected, MAX_STEP_DISTANCE, MAX_STEP_SIDE_RATIO
    )


def _is_near(first: Region, second: Region, max_distance: float, max_side_ratio: float) -> bool:
    return (
        first.compute_distance(second) <= max_distance
        and 1 / max_side_ratio <= first.side_px / second.side_px <= max_side_ratio
    )
