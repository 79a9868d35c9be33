import subprocess

import pytest

from sectorline.media.ffmpeg import build_input_arguments, run_program
from tests.media.videos import write_video


def test_playlist_cannot_open_another_file(tmp_path):
    write_video(tmp_path / "other.mp4")
    playlist_path = tmp_path / "playlist.mp4"
    playlist_path.write_text("ffconcat version 1.0\nfile other.mp4\n")

    with pytest.raises(subprocess.CalledProcessError):
        run_program("ffprobe", build_input_arguments(playlist_path), timeout_sec=10)


def test_program_is_stopped_at_its_timeout():
    infinite_input_arguments = ["-re", "-f", "lavfi", "-i", "nullsrc", "-f", "null", "-"]

    with pytest.raises(subprocess.TimeoutExpired):
        run_program("ffmpeg", infinite_input_arguments, timeout_sec=0.2)
