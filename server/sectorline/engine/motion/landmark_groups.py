"""Landmarks that are used together. They are lists, so that they index an array's axis."""

from sectorline.engine.pose.sequence import Landmark

SHOULDERS = [Landmark.LEFT_SHOULDER, Landmark.RIGHT_SHOULDER]
HIPS = [Landmark.LEFT_HIP, Landmark.RIGHT_HIP]
ANKLES = [Landmark.LEFT_ANKLE, Landmark.RIGHT_ANKLE]
EARS = [Landmark.LEFT_EAR, Landmark.RIGHT_EAR]
ARMS = (
    [Landmark.LEFT_SHOULDER, Landmark.LEFT_ELBOW, Landmark.LEFT_WRIST],
    [Landmark.RIGHT_SHOULDER, Landmark.RIGHT_ELBOW, Landmark.RIGHT_WRIST],
)
LEGS = (
    [Landmark.LEFT_HIP, Landmark.LEFT_KNEE, Landmark.LEFT_ANKLE],
    [Landmark.RIGHT_HIP, Landmark.RIGHT_KNEE, Landmark.RIGHT_ANKLE],
)
LIMB_LANDMARKS = [landmark for limb in ARMS + LEGS for landmark in limb]
