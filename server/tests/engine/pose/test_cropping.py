import cv2
import numpy as np
import pytest
from numpy.testing import assert_allclose
from scipy.ndimage import center_of_mass

from sectorline.engine.pose.cropping import crop_rgb
from sectorline.engine.pose.frames import shrink_frame
from sectorline.engine.pose.region import Region
from tests.engine.pose.factories import create_frame, create_texture


@pytest.mark.parametrize("side_px", [150, 1100])
@pytest.mark.parametrize("angle_rad", [0, -0.9])
@pytest.mark.parametrize("max_pixel_count", [1280 * 720, 960 * 540])
def test_point_in_a_crop_maps_back_to_its_clip_position(side_px, angle_rad, max_pixel_count):
    image = cv2.circle(np.zeros((720, 1280, 3), np.uint8), (330, 280), 15, (255,) * 3, cv2.FILLED)
    region = Region(np.array([301.0, 303.0]), side_px, angle_rad)

    crop = crop_rgb(shrink_frame(create_frame(image), max_pixel_count), region, 256)

    crop_point = (np.array(center_of_mass(crop[..., 0]))[::-1] + 0.5) / 256
    assert_allclose(region.map_to_frame(crop_point), [330.5, 280.5], atol=0.3)


@pytest.mark.parametrize("centre_x_px", [-500.0, 2000.0])
def test_region_outside_the_frame_is_black(centre_x_px):
    region = Region(np.array([centre_x_px, 100.0]), 200)

    assert not crop_rgb(create_frame(create_texture()), region, 256).any()
