"""Cuts an upload to its trim range and normalises it for the engine and the player."""

import math
import subprocess
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from sectorline.error_codes import ErrorCode
from sectorline.media.colour import write_bt709_lut
from sectorline.media.errors import UnusableVideoError
from sectorline.media.ffmpeg import build_input_arguments, run_program
from sectorline.media.probe import VideoProperties, probe_video
from sectorline.media.validation import (
    TrimRange,
    check_file_size,
    check_video_track,
    resolve_trim_range,
)

CUT_TIMEOUT_SEC = 100
MAX_CLIP_SIDE_PX = 1280
MAX_CLIP_FRAME_RATE = 60
KEYFRAME_INTERVAL_SEC = 0.5
MIN_HD_SIDE_PX = 720
MIN_DOWNSCALED_SOURCE_SIDE_PX = 1.5 * MAX_CLIP_SIDE_PX
MIN_LARGE_SOURCE_SIDE_PX = 2 * MAX_CLIP_SIDE_PX
# A cut that is shorter than its range by more than this, plus one frame, had frames missing.
MISSING_DURATION_TOLERANCE_SEC = 0.25

# With FFmpeg's default of three threads, two cores idle while frames wait for their references.
DECODER_ARGUMENTS = ("-threads", "5")
# Downscaling hides block edges. P-frames are still deblocked: their errors propagate furthest.
DOWNSCALED_SOURCE_DECODER_ARGUMENTS = (*DECODER_ARGUMENTS, "-skip_loop_filter", "bidir")
# Downscaling by two hides those errors too, and more threads would need too much memory.
LARGE_SOURCE_DECODER_ARGUMENTS = ("-skip_loop_filter", "all")
ROTATION_FILTERS = {0: [], 90: ["transpose=clock"], 180: ["hflip,vflip"], 270: ["transpose=cclock"]}
BT709_OUTPUT_OPTIONS = "out_color_matrix=bt709:out_range=tv"
OUTPUT_ARGUMENTS = (
    *("-map_metadata", "-1", "-map_chapters", "-1"),
    *("-codec:v", "libx264", "-preset", "superfast", "-crf", "21"),
    # The output of x264 depends on its thread count, and a score must not depend on the machine.
    *("-threads", "4"),
    *("-force_key_frames", f"expr:gte(t,n_forced*{KEYFRAME_INTERVAL_SEC})"),
    *("-movflags", "+faststart", "-f", "mp4", "-y"),
)


@dataclass(frozen=True)
class ClipProperties:
    duration_sec: float
    frame_rate: float
    width_px: int
    height_px: int


def cut_clip(
    source_path: Path,
    output_path: Path,
    trim_range: TrimRange | None = None,
    rotation_deg: int = 0,
) -> ClipProperties:
    """Write upright, constant-rate, 8-bit BT.709 H.264 with no audio and no metadata.

    rotation_deg is clockwise and follows the file's own rotation. Raise UnusableVideoError if the
    file or trim_range breaks a limit.
    """
    check_file_size(source_path)
    source = probe_video(source_path)
    check_video_track(source)
    cut_range = resolve_trim_range(trim_range, source.duration_sec)
    frame_rate = choose_frame_rate(source.frame_rate)

    with TemporaryDirectory() as lut_directory:
        filters = [
            f"fps={frame_rate}:start_time=0",
            *_prepare_picture_filters(source, Path(lut_directory)),
            *ROTATION_FILTERS[rotation_deg],
        ]
        _encode_clip(_build_range_arguments(source_path, source, cut_range), filters, output_path)

    clip = _probe_cut_clip(output_path, cut_range)
    return ClipProperties(clip.duration_sec, frame_rate, clip.width_px, clip.height_px)


def choose_frame_rate(source_frame_rate: float) -> float:
    """Keep every nth frame of a fast source, so that the kept frames stay evenly spaced."""
    frame_step = max(1, math.ceil(round(source_frame_rate / MAX_CLIP_FRAME_RATE, 1)))
    return min(round(source_frame_rate / frame_step, 3), MAX_CLIP_FRAME_RATE)


def _prepare_picture_filters(source: VideoProperties, lut_directory: Path) -> list[str]:
    """Return the filters that shrink the picture, square its pixels and convert it to BT.709."""
    scale_factor = f"min(1,{MAX_CLIP_SIDE_PX}/max(iw*sar,ih))"
    resize_filter = (
        f"scale=w='2*ceil(iw*sar*{scale_factor}/2-0.01)':h='2*ceil(ih*{scale_factor}/2-0.01)'"
        f":flags=bilinear:in_color_matrix={_get_input_matrix(source)}"
    )
    if source.colour_tags.needs_lut:
        lut_path = lut_directory / "bt709.cube"
        write_bt709_lut(source.colour_tags, lut_path)
        conversion_filters = [
            resize_filter,
            "format=gbrp16le",  # lut3d has vectorised code for 16 bits, but not for 10.
            f"lut3d='{lut_path}'",
            f"scale={BT709_OUTPUT_OPTIONS}",
        ]
    else:
        conversion_filters = [f"{resize_filter}:{BT709_OUTPUT_OPTIONS}"]
    return [
        *conversion_filters,
        "format=yuv420p",
        "setsar=1",
        "setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709:range=tv",
        "sidedata=mode=delete",
    ]


def _get_input_matrix(source: VideoProperties) -> str:
    """Read an untagged picture as players do: BT.709 if it is HD, else BT.601."""
    if source.colour_tags.matrix is not None:
        return "auto"
    return "bt709" if min(source.width_px, source.height_px) >= MIN_HD_SIDE_PX else "bt601"


def _build_range_arguments(
    source_path: Path, source: VideoProperties, cut_range: TrimRange
) -> list[str]:
    """Return the arguments that decode cut_range of the source."""
    return [
        *_select_decoder_arguments(source),
        *("-ss", f"{cut_range.start_sec:.3f}"),
        *build_input_arguments(source_path),
        *("-t", f"{cut_range.duration_sec:.3f}", "-map", "0:V:0"),
    ]


def _select_decoder_arguments(source: VideoProperties) -> tuple[str, ...]:
    side_px = max(source.width_px, source.height_px)
    if side_px >= MIN_LARGE_SOURCE_SIDE_PX:
        return LARGE_SOURCE_DECODER_ARGUMENTS
    if side_px >= MIN_DOWNSCALED_SOURCE_SIDE_PX:
        return DOWNSCALED_SOURCE_DECODER_ARGUMENTS
    return DECODER_ARGUMENTS


def _encode_clip(range_arguments: list[str], filters: list[str], output_path: Path) -> None:
    output_arguments = ["-filter:v", ",".join(filters), *OUTPUT_ARGUMENTS, f"file:{output_path}"]
    try:
        run_program("ffmpeg", [*range_arguments, *output_arguments], CUT_TIMEOUT_SEC)
    except subprocess.CalledProcessError:
        _check_frames_decode(range_arguments)
        raise


def _check_frames_decode(range_arguments: list[str]) -> None:
    """Decode with no output, which tells a damaged file from a full disk or a missing encoder."""
    arguments = [*range_arguments, "-abort_on", "empty_output", "-f", "null", "-"]
    try:
        run_program("ffmpeg", arguments, CUT_TIMEOUT_SEC)
    except subprocess.CalledProcessError as error:
        was_killed = error.returncode < 0
        if was_killed:
            raise
        raise UnusableVideoError(
            ErrorCode.VIDEO_CORRUPT, "the file is truncated or damaged: its frames do not decode"
        ) from error


def _probe_cut_clip(clip_path: Path, cut_range: TrimRange) -> VideoProperties:
    """FFmpeg exits 0 at the end of a truncated file, so compare the output with the range."""
    error = UnusableVideoError(
        ErrorCode.VIDEO_CORRUPT,
        f"the file is truncated or damaged: its frames end before trim_end_sec={cut_range.end_sec}",
    )
    try:
        clip = probe_video(clip_path)
    except UnusableVideoError as probe_error:
        raise error from probe_error
    missing_duration_sec = cut_range.duration_sec - clip.duration_sec
    if missing_duration_sec > MISSING_DURATION_TOLERANCE_SEC + 1 / clip.frame_rate:
        raise error
    return clip
