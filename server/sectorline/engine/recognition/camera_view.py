"""Where the camera stands, from the direction of the throw in the picture."""

from sectorline.engine.enums import CameraView

REAR_YAW_DEG = 180.0
SIDE_AZIMUTH_DEG = 90.0
VIEW_TOLERANCE_DEG = 25.0
"""Within it, a length across the line of sight is foreshortened by less than 10%."""
MIN_HEAD_ON_AZIMUTH_DEG = 165.0


def classify_camera_view(throw_yaw_deg: float) -> CameraView | None:
    """Return None for a camera that the athlete throws at, which no check is defined for."""
    azimuth_deg = abs(throw_yaw_deg % 360 - REAR_YAW_DEG)
    if azimuth_deg <= VIEW_TOLERANCE_DEG:
        return CameraView.REAR
    if abs(azimuth_deg - SIDE_AZIMUTH_DEG) <= VIEW_TOLERANCE_DEG:
        return CameraView.SIDE
    return CameraView.OBLIQUE if azimuth_deg < MIN_HEAD_ON_AZIMUTH_DEG else None
