import numpy as np
from numpy.testing import assert_allclose

from sectorline.engine.pose.camera_motion import estimate_camera_shift_px, measure_flow
from sectorline.engine.pose.region import Region
from tests.engine.pose.factories import create_texture, create_thumbnail


def estimate_shift_px(first_image, second_image, athlete=None):
    flow = measure_flow(create_thumbnail(first_image), create_thumbnail(second_image))
    return estimate_camera_shift_px(flow, athlete)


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
    athlete = Region(np.array([320.0, 180.0]), 600)
    moved = create_texture()
    moved[:, 140:500] = pan_image(moved, 8)[:, 140:500]

    assert_allclose(estimate_shift_px(create_texture(), moved, athlete), [0, 0], atol=0.2)


def test_featureless_frames_have_no_shift():
    blank = np.zeros((360, 640, 3), np.uint8)

    assert_allclose(estimate_shift_px(blank, blank), [0, 0])
