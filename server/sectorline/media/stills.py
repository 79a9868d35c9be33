"""Encodes single frames of a cut clip as JPEG images."""

from collections.abc import Sequence
from pathlib import Path

import av
import cv2
from cv2.typing import MatLike

from sectorline.engine.report import BoundingBox

JPEG_QUALITY = 82
THUMBNAIL_WIDTH_PX = 288
THUMBNAIL_HEIGHT_PX = 240
THUMBNAIL_MARGIN_FACTOR = 1.25


def encode_frame_jpegs(clip_path: Path, times_sec: Sequence[float]) -> list[bytes]:
    """Return the whole frame nearest to each of times_sec."""
    return [_encode_jpeg(frame) for frame in _read_frames(clip_path, times_sec)]


def encode_thumbnail_jpeg(
    clip_path: Path, time_sec: float, athlete_box: BoundingBox | None = None
) -> bytes:
    """Return a small crop of the frame at time_sec, around athlete_box or else the centre."""
    subject_box = athlete_box or BoundingBox(x=0, y=0, width=1, height=1)
    crop = _crop_to_subject(read_frame(clip_path, time_sec), subject_box)
    size_px = (THUMBNAIL_WIDTH_PX, THUMBNAIL_HEIGHT_PX)
    return _encode_jpeg(cv2.resize(crop, size_px, interpolation=cv2.INTER_AREA))


def read_frame(clip_path: Path, time_sec: float) -> MatLike:
    return _read_frames(clip_path, [time_sec])[0]


def _read_frames(clip_path: Path, times_sec: Sequence[float]) -> list[MatLike]:
    """Seek once and decode forward, because the key moments of a throw lie close together."""
    with av.open(clip_path.resolve(), format="mov") as container:
        stream = container.streams.video[0]
        stream.cctx.thread_type = "AUTO"
        frame_rate = float(stream.average_rate or 0)
        indices = [min(round(time_sec * frame_rate), stream.frames - 1) for time_sec in times_sec]
        container.seek(round(min(indices) / frame_rate * av.time_base))
        frames_by_index = {}
        for picture in container.decode(stream):
            if (index := round((picture.time or 0) * frame_rate)) in indices:
                frames_by_index[index] = picture.to_ndarray(format="bgr24")
            if frames_by_index.keys() == set(indices):
                return [frames_by_index[index] for index in indices]
    raise ValueError(f"clip_path={clip_path} lacks a frame at {times_sec=}")


def _crop_to_subject(frame: MatLike, box: BoundingBox) -> MatLike:
    """Return the smallest thumbnail-shaped region that holds box and stays inside the frame."""
    frame_height_px, frame_width_px = frame.shape[:2]
    subject_scale = THUMBNAIL_MARGIN_FACTOR * max(
        box.width * frame_width_px / THUMBNAIL_WIDTH_PX,
        box.height * frame_height_px / THUMBNAIL_HEIGHT_PX,
    )
    scale = min(
        subject_scale, frame_width_px / THUMBNAIL_WIDTH_PX, frame_height_px / THUMBNAIL_HEIGHT_PX
    )
    columns = _centre_slice(box.x + box.width / 2, THUMBNAIL_WIDTH_PX * scale, frame_width_px)
    rows = _centre_slice(box.y + box.height / 2, THUMBNAIL_HEIGHT_PX * scale, frame_height_px)
    return frame[rows, columns]


def _centre_slice(centre_fraction: float, length_px: float, axis_length_px: int) -> slice:
    pixel_count = max(1, round(length_px))
    start = round(centre_fraction * axis_length_px - pixel_count / 2)
    start = min(max(start, 0), axis_length_px - pixel_count)
    return slice(start, start + pixel_count)


def _encode_jpeg(image: MatLike) -> bytes:
    _, jpeg_buffer = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])
    return jpeg_buffer.tobytes()
