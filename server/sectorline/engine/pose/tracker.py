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
MAX_CLEAR_MISMATCH_BY_ATTEMPT = (1.0, 1.5, 2.0)
MISMATCH_PENALTY = 0.05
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
        smoothed_confidence = first_pose.limb_confidence
        step_px = np.zeros(2)
        missed_frame_count = 0
        for current in search_frames[1:]:
            camera_shift_px = current.camera_offset_px - previous.camera_offset_px
            previous, region = current, region.translate_by(step_px - camera_shift_px)
            clear_confidence = min(
                MIN_CLEAR_CONFIDENCE, MIN_CLEAR_CONFIDENCE_RATIO * smoothed_confidence
            )
            pose = self._find_pose_near(current.frame, region, clear_confidence)
            if pose is None:
                missed_frame_count += 1
                if missed_frame_count > MAX_MISSED_FRAME_COUNT:
                    return
                continue
            yield current.frame.index, pose

            missed_frame_count = 0
            # A doubtful pose moves the region less, so that one error does not end the track.
            gain = min(1.0, pose.limb_confidence / clear_confidence) ** 2
            step_px += gain * VELOCITY_SMOOTHING * (pose.region.centre_px - region.centre_px)
            side_px = region.move_towards(pose.region, gain * SIDE_SMOOTHING).side_px
            region = replace(region.move_towards(pose.region, gain), side_px=side_px)
            smoothed_confidence += CONFIDENCE_SMOOTHING * (
                pose.limb_confidence - smoothed_confidence
            )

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
        """Stop at the first clear estimate. A jump is more credible on a later attempt."""
        if not frame.contains_point(expected.centre_px):
            return None
        plausible_poses = []
        estimates = self._generate_estimates(frame, expected)
        for max_mismatch, pose in zip(MAX_CLEAR_MISMATCH_BY_ATTEMPT, estimates, strict=False):
            if not _is_plausible(pose, frame, expected):
                continue
            plausible_poses.append(pose)
            is_continuous = pose.region.compute_mismatch(expected) <= max_mismatch
            if is_continuous and pose.limb_confidence >= clear_confidence:
                break
        return max(plausible_poses, key=lambda pose: _score_pose(pose, expected), default=None)

    def _generate_estimates(self, frame: Frame, expected: Region) -> Iterator[Pose]:
        """Yield the cheapest estimate first."""
        yield self.estimate_lite_pose(frame, expected)
        yield self.estimate_full_pose(frame, expected)
        tile = Region(expected.centre_px, DETECTION_TILE_SIDE_RATIO * expected.side_px)
        if detections := self.models.detector.detect_people(frame, [tile]):
            regions = [detection.region for detection in detections]
            yield self.estimate_full_pose(frame, min(regions, key=expected.compute_mismatch))


def _is_plausible(pose: Pose, frame: Frame, expected: Region) -> bool:
    # After a person leaves, the model sees a thin figure along the edge of the frame.
    margin_px = MIN_EDGE_MARGIN_PER_REGION_SIDE * pose.region.side_px
    return (
        pose.limb_confidence >= MIN_TRACKING_CONFIDENCE
        and pose.region.compute_mismatch(expected) <= MAX_STEP_MISMATCH
        and frame.contains_point(pose.region.centre_px, margin_px)
    )


def _score_pose(pose: Pose, expected: Region) -> float:
    return pose.limb_confidence - MISMATCH_PENALTY * pose.region.compute_mismatch(expected) ** 2
