"""A failure of FFmpeg that the upload did not cause is not reported as a damaged file."""

import signal
import subprocess
from unittest.mock import patch

import pytest

from sectorline.media.cut import cut_clip
from tests.media.videos import write_video


@pytest.fixture
def source_path(tmp_path):
    return write_video(tmp_path / "source.mp4")


def test_unwritable_output_raises_with_the_message_of_ffmpeg(source_path, tmp_path):
    with pytest.raises(subprocess.CalledProcessError, match="No such file or directory"):
        cut_clip(source_path, tmp_path / "missing" / "clip.mp4")


def test_killed_probe_raises(source_path, tmp_path):
    error = subprocess.CalledProcessError(-signal.SIGKILL, "ffprobe", stderr=b"")

    with patch("subprocess.run", side_effect=error), pytest.raises(subprocess.CalledProcessError):
        cut_clip(source_path, tmp_path / "clip.mp4")
