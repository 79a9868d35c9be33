"""Reads a video file's properties without decoding it."""

import json
import subprocess
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np

from sectorline.error_codes import ErrorCode
from sectorline.media.colour import ColourTags
from sectorline.media.errors import UnusableVideoError
from sectorline.media.ffmpeg import build_input_arguments, run_program

PROBE_TIMEOUT_SEC = 15
UNREADABLE_INPUT_EXIT_CODE = 1
PROBED_ENTRIES = (
    "stream=codec_name,width,height,duration,color_space,color_transfer,color_primaries"
    ":packet=pts_time"
)
# An MP4 file starts with an ftyp box; a QuickTime file may start with any of these.
FIRST_BOX_TYPES = (b"ftyp", b"moov", b"mdat", b"wide", b"free", b"skip")
TYPICAL_INTERVAL_TOLERANCE = 0.25


@dataclass(frozen=True)
class VideoProperties:
    width_px: int
    height_px: int
    duration_sec: float
    frame_rate: float
    colour_tags: ColourTags


def probe_video(video_path: Path) -> VideoProperties:
    """Describe the first video track. Raise UnusableVideoError if there is no readable one."""
    _check_container(video_path)
    description = _run_ffprobe(video_path)
    if not description["streams"] or "codec_name" not in description["streams"][0]:
        raise UnusableVideoError(
            ErrorCode.UNSUPPORTED_FORMAT, "the file has no video track with a known codec"
        )
    stream = description["streams"][0]
    frame_times_sec = {
        float(packet["pts_time"]) for packet in description["packets"] if "pts_time" in packet
    }
    if len(frame_times_sec) < 2 or "duration" not in stream:
        raise UnusableVideoError(
            ErrorCode.VIDEO_CORRUPT, f"the video track has frame_count={len(frame_times_sec)}"
        )
    return VideoProperties(
        width_px=stream["width"],
        height_px=stream["height"],
        duration_sec=float(stream["duration"]),
        frame_rate=_compute_frame_rate(frame_times_sec),
        colour_tags=ColourTags(
            matrix=stream.get("color_space"),
            transfer=stream.get("color_transfer"),
            primaries=stream.get("color_primaries"),
        ),
    )


def _check_container(video_path: Path) -> None:
    with video_path.open("rb") as video_file:
        first_box_type = video_file.read(8)[4:]
    if first_box_type not in FIRST_BOX_TYPES:
        raise UnusableVideoError(ErrorCode.UNSUPPORTED_FORMAT, "the container is not MP4 or MOV")


def _run_ffprobe(video_path: Path) -> Any:
    arguments = [
        *build_input_arguments(video_path),
        *("-select_streams", "V:0", "-show_entries", PROBED_ENTRIES, "-of", "json=compact=1"),
    ]
    try:
        return json.loads(run_program("ffprobe", arguments, PROBE_TIMEOUT_SEC))
    except subprocess.CalledProcessError as error:
        if error.returncode != UNREADABLE_INPUT_EXIT_CODE:
            raise
        raise UnusableVideoError(
            ErrorCode.VIDEO_CORRUPT, "the file is truncated or damaged: its index is unreadable"
        ) from error


def _compute_frame_rate(frame_times_sec: set[float]) -> float:
    """Return the rate of the typical frame interval.

    The header's average rate counts the gaps of a variable-rate file, so resampling to it would
    drop real frames.
    """
    intervals_sec = np.diff(sorted(frame_times_sec))
    median_interval_sec = np.quantile(intervals_sec, 0.5, method="lower")
    is_typical = np.isclose(intervals_sec, median_interval_sec, rtol=TYPICAL_INTERVAL_TOLERANCE)
    return round(1 / float(intervals_sec[is_typical].mean()), 3)
