"""Follows one person through the search frames.

The landmark model finds whoever fits its region best. With the region at the wrong angle, it joins
a crouched athlete's legs to the trunk of a bystander, so continuity of the region decides between
estimates as much as their confidence does.
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

import numpy as np

from sectorline.engine.pose.frames import Frame
from sectorline.engine.pose.models import PoseModels
from sectorline.engine.pose.netting import NettingFilter
from sectorline.engine.pose.pose import Pose
from sectorline.engine.pose.region import Region
from sectorline.engine.pose.search_frames import SearchFrame

MIN_TRACKING_CONFIDENCE = 0.25
MIN_CLEAR_CONFIDENCE = 0.45
MIN_CLEAR_CONFIDENCE_RATIO = 0.8
MAX_STEP_MISMATCH = 3.0
CONFIDENCE_PER_MISMATCH = 0.05
MAX_MISSED_FRAME_COUNT = 8
CONFIDENCE_SMOOTHING = 0.15
VELOCITY_SMOOTHING = 0.5
SIDE_SMOOTHING = 0.5
DETECTION_TILE_SIDE_RATIO = 1.5
MIN_EDGE_MARGIN_PER_REGION_SIDE = 0.06


@dataclass(frozen=True)
class Tracker:
    models: PoseModels
    netting_filter: NettingFilter

    def follow_person(
        self, search_frames: Sequence[SearchFrame], first_pose: Pose
    ) -> Iterator[tuple[int, Pose]]:
        """Yield frame indices and poses after first_pose, which is in search_frames[0].

        search_frames may run backwards in time.
        """
        previous, region = search_frames[0], first_pose.region
        usual_confidence = first_pose.limb_confidence
        step_px = np.zeros(2)
        missed_frame_count = 0
        for current in search_frames[1:]:
            camera_shift_px = current.camera_offset_px - previous.camera_offset_px
            previous, region = current, region.translate_by(step_px - camera_shift_px)
            clear_confidence = min(
                MIN_CLEAR_CONFIDENCE, MIN_CLEAR_CONFIDENCE_RATIO * usual_confidence
            )
            pose = self._find_pose_near(current.frame, region, clear_confidence)
            if pose is None:
                missed_frame_count += 1
                if missed_frame_count > MAX_MISSED_FRAME_COUNT:
                    return
                continue
            yield current.frame.index, pose

            missed_frame_count = 0
            gain = min(1.0, pose.limb_confidence / clear_confidence) ** 2
            step_px += gain * VELOCITY_SMOOTHING * (pose.region.centre_px - region.centre_px)
            side_px = region.side_px + gain * SIDE_SMOOTHING * (
                pose.region.side_px - region.side_px
            )
            region = replace(region.move_towards(pose.region, gain), side_px=side_px)
            usual_confidence += CONFIDENCE_SMOOTHING * (pose.limb_confidence - usual_confidence)

    def estimate_first_pose(self, frame: Frame, detected: Region) -> Pose:
        """Estimate twice, because the detector's region is only approximate."""
        return self.estimate_lite_pose(frame, self.estimate_full_pose(frame, detected).region)

    def estimate_lite_pose(self, frame: Frame, region: Region) -> Pose:
        return self.models.lite.estimate_pose(frame, region, self.netting_filter)

    def estimate_full_pose(self, frame: Frame, region: Region) -> Pose:
        return self.models.full.estimate_pose(frame, region, self.netting_filter)

    def _find_pose_near(
        self, frame: Frame, expected: Region, clear_confidence: float
    ) -> Pose | None:
        if not frame.contains_point(expected.centre_px):
            return None
        plausible_poses = []
        for attempt_index, pose in enumerate(self._generate_estimates(frame, expected)):
            mismatch = pose.region.compute_mismatch(expected)
            if pose.limb_confidence < MIN_TRACKING_CONFIDENCE or mismatch > MAX_STEP_MISMATCH:
                continue
            # After a person leaves, the model sees a thin figure along the edge of the frame.
            margin_px = MIN_EDGE_MARGIN_PER_REGION_SIDE * pose.region.side_px
            if not frame.contains_point(pose.region.centre_px, margin_px):
                continue
            plausible_poses.append(pose)
            if pose.limb_confidence >= clear_confidence and mismatch <= 1 + attempt_index / 2:
                break
        return max(
            plausible_poses,
            key=lambda pose: (
                pose.limb_confidence
                - CONFIDENCE_PER_MISMATCH * pose.region.compute_mismatch(expected) ** 2
            ),
            default=None,
        )

    def _generate_estimates(self, frame: Frame, expected: Region) -> Iterator[Pose]:
        """Yield the cheapest estimate first."""
        yield self.estimate_lite_pose(frame, expected)
        yield self.estimate_full_pose(frame, expected)
        tile = Region(expected.centre_px, DETECTION_TILE_SIDE_RATIO * expected.side_px)
        if detections := self.models.detector.detect_people(frame, [tile]):
            regions = [detection.region for detection in detections]
            yield self.estimate_full_pose(frame, min(regions, key=expected.compute_mismatch))
