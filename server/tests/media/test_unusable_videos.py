import os
import tempfile

import pytest

from sectorline.error_codes import ErrorCode
from sectorline.limits import INPUT_LIMITS
from sectorline.media.cut import cut_clip
from sectorline.media.errors import UnusableVideoError
from sectorline.media.validation import TrimRange
from tests.media.videos import H264_ARGUMENTS, run_ffmpeg, write_video

MOVING_PICTURE = "testsrc2=size={size}:rate={rate}"


@pytest.fixture
def source_path(tmp_path):
    return tmp_path / "source.mp4"


def get_error_code(source_path, trim_range=None):
    with pytest.raises(UnusableVideoError) as raised:
        cut_clip(source_path, source_path.with_name("clip.mp4"), trim_range)
    return raised.value.error_code


def write_truncated_video(path, output=(*H264_ARGUMENTS, "-movflags", "+faststart")):
    write_video(path, duration_sec=8, picture=MOVING_PICTURE, output=output)
    os.truncate(path, path.stat().st_size // 2)


@pytest.mark.parametrize("content", ["", "Training notes\n", "ffconcat version 1.0\nfile a.mp4\n"])
def test_text_file_is_an_unsupported_format(source_path, content):
    source_path.write_text(content)

    assert get_error_code(source_path) == ErrorCode.UNSUPPORTED_FORMAT


def test_matroska_named_mp4_is_an_unsupported_format(source_path):
    write_video(source_path, output=(*H264_ARGUMENTS, "-f", "matroska"))

    assert get_error_code(source_path) == ErrorCode.UNSUPPORTED_FORMAT


def test_audio_only_file_is_an_unsupported_format(source_path):
    run_ffmpeg("-f", "lavfi", "-t", 3, "-i", "sine", source_path)

    assert get_error_code(source_path) == ErrorCode.UNSUPPORTED_FORMAT


def test_file_truncated_before_its_index_is_corrupt(source_path):
    write_truncated_video(source_path, output=H264_ARGUMENTS)

    assert get_error_code(source_path) == ErrorCode.VIDEO_CORRUPT


@pytest.mark.parametrize("trim_range", [None, TrimRange(5.5, 8)])
def test_file_truncated_after_its_index_is_corrupt(source_path, trim_range):
    write_truncated_video(source_path)

    assert get_error_code(source_path, trim_range) == ErrorCode.VIDEO_CORRUPT


def test_file_whose_frames_do_not_decode_is_corrupt(source_path):
    content = write_video(source_path).read_bytes()
    start, end = content.index(b"mdat") + 4, content.index(b"moov") - 4
    source_path.write_bytes(content[:start] + bytes(end - start) + content[end:])

    assert get_error_code(source_path) == ErrorCode.VIDEO_CORRUPT


@pytest.mark.parametrize("trim_range", [TrimRange(5, 8), TrimRange(1, 6), TrimRange(-1, 2)])
def test_trim_range_outside_the_video_is_refused(source_path, trim_range):
    write_video(source_path, duration_sec=3)

    assert get_error_code(source_path, trim_range) == ErrorCode.TRIM_OUT_OF_RANGE


def test_video_under_two_seconds_is_too_short(source_path):
    assert get_error_code(write_video(source_path, duration_sec=1)) == ErrorCode.VIDEO_TOO_SHORT


def test_video_over_twenty_seconds_is_too_long(source_path):
    assert get_error_code(write_video(source_path, duration_sec=21)) == ErrorCode.VIDEO_TOO_LONG


def test_file_over_the_size_limit_is_too_large(source_path):
    os.truncate(write_video(source_path), INPUT_LIMITS.max_video_size_bytes + 1)

    assert get_error_code(source_path) == ErrorCode.VIDEO_TOO_LARGE


def test_resolution_over_the_limit_is_refused(source_path):
    write_video(source_path, size="8208x16", rate=2)

    assert get_error_code(source_path) == ErrorCode.RESOLUTION_TOO_HIGH


def test_frame_rate_over_the_limit_is_refused(source_path):
    write_video(source_path, size="16x16", rate=1200)

    assert get_error_code(source_path) == ErrorCode.FRAME_RATE_TOO_HIGH


def test_failed_cut_leaves_no_temporary_file(source_path, tmp_path_factory, monkeypatch):
    temporary_directory = tmp_path_factory.mktemp("temporary")
    monkeypatch.setattr(tempfile, "tempdir", str(temporary_directory))
    write_truncated_video(source_path)

    get_error_code(source_path)

    assert list(temporary_directory.iterdir()) == []
