"""Encodes single frames of a cut clip as JPEG images."""

from pathlib import Path

import cv2
from cv2.typing import MatLike

from sectorline.engine.report import BoundingBox

JPEG_QUALITY = 82
THUMBNAIL_WIDTH_PX = 288
THUMBNAIL_HEIGHT_PX = 240
THUMBNAIL_MARGIN_FACTOR = 1.25


def encode_frame_jpeg(clip_path: Path, time_sec: float) -> bytes:
    """Return the whole frame nearest to time_sec."""
    return _encode_jpeg(read_frame(clip_path, time_sec))


def encode_thumbnail_jpeg(
    clip_path: Path, time_sec: float, athlete_box: BoundingBox | None = None
) -> bytes:
    """Return a small crop of the frame at time_sec, around athlete_box or else the centre."""
    subject_box = athlete_box or BoundingBox(x=0, y=0, width=1, height=1)
    crop = _crop_to_subject(read_frame(clip_path, time_sec), subject_box)
    size_px = (THUMBNAIL_WIDTH_PX, THUMBNAIL_HEIGHT_PX)
    return _encode_jpeg(cv2.resize(crop, size_px, interpolation=cv2.INTER_AREA))


def read_frame(clip_path: Path, time_sec: float) -> MatLike:
    capture = cv2.VideoCapture(str(clip_path))
    last_frame_index = int(capture.get(cv2.CAP_PROP_FRAME_COUNT)) - 1
    frame_index = min(round(time_sec * capture.get(cv2.CAP_PROP_FPS)), last_frame_index)
    capture.set(cv2.CAP_PROP_POS_FRAMES, frame_index)
    has_frame, frame = capture.read()
    capture.release()
    if not has_frame:
        raise ValueError(f"clip_path={clip_path} has no frame at {time_sec=}")
    return frame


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
