"""Generates test videos with FFmpeg and reads cut clips back."""

import json
import subprocess

import av
import cv2
import numpy as np

# A green field with a red square in its top left corner, so that a rotation shows.
MARKED_PICTURE = "color=0x40A050:size={size}:rate={rate},drawbox=0:0:iw/4:ih/4:red:fill"
H264_ARGUMENTS = ("-codec:v", "libx264", "-preset", "ultrafast", "-pix_fmt", "yuv420p")
HEVC_ARGUMENTS = ("-codec:v", "libx265", "-preset", "ultrafast", "-x265-params", "log-level=none")


def run_ffmpeg(*arguments):
    subprocess.run(["ffmpeg", "-loglevel", "error", "-y", *map(str, arguments)], check=True)


def write_video(
    path, *, duration_sec=2, size="160x96", rate=30, picture=MARKED_PICTURE, output=H264_ARGUMENTS
):
    source = picture.format(size=size, rate=rate)
    run_ffmpeg("-f", "lavfi", "-t", duration_sec, "-i", source, *output, path)
    return path


def describe_file(path):
    command = ["ffprobe", "-loglevel", "error", "-show_streams", "-show_format", "-show_packets"]
    return json.loads(subprocess.check_output([*command, "-of", "json", path]))


def read_first_frame(path):
    capture = cv2.VideoCapture(str(path))
    _, frame = capture.read()
    capture.release()
    return frame


def read_first_luma(path):
    command = ["ffmpeg", "-loglevel", "error", "-i", path, "-frames:v", "1", "-f", "rawvideo", "-"]
    return subprocess.check_output(command)[0]


def measure_min_psnr_db(clip_path, source_path):
    """Compare the luma of each frame with that of the source at the clip's size."""
    with av.open(clip_path) as clip, av.open(source_path) as source:
        return min(
            cv2.PSNR(
                frame.to_ndarray(format="gray"),
                source_frame.to_ndarray(format="gray", width=frame.width, height=frame.height),
            )
            for frame, source_frame in zip(
                clip.decode(video=0), source.decode(video=0), strict=True
            )
        )


def find_marked_corner(frame):
    corners = {
        "top left": frame[2, 2],
        "top right": frame[2, -3],
        "bottom right": frame[-3, -3],
        "bottom left": frame[-3, 2],
    }
    return max(corners, key=lambda name: corners[name][2])


def decode_jpeg(jpeg_bytes):
    return cv2.imdecode(np.frombuffer(jpeg_bytes, np.uint8), cv2.IMREAD_COLOR)
