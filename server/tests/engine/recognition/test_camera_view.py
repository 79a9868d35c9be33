import pytest

from sectorline.engine.enums import CameraView, ThrowEvent
from sectorline.engine.recognition.camera_view import classify_camera_view


@pytest.mark.parametrize(
    ("throw_yaw_deg", "expected_view"),
    [
        (70, CameraView.SIDE),
        (290, CameraView.SIDE),
        (160, CameraView.REAR),
        (135, CameraView.OBLIQUE),
        (320, CameraView.OBLIQUE),
        (355, None),
    ],
)
def test_view_follows_the_throwing_direction(throw_yaw_deg, expected_view):
    assert classify_camera_view(ThrowEvent.DISCUS, throw_yaw_deg, travel_legs=0) is expected_view


@pytest.mark.parametrize(
    ("event", "expected_view"),
    [(ThrowEvent.SHOT, CameraView.OBLIQUE), (ThrowEvent.JAVELIN, CameraView.REAR)],
)
def test_travel_across_the_picture_rules_out_a_rear_view_of_a_circle(event, expected_view):
    assert classify_camera_view(event, throw_yaw_deg=160, travel_legs=1.2) is expected_view
