import zlib

import av
import numpy as np
import pytest

from dev.demo import SAMPLE_DIRECTORY
from evaluation.synthetic.camera import CameraSetup
from evaluation.synthetic.video import encode_video
from sectorline.engine.pose.cropping import crop_rgb
from sectorline.engine.pose.decoding import (
    ClipFormat,
    decode_pictures,
    read_clip_format,
    read_frames,
)
from sectorline.engine.pose.region import Region
from tests.engine.pose.factories import write_numbered_clip


def test_clip_format_is_read(tmp_path):
    clip_path = write_numbered_clip(tmp_path / "clip.mp4", frame_rate=50)

    assert read_clip_format(clip_path) == ClipFormat(160, 16, 50, 160)


@pytest.mark.parametrize("frame_rate", [29.97, 60])
def test_exact_frames_are_read_across_short_and_long_gaps(tmp_path, frame_rate):
    clip_path = write_numbered_clip(tmp_path / "clip.mp4", frame_rate)

    frames = read_frames(clip_path, [0, 1, 7, 100, 101, 159])

    assert [frame.luma[8].argmax() for frame in frames] == [0, 1, 7, 100, 101, 159]


@pytest.mark.parametrize("frame_step", [3, 7, 51])
def test_frames_are_identical_whichever_others_are_skipped(frame_step):
    clip_path = SAMPLE_DIRECTORY / "discus.mp4"
    checksums = [zlib.crc32(frame.luma.copy()) for frame in read_frames(clip_path, range(110))]

    frames = read_frames(clip_path, range(0, 110, frame_step))

    assert [zlib.crc32(frame.luma.copy()) for frame in frames] == checksums[::frame_step]


def test_frames_that_are_neither_required_nor_referenced_are_not_decoded():
    with av.open(SAMPLE_DIRECTORY / "discus.mp4") as container:
        pictures = list(decode_pictures(container, frame_rate=30, required_indices={0}))

        assert 0 < len(pictures) < container.streams.video[0].frames


def test_reading_stops_at_the_end_of_the_clip(tmp_path):
    clip_path = write_numbered_clip(tmp_path / "clip.mp4", frame_rate=30)

    assert [frame.index for frame in read_frames(clip_path, [159, 160, 161])] == [159]


def test_unreadable_clip_is_named_in_the_error(tmp_path):
    with pytest.raises(ValueError, match=r"clip_path=.*absent\.mp4"):
        read_clip_format(tmp_path / "absent.mp4")


def test_crop_of_a_decoded_frame_has_the_encoded_colour(tmp_path):
    images = np.full((2, 64, 64, 3), (200, 120, 40), np.uint8)
    encode_video(images, CameraSetup(width_px=64, height_px=64), tmp_path / "clip.mp4")

    [frame] = read_frames(tmp_path / "clip.mp4", [0])

    crop = crop_rgb(frame, Region(np.array([32.0, 32.0]), 32), 16)
    assert crop[8, 8].tolist() == pytest.approx([200, 120, 40], abs=3)
