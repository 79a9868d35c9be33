"""Decodes chosen frames of a constant-rate clip."""

import math
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from pathlib import Path

import cv2
from cv2.typing import MatLike

from sectorline.engine.pose.sequence import FloatArray

# Over a shorter gap, decoding every frame is faster than restarting from a keyframe.
MIN_SEEK_FRAME_COUNT = 45
ROUNDING_TOLERANCE_PX = 1e-6


@dataclass(frozen=True)
class ClipFormat:
    width_px: int
    height_px: int
    frame_rate: float
    frame_count: int


@dataclass(frozen=True)
class Frame:
    """A decoded frame. All coordinates are in clip pixels, whatever the size of image."""

    index: int
    time_sec: float
    image: MatLike
    scale: float = 1.0
    """Image pixels for each clip pixel."""

    @property
    def width_px(self) -> float:
        return float(self.image.shape[1] / self.scale)

    @property
    def height_px(self) -> float:
        return float(self.image.shape[0] / self.scale)

    def contains_point(self, point_px: FloatArray, margin_px: float = 0) -> bool:
        x_px, y_px = point_px
        return bool(
            margin_px <= x_px <= self.width_px - margin_px
            and margin_px <= y_px <= self.height_px - margin_px
        )


def read_clip_format(clip_path: Path) -> ClipFormat:
    with _open_capture(clip_path) as capture:
        return ClipFormat(
            width_px=int(capture.get(cv2.CAP_PROP_FRAME_WIDTH)),
            height_px=int(capture.get(cv2.CAP_PROP_FRAME_HEIGHT)),
            frame_rate=capture.get(cv2.CAP_PROP_FPS),
            frame_count=int(capture.get(cv2.CAP_PROP_FRAME_COUNT)),
        )


def read_frames(clip_path: Path, frame_indices: Iterable[int]) -> Iterator[Frame]:
    """Yield the BGR frames at the ascending frame_indices, up to the end of the clip."""
    with _open_capture(clip_path) as capture:
        frame_rate = capture.get(cv2.CAP_PROP_FPS)
        next_index = 0
        for index in frame_indices:
            if index - next_index >= MIN_SEEK_FRAME_COUNT:
                capture.set(cv2.CAP_PROP_POS_FRAMES, index)
            else:
                for _ in range(index - next_index):
                    capture.grab()
            is_decoded, image = capture.read()
            if not is_decoded:
                return
            next_index = index + 1
            yield Frame(index, index / frame_rate, image)


def shrink_frame(frame: Frame, max_pixel_count: int) -> Frame:
    """Reduce frame to at most max_pixel_count pixels, without aliasing."""
    image = frame.image
    height_px, width_px = image.shape[:2]
    scale = math.sqrt(max_pixel_count / (width_px * height_px))
    if scale >= 1:
        return frame
    size_px = (
        max(1, int(width_px * scale + ROUNDING_TOLERANCE_PX)),
        max(1, int(height_px * scale + ROUNDING_TOLERANCE_PX)),
    )
    # INTER_AREA is fast only for a factor of two, and INTER_LINEAR aliases only beyond it.
    while image.shape[1] > 2 * size_px[0] and image.shape[0] > 2 * size_px[1]:
        image = halve_image(image)
    image = cv2.resize(image, size_px, interpolation=cv2.INTER_LINEAR)
    return replace(frame, image=image, scale=size_px[0] / frame.width_px)


def halve_image(image: MatLike) -> MatLike:
    return cv2.resize(image, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)


@contextmanager
def _open_capture(clip_path: Path) -> Iterator[cv2.VideoCapture]:
    capture = cv2.VideoCapture(str(clip_path.resolve()), cv2.CAP_FFMPEG)
    if not capture.isOpened():
        raise ValueError(f"clip_path={clip_path} is not a readable video")
    try:
        yield capture
    finally:
        capture.release()
