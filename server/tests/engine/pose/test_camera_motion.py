import numpy as np
from numpy.testing import assert_allclose

from sectorline.engine.pose.camera_motion import (
    can_measure_pan,
    estimate_camera_shift_px,
    measure_flow,
    select_background_flow,
)
from sectorline.engine.pose.region import Region
from tests.engine.pose.factories import create_texture, create_thumbnail

ATHLETE = Region(np.array([320.0, 180.0]), 600)


def measure_image_flow(first_image, second_image):
    return measure_flow(create_thumbnail(first_image), create_thumbnail(second_image))


def estimate_shift_px(first_image, second_image):
    return estimate_camera_shift_px(measure_image_flow(first_image, second_image))


def pan_image(image, right_px, down_px=0):
    return np.roll(image, (-down_px, -right_px), axis=(0, 1))


def test_pan_is_measured_in_clip_pixels():
    shift_px = estimate_shift_px(create_texture(), pan_image(create_texture(), 13, down_px=-5))

    assert_allclose(shift_px, [13, -5], atol=0.2)


def test_pan_is_measured_behind_a_large_static_overlay():
    panned = pan_image(create_texture(), 8)
    panned[170:] = create_texture()[170:]

    assert_allclose(estimate_shift_px(create_texture(), panned), [8, 0], atol=0.2)


def test_large_moving_athlete_is_not_a_pan():
    moved = create_texture()
    moved[:, 140:500] = pan_image(moved, 8)[:, 140:500]

    flow = select_background_flow(measure_image_flow(create_texture(), moved), ATHLETE)

    assert_allclose(estimate_camera_shift_px(flow), [0, 0], atol=0.2)


def test_pan_is_measurable_over_a_textured_background():
    flow = measure_image_flow(create_texture(), create_texture())

    assert can_measure_pan([select_background_flow(flow, ATHLETE)])


def test_pan_is_not_measurable_if_only_the_athlete_has_features():
    image = np.zeros((360, 640, 3), np.uint8)
    image[60:300, 220:420] = create_texture()[60:300, 220:420]

    assert not can_measure_pan([select_background_flow(measure_image_flow(image, image), ATHLETE)])


def test_featureless_frames_have_no_shift():
    blank = np.zeros((360, 640, 3), np.uint8)

    assert_allclose(estimate_shift_px(blank, blank), [0, 0])
