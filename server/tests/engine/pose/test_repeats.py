import cv2
import numpy as np

from sectorline.engine.pose.region import Region
from sectorline.engine.pose.repeats import pair_with_originals
from tests.engine.pose.factories import create_frame, create_texture


def get_athlete_region(frame_index):
    return Region(np.array([320.0, 180.0]), 200)


def create_frames(images):
    return [create_frame(image, index) for index, image in enumerate(images)]


def list_original_indices(images):
    pairs = pair_with_originals(create_frames(images), get_athlete_region)
    return [original.index for _, original in pairs]


def compress_image(image, quality):
    _, jpeg = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, quality])
    return cv2.imdecode(jpeg, cv2.IMREAD_COLOR)


def test_repeats_are_recognised_despite_compression_noise():
    images = [
        compress_image(create_texture(seed), quality) for seed in (1, 2) for quality in (30, 50, 90)
    ]

    assert list_original_indices(images) == [0, 0, 0, 3, 3, 3]


def test_change_outside_the_athletes_region_is_ignored():
    captioned = create_texture()
    captioned[:40] = 255

    assert list_original_indices([create_texture(), captioned]) == [0, 0]


def test_small_movement_of_one_limb_is_not_a_repeat():
    images = [
        cv2.line(create_texture(), (320, 150), (370, wrist_y), (0, 0, 0), thickness=6)
        for wrist_y in (150, 147)
    ]

    assert list_original_indices(images) == [0, 1]


def test_still_athlete_is_sampled_more_than_twice_a_second():
    assert set(list_original_indices([create_texture()] * 30)) == {0, 12, 24}
