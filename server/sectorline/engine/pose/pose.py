"""One person's landmarks in one frame."""

from dataclasses import dataclass

from sectorline.engine.pose.region import Region
from sectorline.engine.pose.sequence import FloatArray, Landmark

ARM_JOINTS = list(range(Landmark.LEFT_SHOULDER, Landmark.RIGHT_WRIST + 1))
LEG_JOINTS = list(range(Landmark.LEFT_HIP, Landmark.RIGHT_ANKLE + 1))
LIMB_JOINTS = ARM_JOINTS + LEG_JOINTS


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


PosePair = tuple[Pose, Pose]
"""The estimates from a crop and from its mirror image, in either order, or one of them twice."""
