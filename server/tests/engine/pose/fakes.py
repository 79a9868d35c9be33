"""Models that see a scripted scene."""

from sectorline.engine.pose.detector import Detection
from sectorline.engine.pose.models import PoseModels
from tests.engine.pose.factories import create_pose

MAX_VISIBLE_MISMATCH = 2.5


class FakeModel:
    """Like the real landmark model, it returns the pose that best fits the region."""

    def __init__(self, list_poses):
        self._list_poses = list_poses

    def estimate_pose(self, frame, region, netting_filter):
        poses_by_mismatch = {
            pose.region.compute_mismatch(region): pose for pose in self._list_poses(frame.index)
        }
        poses_by_mismatch[MAX_VISIBLE_MISMATCH] = create_pose(region.centre_px[0], confidence=0.05)
        return poses_by_mismatch[min(poses_by_mismatch)]

    def detect_people(self, frame, tiles):
        return [Detection(pose.region, score=0.9) for pose in self._list_poses(frame.index)]


def create_fake_models(list_poses):
    """list_poses returns the people in the frame with a given index."""
    model = FakeModel(list_poses)
    return PoseModels(detector=model, lite=model, full=model)
