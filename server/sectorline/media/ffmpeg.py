"""Runs the FFmpeg programs on local MP4 and QuickTime files, under a timeout."""

import subprocess
from collections.abc import Sequence
from pathlib import Path
from typing import Literal

MAX_ERROR_NOTE_BYTES = 2000


def build_input_arguments(video_path: Path) -> list[str]:
    """Fix demuxer and protocol, so that a playlist named .mp4 cannot open other files or URLs."""
    return ["-protocol_whitelist", "file", "-f", "mov", "-i", f"file:{video_path}"]


def run_program(
    program: Literal["ffmpeg", "ffprobe"], arguments: Sequence[str], timeout_sec: float
) -> bytes:
    """Return standard output. Raise CalledProcessError or TimeoutExpired on failure."""
    try:
        return subprocess.run(
            [program, "-loglevel", "error", *arguments],
            stdin=subprocess.DEVNULL,
            capture_output=True,
            check=True,
            timeout=timeout_sec,
        ).stdout
    except subprocess.CalledProcessError as error:
        error.add_note(error.stderr[-MAX_ERROR_NOTE_BYTES:].decode(errors="replace"))
        raise
