"""One person's landmarks in one frame."""

from dataclasses import dataclass

from sectorline.engine.pose.region import Region
from sectorline.engine.pose.sequence import FloatArray, Landmark

ARM_JOINTS = list(range(Landmark.LEFT_SHOULDER, Landmark.RIGHT_WRIST + 1))
LEG_JOINTS = list(range(Landmark.LEFT_HIP, Landmark.RIGHT_ANKLE + 1))
LIMB_JOINTS = ARM_JOINTS + LEG_JOINTS
# After the nose and the three points of each eye, left and right alternate.
OPPOSITE_LANDMARKS = [0, 4, 5, 6, 1, 2, 3] + [
    index for left_index in range(7, 33, 2) for index in (left_index + 1, left_index)
]


@dataclass(frozen=True)
class Pose:
    """The arrays are one sample of those in PoseSequence."""

    xy_px: FloatArray
    world_xyz_m: FloatArray
    confidence: FloatArray
    region: Region
    """The region that frames this pose as the landmark model expects."""

    @property
    def limb_confidence(self) -> float:
        return float(self.confidence[LIMB_JOINTS].mean())
