"""Decodes chosen frames of a constant-rate clip."""

from collections.abc import Container, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import av
import numpy as np
from av.container import InputContainer
from av.video.plane import VideoPlane
from cv2.typing import MatLike

from sectorline.engine.pose.frames import Frame

# Over a shorter gap, decoding every frame is faster than restarting from a keyframe.
MIN_SEEK_FRAME_COUNT = 45
# Deblocking takes a sixth of the decoding time, and an HD frame's blocks are too small to matter.
MIN_HD_PIXEL_COUNT = 1280 * 720
# Each thread decodes one frame ahead, which keeps the cores busy while the caller works on a frame.
DECODER_THREAD_COUNT = 8


@dataclass(frozen=True)
class ClipFormat:
    width_px: int
    height_px: int
    frame_rate: float
    frame_count: int


def read_clip_format(clip_path: Path) -> ClipFormat:
    with _open_clip(clip_path) as container:
        return _get_clip_format(container)


def read_frames(clip_path: Path, frame_indices: Sequence[int]) -> Iterator[Frame]:
    """Yield the frames at the ascending frame_indices, up to the end of the clip."""
    with _open_clip(clip_path) as container:
        frame_rate = _get_clip_format(container).frame_rate
        required_indices = set(frame_indices)
        pictures = decode_pictures(container, frame_rate, required_indices)
        next_index = 0
        for index in frame_indices:
            time_sec = index / frame_rate
            if index - next_index >= MIN_SEEK_FRAME_COUNT:
                container.seek(round(time_sec * av.time_base))
                pictures = decode_pictures(container, frame_rate, required_indices)
            picture = _advance_to_time(pictures, (index - 0.5) / frame_rate)
            if picture is None:
                return
            next_index = index + 1
            luma, *chroma = map(_view_plane, picture.reformat(format="yuv420p").planes)
            yield Frame(index, time_sec, luma, chroma)


def decode_pictures(
    container: InputContainer, frame_rate: float, required_indices: Container[int]
) -> Iterator[av.VideoFrame]:
    """Of the frames outside required_indices, decode only those that others are predicted from."""
    stream = container.streams.video[0]
    for packet in container.demux(stream):
        index = round((packet.pts or 0) * (packet.time_base or 0) * frame_rate)
        stream.cctx.skip_frame = "DEFAULT" if index in required_indices else "NONREF"
        yield from stream.decode(packet)


def _advance_to_time(pictures: Iterator[av.VideoFrame], time_sec: float) -> av.VideoFrame | None:
    return next((picture for picture in pictures if (picture.time or 0) >= time_sec), None)


def _view_plane(plane: VideoPlane) -> MatLike:
    """Return the decoder's own buffer, without the padding at the end of each row."""
    return np.frombuffer(memoryview(plane), np.uint8).reshape(plane.height, -1)[:, : plane.width]


def _get_clip_format(container: InputContainer) -> ClipFormat:
    stream = container.streams.video[0]
    frame_rate = float(stream.average_rate or 0)
    return ClipFormat(stream.cctx.width, stream.cctx.height, frame_rate, stream.frames)


@contextmanager
def _open_clip(clip_path: Path) -> Iterator[InputContainer]:
    try:
        # These options apply to probing alone, which would otherwise decode a frame.
        container = av.open(clip_path.resolve(), format="mov", options={"skip_frame": "all"})
    except av.FFmpegError as error:
        raise ValueError(f"clip_path={clip_path} is not a readable video") from error
    with container:
        decoder = container.streams.video[0].cctx
        decoder.thread_type = "AUTO"
        decoder.thread_count = DECODER_THREAD_COUNT
        if decoder.width * decoder.height >= MIN_HD_PIXEL_COUNT:
            decoder.options = {"skip_loop_filter": "all"}
        yield container
