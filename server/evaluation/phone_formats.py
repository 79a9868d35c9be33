"""Saves one video in each of the ways that phones do."""

import subprocess
from pathlib import Path

from evaluation.rotation_tag import set_rotation_tag

H264 = "-codec:v libx264 -preset ultrafast -crf 16"
HEVC = "-codec:v libx265 -preset ultrafast -crf 16 -tag:v hvc1 -x265-params log-level=none"
UHD_FILTER = "scale=3840:3840:force_original_aspect_ratio=decrease:force_divisible_by=2"
# The product avoids the optional zscale filter; here it is an independent encoder to check against.
HLG_FILTER = (
    "zscale=tin=bt709:pin=bt709:min=bt709:t=arib-std-b67:p=bt2020:m=bt2020nc:npl=203,"
    "format=yuv420p10le"
)

# File name, FFmpeg options and rotation tag. A tagged file stores its frames turned the other way.
PHONE_FORMATS = (
    ("hevc.MOV", HEVC, 0),
    ("hlg-10-bit.mp4", f"-vf {HLG_FILTER} {HEVC}", 0),
    ("rotation-90.mp4", f"-vf transpose=cclock {H264}", 90),
    ("rotation-180.mp4", f"-vf hflip,vflip {H264}", 180),
    ("rotation-270.mp4", f"-vf transpose=clock {H264}", 270),
    ("variable-frame-rate.mp4", f"-vf select='mod(n+1,7)' -fps_mode vfr {H264}", 0),
    ("240-fps.mp4", f"-vf fps=240 {H264}", 0),
    ("4k.mp4", f"-vf {UHD_FILTER} {H264}", 0),
)


def write_phone_formats(source_path: Path, output_directory: Path) -> dict[str, Path]:
    """Return each file's path by its name."""
    output_paths = {}
    for file_name, options, rotation_deg in PHONE_FORMATS:
        output_path = output_directory / file_name
        command = ["ffmpeg", "-loglevel", "error", "-i", str(source_path), "-an", *options.split()]
        subprocess.run([*command, output_path], check=True)
        set_rotation_tag(output_path, rotation_deg)
        output_paths[file_name] = output_path
    return output_paths
