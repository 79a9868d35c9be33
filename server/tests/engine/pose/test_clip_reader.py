import numpy as np
import pytest

from evaluation.synthetic.camera import CameraSetup
from evaluation.synthetic.video import encode_video
from sectorline.engine.pose.clip_reader import ClipReader
from tests.engine.pose.factories import write_numbered_clip

FRAME_BYTES = 160 * 16 * 3 // 2


@pytest.fixture
def clip_path(tmp_path):
    return write_numbered_clip(tmp_path / "clip.mp4", frame_rate=30)


def list_frame_numbers(frames):
    return [frame.luma[8].argmax() for frame in frames]


def test_scan_yields_every_nth_frame_and_the_last(clip_path):
    assert list_frame_numbers(ClipReader(clip_path).scan_frames(50)) == [0, 50, 100, 150, 159]


def test_clip_that_fits_the_cache_is_decoded_once(clip_path):
    reader = ClipReader(clip_path, max_cache_bytes=160 * FRAME_BYTES)
    list(reader.scan_frames(3))
    clip_path.unlink()

    assert list_frame_numbers(reader.read_frames([1, 80, 158])) == [1, 80, 158]


@pytest.mark.parametrize("cache_frame_count", [0, 80])
def test_frames_that_did_not_fit_the_cache_are_decoded_again(clip_path, cache_frame_count):
    reader = ClipReader(clip_path, max_cache_bytes=cache_frame_count * FRAME_BYTES)
    list(reader.scan_frames(3))

    assert list_frame_numbers(reader.read_frames([1, 80, 158])) == [1, 80, 158]


@pytest.mark.parametrize(("min_scale", "expected_scale"), [(0.7, 0.75), (0.8, 1.0)])
def test_reduced_frames_are_used_only_at_a_sufficient_scale(tmp_path, min_scale, expected_scale):
    encode_video(np.zeros((2, 720, 1280, 3), np.uint8), CameraSetup(), tmp_path / "hd.mp4")
    reader = ClipReader(tmp_path / "hd.mp4")
    list(reader.scan_frames(3))

    reader.require_scale(min_scale)

    assert [frame.scale for frame in reader.read_frames([1])] == [expected_scale]


def test_scanned_frames_leave_less_room_in_the_cache(clip_path):
    reader = ClipReader(clip_path, max_cache_bytes=80 * FRAME_BYTES)
    list(reader.scan_frames(5))
    clip_path.unlink()

    assert list_frame_numbers(reader.read_frames([101])) == [101]
    with pytest.raises(ValueError, match="not a readable video"):
        list(reader.read_frames([99]))
