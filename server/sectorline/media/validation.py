"""Checks a video and its trim range against the input limits."""

from dataclasses import dataclass
from pathlib import Path

from sectorline.error_codes import ErrorCode
from sectorline.limits import INPUT_LIMITS
from sectorline.media.errors import UnusableVideoError
from sectorline.media.probe import VideoProperties

# Phones report the container's duration, and the audio track often outlasts the video track.
TRIM_END_TOLERANCE_SEC = 0.5
# A recording that is stopped at a limit ends a few frames either side of it.
DURATION_TOLERANCE_SEC = 0.15


@dataclass(frozen=True)
class TrimRange:
    start_sec: float
    end_sec: float

    @property
    def duration_sec(self) -> float:
        return self.end_sec - self.start_sec


def check_file_size(video_path: Path) -> None:
    size_bytes = video_path.stat().st_size
    if size_bytes > INPUT_LIMITS.max_video_size_bytes:
        raise UnusableVideoError(
            ErrorCode.VIDEO_TOO_LARGE, f"{size_bytes=} exceeds {INPUT_LIMITS.max_video_size_bytes}"
        )


def check_video_track(video: VideoProperties) -> None:
    long_side_px = max(video.width_px, video.height_px)
    if long_side_px > INPUT_LIMITS.max_video_side_px:
        raise UnusableVideoError(
            ErrorCode.RESOLUTION_TOO_HIGH,
            f"{long_side_px=} exceeds {INPUT_LIMITS.max_video_side_px}",
        )
    if video.frame_rate > INPUT_LIMITS.max_video_frame_rate:
        raise UnusableVideoError(
            ErrorCode.FRAME_RATE_TOO_HIGH,
            f"frame_rate={video.frame_rate} exceeds {INPUT_LIMITS.max_video_frame_rate}",
        )


def resolve_trim_range(trim_range: TrimRange | None, duration_sec: float) -> TrimRange:
    """Return the range to cut from a video of duration_sec. None selects the whole video."""
    requested = trim_range or TrimRange(0, duration_sec)
    if (
        not 0 <= requested.start_sec < duration_sec
        or requested.end_sec > duration_sec + TRIM_END_TOLERANCE_SEC
    ):
        raise UnusableVideoError(
            ErrorCode.TRIM_OUT_OF_RANGE,
            f"trim_start_sec={requested.start_sec} to trim_end_sec={requested.end_sec} "
            f"is outside {duration_sec=}",
        )
    resolved = TrimRange(requested.start_sec, min(requested.end_sec, duration_sec))
    _check_clip_duration(resolved.duration_sec)
    return resolved


def _check_clip_duration(clip_duration_sec: float) -> None:
    limits = INPUT_LIMITS.clip_duration_sec
    if clip_duration_sec < limits.minimum - DURATION_TOLERANCE_SEC:
        raise UnusableVideoError(
            ErrorCode.VIDEO_TOO_SHORT, f"{clip_duration_sec=:.2f} is below {limits.minimum}"
        )
    if clip_duration_sec > limits.maximum + DURATION_TOLERANCE_SEC:
        raise UnusableVideoError(
            ErrorCode.VIDEO_TOO_LONG, f"{clip_duration_sec=:.2f} exceeds {limits.maximum}"
        )
