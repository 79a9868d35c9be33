"""Where the camera stands, from the direction of the throw in the picture."""

from sectorline.engine.enums import CameraView, ThrowEvent

REAR_YAW_DEG = 180.0
SIDE_AZIMUTH_DEG = 90.0
VIEW_TOLERANCE_DEG = 25.0
"""Within it, a length across the line of sight is foreshortened by less than 10%."""
MIN_HEAD_ON_AZIMUTH_DEG = 165.0
MAX_REAR_TRAVEL_LEGS = 0.7
"""Crossing a circle takes about 1.6 leg lengths, of which this shows at VIEW_TOLERANCE_DEG."""


def classify_camera_view(
    event: ThrowEvent, throw_yaw_deg: float, travel_legs: float
) -> CameraView | None:
    """Return None for a camera that the athlete throws at, which no check is defined for."""
    azimuth_deg = abs(throw_yaw_deg % 360 - REAR_YAW_DEG)
    if azimuth_deg <= VIEW_TOLERANCE_DEG:
        # A run-up has no usual length, and hammer throwers drift sideways as they turn.
        has_known_path = event in (ThrowEvent.DISCUS, ThrowEvent.SHOT)
        crosses_picture = has_known_path and travel_legs > MAX_REAR_TRAVEL_LEGS
        return CameraView.OBLIQUE if crosses_picture else CameraView.REAR
    if abs(azimuth_deg - SIDE_AZIMUTH_DEG) <= VIEW_TOLERANCE_DEG:
        return CameraView.SIDE
    return CameraView.OBLIQUE if azimuth_deg < MIN_HEAD_ON_AZIMUTH_DEG else None
